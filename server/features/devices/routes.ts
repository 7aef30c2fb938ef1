import { and, eq, isNull } from 'drizzle-orm';
import { accountStatusSchema, revokeSchema } from '@/domain/schemas/device';
import { endSession } from '@/server/access/sessions';
import { users } from '@/server/db/schema/accounts';
import { type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';

/** For a device that has given up its token. Both ids are random, and only a session's own device knows its id. */
export const deviceRoutes: Route[] = [
  route('POST /auth/revoke', { for: 'public', body: revokeSchema }, async ({ ctx, body, ip }) => {
    await ctx.rateLimits.signInsOfIp(ip);
    await transact(ctx, (tx) => endSession(tx, body.sessionId));
  }),

  route(
    'POST /auth/account-status',
    { for: 'public', body: accountStatusSchema },
    async ({ ctx, body, ip }) => {
      await ctx.rateLimits.signInsOfIp(ip);
      const alive = await ctx.db.$count(users, and(eq(users.id, body.userId), isNull(users.deletedAt)));
      return { deleted: alive === 0 };
    },
  ),
];
