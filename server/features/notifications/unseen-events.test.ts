import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { letTimePass } from '@/server/testing/background';
import { applyTo, newApplication, newMatch, newSeeker, say } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const unseenOf = (user) => user.items('/me/unseen');
const kindsOf = async (user) => (await unseenOf(user)).map(({ kind }) => kind);

test("a job's new applicants are one event, which outlasts its mail and ends when they are seen", async () => {
  const { seeker, employer, job, applicationId } = await newApplication(server);
  const [first] = await unseenOf(employer);
  const secondId = await applyTo(await newSeeker(server), job);
  await letTimePass(server, { minutes: 5 });

  const events = await unseenOf(employer);
  expect(events).toEqual([
    { kind: 'application', jobId: job.id, jobTitle: job.title, conversationId: null, at: expect.any(String) },
  ]);
  expect(events[0].at > first.at).toBe(true);
  expect(await unseenOf(seeker)).toEqual([]);

  await employer.ok(`POST /jobs/${job.id}/applicants/seen`, { applicationIds: [applicationId, secondId] });
  expect(await unseenOf(employer)).toEqual([]);
});

test('a match and its messages come newest first, without their text, until they are read', async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await say(employer, conversationId, 'Private words');
  expect(await unseenOf(seeker)).toMatchObject([
    { kind: 'message', conversationId },
    { kind: 'match', conversationId },
  ]);
  expect(JSON.stringify(await unseenOf(seeker))).not.toContain('Private');
  expect(await unseenOf(employer)).toEqual([]);

  await seeker.emit('message:read', { conversationId, upTo: 1 });
  expect(await kindsOf(seeker)).not.toContain('message');
});

test.each([
  ['notifyMessages', ['match']],
  ['notifyApplications', ['message']],
  ['notifyByEmail', ['message', 'match']],
])('with %s off, %j remain', async (setting, kinds) => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await seeker.ok('PATCH /me', { [setting]: false });
  await say(employer, conversationId, 'Hello');
  expect(await kindsOf(seeker)).toEqual(kinds);
});

test('a cancelled interview is newer than the messages before it', async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const time = addDays(server.now(), 3).toISOString();
  await say(employer, conversationId, 'When?', {
    interview: { step: 'proposal', times: [time], place: 'Gate' },
  });
  await say(seeker, conversationId, 'Then', { interview: { step: 'choice', proposalSeq: 1, time } });
  const [before] = await unseenOf(employer);

  await seeker.ok(`POST /conversations/${conversationId}/end`);
  const [after] = await unseenOf(employer);
  expect([after.kind, after.at > before.at]).toEqual(['interview_cancelled', true]);
});
