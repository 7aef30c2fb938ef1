import { newAddress } from '@/server/testing/people';
import { message } from './support/chat';
import { expectTopCard } from './support/deck';
import { expect, LAPTOP, test } from './support/test';

const MOST_TABS = 40;

/** Presses Tab until the control has the focus. Every stop on the way must be in view. */
async function tabTo(page, role, name) {
  const control = page.getByRole(role, { name, exact: true }).first();
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    // Past the last control, the focus is with the browser for one stop.
    for (const stop of await page.locator(':focus').all()) await expect(stop).toBeInViewport();
  }
  throw new Error(`Tab does not reach the ${role} "${name}".`);
}

async function press(page, role, name) {
  await tabTo(page, role, name);
  await page.keyboard.press(role === 'checkbox' || role === 'radio' ? 'Space' : 'Enter');
}

async function type(page, name, text) {
  await tabTo(page, 'textbox', name);
  await page.keyboard.type(text);
}

const expectFocusOn = (page, screen) =>
  expect(page.getByRole('main', { name: screen }).and(page.locator(':focus-within'))).toBeVisible();

async function signUp(page, server, roleCard) {
  const email = newAddress();
  await press(page, 'button', roleCard);
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeFocused();
  await page.keyboard.type(`${email}\n`);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
  await page.keyboard.type(await server.codeFor(email));
}

test('the main job is done by keyboard alone, and each new screen takes the focus', async ({
  server,
  open,
}) => {
  const his = await open('/', { viewport: LAPTOP });
  await signUp(his, server, /^I'm hiring/);
  await expectFocusOn(his, 'Company profile');
  await type(his, 'Company name', 'Auenlager GmbH');
  await type(his, 'Address', 'Markt 1, 04109 Leipzig');
  await press(his, 'button', 'Continue');
  await expectFocusOn(his, 'My Jobs');
  await press(his, 'link', 'Post your first job');
  await expectFocusOn(his, 'New job');
  // A title that suggests skills would have the description reorder them in mid-tab.
  await type(his, 'Title', 'New colleague');
  await type(his, 'Description', 'You drive a forklift for us.');
  await expect(his.getByRole('button', { name: 'Remove Forklift' })).toBeVisible();
  await press(his, 'radio', 'Warehouse & logistics');
  await expectFocusOn(his, 'New job');
  await press(his, 'button', 'Save');
  await expectFocusOn(his, 'My Jobs');

  const hers = await open('/');
  await signUp(hers, server, /^I'm looking for work/);
  await expectFocusOn(hers, 'Your profile');
  await type(hers, 'Your answer', 'Mira\n');
  await type(hers, 'Your answer', 'forklift and packing\n');
  await press(hers, 'button', 'Continue');
  await expect(hers.getByRole('checkbox', { name: 'Warehouse & logistics' })).toBeChecked();
  await press(hers, 'button', 'Continue');
  await expectFocusOn(hers, 'Your profile');
  await press(hers, 'button', 'Both');
  await expectFocusOn(hers, 'Your profile');
  await type(hers, 'Your answer', 'Leipzig\n');
  await press(hers, 'button', '25 km');
  await expectFocusOn(hers, 'Discover');

  await expectTopCard(hers, 'New colleague');
  await press(hers, 'button', 'Details');
  await expectFocusOn(hers, 'Job Detail');
  await press(hers, 'button', 'Back');
  await expect(hers.getByRole('button', { name: 'Details' })).toBeFocused();
  await press(hers, 'button', 'Apply');

  await press(his, 'tab', 'Applicants, 1 new');
  await expectFocusOn(his, 'Applicants');
  await press(his, 'button', 'Accept Mira');
  await expectFocusOn(his, 'Applicants');
  await type(his, 'Message', 'When can you start?\n');

  await press(hers, 'tab', 'Chats, 1 new');
  await expectFocusOn(hers, 'Chats');
  await press(hers, 'link', /^Auenlager GmbH/);
  await expectFocusOn(hers, 'Auenlager GmbH');
  await expect(message(hers, 'When can you start?')).toBeVisible();
  await type(hers, 'Message', 'On Monday.\n');
  await expect(message(his, 'On Monday.')).toBeVisible();
});
