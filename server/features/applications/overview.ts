import { and, count, desc, eq, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/domain/limits';
import { type ApplicantTotals, MOST_COUNTED_APPLICANTS, type WaitingJobs } from '@/domain/types/application';
import { APPLICANT_STATUSES } from '@/domain/vocabulary';
import { isPartyToApplication } from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { only } from '@/server/db/sql';
import { postingFields } from '@/server/features/jobs/postings';
import { applicantsOf } from './applicants';
import { isPending } from './application';

export async function countApplicants(db: Db, employerId: string, jobId?: string): Promise<ApplicantTotals> {
  const which = await applicantsOf(db, employerId, jobId);
  const counts = APPLICANT_STATUSES.map(
    (status) => sql`(select count(*)::int from (select from ${applications}
      where ${which(status)} limit ${MOST_COUNTED_APPLICANTS}) counted) as ${sql.identifier(status)}`,
  );
  const { rows } = await db.execute<ApplicantTotals>(sql`select ${sql.join(counts, sql`, `)}`);
  return Object.fromEntries(Object.entries(only(rows)).filter(([, total]) => total > 0));
}

/** Most urgent is the job with the most unseen applicants, then the one with the most who wait. */
export async function listWaitingJobs(db: Db, employer: Actor): Promise<WaitingJobs> {
  const unseen = sql`count(*) filter (where ${applications.seenAt} is null)`;
  const urgency = [desc(unseen), desc(count()), applications.jobId];
  const urgent = db
    .select({
      jobId: applications.jobId,
      rank: sql`row_number() over (order by ${sql.join(urgency, sql`, `)})`.as('rank'),
      allUnseen: sql<number>`(sum(${unseen}) over ())::int`.as('all_unseen'),
    })
    .from(applications)
    .where(and(isPartyToApplication(employer), isPending))
    .groupBy(applications.jobId)
    .orderBy(...urgency)
    .limit(PAGE_SIZE)
    .as('urgent');
  const rows = await db
    .select({ job: postingFields, allUnseen: urgent.allUnseen })
    .from(urgent)
    .innerJoin(jobs, eq(jobs.id, urgent.jobId))
    .orderBy(urgent.rank);
  return { items: rows.map(({ job }) => job), newApplicants: rows[0]?.allUnseen ?? 0 };
}
