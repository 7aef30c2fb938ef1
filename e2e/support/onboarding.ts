import { expect } from '@playwright/test';

export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

export async function answer(page, text) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox')).toBeEmpty();
}

/** Takes the skills and areas as they stand, and any kind of job within 25 km of Leipzig. */
export async function finishFromSkills(page) {
  await tap(page, 'Continue');
  await expect(page.getByRole('checkbox', { name: 'Warehouse & logistics' })).toBeVisible();
  await tap(page, 'Continue');
  await tap(page, 'Both');
  await answer(page, 'Leipzig');
  await tap(page, '25 km');
}
