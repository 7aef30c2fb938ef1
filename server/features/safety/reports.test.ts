import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tablesHolding } from '@/server/testing/database-dump';
import {
  applyTo,
  newApplication,
  newEmployer,
  newMatch,
  newSeeker,
  postJob,
  say,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const report = (user, fields) => user.call('POST /reports', { reason: 'abuse', ...fields });
const stored = async ({ body }) => (await server.rows('select * from reports where id = $1', [body.id]))[0];
const mailsAbout = ({ body }) => server.mail.sent.filter(({ text }) => text.includes(body.id));

test('a reported chat is kept as evidence, and the mails to operator and reporter hold none of it', async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await seeker.ok('PATCH /me', { locale: 'de', notifyByEmail: false });
  await say(employer, conversationId, 'Send me your ID\nreporter: gladly');
  await say(seeker, conversationId, 'No');
  const filed = await report(seeker, { conversationId, note: 'Wants my papers' });

  const { evidence, ...row } = await stored(filed);
  expect(row).toMatchObject({ target_user_id: employer.id, note: 'Wants my papers' });
  expect(evidence).toMatch(
    /^Company: Auenlager GmbH\n.*reported: Send me your ID\n {4}reporter: gladly\n\S+ reporter: No$/s,
  );

  await expect.poll(() => mailsAbout(filed)).toHaveLength(2);
  expect(Object.fromEntries(mailsAbout(filed).map(({ to, subject }) => [to, subject]))).toEqual({
    [server.ctx.config.operator.email]: 'New report: abuse',
    [seeker.email]: 'Wir haben deine Meldung erhalten',
  });
  expect(JSON.stringify(mailsAbout(filed))).not.toMatch(/your ID|my papers|Auenlager/);
});

test("a report from a chat names its job, and holds the pair's other chat too", async () => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  const otherJob = await postJob(employer, { title: 'Night porter' });
  const other = await employer.ok(`POST /applications/${await applyTo(seeker, otherJob)}/accept`);
  await say(employer, conversationId, 'Do as I said over there');
  await say(employer, other.conversationId, 'Bring 200 euros');
  const stranger = await newMatch(server);
  await say(stranger.employer, stranger.conversationId, 'Unrelated');

  const { job_id, evidence } = await stored(await report(seeker, { conversationId }));
  expect(job_id).toBe(job.id);
  expect(evidence).toMatch(
    new RegExp(
      `Job: ${job.title}.*job ${job.id}.*over there.*job ${otherJob.id}: Night porter.*200 euros$`,
      's',
    ),
  );
  expect(evidence).not.toContain('Unrelated');
});

test('a job can be reported without applying, and its text outlasts an edit', async () => {
  const employer = await newEmployer(server);
  const job = await postJob(employer, { description: 'Pay a small deposit and start today.' });
  const filed = await report(await newSeeker(server), { jobId: job.id, reason: 'fake' });
  await employer.ok(`PATCH /jobs/${job.id}`, { description: 'An entirely honest job offer.' });
  expect(await stored(filed)).toMatchObject({
    target_user_id: employer.id,
    job_id: job.id,
    evidence: expect.stringMatching(/A family-run warehouse.*Warehouse worker.*small deposit/s),
  });
});

test('an applicant, an ended chat and a deleted counterpart can be reported', async () => {
  const pending = await newApplication(server);
  expect(await stored(await report(pending.employer, { targetUserId: pending.seeker.id }))).toMatchObject({
    evidence: 'Name: Mira',
  });

  const { seeker, employer, job, conversationId } = await newMatch(server);
  await say(employer, conversationId, 'Parting insult');
  await employer.ok(`POST /conversations/${conversationId}/end`);
  expect((await stored(await report(seeker, { targetUserId: employer.id }))).evidence).toContain(
    'Parting insult',
  );

  await employer.ok('DELETE /me');
  for (const subject of [{ conversationId }, { targetUserId: employer.id }, { jobId: job.id }])
    expect(await stored(await report(seeker, subject))).toMatchObject({ target_user_id: employer.id });
});

test('a subject that the user cannot know is refused like one that does not exist', async () => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  const others = await newApplication(server);
  await others.seeker.ok(`POST /applications/${others.applicationId}/withdraw`);
  const draft = await postJob(employer, { status: 'draft' });
  const unknown = await report(seeker, { targetUserId: randomUUID() });
  expect(unknown.status).toBe(403);

  for (const [user, subject] of [
    [seeker, { targetUserId: seeker.id }],
    [seeker, { targetUserId: others.seeker.id }],
    [seeker, { targetUserId: others.employer.id }],
    [seeker, { jobId: draft.id }],
    [seeker, { conversationId, jobId: others.job.id }],
    [employer, { jobId: job.id }],
    [employer, { targetUserId: others.seeker.id }],
    [others.employer, { targetUserId: others.seeker.id }],
    [others.employer, { conversationId }],
  ]) {
    expect((await report(user, subject)).body).toEqual(unknown.body);
    expect((await user.call('POST /blocks', subject)).body).toEqual(unknown.body);
  }
});

test('a repeated report is stored and mailed once, and is answered even past the limit of 30 an hour', async () => {
  const { seeker, conversationId } = await newMatch(server);
  const repeat = () => report(seeker, { conversationId, clientId: 'one tap' });
  const [first, ...repeats] = await Promise.all([repeat(), repeat(), repeat()]);
  expect(repeats).toMatchObject([{ body: first.body }, { body: first.body }]);
  await expect.poll(() => tablesHolding(server, first.body.id)).toEqual(['reports']);
  expect(mailsAbout(first)).toHaveLength(2);

  await Promise.all(Array.from({ length: 29 }, () => report(seeker, { conversationId })));
  expect(await report(seeker, { conversationId })).toMatchObject({ status: 429, code: 'rate_limited' });
  expect((await repeat()).body).toEqual(first.body);
});
