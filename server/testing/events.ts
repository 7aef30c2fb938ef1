import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** Events keep their order, so once a marker has reached these sockets, no earlier event is still on its way. */
export async function allDelivered(server, ...sockets) {
  const marker = randomUUID();
  server.ctx.realtime.io.emit('marker', marker);
  await expect.poll(() => sockets.every((socket) => socket.received('marker').includes(marker))).toBe(true);
}

export const pushesTo = (server, user) =>
  server.push.sent.filter(({ userId }) => userId === user.id).map(({ payload }) => payload);

export const pushKindsTo = (server, user) => pushesTo(server, user).map(({ kind }) => kind);
