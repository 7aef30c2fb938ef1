import { expect, test } from 'vitest';
import { searchSkills } from './search';

const found = (query, limit = 8) => searchSkills(query, limit).map(({ id }) => id);

test.each([
  ['stap', 'forklift'],
  [' KASSE ', 'cash-register'],
  ['schweis', 'welding'],
  ['bueg', 'ironing'],
  ['ameise', 'pallet-truck'],
  ['regale einr', 'stocking-shelves'],
  ['order pi', 'order-picking'],
  ['komission', 'order-picking'],
  ['exel', 'excel'],
])('"%s" puts %s first', (query, id) => {
  expect(found(query)[0]).toBe(id);
});

test('a job title finds its typical skills', () => {
  expect(found('Kellnerin')).toContain('taking-orders');
});

test('an unknown word finds what comes close', () => {
  expect(found('Kassenzettel')).toContain('cash-register');
});

test('the limit holds', () => {
  expect(found('k', 3)).toHaveLength(3);
});

test.each(['', ' ?! ', 'qqqqqq'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});
