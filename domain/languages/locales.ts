import { BASE_LOCALES, type BaseLocale, type Locale } from '@/domain/vocabulary';
import type { LanguagePack } from './pack';
import { PACKS } from './packs';

type Description = Pick<LanguagePack, 'name' | 'tag' | 'direction' | 'decimalMark'>;

export const LANGUAGES: Record<Locale, Description> = {
  de: { name: 'Deutsch', tag: 'de-DE', direction: 'ltr', decimalMark: ',' },
  en: { name: 'English', tag: 'en-US', direction: 'ltr', decimalMark: '.' },
  ...PACKS,
};

export function packOf(locale: Locale): LanguagePack | undefined {
  const packs: Partial<Record<Locale, LanguagePack>> = PACKS;
  return packs[locale];
}

/** For what exists in German and English alone. */
export function baseLocaleOf(locale: Locale): BaseLocale {
  return BASE_LOCALES.find((base) => base === locale) ?? 'de';
}
