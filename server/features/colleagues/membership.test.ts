import { expect, test } from 'vitest';
import { admin } from '@/server/features/moderation/testing/admin';
import { letTimePass } from '@/server/testing/background';
import { tablesHolding } from '@/server/testing/database-dump';
import { aCompany, applyTo, newEmployer, newSeeker, postJob, say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { newMember } from '@/server/features/members/testing/new-member';
import { invite } from './testing/invite';

const server = testServer();
const FORBIDDEN = { status: 403 };

/** A member who has posted a job and is in a chat about it. */
async function newTeam() {
  const [owner, seeker] = [await newEmployer(server), await newSeeker(server)];
  const member = await newMember(server, owner);
  const job = await postJob(member);
  const { conversationId } = await member.ok(`POST /applications/${await applyTo(seeker, job)}/accept`);
  const words = `Words of ${member.id.replace(/\d/g, 'x')}`;
  await say(member, conversationId, words);
  return { owner, member, seeker, job, conversationId, words };
}

async function subjectsTo({ email }) {
  await letTimePass(server, { seconds: 1 });
  return server.mail.sent.filter(({ to }) => to === email).map(({ subject }) => subject);
}

const again = ({ email }) => signIn(server, 'employer', email);

test('a removed member loses all access at once, and the owner carries their chat on', async () => {
  const { owner, member, job, conversationId } = await newTeam();
  const socket = await member.connect();
  const removal = `DELETE /me/company/members/${member.id}`;
  expect(await (await newMember(server, owner)).call(removal)).toMatchObject(FORBIDDEN);
  expect(await owner.call(`DELETE /me/company/members/${owner.id}`)).toMatchObject(FORBIDDEN);
  await owner.ok(removal);

  await expect.poll(() => socket.connected).toBe(false);
  expect(await member.call('GET /jobs')).toMatchObject({ status: 401 });
  expect(await subjectsTo(member)).toContain('You are no longer in the team');
  const removed = await again(member);
  expect(await removed.ok('GET /me/export')).toMatchObject({ company: null, jobs: [], conversations: [] });
  for (const path of [`/jobs/${job.id}`, `/conversations/${conversationId}/messages`])
    expect(await removed.call(`GET ${path}`)).toMatchObject(FORBIDDEN);
  expect(await say(owner, conversationId, 'I am taking over')).toHaveProperty('message');
});

test('an invitation from before their removal does not let a member back in', async () => {
  const { owner, member } = await newTeam();
  const { id } = await invite(owner, member);
  await owner.ok(`DELETE /me/company/members/${member.id}`);
  expect(await (await again(member)).call(`POST /invitations/${id}/accept`)).toMatchObject(FORBIDDEN);
});

test("an applicant of whom a removed member was not yet mailed is in the owner's mail", async () => {
  const { owner, member } = await newTeam();
  await applyTo(await newSeeker(server), await postJob(member, { title: 'Packer' }));
  await owner.ok(`DELETE /me/company/members/${member.id}`);
  await letTimePass(server, { minutes: 20 });
  const mails = server.mail.sent.filter(({ text }) => text.includes('New application: Packer'));
  expect(mails.map(({ to }) => to)).toEqual([owner.email]);
});

test("both sides' devices hear at once when someone who had their chat before is deleted", async () => {
  const { owner, member, seeker, conversationId } = await newTeam();
  await member.ok(`POST /conversations/${conversationId}/hand-over`, { userId: owner.id });
  const sockets = [await seeker.connect(), await owner.connect()];
  await member.ok('DELETE /me');
  for (const socket of sockets)
    await expect.poll(() => socket.received('data:stale')).toContainEqual({ topic: 'applications' });
});

test("a removed member's own messages are in their export and go with their deletion", async () => {
  const { owner, member, words } = await newTeam();
  await owner.ok(`DELETE /me/company/members/${member.id}`);
  const removed = await again(member);
  expect((await removed.ok('GET /me/export')).messagesInHandedOverChats).toMatchObject([{ body: words }]);
  await removed.ok('DELETE /me');
  expect(await tablesHolding(server, words)).toEqual([]);
});

test("a member's deletion erases their messages and leaves the company and its chat", async () => {
  const { owner, member, seeker, job, conversationId, words } = await newTeam();
  await invite(await newEmployer(server), member);
  await member.ok('DELETE /me');
  for (const trace of [words, member.email]) expect(await tablesHolding(server, trace)).toEqual([]);
  expect(await owner.ok(`GET /jobs/${job.id}`)).toMatchObject({ status: 'open' });
  expect(await seeker.items('/conversations')).toMatchObject([
    { active: true, counterpart: { name: 'Auenlager GmbH' } },
  ]);
  expect(await say(owner, conversationId, 'I am taking over')).toHaveProperty('message');
});

test("an owner's deletion takes the company along, and the members are told", async () => {
  const { owner, member, seeker } = await newTeam();
  await owner.ok('DELETE /me');
  expect(await seeker.items('/conversations')).toMatchObject([
    { active: false, counterpart: { deleted: true }, lastMessage: { event: null } },
  ]);
  expect(await subjectsTo(member)).toContain('Your company was deleted on Kannwas');
  expect(await (await again(member)).ok('GET /me')).toMatchObject({ company: null });
});

test('an owner who hands over keeps their jobs, and the company and its blocks outlive them', async () => {
  const { owner, member: heir, job } = await newTeam();
  const [ownJob, pest] = [await postJob(owner, { title: 'Packer' }), await newSeeker(server)];
  await applyTo(pest, job);
  await owner.ok('POST /blocks', { targetUserId: pest.id });
  expect(await heir.call('PUT /me/company/owner', { userId: heir.id })).toMatchObject(FORBIDDEN);
  expect(await owner.call('PUT /me/company/owner', { userId: pest.id })).toMatchObject(FORBIDDEN);

  await owner.ok('PUT /me/company/owner', { userId: heir.id });
  expect(await owner.call('PUT /me/company', aCompany())).toMatchObject(FORBIDDEN);
  await applyTo(await newSeeker(server), ownJob);
  await expect
    .poll(() => server.push.sent.at(-1))
    .toMatchObject({ userId: owner.id, payload: { jobId: ownJob.id } });

  await owner.ok('DELETE /me');
  expect(await heir.ok('PUT /me/company', aCompany())).toMatchObject({ id: owner.company.id });
  expect(await heir.items('/jobs')).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  expect(await pest.call(`GET /jobs/${ownJob.id}/detail`)).toMatchObject(FORBIDDEN);
});

test('suspending a member spares the company, and suspending the owner locks out all of it', async () => {
  const { owner, member, job, conversationId } = await newTeam();
  const [colleague, visitor] = [await newMember(server, owner), await newSeeker(server)];
  const measure = (name, { email }) => admin(server, name, email, '--reason', 'Checked');
  const jobPage = () => visitor.call(`GET /jobs/${job.id}/detail`);

  await measure('suspend', member);
  expect(await member.call('GET /me')).toMatchObject({ status: 401 });
  expect(await jobPage()).toMatchObject({ status: 200 });
  expect(await say(owner, conversationId, 'I am taking over')).toHaveProperty('message');

  await measure('suspend', owner);
  expect(await jobPage()).toMatchObject(FORBIDDEN);
  await expect(again(colleague)).rejects.toThrow('account_suspended');
  await expect(measure('restore', colleague)).rejects.toThrow('Restore its owner');

  server.advance({ minutes: 1 });
  await measure('restore', owner);
  expect(await jobPage()).toMatchObject({ status: 200 });
  expect(await again(colleague)).toMatchObject({ id: colleague.id });
  await expect(again(member)).rejects.toThrow('account_suspended');
});
