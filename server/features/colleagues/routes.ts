import { colleagueSchema } from '@/domain/schemas/application';
import { invitationSchema } from '@/domain/schemas/auth';
import { type Route, route } from '@/server/http/route';
import { transact, transactAs } from '@/server/transaction';
import {
  acceptInvitation,
  invite,
  listInvitations,
  listSentInvitations,
  takeInvitationBack,
} from './invitations';
import { handCompanyOver, removeMember } from './membership';

export const colleagueRoutes: Route[] = [
  route(
    'POST /me/company/invitations',
    { for: 'employer', body: invitationSchema },
    async ({ ctx, user, body }) => {
      await ctx.rateLimits.invitationsOfUser(user.id);
      return transactAs(ctx, user, (tx) => invite(tx, user.id, body.email));
    },
  ),

  route('GET /me/company/invitations', { for: 'employer' }, async ({ ctx, user }) => ({
    items: await listSentInvitations(ctx.db, user.id, ctx.clock().toISOString()),
  })),

  route('DELETE /me/company/invitations/:id', { for: 'employer' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => takeInvitationBack(tx, user.id, id)),
  ),

  // Seekers reach these two as well, to be told why they cannot join.
  route('GET /me/invitations', { for: 'signed-in' }, async ({ ctx, user }) => ({
    items: await listInvitations(ctx.db, user.id, ctx.clock().toISOString()),
  })),

  route('POST /invitations/:id/accept', { for: 'signed-in' }, ({ ctx, user, id }) =>
    transact(ctx, (tx) => acceptInvitation(tx, user.id, id)),
  ),

  route('DELETE /me/company/members/:id', { for: 'employer' }, ({ ctx, user, id }) =>
    transact(ctx, (tx) => removeMember(tx, user.id, id)),
  ),

  route('PUT /me/company/owner', { for: 'employer', body: colleagueSchema }, ({ ctx, user, body }) =>
    transact(ctx, (tx) => handCompanyOver(tx, user.id, body.userId)),
  ),
];
