import { and, eq, type SQL, sql } from 'drizzle-orm';
import { snapToGrid } from '@/domain/geo';
import type { Page } from '@/domain/types/list';
import type { PublicJob } from '@/domain/types/public-job';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { jobs } from '@/server/db/schema/jobs';
import { companies } from '@/server/db/schema/profiles';
import { Refusal } from '@/server/errors';
import { jobDetailFields, jobSummaryFields } from '@/server/features/jobs/postings';

export const isOnTheWeb = sql`(${jobs.status} = 'open' and not ${jobs.suspended} and ${jobs.isPublic})`;
// An erased company's job no longer says whether it was public.
const wasOnTheWeb = sql`(${jobs.wasPublished} and (${jobs.isPublic} or ${jobs.companyId} is null))`;

const newestFirst = keyset(jobs.createdAt, jobs.id);

async function listPublicJobs(db: Db, which: SQL, cursor?: string): Promise<Page<PublicJob>> {
  const rows = await db
    .select({
      ...jobSummaryFields,
      ...jobDetailFields,
      companyName: companies.name,
      companyDescription: companies.description,
      logoUrl: companies.logoUrl,
      replySpeed: companies.replySpeed,
      location: { lat: jobs.lat, lng: jobs.lng },
      cursor: newestFirst.cursor,
    })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .where(and(which, isOnTheWeb, newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(newestFirst.limit);
  return toPage(rows.map((job) => ({ ...job, location: snapToGrid(job.location) })));
}

/** A job that is not public looks like one that never existed. */
export async function readPublicJob(db: Db, jobId: string): Promise<PublicJob> {
  const [job] = (await listPublicJobs(db, eq(jobs.id, jobId))).items;
  if (job) return job;
  const isGone = (await db.$count(jobs, and(eq(jobs.id, jobId), wasOnTheWeb))) > 0;
  throw new Refusal(isGone ? 'job_not_open' : 'not_found');
}

/** A company is on the web for as long as one of its jobs is. */
export async function readPublicCompany(
  db: Db,
  companyId: string,
  cursor?: string,
): Promise<Page<PublicJob> & { newest: PublicJob }> {
  const page = await listPublicJobs(db, eq(jobs.companyId, companyId), cursor);
  const [newest] = page.items;
  if (!newest) throw new Refusal('not_found');
  return { ...page, newest };
}
