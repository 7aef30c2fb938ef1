import type { Context } from '@/server/context';
import { Refusal } from '@/server/errors';
import { lockUsers } from '@/server/features/account/lock-users';
import { handCompanyOver } from '@/server/features/colleagues/membership';
import { repeatRemoval } from '@/server/features/colleagues/repeat-removal';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { type LoggedErasure, readErasureLog } from './erasure-log';

/** Or the company would go with its former owner. It is refused where the backup has it already, or lacks the heir. */
async function repeatHandOver(ctx: Context, ownerId: string, heirId: string): Promise<void> {
  await transact(ctx, (tx) => handCompanyOver(tx, ownerId, heirId)).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

async function repeatErasure(
  ctx: Context,
  { erasedUserId, erasedAt, heirId }: LoggedErasure,
): Promise<boolean> {
  if (heirId) await repeatHandOver(ctx, erasedUserId, heirId);
  return transact(ctx, async (tx) => {
    const [user] = await lockUsers(tx, [erasedUserId]);
    // As of the first time, so that the address is barred no longer than was promised.
    if (user) await eraseAccount({ ...tx, now: erasedAt }, user);
    return user !== undefined;
  });
}

/** Removes the members and erases the accounts that a restored backup has brought back, and says how many they were. */
export async function repeatErasures(ctx: Context, logFiles: string[]): Promise<string> {
  const { erasures, removals } = await readErasureLog(logFiles);
  let removed = 0;
  for (const removal of removals) if (await transact(ctx, (tx) => repeatRemoval(tx, removal))) removed++;
  let erased = 0;
  for (const erasure of erasures) if (await repeatErasure(ctx, erasure)) erased++;
  return [
    `Erasures in the log: ${erasures.length}. Accounts erased again: ${erased}.`,
    `Removals in the log: ${removals.length}. Members removed again: ${removed}.`,
  ].join('\n');
}
