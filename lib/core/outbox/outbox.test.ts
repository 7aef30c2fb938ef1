import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '@/dev/outbox-device';
import { ApiError, errorFromBody } from '@/lib/api/api-error';
import { inTurns } from '@/lib/core/in-turns';
import { createOutbox } from './outbox';
import { createOutboxStorage } from './storage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const seconds = (count) => vi.advanceTimersByTimeAsync(count * 1000);
const aSwipe = (clientId) => ({ kind: 'swipe', clientId, direction: 'right', card: { id: 'job' } });
const aMessage = (clientId) => ({ kind: 'message', clientId, conversationId: 'chat', body: 'Hello' });
const inASecond = () => new Promise((resolve) => setTimeout(resolve, 1000, {}));
const failWith = (code) => () => Promise.reject(new ApiError(code));

function open(answer, { storage = createMemoryStorage(), account = 'mira:', exclusively = inTurns() } = {}) {
  const deliver = vi.fn(answer);
  const onOutcome = vi.fn();
  const outbox = createOutbox({
    storage: createOutboxStorage(storage, account),
    deliver,
    exclusively,
    onOutcome,
  });
  return {
    ...outbox,
    storage,
    deliver,
    onOutcome,
    queue: (...items) => Promise.all(items.map(outbox.add)).then(() => seconds(0)),
    tried: () => deliver.mock.calls.map(([item]) => item.clientId),
    shown: () => outbox.state.getState().entries.map(({ clientId }) => clientId),
    stuck: () => outbox.state.getState().stuck?.clientId,
  };
}

async function restart(outbox, options = {}) {
  outbox.stop();
  const next = open(async () => ({}), { storage: outbox.storage, ...options });
  next.flush();
  await seconds(0);
  return next;
}

describe('by the answer', () => {
  test('a success removes the item and hands on the receipt', async () => {
    const outbox = open(async () => ({ message: { seq: 1 } }));
    await outbox.queue(aMessage('a'));
    expect(outbox.onOutcome.mock.calls).toMatchObject([[{ entry: aMessage('a'), message: { seq: 1 } }]]);
    expect(await outbox.storage.getAllKeys()).toEqual([]);
  });

  test.each(['invalid_input', 'forbidden', 'not_found', 'interview_outdated', 'too_large'])(
    '%s is reported and never sent again, and a message or an application stays as not sent',
    async (code) => {
      const outbox = open(failWith(code));
      await outbox.queue(aMessage('a'), aSwipe('b'), { ...aSwipe('c'), direction: 'left' });
      await seconds(60);
      expect(outbox.tried()).toEqual(['a', 'b', 'c']);
      expect(outbox.onOutcome.mock.calls.map(([{ refusal }]) => refusal.code)).toEqual([code, code, code]);

      const restarted = await restart(outbox);
      expect(restarted.state.getState().entries).toMatchObject([
        { body: 'Hello', refusedWith: code },
        { ...aSwipe('b'), refusedWith: code },
      ]);
      expect(restarted.tried()).toEqual([]);
    },
  );

  test.each([
    ['403', errorFromBody({ error: { code: 'daily_limit' } }, 403)],
    ['410', errorFromBody({ error: { code: 'job_expired' } }, 410)],
    ['ack', errorFromBody({ error: { code: 'link_refused', status: 400 } })],
  ])("a newer server's %s with an unknown code does not hold up the next item", async (_name, refusal) => {
    const outbox = open(async () => ({}));
    outbox.deliver.mockRejectedValueOnce(refusal);
    await outbox.queue(aSwipe('a'), aMessage('b'));
    expect([outbox.tried(), outbox.shown()]).toEqual([['a', 'b'], ['a']]);
  });

  test('a 401 leaves the items for the same user, and another account neither sees nor sends them', async () => {
    const outbox = open(failWith('unauthorized'));
    await outbox.queue(aSwipe('a'), aMessage('b'));

    const other = await restart(outbox, { account: 'jan:' });
    expect([...other.shown(), ...other.tried()]).toEqual([]);
    expect((await restart(other)).tried()).toEqual(['a', 'b']);
  });

  test.each([
    ...['rate_limited', 'internal', 'unavailable', 'timeout'].map((code) => [code, new ApiError(code)]),
    ["a portal's page", errorFromBody('<h1>Forbidden</h1>')],
    ["a proxy's own JSON", errorFromBody({ error: { code: 403 } }, 403)],
    ["a gateway's own code", errorFromBody({ error: { code: 'AccessDenied' } }, 403)],
    ["a newer server's 503", errorFromBody({ error: { code: 'maintenance' } }, 503)],
    ["a newer server's 429 in an ack", errorFromBody({ error: { code: 'slow_down', status: 429 } })],
  ])('%s keeps the item, backs off, and lets nothing overtake it', async (_name, failure) => {
    const outbox = open(() => Promise.reject(failure));
    await outbox.queue(aSwipe('a'));
    await outbox.queue(aMessage('b'));
    expect(outbox.stuck()).toBeUndefined();
    await seconds(20);
    expect(outbox.tried()).toEqual(['a', 'a', 'a', 'a', 'a']);
    expect(outbox.stuck()).toBe('a');

    outbox.deliver.mockClear().mockResolvedValue({});
    await seconds(20);
    expect(outbox.tried()).toEqual(['a', 'b']);
    expect(outbox.stuck()).toBeUndefined();
  });

  test('a 429 waits as long as the server asks', async () => {
    const outbox = open(async () => ({}));
    outbox.deliver.mockRejectedValueOnce(
      errorFromBody({ error: { code: 'rate_limited', retryAfterSeconds: 50 } }),
    );
    await outbox.queue(aSwipe('a'));
    await seconds(49);
    expect(outbox.shown()).toEqual(['a']);
    await seconds(1);
    expect(outbox.shown()).toEqual([]);
  });
});

