import { branchSchema } from '@/domain/schemas/branch';
import { jobChangeSchema, jobSchema } from '@/domain/schemas/job';
import { jobsChangeSchema, jobsQuerySchema } from '@/domain/schemas/job-list';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { addBranch, changeBranch, removeBranch } from './branches';
import { changeJob, changeJobs, createJob, deleteJob } from './edit-job';
import { listPostings } from './list-postings';
import { readPosting } from './postings';

export const jobRoutes: Route[] = [
  route('GET /jobs', { for: 'employer', query: jobsQuerySchema }, ({ ctx, user, query }) =>
    listPostings(ctx.db, user.id, query),
  ),

  route('POST /jobs', { for: 'employer', body: jobSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => createJob(tx, user.id, body)),
  ),

  route('PATCH /jobs', { for: 'employer', body: jobsChangeSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => changeJobs(tx, user.id, body)),
  ),

  route('GET /jobs/:id', { for: 'employer' }, ({ ctx, user, id }) => readPosting(ctx.db, user.id, id)),

  route('PATCH /jobs/:id', { for: 'employer', body: jobChangeSchema }, ({ ctx, user, id, body }) =>
    transactAs(ctx, user, (tx) => changeJob(tx, user.id, id, body)),
  ),

  route('DELETE /jobs/:id', { for: 'employer' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => deleteJob(tx, user.id, id)),
  ),

  route('POST /me/company/branches', { for: 'employer', body: branchSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => addBranch(tx, user.id, body)),
  ),

  route('PUT /me/company/branches/:id', { for: 'employer', body: branchSchema }, ({ ctx, user, id, body }) =>
    transactAs(ctx, user, (tx) => changeBranch(tx, user.id, id, body)),
  ),

  route('DELETE /me/company/branches/:id', { for: 'employer' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => removeBranch(tx, user.id, id)),
  ),
];
