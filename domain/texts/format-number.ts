import { LANGUAGES } from '@/domain/languages/locales';
import type { Locale } from '@/domain/vocabulary';

/** To one decimal place, in Western digits, as on German signs and payslips. */
export function formatNumber(value: number, locale: Locale): string {
  const { tag, decimalMark } = LANGUAGES[locale];
  const rounded = Math.round(value * 10) / 10;
  // Intl takes a cheap phone a tenth of a second to start, and only thousands need it.
  return rounded < 1000
    ? String(rounded).replace('.', decimalMark)
    : rounded.toLocaleString(`${tag}-u-nu-latn`);
}
