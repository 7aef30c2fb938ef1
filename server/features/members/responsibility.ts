import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Colleague } from '@/domain/schemas/application';
import { isSelfOrColleague, orForbidden, ownsJob } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { jobAssignments, members } from '@/server/db/schema/members';
import { notices } from '@/server/db/schema/notifications';
import { isAnyOf } from '@/server/db/sql';
import { requireOwnJob } from '@/server/features/jobs/postings';
import type { Transaction } from '@/server/transaction';
import { holdColleague, responsibleFor, tellTeam } from './team';

/** What is still to be mailed about these jobs goes to whoever has them now. */
async function passNoticesOn(db: Db, jobIds: string[], userId: string): Promise<void> {
  const applicationIds = db
    .select({ id: applications.id })
    .from(applications)
    .where(isAnyOf(applications.jobId, jobIds));
  const isAboutJobs = or(isAnyOf(notices.subjectId, jobIds), inArray(notices.subjectId, applicationIds));
  const waiting = await db
    .delete(notices)
    .where(and(isSelfOrColleague(notices.userId, userId), isAboutJobs))
    .returning();
  if (waiting.length === 0) return;
  await db
    .insert(notices)
    .values(waiting.map((notice) => ({ ...notice, userId })))
    .onConflictDoNothing();
}

/** The owner has no row among the members, so for them this only takes the jobs from others. */
export async function assignJobs({ db }: Transaction, which: SQL, userId: string): Promise<void> {
  const jobIds = (await db.select({ id: jobs.id }).from(jobs).where(which)).map(({ id }) => id);
  await db.delete(jobAssignments).where(isAnyOf(jobAssignments.jobId, jobIds));
  await db
    .insert(jobAssignments)
    .select(
      db
        .select({ jobId: jobs.id, userId: members.userId })
        .from(jobs)
        .innerJoin(members, eq(members.userId, userId))
        .where(isAnyOf(jobs.id, jobIds)),
    );
  await passNoticesOn(db, jobIds, userId);
}

export async function readResponsible(db: Db, employerId: string, jobId: string): Promise<Colleague> {
  return orForbidden(
    await db
      .select({ userId: responsibleFor(jobs.id, jobs.companyId) })
      .from(jobs)
      .where(and(eq(jobs.id, jobId), ownsJob(employerId))),
  );
}

export async function makeResponsible(
  tx: Transaction,
  employerId: string,
  jobId: string,
  userId: string,
): Promise<void> {
  await holdColleague(tx, employerId, userId);
  await requireOwnJob(tx.db, employerId, jobId, 'no key update');
  await assignJobs(tx, eq(jobs.id, jobId), userId);
  await tellTeam(tx, employerId, 'jobs');
}
