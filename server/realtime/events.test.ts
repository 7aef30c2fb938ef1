import { expect, test } from 'vitest';
import { Refusal } from '@/server/errors';
import { allDelivered } from '@/server/testing/events';
import { applyTo, newApplication, newSeeker, postJob, say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { transact } from '@/server/transaction';

const server = testServer();

test("events reach all of both sides' devices, and not another applicant to the same job", async () => {
  const { employer, job, seeker: rival } = await newApplication(server);
  const seeker = await newSeeker(server);
  const devices = [seeker, employer];
  for (const { role, email } of [seeker, employer]) devices.push(await signIn(server, role, email));
  const sockets = await Promise.all(devices.map((device) => device.connect()));
  const rivalSocket = await rival.connect();
  const overheard = [];
  rivalSocket.onAny((name) => overheard.push(name));

  const { conversationId } = await employer.ok(`POST /applications/${await applyTo(seeker, job)}/accept`);
  const { message } = await say(employer, conversationId, 'Hello');
  await seeker.emit('message:read', { conversationId, upTo: 1 });
  await seeker.ok(`POST /conversations/${conversationId}/end`);
  await allDelivered(server, rivalSocket, ...sockets);

  for (const { received } of sockets) {
    expect(received('application:update')).toMatchObject([
      { status: 'pending' },
      { status: 'matched', conversationId },
    ]);
    expect(received('message:new')).toEqual([message]);
    expect(received('message:read')).toMatchObject([{ conversationId, upTo: 1, readerId: seeker.id }]);
    expect(received('conversation:ended')).toEqual([{ conversationId }]);
  }
  expect(overheard).toEqual(['marker']);
});

test("a change on one device marks that data as stale on the user's others", async () => {
  const { employer, seeker } = await newApplication(server);
  const laptop = await (await signIn(server, 'employer', employer.email)).connect();
  const seekerSocket = await seeker.connect();

  await postJob(employer);
  await employer.ok('PATCH /me', { locale: 'de' });
  await allDelivered(server, laptop, seekerSocket);

  expect(laptop.received('data:stale')).toEqual([{ topic: 'jobs' }, { topic: 'account' }]);
  expect(seekerSocket.received('data:stale')).toEqual([]);
});

test('an event goes out after the commit, and never after a rollback', async () => {
  const seeker = await newSeeker(server);
  const socket = await seeker.connect();

  const refused = transact(server.ctx, async ({ emit }) => {
    emit([seeker.id], 'data:stale', { topic: 'jobs' });
    throw new Refusal('forbidden');
  });
  await expect(refused).rejects.toBeInstanceOf(Refusal);
  await transact(server.ctx, async ({ emit }) => {
    emit([seeker.id], 'data:stale', { topic: 'account' });
    await allDelivered(server, socket);
    expect(socket.received('data:stale')).toEqual([]);
  });

  await expect.poll(() => socket.received('data:stale')).toEqual([{ topic: 'account' }]);
});
