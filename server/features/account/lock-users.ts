import { users } from '@/server/db/schema/accounts';
import { isAnyOf } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import type { Transaction } from '@/server/transaction';

export type UserRow = typeof users.$inferSelect;
export type LiveUser = UserRow & { email: string };

/**
 * Waits for what these users have under way and holds back what they start, see `transactAs`. Gives those who are
 * not deleted. Locking in the order of ids keeps two such calls from deadlocking.
 */
export async function lockUsers({ db }: Transaction, ids: string[]): Promise<LiveUser[]> {
  const rows = await db
    .select()
    .from(users)
    .where(isAnyOf(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  return rows.filter((user): user is LiveUser => user.email !== null);
}

/** Like `lockUsers`, for a request whose caller may have been deleted or suspended since it was let in. */
export async function lockCaller(
  tx: Transaction,
  callerId: string,
  ...otherIds: string[]
): Promise<LiveUser> {
  const caller = (await lockUsers(tx, [callerId, ...otherIds])).find(({ id }) => id === callerId);
  if (!caller || caller.suspendedAt) throw new Refusal('unauthorized');
  return caller;
}
