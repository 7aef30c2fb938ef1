import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, test } from 'vitest';
import { stageOf, stageOfChat, STAGES } from '@/domain/application-stage';
import { OTHER_ROLE, ROLES } from '@/domain/vocabulary';
import { admin } from '@/server/features/moderation/testing/admin';
import { mailDigest } from '@/server/features/notifications/digest';
import { allDelivered, pushKindsTo } from '@/server/testing/events';
import { uploadLogo } from '@/server/testing/images';
import { aCompany, aProfile, newApplication, newMatch, say } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const setJob = (status) => (scene) => scene.employer.ok(`PATCH /jobs/${scene.job.id}`, { status });
const answer = (role, verb) => (scene) =>
  scene[role].call(`POST /applications/${scene.applicationId}/${verb}`);
const endMatch = (scene, role) => scene[role].call(`POST /conversations/${scene.conversationId}/end`);
const block = (scene, role) => scene[role].call('POST /blocks', { targetUserId: scene[OTHER_ROLE[role]].id });

async function acceptAndWrite(scene, time?) {
  const { conversationId } = (await answer('employer', 'accept')(scene)).body;
  scene.conversationId = conversationId;
  await say(scene.employer, conversationId, 'When?', {
    interview: time && { step: 'proposal', times: [time], place: 'Gate 2' },
  });
}

/** Leaves each side one unread message. With a time, those two agree on an interview. */
async function match(scene, time?) {
  await acceptAndWrite(scene, time);
  await say(scene.seeker, scene.conversationId, 'Then', {
    interview: time && { step: 'choice', proposalSeq: 1, time },
  });
}

const agree = (scene) => match(scene, addDays(server.now(), 3).toISOString());

/** The seeker has read of it, and then each side writes again. */
async function hire(scene) {
  await match(scene);
  const { seeker, employer, conversationId } = scene;
  await employer.ok(`POST /conversations/${conversationId}/outcome`, { outcome: 'hired' });
  await seeker.emit('message:read', { conversationId, upTo: 3 });
  await mailTo(seeker);
  await say(employer, conversationId, 'Welcome');
}

/** How to get there, and the stage that it is. */
const STATES = {
  pending: [() => {}, 'pending'],
  paused: [setJob('draft'), 'paused'],
  matched: [acceptAndWrite, 'matched'],
  chatting: [match, 'matched'],
  'interview ahead': [agree, 'interview'],
  'interview over': [
    (scene) =>
      match(scene, addMinutes(server.now(), 1).toISOString()).then(() => server.advance({ minutes: 2 })),
    'interview',
  ],
  hired: [hire, 'hired'],
  ended: [(scene) => match(scene).then(() => endMatch(scene, 'employer')), 'ended'],
  'interview cancelled': [
    (scene) => agree(scene).then(() => endMatch(scene, 'employer')),
    'interview_cancelled',
  ],
  declined: [answer('employer', 'decline'), 'declined'],
  withdrawn: [answer('seeker', 'withdraw'), 'withdrawn'],
  closed: [setJob('closed'), 'closed'],
};

const suspend = (scene, role) => admin(server, 'suspend', scene[role].id, '--reason', 'Abuse');
const erase = (scene, role) => scene[role].ok('DELETE /me');

/** Who does it, how, what a pending application becomes, and whether it ends a match. */
const ENDINGS = {
  withdrawal: ['seeker', answer('seeker', 'withdraw'), 'withdrawn', false],
  decline: ['employer', answer('employer', 'decline'), 'declined', false],
  'closing the job': ['employer', setJob('closed'), 'closed', false],
  'deleting the job': [
    'employer',
    ({ employer, job }) => employer.ok(`DELETE /jobs/${job.id}`),
    'closed',
    false,
  ],
  "the seeker's End match": ['seeker', endMatch, null, true],
  "the employer's End match": ['employer', endMatch, null, true],
  "the seeker's block": ['seeker', block, 'withdrawn', true],
  "the employer's block": ['employer', block, 'declined', true],
  "the seeker's suspension": ['seeker', suspend, 'withdrawn', true],
  "the employer's suspension": ['employer', suspend, 'closed', true],
  "the seeker's deletion": ['seeker', erase, 'withdrawn', true],
  "the employer's deletion": ['employer', erase, 'closed', true],
};

