import { and, eq, sql } from 'drizzle-orm';
import { orForbidden, ownsCompany } from '@/server/access/policy';
import { endAllSessions } from '@/server/access/sessions';
import { enqueue, type QueuedTasks } from '@/server/background/queue';
import type { Db } from '@/server/db/client';
import { invitations } from '@/server/db/schema/invitations';
import { jobs } from '@/server/db/schema/jobs';
import { members } from '@/server/db/schema/members';
import { companies } from '@/server/db/schema/profiles';
import { type LiveUser, lockCaller, lockUsers } from '@/server/features/account/lock-users';
import { canonicalAddress } from '@/server/features/auth/addresses';
import { handWorkOver, moveChats } from '@/server/features/members/hand-over';
import { assignJobs } from '@/server/features/members/responsibility';
import { holdColleague, listTeam, responsibleFor, tellTeam } from '@/server/features/members/team';
import { logHandOver, logRemoval } from '@/server/features/privacy/erasure-log';
import { moveCompanyBlocks } from '@/server/features/safety/blocks';
import type { Transaction } from '@/server/transaction';

type TeamChange = QueuedTasks['mail_team_change']['change'];

function mailChange(tx: Transaction, userId: string, change: TeamChange): Promise<void> {
  return enqueue(tx, 'mail_team_change', [{ payload: { userId, change }, key: `${userId}:${change}` }]);
}

/** Gives its id. */
export async function requireOwnCompany(db: Db, ownerId: string): Promise<string> {
  return orForbidden(await db.select({ id: companies.id }).from(companies).where(ownsCompany(ownerId))).id;
}

/** Locks everyone in the user's company. Gives no owner for a user who is in none. */
export async function lockTeam(
  tx: Transaction,
  userId: string,
): Promise<{ owner?: LiveUser; others: LiveUser[] }> {
  const locked = await lockUsers(
    tx,
    (await listTeam(tx.db, userId)).map((member) => member.userId),
  );
  // Read again, since the company may have changed hands during the wait.
  const team = await listTeam(tx.db, userId);
  const withRank = (isOwner: boolean): LiveUser[] =>
    locked.filter(({ id }) => team.some((member) => member.userId === id && member.isOwner === isOwner));
  return { owner: withRank(true)[0], others: withRank(false) };
}

/** Ending the sessions also closes the member's sockets and makes their devices erase their caches. */
export async function dismiss(tx: Transaction, memberId: string, ownerId: string): Promise<void> {
  await handWorkOver(tx, memberId, ownerId);
  await tx.db.delete(members).where(eq(members.userId, memberId));
  await endAllSessions(tx, memberId);
  await tellTeam(tx, ownerId, 'account', 'jobs');
}

export async function removeMember(tx: Transaction, ownerId: string, memberId: string): Promise<void> {
  await lockCaller(tx, ownerId, memberId);
  const companyId = await requireOwnCompany(tx.db, ownerId);
  const team = await listTeam(tx.db, ownerId);
  const { email } = orForbidden(team.filter(({ userId, isOwner }) => userId === memberId && !isOwner));
  // An invitation that is still open would let them straight back in.
  await tx.db
    .delete(invitations)
    .where(and(eq(invitations.companyId, companyId), eq(invitations.email, canonicalAddress(email))));
  await dismiss(tx, memberId, ownerId);
  await mailChange(tx, memberId, 'removed');
  tx.afterCommit(() =>
    logRemoval(tx.ctx, { removedUserId: memberId, removedBy: ownerId, removedAt: tx.now }),
  );
}

/** The old owner stays as a member. Both keep their jobs and chats. */
export async function handCompanyOver(tx: Transaction, ownerId: string, heirId: string): Promise<void> {
  const { db, now } = tx;
  await lockCaller(tx, ownerId, heirId);
  const companyId = await requireOwnCompany(db, ownerId);
  await holdColleague(tx, ownerId, heirId);
  if (heirId === ownerId) return;

  await db.insert(members).values({ userId: ownerId, companyId, joinedAt: now });
  const isOwnersJob = sql`${jobs.companyId} = ${companyId} and ${responsibleFor(jobs.id, jobs.companyId)} = ${ownerId}`;
  await assignJobs(tx, isOwnersJob, ownerId);
  await db.delete(members).where(eq(members.userId, heirId));
  await db.update(companies).set({ ownerUserId: heirId }).where(eq(companies.id, companyId));
  await moveCompanyBlocks(tx, ownerId, heirId);
  await tellTeam(tx, heirId, 'account');
  await mailChange(tx, heirId, 'made_owner');
  tx.afterCommit(() => logHandOver(tx.ctx, ownerId, heirId));
}

/** Before a deletion: a member leaves their company, and an owner is left alone in theirs. */
export async function leaveColleagues(tx: Transaction, userId: string): Promise<void> {
  const { owner, others } = await lockTeam(tx, userId);
  if (owner && owner.id !== userId) return dismiss(tx, userId, owner.id);
  for (const { id } of others) {
    // These chats are about to end, so no seeker is told that a colleague takes over.
    await moveChats(tx, id, userId);
    await dismiss(tx, id, userId);
    await mailChange(tx, id, 'company_deleted');
  }
}
