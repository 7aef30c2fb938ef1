import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aProfile, applyTo, newMatch, newSeeker, postJob, say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const history = (user, conversationId) => user.items(`/conversations/${conversationId}/messages?after=0`);

describe('sending', () => {
  test('numbers the messages without a gap when both sides write at once, and time never runs backwards', async () => {
    const { seeker, employer, conversationId } = await newMatch(server);
    const texts = range(1, 20).map(String);
    await Promise.all(
      texts.flatMap((text) => [say(seeker, conversationId, text), say(employer, conversationId, text)]),
    );

    const messages = await history(seeker, conversationId);
    const times = messages.map(({ sentAt }) => sentAt);
    expect(messages.map(({ seq }) => seq)).toEqual(range(1, 40));
    expect(times).toEqual(times.toSorted());
    for (const user of [seeker, employer]) {
      expect(messages.filter(({ senderId }) => senderId === user.id).map(({ body }) => body)).toEqual(texts);
      expect(await user.ok('GET /me/badges')).toMatchObject({ unreadMessages: 20 });
    }
  });

  test('keeps the text as it was written, a phone number too', async () => {
    const { seeker, employer, conversationId } = await newMatch(server);
    const body = `<b>Grüße</b> 👋 '; -- \\ $1\n0171 2345678`;
    await say(seeker, conversationId, body);
    expect(await history(employer, conversationId)).toMatchObject([{ body }]);
  });

  test('makes one message of a replay from two devices at once, and clientIds are per user', async () => {
    const { seeker, employer, conversationId } = await newMatch(server);
    const senders = [seeker, await signIn(server, 'seeker', seeker.email), employer];
    const acks = await Promise.all(
      senders.map((user) => say(user, conversationId, 'Hello', { clientId: '1' })),
    );

    expect(acks[1]).toEqual(acks[0]);
    expect(await history(seeker, conversationId)).toHaveLength(2);
    expect(await employer.items('/conversations')).toMatchObject([{ unreadCount: 1 }]);
  });

  test('is refused to someone who is no party, as for a chat that does not exist', async () => {
    const { seeker, conversationId } = await newMatch(server);
    const stranger = await newSeeker(server);
    const ack = await say(stranger, conversationId, 'Hello');
    expect(ack).toMatchObject({ error: { code: 'forbidden' } });
    expect(await say(stranger, randomUUID(), 'Hello')).toEqual(ack);
    expect(await history(seeker, conversationId)).toEqual([]);
  });

  test('goes on while the profile is paused and gets no suggestions', async () => {
    const { seeker, employer, conversationId } = await newMatch(server);
    await postJob(employer);
    await seeker.ok('PUT /me/profile', aProfile({ paused: true }));

    expect(await seeker.items('/jobs/suggested')).toEqual([]);
    expect(await say(employer, conversationId, 'Hello')).toMatchObject({ message: { seq: 1 } });
    expect(await say(seeker, conversationId, 'Hello')).toMatchObject({ message: { seq: 2 } });
  });
});

test.each(['seeker', 'employer'])(
  'once the %s ends the match, nobody can send, but a replay gets its message',
  async (role) => {
    const match = await newMatch(server);
    const { seeker, employer, applicationId, conversationId } = match;
    const first = await say(seeker, conversationId, 'Hello', { clientId: 'before' });
    await match[role].ok(`POST /conversations/${conversationId}/end`);
    await employer.ok(`POST /applications/${applicationId}/accept`);

    expect(await say(seeker, conversationId, 'Hello', { clientId: 'before' })).toEqual(first);
    for (const user of [seeker, employer]) {
      expect(await say(user, conversationId, 'Wait')).toMatchObject({
        error: { code: 'conversation_ended' },
      });
      expect(await user.ok(`POST /conversations/${conversationId}/end`)).toMatchObject({ active: false });
      expect(await history(user, conversationId)).toEqual([first.message]);
    }
  },
);

describe('a read mark', () => {
  async function talk() {
    const { seeker, employer, conversationId } = await newMatch(server);
    for (const user of [employer, seeker, employer, employer]) await say(user, conversationId, 'Hello');
    return {
      seeker,
      employer,
      conversationId,
      read: (upTo) => seeker.emit('message:read', { conversationId, upTo }),
    };
  }

  test("marks only the other side's messages up to its seq", async () => {
    const { seeker, employer, conversationId, read } = await talk();
    await read(3);

    const marked = (await history(employer, conversationId)).filter(({ readAt }) => readAt);
    expect(marked.map(({ seq }) => seq)).toEqual([1, 3]);
    expect(await seeker.items('/conversations')).toMatchObject([{ unreadCount: 1, counterpartReadUpTo: 0 }]);
    expect(await employer.items('/conversations')).toMatchObject([
      { unreadCount: 1, counterpartReadUpTo: 3 },
    ]);
  });

  test('only rises, and keeps the time of the first reading', async () => {
    const { seeker, conversationId, read } = await talk();
    await read(3);
    const [first] = await history(seeker, conversationId);
    server.advance({ minutes: 1 });

    expect(await read(1)).toEqual({ upTo: 3 });
    await read(4);
    expect((await history(seeker, conversationId))[0]).toEqual(first);
  });

  test('does not cover messages that are yet to come', async () => {
    const { seeker, employer, conversationId, read } = await talk();
    expect(await read(999)).toEqual({ upTo: 4 });
    await say(employer, conversationId, 'One more');
    expect(await seeker.items('/conversations')).toMatchObject([
      { unreadCount: 1, lastMessage: { readAt: null } },
    ]);
  });
});

test('a long chat pages backwards from its end, and catches up forwards from a seq', async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  for (const seq of range(1, 205)) await say(employer, conversationId, `Line ${seq}`);
  const page = async (query) => {
    const { items, hasMore } = await seeker.ok(`GET /conversations/${conversationId}/messages?${query}`);
    return [items.map(({ seq }) => seq), hasMore];
  };

  expect(await page('')).toEqual([range(156, 205), true]);
  expect(await page('before=51')).toEqual([range(1, 50), false]);
  expect(await page('after=0')).toEqual([range(1, 200), true]);
  expect(await page('after=200')).toEqual([range(201, 205), false]);
  expect(await page('after=205')).toEqual([[], false]);
});

test('chats are listed by their latest message', async () => {
  const { seeker, employer, conversationId: older } = await newMatch(server);
  const second = await applyTo(seeker, await postJob(employer));
  const { conversationId: newer } = await employer.ok(`POST /applications/${second}/accept`);
  expect(await seeker.items('/conversations')).toMatchObject([
    { id: newer, lastMessage: null },
    { id: older },
  ]);

  await say(employer, older, 'Hello');
  expect(await seeker.items('/conversations')).toMatchObject([
    { id: older, unreadCount: 1 },
    { id: newer, unreadCount: 0 },
  ]);
});
