import { settingsSchema } from '@/domain/schemas/account';
import { type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { changeSettings, readAccount } from './account';
import { countBadges } from './badges';

export const accountRoutes: Route[] = [
  route('GET /me', { for: 'signed-in' }, ({ ctx, user }) => readAccount(ctx.db, user.id)),

  route('PATCH /me', { for: 'signed-in', body: settingsSchema }, ({ ctx, user, body }) =>
    transact(ctx, async (tx) => {
      await changeSettings(tx, user.id, body);
      return readAccount(tx.db, user.id);
    }),
  ),

  route('GET /me/badges', { for: 'signed-in' }, ({ ctx, user }) => countBadges(ctx.db, user)),
];
