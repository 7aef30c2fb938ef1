import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { newMatch, say } from '@/server/testing/people';
import { SENTRY_DSN } from './support/build';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

const WORDS = 'My own private words';

// Makes rendering fail as soon as the words reach the page, with an error that quotes them.
function breakRenderingOf(words) {
  const { set, get } = Object.getOwnPropertyDescriptor(Node.prototype, 'textContent');
  Object.defineProperty(Node.prototype, 'textContent', {
    get,
    set(value) {
      if (value === words && location.pathname.startsWith('/chat/'))
        throw new RangeError(`Cannot show "${value}"`);
      set.call(this, value);
    },
  });
}

test('a crash in Chat is reported without personal data, and has a way back', async ({ server, open }) => {
  const reports = [];
  const receiver = createServer(async (request, response) => {
    reports.push(JSON.stringify(request.headers) + (await text(request)));
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Connection', 'close').end('{}');
  });
  const { port, hostname } = new URL(SENTRY_DSN);
  await once(receiver.listen(Number(port), hostname), 'listening');

  const { seeker, employer, conversationId } = await newMatch(server);
  await say(seeker, conversationId, WORDS);
  const prepare = (context) => context.addInitScript(breakRenderingOf, WORDS);
  const page = await open(`/chat/${conversationId}`, { as: employer, prepare, mayThrow: true });
  await expect(page.getByText('Something went wrong here')).toBeVisible();
  await inspect(page, 'crash');

  await expect.poll(() => reports.join()).toMatch(/"type":"RangeError".*"frames"/);
  const personal = [WORDS, 'Mira', 'Auenlager', employer.email, employer.id, employer.token, conversationId];
  expect(personal.filter((trace) => reports.join().includes(trace))).toEqual([]);

  await once(receiver.close(), 'close');
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes(port)),
    page.goto(`/chat/${conversationId}`),
  ]);
  await page.getByRole('button', { name: 'Go to the start' }).click();
  await expect(page.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
});
