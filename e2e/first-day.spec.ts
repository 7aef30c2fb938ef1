import { newAddress, newEmployer, newSeeker } from '@/server/testing/people';
import { expectTopCard } from './support/deck';
import { inspect } from './support/inspect';
import { answer, tap } from './support/onboarding';
import { scanPoster } from './support/qr-code';
import { enterAddressAndCode } from './support/sign-in';
import { expect, test } from './support/test';

const TITLE = 'Staplerfahrer (m/w/d)';
const AD = `${TITLE}

Du fährst Stapler und belädst unsere Lkw im Team. Ein Staplerschein ist von Vorteil.
Wir zahlen 16,50 € pro Stunde, unbefristet und in Vollzeit.`;

test('an empty market fills: a waiting seeker is told of the first job, and its poster brings an applicant', async ({
  server,
  open,
}) => {
  const [seeker, employer] = await Promise.all([newSeeker(server), newEmployer(server)]);
  await seeker.ok('PATCH /me', { locale: 'en' });
  const waiting = await open('/', { as: seeker });
  await tap(waiting, 'Tell me about new jobs');

  const desk = await open('/employer/job/new', { as: employer });
  await desk.getByRole('textbox', { name: 'Paste an ad' }).fill(AD);
  await expect(desk.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
  await tap(desk, 'Save');
  const [poster] = await Promise.all([
    desk.context().waitForEvent('page'),
    desk.getByRole('group', { name: 'Your job is live' }).getByText('Poster', { exact: true }).click(),
  ]);
  await poster.waitForLoadState();

  await server.rows("select graphile_worker.add_job('start_job_alerts')");
  await expect.poll(() => server.inbox.mails.findLast(({ to }) => to === seeker.email).text).toContain(TITLE);

  const stranger = await open(await scanPoster(poster));
  await stranger.getByRole('link', { name: /^Apply/ }).click();
  await expect(stranger.getByText('Your application to Auenlager GmbH')).toBeVisible();
  await inspect(stranger, 'sign-up-for-job');
  await enterAddressAndCode(stranger, server, newAddress());
  await expect(stranger).toHaveURL('/seeker/onboarding');
  await answer(stranger, 'Jonas');
  await stranger.reload();
  await stranger
    .getByRole('checkbox', { name: /Forklift/ })
    .first()
    .click();
  for (const choice of ['Continue', 'Continue', 'Both', /^Around /, '25 km']) await tap(stranger, choice);
  const job = stranger.getByRole('main', { name: 'Job Detail' });
  await expect(job.getByRole('heading', { name: TITLE })).toBeVisible();
  await tap(job, 'Apply');

  await desk.getByRole('tab', { name: /^Applicants/ }).click();
  await expect(desk.getByRole('heading', { name: 'Jonas' })).toBeVisible();
  await expectTopCard(waiting, TITLE);
});
