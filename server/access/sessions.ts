import { addDays } from 'date-fns/addDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { RETENTION_DAYS } from '@/domain/limits';
import type { TokenClaims } from '@/domain/types/account';
import type { Role } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { prepared } from '@/server/db/client';
import { sessions } from '@/server/db/schema/accounts';
import { given, only } from '@/server/db/sql';
import { Refusal } from '@/server/errors';
import type { Transaction } from '@/server/transaction';

export interface Actor {
  id: string;
  role: Role;
}

export interface SessionUser extends Actor {
  sessionId: string;
}

function nextExpiry(ctx: Context): Date {
  return addDays(ctx.clock(), RETENTION_DAYS.session);
}

function signToken(ctx: Context, user: SessionUser): Promise<string> {
  return new SignJWT({ sid: user.sessionId, role: user.role })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setIssuedAt(ctx.clock())
    .setExpirationTime(nextExpiry(ctx))
    .sign(ctx.keys.session);
}

export async function startSession({ ctx, db, now }: Transaction, user: Actor): Promise<string> {
  const session = only(
    await db
      .insert(sessions)
      .values({ userId: user.id, createdAt: now, expiresAt: nextExpiry(ctx).toISOString() })
      .returning(),
  );
  return signToken(ctx, { id: user.id, role: user.role, sessionId: session.id });
}

export async function extendSession(ctx: Context, user: SessionUser): Promise<string> {
  await ctx.db
    .update(sessions)
    .set({ expiresAt: nextExpiry(ctx).toISOString() })
    .where(eq(sessions.id, user.sessionId));
  return signToken(ctx, user);
}

async function endSessions(tx: Transaction, which: SQL): Promise<void> {
  const ended = await tx.db.delete(sessions).where(which).returning({ id: sessions.id });
  tx.afterCommit(() => tx.ctx.realtime.disconnect(ended.map(({ id }) => id)));
}

export function endSession(tx: Transaction, sessionId: string): Promise<void> {
  return endSessions(tx, eq(sessions.id, sessionId));
}

export function endAllSessions(tx: Transaction, userId: string): Promise<void> {
  return endSessions(tx, eq(sessions.userId, userId));
}

export function endExpiredSessions(tx: Transaction): Promise<void> {
  return endSessions(tx, lte(sessions.expiresAt, tx.now));
}

async function verifyToken(ctx: Context, token: string): Promise<TokenClaims> {
  const { payload } = await jwtVerify<TokenClaims>(token, ctx.keys.session, {
    algorithms: ['HS256'],
    currentDate: ctx.clock(),
  }).catch(() => {
    throw new Refusal('unauthorized');
  });
  ctx.verifiedTokens.set(token, payload);
  return payload;
}

/** Says whose token this is, not whether its session still lives. */
export async function readToken(ctx: Context, token: unknown): Promise<SessionUser> {
  if (typeof token !== 'string') throw new Refusal('unauthorized');
  const claims = ctx.verifiedTokens.get(token) ?? (await verifyToken(ctx, token));
  if (fromUnixTime(claims.exp) <= ctx.clock()) throw new Refusal('unauthorized');
  return { id: claims.sub, role: claims.role, sessionId: claims.sid };
}

const liveSession = prepared((db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, given('id')), gt(sessions.expiresAt, given('now'))))
    .prepare('live_session'),
);

export async function requireLiveSession(ctx: Context, user: SessionUser): Promise<void> {
  const [session] = await liveSession(ctx.db).execute({ id: user.sessionId, now: ctx.clock().toISOString() });
  if (!session) throw new Refusal('unauthorized');
}

/** The gate of every signed-in request and socket event. */
export async function admit(ctx: Context, user: SessionUser): Promise<void> {
  await requireLiveSession(ctx, user);
  await ctx.rateLimits.requestsOfUser(user.id);
}
