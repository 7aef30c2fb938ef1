import { createRequire } from 'node:module';
import { LANGUAGES } from '@/domain/languages/locales';
import { PACKS } from '@/domain/languages/packs';
import { addPack, createI18n } from '@/domain/texts/create-i18n';
import { namespaces } from '@/lib/translations/resources';
import { newAddress, newEmployer, postJob } from '@/server/testing/people';
import { topCard } from './support/deck';
import { inspect } from './support/inspect';
import { answer, tap } from './support/onboarding';
import { expect, SMALL_PHONE, test } from './support/test';

// Playwright compiles the TypeScript that is required, but not what a pack imports later.
for (const [code, pack] of Object.entries(PACKS))
  pack.loadTexts = async () =>
    createRequire(__filename)(`../domain/languages/${code}/compiled/pack-${code}-texts`);

const i18n = createI18n({ ...namespaces, skills: { de: {}, en: { forklift: 'Forklift' } } }, 'de');
const german = i18n.getFixedT('de');
const shown = (page, text) => expect(page.getByRole('main').getByText(text).first()).toBeVisible();

const MORE_THAN_FIT = [
  'order-picking',
  'stocktaking',
  'inventory-software',
  'freight-forwarding',
  'transport-dispatching',
  'machine-maintenance',
  'electrical-engineering',
  'information-technology',
  'office-organisation',
  'passenger-transport',
];

/** Runs in the page. */
function hasInSight(line, words) {
  const range = new Range();
  const start = line.textContent.indexOf(words);
  range.setStart(line.firstChild, start);
  range.setEnd(line.firstChild, start + words.length);
  const [part, box] = [range.getBoundingClientRect(), line.closest('[dir]').getBoundingClientRect()];
  return part.left >= box.left && part.right <= box.right && part.bottom <= box.bottom;
}

/** Runs in the page. */
function chipsUnder(counter) {
  const own = counter.getBoundingClientRect();
  const overlaps = ({ left, right, top }) =>
    Math.abs(top - own.top) < 5 && left < own.right && right > own.left;
  return [...counter.previousElementSibling.children]
    .map((place) => place.firstElementChild)
    .filter((chip) => chip.style.opacity === '1' && overlaps(chip.getBoundingClientRect()))
    .map((chip) => chip.textContent);
}

for (const locale of ['en', ...Object.keys(PACKS)]) {
  test(`${locale}: from Welcome to an interview with a German employer`, async ({ server, open }) => {
    const pack = await addPack(i18n, locale);
    const t = i18n.getFixedT(locale);
    const employer = await newEmployer(server);
    const job = await postJob(employer, {
      title: 'Staplerfahrer (m/w/d)',
      requiredSkills: ['forklift'],
      niceSkills: MORE_THAN_FIT,
      times: ['night'],
      hoursText: '22–6 Uhr, Montag bis Freitag, Samstag nach Absprache',
    });

    const page = await open('/', { locale: 'de-DE', viewport: SMALL_PHONE });
    await tap(page, 'Deutsch');
    await page.getByRole('radio', { name: LANGUAGES[locale].name }).click();
    await expect(page.locator('html')).toHaveAttribute('dir', LANGUAGES[locale].direction);
    await page.getByRole('button', { name: t('signIn:role.seeker') }).click();
    const email = newAddress();
    await page.getByRole('textbox', { name: t('signIn:email') }).fill(email);
    await tap(page, t('signIn:sendCode'));
    await page.getByRole('textbox', { name: t('signIn:code') }).fill(await server.codeFor(email));

    await expect(page).toHaveURL('/seeker/onboarding');
    await answer(page, 'Anna');
    await answer(page, t('skills:forklift'));
    await tap(page, t('next'));
    await expect(page.getByRole('checkbox', { name: t('area.logistics') })).toBeChecked();
    await tap(page, t('next'));
    await tap(page, t('jobType.both'));
    await answer(page, 'Leipzig');
    await tap(page, /25/);

    await expect(topCard(page)).toContainText(job.title);
    if (pack) await expect(topCard(page)).toContainText(t('occupations:forklift-driver'));
    const hours = topCard(page).getByText(job.hoursText);
    expect(await hours.evaluate(hasInSight, '22–6 Uhr'), 'a long text is cut at its end').toBe(true);
    const counter = topCard(page).getByTestId('more-chips');
    await expect(counter).toHaveCSS('opacity', '1');
    await expect.poll(() => counter.evaluate(chipsUnder)).toEqual([]);
    await inspect(page, `${locale}-discover`);
    await tap(page, t('discover:details'));
    const sideOf = async (key) =>
      (await page.getByRole('button', { name: t(key), exact: true }).boundingBox()).x;
    await expect(page.getByRole('heading', { name: t('jobDetail:about'), exact: true })).toBeVisible();
    expect(await sideOf('discover:apply'), 'Apply is on the right').toBeGreaterThan(
      await sideOf('discover:skip'),
    );
    await page.goBack();
    await tap(page, t('discover:apply'));
    const applicants = () => employer.items(`/jobs/${job.id}/applicants`);
    await expect.poll(applicants).toHaveLength(1);
    const { conversationId } = await employer.ok(`POST /applications/${(await applicants())[0].id}/accept`);

    const desk = await open(`/chat/${conversationId}`, { as: employer, locale: 'de-DE' });
    await page.goto(`/chat/${conversationId}`);
    await tap(desk, 'Wann kannst du anfangen?');
    await shown(page, t('sentences:say.ask_start'));
    await tap(page, t('sentences:title'));
    await inspect(page, `${locale}-sentences`);
    await tap(page, t('sentences:say.start_now'));
    await shown(desk, 'Ich kann sofort anfangen.');

    await tap(desk, german('interview:propose'));
    await tap(desk, german('interview:nextWeek'));
    await desk.getByRole('radio', { name: 'Mittwoch' }).click();
    await desk.getByRole('checkbox', { name: '10:00' }).click();
    await tap(desk, german('interview:send'));
    await tap(page, t('interview:confirm'));
    await shown(page, t('interview:step.choice'));
    await shown(desk, german('interview:step.choice'));
    await inspect(page, `${locale}-interview`);

    const bodies = (await employer.items(`/conversations/${conversationId}/messages`)).map(
      ({ body }) => body,
    );
    const steps = [
      'sentences:say.ask_start',
      'sentences:say.start_now',
      'interview:step.proposal',
      'interview:step.choice',
    ];
    expect(bodies, "nothing gives the seeker's language away").toEqual(steps.map((key) => german(key)));
  });
}
