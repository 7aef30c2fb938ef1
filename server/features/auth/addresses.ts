import { domainToASCII, domainToUnicode } from 'node:url';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { isAnyOf } from '@/server/db/sql';
import type { UserRow } from '@/server/features/account/lock-users';

function withDomain(email: string, convert: (domain: string) => string): string {
  return email.replace(/(?<=@).+/, (domain) => convert(domain) || domain);
}

/** `a@müller.example`, however its domain was spelled. */
export function canonicalAddress(email: string): string {
  return withDomain(email, domainToUnicode);
}

/** Accounts and bars from release 1.0 lie under the spelling that was typed. */
export function spellingsOf(email: string): string[] {
  const canonical = canonicalAddress(email);
  return [email, canonical, withDomain(canonical, domainToASCII)];
}

export function hashAddress({ keys }: Context, email: string): string {
  return keys.hash('address', canonicalAddress(email));
}

/** Where two spellings each have an account, each opens its own. */
export async function findUserByAddress(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(isAnyOf(users.email, spellingsOf(email)))
    .orderBy(desc(eq(users.email, email)));
  return user;
}
