import { expect } from '@playwright/test';
import { recogniser } from '@/domain/recogniser/recogniser';

export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

export async function answer(page, text) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox')).toHaveValue('');
}

export function asTheEditorTicks(title) {
  const { area, required, nice } = recogniser.suggestForJob(title, '');
  return { title, area, requiredSkills: required, niceSkills: nice };
}
