import { randomBytes } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createClient } from '@/server/testing/client';
import { signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer({ RATE_LIMIT_PER_MINUTE: '20' });

const statusOf = async (client) => (await client.call('GET /me')).status;

test('signing out ends one session and its socket, and signing out everywhere ends all', async () => {
  const phone = await signIn(server, 'seeker');
  const laptop = await signIn(server, 'seeker', phone.email);
  const tablet = await signIn(server, 'seeker', phone.email);
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];

  await phone.ok('POST /auth/sign-out');
  await expect.poll(() => phoneSocket.connected).toBe(false);
  expect([await statusOf(phone), await statusOf(tablet), tabletSocket.connected]).toEqual([401, 200, true]);

  await laptop.ok('POST /auth/sign-out-everywhere');
  await expect.poll(() => tabletSocket.connected).toBe(false);
  expect([await statusOf(laptop), await statusOf(tablet)]).toEqual([401, 401]);
});

test('only a token that this server signed is accepted', async () => {
  const { token } = await signIn(server, 'seeker');
  const claims = decodeJwt(token);
  const promoted = Buffer.from(JSON.stringify({ ...claims, role: 'employer' })).toString('base64url');
  const ownKey = randomBytes(32);
  const jwk = { kty: 'oct', k: ownKey.toString('base64url') };
  for (const other of [
    'text',
    token.split('.').with(1, promoted).join('.'),
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', jwk }).sign(ownKey),
  ]) {
    const client = createClient(server.url, other);
    expect(await statusOf(client)).toBe(401);
    await expect(client.connect()).rejects.toThrow('unauthorized');
  }
});

test('a session ends 180 days after its last refresh, on an open socket too', async () => {
  const [active, idle] = [await signIn(server, 'seeker'), await signIn(server, 'seeker')];
  const socket = await idle.connect();
  server.advance({ days: 179 });
  const refreshed = createClient(server.url, (await active.ok('POST /auth/refresh')).token);

  server.advance({ days: 2 });
  expect([await statusOf(refreshed), await statusOf(active), await statusOf(idle)]).toEqual([200, 401, 401]);
  expect(await socket.emitWithAck('message:read', {})).toMatchObject({ error: { code: 'unauthorized' } });
});

test("requests and socket events share a user's limit, which spares other users", async () => {
  const [busy, calm] = [await signIn(server, 'seeker'), await signIn(server, 'seeker')];
  const socket = await busy.connect();
  const statuses = await Promise.all(Array.from({ length: 20 }, () => statusOf(busy)));
  expect(statuses.filter((status) => status !== 200)).toEqual([429]);
  expect(await socket.emitWithAck('message:read', {})).toMatchObject({
    error: { code: 'rate_limited', retryAfterSeconds: expect.any(Number) },
  });
  expect(await statusOf(calm)).toBe(200);
});
