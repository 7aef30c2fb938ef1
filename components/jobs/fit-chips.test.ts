import { expect, test } from 'vitest';
import { findOverflow } from './fit-chips';

const chip = (width) => ({ width, height: 30 });
const inRows = (rows, widths) =>
  findOverflow(widths.map(chip), chip(40), { width: 200, height: 36 * rows - 6 });

test('chips that all fit need no counter', () => {
  expect(inRows(2, [100, 94, 200])).toBeUndefined();
});

test('the counter follows the last chip that fits', () => {
  expect(inRows(2, [100, 90, 120, 120])).toEqual({ shown: 3, start: 126, top: 36 });
});

test('a chip gives way where the counter has no room beside it', () => {
  expect(inRows(1, [100, 90, 50])).toEqual({ shown: 1, start: 106, top: 0 });
  expect(inRows(2, [190, 190, 50])).toEqual({ shown: 1, start: 0, top: 36 });
});
