import { describe, expect, test } from 'vitest';
import { OCCUPATIONS } from '@/domain/catalogue/occupations';
import { SKILLS } from '@/domain/catalogue/skills';
import { PACKS } from '@/domain/languages/packs';
import { checkPack } from './check-pack';

test('finds a missing text, placeholder or plural form, and a text that is not needed', () => {
  const { missing, unused } = checkPack('pl', {
    mail: {
      code: { subject: 'Twój kod', intro: 'Zaloguj się tym kodem:', notYou: ' ' },
      alert: { subject_one: 'Nowa oferta', subject_few: '{{count}} nowe oferty' },
      gone: 'Stary tekst',
    },
  });
  expect(
    Object.keys(missing)
      .filter((key) => /^mail\.(code|alert\.subject)/.test(key))
      .sort(),
  ).toEqual([
    'mail.alert.subject_many',
    'mail.alert.subject_other',
    'mail.code.notYou',
    'mail.code.subject',
    'mail.code.validity',
  ]);
  expect(Object.keys(missing).filter((key) => key.startsWith('jobEditor'))).toEqual([]);
  expect(unused).toEqual(['mail.gone']);
});

describe.each(Object.entries(PACKS))('the pack %s', (language, pack) => {
  test('has every text that a seeker meets', async () => {
    const { skills, occupations, ...texts } = (await pack.loadTexts()).texts;
    expect(checkPack(language, texts)).toEqual({ missing: {}, unused: [] });
  });

  test('labels every skill and occupation', async () => {
    const { skills, occupations } = (await pack.loadTexts()).texts;
    const unlabelled = [
      ...SKILLS.filter(({ id }) => !skills[id]),
      ...OCCUPATIONS.filter(({ id }) => !occupations[id]),
    ];
    expect(unlabelled.map(({ id }) => id)).toEqual([]);
  });
});
