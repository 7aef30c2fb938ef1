import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SavedJob } from '@/domain/types/job';
import type { Page } from '@/domain/types/list';
import { jobIsOpenTo, jobStaysSavedFor } from '@/server/access/policy';
import type { Db } from '@/server/db/client';
import { keyset, toPage } from '@/server/db/paging';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { savedJobs } from '@/server/db/schema/saved-jobs';
import { Refusal } from '@/server/errors';
import { cardFields, skillFields } from '@/server/features/discover/cards';
import type { Transaction } from '@/server/transaction';

const latestFirst = keyset(savedJobs.createdAt, savedJobs.jobId);

const { companyName, logoUrl, replySpeed, ...jobFields } = cardFields;

export async function saveJob({ db, now }: Transaction, seekerId: string, jobId: string): Promise<void> {
  const [card] = await db
    .select({ ...jobFields, ...skillFields(seekerId) })
    .from(jobs)
    .innerJoin(seekerProfiles, eq(seekerProfiles.userId, seekerId))
    .where(and(eq(jobs.id, jobId), jobIsOpenTo(seekerId)))
    // Or the card could outlive an employer who is being erased.
    .for('share', { of: jobs });
  if (!card) throw new Refusal('job_not_open');
  await db.insert(savedJobs).values({ seekerId, jobId, card, createdAt: now }).onConflictDoNothing();
}

export async function unsaveJob(db: Db, seekerId: string, jobId: string): Promise<void> {
  await db.delete(savedJobs).where(and(eq(savedJobs.seekerId, seekerId), eq(savedJobs.jobId, jobId)));
}

/** Those that the seeker has not applied to. */
export async function listSavedJobs(db: Db, seekerId: string, cursor?: string): Promise<Page<SavedJob>> {
  const rows = await db
    .select({
      ...cardFields,
      ...skillFields(seekerId),
      closed: sql<boolean>`${jobs.status} <> 'open'`,
      paused: sql<boolean>`${jobs.status} = 'draft'`,
      asSaved: savedJobs.card,
      cursor: latestFirst.cursor,
    })
    .from(savedJobs)
    .innerJoin(jobs, eq(jobs.id, savedJobs.jobId))
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .innerJoin(seekerProfiles, eq(seekerProfiles.userId, seekerId))
    .leftJoin(applications, and(eq(applications.jobId, jobs.id), eq(applications.seekerId, seekerId)))
    .where(
      and(
        eq(savedJobs.seekerId, seekerId),
        jobStaysSavedFor(seekerId),
        isNull(applications.id),
        latestFirst.after(cursor),
      ),
    )
    .orderBy(...latestFirst.order)
    .limit(latestFirst.limit);
  return toPage(rows.map(({ asSaved, ...job }) => (job.closed ? { ...job, ...asSaved } : job)));
}
