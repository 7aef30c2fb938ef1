import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ROUTES } from '@/server/routes';
import { fromOwnNetwork, newAddress } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const PER_MINUTE = 3;
const server = testServer({ RATE_LIMIT_PER_MINUTE: String(PER_MINUTE), TRUSTED_PROXIES: '1' });
const PUBLIC_ENDPOINTS = ROUTES.filter((route) => route.for === 'public').map(({ endpoint }) => endpoint);

async function statusesOf(times, call) {
  const answers = await Promise.all(Array.from({ length: times }, call));
  return answers.map(({ status }) => status).sort();
}

test.each(PUBLIC_ENDPOINTS)('%s refuses a network that has used it up, and no other', async (endpoint) => {
  const network = fromOwnNetwork();
  const call = (from) => server.nobody.call(endpoint.replace(':id', randomUUID()), undefined, from);
  expect((await call(network)).status).not.toBe(429);
  await server.rows('update rate_limits set points = 1000000');

  const { status, headers } = await call(network);
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await call(fromOwnNetwork())).status).not.toBe(429);
});

test('RATE_LIMIT_PER_MINUTE counts each public route by itself, and keeps no classroom from signing in', async () => {
  const network = fromOwnNetwork();
  const call = (endpoint, body?) => server.nobody.call(endpoint, body, network);
  const limited = [200, 200, 200, 429];
  expect(await statusesOf(4, () => call('POST /places/geocode', { query: 'Leipzig' }))).toEqual(limited);
  expect(await statusesOf(4, () => call('GET /skills'))).toEqual(limited);

  const signIn = async () => {
    const email = newAddress();
    await call('POST /auth/code', { email });
    return call('POST /auth/verify', { email, code: server.codeFor(email), role: 'seeker' });
  };
  expect(await statusesOf(5, signIn)).toEqual(Array(5).fill(200));
});

test('behind one proxy, the address that this proxy adds is the one that counts', async () => {
  const call = (_, index) =>
    server.nobody.call('GET /operator', undefined, { 'x-forwarded-for': `192.0.2.${index}, 203.0.113.7` });
  expect(await statusesOf(4, call)).toEqual([200, 200, 200, 429]);
});
