import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wholePoints } from './whole-points';

const part = (outOf) =>
  fc.integer({ min: 0, max: 120 }).map((share) => ({ points: (outOf * share) / 120, outOf }));

test('the parts add up to the score, and none moves by a whole point', () => {
  fc.assert(
    fc.property(fc.record({ required: part(70), nice: part(20), distance: part(10) }), (parts) => {
      const score = Math.round(parts.required.points + parts.nice.points + parts.distance.points);
      const whole = wholePoints(parts, score);
      expect(whole.required + whole.nice + whole.distance).toBe(score);
      for (const name in parts) expect(Math.abs(whole[name] - parts[name].points)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
