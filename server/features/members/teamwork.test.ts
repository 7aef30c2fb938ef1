import { expect, test } from 'vitest';
import { admin } from '@/server/features/moderation/testing/admin';
import { letTimePass } from '@/server/testing/background';
import { allDelivered, pushKindsTo } from '@/server/testing/events';
import {
  applyTo,
  newApplication,
  newEmployer,
  newSeeker,
  postJob,
  say,
  swipe,
} from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { transact } from '@/server/transaction';
import { handWorkOver } from './hand-over';
import { newMember } from './testing/new-member';

const server = testServer();

async function newTeam() {
  const scene = await newApplication(server);
  return { ...scene, owner: scene.employer, member: await newMember(server, scene.employer) };
}

async function newMembersChat() {
  const team = await newTeam();
  const { conversationId } = await team.member.ok(`POST /applications/${team.applicationId}/accept`);
  return { ...team, conversationId, chat: `/conversations/${conversationId}` };
}

async function subjectsTo(user) {
  await letTimePass(server, { minutes: 20 });
  return server.mail.sent
    .filter((mail) => mail.to === user.email && mail.oneClickUnsubscribeUrl)
    .map(({ subject }) => subject);
}

test("colleagues see each other's jobs and answers live, and only the responsible one is pushed and mailed", async () => {
  const owner = await newEmployer(server);
  const member = await newMember(server, owner);
  const socket = await owner.connect();
  const job = await postJob(member);
  expect(await owner.ok(`GET /jobs/${job.id}/responsible`)).toEqual({ userId: member.id });

  const id = await applyTo(await newSeeker(server), job);
  expect([await subjectsTo(member), await subjectsTo(owner)]).toEqual([
    [`New application: ${job.title}`],
    [],
  ]);
  expect(await member.items('/me/unseen')).toMatchObject([{ kind: 'application' }]);
  expect(await owner.items('/me/unseen')).toEqual([]);
  await member.ok(`POST /applications/${id}/decline`);
  await allDelivered(server, socket);
  expect(socket.received('data:stale')).toContainEqual({ topic: 'jobs' });
  expect(socket.received('application:update')).toMatchObject([
    { status: 'pending' },
    { status: 'declined' },
  ]);

  await member.ok(`PUT /jobs/${job.id}/responsible`, { userId: owner.id });
  await applyTo(await newSeeker(server), job);
  expect([pushKindsTo(server, member), pushKindsTo(server, owner)]).toEqual([
    ['application'],
    ['application'],
  ]);
});

test('of two colleagues who accept at once, one gets the chat and the other is told that it is too late', async () => {
  const { owner, member, applicationId } = await newTeam();
  const answers = await Promise.all(
    [owner, member].map((each) => each.call(`POST /applications/${applicationId}/accept`)),
  );
  const chats = await Promise.all([owner, member].map((each) => each.items('/conversations')));
  expect(answers.map(({ status }, index) => [status, chats[index].length]).sort()).toEqual([
    [200, 1],
    [409, 0],
  ]);
});

test('a chat that is handed over shows it to the seeker, leaves the one who had it, and keeps its read marks', async () => {
  const { seeker, owner, member, conversationId, chat } = await newMembersChat();
  await say(member, conversationId, 'Hello');
  await say(seeker, conversationId, 'Hi');
  for (const { id: userId } of [seeker, await newEmployer(server)])
    expect(await member.call(`POST ${chat}/hand-over`, { userId })).toMatchObject({ status: 403 });

  await member.ok(`POST ${chat}/hand-over`, { userId: owner.id });

  expect(await say(member, conversationId, 'Still me')).toMatchObject({ error: { code: 'forbidden' } });
  expect([await subjectsTo(owner), await subjectsTo(member)]).toEqual([
    ['A chat was handed to you: Warehouse worker'],
    [],
  ]);
  expect(await seeker.ok(`GET ${chat}`)).toMatchObject({
    active: true,
    counterpart: { name: 'Auenlager GmbH', deleted: false },
    lastMessage: { event: 'handed_over' },
  });
  await owner.emit('message:read', { conversationId, upTo: 3 });
  expect(await owner.ok('GET /me/badges')).toMatchObject({ unreadMessages: 0 });
  expect((await owner.items(`${chat}/messages`)).map(({ readAt }) => readAt !== null)).toEqual([
    false,
    true,
    false,
  ]);
});

