import { addHours } from 'date-fns/addHours';
import { expect, test } from 'vitest';
import { stageOf } from '@/domain/application-stage';
import { OTHER_ROLE, ROLES } from '@/domain/vocabulary';
import { letTimePass } from '@/server/testing/background';
import { pushKindsTo } from '@/server/testing/events';
import { applyTo, newMatch, newSeeker, say } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { promptAboutInterviews } from './interview-prompts';

const server = testServer();
const inHours = (hours) => addHours(server.now(), hours).toISOString();

/** Both sides have read all of it. */
async function newInterview(hours = 72) {
  const match = await newMatch(server);
  const { seeker, employer, job, conversationId } = match;
  const time = inHours(hours);
  const step = (user, interview) => say(user, conversationId, 'Interview', { interview });
  await step(employer, { step: 'proposal', times: [time], place: 'Gate 2' });
  await step(seeker, { step: 'choice', proposalSeq: 1, time });
  for (const user of [seeker, employer]) await user.emit('message:read', { conversationId, upTo: 2 });
  const shown = async () =>
    (
      await Promise.all([
        seeker.items('/applications'),
        employer.items(`/jobs/${job.id}/applicants`),
        seeker.items('/conversations'),
        employer.items('/conversations'),
      ])
    ).flat();
  const shownTimes = async () => [...new Set((await shown()).map(({ interviewAt }) => interviewAt))];
  return { ...match, time, step, shown, shownTimes };
}

async function lastSubjectTo(user) {
  await letTimePass(server, { minutes: 20 });
  return server.mail.sent.findLast((mail) => mail.to === user.email && mail.oneClickUnsubscribeUrl)?.subject;
}

async function promptsAfter(hours, user) {
  server.advance({ hours });
  await Promise.all([promptAboutInterviews(server.ctx), promptAboutInterviews(server.ctx)]);
  return pushKindsTo(server, user).filter((kind) => /interview_(reminder|outcome)/.test(kind));
}

test.each(ROLES)(
  'the %s moves an interview, and the old time holds until the other side agrees',
  async (role) => {
    const { [role]: user, [OTHER_ROLE[role]]: other, time, step, shownTimes } = await newInterview();
    const later = `${server.now().getFullYear() + 1}-06-01T08:00:00.000Z`;
    await step(user, { step: 'proposal', times: [later], place: 'Gate 3' });
    expect(await shownTimes()).toEqual([time]);
    expect(await lastSubjectTo(other)).toBe('A request to move the interview: Warehouse worker');

    const choice = { step: 'choice', proposalSeq: 3, time: later };
    expect(await step(user, choice)).toMatchObject({ error: { code: 'invalid_input' } });
    await step(other, choice);
    expect(await shownTimes()).toEqual([later]);
    expect(await lastSubjectTo(user)).toMatch(/^Interview moved to \w+,? 1 Jun, 10:00: /);
    expect(await step(user, { step: 'cancellation', time })).toMatchObject({
      error: { code: 'interview_outdated' },
    });
  },
);

test.each(ROLES)(
  'the %s cancels: the other side is mailed, nobody is reminded, and the match goes on',
  async (role) => {
    const { [role]: user, [OTHER_ROLE[role]]: other, time, step, shown, shownTimes } = await newInterview();
    await step(user, { step: 'cancellation', time });
    expect(await shownTimes()).toEqual([null]);
    expect(stageOf((await shown())[0])).toBe('matched');
    expect(await lastSubjectTo(other)).toBe('Interview cancelled: Warehouse worker');
    expect(await promptsAfter(60, other)).toEqual([]);
  },
);

test('both are reminded once the day before, and the employer is asked afterwards until they answer', async () => {
  const { seeker, employer, conversationId, shownTimes } = await newInterview();
  expect(await promptsAfter(47, seeker)).toEqual([]);
  expect(await promptsAfter(1, seeker)).toEqual(['interview_reminder']);
  for (const user of [seeker, employer])
    expect(await lastSubjectTo(user)).toMatch(/^Your interview on .*\d\d:\d\d: /);

  expect(await promptsAfter(26, employer)).toEqual(['interview_reminder', 'interview_outcome']);
  expect(await lastSubjectTo(employer)).toBe('Tell us how the interview went: Warehouse worker');
  expect(await promptsAfter(26, seeker)).toEqual(['interview_reminder']);
  await employer.ok(`POST /conversations/${conversationId}/outcome`, { outcome: 'undecided' });
  expect(await shownTimes()).toEqual([null]);
});

test('there is no reminder of a time that was agreed hours before, or whose match has ended', async () => {
  const [soon, ended] = [await newInterview(5), await newInterview(25)];
  await ended.seeker.ok(`POST /conversations/${ended.conversationId}/end`);
  expect([await promptsAfter(2, soon.seeker), await promptsAfter(30, ended.employer)]).toEqual([[], []]);
});

test('"Hired" reaches the seeker once, and closing the job as filled tells those who wait why', async () => {
  const { seeker, employer, job, conversationId, shown } = await newInterview(1);
  const other = await newSeeker(server);
  await applyTo(other, job);
  server.advance({ hours: 2 });
  for (let tries = 0; tries < 2; tries++)
    await employer.ok(`POST /conversations/${conversationId}/outcome`, { outcome: 'hired' });
  expect(await employer.ok(`POST /jobs/${job.id}/filled`)).toMatchObject({ status: 'closed' });

  const [own] = await shown();
  expect([own.status, stageOf(own)]).toEqual(['matched', 'hired']);
  expect(await seeker.items('/conversations')).toMatchObject([
    { active: true, unreadCount: 1, lastMessage: { event: 'hired' } },
  ]);
  expect(await lastSubjectTo(seeker)).toBe('You are hired: Warehouse worker');
  expect(await other.items('/applications')).toMatchObject([
    { status: 'closed', declineReason: 'position_filled' },
  ]);
  expect(await promptsAfter(3, employer)).toEqual([]);
});
