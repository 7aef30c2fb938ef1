import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createMemoryStorage, switchOnDevice } from '@/dev/outbox-device';
import { auditLedger, keepLedger } from '@/dev/write-ledger';
import { newEmployer, newMatch, postJob, swipe } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { NETWORK_FAULTS, startBadNetwork } from './support/bad-network';

const server = testServer();
const MAX_DEEDS = 8;
let jobs;

beforeAll(async () => {
  const employer = await newEmployer(server);
  jobs = await Promise.all(Array.from({ length: MAX_DEEDS }, () => postJob(employer)));
  await keepLedger(server.ctx.db);
});

function itemsOf(deed, card, conversationId) {
  const clientId = randomUUID();
  if (deed === 'write') return [{ kind: 'message', clientId, conversationId, body: 'Hello' }];
  const swiped = { kind: 'swipe', clientId, card, direction: deed === 'apply' ? 'right' : 'left' };
  const undo = { kind: 'undo', clientId: randomUUID(), card, swipeClientId: clientId };
  return deed === 'skip and undo' ? [swiped, undo] : [swiped];
}

const someDeeds = fc.array(fc.constantFrom('write', 'write', 'apply', 'skip', 'skip and undo'), {
  minLength: 4,
  maxLength: MAX_DEEDS,
});
const someFaults = fc.array(
  fc.oneof(
    { weight: 16, arbitrary: fc.constant('none') },
    { weight: 24, arbitrary: fc.constantFrom(...NETWORK_FAULTS) },
    { weight: 4, arbitrary: fc.constant('app restart') },
    { weight: 1, arbitrary: fc.constant('server restart') },
  ),
  { minLength: 25, maxLength: 25 },
);

test(
  'every item is applied once and in order, whatever the network, the app and the server do',
  { timeout: 120_000 },
  () =>
    fc.assert(
      fc.asyncProperty(someDeeds, someFaults, async (deeds, faults) => {
        const { seeker, conversationId } = await newMatch(server);
        const items = deeds.flatMap((deed, index) => itemsOf(deed, jobs[index], conversationId));
        const network = await startBadNetwork(server);
        const outcomes = [];
        const failures = [];
        const phone = {
          url: network.url,
          token: seeker.token,
          storage: createMemoryStorage(),
          firstRetryMs: 2,
          onOutcome: ({ entry, refusal }) => outcomes.push(refusal ?? entry.clientId),
          onFailure: ({ code }) => failures.push(code),
        };
        let device = switchOnDevice(phone);
        const restarts = {
          'server restart': server.restart,
          'app restart': () => {
            device.switchOff();
            device = switchOnDevice(phone);
          },
        };
        network.faults.push(...faults.map((fault) => restarts[fault] ?? fault));

        try {
          for (const item of items) await device.outbox.add(item);
          await expect.poll(phone.storage.getAllKeys, { timeout: 30_000 }).toEqual([]);
        } finally {
          device.switchOff();
          await network.close();
        }

        expect(await auditLedger(server.ctx.db, [items])).toEqual({ lost: 0, doubled: 0, outOfOrder: 0 });
        expect(outcomes).toEqual(items.map(({ clientId }) => clientId));
        expect(failures).not.toContain('unauthorized');
        expect(await seeker.items('/applications')).toHaveLength(
          1 + deeds.filter((deed) => deed === 'apply').length,
        );
      }),
      { seed: 9, numRuns: 15, unbiased: true, endOnFailure: true },
    ),
);

test('the audit notices a lost, a doubled and an overtaken item', async () => {
  const { seeker } = await newMatch(server);
  const [first, second, third] = jobs.flatMap((job) => itemsOf('skip', job));
  const send = ({ card, clientId }) => swipe(seeker, card, 'left', clientId);
  await send(second);
  await send(first);
  await server.rows('delete from swipes where client_id = $1', [first.clientId]);
  await send(first);

  expect(await auditLedger(server.ctx.db, [[first, second, third]])).toEqual({
    lost: 1,
    doubled: 1,
    outOfOrder: 1,
  });
});
