import { addHours } from 'date-fns/addHours';
import { max } from 'drizzle-orm';
import { RETENTION_DAYS } from '@/domain/limits';
import { deletedAddresses } from '@/server/db/schema/accounts';
import { isAnyOf, only } from '@/server/db/sql';
import type { Transaction } from '@/server/transaction';
import { hashAddress, spellingsOf } from './addresses';
import { refuseUntil } from './codes';

export async function barAddress({ ctx, db, now }: Transaction, email: string): Promise<void> {
  const expiresAt = addHours(now, RETENTION_DAYS.deletedAddress * 24).toISOString();
  await db
    .insert(deletedAddresses)
    .values({ addressHash: hashAddress(ctx, email), expiresAt })
    .onConflictDoUpdate({ target: deletedAddresses.addressHash, set: { expiresAt } });
}

export async function refuseBarredAddress({ ctx, db, now }: Transaction, email: string): Promise<void> {
  const hashes = spellingsOf(email).map((spelling) => ctx.keys.hash('address', spelling));
  const { end } = only(
    await db
      .select({ end: max(deletedAddresses.expiresAt) })
      .from(deletedAddresses)
      .where(isAnyOf(deletedAddresses.addressHash, hashes)),
  );
  refuseUntil(end, now, 'account_deleted');
}
