import { baseLocaleOf } from '@/domain/languages/locales';
import type { CodeAnswer } from '@/domain/schemas/auth';
import type { SignedIn } from '@/domain/types/account';
import type { Locale } from '@/domain/vocabulary';
import { startSession } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import { readAccount } from '@/server/features/account/account';
import { lockUsers, type UserRow } from '@/server/features/account/lock-users';
import type { Transaction } from '@/server/transaction';
import { refuseBarredAddress } from './address-bar';
import { canonicalAddress, findUserByAddress } from './addresses';
import { redeemCode } from './codes';

/** The caller holds a lock on the user's row, so that no suspension or deletion can miss the new session. */
export async function signIn(tx: Transaction, user: UserRow): Promise<SignedIn> {
  if (user.suspendedAt) throw new Refusal('account_suspended');
  return { token: await startSession(tx, user), user: await readAccount(tx.db, user.id) };
}

async function register(tx: Transaction, { email, role }: CodeAnswer, locale: Locale): Promise<UserRow> {
  await refuseBarredAddress(tx, email);
  if (!role) throw new Refusal('role_required');
  const user = {
    email: canonicalAddress(email),
    role,
    locale: role === 'employer' ? baseLocaleOf(locale) : locale,
    createdAt: tx.now,
  };
  return only(await tx.db.insert(users).values(user).returning());
}

export function signInWithCode(ctx: Context, answer: CodeAnswer): Promise<SignedIn> {
  return redeemCode(ctx, answer, async (tx, locale) => {
    const found = await findUserByAddress(tx.db, answer.email);
    const [known] = found ? await lockUsers(tx, [found.id]) : [];
    return signIn(tx, known ?? (await register(tx, answer, locale)));
  });
}
