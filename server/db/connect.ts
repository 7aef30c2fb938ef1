import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './client';

async function requireUtf8(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8') return;
  throw new Error(
    `its encoding is ${encoding}. Names and messages need UTF8: createdb --encoding=UTF8 --template=template0`,
  );
}

/** A connection without time limits, to a database that is fit for use. Its error is meant for the operator. */
export async function connectToDatabase(databaseUrl: string): Promise<pg.Client> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    await client.connect();
    await requireUtf8(client);
    return client;
  } catch (error) {
    await client?.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`DATABASE_URL names a database that cannot be used: ${message || code}`);
  }
}
