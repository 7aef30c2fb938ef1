import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@/dev/databases';
import { startTcpProxy } from '@/dev/tcp-proxy';
import { aProfile, newMatch, newSeeker } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const UNAVAILABLE = { status: 503, code: 'unavailable' };
const APP_WAITS_MS = 15_000;
let cable;

const server = testServer(
  {},
  {
    createDatabase: async () => {
      const database = await createScratchDatabase(inject('templateDatabase'));
      cable = await startTcpProxy(database.url);
      return { url: cable.url, drop: () => cable.close().then(database.drop) };
    },
  },
);

const save = (seeker) => seeker.call('PUT /me/profile', aProfile());
const saveOften = (seeker, times) => Promise.all(Array.from({ length: times }, () => save(seeker)));

test('a user whose row stays locked fails alone, and holds two connections at most', async () => {
  const [locked, other] = await Promise.all([newSeeker(server), newSeeker(server)]);
  const holder = await new pg.Client(server.databaseUrl).connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query('select from users where id = $1 for update', [locked.id]);
  const waiting = () =>
    server.rows(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

  const saves = saveOften(locked, 40);
  await expect.poll(waiting).toHaveLength(2);
  expect(await Promise.race([save(other), saves])).toMatchObject({ status: 200 });
  expect(await Promise.race([locked.call('GET /me'), saves])).toMatchObject({ status: 200 });

  expect(await saves).toMatchObject(Array(40).fill(UNAVAILABLE));
  expect(await waiting()).toEqual([]);
  await holder.query('rollback');
  expect(await saveOften(locked, 40)).toMatchObject(Array(40).fill({ status: 200 }));
});

test('a silent database is reported before the app gives up, and used again once it is back', async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  const socket = await employer.connect();
  const send = (body) => socket.emitWithAck('message:send', { conversationId, body, clientId: body });
  await send('First');
  cable.silence();

  const appGivesUp = AbortSignal.timeout(APP_WAITS_MS);
  const answers = await Promise.all([
    saveOften(seeker, 20),
    server.nobody.call('GET /health'),
    send('Second'),
  ]);
  cable.cut();
  cable.restore();
  expect(appGivesUp.aborted).toBe(false);
  expect(answers).toMatchObject([
    Array(20).fill(UNAVAILABLE),
    UNAVAILABLE,
    { error: { code: 'unavailable' } },
  ]);

  await expect.poll(() => save(seeker)).toMatchObject({ status: 200 });
});
