import { ERROR_STATUS, type ErrorCode } from '@/domain/errors';
import { LANGUAGES } from '@/domain/languages/locales';
import type { Locale } from '@/domain/vocabulary';
import type { Context } from '@/server/context';
import { FileReply } from '@/server/http/route';
import { WORDMARK } from './artwork';
import { type Content, html, Markup } from './html';
import { PAGE_STYLES } from './styles';
import { pageTexts } from './texts';

export interface Visit {
  ctx: Context;
  locale: Locale;
}

interface Document {
  title: string;
  /** Tags for search engines and link previews. A page without any is not indexed. */
  tags?: Content;
  status?: number;
}

const NO_INDEX = html`<meta name="robots" content="noindex" />`;

export function htmlDocument(
  { locale }: Visit,
  { title, tags = NO_INDEX, status, styles, body }: Document & { styles: string; body: Content },
): FileReply {
  const { text } = html`<!doctype html>
    <html lang="${locale}" dir="${LANGUAGES[locale].direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>${title} · Kannwas</title>
        ${tags} ${new Markup(`<style>${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return new FileReply(text, { type: 'html', status, cacheControl: 'private, no-cache' });
}

/** A page between the app's wordmark and its legal links. The action stays in view at the bottom. */
export function page(
  visit: Visit,
  { content, action, ...document }: Document & { content: Content; action?: Markup },
): FileReply {
  const app = visit.ctx.config.publicUrl;
  const legalLinks = (['imprint', 'privacy', 'terms'] as const).map(
    (name) => html`<a href="${app}/legal/${name}">${pageTexts(visit.locale)(`legal.${name}`)}</a>`,
  );
  const body = html`<header>
      <div class="column"><a href="${app}">${WORDMARK}</a></div>
    </header>
    <main class="column">${content}</main>
    <footer class="muted">${legalLinks}</footer>
    ${action && html`<aside class="action"><div class="column">${action}</div></aside>`}`;
  return htmlDocument(visit, { ...document, styles: PAGE_STYLES, body });
}

export function noticePage(
  visit: Visit,
  { title, text, status }: Document & { text: string },
  link: { label: string; href: string },
): FileReply {
  const content = html`<div class="stack notice">
    <h1>${title}</h1>
    <p>${text}</p>
    <a class="button" href="${link.href}">${link.label}</a>
  </div>`;
  return page(visit, { title, status, content });
}

const FAILURES: Partial<Record<ErrorCode, { notice: 'gone' | 'missing' | 'refused'; status?: number }>> = {
  job_not_open: { notice: 'gone', status: 410 },
  not_found: { notice: 'missing' },
  forbidden: { notice: 'missing', status: 404 },
  invalid_input: { notice: 'refused' },
  too_large: { notice: 'refused' },
};

export function errorPage(visit: Visit, code: ErrorCode): FileReply {
  const t = pageTexts(visit.locale);
  const { notice = 'busy', status = ERROR_STATUS[code] } = FAILURES[code] ?? {};
  return noticePage(
    visit,
    { title: t(`${notice}.title`), text: t(`${notice}.text`), status },
    { label: t('findJobs'), href: visit.ctx.config.publicUrl },
  );
}
