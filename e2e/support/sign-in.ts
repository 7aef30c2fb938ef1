import { newAddress } from '@/server/testing/people';

const ROLE_CARDS = { seeker: "I'm looking for work", employer: "I'm hiring" };

/** From the e-mail step on, in English. */
export async function enterAddressAndCode(page, server, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await server.codeFor(email));
}

/** From Welcome on, in English. Gives the new address. */
export async function signUpInBrowser(page, server, role) {
  const email = newAddress();
  await page.getByRole('button', { name: ROLE_CARDS[role] }).click();
  await enterAddressAndCode(page, server, email);
  return email;
}
