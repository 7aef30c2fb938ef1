import { noticePath } from '@/domain/screen-paths';
import type { Locale, NoticeKind } from '@/domain/vocabulary';
import type { Letter } from '@/server/mail/layout';
import type { Unseen } from './unseen';

const MAX_LINES = 20;

interface Texts {
  subject: string;
  intro: string;
  more: string;
  unsubscribe: string;
  line: Record<NoticeKind, (count: number) => string>;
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
const isUrgent = ({ kind }: Unseen): boolean => kind === 'interview_cancelled';

export function digestLetter(
  unseen: Unseen[],
  locale: Locale,
  urls: { app: string; unsubscribe: string },
): Letter {
  const texts = TEXTS[locale];
  const notices = merge(unseen).sort((a, b) => Number(isUrgent(b)) - Number(isUrgent(a)));
  const links = notices.map((notice) => ({
    label: `${texts.line[notice.kind](notice.count)}: ${notice.jobTitle}`,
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
