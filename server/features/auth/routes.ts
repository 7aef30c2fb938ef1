import { eq } from 'drizzle-orm';
import { codeAnswerSchema, codeRequestSchema } from '@/domain/schemas/auth';
import type { Locale } from '@/domain/vocabulary';
import { endAllSessions, endSession, extendSession } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { users } from '@/server/db/schema/accounts';
import { type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { sendCode } from './codes';
import { signInWithCode } from './sign-in';

async function localeOf(db: Db, email: string): Promise<Locale> {
  const [user] = await db.select({ locale: users.locale }).from(users).where(eq(users.email, email));
  return user?.locale ?? 'de';
}

export const authRoutes: Route[] = [
  route('POST /auth/code', { for: 'public', body: codeRequestSchema }, async ({ ctx, body, ip }) => {
    await ctx.rateLimits.codesOfIp(ip);
    await sendCode(ctx, body.email, body.locale ?? (await localeOf(ctx.db, body.email)));
  }),

  route('POST /auth/verify', { for: 'public', body: codeAnswerSchema }, async ({ ctx, body, ip }) => {
    await ctx.rateLimits.signInsOfIp(ip);
    return signInWithCode(ctx, body);
  }),

  route('POST /auth/refresh', { for: 'signed-in' }, async ({ ctx, user }) => ({
    token: await extendSession(ctx, user),
  })),

  route('POST /auth/sign-out', { for: 'signed-in' }, ({ ctx, user }) =>
    transact(ctx, (tx) => endSession(tx, user.sessionId)),
  ),

  route('POST /auth/sign-out-everywhere', { for: 'signed-in' }, ({ ctx, user }) =>
    transact(ctx, (tx) => endAllSessions(tx, user.id)),
  ),
];
