import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { type JobChange, type JobInput, skillsOverlap } from '@/domain/schemas/job';
import type { JobsChange } from '@/domain/schemas/job-list';
import type { Company } from '@/domain/types/account';
import type { JobPosting } from '@/domain/types/job';
import type { List } from '@/domain/types/list';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { resolvePending } from '@/server/features/applications/decide';
import { followJobChange } from '@/server/features/applications/job-changes';
import { refreshSkillFit } from '@/server/features/applications/skill-fit';
import { lockCompany } from '@/server/features/companies/company';
import { assignJobs } from '@/server/features/members/responsibility';
import { tellTeam } from '@/server/features/members/team';
import { locate } from '@/server/features/places/locate';
import { screenPublished } from '@/server/features/safety/content-filter';
import { encodeSkills } from '@/server/features/skills/skill-codes';
import { invalidInput } from '@/server/validate';
import type { Transaction } from '@/server/transaction';
import { requireRoomFor } from './open-limits';
import { type JobRow, postingFields, requireOwnJob } from './postings';

function placeOf(
  change: JobChange,
  company: Company,
): Pick<JobRow, 'address' | 'placeLabel' | 'lat' | 'lng'> {
  if (!change.address && change.lat === undefined && change.lng === undefined) {
    return { address: null, placeLabel: company.placeLabel, lat: company.lat, lng: company.lng };
  }
  const { label, lat, lng } = locate(change);
  return { address: change.address ?? label, placeLabel: label, lat, lng };
}

function codesOf(
  { ctx }: Transaction,
  { requiredSkills, niceSkills }: Pick<JobRow, 'requiredSkills' | 'niceSkills'>,
): Pick<JobRow, 'requiredCodes' | 'niceCodes'> {
  if (skillsOverlap(requiredSkills, niceSkills)) throw invalidInput({ niceSkills: 'skills_overlap' });
  return {
    requiredCodes: encodeSkills(ctx.skillCodes, requiredSkills, 'requiredSkills'),
    niceCodes: encodeSkills(ctx.skillCodes, niceSkills, 'niceSkills'),
  };
}

export async function createJob(tx: Transaction, employerId: string, input: JobInput): Promise<JobPosting> {
  const { db, now } = tx;
  // The lock also lines up a retry behind its first try.
  const company = await lockCompany(tx, employerId, 'no key update');
  if (input.clientId) {
    const [first] = await db
      .select(postingFields)
      .from(jobs)
      .where(and(eq(jobs.companyId, company.id), eq(jobs.clientId, input.clientId)));
    if (first) return first;
  }
  const job = {
    ...input,
    ...codesOf(tx, input),
    ...placeOf(input, company),
    companyId: company.id,
    wasPublished: input.status === 'open',
    createdAt: now,
  };
  await requireRoomFor(db, company.id, job);
  await tellTeam(tx, employerId, 'jobs');
  const posting = only(await db.insert(jobs).values(job).returning(postingFields));
  if (employerId !== company.ownerUserId) await assignJobs(tx, eq(jobs.id, posting.id), employerId);
  if (posting.status === 'open') await screenPublished(tx, { id: employerId, role: 'employer' }, posting.id);
  return posting;
}

/** The caller holds the job's row lock, so no application can land on it as it closes. */
export async function updateLockedJob(
  tx: Transaction,
  employerId: string,
  jobId: string,
  values: Partial<typeof jobs.$inferInsert>,
): Promise<JobPosting> {
  if (values.status === 'closed')
    await resolvePending(tx, eq(applications.jobId, jobId), { status: 'closed' });
  await tellTeam(tx, employerId, 'jobs');
  return only(
    await tx.db
      .update(jobs)
      .set({ ...values, changedAt: tx.now })
      .where(eq(jobs.id, jobId))
      .returning(postingFields),
  );
}

export async function changeJob(
  tx: Transaction,
  employerId: string,
  jobId: string,
  change: JobChange,
): Promise<JobPosting> {
  // The company is locked before its job, but an employer without one must get the same 403 as anyone else.
  await requireOwnJob(tx.db, employerId, jobId);
  const company = await lockCompany(tx, employerId, 'no key update');
  const job = await requireOwnJob(tx.db, employerId, jobId, 'no key update');
  if (job.takenDown) throw new Refusal('job_taken_down');

  const leavesAddress = change.address !== undefined && change.address !== job.address;
  const moves = leavesAddress || change.lat !== undefined || change.lng !== undefined;
  const codes = codesOf(tx, { ...job, ...change });
  const values = {
    ...(leavesAddress && { branch: null }),
    ...change,
    ...codes,
    ...(moves && placeOf(change, company)),
    ...(change.status === 'open' && !job.wasPublished && { wasPublished: true, createdAt: tx.now }),
  };
  await requireRoomFor(tx.db, company.id, { ...job, ...values }, job);
  const posting = await updateLockedJob(tx, employerId, jobId, values);
  if (!isDeepStrictEqual(codes, { requiredCodes: job.requiredCodes, niceCodes: job.niceCodes }))
    await refreshSkillFit(tx, eq(applications.jobId, jobId));
  await followJobChange(tx, job, posting);
  if (posting.status === 'open') await screenPublished(tx, { id: employerId, role: 'employer' }, posting.id);
  return posting;
}

export async function changeJobs(
  tx: Transaction,
  employerId: string,
  { jobIds, status }: JobsChange,
): Promise<List<JobPosting>> {
  const items = [];
  for (const jobId of jobIds) items.push(await changeJob(tx, employerId, jobId, { status }));
  return { items };
}

export async function deleteJob(tx: Transaction, employerId: string, jobId: string): Promise<JobPosting> {
  await requireOwnJob(tx.db, employerId, jobId, 'no key update');
  return updateLockedJob(tx, employerId, jobId, { status: 'closed', deletedAt: tx.now });
}
