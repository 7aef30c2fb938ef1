import { pageQuerySchema } from '@/domain/schemas/paging';
import { reportSchema, subjectSchema } from '@/domain/schemas/safety';
import { type Route, route } from '@/server/http/route';
import { transact, transactAs } from '@/server/transaction';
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
    transact(ctx, (tx) => block(tx, user, body)),
  ),

  route('DELETE /blocks/:id', { for: 'signed-in' }, ({ ctx, user, id }) =>
    transactAs(ctx, user, (tx) => unblock(tx, user, id)),
  ),
];
