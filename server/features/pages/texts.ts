import type { TFunction } from 'i18next';
import type { Locale } from '@/domain/vocabulary';
import { i18n } from '@/server/i18n';

export function pageTexts(locale: Locale): TFunction<['pages', 'common']> {
  return i18n.getFixedT(locale, ['pages', 'common']);
}
