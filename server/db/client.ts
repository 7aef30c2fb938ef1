import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '@/server/log';

export type Db = NodePgDatabase;
type Connection = pg.Pool | pg.PoolClient | pg.Client;

const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
// A connection can die in silence. Without these, listeners stay deaf and row locks stay held for two hours.
const KEEP_ALIVE_AFTER_MS = 10_000;
const IDLE_TRANSACTION_LIMIT_MS = 30_000;

export function createPool(databaseUrl: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_LIMIT_MS,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
  });
  // Without listeners on the pool and on each client, a lost connection ends the process.
  pool.on('error', (err) => log.debug({ err }, 'idle database connection dropped'));
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return pool;
}

function oncePer<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

export const dbOf = oncePer((connection: Connection): Db => drizzle(connection, { casing: 'snake_case' }));

/** Builds a hot query once for the pool and once for each transaction's connection, not on every call. */
export const prepared: <Query>(build: (db: Db) => Query) => (db: Db) => Query = oncePer;
