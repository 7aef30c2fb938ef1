import './plural-rules';
import type { Locale as DateLocale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LANGUAGES } from '@/domain/languages/locales';
import { addPack, createI18n } from '@/domain/texts/create-i18n';
import { BASE_LOCALES, type Locale, LOCALES } from '@/domain/vocabulary';
import { deviceLanguages } from '@/lib/device/languages';
import { namespaces } from './resources';

function firstAmong<Known extends Locale>(known: readonly Known[], wanted: (string | null)[]): Known | 'en' {
  return wanted.find((language): language is Known => known.some((locale) => locale === language)) ?? 'en';
}

export function deviceLocale<Known extends Locale>(known: readonly Known[]): Known | 'en' {
  return firstAmong(known, deviceLanguages());
}

export function useLocale(): Locale {
  return firstAmong(LOCALES, [useTranslation().i18n.language]);
}

export const i18n = createI18n(namespaces, deviceLocale(BASE_LOCALES));
initReactI18next.init(i18n);

export function currentLocale(): Locale {
  return firstAmong(LOCALES, [i18n.language]);
}

/** Those of the languages that are loaded. */
const dateLocales = new Map<Locale, DateLocale | undefined>([
  ['de', de],
  ['en', enGB],
]);

export function dateLocaleOf(locale: Locale): DateLocale | undefined {
  return dateLocales.get(locale);
}

/** Fails if the language's pack cannot be downloaded. */
export async function loadLanguage(locale: Locale): Promise<void> {
  if (!dateLocales.has(locale)) dateLocales.set(locale, (await addPack(i18n, locale))?.dateLocale);
}

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (lang) =>
    Object.assign(document.documentElement, { lang, dir: LANGUAGES[firstAmong(LOCALES, [lang])].direction }),
  );
}
