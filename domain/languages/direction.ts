import type { Locale } from '@/domain/vocabulary';
import { LANGUAGES } from './locales';

/** Hebrew to Arabic, for a pattern's character class. */
export const RIGHT_TO_LEFT_LETTERS = '\\u0590-\\u08ff';

const isRightToLeft = (locale: Locale): boolean => LANGUAGES[locale].direction === 'rtl';

/** A line that runs right to left would turn a user's "22–6 Uhr" into "Uhr 6–22". */
export function inOwnDirection(text: string, locale: Locale): string {
  return isRightToLeft(locale) ? `\u2068${text}\u2069` : text;
}

export function commaOf(locale: Locale): string {
  return isRightToLeft(locale) ? '، ' : ', ';
}
