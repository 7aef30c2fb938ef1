import { JsonReply, type Route, route } from '@/server/http/route';
import { suggestJobs } from './cards';
import { countHiddenByHours } from './hidden-by-hours';
import { readJobDetail } from './job-detail';
import { findOpportunities } from './opportunities';
import { findWiderSearches } from './wider-searches';

export const discoverRoutes: Route[] = [
  route(
    'GET /jobs/suggested',
    { for: 'seeker' },
    async ({ ctx, user }) => new JsonReply(`{"items":${await suggestJobs(ctx, { seekerId: user.id })}}`),
  ),

  route('GET /jobs/:id/detail', { for: 'seeker' }, ({ ctx, user, id }) => readJobDetail(ctx, user.id, id)),

  route('GET /me/opportunities', { for: 'seeker' }, ({ ctx, user }) => findOpportunities(ctx, user.id)),

  route('GET /me/wider-searches', { for: 'seeker' }, ({ ctx, user }) => findWiderSearches(ctx, user.id)),

  route('GET /me/hidden-by-hours', { for: 'seeker' }, ({ ctx, user }) => countHiddenByHours(ctx, user.id)),
];
