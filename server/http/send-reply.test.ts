import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback, LOOPBACK } from '@/dev/loopback';
import { testServer } from '@/server/testing/test-server';
import { createApp } from './app';
import { sendReply } from './send-reply';

const server = testServer();

test.each([
  { letters: 10, accepted: 'gzip', encoding: null, inOnePiece: true },
  { letters: 5000, accepted: 'gzip, br', encoding: 'gzip', inOnePiece: true },
  { letters: 5000, accepted: 'identity', encoding: null, inOnePiece: true },
  { letters: 5000, accepted: 'gzip;q=0', encoding: null, inOnePiece: true },
  { letters: 500_000, accepted: 'gzip', encoding: 'gzip', inOnePiece: false },
])(
  '$letters letters for a client that accepts $accepted',
  async ({ letters, accepted, encoding, inOnePiece }) => {
    const reply = { text: 'ü'.repeat(letters) };
    const site = createServer(
      createApp(server.ctx, { afterRoutes: (_request, response) => sendReply(response, reply) }),
    );
    const url = `http://${LOOPBACK}:${await listenOnLoopback(site)}`;
    onTestFinished(() => site.close().closeAllConnections());

    const response = await fetch(url, { headers: { 'accept-encoding': accepted } });
    expect(await response.json()).toEqual(reply);
    expect(response.headers.get('content-type')).toBe('application/json; charset=utf-8');
    expect(response.headers.get('vary')).toBe('Accept-Encoding');
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.has('content-length')).toBe(inOnePiece);
  },
);
