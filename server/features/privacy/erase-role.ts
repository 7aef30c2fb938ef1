import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { ENDINGS } from '@/domain/application-stage';
import { dequeue } from '@/server/background/queue';
import { applications } from '@/server/db/schema/applications';
import { jobs, swipes } from '@/server/db/schema/jobs';
import { notices } from '@/server/db/schema/notifications';
import { companies, seekerProfiles } from '@/server/db/schema/profiles';
import { savedJobs } from '@/server/db/schema/saved-jobs';
import { isAnyOf } from '@/server/db/sql';
import { changedApplicationFields } from '@/server/features/applications/application';
import { resolvePending } from '@/server/features/applications/decide';
import { ERASED_JOB } from '@/server/features/jobs/erased-job';
import type { Transaction } from '@/server/transaction';

/** A deleted employer's job keeps its title for as long as somebody's application shows it. */
async function eraseUnneededTitles({ db }: Transaction, jobIds: string[]): Promise<void> {
  const applied = db
    .select({ id: applications.id })
    .from(applications)
    .where(eq(applications.jobId, jobs.id));
  await db
    .update(jobs)
    .set({ title: '' })
    .where(and(isAnyOf(jobs.id, jobIds), isNull(jobs.companyId), notExists(applied)));
}

export async function eraseSeeker(tx: Transaction, seekerId: string): Promise<void> {
  const { db, emit } = tx;
  const { id, jobId, teamIds } = changedApplicationFields;
  const erased = await db
    .delete(applications)
    .where(eq(applications.seekerId, seekerId))
    .returning({ id, jobId, teamIds });
  await db.delete(swipes).where(eq(swipes.seekerId, seekerId));
  await db.delete(savedJobs).where(eq(savedJobs.seekerId, seekerId));
  await db.delete(seekerProfiles).where(eq(seekerProfiles.userId, seekerId));
  await eraseUnneededTitles(
    tx,
    erased.map((application) => application.jobId),
  );

  const employerIds = [...new Set(erased.flatMap((application) => application.teamIds))];
  const applicationIds = erased.map((application) => application.id);
  await db
    .delete(notices)
    .where(and(isAnyOf(notices.userId, employerIds), isAnyOf(notices.subjectId, applicationIds)));
  emit(employerIds, 'data:stale', { topic: 'applications' });
  emit(employerIds, 'data:stale', { topic: 'jobs' });
}

export async function eraseEmployer(tx: Transaction, employerId: string): Promise<void> {
  const { db, now, emit } = tx;
  const [company] = await db
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.ownerUserId, employerId));
  if (!company) return;

  const closed = await db
    .update(jobs)
    .set({ ...ERASED_JOB, deletedAt: sql`coalesce(${jobs.deletedAt}, ${now})` })
    .where(eq(jobs.companyId, company.id))
    .returning({ id: jobs.id });
  const jobIds = closed.map(({ id }) => id);
  await db.delete(savedJobs).where(isAnyOf(savedJobs.jobId, jobIds));
  const toCompany = eq(applications.companyId, company.id);
  await resolvePending(tx, toCompany, { status: ENDINGS.deletion.pendingBecomes.employer });
  const applicants = await db
    .update(applications)
    .set({ keptCompanyName: null, keptLogoUrl: null })
    .where(toCompany)
    .returning({ id: applications.seekerId });

  await db.delete(companies).where(eq(companies.id, company.id));
  await eraseUnneededTitles(tx, jobIds);
  await dequeue(tx, company.id);
  emit([...new Set(applicants.map(({ id }) => id))], 'data:stale', { topic: 'applications' });
}
