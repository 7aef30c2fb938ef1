export const input = (page) => page.getByRole('textbox', { name: 'Message' });

export const thread = (page) => page.getByRole('region', { name: 'Conversation' });

export const message = (page, text) => thread(page).getByRole('group').filter({ hasText: text });

export const tick = (page, text, name) => message(page, text).getByRole('img', { name, exact: true });

export async function write(page, text) {
  await input(page).fill(text);
  await input(page).press('Enter');
}

export async function chooseFromMenu(page, name) {
  await page.getByRole('button', { name: 'Chat options' }).click();
  await page.getByRole('button', { name }).click();
}
