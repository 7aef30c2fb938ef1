import { createCable } from './support/cable';
import { appliedTitles, deckButton, dragCard, expectTopCard, newDeck, topCard } from './support/deck';
import { inspect } from './support/inspect';
import { otherScreensLoaded } from './support/other-screens';
import { expect, test } from './support/test';

const DISCOVER = '/seeker/discover';
const banner = (page) => page.getByRole('main').getByText('Offline – changes will sync');
const swipeCount = async (server) => (await server.rows('select 1 from swipes')).length;

const expectStored = (page, text) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

test('acceptance 9: two swipes made offline become exactly two applications', async ({ server, open }) => {
  const { seeker, jobs } = await newDeck(server, ['Packer', 'Loader']);
  const page = await open(DISCOVER, { as: seeker });
  await expectStored(page, jobs[0].description);
  await otherScreensLoaded(page);

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await topCard(page).click();
  await expect(page.getByRole('main', { name: 'Job Detail' }).getByText(jobs[0].description)).toBeVisible();
  await page.goBack();

  await dragCard(page, 'right');
  await expectTopCard(page, 'Loader');
  await dragCard(page, 'right');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await page.getByRole('tab', { name: 'Applications' }).click();
  await expect(page.getByRole('article')).toContainText([/Queued.*Loader/, /Queued.*Packer/]);
  await inspect(page, 'applications-queued');
  expect(await appliedTitles(seeker)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('article')).toContainText([/Pending.*Loader/, /Pending.*Packer/]);
  await expect(banner(page)).toBeHidden();
  expect(await appliedTitles(seeker)).toEqual(['Packer', 'Loader']);
  expect(await swipeCount(server)).toBe(2);
});

test('acceptance 9: they also outlive a reload while the line is cut', async ({ server, open }) => {
  const { seeker, jobs } = await newDeck(server, ['Packer', 'Loader', 'Sorter', 'Driver']);
  const cable = createCable();
  const page = await open(DISCOVER, { as: seeker, prepare: cable.prepare });
  await expectStored(page, 'Driver');

  await cable.cut();
  await dragCard(page, 'right');
  await expectTopCard(page, 'Loader');
  await dragCard(page, 'right');
  await expectTopCard(page, 'Sorter');
  await page.reload();
  await expectTopCard(page, 'Sorter');
  await expect(banner(page)).toBeVisible();

  await page.goto(`/seeker/job/${jobs[3].id}`);
  await expect(page.getByRole('heading', { name: 'Driver' })).toBeVisible();
  await expect(page.getByText('The description and the map will load')).toBeVisible();

  cable.restore();
  await expect(page.getByText(jobs[3].description)).toBeVisible();
  await expect.poll(() => appliedTitles(seeker)).toEqual(['Packer', 'Loader']);
  expect(await swipeCount(server)).toBe(2);
});

test("two tabs do not disturb each other's queue", async ({ server, open }) => {
  const { seeker } = await newDeck(server, ['Packer', 'Loader', 'Sorter']);
  const cable = createCable();
  const first = await open(DISCOVER, { as: seeker, prepare: cable.prepare });
  const second = await first.context().newPage();
  await second.goto(DISCOVER);
  await Promise.all([expectTopCard(first, 'Packer'), expectTopCard(second, 'Packer')]);

  await cable.cut();
  await deckButton(first, 'Apply').click();
  await expectTopCard(second, 'Loader');
  await deckButton(second, 'Apply').click();
  await expectTopCard(first, 'Sorter');

  cable.restore();
  await expect.poll(() => appliedTitles(seeker)).toEqual(['Packer', 'Loader']);
  await Promise.all([expectTopCard(first, 'Sorter'), expectTopCard(second, 'Sorter')]);
  expect(await swipeCount(server)).toBe(2);
});

test('applications made offline to jobs that close stay as not sent, until they are discarded', async ({
  server,
  open,
}) => {
  const { seeker, employer, jobs } = await newDeck(server, ['Packer', 'Loader', 'Sorter']);
  const cable = createCable();
  const page = await open(DISCOVER, { as: seeker, prepare: cable.prepare });
  await expectStored(page, 'Sorter');

  await cable.cut();
  for (const { title } of jobs) {
    await expectTopCard(page, title);
    await dragCard(page, 'right');
  }
  await expect(topCard(page)).toBeHidden();
  await page.getByRole('tab', { name: 'Applications' }).click();
  for (const { id } of jobs.slice(1)) await employer.ok(`PATCH /jobs/${id}`, { status: 'closed' });
  cable.restore();
  await expect(page.getByRole('link', { name: /no longer open/ })).toContainText(['Loader', 'Sorter']);
  await inspect(page, 'applications-refused');

  await page.reload();
  await page.getByRole('button', { name: 'Discard: Loader' }).click();
  await expect(page.getByRole('article')).toHaveText([/Not sent.*Sorter/, /Pending.*Packer/]);
});
