import { LEIPZIG, newEmployer, newSeeker, northOf, postJob, signIn } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { answer, asTheEditorTicks, tap } from './support/onboarding';
import { expect, test } from './support/test';

const PEOPLE = [
  ['ich putzen büro und treppenhaus', 'Reinigungskraft für Büros (m/w/d)'],
  ['Elektroniker für Energie- und Gebäudetechnik, habe einen Autoführerschein', 'Elektriker (m/w/d)'],
  ['2 Jahre gekellnert, Theke und Kasse', 'Kellner/in in Vollzeit'],
  [
    'Habe gerade meinen Abschluss gemacht und suche eine Ausbildung',
    'Ausbildung zur Fachkraft für Lagerlogistik',
  ],
];

for (const [person, [sentence, title]] of PEOPLE.entries()) {
  test(`"${sentence}" meets "${title}"`, async ({ server, open }) => {
    const employer = await newEmployer(server);
    await postJob(employer, { ...asTheEditorTicks('Auslieferungsfahrer (m/w/d)'), ...LEIPZIG });
    for (const [, other] of PEOPLE)
      await postJob(employer, { ...asTheEditorTicks(other), ...northOf(LEIPZIG, 3) });

    const page = await open('/', { as: await signIn(server, 'seeker', undefined, 'de'), locale: 'de-DE' });
    await answer(page, 'Alex');
    await answer(page, sentence);
    if (person === 1) await inspect(page, 'onboarding-core-skills');
    await tap(page, 'Weiter');
    await tap(page, 'Weiter');
    await tap(page, 'Beides');
    await answer(page, 'Leipzig');
    await tap(page, '25 km');
    await expect(page.getByText(`${title} bei Auenlager GmbH`)).toBeAttached();
  });
}

test('an empty deck leads with what would give cards', async ({ server, open }) => {
  const employer = await newEmployer(server);
  await postJob(employer, { title: 'Far away', ...northOf(LEIPZIG, 70) });
  await postJob(employer, { title: 'In another area', area: 'service', ...LEIPZIG });
  const page = await open('/', { as: await newSeeker(server) });
  await expect(page.getByRole('button', { name: /more job|Widen radius/ })).toHaveText([
    /Radius 100\skm: 1 more job/,
    /Care, childcare, cleaning & service: 1 more job/,
    /Widen radius/,
  ]);
  await inspect(page, 'discover-remedies');
  await page.getByRole('button', { name: /Radius 100/ }).click();
  await expect(page.getByText('Far away').first()).toBeVisible();
});

test('Continue takes a skill that was typed but not sent, and asks about one that it does not know', async ({
  server,
  open,
}) => {
  const page = await open('/', { as: await signIn(server, 'seeker') });
  await answer(page, 'Anna Maria');
  await tap(page, 'Anna Maria');
  await answer(page, 'packing');
  await page.getByRole('textbox').fill('xyzzy');
  await tap(page, 'Continue');
  await expect(page.getByText('I do not know that yet').first()).toBeVisible();
  await page.getByRole('textbox').fill('forklift');
  await tap(page, 'Continue');
  await expect(page.getByText(/^Packing, Forklift/)).toBeVisible();
});
