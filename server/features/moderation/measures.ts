import { and, eq, isNull, sql } from 'drizzle-orm';
import { ID_PATTERN } from '@/domain/schemas/fields';
import { isPartyToApplication, isPartyToConversation, ownsJob } from '@/server/access/policy';
import { endAllSessions } from '@/server/access/sessions';
import { enqueue } from '@/server/background/queue';
import { users } from '@/server/db/schema/accounts';
import { conversations } from '@/server/db/schema/chat';
import { jobs } from '@/server/db/schema/jobs';
import { notices } from '@/server/db/schema/notifications';
import { companies } from '@/server/db/schema/profiles';
import { moderationActions, type reportOutcome, reports } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { type LiveUser, lockUsers } from '@/server/features/account/lock-users';
import { settle } from '@/server/features/applications/settle';
import { endConversations } from '@/server/features/chat/conversations';
import { updateLockedJob } from '@/server/features/jobs/edit-job';
import { eraseAccount } from '@/server/features/privacy/erase-account';
import { exportAccount } from '@/server/features/privacy/export-account';
import type { Work } from '@/server/work';

/** One transaction of the operator, who is named in the action log. */
export interface OperatorWork extends Work {
  operator: string;
}

export type ReportOutcome = (typeof reportOutcome.enumValues)[number];
type Action = Omit<typeof moderationActions.$inferInsert, 'operator' | 'createdAt'>;

async function record({ db, now, operator }: OperatorWork, action: Action): Promise<string> {
  return only(
    await db
      .insert(moderationActions)
      .values({ ...action, operator, createdAt: now })
      .returning(),
  ).id;
}

async function recordAndMail(work: OperatorWork, action: Action): Promise<void> {
  await enqueue(work, 'mail_measure', [{ payload: { actionId: await record(work, action) } }]);
}

async function lockAccount(work: Work, idOrAddress: string): Promise<LiveUser> {
  const found = await work.db
    .select({ id: users.id })
    .from(users)
    .where(eq(ID_PATTERN.test(idOrAddress) ? users.id : users.email, idOrAddress));
  const [user] = await lockUsers(
    work,
    found.map(({ id }) => id),
  );
  if (!user) throw new Error(`There is no account ${idOrAddress}.`);
  return user;
}

export async function resolveReport(
  work: OperatorWork,
  reportId: string,
  outcome: ReportOutcome,
): Promise<void> {
  const [report] = await work.db
    .update(reports)
    .set({ outcome, resolvedAt: work.now })
    .where(and(eq(reports.id, reportId), isNull(reports.outcome)))
    .returning();
  if (!report) throw new Error(`There is no open report ${reportId}.`);
  const { targetUserId, jobId } = report;
  await record(work, { kind: 'resolve_report', targetUserId, jobId, reportId, reason: outcome });
  await enqueue(work, 'mail_report_outcome', [{ payload: { reportId } }]);
}

export async function takeDownJob(work: OperatorWork, jobId: string, reason: string): Promise<void> {
  const isJob = eq(jobs.id, jobId);
  const [owner] = await work.db
    .select({ id: companies.ownerUserId })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .where(isJob);
  if (!owner) throw new Error(`There is no job ${jobId}.`);
  await lockAccount(work, owner.id);
  const job = only(await work.db.select().from(jobs).where(isJob).for('no key update'));
  if (job.takenDown) throw new Error('This job is already taken down.');

  await updateLockedJob(work, owner.id, jobId, { status: 'closed', takenDown: true });
  await recordAndMail(work, { kind: 'take_down_job', targetUserId: owner.id, jobId, reason });
}

async function setSuspended({ db, now }: Work, userId: string, suspended: boolean): Promise<void> {
  await db
    .update(users)
    .set({ suspendedAt: suspended ? now : null })
    .where(eq(users.id, userId));
  await db.update(jobs).set({ suspended }).where(ownsJob(userId));
}

/** Nobody is left waiting for a suspended user: their applications and chats end, as if they had ended them. */
export async function suspendAccount(work: OperatorWork, idOrAddress: string, reason: string): Promise<void> {
  const user = await lockAccount(work, idOrAddress);
  if (user.suspendedAt) throw new Error('This account is already suspended.');
  await setSuspended(work, user.id, true);
  await endAllSessions(work, user.id);
  await settle(work, isPartyToApplication(user), { status: user.role === 'seeker' ? 'withdrawn' : 'closed' });
  await endConversations(work, sql`${isPartyToConversation(user)} and ${conversations.active}`);
  await work.db.delete(notices).where(eq(notices.userId, user.id));
  await recordAndMail(work, { kind: 'suspend', targetUserId: user.id, reason });
}

export async function restoreAccount(work: OperatorWork, idOrAddress: string, reason: string): Promise<void> {
  const user = await lockAccount(work, idOrAddress);
  if (!user.suspendedAt) throw new Error('This account is not suspended.');
  await setSuspended(work, user.id, false);
  await recordAndMail(work, { kind: 'restore', targetUserId: user.id, reason });
}

// A suspended user cannot sign in, and still has the rights to their data and to its erasure.

export async function exportOnRequest(work: OperatorWork, idOrAddress: string): Promise<string> {
  const user = await lockAccount(work, idOrAddress);
  await record(work, { kind: 'export', targetUserId: user.id });
  return exportAccount(work.db, user);
}

export async function eraseOnRequest(work: OperatorWork, idOrAddress: string): Promise<void> {
  const user = await lockAccount(work, idOrAddress);
  await record(work, { kind: 'erase', targetUserId: user.id });
  await eraseAccount(work, user);
}
