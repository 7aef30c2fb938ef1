import { createInstance, type i18n as I18n } from 'i18next';
import { RIGHT_TO_LEFT_LETTERS } from '@/domain/languages/direction';
import { packOf } from '@/domain/languages/locales';
import type { PackTexts, Texts } from '@/domain/languages/pack';
import { BASE_LOCALES, type BaseLocale, type Locale } from '@/domain/vocabulary';
import { formatNumber } from './format-number';

const WORD_JOINER = '\u2060';
const RIGHT_TO_LEFT_MARK = '\u200f';
const STARTS_LEFT_TO_RIGHT = new RegExp(`^[^${RIGHT_TO_LEFT_LETTERS}]*[a-z]`, 'i');
const IS_ALL_LEFT_TO_RIGHT = new RegExp(`^[^${RIGHT_TO_LEFT_LETTERS}{]*$`);

/** An i18next with German and English. */
export function createI18n(namespaces: Record<string, Record<BaseLocale, object>>, lng: BaseLocale): I18n {
  const textsIn = (locale: BaseLocale): Record<string, object> =>
    Object.fromEntries(Object.entries(namespaces).map(([name, texts]) => [name, texts[locale]]));
  const i18n = createInstance();
  void i18n.init({
    lng,
    fallbackLng: 'de',
    defaultNS: 'common',
    resources: Object.fromEntries(BASE_LOCALES.map((locale) => [locale, textsIn(locale)])),
    initAsync: false,
    showSupportNotice: false,
    // Markup is escaped where it is written. What is left is a user's "{{name}}", which i18next would take for a placeholder.
    interpolation: { escape: (value) => value.replace(/\{(?=\{)/g, `{${WORD_JOINER}`) },
  });
  i18n.services.formatter?.add('number', (value, language) => formatNumber(value, language as Locale));
  return i18n;
}

/** A sentence runs right to left whatever it starts with, and each value in it keeps a direction of its own. */
function rightToLeft(texts: Texts): Texts {
  const mark = (text: string): string =>
    (STARTS_LEFT_TO_RIGHT.test(text) && !IS_ALL_LEFT_TO_RIGHT.test(text) ? RIGHT_TO_LEFT_MARK : '') +
    text.replace(/\{\{(?!count\b|code\b)\w+\}\}/g, '\u2068$&\u2069');
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [
      key,
      typeof text === 'string' ? mark(text) : rightToLeft(text),
    ]),
  );
}

/** Adds the texts of a locale's pack, if it has one, and gives them. */
export async function addPack(i18n: I18n, locale: Locale): Promise<PackTexts | undefined> {
  const pack = packOf(locale);
  const loaded = await pack?.loadTexts();
  for (const [name, texts] of Object.entries(loaded?.texts ?? {}))
    i18n.addResourceBundle(locale, name, pack?.direction === 'rtl' ? rightToLeft(texts) : texts);
  return loaded;
}
