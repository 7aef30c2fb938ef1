import { expect, test } from 'vitest';
import germanLabels from '@/domain/catalogue/compiled/labels.de.json';
import { PACKS } from '@/domain/languages/packs';
import { recogniserIn } from '@/scripts/catalogue/recogniser-in';
import { recogniser } from './recogniser';

// "Nahen", "hohe" and "Kuchen" are everyday words.
const AMBIGUOUS = ['Nähen', 'Arbeiten in der Höhe', 'Küchen planen'];

const withoutDiacritics = (text) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ı', 'i').replaceAll('ł', 'l');

test.each(['de', ...Object.keys(PACKS)])(
  '%s: a label without its diacritics gives its skill',
  async (code) => {
    const { recognise } = await recogniserIn(code);
    const labels = code === 'de' ? germanLabels : (await PACKS[code].loadTexts()).texts.skills;
    const lost = Object.entries(labels).filter(([id, label]) => {
      const typed = withoutDiacritics(label);
      return typed !== label && !AMBIGUOUS.includes(label) && !recognise(typed).stated.includes(id);
    });
    expect(lost).toEqual([]);
  },
);

test.each([
  ['hohe Motivation beim Arbeiten', []],
  ['ich habe Kuchen verkauft', ['bakery-sales']],
  ['a'.repeat(3000), []],
])('no umlaut is read into case %#', (text, skills) => {
  expect(recogniser.recognise(text).stated).toEqual(skills);
});
