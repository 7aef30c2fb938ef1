import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { distanceKm, type Point } from '@/domain/geo';
import type { JobPosting } from '@/domain/types/job';
import { applications } from '@/server/db/schema/applications';
import { isAnyOf } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';
import { isPending } from './application';

/**
 * Measuring again would let an employer find a home by moving a job about. So the new distance is a range, worked out
 * from what they know already: someone 3 km from a job that has moved 100 km is now 97 to 103 km from it.
 */
export async function reviseDistances({ db }: Transaction, jobIds: string[], movedTo: Point): Promise<void> {
  const which = and(isAnyOf(applications.jobId, jobIds), isNotNull(applications.measured));
  const origin = sql<Point>`(${applications.measured} - 'km')`;
  const measuredKm = sql`(${applications.measured} ->> 'km')::int`;
  for (const { from } of await db.selectDistinct({ from: origin }).from(applications).where(which)) {
    const movedKm = Math.round(distanceKm(from, movedTo));
    await db
      .update(applications)
      .set({
        distanceKm: sql`greatest(${measuredKm}, ${movedKm})`,
        distanceMarginKm: sql`least(${measuredKm}, ${movedKm})`,
      })
      .where(and(which, eq(origin, JSON.stringify(from))));
  }
}

type JobState = Pick<JobPosting, 'id' | 'status' | 'lat' | 'lng'>;

/** Brings a job's applications in line after it was moved, paused or resumed. */
export async function followJobChange(tx: Transaction, before: JobState, job: JobState): Promise<void> {
  if (job.lat !== before.lat || job.lng !== before.lng) await reviseDistances(tx, [job.id], job);
  if (job.status === before.status) return;
  const waiting = await tx.db
    .select({ seekerId: applications.seekerId })
    .from(applications)
    .where(and(eq(applications.jobId, job.id), isPending));
  for (const { seekerId } of waiting) tx.emit([seekerId], 'data:stale', { topic: 'applications' });
}
