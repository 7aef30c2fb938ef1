import { settingsSchema } from '@/domain/schemas/account';
import { type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { changeSettings, readAccount } from './account';
import { countBadges } from './badges';

export const accountRoutes: Route[] = [
  route('GET /me', { for: 'signed-in' }, ({ ctx, user }) => readAccount(ctx.db, user.id)),

  route('PATCH /me', { for: 'signed-in', body: settingsSchema }, ({ ctx, user, body }) =>
    transact(ctx, (tx) => changeSettings(tx, user.id, body)),
  ),

  route('GET /me/badges', { for: 'signed-in' }, ({ ctx, user }) => countBadges(ctx.db, user)),
];
