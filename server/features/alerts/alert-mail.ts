import { inOwnDirection } from '@/domain/languages/direction';
import { DECK_SIZE } from '@/domain/limits';
import { jobPath } from '@/domain/screen-paths';
import type { Locale } from '@/domain/vocabulary';
import { i18n } from '@/server/i18n';
import type { Letter } from '@/server/mail/layout';
import type { NewCard } from './new-cards';

export function alertLetter(
  cards: NewCard[],
  locale: Locale,
  urls: { app: string; unsubscribe: string },
): Letter {
  const t = i18n.getFixedT(locale, 'mail', 'alert');
  const total = cards[0]?.total ?? 0;
  const links = cards.map(({ id, title, companyName, placeLabel, payText }) => ({
    label: inOwnDirection(title, locale),
    detail: inOwnDirection([companyName, placeLabel, payText].filter(Boolean).join(' · '), locale),
    url: urls.app + jobPath(id),
  }));
  return {
    locale,
    subject: total === DECK_SIZE ? t('fullDeck', { limit: total }) : t('subject', { count: total }),
    blocks: [t('intro'), ...links, ...(total > cards.length ? [{ label: t('all'), url: urls.app }] : [])],
    footerLink: { label: t('unsubscribe'), url: urls.unsubscribe },
  };
}
