import {
  codeAnswerSchema,
  type CodeRequest,
  codeRequestSchema,
  confirmationSchema,
  signOutEverywhereSchema,
} from '@/domain/schemas/auth';
import type { Locale } from '@/domain/vocabulary';
import { endAllSessions, endSession, extendSession } from '@/server/access/sessions';
import type { Db } from '@/server/db/client';
import { lockCaller } from '@/server/features/account/lock-users';
import { removeAllPasskeys } from '@/server/features/passkeys/own-passkeys';
import { type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { findUserByAddress } from './addresses';
import { confirmSession } from './recent-sign-in';
import { sendCode } from './send-code';
import { signInWithCode } from './sign-in';

async function languageOfMail(db: Db, { email, locale }: CodeRequest): Promise<Locale> {
  const user = await findUserByAddress(db, email);
  return user?.localeChosen ? user.locale : (locale ?? user?.locale ?? 'de');
}

export const authRoutes: Route[] = [
  route(
    'POST /auth/code',
    { for: 'public', body: codeRequestSchema, limit: 'signInsOfIp' },
    async ({ ctx, body, ip }) => {
      await ctx.rateLimits.codesOfIp(ip);
      await sendCode(ctx, body.email, await languageOfMail(ctx.db, body));
    },
  ),

  route(
    'POST /auth/verify',
    { for: 'public', body: codeAnswerSchema, limit: 'signInsOfIp' },
    ({ ctx, body }) => signInWithCode(ctx, body),
  ),

  route('POST /auth/confirm', { for: 'signed-in', body: confirmationSchema }, ({ ctx, user, body }) =>
    confirmSession(ctx, user, body.code),
  ),

  route('POST /auth/refresh', { for: 'signed-in' }, async ({ ctx, user }) => ({
    token: await extendSession(ctx, user),
  })),

  route('POST /auth/sign-out', { for: 'signed-in' }, ({ ctx, user }) =>
    transact(ctx, (tx) => endSession(tx, user.sessionId)),
  ),

  route(
    'POST /auth/sign-out-everywhere',
    { for: 'signed-in', body: signOutEverywhereSchema },
    ({ ctx, user, body }) =>
      transact(ctx, async (tx) => {
        await lockCaller(tx, user.id);
        await endAllSessions(tx, user.id);
        if (body.removePasskeys) await removeAllPasskeys(tx.db, user.id);
      }),
  ),
];
