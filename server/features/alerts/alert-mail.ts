import { DECK_SIZE } from '@/domain/limits';
import { jobPath } from '@/domain/screen-paths';
import type { Locale } from '@/domain/vocabulary';
import type { Letter } from '@/server/mail/layout';
import type { NewCard } from './new-cards';

const TEXTS = {
  de: {
    one: 'Ein neuer Job passt zu dir',
    many: 'neue Jobs passen zu dir',
    intro: 'Das ist neu in deiner Nähe:',
    all: 'Alle Jobs ansehen',
    unsubscribe: 'Keine E-Mails mehr zu neuen Jobs',
  },
  en: {
    one: 'A new job fits you',
    many: 'new jobs fit you',
    intro: 'This is new near you:',
    all: 'See all jobs',
    unsubscribe: 'No more e-mails about new jobs',
  },
} satisfies Record<Locale, object>;

export function alertLetter(
  cards: NewCard[],
  locale: Locale,
  urls: { app: string; unsubscribe: string },
): Letter {
  const texts = TEXTS[locale];
  const total = cards[0]?.total ?? 0;
  const links = cards.map(({ id, title, companyName, placeLabel, payText }) => ({
    label: title,
    detail: [companyName, placeLabel, payText].filter(Boolean).join(' · '),
    url: urls.app + jobPath(id),
  }));
  return {
    locale,
    subject: total === 1 ? texts.one : `${total}${total === DECK_SIZE ? '+' : ''} ${texts.many}`,
    blocks: [texts.intro, ...links, ...(total > cards.length ? [{ label: texts.all, url: urls.app }] : [])],
    footerLink: { label: texts.unsubscribe, url: urls.unsubscribe },
  };
}
