import { applyTo, newMatch, newSeeker, say } from '@/server/testing/people';
import { message } from './support/chat';
import { registered, shown } from './support/notifications';
import { expect, test } from './support/test';

/** The system draws notifications, so the tap is handed to the worker. Only a real one may wait or take the focus. */
const tap = (page) =>
  page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const event = new self.NotificationEvent('notificationclick', { notification });
      self.dispatchEvent(Object.assign(event, { waitUntil: (done) => done.catch(() => {}) }));
    });

test('a notification shows once for all tabs, opens its screen, and goes at sign-out', async ({
  server,
  open,
}) => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  const page = await open(`/chat/${conversationId}`, { as: employer, permissions: ['notifications'] });
  const otherTab = await page.context().newPage();
  await Promise.all([otherTab.waitForResponse('/push-tokens'), otherTab.goto('/employer/chats')]);
  await expect(page.getByText('You have matched')).toBeVisible();

  await say(seeker, conversationId, 'This chat is in view');
  await expect(message(page, 'in view')).toBeVisible();
  await applyTo(await newSeeker(server), job);
  await expect.poll(() => shown(page)).toEqual(['New application: Warehouse worker']);
  await otherTab.close();
  await tap(page);
  await expect(page).toHaveURL(`/employer/job/${job.id}/applicants`);

  await say(seeker, conversationId, 'Now it is not');
  await expect.poll(() => shown(page)).toEqual(['New message: Warehouse worker']);
  await tap(page);
  await expect(message(page, 'Now it is not')).toBeVisible();

  await applyTo(await newSeeker(server), job);
  await expect.poll(() => shown(page)).toHaveLength(1);
  await employer.ok('POST /auth/sign-out');
  await expect.poll(() => shown(page)).toEqual([]);
});

test("without permission, a toast tells in the app's language and opens the chat", async ({
  server,
  open,
}) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const page = await open('/seeker/settings', { as: seeker, locale: 'de-DE', hasTouch: true });
  await registered(server);
  await say(employer, conversationId, 'Hallo');
  await page.getByRole('link', { name: 'Neue Nachricht: Warehouse worker' }).tap();
  await expect(page).toHaveURL(`/chat/${conversationId}`);
});
