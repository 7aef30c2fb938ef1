import { expect, test } from 'vitest';
import { payCountryOf, payHint } from './pay-hint';

test.each([
  ['04109 Leipzig', ' ', 'missingDE'],
  ['Frankfurt (Oder)', '13,90 € pro Stunde', 'belowMinimum'],
  ['Leipzig', '14–16 €/h', 'belowMinimum'],
  ['Leipzig', 'Stundenlohn ab 14.59 EUR', 'belowMinimum'],
  ['Leipzig', '€14.60 an hour', undefined],
  ['Leipzig', '10 Std. zu 15 €/Std. + 3 € Zuschlag', undefined],
  ['Leipzig', '13. Gehalt, 16 € pro Stunde', undefined],
  ['Leipzig', '2.600 € (15 €/h)', undefined],
  ['Leipzig', '12 Gehälter zu 2.400 €', undefined],
  ['1010 Wien (AT)', 'laut KV', 'missingAT'],
  ['Hall (Tirol, AT)', '12 € pro Stunde', undefined],
  ['8001 Zürich (CH)', '', 'missingCH'],
  ['9494 Schaan (LI)', '28 € pro Stunde', 'notInFrancs'],
  ['Buchs (SG, CH)', "CHF 4'800", undefined],
])('in %s, %j gets the hint %s', (placeLabel, payText, hint) => {
  expect(payHint({ payText }, payCountryOf(placeLabel))).toBe(hint);
});

test('the minimum wage does not cover an apprenticeship', () => {
  expect(payHint({ payText: '7 € pro Stunde', workloads: ['apprenticeship'] }, 'DE')).toBeUndefined();
});
