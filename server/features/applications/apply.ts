import { and, eq } from 'drizzle-orm';
import { distanceKm, type Point, snapToGrid } from '@/domain/geo';
import { jobIsOpenTo } from '@/server/access/policy';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles } from '@/server/db/schema/profiles';
import { Refusal } from '@/server/errors';
import { score, skillFitFields } from '@/server/features/discover/score';
import type { Transaction } from '@/server/transaction';
import { announceStatus } from './announce';
import { changedApplicationFields } from './application';

interface Applying {
  seekerId: string;
  home: Point;
  jobId: string;
}

/** Does nothing if the seeker has ever applied to this job. */
export async function apply(tx: Transaction, { seekerId, home, jobId }: Applying): Promise<void> {
  const { db, now } = tx;
  const [job] = await db
    .select({
      position: { lat: jobs.lat, lng: jobs.lng },
      companyId: jobs.companyId,
      score: score(),
      ...skillFitFields,
    })
    .from(jobs)
    .innerJoin(seekerProfiles, eq(seekerProfiles.userId, seekerId))
    .where(and(eq(jobs.id, jobId), jobIsOpenTo(seekerId)))
    .for('share', { of: jobs });
  if (!job) throw new Refusal('job_not_open');

  const { position, ...match } = job;
  // Snapped, rounded and frozen, so that no number of jobs lets an employer triangulate a home.
  const coarseKm = Math.round(distanceKm(snapToGrid(home), position));
  const created = await db
    .insert(applications)
    .values({
      ...match,
      seekerId,
      jobId,
      distanceKm: coarseKm,
      distanceMarginKm: 0,
      measured: { ...position, km: coarseKm },
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning(changedApplicationFields);
  await announceStatus(tx, created);
}
