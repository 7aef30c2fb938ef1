import { devices } from '@playwright/test';
import { newAddress, newApplication, newMatch, postJob, say } from '@/server/testing/people';
import { input, message } from './support/chat';
import { deckButton, expectTopCard, newDeck } from './support/deck';
import { test } from './support/deploy';
import { inspect } from './support/inspect';
import { expect, PHONE } from './support/test';

const tab = (page, name) => page.getByRole('tab', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const workerTakesOver = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
const expectNextRelease = (page) => expect(page.locator('html')).toHaveAttribute('data-release', 'next');

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app opens without a network, on screens never visited too, and its worker keeps no data', async ({
  server,
  site,
}) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await Promise.all([
    postJob(employer, { title: 'Packer' }),
    say(employer, conversationId, 'Come by on Monday'),
  ]);
  const page = await site.open('/', { as: seeker });
  await workerTakesOver(page);
  for (const path of ['/health', '/jobs/suggested', '/sitemap.xml', '/j/1', '/c/1']) {
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  }
  await page.goto('/');
  await expectTopCard(page, 'Packer');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Come by on Monday');
  for (const path of await cachedPaths(page))
    expect(path).toMatch(/\.(js|css|ttf|ico|html)$|^\/(manifest\.json|splash\.png)$/);

  await Promise.all([site.stop(), page.context().setOffline(true)]);
  await page.reload();
  await expectTopCard(page, 'Packer');
  await expect(page.getByText('Offline – changes will sync')).toBeVisible();
  await page.goto(`/chat/${conversationId}`);
  await expect(message(page, 'Come by on Monday')).toBeVisible();
  await expect(input(page)).toBeEditable();
});

test('after a deploy, an open tab moves between two screens, and never while something is typed', async ({
  server,
  site,
}) => {
  const { seeker, conversationId } = await newMatch(server);
  const page = await site.open('/seeker/chats', { as: seeker });
  await workerTakesOver(page);
  await site.deploy();

  const updated = page.evaluate(
    () => new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = () => resolve())),
  );
  await page.getByRole('link', { name: 'Auenlager GmbH' }).click();
  await input(page).fill('Half a sent');
  await updated;
  await input(page).pressSequentially('ence');
  await expect(page.locator('html')).not.toHaveAttribute('data-release');

  await button(page, 'Back').click();
  await expectNextRelease(page);
  await page.getByRole('link', { name: 'Auenlager GmbH' }).click();
  await expect(page).toHaveURL(`/chat/${conversationId}`);
  await expect(input(page)).toHaveValue('Half a sentence');
});

test('a sign-up that began before a deploy ends in onboarding', async ({ server, site }) => {
  const email = newAddress();
  const page = await site.open('/sign-in?role=seeker');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await workerTakesOver(page);
  await site.deploy();

  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await server.codeFor(email));
  await expectNextRelease(page);
  await expect(page.getByRole('main').getByText('What is your name?')).toBeVisible();
});

test('a script that a deploy removed brings the new release, with the text that was in no draft', async ({
  server,
  site,
}) => {
  let letThrough;
  const deployed = new Promise((resolve) => (letThrough = resolve));
  const prepare = (context) =>
    context.route(/ChatScreen-/, (route) => deployed.then(() => route.continue()), { times: 1 });
  const page = await site.open('/seeker/discover', {
    as: (await newDeck(server, ['Packer'])).seeker,
    prepare,
  });
  await deckButton(page, 'Details').click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('textbox').fill('They ask for money');
  await site.deploy();
  letThrough();

  await expectNextRelease(page);
  await page.getByRole('button', { name: 'Report' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('They ask for money');
});

test('installation is offered once, over the first application', async ({ server, open }) => {
  const page = await open('/', { as: (await newDeck(server, ['Packer', 'Picker'])).seeker });
  const browserOffers = async () => {
    await expect(tab(page, 'Applications')).toBeVisible();
    await page.evaluate(() => {
      const prompt = async () => void (window.prompted = true);
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
  };
  await browserOffers();
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) expect((await page.request.get(src)).ok()).toBe(true);

  await deckButton(page, 'Apply').click();
  await expectTopCard(page, 'Picker');
  await expect(button(page, 'Install')).toBeHidden();
  await tab(page, 'Applications').click();
  await button(page, 'Install').click();
  expect(await page.evaluate(() => window.prompted)).toBe(true);

  await page.reload();
  await browserOffers();
  await expect(page.getByRole('main').getByText('Packer')).toBeVisible();
  await expect(button(page, 'Install')).toBeHidden();
  await tab(page, 'Settings').click();
  await expect(page.getByRole('button', { name: 'Install the app' })).toBeVisible();
});

test('an iPhone is shown the steps to install', async ({ server, open }) => {
  const { employer } = await newApplication(server);
  const page = await open('/', {
    as: employer,
    userAgent: devices['iPhone 15'].userAgent,
    locale: 'de-DE',
    reducedMotion: 'reduce',
  });
  await button(page, 'Installieren').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /Teilen/,
    /Home-Bildschirm/,
    /melde dich/,
  ]);
  await expect(button(page, 'Verstanden')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'install-steps');
});

test("footers and sheets stay above a keyboard that lies over the page, as Safari's does", async ({
  server,
  open,
}) => {
  const { employer, conversationId } = await newMatch(server);
  const page = await open(`/chat/${conversationId}`, { as: employer, reducedMotion: 'reduce' });
  const leaveInSight = (area) =>
    page.evaluate((values) => {
      for (const [name, value] of Object.entries(values))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    }, area);
  const expectJustAbove = (control, edge) =>
    expect(async () => {
      const { y, height } = await control.boundingBox();
      expect(edge - y - height).toBeGreaterThanOrEqual(0);
      expect(edge - y - height).toBeLessThan(24);
    }).toPass({ timeout: 5000 });

  await input(page).click();
  await leaveInSight({ pageTop: 0, height: 500 });
  await expectJustAbove(input(page), 500);
  await leaveInSight({ pageTop: 120, height: 500 });
  await expectJustAbove(input(page), 620);
  await page.getByRole('button', { name: 'Propose' }).click();
  const send = page.getByRole('dialog').getByRole('button', { name: 'Send' });
  await expectJustAbove(send, 620);
  await leaveInSight({ pageTop: 0, height: PHONE.height });
  await expectJustAbove(send, PHONE.height);
});
