import { noticePath } from '@/domain/screen-paths';
import type { Locale } from '@/domain/vocabulary';
import { i18n } from '@/server/i18n';
import type { Letter } from '@/server/mail/layout';
import type { Unseen } from './unseen';

const MAX_LINES = 20;
// All four countries that jobs can be in share this zone.
const WHEN = {
  timeZone: 'Europe/Berlin',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
  numberingSystem: 'latn',
} as const;

function lineOf({ kind, count, jobTitle: job, interviewAt }: Unseen, locale: Locale): string {
  const t = i18n.getFixedT(locale, ['mail', 'employerMail']);
  const when = interviewAt && new Date(interviewAt).toLocaleString(locale === 'en' ? 'en-GB' : locale, WHEN);
  return kind === 'application' || kind === 'reminder' || kind === 'interview_outcome' || kind === 'handover'
    ? t(`employerMail:line.${kind}`, { count, job })
    : t(`digest.line.${kind}`, { count, job, when });
}

/** A job's applications share one line. */
function merge(unseen: Unseen[]): Unseen[] {
  const lines = new Map<string, Unseen>();
  for (const notice of unseen) {
    const key = `${notice.kind} ${notice.jobId} ${notice.conversationId}`;
    lines.set(key, { ...notice, count: notice.count + (lines.get(key)?.count ?? 0) });
  }
  return [...lines.values()];
}

/** It leads the mail and is its subject, or somebody would travel in vain. */
const isUrgent = ({ kind }: Unseen): boolean =>
  kind === 'interview_cancelled' || kind === 'interview_moved' || kind === 'interview_move';

export function digestLetter(
  unseen: Unseen[],
  locale: Locale,
  urls: { app: string; unsubscribe: string },
): Letter {
  const t = i18n.getFixedT(locale, 'mail');
  const notices = merge(unseen).sort((a, b) => Number(isUrgent(b)) - Number(isUrgent(a)));
  const links = notices.map((notice) => ({
    label: lineOf(notice, locale),
    url: urls.app + noticePath(notice),
  }));
  const [first, second] = links;
  const more = links.length > MAX_LINES ? [{ label: t('digest.more'), url: urls.app }] : [];
  return {
    locale,
    subject: first && (!second || notices.some(isUrgent)) ? first.label : t('digest.subject'),
    blocks: [t('digest.intro'), ...links.slice(0, MAX_LINES), ...more],
    footerLink: { label: t('unsubscribe'), url: urls.unsubscribe },
  };
}
