import { LIMITS } from '@/domain/limits';
import { jobPagePath } from '@/domain/page-paths';
import type { VisitorReport } from '@/domain/schemas/pages';
import { REPORT_REASONS } from '@/domain/vocabulary';
import { fileVisitorReport } from '@/server/features/safety/visitor-reports';
import type { FileReply } from '@/server/http/route';
import { transact } from '@/server/transaction';
import { html } from './html';
import { dotted } from './job-words';
import { noticePage, page, type Visit } from './layout';
import { readPublicJob } from './public-jobs';
import { pageTexts } from './texts';

export async function reportForm(visit: Visit & { id: string }): Promise<FileReply> {
  const { ctx, locale, id } = visit;
  const t = pageTexts(locale);
  const job = await readPublicJob(ctx.db, id);
  const reasons = REPORT_REASONS.map(
    (reason) =>
      html`<label class="row">
        <input type="radio" name="reason" value="${reason}" required /> ${t(`common:reportReason.${reason}`)}
      </label>`,
  );
  const content = html`<form class="card stack" method="post">
      <h1>${t('report.title')}</h1>
      <p class="muted"><bdi>${dotted(job.title, job.companyName)}</bdi></p>
      <fieldset class="list">
        <legend>${t('report.why')}</legend>
        ${reasons}
      </fieldset>
      <label for="note">${t('report.note')}</label>
      <textarea id="note" name="note" rows="3" maxlength="${LIMITS.reportNote.max}"></textarea>
      <p class="muted">${t('report.discreet', { email: ctx.config.operator.email })}</p>
      <button class="button">${t('report.send')}</button>
    </form>
    <a class="link" href="${jobPagePath(id)}">${t('report.back')}</a>`;
  return page(visit, { title: t('report.title'), content });
}

export async function receiveReport(visit: Visit & { id: string; body: VisitorReport }): Promise<FileReply> {
  const { ctx, locale, id, body } = visit;
  const t = pageTexts(locale);
  await readPublicJob(ctx.db, id);
  await transact(ctx, (tx) => fileVisitorReport(tx, id, body));
  return noticePage(
    visit,
    { title: t('report.thanks'), text: t('report.next') },
    { label: t('report.back'), href: jobPagePath(id) },
  );
}
