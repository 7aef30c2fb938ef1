import { noticePath } from '@/domain/screen-paths';
import type { Locale, NoticeKind } from '@/domain/vocabulary';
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
} as const;

interface Texts {
  subject: string;
  intro: string;
  more: string;
  unsubscribe: string;
  line: Record<NoticeKind, (count: number, when: string) => string>;
}

const TEXTS: Record<Locale, Texts> = {
  de: {
    subject: 'Neues für dich bei Kannwas',
    intro: 'Das wartet bei Kannwas auf dich:',
    more: 'Mehr findest du in der App',
    unsubscribe: 'Diese E-Mails abbestellen',
    line: {
      application: (count) => (count === 1 ? 'Neue Bewerbung' : `${count} neue Bewerbungen`),
      reminder: (count) => `${count} ${count === 1 ? 'Person wartet' : 'Personen warten'} auf deine Antwort`,
      match: () => 'Du hast ein Match',
      decline: () => 'Antwort auf deine Bewerbung',
      job_closed: () => 'Deine Bewerbung ist beendet',
      interview_cancelled: () => 'Gespräch abgesagt',
      interview_move: () => 'Bitte um einen neuen Termin',
      interview_moved: (_count, when) => `Gespräch verschoben auf ${when} Uhr`,
      interview_reminder: (_count, when) => `Dein Gespräch am ${when} Uhr`,
      interview_outcome: () => 'Sag uns, wie das Gespräch lief',
      hired: () => 'Du hast eine Zusage',
      handover: () => 'Ein Chat wurde dir übergeben',
      message: (count) => (count === 1 ? 'Neue Nachricht' : `${count} neue Nachrichten`),
    },
  },
  en: {
    subject: 'News for you on Kannwas',
    intro: 'This is waiting for you on Kannwas:',
    more: 'There is more in the app',
    unsubscribe: 'Turn these e-mails off',
    line: {
      application: (count) => (count === 1 ? 'New application' : `${count} new applications`),
      reminder: (count) => `${count} ${count === 1 ? 'person is' : 'people are'} waiting for your answer`,
      match: () => 'You have a match',
      decline: () => 'An answer to your application',
      job_closed: () => 'Your application has ended',
      interview_cancelled: () => 'Interview cancelled',
      interview_move: () => 'A request to move the interview',
      interview_moved: (_count, when) => `Interview moved to ${when}`,
      interview_reminder: (_count, when) => `Your interview on ${when}`,
      interview_outcome: () => 'Tell us how the interview went',
      hired: () => 'You are hired',
      handover: () => 'A chat was handed to you',
      message: (count) => (count === 1 ? 'New message' : `${count} new messages`),
    },
  },
};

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
  const texts = TEXTS[locale];
  const notices = merge(unseen).sort((a, b) => Number(isUrgent(b)) - Number(isUrgent(a)));
  const dates = new Intl.DateTimeFormat({ de: 'de-DE', en: 'en-GB' }[locale], WHEN);
  const when = ({ interviewAt }: Unseen): string => (interviewAt ? dates.format(new Date(interviewAt)) : '');
  const links = notices.map((notice) => ({
    label: `${texts.line[notice.kind](notice.count, when(notice))}: ${notice.jobTitle}`,
    url: urls.app + noticePath(notice),
  }));
  const [first, second] = links;
  const more = links.length > MAX_LINES ? [{ label: texts.more, url: urls.app }] : [];
  return {
    locale,
    subject: first && (!second || notices.some(isUrgent)) ? first.label : texts.subject,
    blocks: [texts.intro, ...links.slice(0, MAX_LINES), ...more],
    footerLink: { label: texts.unsubscribe, url: urls.unsubscribe },
  };
}
