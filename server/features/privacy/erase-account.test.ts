import { expect, test } from 'vitest';
import { signInWithPasskey } from '@/server/features/passkeys/testing/authenticator';
import { tablesHolding } from '@/server/testing/database-dump';
import {
  aJob,
  aProfile,
  newApplication,
  newMatch,
  newSeeker,
  postJob,
  say,
  signIn,
  swipe,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { purgeExpired } from './purge';
import { newBusyMatch } from './testing/busy-match';

const server = testServer();
const SIDES = [
  ['seeker', 'employer'],
  ['employer', 'seeker'],
];

test.each(SIDES)(
  'a dump of the database holds nothing that a deleted %s entered',
  async (role, otherRole) => {
    const match = await newBusyMatch(server);
    const { [role]: user, conversationId } = match;
    // Too long for a NOTIFY, so it passes through the table of attachments.
    const longText = `Long words of a ${role}`;
    await say(user, conversationId, longText + '🙂'.repeat(1970));
    await expect.poll(() => tablesHolding(server, longText)).toContain('socket_io_attachments');
    await match[otherRole].ok('POST /blocks', { conversationId });
    const traces = [...match.traces[role], longText, (await user.ok('GET /me')).authId];
    for (const trace of traces) expect(await tablesHolding(server, trace), trace).not.toEqual([]);

    await user.ok('DELETE /me');

    for (const trace of traces) expect(await tablesHolding(server, trace), trace).toEqual([]);
    expect(await tablesHolding(server, user.id)).toEqual(['conversations', 'messages', 'users']);
  },
);

test.each(SIDES)('a deleted %s leaves the %s an ended chat with "Deleted user"', async (role, otherRole) => {
  const { [role]: user, [otherRole]: other, conversationId, question, answer } = await newBusyMatch(server);
  const socket = await other.connect();
  await user.ok('DELETE /me');

  await expect.poll(() => socket.received('conversation:ended')).toEqual([{ conversationId }]);
  expect(socket.received('data:stale')).toContainEqual({ topic: 'applications' });
  expect(await other.items('/conversations')).toMatchObject([
    {
      active: false,
      jobTitle: 'Warehouse worker',
      counterpart: { name: 'Deleted user', deleted: true, logoUrl: null },
    },
  ]);
  const shown = (author, body) =>
    author === role ? { body: 'Deleted user', erased: true } : { body, erased: false };
  expect(await other.items(`/conversations/${conversationId}/messages`)).toMatchObject([
    { ...shown('employer', question), interview: null },
    { ...shown('seeker', answer), interview: null },
  ]);
  expect(await say(other, conversationId, 'Hello?')).toMatchObject({ error: { code: 'conversation_ended' } });
});

test("a deleted seeker's applications leave the employer's lists", async () => {
  const { seeker, employer, job, pendingId } = await newBusyMatch(server);
  await seeker.ok('DELETE /me');
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toEqual([]);
  expect(await employer.call(`GET /seekers/${seeker.id}`)).toMatchObject({ status: 403 });
  expect(await tablesHolding(server, pendingId)).toEqual([]);
});

test("a deleted employer's jobs close, those who wait are told, and company and logo go", async () => {
  const { seeker, employer, job, logoUrl } = await newBusyMatch(server);
  await employer.ok('DELETE /me');
  expect(await seeker.items('/applications')).toMatchObject([
    { status: 'closed', jobTitle: 'Packer', companyName: 'Deleted user', jobViewable: false },
    { status: 'matched', jobTitle: 'Warehouse worker' },
  ]);
  expect(server.push.sent.slice(-2)).toMatchObject(
    ['job_closed', 'interview_cancelled'].map((kind) => ({ userId: seeker.id, payload: { kind } })),
  );
  expect(await server.nobody.call(`GET ${logoUrl}`)).toMatchObject({ status: 403 });
  expect(await swipe(await newSeeker(server), job, 'right')).toMatchObject({ code: 'job_not_open' });
  await expect.poll(() => tablesHolding(server, employer.company.id)).toEqual([]);
});

test.each(SIDES)(
  'a chat and its job title go once the %s and then the %s are deleted',
  async (first, second) => {
    const title = `Left first by the ${first}`;
    const match = await newMatch(server, { job: { title } });
    await say(match.seeker, match.conversationId, 'Hello');
    await match[first].ok('DELETE /me');
    await match[second].ok('DELETE /me');
    expect(await tablesHolding(server, match.conversationId)).toEqual([]);
    expect(await tablesHolding(server, title)).toEqual([]);
  },
);

test('requests that race two deletions leave nothing behind', async () => {
  for (let round = 0; round < 4; round++) {
    const { seeker, employer, applicationId } = await newApplication(server);
    const nextJob = await postJob(employer);
    const calls = [
      () => employer.call(`POST /applications/${applicationId}/accept`),
      () => seeker.call('DELETE /me'),
      () => swipe(seeker, nextJob, 'right'),
      () => employer.call('POST /jobs', aJob({ description: 'Posted in the very last moment.' })),
      () => employer.call('DELETE /me'),
      () => seeker.call('PUT /me/profile', aProfile()),
      () => seeker.call('PUT /push-tokens', { token: 'late', platform: 'ios' }),
    ];
    const answers = await Promise.all(
      [...calls.slice(round), ...calls.slice(0, round)].map((call) => call()),
    );
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    // A request that was let in just before can still be counted, for its minute.
    server.advance({ minutes: 1 });
    await purgeExpired(server.ctx);
    expect(await tablesHolding(server, seeker.id)).toEqual(['users']);
    expect(await tablesHolding(server, employer.id)).toEqual(['users']);
    expect(await tablesHolding(server, 'very last moment')).toEqual([]);
  }
});

test('every way in closes at once, and the address can register afresh after 30 days', async () => {
  const { seeker, devices } = await newBusyMatch(server);
  const otherPhone = await signIn(server, 'seeker', seeker.email);
  const socket = await otherPhone.connect();
  await seeker.ok('DELETE /me');

  await expect.poll(() => socket.connected).toBe(false);
  expect(await otherPhone.call('GET /me')).toMatchObject({ status: 401 });
  expect(await signInWithPasskey(server, devices.seeker)).toMatchObject({ code: 'passkey_unknown' });
  server.advance({ days: 29, hours: 23 });
  await expect(signIn(server, 'seeker', seeker.email)).rejects.toThrow(
    /403.*account_deleted.*"retryAfterSeconds":3[56]\d\d\b/,
  );

  server.advance({ hours: 1 });
  const afresh = await signIn(server, 'employer', seeker.email);
  expect(afresh.id).not.toBe(seeker.id);
  expect(await afresh.items('/conversations')).toEqual([]);
});

test.each(SIDES)('a %s without onboarding can start again at once, as %s', async (role, otherRole) => {
  const mistaken = await signIn(server, role);
  await mistaken.ok('DELETE /me');
  expect(await signIn(server, otherRole, mistaken.email)).toMatchObject({ role: otherRole });
});
