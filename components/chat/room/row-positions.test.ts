import { expect, test } from 'vitest';
import { newestInSight, offsetShowingTopOf } from './row-positions';

test.each([
  ['at the end', [50, 50, 50], 0, 0],
  ['half a bubble up', [50, 50, 50], 37, 1],
  ['three bubbles up', [50, 50, 50, 50], 162, 3],
  ['with the start of a very long message', [2000, 50], 1412, 0],
  ['with only its first line', [2000, 50], 1990, 1],
  ['beyond a row that was never measured', [50, undefined, 50], 100, 3],
])('the newest row in sight %s', (_name, heights, offset, index) => {
  expect(newestInSight(heights, offset, 600)).toBe(index);
});

test('a row is brought to the top only as far as the list scrolls, and only once the way is measured', () => {
  expect(offsetShowingTopOf(1, [500, 500, undefined], 600)).toBe(412);
  expect(offsetShowingTopOf(1, [50, 50], 600)).toBe(0);
  expect(offsetShowingTopOf(1, [undefined, 500], 600)).toBeUndefined();
});
