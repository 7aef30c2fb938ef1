import { expect, onTestFinished, test } from 'vitest';
import { allDelivered, pushesTo, pushKindsTo } from '@/server/testing/events';
import {
  applyTo,
  newApplication,
  newMatch,
  newSeeker,
  postJob,
  say,
  signIn,
  swipe,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test('each event is pushed once to the other side, without a token, however often it is repeated', async () => {
  const { seeker, employer, job, applicationId, conversationId } = await newMatch(server);
  const [declining, closing, leaving] = await Promise.all([1, 2, 3].map(() => postJob(employer)));
  const declined = await applyTo(seeker, declining);
  const withdrawn = await applyTo(seeker, leaving);

  for (let round = 0; round < 2; round++) {
    await swipe(seeker, closing, 'right', 'one swipe');
    await applyTo(seeker, job);
    await employer.ok(`POST /applications/${applicationId}/accept`);
    await employer.ok(`POST /applications/${declined}/decline`);
    await employer.ok(`PATCH /jobs/${closing.id}`, { status: 'closed' });
    await seeker.ok(`POST /applications/${withdrawn}/withdraw`);
    await say(employer, conversationId, 'Hello', { clientId: 'one message' });
  }

  expect(pushKindsTo(server, employer)).toEqual(Array(4).fill('application'));
  expect(pushKindsTo(server, seeker)).toEqual(['match', 'decline', 'job_closed', 'message']);
});

test('a push says where to go, and holds no name and no message text', async () => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  await say(seeker, conversationId, 'A private matter');
  const about = { jobId: job.id, jobTitle: job.title };
  expect(pushesTo(server, employer)).toEqual([
    { kind: 'application', ...about, conversationId: null },
    { kind: 'message', ...about, conversationId },
  ]);
  expect(pushesTo(server, seeker)).toEqual([{ kind: 'match', ...about, conversationId }]);
});

test('a push that fails fails no request, and the event is still in the app', async () => {
  server.push.failing = true;
  onTestFinished(() => void (server.push.failing = false));
  const { seeker, employer, conversationId } = await newMatch(server);

  expect(await say(employer, conversationId, 'Hello')).toMatchObject({ message: { seq: 1 } });
  expect(pushKindsTo(server, seeker)).toEqual(['match', 'message']);
  expect(await seeker.ok('GET /me/badges')).toEqual({ unreadMessages: 1, applications: 1 });
});

test.each([
  ['notifyMessages', 'application'],
  ['notifyApplications', 'message'],
])('with %s off, only the %s is pushed', async (toggle, kind) => {
  const { seeker, employer, job, conversationId } = await newMatch(server);
  await employer.ok('PATCH /me', { [toggle]: false });
  await say(seeker, conversationId, 'Hello');
  await applyTo(await newSeeker(server), job);
  expect(pushKindsTo(server, employer).slice(1)).toEqual([kind]);
});

test('a push shows on the devices that have registered, and on no other', async () => {
  const { seeker, employer, applicationId } = await newApplication(server);
  const tablet = await signIn(server, 'seeker', seeker.email);
  const laptop = await signIn(server, 'seeker', seeker.email);
  const devices = [seeker, tablet, laptop, employer];
  for (const device of devices)
    await device.ok('PUT /push-tokens', { token: 'installation', platform: 'android' });
  await laptop.ok('DELETE /push-tokens');
  const sockets = await Promise.all(devices.map((device) => device.connect()));

  await employer.ok(`POST /applications/${applicationId}/accept`);

  await expect.poll(() => sockets[0].received('push:show')).toMatchObject([{ kind: 'match' }]);
  await allDelivered(server, ...sockets);
  expect(sockets.map((socket) => socket.received('push:show').length)).toEqual([1, 1, 0, 0]);
});

test('signing out removes the push token', async () => {
  const seeker = await newSeeker(server);
  const tokens = () => server.rows('select token from push_tokens where user_id = $1', [seeker.id]);
  await seeker.ok('PUT /push-tokens', { token: 'old', platform: 'ios' });
  await seeker.ok('PUT /push-tokens', { token: 'new', platform: 'ios' });
  expect(await tokens()).toEqual([{ token: 'new' }]);
  await seeker.ok('POST /auth/sign-out');
  expect(await tokens()).toEqual([]);
});
