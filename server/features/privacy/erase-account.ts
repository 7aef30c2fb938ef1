import { randomUUID } from 'node:crypto';
import { eq, like, or, sql } from 'drizzle-orm';
import { endAllSessions } from '@/server/access/sessions';
import { dequeue } from '@/server/background/queue';
import { signInCodes, users } from '@/server/db/schema/accounts';
import { rateLimits, socketIoAttachments } from '@/server/db/schema/cluster';
import { invitations } from '@/server/db/schema/invitations';
import { notices } from '@/server/db/schema/notifications';
import { blocks, moderationActions, reports } from '@/server/db/schema/safety';
import { readAccount } from '@/server/features/account/account';
import type { LiveUser } from '@/server/features/account/lock-users';
import { barAddress } from '@/server/features/auth/address-bar';
import { canonicalAddress, hashAddress } from '@/server/features/auth/addresses';
import { leaveColleagues } from '@/server/features/colleagues/membership';
import { removeAllPasskeys } from '@/server/features/passkeys/own-passkeys';
import type { Transaction } from '@/server/transaction';
import { eraseChats } from './erase-chats';
import { eraseEmployer, eraseSeeker } from './erase-role';
import { logErasure } from './erasure-log';

async function eraseIdentity(tx: Transaction, { id, email }: LiveUser): Promise<void> {
  const { ctx, db, now } = tx;
  await db
    .update(users)
    .set({
      email: null,
      authId: randomUUID(),
      locale: 'de',
      localeChosen: false,
      notifyApplications: false,
      notifyMessages: false,
      notifyByEmail: false,
      lastDigestAt: null,
      jobAlertsSince: null,
      lastJobAlertAt: null,
      suspendedAt: null,
      createdAt: now,
      deletedAt: now,
    })
    .where(eq(users.id, id));
  await endAllSessions(tx, id);
  await removeAllPasskeys(db, id);
  await db.delete(signInCodes).where(eq(signInCodes.addressHash, hashAddress(ctx, email)));
  await db.delete(invitations).where(eq(invitations.email, canonicalAddress(email)));
}

/** The text under a report is left to the purge, so that deleting an account hides no abuse. */
async function eraseSafetyRecords({ db }: Transaction, userId: string): Promise<void> {
  await db.delete(blocks).where(or(eq(blocks.seekerId, userId), eq(blocks.employerUserId, userId)));
  await db.update(reports).set({ clientId: null }).where(eq(reports.reporterId, userId));
  await db.update(moderationActions).set({ reason: null }).where(eq(moderationActions.targetUserId, userId));
}

async function eraseTransients(tx: Transaction, userId: string): Promise<void> {
  const { db } = tx;
  await db.delete(notices).where(eq(notices.userId, userId));
  await dequeue(tx, userId);
  // A relayed event names its rooms, and a user's room is their id.
  await db
    .delete(socketIoAttachments)
    .where(sql`position(${Buffer.from(userId)}::bytea in ${socketIoAttachments.payload}) > 0`);
  await db.delete(rateLimits).where(like(rateLimits.key, `%:${userId}`));
}

/** The caller holds the user's row lock. The row stays, empty, for the other side's chats to refer to. */
export async function eraseAccount(tx: Transaction, user: LiveUser): Promise<void> {
  const { profile, company } = await readAccount(tx.db, user.id);
  // An account without either has met nobody, so a fresh start escapes nothing. It mends a wrong role.
  if (profile || company || user.suspendedAt) await barAddress(tx, user.email);
  await leaveColleagues(tx, user.id);
  await eraseIdentity(tx, user);
  // In this order each step has waited for whatever could still add to the next: a match opens a chat, a message a notice.
  await (user.role === 'seeker' ? eraseSeeker : eraseEmployer)(tx, user.id);
  await eraseChats(tx, user);
  await eraseSafetyRecords(tx, user.id);
  await eraseTransients(tx, user.id);
  tx.afterCommit(() => logErasure(tx.ctx, { erasedUserId: user.id, erasedAt: tx.now }));
}
