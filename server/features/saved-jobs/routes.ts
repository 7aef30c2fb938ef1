import { pageQuerySchema } from '@/domain/schemas/paging';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { listSavedJobs, saveJob, unsaveJob } from './saved-jobs';

export const savedJobRoutes: Route[] = [
  route('GET /saved-jobs', { for: 'seeker', query: pageQuerySchema }, ({ ctx, user, query }) =>
    listSavedJobs(ctx.db, user.id, query.cursor),
  ),

  route('PUT /saved-jobs/:id', { for: 'seeker' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => saveJob(tx, user.id, id)),
  ),

  route('DELETE /saved-jobs/:id', { for: 'seeker' }, ({ ctx, user, id }) => unsaveJob(ctx.db, user.id, id)),
];
