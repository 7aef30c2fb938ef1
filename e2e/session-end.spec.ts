import { newMatch, newSeeker } from '@/server/testing/people';
import { createCable } from './support/cable';
import { input, write } from './support/chat';
import { inspect } from './support/inspect';
import { enterAddressAndCode } from './support/sign-in';
import { expect, test } from './support/test';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a link opened with a dead session says so, and leads to its target after the sign-in', async ({
  server,
  open,
}) => {
  const { seeker, conversationId } = await newMatch(server);
  await seeker.ok('POST /auth/sign-out');
  const page = await open(`/chat/${conversationId}`, { as: seeker });
  await expect(page.getByRole('alert')).toContainText('You have been signed out');
  await inspect(page, 'welcome-signed-out');

  await page.getByRole('link', { name: 'Sign in' }).click();
  await enterAddressAndCode(page, server, seeker.email);
  await expect(page).toHaveURL(`/chat/${conversationId}`);
});

test('a sign-out made offline ends the session once the network is back', async ({ server, open }) => {
  const seeker = await newSeeker(server);
  const page = await open('/seeker/settings', { as: seeker });
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.context().setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
  expect(await stored(page)).not.toContain(seeker.token);
  await seeker.ok('GET /me');

  await page.context().setOffline(false);
  await expect.poll(() => seeker.call('GET /me')).toMatchObject({ status: 401 });
});

test("a deleted account's draft and queue leave a device that was offline", async ({ server, open }) => {
  const { seeker, conversationId } = await newMatch(server);
  const cable = createCable();
  const page = await open(`/chat/${conversationId}`, { as: seeker, prepare: cable.prepare });
  await expect(input(page)).toBeEditable();
  await cable.cut();
  await write(page, 'Never sent');
  await input(page).fill('Never finished');
  await expect.poll(() => stored(page)).toMatch(/(?=.*Never sent)(?=.*Never finished)/);

  await seeker.ok('DELETE /me');
  cable.restore();
  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => stored(page)).not.toContain(seeker.id);
});