/** After these the employer has no row for the applicant. */
const UNLISTING = ["the employer's block", "the seeker's deletion", 'deleting the job'];

const MAIL_OF_NEWS = {
  matched: 'You have a match',
  declined: 'An answer to your application',
  closed: 'Your application has ended',
};

async function mailTo(user) {
  server.advance({ minutes: 3 });
  await mailDigest(server.ctx, { userId: user.id });
  return server.mail.sent.find(
    ({ to, oneClickUnsubscribeUrl }) => to === user.email && oneClickUnsubscribeUrl,
  );
}

/** All that one side is shown and sent. */
async function viewOf(scene, role) {
  const { [role]: user, seeker, job } = scene;
  const [row] = await user
    .items(role === 'seeker' ? '/applications' : `/jobs/${job.id}/applicants`)
    .catch(() => []);
  const [chat] = await user.items('/conversations');
  return {
    row: row && stageOf(row),
    chat: chat && stageOfChat(chat),
    readsProfile: (await user.call(`GET /seekers/${seeker.id}`)).status === 200,
    badges: await user.ok('GET /me/badges'),
    mail: ((await mailTo(user))?.text.match(/^.*(?=: Warehouse worker$)/gm) ?? []).sort(),
  };
}

function expectedView(state, ending, role) {
  const [, before] = STATES[state];
  const [leaver, act, pendingBecomes, endsMatch] = ENDINGS[ending];
  const isWaiting = (stage) => stage === 'pending' || stage === 'paused';
  const isMatch = (stage) => ['matched', 'interview', 'hired'].includes(stage);
  let stage = isWaiting(before) ? (pendingBecomes ?? before) : before;
  if (isMatch(before) && endsMatch) stage = state === 'interview ahead' ? 'interview_cancelled' : 'ended';

  const hasChat = isMatch(stage) || stage === 'ended' || stage === 'interview_cancelled';
  const wasWrittenTo = hasChat && (role === 'seeker' || state !== 'matched');
  const knowsOfMatch = stage === 'matched' && state !== 'matched';
  const blocked = act === block && role === leaver;
  const endedIt = role === (isMatch(before) ? leaver : 'employer');
  const inChat = [
    wasWrittenTo && !blocked && act !== suspend && act !== erase && 'New message',
    stage === 'interview_cancelled' && !endedIt && !blocked && 'Interview cancelled',
  ].filter(Boolean);
  const news = role === 'seeker' ? MAIL_OF_NEWS[stage] : isWaiting(stage) && 'New application';
  const unlisted = role === 'employer' && (stage === 'withdrawn' || UNLISTING.includes(ending));
  return {
    row: unlisted ? undefined : stage,
    chat: hasChat ? stage : undefined,
    readsProfile: role === 'employer' && (isWaiting(stage) || isMatch(stage)),
    badges: { unreadMessages: inChat.length, applications: news ? 1 : 0 },
    mail: [...inChat, !knowsOfMatch && news].filter(Boolean).sort(),
  };
}

async function sceneIn(state) {
  const scene = await newApplication(server);
  await STATES[state][0](scene);
  return scene;
}

test('every stage is among the states that are tried', () => {
  expect(new Set(Object.values(STATES).map(([, stage]) => stage))).toEqual(new Set(Object.keys(STAGES)));
});

describe.each(Object.keys(STATES))(
  'from "%s", both sides see, count and are mailed what holds after',
  (state) => {
    test.each(Object.keys(ENDINGS))('%s', async (ending) => {
      const [leaver, act] = ENDINGS[ending];
      const scene = await sceneIn(state);
      await act(scene, leaver);
      for (const role of act === suspend || act === erase ? [OTHER_ROLE[leaver]] : ROLES) {
        expect(await viewOf(scene, role), role).toEqual(expectedView(state, ending, role));
        scene[role].disconnect();
      }
    });
  },
);

