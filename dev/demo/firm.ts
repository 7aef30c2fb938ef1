import { jobSchema } from '@/domain/schemas/job';
import type { JobStatus } from '@/domain/vocabulary';
import type { Actor } from '@/server/access/sessions';
import { jobAssignments, members } from '@/server/db/schema/members';
import { lockCompany } from '@/server/features/companies/company';
import { addBranch } from '@/server/features/jobs/branches';
import { changeJob, createJob } from '@/server/features/jobs/edit-job';
import type { Transaction } from '@/server/transaction';
import { validate } from '@/server/validate';
import { addEmployer, addSeeker, addUser } from './accounts';
import firm from './firm.json';
import type { PostedJob } from './market';
import { atSignUp, DAY, earlier } from './past';
import { CARERS, DEMO_FIRM, FIRM_MEMBERS } from './people';
import { playStory } from './play-story';

const APPLICATIONS_EACH = 4;
const POPULAR_JOBS = 20;
const LAST_STATUSES: JobStatus[] = ['draft', 'closed', 'closed', 'draft', 'closed', 'closed'];

async function addMembers(tx: Transaction, owner: Actor): Promise<Actor[]> {
  const { id: companyId } = await lockCompany(tx, owner.id, 'no key update');
  const added: Actor[] = [];
  for (const email of FIRM_MEMBERS) added.push(await addUser(tx, email, 'employer'));
  await tx.db.insert(members).values(added.map(({ id }) => ({ userId: id, companyId, joinedAt: tx.now })));
  return added;
}

/** Every ad at every branch. The recruiters share the branches. */
async function addJobs(tx: Transaction, owner: Actor, recruiters: Actor[]): Promise<PostedJob[]> {
  const branches = Object.entries(firm.branches).map(([district, postcode]) => ({
    name: `Haus ${district}`,
    address: `${postcode} Berlin`,
  }));
  for (const branch of branches) await addBranch(atSignUp(tx), owner.id, branch);

  const posted: PostedJob[] = [];
  for (const ad of firm.ads) {
    for (const [at, { name: branch, address }] of branches.entries()) {
      const employer = recruiters[at % recruiters.length] ?? owner;
      const job = validate(jobSchema, { ...ad, area: 'service', branch, address });
      const { id, title } = await createJob(earlier(tx, 8 * DAY + 5 * posted.length), owner.id, job);
      if (employer !== owner) await tx.db.insert(jobAssignments).values({ jobId: id, userId: employer.id });
      posted.push({ id, title, employer });
    }
  }
  return posted;
}

/** A company with twelve branches, three recruiters and a pile of applicants. */
export async function addFirm(tx: Transaction): Promise<void> {
  const owner = await addEmployer(atSignUp(tx), DEMO_FIRM);
  const jobs = await addJobs(tx, owner, [owner, ...(await addMembers(atSignUp(tx), owner))]);

  for (const [at, carer] of CARERS.entries()) {
    const seeker = await addSeeker(atSignUp(tx), carer);
    const step = POPULAR_JOBS / APPLICATIONS_EACH;
    const chosen = jobs.slice(0, POPULAR_JOBS).filter((_, rank) => rank % step === at % step);
    for (const [turn, job] of chosen.entries()) {
      await playStory(tx, seeker, job, {
        seeker: carer.firstName,
        job: job.title,
        applied: 2 + 13 * at + turn,
      });
    }
  }
  for (const [at, { id }] of jobs.slice(-LAST_STATUSES.length).entries())
    await changeJob(earlier(tx, DAY), owner.id, id, { status: LAST_STATUSES[at] });
}
