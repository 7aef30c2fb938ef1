import { colleagueSchema } from '@/domain/schemas/application';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { handChatOver } from './hand-over';
import { makeResponsible, readResponsible } from './responsibility';
import { listTeam } from './team';

export const teamworkRoutes: Route[] = [
  route('GET /me/company/members', { for: 'employer' }, async ({ ctx, user }) => ({
    items: await listTeam(ctx.db, user.id),
  })),

  route('GET /jobs/:id/responsible', { for: 'employer' }, ({ ctx, user, id }) =>
    readResponsible(ctx.db, user.id, id),
  ),

  route('PUT /jobs/:id/responsible', { for: 'employer', body: colleagueSchema }, ({ ctx, user, id, body }) =>
    transactAs(ctx, user, (tx) => makeResponsible(tx, user.id, id, body.userId)),
  ),

  route(
    'POST /conversations/:id/hand-over',
    { for: 'employer', body: colleagueSchema },
    ({ ctx, user, id, body }) => transactAs(ctx, user, (tx) => handChatOver(tx, user, id, body.userId)),
  ),
];
