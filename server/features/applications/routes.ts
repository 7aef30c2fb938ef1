import {
  applicantsQuerySchema,
  declineManySchema,
  declineSchema,
  seenApplicantsSchema,
} from '@/domain/schemas/application';
import { pageQuerySchema } from '@/domain/schemas/paging';
import { type Route, route } from '@/server/http/route';
import { transactAs } from '@/server/transaction';
import { declineMany, listApplicants, markApplicantsSeen, readSeeker } from './applicants';
import { decide } from './decide';
import { countApplicants, listWaitingJobs } from './overview';
import { listOwnApplications, markNewsSeen } from './own-applications';

export const applicationRoutes: Route[] = [
  route('GET /applications', { for: 'seeker', query: pageQuerySchema }, ({ ctx, user, query }) =>
    listOwnApplications(ctx.db, user.id, query.cursor),
  ),

  route('POST /applications/seen', { for: 'seeker' }, ({ ctx, user }) =>
    transactAs(ctx, user, (tx) => markNewsSeen(tx, user.id)),
  ),

  route('POST /applications/:id/withdraw', { for: 'seeker' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => decide(tx, user, id, { status: 'withdrawn' })),
  ),

  route('POST /applications/:id/accept', { for: 'employer' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => decide(tx, user, id, { status: 'matched' })),
  ),

  route(
    'POST /applications/:id/decline',
    { for: 'employer', body: declineSchema },
    ({ ctx, user, id, body }) =>
      transactAs(ctx, user, (tx) => decide(tx, user, id, { status: 'declined', declineReason: body.reason })),
  ),

  route(
    'GET /jobs/:id/applicants',
    { for: 'employer', query: applicantsQuerySchema },
    ({ ctx, user, id, query }) => listApplicants(ctx.db, user.id, id, query),
  ),

  route('GET /jobs/:id/applicants/totals', { for: 'employer' }, ({ ctx, user, id }) =>
    countApplicants(ctx.db, user.id, id),
  ),

  route('GET /me/waiting-jobs', { for: 'employer' }, ({ ctx, user }) => listWaitingJobs(ctx.db, user)),

  route(
    'POST /jobs/:id/applicants/seen',
    { for: 'employer', body: seenApplicantsSchema },
    ({ ctx, user, id, body }) =>
      transactAs(ctx, user, (tx) => markApplicantsSeen(tx, user.id, id, body.applicationIds)),
  ),

  route(
    'POST /jobs/:id/applicants/decline',
    { for: 'employer', body: declineManySchema },
    async ({ ctx, user, id, body }) => ({
      items: await transactAs(ctx, user, (tx) => declineMany(tx, user.id, id, body)),
    }),
  ),

  route('GET /applicants', { for: 'employer', query: applicantsQuerySchema }, ({ ctx, user, query }) =>
    listApplicants(ctx.db, user.id, undefined, query),
  ),

  route('GET /applicants/totals', { for: 'employer' }, ({ ctx, user }) => countApplicants(ctx.db, user.id)),

  route('POST /applicants/seen', { for: 'employer', body: seenApplicantsSchema }, ({ ctx, user, body }) =>
    transactAs(ctx, user, (tx) => markApplicantsSeen(tx, user.id, undefined, body.applicationIds)),
  ),

  route(
    'POST /applicants/decline',
    { for: 'employer', body: declineManySchema },
    async ({ ctx, user, body }) => ({
      items: await transactAs(ctx, user, (tx) => declineMany(tx, user.id, undefined, body)),
    }),
  ),

  route('GET /seekers/:id', { for: 'employer' }, ({ ctx, user, id }) => readSeeker(ctx.db, user, id)),
];
