import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { SourceMap } from 'node:module';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { newMatch, say } from '@/server/testing/people';
import { BUILD_FOLDER, SENTRY_DSN } from './support/build';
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

/** The source files of a report's frames, found as Sentry finds them: through each script's debug id. */
function sourcesOf(report) {
  const { exception, debug_meta } = JSON.parse(report.split('\n').at(-1));
  const [folder] = readdirSync(`${BUILD_FOLDER}/source-maps`);
  return exception.values[0].stacktrace.frames.flatMap(({ filename, lineno, colno }) => {
    const image = debug_meta.images.find(({ code_file }) => code_file === filename);
    if (!image) return [];
    const map = JSON.parse(readFileSync(`${BUILD_FOLDER}/source-maps/${folder}/${basename(filename)}.map`));
    expect(map.debugId).toBe(image.debug_id);
    return new SourceMap(map).findEntry(lineno - 1, colno - 1).originalSource;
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
  expect(sourcesOf(reports[0])).toContainEqual(expect.stringContaining('react-dom'));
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
