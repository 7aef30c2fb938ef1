import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { listenOnLoopback, LOOPBACK } from '@/dev/loopback';
import { createClient } from '@/server/testing/client';
import { testServer } from '@/server/testing/test-server';
import { createApp } from './app';
import { serveWebApp } from './web-app';

const server = testServer({
  PUBLIC_URL: 'https://kannwas.example',
  HOST: LOOPBACK,
  SENTRY_DSN: 'https://key@sentry.example/1',
});
const PAGE = '<!doctype html><title>Kannwas</title>';
let browser;

const open = (path, headers = {}) =>
  browser.call(`GET ${path}`, undefined, { accept: 'text/html', ...headers });

beforeAll(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'kannwas-web-'));
  await mkdir(join(directory, 'web/_expo'), { recursive: true });
  await writeFile(join(directory, 'beside.txt'), 'private');
  await writeFile(join(directory, 'web/index.html'), PAGE);
  await writeFile(join(directory, 'web/_expo/entry-1a2b.js'), 'start()');
  await writeFile(join(directory, 'web/_expo/entry-1a2b.js.br'), brotliCompressSync('start()'));
  const site = createServer(createApp(server.ctx, { afterRoutes: serveWebApp(join(directory, 'web')) }));
  browser = createClient(`http://${LOOPBACK}:${await listenOnLoopback(site)}`);
  return async () => {
    site.close().closeAllConnections();
    await rm(directory, { recursive: true });
  };
});

test.each(['/', '/health', '/me', '/missing.js'])('%s carries the security headers', async (path) => {
  const { headers } = await open(path, { origin: 'https://elsewhere.example' });
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=31536000/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "frame-ancestors 'none'",
      "connect-src 'self' blob: wss://kannwas.example https://sentry.example",
    ]),
  );
  expect([headers.get('x-powered-by'), headers.get('access-control-allow-origin')]).toEqual([null, null]);
});

test.each(['/', '/seeker/discover', '/chat/1', '/unsubscribe?token=a.b'])(
  'reloading %s gives the current page',
  async (path) => {
    const { status, body, headers } = await open(path);
    expect([status, body.toString(), headers.get('cache-control')]).toEqual([200, PAGE, 'no-cache']);
  },
);

test('a file with a hash in its name comes compressed and is cached for good', async () => {
  const { body, headers } = await open('/_expo/entry-1a2b.js', { 'accept-encoding': 'gzip, br' });
  expect([body.toString(), headers.get('content-encoding')]).toEqual(['start()', 'br']);
  expect(headers.get('cache-control')).toContain('immutable');
});

test("the API's answers are never cached, and never replaced by the page", async () => {
  const { code, headers } = await open('/me');
  expect([code, headers.get('cache-control')]).toEqual(['unauthorized', 'no-store']);
});

test.each([
  ['GET /_expo/old-entry.js', 'text/html'],
  ['GET /..%2Fbeside.txt', 'text/html'],
  ['GET /.well-known/apple-app-site-association', '*/*'],
  ['GET /.well-known/assetlinks.json', '*/*'],
  ['GET /no-route', 'application/json'],
  ['POST /no-route', '*/*'],
])('%s is not found', async (endpoint, accept) => {
  expect(await browser.call(endpoint, undefined, { accept })).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('a malformed path is a bad request', async () => {
  expect(await open('/%E0%A4%A')).toMatchObject({ status: 400 });
});
