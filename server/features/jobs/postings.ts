import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import { pick } from '@/domain/objects';
import { JOB_FIELD_NAMES, jobFieldsOn } from '@/domain/schemas/job';
import type { JobPosting } from '@/domain/types/job';
import { orForbidden, ownsJob } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { subquery } from '@/server/db/sql';
import { isPending, isUnseenApplicant } from '@/server/features/applications/application';

export type JobRow = typeof jobs.$inferSelect;

const columns = getTableColumns(jobs);

export const jobSummaryFields = {
  id: jobs.id,
  companyId: sql<string>`${jobs.companyId}`,
  ...pick(columns, jobFieldsOn('card')),
  placeLabel: jobs.placeLabel,
  createdAt: jobs.createdAt,
};

export const jobDetailFields = pick(columns, jobFieldsOn('detail'));

function countApplicants(which: SQL): SQL<number> {
  return subquery(
    sql`select count(*)::int from ${applications} where ${applications.jobId} = ${jobs.id} and ${which}`,
  );
}

export const postingFields = {
  ...jobSummaryFields,
  ...pick(columns, JOB_FIELD_NAMES),
  clientId: jobs.clientId,
  wasPublished: jobs.wasPublished,
  takenDown: jobs.takenDown,
  waitingApplicants: countApplicants(isPending),
  newApplicants: countApplicants(isUnseenApplicant),
};

function isOwnJob(employerId: string, jobId: string): SQL | undefined {
  return and(eq(jobs.id, jobId), ownsJob(employerId));
}

export async function readPosting(db: Db, employerId: string, jobId: string): Promise<JobPosting> {
  return orForbidden(await db.select(postingFields).from(jobs).where(isOwnJob(employerId, jobId)));
}

export async function requireOwnJob(
  db: Db,
  employerId: string,
  jobId: string,
  lock?: LockStrength,
): Promise<JobRow> {
  const query = db.select().from(jobs).where(isOwnJob(employerId, jobId));
  return orForbidden(await (lock ? query.for(lock) : query));
}
