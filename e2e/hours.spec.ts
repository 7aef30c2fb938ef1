import { LEIPZIG, newEmployer, postJob, signIn } from '@/server/testing/people';
import { inspect } from './support/inspect';
import { answerHired, confirmTime, letInterviewsPass, proposeTime } from './support/interview';
import { answer, asTheEditorTicks, tap } from './support/onboarding';
import { expect, test } from './support/test';

async function postAll(server, jobs) {
  const employer = await newEmployer(server);
  for (const [title, hours] of jobs)
    await postJob(employer, { ...asTheEditorTicks(title), ...LEIPZIG, ...hours });
  return employer;
}

const titlesInDeck = async (seeker) => (await seeker.items('/jobs/suggested')).map(({ title }) => title);

test('a parent who can work only mornings gets such jobs, and is hired after a moved interview', async ({
  server,
  open,
}) => {
  const employer = await postAll(server, [
    ['Kassierer/in am Vormittag', { times: ['morning'] }],
    ['Kassierer/in am Nachmittag', { times: ['afternoon'] }],
    ['Kassierer/in am Samstag', { times: ['weekend'] }],
  ]);
  const seeker = await signIn(server, 'seeker');
  const hers = await open('/', { as: seeker });
  await answer(hers, 'Mira');
  await answer(hers, 'Ich war Kassiererin. Kann nur vormittags 8 bis 13 Uhr');
  await expect(hers.getByText('Noted: Mornings.')).toBeVisible();
  await inspect(hers, 'onboarding-hours-noted');
  for (const name of ['Continue', 'Continue', 'Both']) await tap(hers, name);
  await answer(hers, 'Leipzig');
  await tap(hers, '25 km');
  await expect(hers.getByRole('link', { name: /Mornings 2 jobs hidden/ })).toBeVisible();
  expect(await titlesInDeck(seeker)).toEqual(['Kassierer/in am Vormittag']);
  await inspect(hers, 'discover-wishes');
  await tap(hers, 'Apply');

  await expect.poll(() => seeker.items('/applications')).toHaveLength(1);
  const [{ id }] = await seeker.items('/applications');
  const { conversationId } = await employer.ok(`POST /applications/${id}/accept`);
  const his = await open(`/chat/${conversationId}`, { as: employer });
  await hers.goto(`/chat/${conversationId}`);
  await proposeTime(his, 'Propose an interview', '10:00');
  await confirmTime(hers, '10:00');
  await proposeTime(hers, 'Move', '11:00');
  await confirmTime(his, '11:00');
  await letInterviewsPass(server, his);
  await answerHired(his);
  await expect(hers.getByRole('main').getByText('You are hired!')).toBeVisible();
});

test('a school leaver gets apprenticeships', async ({ server, open }) => {
  await postAll(server, [
    ['Ausbildung zum Elektroniker', { workloads: ['apprenticeship'] }],
    ['Quereinsteiger im Lager', { workloads: ['full_time'] }],
  ]);
  const seeker = await signIn(server, 'seeker', undefined, 'de');
  const page = await open('/', { as: seeker, locale: 'de-DE' });
  await answer(page, 'Ben');
  await answer(page, 'xyzzy');
  await expect(page.getByRole('main').getByText(/Sprachen: Deutsch, English/)).toBeVisible();
  await inspect(page, 'onboarding-trades');
  await answer(page, 'bin mit der schule fertig und will eine ausbildung machen');
  for (const name of ['Weiter', 'Weiter', 'Zeiten ändern']) await tap(page, name);
  await expect(page.getByRole('checkbox', { name: 'Ausbildung' })).toBeChecked();
  await inspect(page, 'onboarding-hours');
  await tap(page, 'Beides');
  await answer(page, 'Leipzig');
  await tap(page, '25 km');
  await expect(page.getByText('1 Job ausgeblendet')).toBeVisible();
  expect(await titlesInDeck(seeker)).toEqual(['Ausbildung zum Elektroniker']);
});
