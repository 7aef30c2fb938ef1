import { and, eq, isNull, ne, or, type SQL } from 'drizzle-orm';
import { jobs } from '@/server/db/schema/jobs';
import { reviseDistances } from '@/server/features/applications/job-changes';
import type { Transaction } from '@/server/transaction';
import { requireRoomAtPlace } from './open-limits';
import type { JobRow } from './postings';

type Site = Pick<JobRow, 'placeLabel' | 'lat' | 'lng'> & Partial<Pick<JobRow, 'branch' | 'address'>>;

/** Takes jobs along with their company or branch. The caller holds the company's row lock. */
export async function moveJobs(
  tx: Transaction,
  companyId: string,
  which: SQL | undefined,
  site: Site,
): Promise<Pick<JobRow, 'id' | 'status'>[]> {
  const { db } = tx;
  const { id, title, status } = jobs;
  const follows = and(eq(jobs.companyId, companyId), isNull(jobs.deletedAt), which);
  const moving = await db
    .select({ id, title, status })
    .from(jobs)
    .where(and(follows, or(ne(jobs.lat, site.lat), ne(jobs.lng, site.lng))));
  await requireRoomAtPlace(
    db,
    companyId,
    site,
    moving.filter((job) => job.status === 'open'),
  );
  const followed = await db.update(jobs).set(site).where(follows).returning({ id, status });
  await reviseDistances(
    tx,
    moving.map((job) => job.id),
    site,
  );
  return followed;
}
