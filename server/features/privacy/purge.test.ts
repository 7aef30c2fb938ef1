import { expect, test } from 'vitest';
import { dumpDatabase, tablesHolding } from '@/server/testing/database-dump';
import { newAddress, newMatch, postJob, say, swipe } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { purgeExpired } from './purge';

const server = testServer();

async function rowsLeftAfter(duration) {
  server.advance(duration);
  await purgeExpired(server.ctx);
  return Object.fromEntries(
    Object.entries(await dumpDatabase(server)).map(([table, rows]) => [table, rows.length]),
  );
}

test('each kind of data stays for its time and no longer', async () => {
  const { seeker, employer, conversationId } = await newMatch(server);
  await swipe(seeker, await postJob(employer), 'left');
  await employer.ok('POST /reports', { conversationId, reason: 'spam', note: 'A note on a user who stays' });
  await server.rows("update reports set outcome = 'dismissed'");
  const socket = await seeker.connect();

  const scam = await newMatch(server);
  await say(scam.employer, scam.conversationId, 'Send money');
  await scam.seeker.ok('POST /reports', { conversationId: scam.conversationId, reason: 'fake' });
  await scam.employer.ok('DELETE /me');

  const [unused, guessed] = [newAddress(), newAddress()];
  for (const email of [unused, guessed]) await server.nobody.ok('POST /auth/code', { email });
  await server.nobody.call('POST /auth/verify', { email: guessed, code: server.codeFor(unused) });
  await server.nobody.ok('POST /auth/passkey/options');

  const fresh = await rowsLeftAfter({ minutes: 4 });
  expect(fresh).toMatchObject({ sign_in_codes: 2, passkey_challenges: 1 });
  expect(fresh.rate_limits).toBeGreaterThan(0);
  expect(await rowsLeftAfter({ hours: 23 })).toMatchObject({
    sign_in_codes: 1,
    passkey_challenges: 0,
    rate_limits: 0,
  });

  expect(await rowsLeftAfter({ days: 27 })).toMatchObject({ sign_in_codes: 0, reports: 2 });
  expect(await tablesHolding(server, 'Send money')).toEqual(['reports']);

  expect(await rowsLeftAfter({ days: 2 })).toMatchObject({ reports: 1, swipes: 3, deleted_addresses: 1 });
  expect(await tablesHolding(server, 'Send money')).toEqual([]);
  expect(await server.rows('select reason, note, evidence from reports')).toEqual([
    { reason: 'spam', note: null, evidence: null },
  ]);

  expect(await rowsLeftAfter({ hours: 1 })).toMatchObject({ swipes: 2, deleted_addresses: 0, sessions: 3 });
  expect(await rowsLeftAfter({ days: 151 })).toMatchObject({ swipes: 2, applications: 2, sessions: 0 });
  await expect.poll(() => socket.connected).toBe(false);
});
