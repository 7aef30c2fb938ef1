import { expect, test } from 'vitest';
import { LANGUAGES } from '@/domain/languages/locales';
import { formatNumber } from './format-number';

test.each(Object.entries(LANGUAGES))('numbers in %s read as Intl writes them', (locale, { tag }) => {
  const numbers = [0, 7, 2.46, 9.96, 23.333, 999, 999.99, 2000, 20_000.5];
  const intl = new Intl.NumberFormat(tag, { numberingSystem: 'latn', maximumFractionDigits: 1 });
  expect(numbers.map((number) => formatNumber(number, locale))).toEqual(numbers.map(intl.format));
});