test.each(ROLES)("the %s's block sends the other side just what End match does", async (role) => {
  const told = [];
  for (const act of [endMatch, block]) {
    const scene = await sceneIn('interview ahead');
    const other = scene[OTHER_ROLE[role]];
    const events = [];
    const socket = await other.connect();
    await allDelivered(server, socket);
    socket.onAny((name) => events.push(name));
    await act(scene, role);
    await act(scene, role);
    await allDelivered(server, socket);
    socket.disconnect();
    const lists = [
      await other.items('/conversations'),
      await other.items(role === 'seeker' ? `/jobs/${scene.job.id}/applicants` : '/applications'),
    ];
    const idsAndTimes = /[0-9a-f-]{36}|\d{4}-[\d-]+T[\d:.]+Z/g;
    told.push([events, pushKindsTo(server, other), JSON.stringify(lists).replace(idsAndTimes, '')]);
  }
  expect(told[1]).toEqual(told[0]);
  expect(told[0][0]).toEqual(['conversation:ended', 'marker']);
});

describe('a cancelled interview', () => {
  test('is pushed once, and is the subject of the mail whatever else is new', async () => {
    const { seeker } = await sceneIn('interview cancelled');
    expect(pushKindsTo(server, seeker)).toEqual(['match', 'message', 'interview_cancelled']);
    expect(await mailTo(seeker)).toMatchObject({ subject: 'Interview cancelled: Warehouse worker' });
  });

  test('counts as unread even when every message was read, until the chat is looked at', async () => {
    const scene = await sceneIn('interview ahead');
    const { seeker, conversationId } = scene;
    await seeker.emit('message:read', { conversationId, upTo: 2 });
    await endMatch(scene, 'employer');
    expect(await seeker.ok('GET /me/badges')).toMatchObject({ unreadMessages: 1 });

    await seeker.emit('message:read', { conversationId, upTo: 2 });
    expect(await viewOf(scene, 'seeker')).toMatchObject({ badges: { unreadMessages: 0 }, mail: [] });
  });
});

test.each(['pending', 'matched', 'declined'])(
  'no new name, title or logo reaches the other side after a block of a %s application',
  async (state) => {
    const scene = await sceneIn(state);
    const { seeker, employer, job } = scene;
    await block(scene, 'seeker');
    await employer.ok('PUT /me/company', aCompany({ name: 'A threat' }));
    await employer.ok(`PATCH /jobs/${job.id}`, { title: 'A threat' });
    await uploadLogo(employer);
    await seeker.ok('PUT /me/profile', aProfile({ firstName: 'A threat' }));

    const shown = [
      ...(await Promise.all(['/applications', '/conversations', '/blocks'].map(seeker.items))),
      ...(await Promise.all([`/jobs/${job.id}/applicants`, '/conversations'].map(employer.items))),
      (await seeker.call(`GET /jobs/${job.id}/detail`)).body,
      await mailTo(seeker),
    ];
    expect(JSON.stringify(shown)).not.toMatch(/threat|logos/);
    expect(shown[0]).toMatchObject([
      { companyName: 'Auenlager GmbH', jobTitle: job.title, jobViewable: false },
    ]);
  },
);

test('an ended chat can be removed from one list, and stays in the export and for the other side', async () => {
  const scene = await newMatch(server);
  const { seeker, employer, conversationId } = scene;
  await say(employer, conversationId, 'Last words');
  expect(await seeker.call(`DELETE /conversations/${conversationId}`)).toMatchObject({ status: 403 });
  await endMatch(scene, 'employer');

  await seeker.ok(`DELETE /conversations/${conversationId}`);

  expect(await viewOf(scene, 'seeker')).toMatchObject({
    chat: undefined,
    badges: { unreadMessages: 0 },
    mail: [],
  });
  expect(await employer.items('/conversations')).toMatchObject([{ id: conversationId, removed: false }]);
  expect(JSON.stringify(await seeker.ok('GET /me/export'))).toContain('Last words');
});

test('an application stands through a pause, with its job readable, and stays closed after a reopening', async () => {
  const scene = await newApplication(server);
  const { seeker, job } = scene;
  const socket = await seeker.connect();
  for (const [status, stage] of [
    ['draft', 'paused'],
    ['open', 'pending'],
    ['closed', 'closed'],
    ['open', 'closed'],
  ]) {
    await setJob(status)(scene);
    const [row] = await seeker.items('/applications');
    const { application } = await seeker.ok(`GET /jobs/${job.id}/detail`);
    expect([stageOf(row), stageOf(application), row.jobViewable]).toEqual([stage, stage, true]);
  }
  await allDelivered(server, socket);
  expect(socket.received('data:stale')).toEqual([{ topic: 'applications' }, { topic: 'applications' }]);
});
