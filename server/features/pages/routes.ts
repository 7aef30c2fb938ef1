import { sitemapQuerySchema, visitorReportSchema } from '@/domain/schemas/pages';
import { type PageQuery, pageQuerySchema } from '@/domain/schemas/paging';
import { type Route, route } from '@/server/http/route';
import type { Validator } from '@/server/validate';
import { companyPage } from './company-page';
import { jobPage } from './job-page';
import { errorPage } from './layout';
import { poster } from './poster';
import { companyPreview, jobPreview } from './preview-image';
import { readPublicJob } from './public-jobs';
import { receiveReport, reportForm } from './report-page';
import { robots, sitemap } from './sitemap';

const PAGE = { for: 'public', errorPage } as const;

// Messengers and social networks add parameters of their own to a shared link.
const cursorAlone: Validator<PageQuery> = {
  validateSync: (query, options) =>
    pageQuerySchema.validateSync({ cursor: (query as PageQuery).cursor }, options),
};

export const pageRoutes: Route[] = [
  route('GET /jobs/:id/public', { for: 'public' }, ({ ctx, id }) => readPublicJob(ctx.db, id)),

  route('GET /j/:id', PAGE, jobPage),
  route('GET /j/:id/preview.png', PAGE, jobPreview),
  route('GET /j/:id/poster', PAGE, poster),
  route('GET /j/:id/report', PAGE, reportForm),
  route('POST /j/:id/report', { ...PAGE, body: visitorReportSchema, limit: 'reportsOfIp' }, receiveReport),

  route('GET /c/:id', { ...PAGE, query: cursorAlone }, companyPage),
  route('GET /c/:id/preview.png', PAGE, companyPreview),

  route(
    'GET /sitemap.xml',
    { for: 'public', query: sitemapQuerySchema, limit: 'sitemapsOfIp' },
    ({ ctx, query }) => sitemap(ctx, query.part),
  ),
  route('GET /robots.txt', { for: 'public' }, ({ ctx }) => robots(ctx)),
];
