import { timingSafeEqual } from 'node:crypto';
import { splitEndpoint } from '@/domain/endpoints';
import type { UnsubscribeLink } from '@/domain/schemas/account';
import { UNSUBSCRIBE_PATH } from '@/domain/screen-paths';
import type { Context } from '@/server/context';
import { Refusal } from '@/server/errors';
import { changeSettings } from '@/server/features/account/account';
import type { Transaction } from '@/server/transaction';

function tokenOf({ keys }: Context, userId: string): string {
  return `${userId}.${keys.hash('unsubscribe', userId)}`;
}

/** A person opens the page, and a mail program posts to the route. Mail scanners follow links, so no GET does it. */
export function unsubscribeUrls(
  ctx: Context,
  userId: string,
  only?: UnsubscribeLink['only'],
): { page: string; oneClick: string } {
  const query = new URLSearchParams({ token: tokenOf(ctx, userId), ...(only && { only }) });
  const urlOf = (path: string): string => `${ctx.config.publicUrl}${path}?${query}`;
  return { page: urlOf(UNSUBSCRIBE_PATH), oneClick: urlOf(splitEndpoint('POST /mail/unsubscribe').path) };
}

export async function unsubscribe(tx: Transaction, { token, only }: UnsubscribeLink): Promise<void> {
  const [userId = ''] = token.split('.');
  const given = Buffer.from(token);
  const expected = Buffer.from(tokenOf(tx.ctx, userId));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw new Refusal('forbidden');
  await changeSettings(tx, userId, only ? { notifyNewJobs: false } : { notifyByEmail: false });
}
