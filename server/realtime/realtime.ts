import { createAdapter } from '@socket.io/postgres-adapter';
import { type DefaultEventsMap, Server } from 'socket.io';
import type { ServerEvents } from '@/domain/events';
import type { SessionUser } from '@/server/access/sessions';
import type { Logger } from '@/server/log';
import { createRelayPool } from './relay-pool';

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SessionUser>;

/** Reaches sockets on every process. A socket's rooms are its user's id and its session's id. */
export interface Realtime {
  io: SocketServer;
  emit: <Event extends keyof ServerEvents>(
    rooms: string[],
    event: Event,
    payload: Parameters<ServerEvents[Event]>[0],
  ) => void;
  disconnect: (rooms: string[]) => void;
  /** Resolves when all that was emitted so far has left this process. */
  drain: () => Promise<void>;
  close: () => Promise<void>;
}

export function createRealtime(databaseUrl: string, log: Logger): Realtime {
  const io: SocketServer = new Server({
    serveClient: false,
    transports: ['websocket'],
    // A dead network shows within the sum of these two.
    pingInterval: 10_000,
    pingTimeout: 8_000,
  });
  // Whoever was connected while the relay was down may have missed events. Reconnecting makes them catch up.
  const relay = createRelayPool(databaseUrl, log, () =>
    io.sockets.sockets.forEach(({ conn }) => conn.close()),
  );
  io.adapter(createAdapter(relay.pool, { errorHandler: (err) => log.warn({ err }, 'event not relayed') }));

  // To Socket.IO, no rooms means everyone.
  return {
    io,
    emit: (rooms, event, payload) => {
      if (rooms.length > 0) io.to(rooms).emit<string>(event, payload);
    },
    disconnect: (rooms) => {
      if (rooms.length > 0) io.in(rooms).disconnectSockets(true);
    },
    drain: relay.drain,
    close: async () => {
      await relay.drain();
      // The operator's commands only emit, and Socket.IO cannot close a server that was never attached.
      await (io.httpServer ? io.close() : io.sockets.adapter.close());
      await relay.end();
    },
  };
}
