import { lockCaller } from '@/server/features/account/lock-users';
import { FileReply, type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { exportAccount } from './export-account';

export const privacyRoutes: Route[] = [
  route('GET /me/export', { for: 'signed-in' }, async ({ ctx, user }) => {
    await ctx.rateLimits.exportsOfUser(user.id);
    return new FileReply(await exportAccount(ctx.db, user), {
      type: 'application/json',
      downloadAs: 'kannwas-data.json',
    });
  }),

  route('DELETE /me', { for: 'signed-in' }, ({ ctx, user }) =>
    transact(ctx, async (tx) => eraseAccount(tx, await lockCaller(tx, user.id))),
  ),
];
