import { pushTokenSchema, unsubscribeSchema } from '@/domain/schemas/account';
import { type Route, route } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { listUnseenEvents } from './unseen-events';
import { unsubscribe } from './unsubscribe';

export const notificationRoutes: Route[] = [
  route('GET /me/unseen', { for: 'signed-in' }, async ({ ctx, user }) => ({
    items: await listUnseenEvents(ctx.db, user),
  })),

  route('PUT /push-tokens', { for: 'signed-in', body: pushTokenSchema }, ({ ctx, user, body }) =>
    ctx.push.register({
      ...body,
      userId: user.id,
      sessionId: user.sessionId,
      updatedAt: ctx.clock().toISOString(),
    }),
  ),

  route('DELETE /push-tokens', { for: 'signed-in' }, ({ ctx, user }) => ctx.push.unregister(user.sessionId)),

  route('POST /mail/unsubscribe', { for: 'public', query: unsubscribeSchema }, ({ ctx, query }) =>
    transact(ctx, (tx) => unsubscribe(tx, query)),
  ),
];
