import { newMatch } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('a chat and a form quote a phone number, and remove it on request', async ({ server, open }) => {
  const { employer, conversationId } = await newMatch(server);
  const page = await open(`/chat/${conversationId}`, { as: employer, locale: 'de-DE' });
  const remove = page.getByRole('button', { name: 'Nummer entfernen' });

  const input = page.getByRole('textbox', { name: 'Nachricht' });
  await input.fill('Ab 02./03.02.2027? Ruf an: 171 1234567');
  await input.press('Enter');
  await expect(page.getByRole('dialog').getByText('„171 1234567“', { exact: true })).toBeVisible();
  await inspect(page, 'phone-number-in-chat');
  await remove.click();
  await expect(input).toHaveValue('Ab 02./03.02.2027? Ruf an:');

  await page.goto('/employer/company');
  const address = page.getByRole('textbox', { name: 'Adresse' });
  await address.fill('Markt 1, 04109 Leipzig Tel. 0341 1234567');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByText('„0341 1234567“ sieht aus wie eine Telefonnummer')).toBeVisible();
  await inspect(page, 'phone-number-in-form');
  await remove.click();
  await expect(address).toHaveValue('Markt 1, 04109 Leipzig');
  await expect(remove).toBeHidden();
});
