import { renderHook } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { serverNamespaces } from '@/domain/texts/server-namespaces';
import { useFormat } from './format';
import { deviceLocale, i18n } from './i18n';
import { lateNamespaces } from './late-resources';
import { namespaces } from './resources';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

afterEach(() => jest.useRealTimers());

test.each([
  [['tr', 'de', 'en'], 'de'],
  [['en', 'de'], 'en'],
  [['pl', null], 'en'],
])('a device set to %j gets %s', (languages, locale) => {
  getLocales.mockReturnValue(languages.map((languageCode) => ({ languageCode })));
  expect(deviceLocale(['de', 'en'])).toBe(locale);
});

test.each(['$t(save)', '{{count}}', '{{{count}}}', "<b>Tom & Jerry's</b> $& $1"])(
  'the text %s stays as typed',
  (label) => {
    const shown = i18n.t('withNew', { label, count: 2, lng: 'en' });
    expect(shown.replace(/\p{Cf}/gu, '')).toBe(`${label}, 2 new`);
  },
);

test('German and English texts use the same placeholders', async () => {
  const placeholders = (texts) =>
    typeof texts === 'string'
      ? new Set(texts.match(/(?<=\{\{)(?!count\b)\w+/g))
      : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, placeholders(text)]));

  for (const { de, en } of Object.values({ ...namespaces, ...lateNamespaces, ...serverNamespaces }))
    expect(placeholders(de)).toEqual(placeholders(en));
});

test.each([
  [
    'de',
    {
      days: ['Heute', 'Gestern', 'Montag', '1. März 2027'],
      timestamps: ['09:05', 'Gestern', 'Mo.', '01.03.2027'],
      dateTime: 'Montag, 1. März 2027 um 09:05',
      ago: ['gerade eben', 'vor 3 Tagen'],
      km: ['2,5\u00a0km', '12\u00a0km'],
    },
  ],
  [
    'en',
    {
      days: ['Today', 'Yesterday', 'Monday', '1 March 2027'],
      timestamps: ['09:05', 'Yesterday', 'Mon', '01/03/2027'],
      dateTime: 'Monday, 1 March 2027 at 09:05',
      ago: ['just now', '3 days ago'],
      km: ['2.5\u00a0km', '12\u00a0km'],
    },
  ],
])('dates and distances follow the language %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  const moments = [11, 10, 8, 1].map((day) => new Date(2027, 2, day, 9, 5).toISOString());
  jest.useFakeTimers({ now: Date.parse(moments[0]) });
  const format = renderHook(useFormat).result.current;

  expect({
    days: moments.map(format.day),
    timestamps: moments.map(format.timestamp),
    dateTime: format.dateTime(moments[3]),
    ago: [moments[0], moments[2]].map(format.ago),
    km: [2.46, 12.4].map(format.km),
  }).toEqual(expected);
});
