import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { applyTo, newEmployer, newMatch, newSeeker, postJob, say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { exportAccount } from './export-account';
import { newBusyMatch } from './testing/busy-match';

const server = testServer();

test.each(['seeker', 'employer'])("the %s's export holds all that they have entered", async (role) => {
  const match = await newBusyMatch(server);
  const response = await fetch(`${server.url}/me/export`, {
    headers: { authorization: `Bearer ${match[role].token}` },
  });
  const file = await response.text();
  expect(response.headers.get('content-disposition')).toBe('attachment; filename=kannwas-data.json');
  expect(file).toMatch(/^\{\n {2}"user": \{\n/);
  for (const trace of match.traces[role]) expect(file).toContain(String(trace));
  expect(JSON.parse(file)).toMatchObject({
    conversations: [{ messages: [{ body: match.question }, { body: match.answer }] }],
    sessions: [{}],
    passkeys: [{ name: 'My phone' }],
  });
  expect(file).not.toMatch(/publicKey|credentialId|challenge|sessionId|Hash/);
});

test("an employer's export holds the logo, and no seeker's address, position, skills or score", async () => {
  const { employer, seeker, logoUrl } = await newBusyMatch(server);
  const { logo, ...data } = await employer.ok('GET /me/export');
  expect(logo).toBe(
    `data:image/webp;base64,${(await server.nobody.ok(`GET ${logoUrl}`)).toString('base64')}`,
  );
  expect(data.applications).toHaveLength(2);
  const { lat, placeLabel } = seeker.profile;
  for (const hidden of [seeker.email, lat, placeLabel, 'packing', 'score', 'radiusKm'])
    expect(JSON.stringify(data)).not.toContain(String(hidden));
});

test("a report and a block are in their maker's export, and leave no sign in the other side's", async () => {
  const { employer, seeker, conversationId } = await newBusyMatch(server);
  await seeker.ok('POST /reports', { conversationId, reason: 'abuse', note: 'Rude' });
  await seeker.ok('POST /blocks', { conversationId });
  expect(await seeker.ok('GET /me/export')).toMatchObject({
    reports: [{ reason: 'abuse', note: 'Rude' }],
    blocks: [{ name: employer.company.name }],
  });
  expect(await employer.ok('GET /me/export')).toMatchObject({ reports: [], blocks: [], operatorActions: [] });
});

test('an export misses no row and repeats none, however many share a time', async () => {
  const [seeker, employer] = [await newSeeker(server), await newEmployer(server)];
  const jobIds = [];
  for (let number = 0; number < 101; number++) {
    const job = await postJob(employer, { title: `Packer ${number}` });
    await applyTo(seeker, job);
    jobIds.push(job.id);
  }
  await employer.ok(`DELETE /jobs/${jobIds[0]}`);
  await server.rows('update jobs set created_at = now() where id = any($1)', [jobIds]);

  const [ofSeeker, ofEmployer] = [await seeker.ok('GET /me/export'), await employer.ok('GET /me/export')];
  expect(ofEmployer.jobs.map(({ id }) => id)).toEqual(jobIds.sort());
  for (const list of [ofSeeker.applications, ofSeeker.swipes, ofEmployer.applications])
    expect(list.map(({ jobId }) => jobId).sort()).toEqual(jobIds);
});

test('an export reads no further ahead than its reader, and holds no connection meanwhile', async () => {
  const { seeker, conversationId } = await newMatch(server);
  for (let count = 0; count < 100; count++) await say(seeker, conversationId, 'word '.repeat(400));
  const stream = await exportAccount(server.ctx.db, seeker);
  await once(stream, 'readable');
  await expect.poll(() => stream.readableLength).toBeGreaterThanOrEqual(stream.readableHighWaterMark);
  await expect.poll(() => server.ctx.pool.totalCount - server.ctx.pool.idleCount).toBe(0);

  await say(seeker, conversationId, 'Written while the reader waited');
  expect((await json(stream)).conversations[0].messages).toHaveLength(101);
});

test('a user gets five exports an hour', async () => {
  const [eager, other] = [await newEmployer(server), await newEmployer(server)];
  const answers = await Promise.all(Array.from({ length: 12 }, () => eager.call('GET /me/export')));
  const refused = { status: 429, body: { error: { retryAfterSeconds: expect.closeTo(3600, -2) } } };
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject(Array(7).fill(refused));
  expect(await other.call('GET /me/export')).toMatchObject({ status: 200 });
});

test('an export that breaks off fails, and does not pass for a whole file', async () => {
  const seeker = await newSeeker(server);
  await server.rows('alter table moderation_actions rename to away');
  onTestFinished(() => server.rows('alter table away rename to moderation_actions'));
  await expect(seeker.call('GET /me/export')).rejects.toThrow(TypeError);
  expect(await seeker.call('GET /me')).toMatchObject({ status: 200 });
});

test.each(['seeker', 'employer'])('the %s can export and delete before onboarding', async (role) => {
  const user = await signIn(server, role);
  expect(await user.ok('GET /me/export')).toMatchObject({ user: { email: user.email }, applications: [] });
  expect(await user.call('DELETE /me')).toMatchObject({ status: 204 });
});
