import { newMatch, newSeeker, say } from '@/server/testing/people';
import { createCable } from './support/cable';
import { newDeck, topCard } from './support/deck';
import { inspect } from './support/inspect';
import { otherScreensLoaded } from './support/other-screens';
import { expect, test } from './support/test';

test('a dead session clears the token and leads to Welcome', async ({ server, open }) => {
  const seeker = await newSeeker(server);
  const page = await open('/', { as: seeker });
  await expect(page).toHaveURL('/seeker/discover');

  await seeker.ok('POST /auth/sign-out');
  await expect(page).toHaveURL('/welcome');
  expect(await page.evaluate(() => localStorage.getItem('token'))).toBeNull();
});

test("the other role's screens lead home", async ({ server, open }) => {
  const page = await open('/employer/jobs', { as: await newSeeker(server) });
  await expect(page).toHaveURL('/seeker/discover');
});

test('the banner comes and goes with the connection', async ({ server, open }) => {
  const cable = createCable();
  const page = await open('/seeker/chats', { as: await newSeeker(server), prepare: cable.prepare });
  const banner = page.getByRole('main').getByText('Offline – changes will sync');
  await expect(page.getByRole('navigation')).toBeVisible();

  await cable.cut();
  await expect(banner).toBeVisible();
  cable.restore();
  await expect(banner).toBeHidden();
});

test('an unknown address offers a way back', async ({ open }) => {
  const page = await open('/nowhere');
  const wayBack = page.getByRole('link', { name: 'Go to the start' });
  await expect(wayBack).toBeVisible();
  await inspect(page, 'not-found');
  await wayBack.click();
  await expect(page).toHaveURL('/welcome');
});

test('the address stays while a screen loads, and a failed load is retried', async ({ server, open }) => {
  const prepare = (context) => context.route(/screens-/, (route) => route.abort());
  const page = await open('/account/passkeys', { as: await newSeeker(server), prepare });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(page.url()).toBe(`${server.url}/account/passkeys`);

  await page.context().unrouteAll();
  await expect(page.getByText('No passkey yet')).toBeVisible();
});

test('a chat that was never opened opens without a network', async ({ server, open }) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await say(employer, conversationId, 'Come by on Monday');
  const page = await open('/seeker/discover', { as: seeker });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('hasMore');
  await otherScreensLoaded(page);

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('link', { name: 'Auenlager GmbH' }).click();
  await expect(page.getByRole('textbox')).toBeEditable();
  await expect(page.getByRole('main').getByText('Come by on Monday')).toBeVisible();
});

test('a session opens while no further script can be downloaded', async ({ server, open }) => {
  const { seeker } = await newDeck(server, ['Packer']);
  const firstLoad = await (await fetch(server.url)).text();
  const isLate = ({ pathname }) => pathname.startsWith('/_expo/') && !firstLoad.includes(pathname);
  const page = await open('/', {
    as: seeker,
    prepare: (context) => context.route(isLate, (route) => route.abort()),
  });
  await page.waitForEvent('requestfailed');
  await expect(topCard(page)).toContainText(/Packer.*Forklift/);
});
