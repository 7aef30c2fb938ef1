import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

// Development, tests and benchmarks use the PostgreSQL server of DATABASE_URL, but never the database that it names.

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

// Homebrew and Postgres.app name their first role after the user; Linux packages and Docker call it postgres.
const SERVER_URLS = process.env.DATABASE_URL
  ? [process.env.DATABASE_URL]
  : [process.env.PGUSER ?? userInfo().username, 'postgres'].map(
      (user) => `postgres://${encodeURIComponent(user)}@localhost/postgres`,
    );

function unavailable(error: unknown): Error {
  const { message, code } = error as NodeJS.ErrnoException;
  return new Error(
    `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/postgres for a user who may create databases.`,
  );
}

/** Runs `task` on the server, and gives the address of its database `name`. */
async function administer(name: string, task: (client: pg.Client) => Promise<unknown>): Promise<string> {
  let failure: unknown;
  for (const serverUrl of SERVER_URLS) {
    const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 5000 });
    try {
      await client.connect();
      await task(client);
      return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
    } catch (error) {
      failure = error;
    } finally {
      await client.end();
    }
  }
  throw unavailable(failure);
}

export function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  return administer(name, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(name, (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export async function createScratchDatabase(template?: string): Promise<ScratchDatabase> {
  const name = `kannwas_scratch_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name, template), drop: () => dropDatabase(name) };
}
