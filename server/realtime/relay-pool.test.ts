import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testServer } from '@/server/testing/test-server';
import { createRelayPool } from './relay-pool';

const server = testServer();

test('a connection that dies as it subscribes leaves one listener, and room to publish', async () => {
  const onRecovered = vi.fn();
  const relay = createRelayPool(server.databaseUrl, server.ctx.log, onRecovered);
  const subscriptions = vi.fn().mockImplementationOnce((client) => client.connection.stream.destroy());
  relay.pool.on('connect', (client) =>
    client.on('newListener', (event) => event === 'notification' && subscriptions(client)),
  );
  const io = new Server({ adapter: createAdapter(relay.pool) });
  onTestFinished(async () => {
    await io.sockets.adapter.close();
    await relay.end();
  });
  await expect.poll(() => subscriptions).toHaveBeenCalledTimes(3);

  const heard = [];
  io.on('answer', (text) => heard.push(text));
  const { io: peer } = server.ctx.realtime;
  peer.on('question', () => ['first', 'second'].forEach((text) => peer.serverSideEmit('answer', text)));
  io.serverSideEmit('question');

  await expect.poll(() => heard).toEqual(['first', 'second']);
  expect(onRecovered).toHaveBeenCalled();
});
