import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { lockCaller } from '@/server/features/account/lock-users';
import { acceptInvitation } from '@/server/features/colleagues/invitations';
import { handCompanyOver, removeMember } from '@/server/features/colleagues/membership';
import { invite } from '@/server/features/colleagues/testing/invite';
import { newMember } from '@/server/features/members/testing/new-member';
import { admin } from '@/server/features/moderation/testing/admin';
import { createLogger } from '@/server/log';
import { letTimePass } from '@/server/testing/background';
import { tablesHolding } from '@/server/testing/database-dump';
import { newEmployer, newMatch, newSeeker, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { newBusyMatch } from './testing/busy-match';

const server = testServer();

/** Leaves what a restored backup does: the change's lines in a log of errors only, and the data as it was. */
async function changeAndRestore(change) {
  const lines = [];
  const log = createLogger('error', { write: (line) => lines.push(line) });
  const changing = transact({ ...server.ctx, log }, async (tx) => {
    await change({ ...tx, afterCommit: (effect) => effect() });
    throw new Error('Restored');
  });
  await expect(changing).rejects.toThrow('Restored');
  return lines.join('');
}

const eraseAndRestore = (user, heir?) =>
  changeAndRestore(async (tx) => {
    if (heir) await handCompanyOver(tx, user.id, heir.id);
    await eraseAccount(tx, await lockCaller(tx, user.id));
  });

async function logFile(text) {
  const folder = await mkdtemp(join(tmpdir(), 'kannwas-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'server.log'), text);
  return join(folder, 'server.log');
}

test('one command repeats the erasures of a log, and their bars end when they would have', async () => {
  const { seeker, employer, traces } = await newBusyMatch(server);
  const bystander = await newSeeker(server);
  const fromJournal = `Jan 07 09:00:00 host kannwas[1]: ${await eraseAndRestore(seeker)}`;
  const fromDocker = JSON.stringify({ log: await eraseAndRestore(employer) });
  expect(fromJournal).not.toContain(seeker.email);
  const files = [await logFile(`{"userId":"${bystander.id}"}\n${fromJournal}`), await logFile(fromDocker)];
  server.advance({ days: 29 });

  expect(await admin(server, 'repeat-erasures', ...files)).toMatch(/in the log: 2.*erased again: 2/);
  for (const trace of Object.values(traces).flat()) expect(await tablesHolding(server, trace)).toEqual([]);
  expect(await bystander.call('GET /me')).toMatchObject({ status: 200 });
  await expect(signIn(server, 'seeker', seeker.email)).rejects.toThrow('account_deleted');

  server.advance({ days: 1 });
  const afresh = await signIn(server, 'seeker', seeker.email);
  expect(await admin(server, 'repeat-erasures', ...files)).toContain('erased again: 0');
  expect(await afresh.call('GET /me')).toMatchObject({ status: 200 });
});

test('a company that was handed over since the backup outlives its former owner again', async () => {
  const { employer, job } = await newMatch(server);
  const heir = await newMember(server, employer);
  const file = await logFile(await eraseAndRestore(employer, heir));

  expect(await admin(server, 'repeat-erasures', file)).toContain('erased again: 1');
  expect(await admin(server, 'repeat-erasures', file)).toContain('erased again: 0');
  expect(await heir.items('/me/company/members')).toMatchObject([{ userId: heir.id, isOwner: true }]);
  expect(await heir.items('/jobs')).toMatchObject([{ id: job.id, status: 'open' }]);
});

const repeatFrom = async (log) => admin(server, 'repeat-erasures', await logFile(log));
const teamOf = async (user) => (await user.items('/me/company/members')).map(({ userId }) => userId);

async function joined(owner, user?) {
  const member = user ?? (await signIn(server, 'employer'));
  await member.ok(`POST /invitations/${(await invite(owner, member)).id}/accept`);
  return member;
}

test('a member who was removed since the backup is removed again, and sees no applicant', async () => {
  const { employer, job } = await newMatch(server);
  const member = await joined(employer);
  const log = JSON.stringify({
    log: await changeAndRestore((tx) => removeMember(tx, employer.id, member.id)),
  });
  expect(await member.call(`GET /jobs/${job.id}/applicants`)).toMatchObject({ status: 200 });

  expect(await repeatFrom(log)).toContain('removed again: 1');
  expect(await repeatFrom(log)).toContain('removed again: 0');
  expect(await member.call(`GET /jobs/${job.id}/applicants`)).toMatchObject({ status: 401 });
  expect(await teamOf(employer)).toEqual([employer.id]);
});

test('so is an owner who handed the company over and was then removed', async () => {
  const owner = await newEmployer(server);
  const heir = await joined(owner);
  await repeatFrom(
    await changeAndRestore(async (tx) => {
      await handCompanyOver(tx, owner.id, heir.id);
      await removeMember(tx, heir.id, owner.id);
    }),
  );
  expect(await heir.items('/me/company/members')).toMatchObject([{ userId: heir.id, isOwner: true }]);
});

test('someone who joined and was removed since the backup cannot use their invitation again', async () => {
  const [owner, member] = [await newEmployer(server), await signIn(server, 'employer')];
  const { id } = await invite(owner, member);
  await repeatFrom(
    await changeAndRestore(async (tx) => {
      await acceptInvitation(tx, member.id, id);
      await removeMember(tx, owner.id, member.id);
    }),
  );
  expect(await member.items('/me/invitations')).toEqual([]);
});

test('a member who was taken back before the backup stays', async () => {
  const owner = await newEmployer(server);
  const { id, email } = await joined(owner);
  await owner.ok(`DELETE /me/company/members/${id}`);
  server.advance({ minutes: 2 });
  await joined(owner, await signIn(server, 'employer', email));

  expect(await repeatFrom(server.logLines.join('\n'))).toMatch(/in the log: 1. Members removed again: 0/);
  expect(await teamOf(owner)).toContain(id);
});

test("an erasure reaches the server's log, whether the user or the operator made it", async () => {
  const [own, onRequest] = [await newSeeker(server), await newSeeker(server)];
  await own.ok('DELETE /me');
  const terminal = { ctx: { ...server.ctx, log: createLogger('info', { write: () => {} }) } };
  await admin(terminal, 'erase', onRequest.email, '--for-good');
  await letTimePass(server, { seconds: 1 });
  expect(server.logLines.map((line) => JSON.parse(line).erasedUserId)).toEqual(
    expect.arrayContaining([own.id, onRequest.id]),
  );
});

test('a log that is not there is named', async () => {
  await expect(admin(server, 'repeat-erasures', 'missing.log')).rejects.toThrow('missing.log');
});
