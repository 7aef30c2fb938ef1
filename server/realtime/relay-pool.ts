import type pg from 'pg';
import { createPool } from '@/server/db/client';
import type { Logger } from '@/server/log';

interface RelayPool {
  pool: pg.Pool;
  /** Resolves when all that was emitted so far has left this process. */
  drain: () => Promise<void>;
  end: () => Promise<void>;
}

const isListening = (client: pg.PoolClient): boolean => client.listenerCount('notification') > 0;

/** The adapter's two connections: it holds one to listen, and the other publishes, which keeps events in order. */
export function createRelayPool(databaseUrl: string, log: Logger, onRecovered: () => void): RelayPool {
  const pool = createPool(databaseUrl, 2, log);
  const held = new Set<pg.PoolClient>();
  let interrupted = false;

  /** Without its `end` listeners, a connection's closing does not make the adapter open another. */
  function dropListenersExcept(current?: pg.PoolClient): void {
    for (const client of held) {
      if (client === current || !isListening(client)) continue;
      interrupted = true;
      client.removeAllListeners('end').release(true);
    }
  }

  pool.on('acquire', (client) => {
    held.add(client);
    // The adapter subscribes in the turn in which it gets its listening connection.
    setImmediate(() => {
      if (!held.has(client) || !isListening(client)) return;
      // It reconnects twice when a connection dies during LISTEN, which would leave none to publish.
      dropListenersExcept(client);
      if (interrupted) onRecovered();
      interrupted = false;
    });
  });
  pool.on('release', (_error, client) => held.delete(client.removeAllListeners('notification')));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!isListening(client)) return;
      interrupted = true;
      // The adapter never gives back a listening connection that died, which would use up the pool.
      setImmediate(() => held.has(client) && client.release(true));
    }),
  );

  const firstSubscription = new Promise<void>((resolve) =>
    pool.on('connect', (client) => client.on('drain', () => isListening(client) && resolve())),
  );

  return {
    pool,
    drain: async () => {
      // An adapter that is closed before it has subscribed keeps its connection, and the process, alive.
      await firstSubscription;
      await pool.query('select').catch((err: unknown) => log.warn({ err }, 'events not relayed'));
    },
    end: () => {
      dropListenersExcept();
      return pool.end();
    },
  };
}
