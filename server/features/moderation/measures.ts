import type { Readable } from 'node:stream';
import { and, eq, isNull } from 'drizzle-orm';
import { ID_PATTERN } from '@/domain/schemas/fields';
import { ownsJob } from '@/server/access/policy';
import { endAllSessions } from '@/server/access/sessions';
import { enqueue } from '@/server/background/queue';
import { users } from '@/server/db/schema/accounts';
import { jobs } from '@/server/db/schema/jobs';
import { notices } from '@/server/db/schema/notifications';
import { companies } from '@/server/db/schema/profiles';
import { moderationActions, type reportOutcome, reports } from '@/server/db/schema/safety';
import { only } from '@/server/db/sql';
import { type LiveUser, lockUsers } from '@/server/features/account/lock-users';
import { findUserByAddress } from '@/server/features/auth/addresses';
import { breakOff } from '@/server/features/applications/endings';
import { updateLockedJob } from '@/server/features/jobs/edit-job';
import { setOpenJobLimit } from '@/server/features/jobs/open-limits';
import { lockTeam } from '@/server/features/colleagues/membership';
import { handWorkOver } from '@/server/features/members/hand-over';
import { eraseAccount } from '@/server/features/privacy/erase-account';
import { exportAccount } from '@/server/features/privacy/export-account';
import type { Transaction } from '@/server/transaction';

/** One transaction of the operator, who is named in the action log. */
export interface OperatorTransaction extends Transaction {
  operator: string;
}

export type ReportOutcome = (typeof reportOutcome.enumValues)[number];
type Action = Omit<typeof moderationActions.$inferInsert, 'operator' | 'createdAt'>;

async function record({ db, now, operator }: OperatorTransaction, action: Action): Promise<string> {
  return only(
    await db
      .insert(moderationActions)
      .values({ ...action, operator, createdAt: now })
      .returning(),
  ).id;
}

async function recordAndMail(tx: OperatorTransaction, action: Action): Promise<void> {
  await enqueue(tx, 'mail_measure', [{ payload: { actionId: await record(tx, action) } }]);
}

async function lockAccount(tx: Transaction, idOrAddress: string): Promise<LiveUser> {
  const id = ID_PATTERN.test(idOrAddress) ? idOrAddress : (await findUserByAddress(tx.db, idOrAddress))?.id;
  const [user] = id ? await lockUsers(tx, [id]) : [];
  if (!user) throw new Error(`There is no account ${idOrAddress}.`);
  return user;
}

export async function resolveReport(
  tx: OperatorTransaction,
  reportId: string,
  outcome: ReportOutcome,
): Promise<void> {
  const [report] = await tx.db
    .update(reports)
    .set({ outcome, resolvedAt: tx.now })
    .where(and(eq(reports.id, reportId), isNull(reports.outcome)))
    .returning();
  if (!report) throw new Error(`There is no open report ${reportId}.`);
  const { targetUserId, jobId } = report;
  await record(tx, { kind: 'resolve_report', targetUserId, jobId, reportId, reason: outcome });
  await enqueue(tx, 'mail_report_outcome', [{ payload: { reportId } }]);
}

export async function takeDownJob(tx: OperatorTransaction, jobId: string, reason: string): Promise<void> {
  const isJob = eq(jobs.id, jobId);
  const [owner] = await tx.db
    .select({ id: companies.ownerUserId })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.companyId))
    .where(isJob);
  if (!owner) throw new Error(`There is no job ${jobId}.`);
  await lockAccount(tx, owner.id);
  const job = only(await tx.db.select().from(jobs).where(isJob).for('no key update'));
  if (job.takenDown) throw new Error('This job is already taken down.');

  await updateLockedJob(tx, owner.id, jobId, { status: 'closed', takenDown: true });
  await recordAndMail(tx, { kind: 'take_down_job', targetUserId: owner.id, jobId, reason });
}

/**
 * Nobody is left waiting for a suspended user. A member's work goes to the owner. Anyone else's applications and
 * chats end, and an owner takes the whole company along.
 */
export async function suspendAccount(
  tx: OperatorTransaction,
  idOrAddress: string,
  reason: string,
): Promise<void> {
  const { db, now } = tx;
  const user = await lockAccount(tx, idOrAddress);
  if (user.suspendedAt) throw new Error('This account is already suspended.');
  const { owner = user, others } = await lockTeam(tx, user.id);
  const isMember = owner.id !== user.id;
  if (isMember) {
    await handWorkOver(tx, user.id, owner.id);
  } else {
    await db.update(jobs).set({ suspended: true }).where(ownsJob(user.id));
    await breakOff(tx, user, 'suspension');
  }
  for (const { id } of [user, ...others.filter(({ suspendedAt }) => !isMember && !suspendedAt)]) {
    await db.update(users).set({ suspendedAt: now }).where(eq(users.id, id));
    await endAllSessions(tx, id);
    await db.delete(notices).where(eq(notices.userId, id));
    await recordAndMail(tx, { kind: 'suspend', targetUserId: id, reason });
  }
}

/** An owner brings back the members who were suspended along with them. */
export async function restoreAccount(
  tx: OperatorTransaction,
  idOrAddress: string,
  reason: string,
): Promise<void> {
  const user = await lockAccount(tx, idOrAddress);
  if (!user.suspendedAt) throw new Error('This account is not suspended.');
  const { owner = user, others } = await lockTeam(tx, user.id);
  const isMember = owner.id !== user.id;
  if (isMember && owner.suspendedAt)
    throw new Error(`The company is suspended. Restore its owner, ${owner.id}.`);
  if (!isMember) await tx.db.update(jobs).set({ suspended: false }).where(ownsJob(user.id));
  for (const { id } of [
    user,
    ...others.filter(({ suspendedAt }) => !isMember && suspendedAt === user.suspendedAt),
  ]) {
    await tx.db.update(users).set({ suspendedAt: null }).where(eq(users.id, id));
    await recordAndMail(tx, { kind: 'restore', targetUserId: id, reason });
  }
}

export async function allowOpenJobs(
  tx: OperatorTransaction,
  idOrAddress: string,
  count: number,
): Promise<void> {
  const user = await lockAccount(tx, idOrAddress);
  if (!(await setOpenJobLimit(tx.db, user.id, count))) throw new Error('This account has no company.');
  await record(tx, { kind: 'allow_jobs', targetUserId: user.id, reason: String(count) });
}

// A suspended user cannot sign in, and still has the rights to their data and to its erasure.

export async function exportOnRequest(tx: OperatorTransaction, idOrAddress: string): Promise<Readable> {
  const user = await lockAccount(tx, idOrAddress);
  await record(tx, { kind: 'export', targetUserId: user.id });
  return exportAccount(tx.db, user);
}

export async function eraseOnRequest(tx: OperatorTransaction, idOrAddress: string): Promise<void> {
  const user = await lockAccount(tx, idOrAddress);
  await record(tx, { kind: 'erase', targetUserId: user.id });
  await eraseAccount(tx, user);
  // This command's own log is a terminal, so a server writes the line into the log that is kept.
  await enqueue(tx, 'log_erasure', [{ payload: { erasedUserId: user.id, erasedAt: tx.now } }]);
}
