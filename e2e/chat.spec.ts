import { applyTo, newApplication, newMatch, newSeeker, say } from '@/server/testing/people';
import { createCable } from './support/cable';
import { chooseFromMenu, input, message, readOut, thread, tick, write } from './support/chat';
import { inspect } from './support/inspect';
import { expect, LAPTOP, test } from './support/test';

const WITHIN_3_S = { timeout: 3000 };

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('acceptance 8: Accept matches both sides, opens a chat, and messages arrive within 3 s', async ({
  server,
  open,
}) => {
  const { seeker, employer, job } = await newApplication(server);
  const [hers, his] = await Promise.all([
    open('/seeker/chats', { as: seeker }),
    open(`/employer/job/${job.id}/applicants`, { as: employer }),
  ]);
  await expect(hers.getByText('No chats yet')).toBeVisible();

  await his.getByRole('button', { name: /^Accept/ }).click();
  await expect(his).toHaveURL(/\/chat\//);
  await hers.getByRole('link', { name: /Auenlager GmbH.*New match/ }).click();
  await expect(hers.getByText(/No honest employer asks here for money/)).toBeVisible();
  await expect(his.getByText('You have matched')).toBeVisible();
  await expect(his.getByText(/No honest employer/)).toBeHidden();
  await inspect(hers, 'chat-new');

  await his.getByRole('button', { name: 'When can you start?' }).click();
  await expect(message(hers, 'When can you start?')).toBeVisible();
  await input(his).fill('When could you start?');
  await his.getByRole('button', { name: 'Send' }).click();
  await expect(message(hers, 'When could you start?')).toBeVisible(WITHIN_3_S);
  await expect(input(his)).toBeFocused();
  await expect(hers.locator('body > [aria-live]')).toContainText('Auenlager GmbH: When could you start?');

  await input(hers).fill('On Monday.');
  await hers.keyboard.press('Shift+Enter');
  await hers.keyboard.type('<b>Or now</b>\n');
  await expect(message(his, 'On Monday.')).toBeVisible(WITHIN_3_S);
  expect(await message(his, 'On Monday.').innerText()).toContain('On Monday.\n<b>Or now</b>');
  await expect(input(hers)).toBeEmpty();

  expect(await employer.items(`/jobs/${job.id}/applicants`)).toMatchObject([{ status: 'matched' }]);
  await hers.goto('/seeker/applications');
  await expect(hers.getByText('Matched', { exact: true })).toBeVisible();
});

test('acceptance 10: ending the match disables the input on both sides', async ({ server, open }) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const cable = createCable();
  const [hers, his] = await Promise.all([
    open(`/chat/${conversationId}`, { as: seeker }),
    open(`/chat/${conversationId}`, { as: employer }),
  ]);
  const inTunnel = await open(`/chat/${conversationId}`, { as: employer, prepare: cable.prepare });
  await expect(inTunnel.getByText('You have matched')).toBeVisible();
  await cable.cut();
  await write(inTunnel, 'Are you still there?');

  await chooseFromMenu(hers, 'End match');
  const question = hers.getByRole('dialog', { name: 'End the match with Auenlager GmbH?' });
  await inspect(hers, 'chat-end');
  await question.getByRole('button', { name: 'End match' }).click();
  for (const page of [hers, his]) {
    await expect(input(page)).toBeDisabled();
    await expect(page.getByRole('main').getByText(/This match has ended/)).toBeVisible();
  }

  await expect(input(inTunnel)).toBeEnabled();
  cable.restore();
  await expect(tick(inTunnel, 'Are you still there?', 'Not sent')).toBeVisible();
  await expect(input(inTunnel)).toBeDisabled();
  await inspect(inTunnel, 'chat-ended');
  await inTunnel.getByRole('button', { name: 'Discard' }).click();
  await expect(message(inTunnel, 'Are you still there?')).toBeHidden();

  await chooseFromMenu(hers, 'Remove chat');
  await hers.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(hers.getByText('No chats yet')).toBeVisible();
});