test.each([
  ['Retry', (outbox) => outbox.flush(), ['a', 'b']],
  ['Discard', (outbox) => outbox.discard('a'), ['b']],
])('%s frees a stuck queue at once', async (_name, press, sent) => {
  const outbox = open(failWith('internal'));
  await outbox.queue(aSwipe('a'), aSwipe('b'));
  await seconds(20);
  outbox.deliver.mockClear().mockResolvedValue({});

  await press(outbox);
  await seconds(0);
  expect(outbox.tried()).toEqual(sent);
  expect(outbox.state.getState()).toEqual({ entries: [], stuck: null });
});

test('one item is in flight at a time', async () => {
  const outbox = open(inASecond);
  await outbox.queue(aSwipe('c'), aMessage('b'), aSwipe('a'));
  outbox.flush();
  await seconds(1.5);
  expect(outbox.tried()).toEqual(['c', 'b']);
});

test('an item that cannot be stored is neither shown nor sent', async () => {
  const outbox = open(inASecond);
  vi.spyOn(outbox.storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(outbox.add(aSwipe('a'))).rejects.toThrow('full');
  await outbox.queue(aSwipe('b'));
  expect([outbox.shown(), outbox.tried()]).toEqual([['b'], ['b']]);
});

test('the order outlives a restart with the clock set back', async () => {
  const outbox = open(failWith('offline'));
  await outbox.queue(aSwipe('c'), aSwipe('b'));
  outbox.stop();
  vi.setSystemTime(Date.now() - 3_600_000);

  const restarted = open(async () => ({}), { storage: outbox.storage });
  await restarted.queue(aSwipe('a'));
  expect(restarted.tried()).toEqual(['c', 'b', 'a']);
});

test('a message that is discarded in flight does not come back with its refusal', async () => {
  const outbox = open(() => inASecond().then(failWith('conversation_ended')));
  await outbox.queue(aMessage('a'));
  await outbox.discard('a');
  await seconds(2);
  expect(outbox.shown()).toEqual([]);
});

test('a listener that throws does not block the queue', async () => {
  const outbox = open(async () => ({}));
  outbox.onOutcome.mockImplementation(() => {
    throw new Error('A fault in a screen.');
  });
  await outbox.queue(aSwipe('a'), aSwipe('b'));
  await seconds(5);
  expect([outbox.tried(), outbox.shown()]).toEqual([['a', 'b'], []]);
});

test('after a sign-out, a late answer is not handed on and nothing more is sent', async () => {
  const outbox = open(inASecond);
  await outbox.queue(aSwipe('a'), aSwipe('b'));
  outbox.stop();
  await seconds(60);
  expect(outbox.tried()).toEqual(['a']);
  expect(outbox.onOutcome).not.toHaveBeenCalled();
});

describe('two tabs', () => {
  const openTabs = (answer) => {
    const browser = { storage: createMemoryStorage(), exclusively: inTurns() };
    return [open(answer, browser), open(answer, browser)];
  };

  test('send each item once, in the order of queueing', async () => {
    const server = vi.fn(inASecond);
    const [left, right] = openTabs(server);
    await left.queue(aSwipe('d'), aSwipe('c'));
    await right.queue(aSwipe('b'));
    await left.queue(aSwipe('a'));
    await seconds(10);

    expect(server.mock.calls.map(([item]) => item.clientId)).toEqual(['d', 'c', 'b', 'a']);
    expect([...left.shown(), ...right.shown()]).toEqual([]);
  });

  test("do not hold an item's failures against the next once the other tab has sent it", async () => {
    const [left, right] = openTabs(failWith('timeout'));
    await left.queue(aSwipe('a'));
    await seconds(20);
    right.deliver.mockResolvedValueOnce({});
    right.flush();
    await seconds(0);
    await left.load();

    await left.queue(aSwipe('b'));
    expect([left.shown(), left.stuck()]).toEqual([['b'], undefined]);
  });
});
