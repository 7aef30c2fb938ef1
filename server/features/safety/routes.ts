import { pageQuerySchema } from '@/domain/schemas/paging';
import { reportSchema, subjectSchema } from '@/domain/schemas/safety';
import { type Route, route } from '@/server/http/route';
import { transact, transactAs } from '@/server/work';
import { block, listBlocks, unblock } from './blocks';
import { fileReport } from './reports';

export const safetyRoutes: Route[] = [
  route('POST /reports', { for: 'signed-in', body: reportSchema }, ({ ctx, user, body }) =>
    fileReport(ctx, user, body),
  ),

  route('GET /blocks', { for: 'signed-in', query: pageQuerySchema }, ({ ctx, user, query }) =>
    listBlocks(ctx.db, user, query.cursor),
  ),

  route('POST /blocks', { for: 'signed-in', body: subjectSchema }, ({ ctx, user, body }) =>
    transact(ctx, (work) => block(work, user, body)),
  ),

  route('DELETE /blocks/:id', { for: 'signed-in' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (work) => unblock(work, user, id)),
  ),
];
