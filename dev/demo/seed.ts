import { inArray, sql } from 'drizzle-orm';
import { jobSchema } from '@/domain/schemas/job';
import type { Actor } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { changeJob, createJob } from '@/server/features/jobs/edit-job';
import { validate } from '@/server/validate';
import { transact, type Transaction } from '@/server/transaction';
import { addEmployer, addSeeker } from './accounts';
import { addFirm } from './firm';
import { addMarket, type PostedJob } from './market';
import ownJobs from './own-jobs.json';
import { atSignUp, DAY, earlier } from './past';
import { DEMO_EMPLOYER, DEMO_FIRM, DEMO_SEEKER, FIRM_MEMBERS, OTHER_SEEKERS } from './people';
import { playStory } from './play-story';
import { STORIES } from './stories';

interface OwnJob extends PostedJob {
  closedDaysAgo: number | undefined;
}

async function addDemoEmployer(tx: Transaction): Promise<OwnJob[]> {
  const employer = await addEmployer(atSignUp(tx), DEMO_EMPLOYER);
  const posted: OwnJob[] = [];
  for (const { postedDaysAgo, closedDaysAgo, ...job } of ownJobs) {
    const { id, title } = await createJob(
      earlier(tx, postedDaysAgo * DAY),
      employer.id,
      validate(jobSchema, job),
    );
    posted.push({ id, title, employer, closedDaysAgo });
  }
  return posted;
}

async function addApplicants(tx: Transaction, jobs: PostedJob[]): Promise<void> {
  const seekers = new Map<string, Actor>();
  for (const seeker of [DEMO_SEEKER, ...OTHER_SEEKERS]) {
    seekers.set(seeker.firstName, await addSeeker(atSignUp(tx), seeker));
  }
  for (const story of STORIES) {
    const seeker = seekers.get(story.seeker);
    const job = jobs.find(({ title }) => title === story.job);
    if (!seeker || !job) throw new Error(`The demo data lacks ${story.seeker} or "${story.job}".`);
    await playStory(tx, seeker, job, story);
  }
}

async function addEverything(tx: Transaction): Promise<void> {
  const own = await addDemoEmployer(tx);
  await addApplicants(tx, [...own, ...(await addMarket(tx))]);
  for (const { id, employer, closedDaysAgo } of own) {
    if (closedDaysAgo)
      await changeJob(earlier(tx, closedDaysAgo * DAY), employer.id, id, { status: 'closed' });
  }
  await addFirm(tx);
  // Last, so that nothing above is mailed.
  await tx.db
    .update(users)
    .set({ notifyByEmail: true })
    .where(inArray(users.email, [DEMO_SEEKER.email, DEMO_EMPLOYER.email, DEMO_FIRM.email, ...FIRM_MEMBERS]));
}

/** Fills a database that has no user yet, in one transaction. Any other stays as it is. */
export function seedDemoData(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('kannwas demo data'))`);
    if (await tx.db.$count(users)) return;
    // The past causes no socket events and no pushes.
    await addEverything({ ...tx, emit: () => {}, afterCommit: () => {} });
  });
}
