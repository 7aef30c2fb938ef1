import { aProfile, LEIPZIG, newEmployer, newSeeker, northOf, postJob } from '@/server/testing/people';
import {
  appliedTitles,
  deckButton,
  dragCardByTouch,
  expectTopCard,
  newDeck,
  pullCard,
  topCard,
} from './support/deck';
import { inspect } from './support/inspect';
import { registered, shown } from './support/notifications';
import { expect, LAPTOP, SMALL_PHONE, test } from './support/test';

const DISCOVER = '/seeker/discover';
// A test presses faster than a hand, so it moves the clock past the time in which a second press is ignored.
const withClock = (context) => context.clock.install();
const emptyState = (page) => page.getByRole('heading', { name: 'No new jobs in your area right now' });

test('acceptance 2: an empty deck offers a wider radius, and what else would open jobs', async ({
  server,
  open,
}) => {
  const [seeker, employer] = await Promise.all([
    newSeeker(server, { skills: ['packing'] }),
    newEmployer(server),
  ]);
  await postJob(employer, {
    title: 'Forklift driver',
    requiredSkills: ['forklift'],
    ...northOf(LEIPZIG, 70),
  });
  const page = await open(DISCOVER, { as: seeker });
  await expect(emptyState(page)).toBeVisible();

  await deckButton(page, 'Widen radius').click();
  await expect(page.getByText('Leipzig + 50 km')).toBeVisible();
  expect((await seeker.ok('GET /me')).profile.radiusKm).toBe(50);

  await deckButton(page, 'Widen radius').click();
  await expect(page.getByRole('link', { name: 'Edit profile' })).toBeVisible();
  await expect(deckButton(page, 'Widen radius')).toBeHidden();

  const offer = page.getByRole('button', { name: /Forklift.*: 1 more job/ });
  await expect(offer).toBeVisible();
  await inspect(page, 'discover-empty');
  await offer.click();
  await expectTopCard(page, 'Forklift driver');
});

test('acceptance 4: the card shows a score of 96, and its details say why', async ({ server, open }) => {
  const [seeker, employer] = await Promise.all([newSeeker(server), newEmployer(server)]);
  const job = await postJob(employer, {
    ...northOf(LEIPZIG, 10),
    payText: '16 € an hour',
    hoursText: 'Early shift',
  });
  const page = await open(DISCOVER, { as: seeker });

  const card = topCard(page);
  for (const text of [
    '96%',
    job.title,
    'Auenlager GmbH',
    'Warehouse & logistics',
    'Permanent',
    '10 km',
    job.payText,
    job.hoursText,
    job.description,
  ]) {
    await expect(card).toContainText(text);
  }
  await expect(card.getByRole('img', { name: /: matched$/ })).toHaveCount(2);
  await inspect(page, 'discover');

  await card.click();
  await expect(page).toHaveURL(`/seeker/job/${job.id}`);
  await page.getByRole('button', { name: 'How the 96% adds up' }).click();
  await expect(page.getByText(/^\d+ of \d+$/)).toHaveText(['70 of 70', '20 of 20', '6 of 10', '96 of 100']);
  await expect(page.getByRole('main').getByText(job.description)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Map/ })).toContainText(/Taucha.*You.*km.*OpenStreetMap/);
  await inspect(page, 'job-detail');

  await deckButton(page, 'Apply').click();
  await expect(emptyState(page)).toBeVisible();
  await expect.poll(() => appliedTitles(seeker)).toEqual([job.title]);
});

test('acceptance 5: a job swiped left is gone, and its employer sees nothing', async ({ server, open }) => {
  const { seeker, employer, jobs } = await newDeck(server, ['Packer', 'Loader']);
  const page = await open(DISCOVER, { as: seeker });

  await pullCard(page, -40);
  await page.mouse.up();
  await pullCard(page, -140);
  await expectTopCard(page, 'Packer');
  await expect(topCard(page).getByTestId('stamp-skip')).toHaveCSS('opacity', '1');
  await expect(topCard(page).getByTestId('stamp-apply')).toHaveCSS('opacity', '0');
  await page.mouse.up();
  await expectTopCard(page, 'Loader');

  await expect.poll(async () => (await seeker.ok('GET /jobs/suggested')).items.length).toBe(1);
  await page.reload();
  await expectTopCard(page, 'Loader');
  expect((await employer.ok(`GET /jobs/${jobs[0].id}/applicants`)).items).toEqual([]);
});