test("a leaving member's jobs and chats go to the owner", async () => {
  const { owner, member, conversationId } = await newMembersChat();
  const job = await postJob(member);
  await transact(server.ctx, (tx) => handWorkOver(tx, member.id, owner.id));
  expect(await owner.ok(`GET /jobs/${job.id}/responsible`)).toEqual({ userId: owner.id });
  expect(await owner.items('/conversations')).toMatchObject([
    { id: conversationId, active: true, unreadCount: 1 },
  ]);
  expect(await member.items('/conversations')).toEqual([]);
});

test.each(['seeker', 'owner', 'member'])(
  "the %s's block stands between the seeker and the whole company",
  async (who) => {
    const team = await newMembersChat();
    const { seeker, owner, member, job, chat } = team;
    const subject = who === 'seeker' ? { jobId: job.id } : { targetUserId: seeker.id };
    const block = await team[who].ok('POST /blocks', subject);

    expect(await member.ok(`GET ${chat}`)).toMatchObject({ active: false });
    const another = await postJob(member);
    expect(await swipe(seeker, another, 'right')).toMatchObject({ code: 'job_not_open' });
    for (const each of [owner, member])
      expect(await each.items('/blocks')).toEqual(who === 'seeker' ? [] : [block]);
    await (who === 'seeker' ? seeker : member).ok(`DELETE /blocks/${block.id}`);
    expect(await swipe(seeker, another, 'right')).toMatchObject({ status: 200 });
  },
);

test("a report holds all of the seeker's chats with the company, and says which colleague wrote what", async () => {
  const { seeker, owner, member, conversationId, chat } = await newMembersChat();
  const successor = await newMember(server, owner);
  const second = await owner.ok(`POST /applications/${await applyTo(seeker, await postJob(owner))}/accept`);
  await say(owner, second.conversationId, 'Do as my colleague says');
  await say(member, conversationId, 'Send me your passport');
  await member.ok(`POST ${chat}/hand-over`, { userId: successor.id });

  const { id } = await seeker.ok('POST /reports', { conversationId, reason: 'fake' });
  const shown = await admin(server, 'report', id);
  expect(shown).toContain(`colleague ${member.id}: Send me your passport`);
  expect(shown).toContain(`colleague ${owner.id}: Do as my colleague says`);
  expect(shown).toContain(`member, the owner is ${owner.id}`);
});

test('the filter does not report a colleague for reopening a job that it has reported', async () => {
  const { owner, member } = await newTeam();
  const { id } = await postJob(owner, { description: 'You pay a registration fee on your first day.' });
  for (const status of ['draft', 'open']) await member.ok(`PATCH /jobs/${id}`, { status });
  expect(await server.rows('select target_user_id as id from reports where job_id = $1', [id])).toEqual([
    { id: owner.id },
  ]);
});

test('a change to many jobs has colleagues reload their list once', async () => {
  const { owner, member, job } = await newTeam();
  const jobIds = [job.id, (await postJob(owner)).id];
  const socket = await member.connect();
  await owner.ok('PATCH /jobs', { jobIds, status: 'closed' });
  await allDelivered(server, socket);
  expect(socket.received('data:stale')).toEqual([{ topic: 'jobs' }]);
});

test("the operator can allow more jobs by a member's address", async () => {
  const { owner, member } = await newTeam();
  await admin(server, 'allow-jobs', member.email, '2000');
  expect((await owner.ok('GET /me')).company).toMatchObject({ openJobLimit: 2000 });
});

test("a seeker's deletion reaches the lists of the whole team", async () => {
  const { seeker, owner, member } = await newTeam();
  const sockets = [await owner.connect(), await member.connect()];
  await seeker.ok('DELETE /me');
  await allDelivered(server, ...sockets);
  for (const socket of sockets)
    expect(socket.received('data:stale')).toContainEqual({ topic: 'applications' });
});
