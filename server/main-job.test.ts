import { expect, test } from 'vitest';
import { applyTo, LEIPZIG, newEmployer, newSeeker, northOf, postJob, say } from './testing/people';
import { testServer } from './testing/test-server';

const server = testServer();

test('a job is posted, found, applied to, accepted and talked about', async () => {
  const employer = await newEmployer(server);
  const job = await postJob(employer, northOf(LEIPZIG, 10));
  const seeker = await newSeeker(server);
  expect(await seeker.items('/jobs/suggested')).toMatchObject([{ id: job.id, score: 96, distanceKm: 10 }]);
  expect(await seeker.ok(`GET /jobs/${job.id}/detail`)).toMatchObject({
    score: 96,
    open: true,
    application: null,
  });
  expect(await seeker.ok('GET /me/opportunities')).toEqual({ skills: [], areas: [] });

  const applicationId = await applyTo(seeker, job);
  expect(await employer.items('/jobs')).toMatchObject([{ id: job.id, newApplicants: 1 }]);
  expect(await employer.items(`/jobs/${job.id}/applicants`)).toMatchObject([
    { id: applicationId, firstName: 'Mira' },
  ]);
  expect(server.push.sent).toMatchObject([{ userId: employer.id, payload: { kind: 'application' } }]);

  const { conversationId } = await employer.ok(`POST /applications/${applicationId}/accept`);
  expect(await seeker.items('/applications')).toMatchObject([{ status: 'matched', conversationId }]);

  const socket = await seeker.connect();
  const { message } = await say(employer, conversationId, 'When can you start?');
  await expect.poll(() => socket.received('message:new')).toEqual([message]);
  expect(await seeker.ok('GET /me/badges')).toEqual({ unreadMessages: 1, applications: 1 });

  await seeker.emit('message:read', { conversationId, upTo: message.seq });
  expect(await employer.items('/conversations')).toMatchObject([
    { counterpart: { name: 'Mira' }, lastMessage: { body: 'When can you start?' }, counterpartReadUpTo: 1 },
  ]);
  expect(await seeker.ok(`POST /conversations/${conversationId}/end`)).toMatchObject({ active: false });
});
