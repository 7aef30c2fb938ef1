import { expect, onTestFinished, test } from 'vitest';
import { letTimePass } from '@/server/testing/background';
import { applyTo, LEIPZIG, newEmployer, newSeeker, northOf, postJob, swipe } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { mailJobAlerts } from './job-alerts';
import { askIfStillOpen } from './still-open';

const server = testServer();

const mailsTo = ({ email }) => server.mail.sent.filter(({ to }) => to === email).slice(1);
const subjectsTo = (user) => mailsTo(user).map(({ subject }) => subject);

async function after(duration, task) {
  server.advance(duration);
  await task(server.ctx);
  await letTimePass(server, { seconds: 1 });
}

async function newSubscriber() {
  const seeker = await newSeeker(server);
  await seeker.ok('PATCH /me', { notifyNewJobs: true });
  return seeker;
}

test('an alert names the cards that are new to the seeker, and only if asked for', async () => {
  const [employer, blocked] = [await newEmployer(server), await newEmployer(server)];
  await postJob(employer, { title: 'Older job' });
  const [seeker, silent] = [await newSubscriber(), await newSeeker(server)];
  const fitting = await postJob(employer, { title: 'Fitting <b>job</b>', payText: '16 €' });
  await postJob(employer, { title: 'Distant job', ...northOf(LEIPZIG, 60) });
  await postJob(employer, { title: 'Unskilled job', requiredSkills: ['stocktaking'] });
  await swipe(seeker, await postJob(employer, { title: 'Skipped job' }), 'left');
  await seeker.ok('POST /blocks', { jobId: (await postJob(blocked, { title: 'Blocked job' })).id });
  await seeker.ok('PATCH /me', { notifyNewJobs: true });

  await after({ hours: 1 }, mailJobAlerts);
  expect(subjectsTo(seeker)).toEqual(['A new job fits you']);
  expect(mailsTo(seeker)[0].text).toMatch(
    new RegExp(`Fitting <b>job</b>\nAuenlager GmbH · .*16 €\n.*/${fitting.id}`),
  );
  expect(mailsTo(seeker)[0].html).not.toContain('<b>');
  expect(await silent.ok('GET /me')).toMatchObject({ notifyNewJobs: false });
  expect(mailsTo(silent)).toEqual([]);
});

test('a seeker gets one alert a day at most, no card twice, and none while paused', async () => {
  const [employer, seeker] = [await newEmployer(server), await newSubscriber()];
  await postJob(employer);
  await Promise.all([mailJobAlerts(server.ctx), mailJobAlerts(server.ctx)]);
  for (let number = 0; number < 7; number++) await postJob(employer, { title: `Packer ${number}` });
  await after({ hours: 12 }, mailJobAlerts);
  expect(subjectsTo(seeker)).toEqual(['A new job fits you']);

  await after({ hours: 12 }, mailJobAlerts);
  await after({ days: 1 }, mailJobAlerts);
  await seeker.ok('PATCH /me/profile', { paused: true });
  await postJob(employer);
  await after({ days: 1 }, mailJobAlerts);
  expect(subjectsTo(seeker)).toEqual(['A new job fits you', '7 new jobs fit you']);
  expect(mailsTo(seeker)[1].text.match(/Packer/g)).toHaveLength(5);
});

test('an alert that fails is sent later, and a refused address is tried once', async () => {
  const [seeker, gone] = [await newSubscriber(), await newSubscriber()];
  await postJob(await newEmployer(server));
  server.mail.unknownAddresses.add(gone.email);
  server.mail.failing = true;
  onTestFinished(() => void (server.mail.failing = false));
  await after({ hours: 1 }, mailJobAlerts);
  server.mail.failing = false;
  await letTimePass(server, { hours: 1 });
  await after({ days: 1 }, mailJobAlerts);
  expect(subjectsTo(seeker)).toEqual(['A new job fits you']);
  expect(server.mail.refused).toHaveLength(1);
});

test("an alert's link turns off alerts and no other mail", async () => {
  const seeker = await newSubscriber();
  await postJob(await newEmployer(server));
  await after({ hours: 1 }, mailJobAlerts);
  const { pathname, search } = new URL(mailsTo(seeker)[0].oneClickUnsubscribeUrl);
  await server.nobody.ok(`POST ${pathname}${search}`);
  expect(await seeker.ok('GET /me')).toMatchObject({ notifyNewJobs: false, notifyByEmail: true });
});

test('a run reaches more seekers than one of its jobs holds', async () => {
  const model = await newSubscriber();
  await server.rows(
    `with copies as (
       insert into users (role, email, locale, created_at, job_alerts_since)
       select 'seeker', 'copy' || n || '@kannwas.example', 'de', $2, $2 from generate_series(1, 410) n returning id)
     insert into seeker_profiles (user_id, first_name, skills, skill_codes, areas, job_type, lat, lng, place_label, updated_at)
     select id, first_name, skills, skill_codes, areas, job_type, lat, lng, place_label, updated_at
     from copies, seeker_profiles where user_id = $1`,
    [model.id, server.now()],
  );
  await postJob(await newEmployer(server));
  await after({ hours: 1 }, mailJobAlerts);
  expect(server.mail.sent.filter(({ to }) => to.startsWith('copy'))).toHaveLength(410);
});

test('an employer is asked once about the open jobs that were untouched for 30 days', async () => {
  const employer = await newEmployer(server);
  const [untouched, edited, decided] = [
    await postJob(employer, { title: 'Untouched job' }),
    await postJob(employer, { title: 'Edited job' }),
    await postJob(employer, { title: 'Decided job' }),
  ];
  await postJob(employer, { title: 'Drafted job', status: 'draft' });
  const questions = () => mailsTo(employer).map(({ text }) => text.match(/(?<=• )\w+/g));

  await after({ days: 29 }, askIfStillOpen);
  await employer.ok(`PATCH /jobs/${edited.id}`, { payText: '17 €' });
  await employer.ok(`POST /applications/${await applyTo(await newSeeker(server), decided)}/decline`);
  await after({ days: 1 }, askIfStillOpen);
  await after({ days: 1 }, askIfStillOpen);
  expect(questions()).toEqual([['Untouched']]);
  expect(await employer.ok(`GET /jobs/${untouched.id}`)).toMatchObject({ status: 'open' });

  await after({ days: 40 }, askIfStillOpen);
  expect(questions()).toEqual([['Untouched'], ['Edited', 'Decided']]);
});
