import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '@/server/log';

export type Db = NodePgDatabase;
type Connection = pg.Pool | pg.PoolClient | pg.Client;

/** PostgreSQL enforces these itself: a query that only its caller gave up would keep its connection and its locks. */
export interface Timeouts {
  lockMs: number;
  statementMs: number;
}

/** The app waits 15 s for an answer. */
const REQUEST_TIMEOUTS: Timeouts = { lockMs: 3000, statementMs: 8000 };
/** For background jobs and the operator's commands. */
export const BATCH_TIMEOUTS: Timeouts = { lockMs: 5000, statementMs: 60_000 };

export const CONNECT_TIMEOUT_MS = 10_000;
// A database that has not even reported its own timeout by then has gone silent.
const SILENCE_MS = 2000;
// A connection can die in silence. Without these, listeners stay deaf and row locks stay held for two hours.
const KEEP_ALIVE_AFTER_MS = 10_000;
const IDLE_TRANSACTION_LIMIT_MS = 30_000;

/** Overrides whatever the database is set to. Statements and not startup parameters, which PgBouncer refuses. */
function sessionSettings({ lockMs, statementMs }: Timeouts): string {
  // Compiling a query (jit) takes longer than any of ours runs.
  return `
    set lock_timeout = ${lockMs};
    set statement_timeout = ${statementMs};
    set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_LIMIT_MS};
    set default_transaction_isolation = 'read committed';
    set datestyle = 'ISO, YMD';
    set timezone = 'UTC';
    set jit = off`;
}

export function createPool(
  databaseUrl: string,
  size: number,
  log: Logger,
  timeouts = REQUEST_TIMEOUTS,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: timeouts.statementMs + SILENCE_MS,
    onConnect: (client) => client.query(sessionSettings(timeouts)),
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
