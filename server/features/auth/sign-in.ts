import { and, eq, gt } from 'drizzle-orm';
import type { CodeAnswer } from '@/domain/schemas/auth';
import type { SignedIn } from '@/domain/types/account';
import type { Locale } from '@/domain/vocabulary';
import { startSession } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { deletedAddresses, users } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { readAccount } from '@/server/features/account/account';
import type { UserRow } from '@/server/features/account/lock-users';
import { transact, type Transaction } from '@/server/transaction';
import { redeemCode } from './codes';

/** The caller holds a lock on the user's row, so that no suspension or deletion can miss the new session. */
export async function signIn(tx: Transaction, user: UserRow): Promise<SignedIn> {
  if (user.suspendedAt) throw new Refusal('account_suspended');
  return { token: await startSession(tx, user), user: await readAccount(tx.db, user.id) };
}

async function register(
  { ctx, db, now }: Transaction,
  { email, role }: CodeAnswer,
  locale: Locale,
): Promise<UserRow> {
  const recentlyDeleted = and(
    eq(deletedAddresses.addressHash, ctx.keys.hash('address', email)),
    gt(deletedAddresses.expiresAt, now),
  );
  if (await db.$count(deletedAddresses, recentlyDeleted)) throw new Refusal('account_deleted');
  if (!role) throw new Refusal('role_required');
  return only(await db.insert(users).values({ email, role, locale, createdAt: now }).returning());
}

export async function signInWithCode(ctx: Context, answer: CodeAnswer): Promise<SignedIn> {
  const signedIn = await transact(ctx, async (tx) => {
    const locale = await redeemCode(tx, answer.email, answer.code);
    if (!locale) return undefined;
    const [known] = await tx.db.select().from(users).where(eq(users.email, answer.email)).for('share');
    return signIn(tx, known ?? (await register(tx, answer, locale)));
  });
  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
}
