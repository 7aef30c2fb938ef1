import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { WebSocket, WebSocketServer } from 'ws';
import { listenOnLoopback, LOOPBACK } from '@/dev/loopback';

const PORTAL = '<!doctype html><title>Wi-Fi</title><p>Accept our terms to go online.';
const ownError = (code) => JSON.stringify({ error: { code, message: code } });

/** What answers in the server's place. A page cannot appear inside an open socket, which breaks instead. */
const IMPOSTORS = {
  'bad gateway': { status: 502, body: '<h1>502 Bad Gateway</h1>' },
  'portal 200': { status: 200, body: PORTAL },
  'portal 403': { status: 403, body: PORTAL },
  'portal JSON': { status: 200, body: '{"captive":true}' },
  internal: { status: 500, body: ownError('internal'), acks: true },
  unavailable: { status: 503, body: ownError('unavailable'), acks: true },
};

export const NETWORK_FAULTS = ['dropped request', 'lost answer', 'late request', ...Object.keys(IMPOSTORS)];

/**
 * A proxy for HTTP and WebSockets. Each request and each sent message meets the next of `faults`: a name from
 * NETWORK_FAULTS, 'none', or a function that runs after the server has answered and before the answer is lost.
 */
export async function startBadNetwork(server) {
  const faults = [];
  const late = [];

  /** A late request arrives after the next but one, when its retry and the item behind it may be through. */
  async function carry({ forward, answer, impersonate, sever }) {
    const fault = faults.shift() ?? 'none';
    if (fault in IMPOSTORS) return impersonate(IMPOSTORS[fault]);
    if (fault === 'late request') late.push(undefined, forward);
    if (fault === 'late request' || fault === 'dropped request') return sever();
    const reply = await forward();
    await late.shift()?.();
    if (typeof fault === 'function') await fault();
    return fault === 'none' && reply ? answer(reply) : sever();
  }

  const underWay = [];
  const proxy = createServer(async (request, response) => {
    const { method, headers } = request;
    const body = await text(request);
    const answer = ({ status, body }) => response.writeHead(status).end(body);
    const forward = () =>
      fetch(server.url + request.url, {
        method,
        body,
        headers: { authorization: headers.authorization, 'content-type': headers['content-type'] },
      })
        .then(async (reply) => ({ status: reply.status, body: await reply.text() }))
        .catch(() => undefined);
    underWay.push(carry({ forward, answer, impersonate: answer, sever: () => response.destroy() }));
  });

  const lines = [];
  new WebSocketServer({ server: proxy }).on('connection', (device, request) => {
    const upstream = new WebSocket(server.url + request.url);
    lines.push(device, upstream);
    const sever = () => device.terminate();
    const closed = new Promise((resolve) => upstream.on('close', () => resolve(sever())));
    for (const side of [device, upstream]) side.on('error', sever);

    // Socket.IO frames an event as 42<id>[…] and its ack as 43<id>[…].
    upstream.on('message', (data) => {
      const frame = String(data);
      if (frame.startsWith('43')) upstream.emit('ack', frame);
      else device.send(frame);
    });
    device.on('message', (data) => {
      const frame = String(data);
      const [, ackId] = /^42(\d+)/.exec(frame) ?? [];
      if (!ackId) return upstream.send(frame);
      const forward = () => {
        upstream.send(frame);
        return Promise.race([closed, new Promise((resolve) => upstream.once('ack', resolve))]);
      };
      const answer = (ack) => device.send(ack);
      const impersonate = ({ acks, body }) => (acks ? answer(`43${ackId}[${body}]`) : sever());
      underWay.push(carry({ forward, answer, impersonate, sever }));
    });
  });

  return {
    url: `http://${LOOPBACK}:${await listenOnLoopback(proxy)}`,
    faults,
    /** Lets all that is still under way arrive first. */
    close: async () => {
      await Promise.all(underWay);
      for (const arrive of late) await arrive?.();
      for (const line of lines) line.terminate();
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
}
