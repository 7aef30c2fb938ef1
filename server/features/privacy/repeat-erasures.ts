import type { Context } from '@/server/context';
import { lockUsers } from '@/server/features/account/lock-users';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { type Erasure, readErasures } from './erasure-log';

function repeatErasure(ctx: Context, { erasedUserId, erasedAt }: Erasure): Promise<boolean> {
  return transact(ctx, async (tx) => {
    const [user] = await lockUsers(tx, [erasedUserId]);
    // As of the first time, so that the address is barred no longer than was promised.
    if (user) await eraseAccount({ ...tx, now: erasedAt }, user);
    return user !== undefined;
  });
}

/** Erases the accounts that a restored backup has brought back, and says how many they were. */
export async function repeatErasures(ctx: Context, logFiles: string[]): Promise<string> {
  const logged = new Set<string>();
  let repeated = 0;
  for await (const erasure of readErasures(logFiles)) {
    logged.add(erasure.erasedUserId);
    if (await repeatErasure(ctx, erasure)) repeated++;
  }
  return `Erasures in the log: ${logged.size}. Accounts erased again: ${repeated}.`;
}
