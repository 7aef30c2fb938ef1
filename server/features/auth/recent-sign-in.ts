import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { SessionUser } from '@/server/access/sessions';
import type { Context } from '@/server/context';
import { sessions } from '@/server/db/schema/accounts';
import { Refusal } from '@/server/errors';
import { readAccount } from '@/server/features/account/account';
import type { Transaction } from '@/server/transaction';
import { redeemCode } from './codes';

const RECENT_MINUTES = 15;

/** For what someone who finds a phone that is signed in must not be able to do. */
export async function requireRecentSignIn(
  { db, now }: Transaction,
  { sessionId }: SessionUser,
): Promise<void> {
  const isRecent = gt(
    sql`coalesce(${sessions.confirmedAt}, ${sessions.createdAt})`,
    subMinutes(now, RECENT_MINUTES).toISOString(),
  );
  if (!(await db.$count(sessions, and(eq(sessions.id, sessionId), isRecent))))
    throw new Refusal('sign_in_too_old');
}

export async function confirmSession(ctx: Context, user: SessionUser, code: string): Promise<void> {
  const { email } = await readAccount(ctx.db, user.id);
  await redeemCode(ctx, { email, code }, ({ db, now }) =>
    db.update(sessions).set({ confirmedAt: now }).where(eq(sessions.id, user.sessionId)),
  );
}
