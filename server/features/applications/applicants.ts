import { and, desc, eq, inArray, isNotNull, notInArray, type SQL, sql } from 'drizzle-orm';
import { rulesOf } from '@/domain/application-stage';
import type { ApplicantsQuery, DeclineManyInput } from '@/domain/schemas/application';
import type { Applicant, Application, VisibleSeeker } from '@/domain/types/application';
import type { Page } from '@/domain/types/list';
import type { ApplicantSort, ApplicantStatus } from '@/domain/vocabulary';
import {
  applicationShowsProfile,
  companyOf,
  isListedApplicantOf,
  isPartyToApplication,
  orForbidden,
  ownsJob,
} from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { type Keyset, keyset, toPage } from '@/server/db/paging';
import { applications } from '@/server/db/schema/applications';
import { jobs } from '@/server/db/schema/jobs';
import { seekerProfiles } from '@/server/db/schema/profiles';
import { isAnyOf } from '@/server/db/sql';
import { requireOwnJob } from '@/server/features/jobs/postings';
import type { Transaction } from '@/server/transaction';
import { showChanges } from './announce';
import { applicationFields, changedApplicationFields, isUnseenApplicant } from './application';
import { resolvePending } from './decide';
import { shownFirstName } from './stage';

const ORDERS: Record<ApplicantSort, Keyset> = {
  fit: keyset(applications.fitRank, applications.id),
  distance: keyset(applications.nearnessRank, applications.id),
  date: keyset(applications.createdAt, applications.id),
  waiting: keyset(applications.createdAt, applications.id, 'ascending'),
};

const visibleSeekerFields = {
  firstName: shownFirstName,
  skills: seekerProfiles.skills,
  jobType: seekerProfiles.jobType,
  workloads: seekerProfiles.workloads,
  times: seekerProfiles.times,
  start: seekerProfiles.start,
  experience: seekerProfiles.experience,
  distanceKm: sql<number>`${applications.distanceKm}`,
  distanceMarginKm: sql`coalesce(${applications.distanceMarginKm}, 0)`.mapWith(
    (km: number) => km || undefined,
  ),
};

/** Gives the condition for the listed applicants of one of the company's jobs, or of all. */
export async function applicantsOf(
  db: Db,
  employerId: string,
  jobId?: string,
): Promise<(status?: ApplicantStatus) => SQL | undefined> {
  if (jobId) await requireOwnJob(db, employerId, jobId);
  const scope = jobId
    ? eq(applications.jobId, jobId)
    : isPartyToApplication({ id: employerId, role: 'employer' });
  const deletedJobs = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.companyId, companyOf(employerId)), isNotNull(jobs.deletedAt)));
  const isListed = and(
    isListedApplicantOf(employerId),
    jobId ? undefined : notInArray(applications.jobId, deletedJobs),
  );
  // A block or a deletion leaves nobody pending, so those can be counted from an index alone.
  return (status) =>
    and(scope, status && eq(applications.status, status), status === 'pending' ? undefined : isListed);
}

export async function listApplicants(
  db: Db,
  employerId: string,
  jobId: string | undefined,
  query: ApplicantsQuery,
): Promise<Page<Applicant>> {
  const which = await applicantsOf(db, employerId, jobId);
  const paging = ORDERS[query.sort ?? (jobId ? 'fit' : 'waiting')];
  const { title, placeLabel, requiredSkills, niceSkills } = jobs;
  const rows = await db
    .select({
      ...applicationFields,
      seeker: visibleSeekerFields,
      job: { title, placeLabel, requiredSkills, niceSkills },
      cursor: paging.cursor,
    })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .innerJoin(seekerProfiles, eq(seekerProfiles.userId, applications.seekerId))
    .where(
      and(
        which(query.status),
        query.skills && eq(applications.hasAllRequired, true),
        paging.after(query.cursor),
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return toPage(
    rows.map(({ seeker, job, ...application }) => ({
      ...application,
      ...(!jobId && { job }),
      ...(rulesOf(application).ongoing ? seeker : { firstName: seeker.firstName }),
    })),
  );
}

export async function readSeeker(
  db: Db,
  employer: Actor,
  seekerId: string,
): Promise<VisibleSeeker & { userId: string }> {
  return orForbidden(
    await db
      .select({ userId: seekerProfiles.userId, ...visibleSeekerFields })
      .from(applications)
      .innerJoin(seekerProfiles, eq(seekerProfiles.userId, applications.seekerId))
      .where(
        and(eq(applications.seekerId, seekerId), isPartyToApplication(employer), applicationShowsProfile),
      )
      .orderBy(desc(applications.createdAt))
      .limit(1),
  );
}

/** Locks their jobs, so that two changes to many applications cannot deadlock. */
async function ownApplicants(
  { db }: Transaction,
  employerId: string,
  jobId: string | undefined,
  applicationIds: string[],
): Promise<SQL> {
  const named = isAnyOf(applications.id, applicationIds);
  const theirJobs = db.select({ id: applications.jobId }).from(applications).where(named);
  const locked = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(ownsJob(employerId), jobId ? eq(jobs.id, jobId) : inArray(jobs.id, theirJobs)))
    .orderBy(jobs.id)
    .for('no key update');
  if (jobId) orForbidden(locked);
  return sql`${named} and ${isAnyOf(
    applications.jobId,
    locked.map(({ id }) => id),
  )}`;
}

export async function markApplicantsSeen(
  tx: Transaction,
  employerId: string,
  jobId: string | undefined,
  applicationIds: string[],
): Promise<void> {
  const which = await ownApplicants(tx, employerId, jobId, applicationIds);
  showChanges(
    tx,
    await tx.db
      .update(applications)
      .set({ seenAt: tx.now })
      .where(and(which, isUnseenApplicant))
      .returning(changedApplicationFields),
  );
}

/** Declines those that are still pending, and gives all that are declined now. */
export async function declineMany(
  tx: Transaction,
  employerId: string,
  jobId: string | undefined,
  { applicationIds, reason }: DeclineManyInput,
): Promise<Application[]> {
  const which = await ownApplicants(tx, employerId, jobId, applicationIds);
  await resolvePending(tx, which, { status: 'declined', declineReason: reason });
  return tx.db
    .select(applicationFields)
    .from(applications)
    .where(and(which, eq(applications.status, 'declined')));
}