test('acceptance 6: a swipe to the right applies, and the employer is told', async ({ server, open }) => {
  const { seeker, employer, jobs } = await newDeck(server, ['Packer', 'Loader']);
  const desk = await open(`/employer/job/${jobs[0].id}/applicants`, {
    as: employer,
    permissions: ['notifications'],
  });
  await registered(server);

  const page = await open(DISCOVER, { as: seeker, hasTouch: true, isMobile: true });
  await dragCardByTouch(page, 150);
  await expectTopCard(page, 'Loader');
  await page.getByRole('tab', { name: 'Applications' }).tap();
  await expect(page.getByRole('article', { name: 'Packer' })).toContainText('Pending');
  await expect(desk.getByRole('heading', { name: 'Mira' })).toBeVisible();
  await expect.poll(() => shown(desk)).toEqual(['New application: Packer']);

  await page.getByRole('tab', { name: 'Discover' }).tap();
  await topCard(page).tap();
  await expect(page).toHaveURL(`/seeker/job/${jobs[1].id}`);
});

test('on a laptop: arrow keys, undo, a double click, and "I can do this" beside the deck', async ({
  server,
  open,
}) => {
  const { seeker, employer } = await newDeck(server, ['Packer', 'Loader']);
  await postJob(employer, { title: 'Stock clerk', requiredSkills: ['packing', 'stocktaking'], ...LEIPZIG });
  const page = await open(DISCOVER, { as: seeker, viewport: LAPTOP, prepare: withClock });
  await expectTopCard(page, 'Packer');
  await expect(deckButton(page, 'Undo')).toBeDisabled();

  await page.keyboard.press('ArrowLeft');
  await expectTopCard(page, 'Loader');
  await deckButton(page, 'Undo').click();
  await expectTopCard(page, 'Packer');
  await inspect(page, 'discover-laptop');

  await deckButton(page, 'Apply').dblclick({ delay: 40 });
  await expectTopCard(page, 'Loader');
  await expect.poll(() => appliedTitles(seeker)).toEqual(['Packer']);
  await page.clock.fastForward(600);
  await page.keyboard.press('ArrowRight');
  await expectTopCard(page, 'Stock clerk');
  await expect(topCard(page)).toContainText('65%');

  await page
    .getByRole('region', { name: 'Job details' })
    .getByRole('button', { name: 'I can do this' })
    .click();
  await expect(topCard(page)).toContainText('100%');
  expect((await seeker.ok('GET /me')).profile.skills).toContain('stocktaking');
  expect(await appliedTitles(seeker)).toEqual(['Packer', 'Loader']);
});

test('the card in the hand stays through a reload of the deck, and a refused swipe says why', async ({
  server,
  open,
}) => {
  const { seeker, employer, jobs } = await newDeck(server, ['Packer', 'Loader']);
  const page = await open(DISCOVER, { as: seeker });
  await pullCard(page, 140);

  await employer.ok(`PATCH /jobs/${jobs[0].id}`, { status: 'closed' });
  await postJob(employer, { title: 'Shift lead', ...LEIPZIG });
  await seeker.ok('PUT /me/profile', aProfile({ radiusKm: 50 }));
  await expect(page.getByText('Shift lead')).toBeAttached();
  await expectTopCard(page, 'Packer');

  await page.mouse.up();
  await expect(page.getByRole('alert')).toContainText('Packer: This job is no longer open.');
  await expectTopCard(page, 'Loader');
  expect(await appliedTitles(seeker)).toEqual([]);
});

