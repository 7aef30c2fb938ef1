import { newAddress, newEmployer, newSeeker } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { enterAddressAndCode } from './support/sign-in';
import { expect, LAPTOP, SMALL_PHONE, test } from './support/test';

test("the device's language is the default, and a choice outlasts a reload", async ({ open }) => {
  const page = await open('/', { locale: 'de-AT' });
  await expect(page.getByRole('button', { name: 'Ich suche Arbeit' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await inspect(page, 'welcome');
  for (const [name, size] of Object.entries({ small: SMALL_PHONE, laptop: LAPTOP })) {
    await page.setViewportSize(size);
    await inspect(page, `welcome-${name}`);
  }

  await page.getByRole('button', { name: 'Deutsch' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: "I'm hiring" })).toBeVisible();
});

test('a new address is asked for its role, after a typo and a wrong code', async ({ server, open }) => {
  const page = await open('/sign-in');
  const email = newAddress();
  const address = page.getByRole('textbox', { name: 'E-mail address' });
  await address.fill('mira@example');
  await address.press('Enter');
  await expect(address).toHaveAttribute('aria-invalid', 'true');
  await inspect(page, 'sign-in-address');

  await address.fill(` ${email.toUpperCase()} `);
  await address.press('Enter');
  const code = await server.codeFor(email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('The code is wrong or has expired.')).toBeVisible();
  await inspect(page, 'sign-in-code');

  await page.getByRole('textbox', { name: 'Code' }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('What would you like to do?')).toBeVisible();
  await inspect(page, 'sign-in-role');
  await page.getByRole('button', { name: "I'm hiring" }).click();
  await expect(page).toHaveURL('/employer/onboarding');
});

test('a sign-up outlasts a closed tab, and a wrong role is mended at once', async ({ server, open }) => {
  const email = newAddress();
  const closed = await open('/');
  await closed.getByRole('button', { name: "I'm hiring" }).click();
  await expect(closed.getByRole('heading', { name: 'Employer account' })).toBeVisible();
  await inspect(closed, 'sign-up');
  await closed.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await closed.getByRole('button', { name: 'Send code' }).click();
  await expect(closed.getByText('Check your inbox')).toBeVisible();
  await closed.close();

  const page = await closed.context().newPage();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Code' }).fill(await server.codeFor(email));
  await expect(page).toHaveURL('/employer/onboarding');
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await inspect(page, 'onboarding-menu');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await page.getByRole('button', { name: "I'm looking for work" }).click();
  await enterAddressAndCode(page, server, email);
  await expect(page).toHaveURL('/seeker/onboarding');
});

test('a link opened while signed out is taken up after the sign-in', async ({ server, open }) => {
  const { email } = await newEmployer(server);
  const page = await open('/employer/settings');
  await page.getByRole('button', { name: "I'm looking for work" }).click();
  await enterAddressAndCode(page, server, email);
  await expect(page).toHaveURL('/employer/settings');
  await expect(page.getByText('This address already has an employer account.').first()).toBeVisible();
});

test('a passkey is offered on the next visit, signs in, and stops working once removed', async ({
  server,
  open,
}) => {
  const { email } = await newSeeker(server);
  const page = await open('/sign-in');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const signOutAndUsePasskey = async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Use a passkey' }).click();
  };

  await enterAddressAndCode(page, server, email);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(/due\W+true/);
  await expect(page.getByText('Skip the code next time?')).toBeHidden();
  await page.reload();
  await expect(page.getByText('Skip the code next time?')).toBeVisible();
  await inspect(page, 'passkey-offer');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Skip the code next time?')).toBeHidden();
  await signOutAndUsePasskey();
  await expect(page).toHaveURL('/seeker/discover');

  await page.goto('/account/passkeys');
  await expect(page.getByText('Last used on')).toBeVisible();
  await inspect(page, 'passkeys');

  await server.rows(`update sessions set created_at = now() - interval '1 hour'`);
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
  await inspect(page, 'passkey-confirm');
  await page.getByRole('textbox', { name: 'Code' }).fill(await server.codeFor(email));
  await expect(page.getByText('This device already has a passkey').first()).toBeVisible();

  await page.getByRole('button', { name: 'Remove passkey' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No passkey yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await signOutAndUsePasskey();
  await expect(page.getByText('This passkey was removed from its account.')).toBeVisible();
});

test('the legal pages are readable while signed out, in both languages', async ({ open }) => {
  const page = await open('/sign-in?role=seeker');
  for (const name of ['Privacy notice', 'Terms', 'Impressum', 'How to delete your account']) {
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page.getByRole('main').getByText('Kannwas Beispiel GmbH')).toBeVisible();
    await inspect(page, name);
  }
  await page.goto('/unsubscribe?token=cut-off');
  await page.getByRole('button', { name: 'Turn off e-mails' }).click();
  await expect(page.getByRole('alert')).toContainText('This link is incomplete.');
  await inspect(page, 'unsubscribe');

  const german = await open('/legal/privacy', { locale: 'de-DE' });
  await expect(german.getByRole('heading', { name: 'Betreiber und Kontakt' })).toBeVisible();
  await inspect(german, 'privacy');
});
