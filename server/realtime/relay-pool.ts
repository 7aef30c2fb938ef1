import type pg from 'pg';
import { createPool } from '@/server/db/client';
import type { Logger } from '@/server/log';

interface RelayPool {
  pool: pg.Pool;
  /** Resolves when all that was emitted so far has left this process. */
  drain: () => Promise<void>;
}

/** The adapter's two connections: it holds one to listen, and the other publishes, which keeps events in order. */
export function createRelayPool(databaseUrl: string, log: Logger, onRecovered: () => void): RelayPool {
  const pool = createPool(databaseUrl, 2, log);
  const held = new Set<pg.PoolClient>();
  let interrupted = false;

  pool.on('acquire', (client) => {
    held.add(client);
    // The adapter subscribes in the turn in which it gets its listening connection.
    setImmediate(() => {
      if (!interrupted || client.listenerCount('notification') === 0) return;
      interrupted = false;
      onRecovered();
    });
  });
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      interrupted ||= client.listenerCount('notification') > 0;
      // The adapter never gives back a listening connection that died, which would use up the pool.
      setImmediate(() => held.has(client) && client.release(true));
    }),
  );

  return {
    pool,
    drain: async () => {
      await pool.query('select').catch((err: unknown) => log.warn({ err }, 'events not relayed'));
    },
  };
}