test('ticks, unread counts and badges follow what is in view, on every device', async ({ server, open }) => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  await employer.ok(
    `POST /applications/${await applyTo(await newSeeker(server, { firstName: 'Tarek' }), job)}/accept`,
  );
  const [hers, phone, laptop] = await Promise.all([
    open(`/chat/${conversationId}`, { as: seeker }),
    open('/employer/chats', { as: employer }),
    open('/employer/chats', { as: employer, viewport: LAPTOP }),
  ]);
  await expect(phone.getByRole('link').first()).toHaveAccessibleName(/^Tarek/);

  await write(hers, 'Hello');
  await write(hers, 'Is the job still free?');
  await expect(tick(hers, 'still free', 'Sent')).toBeVisible();
  for (const page of [phone, laptop]) {
    await expect(page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
    await expect(page.getByRole('link').first()).toHaveAccessibleName(/^Mira, 2 unread.*still free/);
  }
  await inspect(phone, 'chats');

  await laptop.getByRole('link', { name: /^Mira/ }).click();
  await expect(tick(hers, 'still free', 'Read')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(phone.getByRole('link', { name: /unread/ })).toBeHidden();
  await inspect(laptop, 'chat-laptop');

  await setVisibility(laptop, 'hidden');
  await write(hers, 'I can start soon');
  await expect(message(laptop, 'start soon')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(tick(hers, 'start soon', 'Sent')).toBeVisible();
  await setVisibility(laptop, 'visible');
  await expect(tick(hers, 'start soon', 'Read')).toBeVisible();

  await input(laptop).fill('For Mira only');
  await laptop.getByRole('button', { name: /^Tarek/ }).click();
  await expect(laptop.getByRole('heading', { name: 'Tarek' })).toBeVisible();
  await expect(laptop).not.toHaveURL(`/chat/${conversationId}`);
  await expect(input(laptop)).toBeEmpty();
  await laptop.getByRole('tab', { name: 'Settings' }).click();
  await expect(laptop).toHaveURL('/employer/settings');
  await laptop.goto(`/chat/${conversationId}`);
  await expect(input(laptop)).toHaveValue('For Mira only');
});

test('messages written offline outlive a reload, and both sides catch up in order', async ({
  server,
  open,
}) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await say(employer, conversationId, 'line one');
  const cable = createCable();
  const page = await open(`/chat/${conversationId}`, { as: seeker, prepare: cable.prepare });
  await page.waitForFunction(() => Object.values(localStorage).some((stored) => stored.includes('hasMore')));

  await cable.cut();
  await say(employer, conversationId, 'line two');
  await write(page, 'line three');
  await write(page, 'line four');
  await expect(tick(page, 'line four', 'Waiting to send')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('main').getByText('Offline – changes will sync')).toBeVisible();
  await expect(message(page, 'line')).toHaveText([/four/, /three/, /one/]);
  await expect(input(page)).toBeEnabled();
  await inspect(page, 'chat-offline');

  cable.restore();
  await expect(tick(page, 'line four', 'Sent')).toBeVisible();
  await expect
    .poll(() => readOut(page, /^line/))
    .toEqual(['line one', 'line two', 'line three', 'line four']);
  await expect
    .poll(() => employer.items(`/conversations/${conversationId}/messages`))
    .toMatchObject([
      { body: 'line one' },
      { body: 'line two', readAt: expect.any(String) },
      { body: 'line three' },
      { body: 'line four' },
    ]);
});

test('a long chat pages backwards and draws only what is near', async ({ server, open }) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  for (let n = 1; n <= 160; n++) await say(n % 2 ? seeker : employer, conversationId, `Number ${n}.`);
  await seeker.emit('message:read', { conversationId, upTo: 160 });
  const failure = { status: 500, json: { error: { code: 'internal' } } };
  const page = await open(`/chat/${conversationId}`, {
    as: seeker,
    prepare: (context) => context.route('**/messages', (route) => route.fulfill(failure)),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.context().unrouteAll();
  await page.reload();
  await expect(message(page, 'Number 160.')).toBeInViewport();

  await thread(page).press('PageUp');
  await expect(message(page, 'Number 160.')).not.toBeInViewport();
  await thread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('You have matched')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(message(page, 'Number 1.')).toBeVisible();
  await expect(message(page, 'Number 120.')).toHaveCount(0);

  await page.getByRole('button', { name: 'Jump to the latest' }).click();
  await expect(message(page, 'Number 160.')).toBeInViewport();
  await say(employer, conversationId, 'Number 161.');
  await expect(message(page, 'Number 161.')).toBeInViewport({ ratio: 1 });
  await write(page, 'Number 162.');
  await expect(message(page, 'Number 162.')).toBeInViewport({ ratio: 1 });
});

test('a chat opens where the unread messages begin, and only what was on screen is read', async ({
  server,
  open,
}) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const readUpTo = async () => (await seeker.ok(`GET /conversations/${conversationId}`)).readUpTo;
  for (let n = 1; n <= 90; n++) await say(employer, conversationId, `Number ${n}.`);
  await seeker.emit('message:read', { conversationId, upTo: 20 });
  const page = await open(`/chat/${conversationId}`, { as: seeker });
  const sign = page.getByRole('button', { name: /new message/ });

  await expect(thread(page).getByText('New messages')).toBeInViewport();
  await expect(message(page, 'Number 21.')).toBeInViewport({ ratio: 1 });
  await expect(sign).toHaveText(/5\d new messages/);
  await expect.poll(readUpTo).toBeGreaterThan(25);
  await expect(message(page, `Number ${await readUpTo()}.`)).toBeInViewport();
  await inspect(page, 'chat-unread');
  await page.getByRole('button', { name: 'Jump to the latest' }).click();
  await expect.poll(readUpTo).toBe(90);

  for (let bubbles = 0; bubbles < 3; bubbles++) await thread(page).press('ArrowUp');
  await expect(page.getByRole('button', { name: 'Jump to the latest' })).toBeVisible();
  await say(employer, conversationId, 'Number 91.');
  await expect(sign).toHaveText(/1 new message$/);
  await say(employer, conversationId, 'Number 92.');
  await expect(sign).toHaveText(/2 new messages/);
  await expect(message(page, 'Number 91.')).not.toBeInViewport();
  expect(await readUpTo()).toBe(90);
  await sign.click();
  await expect(message(page, 'Number 92.')).toBeInViewport({ ratio: 1 });
  await expect.poll(readUpTo).toBe(92);
  await expect(sign).toBeHidden();

  await setVisibility(page, 'hidden');
  for (let n = 93; n <= 120; n++) await say(employer, conversationId, `Number ${n}.`);
  await expect(message(page, 'Number 120.')).toBeAttached();
  expect(await readUpTo()).toBe(92);
  await setVisibility(page, 'visible');
  await expect(message(page, 'Number 93.')).toBeInViewport({ ratio: 1 });
  await expect.poll(readUpTo).toBeGreaterThan(95);
  await expect(message(page, `Number ${await readUpTo()}.`)).toBeInViewport();
});

test('the composer warns of phone numbers, and keeps text that is too long or refused', async ({
  server,
  open,
}) => {
  const { seeker, conversationId } = await newMatch(server);
  const page = await open(`/chat/${conversationId}`, { as: seeker });

  await write(page, '2.500-3.000 €, 08:00-16:30, 01.03.2027, 01067 Dresden');
  await expect(tick(page, 'Dresden', 'Sent')).toBeVisible();

  await write(page, 'Call 0171 2345678');
  await inspect(page, 'chat-phone-warning');
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(input(page)).toHaveValue('Call 0171 2345678');
  await expect(input(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Send anyway' }).click();
  await expect(tick(page, '0171 2345678', 'Sent')).toBeVisible();
  await expect(thread(page).getByRole('link')).toHaveCount(0);

  await write(page, 'x'.repeat(2001));
  await expect(input(page)).toHaveAccessibleDescription('Too long: 2,001 of at most 2,000 characters.');
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(tick(page, 'xxx', 'Sent')).toBeVisible();

  await write(page, 'Pasted \u0007 bell');
  await expect(tick(page, 'Pasted', 'Not sent')).toBeVisible();
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(input(page)).toHaveValue('Pasted \u0007 bell');
  await expect(message(page, 'Pasted')).toBeHidden();
});
