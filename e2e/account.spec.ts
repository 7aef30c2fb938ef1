import { text } from 'node:stream/consumers';
import { newEmployer, newMatch, say, signIn } from '@/server/testing/people';
import { createCable } from './support/cable';
import { inspect } from './support/inspect';
import { enterAddressAndCode } from './support/sign-in';
import { expect, LAPTOP, test } from './support/test';

const storedOn = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 12: a deleted seeker cannot sign in, and the chat shows "Deleted user"', async ({
  server,
  open,
}) => {
  const profile = { firstName: 'Zoraida', lat: 51.312345, lng: 12.354321 };
  const { seeker, employer, conversationId } = await newMatch(server, { profile });
  await say(seeker, conversationId, 'My own private words');
  const traces = [seeker.email, 'Zoraida', '51.312345', '12.354321', 'My own private words'];
  const employerPage = await open(`/chat/${conversationId}`, { as: employer });
  await expect.poll(() => storedOn(employerPage)).toContain('My own private words');

  const page = await open('/seeker/profile', { as: seeker });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const exported = JSON.stringify(JSON.parse(await text(await (await download).createReadStream())));
  expect(traces.filter((trace) => exported.includes(trace))).toEqual(traces);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await inspect(page, 'delete-account');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('link', { name: 'Sign in' }).click();
  await enterAddressAndCode(page, server, seeker.email);
  await expect(page.getByText('This account has been deleted.')).toBeVisible();

  await expect(employerPage.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(employerPage.getByText('My own private words')).toHaveCount(0);
  const [{ dump }] = await server.rows(`select database_to_xml(true, false, '')::text as dump`);
  expect(dump).toContain(employer.email);
  const everywhere = async () => dump + (await storedOn(page)) + (await storedOn(employerPage));
  for (const trace of traces) await expect.poll(everywhere).not.toContain(trace);
});

test('settings reach the server and the other device, until both are signed out', async ({
  server,
  open,
}) => {
  const employer = await newEmployer(server);
  const phone = await open('/employer/settings', { as: employer });
  const laptop = await open('/employer/settings', {
    as: await signIn(server, 'employer', employer.email),
    viewport: LAPTOP,
  });

  await phone.getByRole('switch', { name: 'New messages' }).click();
  await expect(laptop.getByRole('switch', { name: 'New messages' })).not.toBeChecked();
  await phone.getByRole('radio', { name: 'Deutsch' }).click();
  await expect.poll(() => employer.ok('GET /me')).toMatchObject({ locale: 'de', notifyMessages: false });
  await inspect(phone, 'settings');
  await inspect(laptop, 'settings-laptop');

  await laptop.getByRole('button', { name: 'Überall abmelden' }).click();
  await laptop.getByRole('dialog').getByRole('button', { name: 'Überall abmelden' }).click();
  await expect(laptop).toHaveURL('/welcome');
  await expect(phone).toHaveURL('/welcome');
});

test('an unsent message waits out a dead session, and signing out warns of one', async ({ server, open }) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const cable = createCable();
  const page = await open(`/chat/${conversationId}`, { as: seeker, prepare: cable.prepare });
  const writeOffline = async (body) => {
    await page.getByRole('textbox').fill(body);
    await cable.cut();
    await page.getByRole('textbox').press('Enter');
    await expect(page.getByRole('textbox')).toBeEmpty();
  };
  const bodies = async () =>
    (await employer.items(`/conversations/${conversationId}/messages`)).map(({ body }) => body);

  await writeOffline('Written in a tunnel');
  await expect.poll(() => storedOn(page)).toContain(':outbox:');
  await seeker.ok('POST /auth/sign-out');
  cable.restore();
  await page.getByRole('link', { name: 'Sign in' }).click();
  await enterAddressAndCode(page, server, seeker.email);
  await expect.poll(bodies).toEqual(['Written in a tunnel']);
  await expect.poll(() => storedOn(page)).not.toContain(':outbox:');

  await page.goto(`/chat/${conversationId}`);
  await writeOffline('Never mind');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByText('1 change has not been sent yet.')).toBeVisible();
  await inspect(page, 'sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => storedOn(page)).not.toContain(seeker.id);
});
