import { expect, test } from 'vitest';
import { admin } from '@/server/features/moderation/testing/admin';
import { aCompany, newEmployer, newSeeker, postJob } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const SCAM = 'Du nimmst Pakete zu Hause an und leitest sie weiter.';
const reportsAbout = (user) =>
  server.rows('select * from reports where target_user_id = $1 order by created_at', [user.id]);

test('a scam is published all the same, and only the operator hears of it', async () => {
  const employer = await newEmployer(server);
  await postJob(employer);
  const job = await postJob(employer, { description: SCAM });
  expect(job.status).toBe('open');

  const [report, ...others] = await reportsAbout(employer);
  expect(others).toEqual([]);
  expect(report).toMatchObject({ reporter_id: null, reason: 'fake', job_id: job.id });
  expect(await admin(server, 'reports')).toContain(
    `job ${job.id}  user ${employer.id}  by the content filter`,
  );
  expect(await admin(server, 'report', report.id)).toMatch(
    /the content filter.*forwarding parcels.*Du nimmst Pakete/s,
  );
  await expect
    .poll(() => server.mail.sent.filter(({ text }) => text.includes(report.id)))
    .toMatchObject([{ to: server.ctx.config.operator.email }]);
  expect((await employer.ok('GET /me/export')).reports).toEqual([]);
});

test('a draft is reported when it opens, and an honest job when it is rewritten', async () => {
  const employer = await newEmployer(server);
  const draft = await postJob(employer, { description: SCAM, status: 'draft' });
  const honest = await postJob(employer);
  expect(await reportsAbout(employer)).toEqual([]);

  await employer.ok(`PATCH /jobs/${draft.id}`, { status: 'open' });
  await employer.ok(`PATCH /jobs/${honest.id}`, { payText: 'Nur gegen Vorkasse' });
  expect(await reportsAbout(employer)).toMatchObject([{ job_id: draft.id }, { job_id: honest.id }]);
});

test("a company's text and a first name are read too", async () => {
  const employer = await newEmployer(server, { description: 'Keine Ausländer!' });
  const seeker = await newSeeker(server, { firstName: 'Arschloch' });
  for (const user of [employer, seeker])
    expect(await reportsAbout(user)).toMatchObject([{ reason: 'abuse', job_id: null }]);
});

test.each([
  ['dismissed', 1],
  ['upheld', 2],
])('words that were %s make %i report(s), however often they are saved', async (outcome, count) => {
  const employer = await newEmployer(server, { description: SCAM });
  const saveAgain = () => employer.ok('PUT /me/company', aCompany({ description: `Neu! ${SCAM}` }));
  await saveAgain();
  await admin(server, 'resolve', (await reportsAbout(employer))[0].id, outcome);
  await saveAgain();
  await saveAgain();
  expect(await reportsAbout(employer)).toHaveLength(count);
});

test('one user cannot flood the operator', async () => {
  const employer = await newEmployer(server);
  for (let euros = 1; euros <= 12; euros++)
    await employer.ok('PUT /me/company', aCompany({ description: `Zahle ${euros} Euro Kaution` }));
  expect(await reportsAbout(employer)).toHaveLength(10);
});
