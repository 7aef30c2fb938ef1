import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { addPasskey, signInWithPasskey } from '@/server/features/passkeys/testing/authenticator';
import { tablesHolding } from '@/server/testing/database-dump';
import {
  aJob,
  applyTo,
  newApplication,
  newMatch,
  newSeeker,
  postJob,
  signIn,
  swipe,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { admin } from './testing/admin';

const server = testServer();

async function mailTo(user, subject) {
  const find = () => server.mail.sent.find((mail) => mail.to === user.email && mail.subject === subject);
  await expect.poll(find).toBeDefined();
  return find();
}

test('a fake job goes from report to takedown, and each step is on record', async () => {
  const { seeker, employer, job } = await newApplication(server, { job: { title: 'Parcel agent' } });
  await employer.ok('PATCH /me', { locale: 'de' });
  const { id } = await seeker.ok('POST /reports', { jobId: job.id, reason: 'fake', note: 'Wants a deposit' });
  expect(await admin(server, 'reports')).toMatch(new RegExp(`${id}.*open +fake +job ${job.id}`));
  expect(await admin(server, 'report', id)).toMatch(
    new RegExp(`${employer.email}.*Wants a deposit.*Parcel agent`, 's'),
  );

  await admin(server, 'take-down', job.id, '--reason', 'Verlangt <b>Geld</b>');
  expect(await seeker.items('/applications')).toMatchObject([{ status: 'closed', jobViewable: false }]);
  expect(await employer.call(`PATCH /jobs/${job.id}`, { status: 'open' })).toMatchObject({
    code: 'job_taken_down',
  });
  const { text, html } = await mailTo(employer, 'Wir haben deine Stelle entfernt');
  expect(text).toContain('Stelle: Parcel agent\n\nGrund: Verlangt <b>Geld</b>');
  expect(html).not.toMatch(new RegExp(`<b>|Mira|deposit|${seeker.email}|${id}`));

  await admin(server, 'resolve', id, 'upheld');
  await mailTo(seeker, 'Your report was upheld');
  expect(await admin(server, 'reports')).toBe('No reports.');
  expect(await admin(server, 'reports', '--all')).toContain('upheld');
  expect((await admin(server, 'log')).split('\n')).toEqual([
    expect.stringContaining(
      `${userInfo().username}  take_down_job  user ${employer.id}  job ${job.id}  "Verlangt`,
    ),
    expect.stringContaining(`report ${id}  "upheld"`),
  ]);
  expect((await employer.ok('GET /me/export')).operatorActions).toMatchObject([{ kind: 'take_down_job' }]);

  await expect(admin(server, 'resolve', id, 'dismissed')).rejects.toThrow('no open report');
  await expect(admin(server, 'take-down', job.id, '--reason', 'Again')).rejects.toThrow('already taken down');
});

test('a suspended employer is locked out and leaves nobody waiting, and gets their jobs back when restored', async () => {
  const { seeker, employer } = await newMatch(server);
  await applyTo(seeker, await postJob(employer));
  const openJob = await postJob(employer);
  const { device } = await addPasskey(employer);

  await admin(server, 'suspend', ` ${employer.email.toUpperCase()} `, '--reason', 'Asked for bank details');
  expect((await mailTo(employer, 'Your account is suspended')).text).toContain(
    'Reason: Asked for bank details',
  );
  expect(await employer.call('GET /me')).toMatchObject({ status: 401 });
  await expect(signIn(server, 'employer', employer.email)).rejects.toThrow(/403.*account_suspended/);
  expect(await signInWithPasskey(server, device)).toMatchObject({ code: 'account_suspended' });
  expect(await seeker.items('/applications')).toMatchObject([{ status: 'closed' }, { status: 'matched' }]);
  expect(await seeker.items('/conversations')).toMatchObject([{ active: false }]);
  expect(await seeker.items('/jobs/suggested')).toEqual([]);
  expect(await swipe(seeker, openJob, 'right')).toMatchObject({ code: 'job_not_open' });

  await admin(server, 'restore', employer.id, '--reason', 'Our mistake');
  await mailTo(employer, 'Your account is restored');
  expect(await employer.call('GET /me')).toMatchObject({ status: 401 });
  expect(await signInWithPasskey(server, device)).toMatchObject({ status: 200 });
  expect(await seeker.items('/jobs/suggested')).toMatchObject([{ id: openJob.id }]);
});

test("a suspended seeker leaves the employer's list, and can still have their data sent and erased", async () => {
  const { seeker, employer, job } = await newApplication(server, { profile: { firstName: 'Quirin' } });
  await admin(server, 'suspend', seeker.id, '--reason', 'Quirin, you insulted others');
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toEqual([]);

  const file = join(tmpdir(), `${randomUUID()}.json`);
  onTestFinished(() => rm(file));
  await admin(server, 'export', seeker.email, file);
  expect(JSON.parse(await readFile(file, 'utf8')).profile).toEqual(seeker.profile);

  await admin(server, 'erase', seeker.email, '--for-good');
  expect(await tablesHolding(server, 'Quirin')).toEqual([]);
  expect(await admin(server, 'log', '--limit', '3')).toMatch(/^.*suspend.*\n.*export.*\n.*erase.*$/);
});

test('a command that cannot apply says why and records nothing', async () => {
  const log = await admin(server, 'log');
  const { id } = await newSeeker(server);
  await expect(admin(server, 'report', id)).rejects.toThrow('There is no report');
  await expect(admin(server, 'take-down', id, '--reason', 'Fake')).rejects.toThrow('There is no job');
  await expect(admin(server, 'suspend', 'no@kannwas.example', '--reason', 'Spam')).rejects.toThrow(
    'There is no account',
  );
  await expect(admin(server, 'restore', id, '--reason', 'Sorry')).rejects.toThrow('not suspended');
  expect(await admin(server, 'log')).toBe(log);
});

test("the operator sets a company's limit of open jobs", async () => {
  const { seeker, employer } = await newApplication(server);
  const postAnother = () => employer.call('POST /jobs', aJob());

  await admin(server, 'allow-jobs', employer.email, '1');
  expect(await postAnother()).toMatchObject({ code: 'too_many_open_jobs' });
  await admin(server, 'allow-jobs', employer.id, '5000');
  expect((await postAnother()).body).toMatchObject({ status: 'open' });

  expect(await admin(server, 'log')).toContain(`allow_jobs  user ${employer.id}  "5000"`);
  await expect(admin(server, 'allow-jobs', seeker.id, '5')).rejects.toThrow('no company');
});
