import { chromiumOptions } from '@/dev/chromium';
import { newMatch, postJob, say } from '@/server/testing/people';
import { tick, write } from './support/chat';
import { appliedTitles, deckButton } from './support/deck';
import { expect, test } from './support/test';

// Under any name but localhost, the test's own server is no secure context, like the dev address on a phone.
const HOST = 'laptop.test';
const options = chromiumOptions();
test.use({
  launchOptions: { ...options, args: [...options.args, `--host-resolver-rules=MAP ${HOST} 127.0.0.1`] },
});

test('without a secure context, a seeker applies, is told of a message and answers it', async ({
  server,
  open,
}) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await postJob(employer, { title: 'Packer' });
  const prepare = (context) =>
    context.addInitScript((token) => localStorage.setItem('token', token), seeker.token);
  // Chromium complains of the production server's headers here, so only what the app throws counts.
  const page = await open(server.url.replace('localhost', HOST), { prepare, mayThrow: true });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await deckButton(page, 'Apply').click();
  await expect.poll(() => appliedTitles(seeker)).toContain('Packer');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await say(employer, conversationId, 'When can you start?');
  await page.getByRole('link', { name: /^New message/ }).click();
  await write(page, 'In May');
  await expect(tick(page, 'In May', 'Sent')).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
