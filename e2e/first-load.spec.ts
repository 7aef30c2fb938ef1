import { newMatch } from '@/server/testing/people';
import { input } from './support/chat';
import { newDeck, topCard } from './support/deck';
import { expect, test } from './support/test';

const HEADER_BYTES = 1000;

/** Lets through the page's own scripts and one chunk, so a screen that waited for another would never show. */
const onlyScripts = (allowed) => (context) =>
  context.route(/\.js$/, (route) => allowed.test(route.request().url()) && route.continue());

async function downloadedKb(page) {
  await page.evaluate(() => document.fonts.ready);
  const sizes = await page.evaluate(() =>
    performance.getEntries().flatMap((entry) => entry.encodedBodySize ?? []),
  );
  return sizes.reduce((sum, size) => sum + size + HEADER_BYTES, 0) / 1000;
}

test('Welcome takes at most 510 KB, and its scripts stay cached', async ({ open }) => {
  const page = await open('/', { prepare: onlyScripts(/\/(entry-|__)/) });
  await expect(page.getByRole('button', { name: "I'm hiring" })).toBeVisible();
  expect(await downloadedKb(page)).toBeLessThanOrEqual(510);

  const entry = await page.request.head(await page.locator('script[src*="/entry-"]').getAttribute('src'));
  expect(entry.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('the first card and its skills take at most 520 KB, without the recogniser', async ({
  server,
  open,
}) => {
  const { seeker } = await newDeck(server, ['Packer']);
  const page = await open('/', { as: seeker, prepare: onlyScripts(/\/(entry-|__)/) });
  await expect(topCard(page)).toContainText('Forklift');
  expect(await downloadedKb(page)).toBeLessThanOrEqual(520);
});

test("a chat's input takes at most 720 KB", async ({ server, open }) => {
  const { seeker, conversationId } = await newMatch(server);
  const page = await open(`/chat/${conversationId}`, {
    as: seeker,
    prepare: onlyScripts(/\/(entry-|__|ChatScreen-)/),
  });
  await expect(input(page)).toBeEditable();
  expect(await downloadedKb(page)).toBeLessThanOrEqual(720);
});
