import { localEnvironment } from '@/dev/environment';
import { unsubscribeUrls } from '@/server/features/notifications/unsubscribe';
import { deriveKeys } from '@/server/keys';
import { newSeeker } from '@/server/testing/people';
import { expect, test } from './support/test';

test('the List-Unsubscribe address is a page in a browser, which asks before it acts', async ({
  server,
  open,
}) => {
  const seeker = await newSeeker(server);
  const keys = await deriveKeys(localEnvironment(server.databaseUrl, server.url).APP_SECRET);
  const mailsAreOn = async () => (await seeker.ok('GET /me')).notifyByEmail;

  const page = await open(unsubscribeUrls({ keys, config: { publicUrl: server.url } }, seeker.id).oneClick);
  const button = page.getByRole('button', { name: 'Turn off e-mails' });
  await expect(button).toBeVisible();
  expect(await mailsAreOn()).toBe(true);
  await button.click();
  await expect.poll(mailsAreOn).toBe(false);
});
