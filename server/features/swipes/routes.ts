import { swipeSchema, undoSkipSchema } from '@/domain/schemas/swipe';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { swipe, undoSkip } from './swipe';

export const swipeRoutes: Route[] = [
  route('POST /swipes', { for: 'seeker', body: swipeSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => swipe(tx, user.id, body)),
  ),

  route('POST /swipes/undo', { for: 'seeker', body: undoSkipSchema }, ({ ctx, user, body }) =>
    undoSkip(ctx.db, user.id, body.swipeClientId),
  ),
];
