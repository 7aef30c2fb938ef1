import { jobChangeSchema, jobSchema } from '@/domain/schemas/job';
import { pageQuerySchema } from '@/domain/schemas/paging';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { changeJob, createJob, deleteJob } from './edit-job';
import { listPostings, readPosting } from './postings';

export const jobRoutes: Route[] = [
  route('GET /jobs', { for: 'employer', query: pageQuerySchema }, ({ ctx, user, query }) =>
    listPostings(ctx.db, user.id, query.cursor),
  ),

  route('POST /jobs', { for: 'employer', body: jobSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => createJob(tx, user.id, body)),
  ),

  route('GET /jobs/:id', { for: 'employer' }, ({ ctx, user, id }) => readPosting(ctx.db, user.id, id)),

  route('PATCH /jobs/:id', { for: 'employer', body: jobChangeSchema }, ({ ctx, user, id, body }) =>
    transactAs(ctx, user, (tx) => changeJob(tx, user.id, id, body)),
  ),

  route('DELETE /jobs/:id', { for: 'employer' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => deleteJob(tx, user.id, id)),
  ),
];
