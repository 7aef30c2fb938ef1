import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { rulesOf } from '@/domain/application-stage';
import type { ApplicantsQuery, DeclineManyInput } from '@/domain/schemas/application';
import type { Applicant, Application, VisibleSeeker } from '@/domain/types/application';
import type { Page } from '@/domain/types/list';
import type { ApplicantSort } from '@/domain/vocabulary';
import {
  applicationShowsProfile,
  isListedApplicantOf,
  isPartyToApplication,
  orForbidden,
} from '@/server/access/policy';
import type { Actor } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { type Keyset, keyset, toPage } from '@/server/db/paging';
import { applications } from '@/server/db/schema/applications';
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
};

const visibleSeekerFields = {
  firstName: shownFirstName,
  skills: seekerProfiles.skills,
  jobType: seekerProfiles.jobType,
  distanceKm: sql<number>`${applications.distanceKm}`,
  distanceMarginKm: sql`coalesce(${applications.distanceMarginKm}, 0)`.mapWith(
    (km: number) => km || undefined,
  ),
};

export async function listApplicants(
  db: Db,
  employerId: string,
  jobId: string,
  query: ApplicantsQuery,
): Promise<Page<Applicant>> {
  await requireOwnJob(db, employerId, jobId);
  const paging = ORDERS[query.sort ?? 'fit'];
  const rows = await db
    .select({
      ...applicationFields,
      seeker: visibleSeekerFields,
      cursor: paging.cursor,
    })
    .from(applications)
    .innerJoin(seekerProfiles, eq(seekerProfiles.userId, applications.seekerId))
    .where(
      and(
        eq(applications.jobId, jobId),
        isListedApplicantOf(employerId),
        query.status && eq(applications.status, query.status),
        query.skills && eq(applications.hasAllRequired, true),
        paging.after(query.cursor),
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return toPage(
    rows.map(({ seeker, ...application }) => ({
      ...application,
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

/** Locks the job, so that two changes to many of its applications cannot deadlock. */
async function ownApplicants(
  { db }: Transaction,
  employerId: string,
  jobId: string,
  applicationIds: string[],
): Promise<SQL> {
  await requireOwnJob(db, employerId, jobId, 'no key update');
  return sql`${eq(applications.jobId, jobId)} and ${isAnyOf(applications.id, applicationIds)}`;
}

export async function markApplicantsSeen(
  tx: Transaction,
  employerId: string,
  jobId: string,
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
  jobId: string,
  { applicationIds, reason }: DeclineManyInput,
): Promise<Application[]> {
  const which = await ownApplicants(tx, employerId, jobId, applicationIds);
  await resolvePending(tx, which, { status: 'declined', declineReason: reason });
  return tx.db
    .select(applicationFields)
    .from(applications)
    .where(and(which, eq(applications.status, 'declined')));
}
