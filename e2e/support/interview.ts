import { expect } from '@playwright/test';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

/** `opener` is "Propose an interview" or "Move". It offers that time on the Wednesday of next week. */
export async function proposeTime(page, opener, time) {
  await press(page, opener);
  await press(page, 'Next week');
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await page.getByRole('checkbox', { name: time }).click();
  await press(page, 'Send invitation');
}

export async function confirmTime(page, time) {
  await press(page, 'Confirm time');
  await expect(page.getByRole('group', { name: new RegExp(`^Interview: .*${time}`) })).toBeVisible();
}

export async function letInterviewsPass(server, ...pages) {
  await server.rows(
    `update conversations set interview_at = now() - interval '3 hours' where interview_at is not null`,
  );
  await Promise.all(pages.map((page) => page.reload()));
}

export async function answerHired(page) {
  await press(page, 'Hired');
  await press(page, 'Hire');
}
