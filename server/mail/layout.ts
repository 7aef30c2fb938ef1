import escape from 'escape-html';
import { LANGUAGES } from '@/domain/languages/locales';
import type { Operator } from '@/domain/types/account';
import type { Locale } from '@/domain/vocabulary';
import type { Mail } from './mailer';

interface Link {
  label: string;
  /** A second, lighter line. */
  detail?: string;
  url: string;
}

/** A paragraph, a code set large, or a link. */
export type MailBlock = string | { code: string } | Link;

export interface Letter {
  locale: Locale;
  subject: string;
  blocks: MailBlock[];
  footerLink?: Link;
}

// No hex colours: one made of six digits could be picked up as the sign-in code.
const BLUE = 'rgb(37,99,235)';
const STYLE = {
  page: 'margin:0;padding:24px 12px;background:rgb(249,250,251);color:rgb(17,24,39);font:16px/1.5 system-ui,sans-serif',
  column: 'max-width:480px;margin:0 auto;overflow-wrap:anywhere',
  wordmark: `margin:0 0 16px;color:${BLUE};font-size:24px;font-weight:800`,
  card: 'padding:20px 16px 4px;border:1px solid rgb(229,231,235);border-radius:16px;background:white',
  paragraph: 'margin:0 0 16px;white-space:pre-line',
  code: 'margin:0 0 16px;font-size:36px;font-weight:700;letter-spacing:6px',
  link: 'display:block;margin:0 0 16px;padding:12px 16px;border-radius:12px;background:rgb(219,234,254);color:rgb(29,78,216);font-weight:600;text-decoration:none',
  detail: 'color:rgb(55,65,81);font-size:14px;font-weight:400',
  footer: 'color:rgb(75,85,99);font-size:13px',
};

function blockText(block: MailBlock): string {
  if (typeof block === 'string') return block;
  return 'code' in block ? block.code : [block.label, block.detail, block.url].filter(Boolean).join('\n');
}

function linkHtml({ label, detail, url }: Link, style: string): string {
  const secondLine = detail ? `<br><span style="${STYLE.detail}">${escape(detail)}</span>` : '';
  return `<a href="${escape(url)}" style="${style}">${escape(label)}${secondLine}</a>`;
}

function blockHtml(block: MailBlock): string {
  if (typeof block === 'string') return `<p style="${STYLE.paragraph}">${escape(block)}</p>`;
  return 'code' in block ? `<p style="${STYLE.code}">${escape(block.code)}</p>` : linkHtml(block, STYLE.link);
}

export function layOut(
  { locale, subject, blocks, footerLink }: Letter,
  operator: Operator,
): Pick<Mail, 'subject' | 'text' | 'html'> {
  const imprint = `Kannwas · ${operator.name} · ${operator.address} · ${operator.email}`;
  return {
    subject,
    text: [...blocks, ...(footerLink ? [footerLink] : []), `-- \n${imprint}`].map(blockText).join('\n\n'),
    html: `<!doctype html>
<html lang="${locale}">
<head><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="${STYLE.page}"><div dir="${LANGUAGES[locale].direction}" style="${STYLE.column}">
<p style="${STYLE.wordmark}">Kannwas</p>
<div style="${STYLE.card}">
${blocks.map(blockHtml).join('\n')}
</div>
<p style="${STYLE.footer}">${footerLink ? `${linkHtml(footerLink, STYLE.footer)}<br>` : ''}${escape(imprint)}</p>
</div></body>
</html>`,
  };
}