test('the deck refills past its first 50 cards', async ({ server, open }) => {
  const { seeker, employer } = await newDeck(server, []);
  const titles = Array.from({ length: 52 }, (_, index) => `Job ${index}`);
  for (const title of titles.toReversed()) await postJob(employer, { title });
  const page = await open(DISCOVER, { as: seeker, reducedMotion: 'reduce', prepare: withClock });

  for (const title of titles) {
    await expectTopCard(page, title);
    await page.clock.fastForward(600);
    await page.keyboard.press('ArrowLeft');
  }
  await expect(emptyState(page)).toBeVisible();
  await deckButton(page, 'Undo').click();
  await expectTopCard(page, 'Job 51');
});

test('a slow call shows a skeleton, and Retry after 15 s', async ({ server, open }) => {
  const { seeker } = await newDeck(server, ['Packer']);
  let slow = true;
  const page = await open(DISCOVER, {
    as: seeker,
    prepare: (context) => context.route(/suggested/, (route) => (slow ? undefined : route.fallback())),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await inspect(page, 'discover-loading');

  await expect(page.getByText('This is taking too long')).toBeVisible({ timeout: 25_000 });
  await expect(emptyState(page)).toBeHidden();
  await deckButton(page, 'Retry').focus();
  slow = false;
  await page.keyboard.press('Enter');
  await expectTopCard(page, 'Packer');
});

test('a paused profile gets no cards until it resumes, and a tiny screen counts the skills without room', async ({
  server,
  open,
}) => {
  const [seeker, employer] = await Promise.all([newSeeker(server, { paused: true }), newEmployer(server)]);
  const skills = (await seeker.ok('GET /skills')).items.filter(({ area }) => area === 'trades').slice(0, 15);
  await postJob(employer, { niceSkills: skills.map(({ id }) => id) });
  const page = await open(DISCOVER, { as: seeker, viewport: SMALL_PHONE });
  await expect(page.getByRole('heading', { name: 'Your profile is paused' })).toBeVisible();
  await expect(topCard(page)).toBeHidden();
  await inspect(page, 'discover-paused');

  await deckButton(page, 'Resume').click();
  await expect(topCard(page).getByTestId('more-chips')).toHaveCSS('opacity', '1');
  await expect(topCard(page).getByTestId('more-chips')).toBeInViewport({ ratio: 1 });
  await expect(deckButton(page, 'Apply')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'discover-small');
});

test("a double click applies to just the company's other job, and a blocked company is gone", async ({
  server,
  open,
}) => {
  const { seeker, jobs } = await newDeck(server, ['Packer', 'Loader']);
  const page = await open(`/seeker/job/${jobs[0].id}`, { as: seeker });
  await page.getByRole('link', { name: /^Loader/ }).click();
  await expect(page.getByRole('heading', { name: 'Loader' })).toBeVisible();
  await deckButton(page, 'Apply').dblclick({ delay: 20 });
  await expect(page.getByRole('heading', { name: 'Packer' })).toBeVisible();
  await expect.poll(() => appliedTitles(seeker)).toEqual(['Loader']);

  await page.getByRole('button', { name: 'Block company' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(emptyState(page)).toBeVisible();
  await page.goto(`/seeker/job/${jobs[0].id}`);
  await expect(page.getByRole('heading', { name: 'This job is no longer available' })).toBeVisible();
});

test('two taps on Apply 350 ms apart apply once, on the deck and in Job Detail', async ({ server, open }) => {
  const { seeker } = await newDeck(server, ['Packer', 'Loader', 'Sorter']);
  const page = await open(DISCOVER, { as: seeker });
  const tapTwice = (button) =>
    button.evaluate(async (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      for (const pauseMs of [350, 1000]) {
        const target = document.elementFromPoint(x + width / 2, y + height / 2);
        target.dispatchEvent(new MouseEvent('click', { bubbles: true }));
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
      }
    });

  await tapTwice(deckButton(page, 'Apply'));
  await expectTopCard(page, 'Loader');
  await topCard(page).click();
  await tapTwice(deckButton(page.getByRole('main', { name: 'Job Detail' }), 'Apply'));
  await expectTopCard(page, 'Sorter');
  await expect.poll(() => appliedTitles(seeker)).toEqual(['Packer', 'Loader']);
});
