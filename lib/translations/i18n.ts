import { getLocales } from 'expo-localization';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { type Locale, LOCALES } from '@/domain/vocabulary';
import { namespaces } from './resources';

const WORD_JOINER = '\u2060';

function firstSupported(languages: (string | null)[]): Locale {
  return (
    languages.find((language): language is Locale => LOCALES.some((locale) => locale === language)) ?? 'en'
  );
}

function textsIn(locale: Locale): ResourceLanguage {
  return Object.fromEntries(Object.entries(namespaces).map(([name, texts]) => [name, texts[locale]]));
}

export function deviceLocale(): Locale {
  return firstSupported(getLocales().map(({ languageCode }) => languageCode));
}

export function useLocale(): Locale {
  return firstSupported([useTranslation().i18n.language]);
}

export const i18n = createInstance().use(initReactI18next);

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));
}

// Hermes has no Intl.PluralRules. i18next then tells one from many, which is all German and English need.
void i18n.init({
  lng: deviceLocale(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, textsIn(locale)])),
  initAsync: false,
  showSupportNotice: false,
  // React escapes markup. What is left is a user's "{{name}}", which i18next would take for a placeholder.
  interpolation: { escape: (value) => value.replace(/\{(?=\{)/g, `{${WORD_JOINER}`) },
});
