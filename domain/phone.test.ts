import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, it } from 'vitest';

import { containsPhoneNumber, findPhoneNumbers, withoutPhoneNumbers } from './phone';

const NUMBERS = [
  '01712345678',
  '0171 2345678',
  '0171/2345678',
  '0171 / 234 56 78',
  '0171-234-5678',
  '0171 – 2345678',
  '0171.23.45.678',
  '0 1 7 1 2 3 4 5 6 7 8',
  '01 71 23 45 67 8',
  '0176 23456789',
  '0151 23456789',
  '+49 171 2345678',
  '+ 49 171 2345678',
  '+491712345678',
  '(+49) 171 2345678',
  '0049 171 2345678',
  '+49 (0) 171 2345678',
  '+49 (0)89 / 12 34 56-78',
  '(030) 1234567',
  '030 123456',
  '089/123456-0',
  '0211-1234 567',
  '0 62 21 / 12 34 56',
  '08031 4455',
  '0800 1234567',
  '0664 1234567',
  '0650 1230 456',
  '171 1234567',
  '664 1234567',
  '+43 664 123 45 67',
  '01 5123456',
  '01/512 34 56',
  '0043 1 512 34 56',
  '079 123 45 67',
  '044.668.18.00',
  '+41 (0)44 668 18 00',
  '+48 512 345 678',
  '+90 532 123 45 67',
  '+380 50 123 4567',
  '+1 (213) 373-4253',
  '٠١٧١ ٢٣٤٥٦٧٨',
  '𝟎𝟏𝟕𝟏 𝟐𝟑𝟒𝟓𝟔𝟕𝟖',
  'wa.me/491712345678',
  '０１７１ ２３４５６７８',
  '\u202a+49\u00a0171\u00a02345678\u202c',
];

const OTHER_FIGURES = [
  '2.500-3.000 €',
  '2500-3000 €',
  '2.050 - 3.050 €',
  '30.080 - 42.500 EUR',
  '43.650-45.000 €',
  '41750-45000 €',
  '43650-48000 € p.a.',
  'CHF 41750-48000',
  '150 000 - 170 000 €',
  "CHF 4'050-5'200",
  '14,05-16,50 €/h',
  '+25 % 2500-3000 €',
  '08:00-16:30',
  '06.00-14.00 Uhr',
  '06.00 - 14.00 / 14.00 - 22.00',
  '0800-1630 Uhr',
  '0600 1400',
  '0600 1400 / 1400 2200',
  '0600-1400 / 1400-2200 / 2200-0600',
  '06-14 / 14-22 / 22-06 Uhr',
  '01.03.2027',
  '06.03.2027 40 Stunden',
  '06. 03. 2027',
  '06.03.27 - 08.04.27',
  '01.03.-15.04.2027',
  '03.-07.05.2027',
  'am 02./03.02.2027',
  'am 02./03.02.',
  'Urlaub 02-05.03.2027',
  '04/05/2027',
  '2027-03-04 08:30',
  '03/2019 - 08/2023',
  '03/19-08/23',
  '2019-2023',
  '01067 Dresden',
  '10115 Berlin',
  'Hauptstr. 12, 04109 Leipzig',
  'Am Markt 112 04109 Leipzig',
  'Schmittenstraße 79 / 109 5700 Zell am See',
  'PLZ 04103-04357',
  'PLZ 04109 - 100 km',
  'Ref. 0815/2027',
  '0815/2027',
  'Kennziffer: 0423-11872',
  'Auftragsnummer 017275333',
  'https://example.com/jobs?id=04334245909',
  'DIN EN ISO 9606-1',
  'DE89 3704 0044 0532 0130 00',
];

describe('containsPhoneNumber', () => {
  it.each(NUMBERS)('finds %s', (number) => {
    expect(containsPhoneNumber(number)).toBe(true);
    expect(containsPhoneNumber(`Ruf mich an, Tel.${number}. Danke!`)).toBe(true);
  });

  it.each(OTHER_FIGURES)('passes over %s', (figure) => {
    expect(containsPhoneNumber(figure)).toBe(false);
  });

  it('finds a number right beside another figure', () => {
    const pairs = NUMBERS.flatMap((number) =>
      OTHER_FIGURES.flatMap((figure) => [`${figure} ${number}`, `${number} ${figure}`]),
    );
    expect(pairs.filter((pair) => !containsPhoneNumber(pair))).toEqual([]);
  });

  it('makes no number out of two figures in a row', () => {
    const pairs = OTHER_FIGURES.flatMap((first) => OTHER_FIGURES.map((second) => `${first}\n${second}`));
    expect(pairs.filter(containsPhoneNumber)).toEqual([]);
  });

  it('finds a mobile number of every country', () => {
    const numbers = getCountries().map((country) =>
      getExampleNumber(country, examples).formatInternational(),
    );
    expect(numbers.filter((number) => !containsPhoneNumber(`Tel. ${number}`))).toEqual([]);
    expect(numbers.filter((number) => !containsPhoneNumber(number) && /(\d\D*){9}/.test(number))).toEqual([]);
  });

  it.each([
    'Ruf an: 171 1234567',
    'Ruf mich an unter 30 123456',
    'Tel.-Nr.: 5846 1895',
    'call me on 512345678',
  ])('needs no leading zero in "%s"', (text) => expect(containsPhoneNumber(text)).toBe(true));

  it('is not fooled by another label before a mobile number', () => {
    expect(containsPhoneNumber('Ref. 0171 2345678')).toBe(true);
    expect(containsPhoneNumber('https://wa.me/491712345678')).toBe(true);
  });

  it('is quiet for text without figures', () => {
    expect(containsPhoneNumber('')).toBe(false);
    expect(containsPhoneNumber('Wann kannst du anfangen?')).toBe(false);
  });
});

describe('findPhoneNumbers', () => {
  it.each([
    ['🙂 Tel. (030) 1234567.', ['(030) 1234567']],
    ['0171 – 2345678 08:00-16:00 Uhr', ['0171 – 2345678']],
    ['030 123456 40 Stunden', ['030 123456']],
    ['040-239095-0 / 0171 2345678', ['040-239095-0', '0171 2345678']],
    ['+49 (0)89 / 12 34 56-78\n80331 München', ['+49 (0)89 / 12 34 56-78']],
    ['nur 𝟎𝟏𝟕𝟏 𝟐𝟑𝟒𝟓𝟔𝟕𝟖!', ['𝟎𝟏𝟕𝟏 𝟐𝟑𝟒𝟓𝟔𝟕𝟖']],
  ])('says where they stand in "%s"', (text, expected) => {
    const found = findPhoneNumbers(text);
    expect(found.map(({ written }) => written)).toEqual(expected);
    expect(found.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});

describe('withoutPhoneNumbers', () => {
  it.each([
    ['Ab 01.03.2027, 0171 2345678, 14,50 €', 'Ab 01.03.2027, 14,50 €'],
    ['Frau Jansen (02064/477223) hilft dir.', 'Frau Jansen hilft dir.'],
    ['Bäckerei Sonne\nTel.: 030 123456', 'Bäckerei Sonne'],
    ['0171 2345678 Mia', 'Mia'],
  ])('keeps the rest of "%s"', (text, rest) => expect(withoutPhoneNumbers(text)).toBe(rest));
});
