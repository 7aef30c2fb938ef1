import { companyPagePath } from '@/domain/page-paths';
import type { PageQuery } from '@/domain/schemas/paging';
import type { FileReply } from '@/server/http/route';
import { html } from './html';
import { dotted } from './job-words';
import { page, type Visit } from './layout';
import { companyLine, jobList, prose, replySpeedLine, section } from './parts';
import { readPublicCompany } from './public-jobs';
import { previewTags } from './search-tags';
import { pageTexts } from './texts';

const TITLES_IN_PREVIEW = 3;

export async function companyPage(visit: Visit & { id: string; query: PageQuery }): Promise<FileReply> {
  const { ctx, locale, id, query } = visit;
  const t = pageTexts(locale);
  const { newest, items, nextCursor } = await readPublicCompany(ctx.db, id, query.cursor);
  const path = companyPagePath(newest.companyId);
  const title = t('jobsAt', { company: newest.companyName });
  const description = dotted(...items.slice(0, TITLES_IN_PREVIEW).map((job) => job.title));

  return page(visit, {
    title,
    tags: previewTags(visit, { title, description, path, imagePath: `${path}/preview.png` }),
    content: [
      html`<div class="card stack">
        ${companyLine(newest, [html`<h1>${newest.companyName}</h1>`, replySpeedLine(newest, locale)])}
        ${prose(newest.companyDescription)}
      </div>`,
      section(
        t('openJobs'),
        jobList(items, locale),
        nextCursor &&
          html`<a class="link" rel="next" href="${path}?cursor=${nextCursor}">${t('olderJobs')}</a>`,
      ),
    ],
  });
}
