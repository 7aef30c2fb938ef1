import { inArray, sql } from 'drizzle-orm';
import { jobSchema } from '@/domain/schemas/job';
import type { Actor } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { changeJob, createJob } from '@/server/features/jobs/edit-job';
import { validate } from '@/server/validate';
import { transact, type Work } from '@/server/work';
import { addEmployer, addSeeker } from './accounts';
import { addMarket, type PostedJob } from './market';
import ownJobs from './own-jobs.json';
import { atSignUp, DAY, earlier } from './past';
import { DEMO_EMPLOYER, DEMO_SEEKER, OTHER_SEEKERS } from './people';
import { playStory } from './play-story';
import { STORIES } from './stories';

interface OwnJob extends PostedJob {
  closedDaysAgo: number | undefined;
}

async function addDemoEmployer(work: Work): Promise<OwnJob[]> {
  const employer = await addEmployer(atSignUp(work), DEMO_EMPLOYER);
  const posted: OwnJob[] = [];
  for (const { postedDaysAgo, closedDaysAgo, ...job } of ownJobs) {
    const { id, title } = await createJob(
      earlier(work, postedDaysAgo * DAY),
      employer.id,
      validate(jobSchema, job),
    );
    posted.push({ id, title, employer, closedDaysAgo });
  }
  return posted;
}

async function addApplicants(work: Work, jobs: PostedJob[]): Promise<void> {
  const seekers = new Map<string, Actor>();
  for (const seeker of [DEMO_SEEKER, ...OTHER_SEEKERS]) {
    seekers.set(seeker.firstName, await addSeeker(atSignUp(work), seeker));
  }
  for (const story of STORIES) {
    const seeker = seekers.get(story.seeker);
    const job = jobs.find(({ title }) => title === story.job);
    if (!seeker || !job) throw new Error(`The demo data lacks ${story.seeker} or "${story.job}".`);
    await playStory(work, seeker, job, story);
  }
}

async function addEverything(work: Work): Promise<void> {
  const own = await addDemoEmployer(work);
  await addApplicants(work, [...own, ...(await addMarket(work))]);
  for (const { id, employer, closedDaysAgo } of own) {
    if (closedDaysAgo)
      await changeJob(earlier(work, closedDaysAgo * DAY), employer.id, id, { status: 'closed' });
  }
  // Last, so that nothing above is mailed.
  await work.db
    .update(users)
    .set({ notifyByEmail: true })
    .where(inArray(users.email, [DEMO_SEEKER.email, DEMO_EMPLOYER.email]));
}

/** Fills a database that has no user yet, in one transaction. Any other stays as it is. */
export function seedDemoData(ctx: Context): Promise<void> {
  return transact(ctx, async (work) => {
    await work.db.execute(sql`select pg_advisory_xact_lock(hashtext('kannwas demo data'))`);
    if (await work.db.$count(users)) return;
    // The past causes no socket events and no pushes.
    await addEverything({ ...work, emit: () => {}, afterCommit: () => {} });
  });
}
