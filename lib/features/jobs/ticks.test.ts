import fc from 'fast-check';
import { expect, test } from 'vitest';
import { followTexts, withChoice } from './ticks';

const NO_CHOICES = { fields: [], removedSkills: [] };
const CURRENT = { area: 'retail', requiredSkills: ['selling'], niceSkills: ['english'] };
const SUGGESTED = { area: 'logistics', required: ['forklift', 'english'], nice: ['selling', 'packing'] };

test('untouched fields follow the texts', () => {
  expect(followTexts(CURRENT, SUGGESTED, NO_CHOICES)).toEqual({
    area: 'logistics',
    requiredSkills: SUGGESTED.required,
    niceSkills: SUGGESTED.nice,
  });
});

test('a field that the employer set stays, no removed skill returns, and no skill is in both lists', () => {
  const skills = fc.subarray(['forklift', 'packing', 'excel']);
  const choice = fc.tuple(fc.constantFrom(...Object.keys(CURRENT)), skills);
  fc.assert(
    fc.property(fc.array(choice), (made) => {
      const choices = made.reduce((own, [name, removed]) => withChoice(own, name, removed), NO_CHOICES);
      const ticks = followTexts(CURRENT, SUGGESTED, choices);
      const ticked = [...ticks.requiredSkills, ...ticks.niceSkills];
      for (const [name, removed] of made) {
        expect(ticks[name]).toEqual(CURRENT[name]);
        expect(ticked.filter((id) => removed.includes(id))).toEqual([]);
      }
      expect(new Set(ticked).size).toBe(ticked.length);
    }),
    { seed: 1 },
  );
});
