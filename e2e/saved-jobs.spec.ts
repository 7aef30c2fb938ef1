import { createCable } from './support/cable';
import { appliedTitles, deckButton, expectTopCard, newDeck } from './support/deck';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('jobs are saved offline from the deck and the list, compared, and applied to later', async ({
  server,
  open,
}) => {
  const { seeker } = await newDeck(server, ['Packer', 'Loader', 'Sorter']);
  const savedTitles = async () => (await seeker.items('/saved-jobs')).map(({ title }) => title);
  const cable = createCable();
  const page = await open('/seeker/discover', { as: seeker, prepare: cable.prepare });
  const listed = (name) => page.getByRole('main', { name }).getByRole('article');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/(?=.*saved)(?=.*Sorter)/);

  await cable.cut();
  await page.getByRole('link', { name: 'Jobs as a list' }).click();
  await expect(listed('Jobs as a list')).toContainText(['Packer', 'Loader', 'Sorter']);
  await inspect(page, 'deck-list');
  await page.getByRole('button', { name: 'Save: Sorter' }).click();
  await expect(listed('Jobs as a list')).toHaveCount(2);
  await page.goBack();
  await deckButton(page, 'Save').click();
  await expectTopCard(page, 'Loader');
  await page.getByRole('link', { name: 'Job saved' }).click();
  await expect(listed('Saved jobs')).toContainText(['Packer', 'Sorter']);
  await inspect(page, 'saved-jobs');

  cable.restore();
  await expect.poll(savedTitles).toEqual(['Packer', 'Sorter']);
  await listed('Saved jobs')
    .getByRole('link', { name: /Sorter/ })
    .click();
  await deckButton(page, 'Apply').click();
  await page.getByRole('button', { name: 'Remove from saved: Packer' }).click();
  await page.getByRole('button', { name: 'Discover jobs' }).click();
  await expectTopCard(page, 'Packer');
  await expect.poll(savedTitles).toEqual([]);
  expect(await appliedTitles(seeker)).toEqual(['Sorter']);
});
