import { expect, test } from 'vitest';
import { commonSkillsInArea } from './outline';

test('browsing an area shows its skills and those it borrows, the usual ones first', () => {
  const retail = commonSkillsInArea('retail');
  expect(retail).toEqual(expect.arrayContaining(['shoe-sales', 'goods-receiving']));
  expect(retail.slice(0, 5)).toContain('cash-register');
  expect(retail).not.toContain('welding');
});
