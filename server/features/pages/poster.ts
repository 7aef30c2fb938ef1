import { renderSVG } from 'uqr';
import { jobPagePath } from '@/domain/page-paths';
import type { FileReply } from '@/server/http/route';
import { WORDMARK } from './artwork';
import { html, Markup } from './html';
import { dotted, kindLabels } from './job-words';
import { htmlDocument, type Visit } from './layout';
import { chips, companyLine, facts, pictureHead } from './parts';
import { readPublicJob } from './public-jobs';
import { POSTER_STYLES } from './styles';
import { pageTexts } from './texts';

const LONG_TITLE = 30;

/** One A4 sheet for a shop window. Its QR code leads to the job's page. */
export async function poster(visit: Visit & { id: string }): Promise<FileReply> {
  const { ctx, locale, id } = visit;
  const t = pageTexts(locale);
  const job = await readPublicJob(ctx.db, id);
  const address = ctx.config.publicUrl + jobPagePath(job.id);
  const qrCode = new Markup(renderSVG(address, { ecc: 'M', border: 4 }));

  const body = html`<button class="button" hidden>${t('poster.print')}</button>
    <script src="/print-button.js" defer></script>
    <main>
      ${pictureHead(job, html`<p>${t('poster.hiring')}</p>`)}
      <div class="job">
        ${companyLine(job, html`<b>${dotted(job.companyName, job.branch)}</b>`)}
        <h1 class="${job.title.length > LONG_TITLE && 'long'}">${job.title}</h1>
        ${chips(kindLabels(job, locale))} ${facts(job, locale)}
      </div>
      <div class="scan">
        <div class="qr" role="img" aria-label="${t('poster.qrCode')}">${qrCode}</div>
        <div>
          <h2>${t('poster.scan')}</h2>
          <p>${t('promise')}</p>
          <p class="muted">${address}</p>
          ${WORDMARK}
        </div>
      </div>
    </main>`;
  return htmlDocument(visit, { title: job.title, styles: POSTER_STYLES, body });
}
