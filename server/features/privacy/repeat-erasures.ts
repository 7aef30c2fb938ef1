import type { Context } from '@/server/context';
import { Refusal } from '@/server/errors';
import { lockUsers } from '@/server/features/account/lock-users';
import { handCompanyOver } from '@/server/features/colleagues/membership';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { type LoggedErasure, readErasures } from './erasure-log';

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

/** Erases the accounts that a restored backup has brought back, and says how many they were. */
export async function repeatErasures(ctx: Context, logFiles: string[]): Promise<string> {
  const logged = await readErasures(logFiles);
  let repeated = 0;
  for (const erasure of logged) if (await repeatErasure(ctx, erasure)) repeated++;
  return `Erasures in the log: ${logged.length}. Accounts erased again: ${repeated}.`;
}
