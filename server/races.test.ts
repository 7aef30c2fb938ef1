import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { applyTo, newEmployer, newSeeker, postJob, say, swipe } from './testing/people';
import { testCluster, via } from './testing/test-cluster';

const cluster = testCluster();

// Each of these is a pair: the user on the first process, and on the second.
let employer;
let seeker;
let others;

beforeAll(async () => {
  const users = await Promise.all(
    [newEmployer, newSeeker, newSeeker, newSeeker].map((make) => make(cluster.a)),
  );
  [employer, seeker, ...others] = users.map((user) => [user, via(cluster.b, user)]);
});

/** Runs rounds with a new job. `race` starts its moves within milliseconds, each on a process that the seed picks. */
function inRounds(round) {
  const start = fc.record({ node: fc.nat(1), delayMs: fc.nat(12) });
  return fc.assert(
    fc.asyncProperty(fc.array(start, { minLength: 8, maxLength: 8 }), async (starts) => {
      const race = (moves) =>
        Promise.all(moves.map((move, index) => sleep(starts[index].delayMs, starts[index].node).then(move)));
      await round(await postJob(employer[0]), race);
    }),
    { seed: 4, numRuns: 15, endOnFailure: true },
  );
}

const close = (job) => (node) => employer[node].call(`PATCH /jobs/${job.id}`, { status: 'closed' });

test('of accept, decline, withdraw and close one wins, its repeat succeeds, and the others get 409', () =>
  inRounds(async (job, race) => {
    const id = await applyTo(seeker[0], job);
    const decisions = [
      { user: employer, verb: 'accept', outcome: 'matched' },
      { user: employer, verb: 'decline', outcome: 'declined' },
      { user: seeker, verb: 'withdraw', outcome: 'withdrawn' },
    ].flatMap((decision) => [decision, decision]);

    const [closed, ...answers] = await race([
      close(job),
      ...decisions.map(
        ({ user, verb }) =>
          (node) =>
            user[node].call(`POST /applications/${id}/${verb}`),
      ),
    ]);

    const [{ status }] = await cluster.rows('select status from applications where id = $1', [id]);
    const chats = await cluster.rows('select from conversations where application_id = $1', [id]);
    const told = await cluster.rows('select from notices where subject_id = $1 and user_id = $2', [
      id,
      seeker[0].id,
    ]);
    expect(closed.status).toBe(200);
    expect(status).not.toBe('pending');
    expect(answers.map((answer) => answer.status)).toEqual(
      decisions.map(({ outcome }) => (outcome === status ? 200 : 409)),
    );
    expect(chats).toHaveLength(status === 'matched' ? 1 : 0);
    expect(told).toHaveLength(status === 'withdrawn' ? 0 : 1);
  }));

test('no application stays pending on a job that is closed or deleted as it lands', () =>
  inRounds(async (job, race) => {
    const applicants = [seeker, seeker, ...others];
    const [, deleted, ...answers] = await race([
      close(job),
      (node) => employer[node].call(`DELETE /jobs/${job.id}`),
      ...applicants.map((user) => (node) => swipe(user[node], job, 'right')),
    ]);

    const landed = new Set(
      answers.filter(({ code }) => code !== 'job_not_open').map(({ body }) => body.applicationId),
    );
    const stored = await cluster.rows('select id, status from applications where job_id = $1 order by id', [
      job.id,
    ]);
    expect(deleted.status).toBe(200);
    expect(stored).toEqual([...landed].sort().map((id) => ({ id, status: 'closed' })));
  }));

test('a message that races the end of its match is stored once before the end, or refused', () =>
  inRounds(async (job, race) => {
    const { conversationId } = await employer[0].ok(
      `POST /applications/${await applyTo(seeker[0], job)}/accept`,
    );
    const end = (user) => (node) => user[node].ok(`POST /conversations/${conversationId}/end`);
    const send = (user, text) => (node) =>
      say(user[node], conversationId, text, { clientId: `${job.id} ${text}` });

    const [endedBySeeker, endedByEmployer, { upTo }, ...acks] = await race([
      end(seeker),
      end(employer),
      (node) => employer[node].emit('message:read', { conversationId, upTo: 9 }),
      ...['one', 'one', 'two'].map((text) => send(seeker, text)),
      ...['three', 'three'].map((text) => send(employer, text)),
    ]);

    const stored = await seeker[1].items(`/conversations/${conversationId}/messages`);
    const confirmed = acks
      .filter(({ error }) => error?.code !== 'conversation_ended')
      .map(({ message }) => message.id);
    expect(new Set(stored.map(({ id }) => id))).toEqual(new Set(confirmed));
    expect(new Set(stored.map(({ body }) => body)).size).toBe(stored.length);
    expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_message, index) => index + 1));
    for (const { lastMessage } of [endedBySeeker, endedByEmployer])
      expect(lastMessage?.seq ?? 0).toBe(stored.length);
    expect(await employer[1].ok(`GET /conversations/${conversationId}`)).toMatchObject({
      active: false,
      unreadCount: stored.filter(({ seq, senderId }) => seq > upTo && senderId === seeker[0].id).length,
    });
  }));
