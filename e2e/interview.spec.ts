import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { applyTo, newMatch, newSeeker } from '@/server/testing/people';
import { chooseFromMenu, message } from './support/chat';
import { inspect } from './support/inspect';
import { answerHired, confirmTime, letInterviewsPass, proposeTime } from './support/interview';
import { expect, test } from './support/test';

// On Sunday, 25 March 2035, Berlin's clocks go forward. New York's have done so two weeks earlier.
const FRIDAY_BEFORE = '2035-03-23T12:00:00Z';

test('an interview is agreed across time zones and the clock change, and saved to a calendar', async ({
  server,
  open,
}) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const [his, hers] = await Promise.all([
    open(`/chat/${conversationId}`, {
      as: employer,
      prepare: (context) => context.clock.install({ time: FRIDAY_BEFORE }),
    }),
    open(`/chat/${conversationId}`, { as: seeker, timezoneId: 'America/New_York' }),
  ]);
  const pick = async (day, time) => {
    await his.getByRole('radio', { name: day }).click();
    await his.getByRole('checkbox', { name: time }).click();
  };

  await his.getByRole('button', { name: 'Propose an interview' }).click();
  await expect(his.getByRole('textbox', { name: 'Place' })).toHaveValue('Markt 1, 04109 Leipzig');
  await his.getByRole('button', { name: 'Send invitation' }).click();
  await expect(his.getByRole('dialog').getByText('Choose at least one time')).toBeVisible();
  await pick('Friday, 23 March', '15:00');
  await expect(his.getByRole('checkbox', { name: '12:30' })).toBeDisabled();
  await his.getByRole('button', { name: 'Send invitation' }).click();

  await hers.getByRole('button', { name: 'Ask for other times' }).click();
  await expect(message(his, 'Are there other times?')).toBeVisible();
  await expect(message(his, 'Fri 23 Mar, 15:00')).toContainText('No longer open');

  await his.getByRole('button', { name: 'Propose an interview' }).click();
  await his.getByRole('textbox', { name: 'Place' }).fill('Tor 2; Südstraße 5, Leipzig');
  for (const day of ['Saturday', 'Sunday', 'Monday']) await pick(day, '14:00');
  await expect(his.getByRole('checkbox', { name: '15:00' })).toBeDisabled();
  await inspect(his, 'interview-sheet');
  await his.getByRole('button', { name: 'Send invitation' }).click();

  await expect(hers.getByRole('radio')).toHaveText([
    /Sat 24 Mar, 09:00/,
    /Sun 25 Mar, 08:00/,
    /Mon 26 Mar, 08:00/,
  ]);
  await hers.getByRole('radio', { name: 'Sun 25 Mar' }).click();
  await inspect(hers, 'interview-proposal');
  await hers.getByRole('button', { name: 'Confirm time' }).click();
  await expect(message(hers, 'Interview agreed')).toContainText(/Sunday, 25 March 2035\s*08:00/);
  await expect(message(his, 'Interview agreed')).toContainText(/Sunday, 25 March 2035\s*14:00/);
  await inspect(his, 'interview-agreed');

  for (const [page, summary] of [
    [hers, 'Interview: Auenlager GmbH'],
    [his, 'Interview: Mira'],
  ]) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Save to calendar' }).click();
    const calendar = ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
    const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
    expect([event.summary, event.location, event.startDate.toString()]).toEqual([
      summary,
      'Tor 2; Südstraße 5, Leipzig',
      '2035-03-25T12:00:00Z',
    ]);
  }

  await hers.getByRole('button', { name: 'Back' }).click();
  await expect(hers.getByRole('link', { name: /You: Interview agreed/ })).toBeVisible();
  const stored = await seeker.items(`/conversations/${conversationId}/messages`);
  expect(stored.map(({ body }) => body).join()).not.toMatch(/Leipzig/);

  await chooseFromMenu(his, 'End match');
  await his.getByRole('button', { name: 'End match' }).last().click();
  const row = hers.getByRole('link', { name: /1 unread.*Interview cancelled/ });
  await expect(row).toBeVisible();
  await inspect(hers, 'chats-cancelled');
  await row.click();
  for (const page of [hers, his]) {
    await expect(message(page, 'Interview cancelled')).toContainText('Sunday, 25 March 2035');
    await expect(page.getByRole('button', { name: 'Save to calendar' })).toBeHidden();
  }
  await inspect(hers, 'interview-cancelled');
  await expect.poll(() => seeker.ok('GET /me/badges')).toEqual({ unreadMessages: 0, applications: 0 });
});

test('an interview is called off, agreed again and moved, and ends in "Hired"', async ({ server, open }) => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  const other = await newSeeker(server);
  await applyTo(other, job);
  const [his, hers] = await Promise.all(
    [employer, seeker].map((as) => open(`/chat/${conversationId}`, { as })),
  );
  const confirm = async (page, name) => {
    await page.getByRole('button', { name }).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  };

  await chooseFromMenu(his, 'View skills');
  await expect(his.getByRole('dialog', { name: 'Mira' })).toContainText('Order picking');
  await his.keyboard.press('Escape');
  await proposeTime(his, 'Propose an interview', '09:00');
  await confirmTime(hers, '09:00');
  await confirm(his, 'Call off');
  await expect(message(hers, 'Interview cancelled')).toContainText('09:00');
  await proposeTime(his, 'Propose an interview', '10:00');
  await confirmTime(hers, '10:00');
  await proposeTime(hers, 'Move', '11:00');
  await confirmTime(his, '11:00');
  await inspect(hers, 'interview-moved');

  await letInterviewsPass(server, his);
  await expect(his.getByText('How did the interview go?')).toBeVisible();
  await inspect(his, 'interview-outcome');
  await answerHired(his);
  await expect(hers.getByRole('main').getByText('You are hired!')).toBeVisible();
  await expect(hers.getByRole('button', { name: 'Pause profile' })).toBeVisible();
  await inspect(hers, 'hired');
  await hers.getByRole('button', { name: 'Pause profile' }).click();
  await confirm(his, 'Close job');

  await expect.poll(async () => (await seeker.ok('GET /me')).profile.paused).toBe(true);
  const others = await open('/seeker/applications', { as: other });
  await expect(others.getByText(/^Thank you for applying! The position is now filled/)).toBeVisible();
});
