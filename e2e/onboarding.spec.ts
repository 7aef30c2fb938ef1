import { LEIPZIG, newEmployer, northOf, postJob, signIn } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { answer, tap } from './support/onboarding';
import { signUpInBrowser } from './support/sign-in';
import {
  fallSilent,
  listeningLanguage,
  refuseMicrophone,
  speak,
  supplySpeechRecognition,
} from './support/speech';
import { expect, LAPTOP, test } from './support/test';

const DEVICE_IN_LEIPZIG = { geolocation: { latitude: LEIPZIG.lat, longitude: LEIPZIG.lng } };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const shown = (page, text) => expect(page.getByRole('main').getByText(text).first()).toBeVisible();

async function answerUpToThePlace(page) {
  await answer(page, 'My name is Anna');
  await answer(page, 'order picking, forklift and packing');
  await expect(button(page, /^Remove /)).toHaveCount(3);
  await tap(page, 'Continue');
  await expect(checkbox(page, 'Warehouse & logistics')).toBeChecked();
  await tap(page, 'Continue');
  await tap(page, 'Both');
}

test('acceptance 1: a new seeker names 3 skills, Discover opens, and the profile shows them', async ({
  server,
  open,
}) => {
  const page = await open('/');
  await signUpInBrowser(page, server, 'seeker');
  await shown(page, 'What is your name?');
  await inspect(page, 'onboarding-start');
  await answerUpToThePlace(page);
  await answer(page, 'Leipzig');
  await tap(page, '25 km');
  await expect(page).toHaveURL('/seeker/discover');

  await page.getByRole('link', { name: 'Adjust search' }).click();
  await expect(button(page, /^Remove /)).toHaveText([/Order picking/, /Forklift/, /Packing/]);
  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Anna');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('My name is Anna');
});

test('acceptance 11: with location denied, a postcode gives the place label and distances', async ({
  server,
  open,
}) => {
  const [seeker, employer] = await Promise.all([signIn(server, 'seeker'), newEmployer(server)]);
  const { items } = await seeker.ok('POST /places/geocode', { query: '04109' });
  await postJob(employer, northOf(items[0], 10));
  const page = await open('/', { as: seeker, ...DEVICE_IN_LEIPZIG, permissions: [] });
  await answerUpToThePlace(page);

  await tap(page, 'Use my location');
  await shown(page, 'Your location is not shared');
  await expect(button(page, 'Use my location')).toBeHidden();
  await answer(page, 'Xyzzyhausen');
  await shown(page, 'Place not found, try a postcode');
  await answer(page, 'Neustadt');
  await expect(button(page, /Neustadt/).nth(1)).toBeVisible();
  await answer(page, '04109');
  await shown(page, '04109 Leipzig');
  await tap(page, '25 km');

  await shown(page, 'Warehouse worker');
  await shown(page, /^10\skm/);
});

test('from a job title to the first card takes at most 3 typed answers and 12 taps', async ({
  server,
  open,
}) => {
  await postJob(await newEmployer(server));
  const page = await open('/', { as: await signIn(server, 'seeker') });
  await page.evaluate(() => {
    window.effort = { taps: 0, typed: 0 };
    addEventListener('pointerdown', () => window.effort.taps++, true);
    addEventListener('input', () => window.effort.typed++, true);
  });
  const answerByThumb = async (text) => {
    const field = page.getByRole('textbox');
    if (!(await field.evaluate((input) => input === document.activeElement))) await field.click();
    await page.keyboard.insertText(text);
    await tap(page, 'Send');
  };

  await answerByThumb('Anna');
  await answerByThumb('I was a warehouse worker');
  await expect(button(page, 'Remove Order picking')).toBeVisible();
  await inspect(page, 'onboarding-skills');
  await tap(page, 'Continue');
  await tap(page, 'Continue');
  await tap(page, 'Permanent');
  await answerByThumb('04109');
  await tap(page, '25 km');

  await expect(page).toHaveURL('/seeker/discover');
  await shown(page, 'Auenlager GmbH');
  const { taps, typed } = await page.evaluate(() => window.effort);
  expect(typed).toBe(3);
  expect(taps).toBeLessThanOrEqual(12);
});

test('a restart resumes, answers can be corrected, the position is confirmed, and a failed save loses nothing', async ({
  server,
  open,
}) => {
  const seeker = await signIn(server, 'seeker');
  const page = await open('/', {
    as: seeker,
    viewport: LAPTOP,
    ...DEVICE_IN_LEIPZIG,
    permissions: ['geolocation'],
  });
  await answerUpToThePlace(page);
  await shown(page, /You are near .*Leipzig right now/);
  await tap(page, 'Yes, search there');

  await tap(page, 'Change: First name');
  await page.getByRole('textbox').fill('Hanna');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('Hanna');
  await tap(page, 'Send');
  await tap(page, 'Change: Skills');
  await tap(page, 'Remove Packing');
  await tap(page, 'Continue');

  await page.route('**/me/profile', (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox').fill('about fifty kilometres');
  await tap(page, 'Send');
  await expect(button(page, 'Retry')).toBeVisible();
  await inspect(page, 'onboarding-failed-save');
  await page.reload();
  await tap(page, 'Show my jobs');

  await expect(page).toHaveURL('/seeker/discover');
  expect((await seeker.ok('GET /me')).profile).toMatchObject({
    firstName: 'Hanna',
    skills: ['order-picking', 'forklift'],
    radiusKm: 50,
    ...LEIPZIG,
  });
});

test("dictation writes along in the app's language, and a denial leaves typing", async ({ server, open }) => {
  const page = await open('/', {
    as: await signIn(server, 'seeker'),
    locale: 'de-DE',
    prepare: supplySpeechRecognition,
  });
  const mic = button(page, 'Sprechen statt tippen');
  const field = page.getByRole('textbox');

  await mic.click();
  await speak(page, 'ich');
  await expect(field).toHaveValue('ich');
  expect(await listeningLanguage(page)).toBe('de-DE');
  await speak(page, 'ich heiße');
  await fallSilent(page);
  await mic.click();
  await speak(page, 'Anna');
  await expect(field).toHaveValue('ich heiße Anna');
  await tap(page, 'Senden');
  await shown(page, 'Schön, dass du da bist, Anna!');
  expect(await listeningLanguage(page)).toBeUndefined();

  await mic.click();
  await refuseMicrophone(page);
  await expect(button(page, /Sprechen statt tippen|Aufnahme beenden/)).toBeHidden();
  await answer(page, 'weiß ich nicht');
  await shown(page, 'Was machst du zu Hause');
  await expect(checkbox(page, 'Kochen')).not.toBeChecked();
});

test('someone who chose the wrong address can sign out', async ({ server, open }) => {
  const seeker = await signIn(server, 'seeker');
  const page = await open('/', { as: seeker });
  await answer(page, 'Annabelle');
  await tap(page, 'Account');
  await expect(page.getByRole('dialog')).toContainText(seeker.email);
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog', { name: 'Sign out?' }), 'Sign out');

  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Annabelle');
});
