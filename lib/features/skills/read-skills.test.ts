import { expect, test } from 'vitest';
import { recogniser } from '@/domain/recogniser/recogniser';
import { readSkills } from './read-skills';

test('a half-typed name is offered although its start means something else', () => {
  expect(readSkills('Arbeiten in der Hö', recogniser).close).toContain('working-at-height');
});

test.each(['ich kann gut kochen', 'Kasse kann ich nicht', 'guten Tag, wie geht es'])(
  '"%s" gets no guesses',
  (sentence) => {
    expect(readSkills(sentence, recogniser).close).toEqual([]);
  },
);
