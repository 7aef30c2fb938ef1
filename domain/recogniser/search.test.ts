import { expect, test } from 'vitest';
import { recogniser } from './recogniser';

const found = recogniser.searchSkills;

test.each([
  ['stap', 'forklift'],
  [' KASSE ', 'cash-register'],
  ['schweis', 'welding'],
  ['bueg', 'ironing'],
  ['ameise', 'pallet-truck'],
  ['regale einr', 'stocking-shelves'],
  ['order pi', 'order-picking'],
  ['komission', 'order-picking'],
  ['exc', 'excel'],
])('"%s" puts %s first', (query, id) => {
  expect(found(query)[0]).toBe(id);
});

test.each(['', ' ?! ', 'qqqqqq'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});
