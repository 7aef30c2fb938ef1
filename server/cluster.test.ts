import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newMember } from './features/members/testing/new-member';
import { newAddress, newApplication, newMatch, newSeeker, say, swipe } from './testing/people';
import { testCluster, via } from './testing/test-cluster';

const cluster = testCluster();

/** Stalls whoever needs the table, so that something is surely under way when the fault comes. */
async function blockTable(table) {
  const client = await cluster.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${table} in exclusive mode`);
  const stalled = () =>
    cluster.rows(
      `select from pg_locks where relation = $1::regclass and not granted
    and database = (select oid from pg_database where datname = current_database())`,
      [table],
    );
  return {
    untilStalled: (count) => expect.poll(stalled).toHaveLength(count),
    unblock: () => client.query('rollback'),
  };
}

describe('two processes behave as one', () => {
  test('events cross over, also those too large for a NOTIFY', async () => {
    const { seeker, employer, applicationId } = await newApplication(cluster.a);
    await seeker.ok('PUT /push-tokens', { token: 'installation', platform: 'ios' });
    const socket = await via(cluster.b, seeker).connect();

    const { conversationId } = await employer.ok(`POST /applications/${applicationId}/accept`);
    const short = await say(employer, conversationId, 'Hello');
    const long = await say(employer, conversationId, '🚚'.repeat(2000));

    await expect.poll(() => socket.received('message:new')).toEqual([short.message, long.message]);
    await expect.poll(() => socket.received('push:show')).toHaveLength(3);
    expect(socket.received('application:update')).toContainEqual(expect.objectContaining({ conversationId }));
  });

  test('a sign-out on one ends the session and its socket on the other', async () => {
    const seeker = await newSeeker(cluster.a);
    const elsewhere = via(cluster.b, seeker);
    const socket = await elsewhere.connect();

    await seeker.ok('POST /auth/sign-out');

    expect(await elsewhere.call('GET /me')).toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a member who is removed on one loses chat and socket on the other, and the seeker there is told', async () => {
    const { seeker, employer: owner, applicationId } = await newApplication(cluster.a);
    const member = await newMember({ ...cluster.b, rows: cluster.rows }, owner);
    const { conversationId } = await member.ok(`POST /applications/${applicationId}/accept`);
    const [socket, seekerSocket] = [await member.connect(), await via(cluster.b, seeker).connect()];

    await owner.ok(`DELETE /me/company/members/${member.id}`);
    await say(seeker, conversationId, 'Still there?');

    expect(await member.call(`GET /conversations/${conversationId}/messages`)).toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
    await expect
      .poll(() => seekerSocket.received('message:new'))
      .toMatchObject([{ event: 'handed_over' }, { body: 'Still there?' }]);
    expect(socket.received('message:new')).toEqual([]);
  });

  test('fifty wrong codes at once get five tries in all', async () => {
    const { a, b } = cluster;
    const email = newAddress();
    await a.nobody.ok('POST /auth/code', { email });
    const code = await a.codeFor(email);
    const verify = (node, guess) =>
      node.nobody.call('POST /auth/verify', { email, code: guess, role: 'seeker' });

    const wrong = code === '000000' ? '000001' : '000000';
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, index) => verify(index % 2 ? a : b, wrong)),
    );

    expect(answers.map((answer) => answer.code).sort()).toEqual([
      ...Array(45).fill('code_locked'),
      ...Array(5).fill('wrong_code'),
    ]);
    expect(await verify(b, code)).toMatchObject({ code: 'code_locked' });
  });
});

test('without the database they answer 503, and afterwards requests, relay and worker recover unaided', async () => {
  const { a, b, cable, inbox, rows } = cluster;
  const { seeker, employer, job, conversationId } = await newMatch(a);
  const idleSocket = await via(b, seeker).connect();
  const unseen = await newApplication(a);
  const addJob = (task, payload) => rows('select graphile_worker.add_job($1, $2)', [task, payload]);
  await say(employer, conversationId, 'Before');

  const companies = await blockTable('companies');
  await addJob('rate_reply_speed', { companyId: randomUUID() });
  await companies.untilStalled(1);
  cable.cut();
  await companies.unblock();

  for (const node of [a, b]) {
    const user = via(node, seeker);
    for (const answer of [
      await node.nobody.call('GET /health'),
      await node.nobody.call('POST /auth/verify', { email: seeker.email, code: '123456' }),
      await user.call('GET /me'),
      await swipe(user, job, 'left'),
    ]) {
      expect(answer).toMatchObject({ status: 503, code: 'unavailable' });
    }
    await expect(user.connect()).rejects.toThrow('unavailable');
  }
  expect(await say(employer, conversationId, 'During')).toMatchObject({ error: { code: 'unavailable' } });

  cable.restore();
  // It may have missed events, so it is made to reconnect and catch up.
  await expect.poll(() => idleSocket.connected).toBe(false);
  const listeners = `select from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`;
  await expect.poll(() => rows(listeners)).toHaveLength(2);

  for (const [from, to] of [
    [a, b],
    [b, a],
  ]) {
    const socket = await via(to, seeker).connect();
    const { message } = await say(via(from, employer), conversationId, 'After');
    await expect.poll(() => socket.received('message:new')).toContainEqual(message);
  }

  const userId = unseen.employer.id;
  await rows(`update notices set created_at = created_at - interval '1 hour' where user_id = $1`, [userId]);
  await addJob('mail_digest', { userId });
  await expect
    .poll(() => inbox.mails.at(-1))
    .toMatchObject({
      to: unseen.employer.email,
      subject: 'New application: Warehouse worker',
      headers: {
        'list-unsubscribe': expect.stringContaining('/mail/unsubscribe?token='),
        'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
      },
    });
});

describe('on SIGTERM a process', () => {
  test('takes no new connection, answers the request and the message under way, and exits with 0', async () => {
    const { a, b } = cluster;
    const { seeker, conversationId } = await newMatch(a);
    const { employer, applicationId } = await newApplication(a);
    const conversations = await blockTable('conversations');
    const accepting = employer.call(`POST /applications/${applicationId}/accept`);
    const sending = say(seeker, conversationId, 'Just in time');
    await conversations.untilStalled(2);

    const exited = a.stop();
    await expect.poll(() => a.nobody.call('GET /health').catch(() => 'refused')).toBe('refused');
    await conversations.unblock();

    expect(await accepting).toMatchObject({ status: 200 });
    expect(await sending).toMatchObject({ message: { seq: 1 } });
    expect(await exited).toBe(0);
    expect(await via(b, seeker).items(`/conversations/${conversationId}/messages`)).toHaveLength(1);
  });

  test('exits with 0 while the database is away too', async () => {
    cluster.cable.cut();
    expect(await cluster.b.nobody.call('GET /health')).toMatchObject({ status: 503 });
    expect(await cluster.b.stop()).toBe(0);
  });
});
