import { timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { splitEndpoint } from '@/domain/endpoints';
import { UNSUBSCRIBE_PATH } from '@/domain/screen-paths';
import type { Context } from '@/server/context';
import { users } from '@/server/db/schema/accounts';
import { Refusal } from '@/server/errors';
import type { Transaction } from '@/server/transaction';

function tokenOf({ keys }: Context, userId: string): string {
  return `${userId}.${keys.hash('unsubscribe', userId)}`;
}

/** A person opens the page, and a mail program posts to the route. Mail scanners follow links, so no GET does it. */
export function unsubscribeUrls(ctx: Context, userId: string): { page: string; oneClick: string } {
  const urlOf = (path: string): string => `${ctx.config.publicUrl}${path}?token=${tokenOf(ctx, userId)}`;
  return { page: urlOf(UNSUBSCRIBE_PATH), oneClick: urlOf(splitEndpoint('POST /mail/unsubscribe').path) };
}

export async function unsubscribe({ ctx, db, emit }: Transaction, token: string): Promise<void> {
  const [userId = ''] = token.split('.');
  const given = Buffer.from(token);
  const expected = Buffer.from(tokenOf(ctx, userId));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw new Refusal('forbidden');
  await db.update(users).set({ notifyByEmail: false }).where(eq(users.id, userId));
  emit([userId], 'data:stale', { topic: 'account' });
}
