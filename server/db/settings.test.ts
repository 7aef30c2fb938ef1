import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, dropDatabase } from '@/dev/databases';
import { freePort, listenOnLoopback, LOOPBACK } from '@/dev/loopback';
import { createLogger } from '@/server/log';
import { letTimePass } from '@/server/testing/background';
import { newApplication } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { createPool } from './client';
import { migrate } from './migrate';

const log = createLogger('silent');

const server = testServer(
  {},
  {
    createDatabase: async () => {
      const database = await createScratchDatabase();
      const client = await new pg.Client(database.url).connect();
      await client.query(`
        alter database ${database.name} set datestyle = 'German, DMY';
        alter database ${database.name} set timezone = 'Europe/Berlin';
        alter database ${database.name} set default_transaction_isolation = 'serializable'`);
      await client.end();
      return database;
    },
  },
);

test('a database that is set up in German gives the right times, and its mails go out', async () => {
  const { employer, job } = await newApplication(server);
  expect(server.now() - Date.parse(job.createdAt)).toBeCloseTo(0, -5);
  await letTimePass(server, { minutes: 5 });
  expect(server.mail.sent.at(-1)).toMatchObject({
    to: employer.email,
    subject: expect.stringContaining(job.title),
  });
});

describe('the start names DATABASE_URL and the cause for', () => {
  test('a LATIN1 database', async () => {
    const url = `${server.databaseUrl.replace(/\?.*/, '')}_latin1${new URL(server.databaseUrl).search}`;
    const name = new URL(url).pathname.slice(1);
    await server.rows(`create database ${name} template template0 encoding 'LATIN1' locale 'C'`);
    onTestFinished(() => dropDatabase(name));
    await expect(migrate(url, log)).rejects.toThrow(/^DATABASE_URL .* LATIN1.* UTF8/);
  });

  test('a server that is not there', async () => {
    const url = `postgres://app:secret@${LOOPBACK}:${await freePort()}/kannwas`;
    await expect(migrate(url, log)).rejects.toThrow(/^DATABASE_URL .* ECONNREFUSED/);
  });
});

test('a connection starts with only those parameters that PgBouncer accepts', async () => {
  const pooler = createServer();
  const pool = createPool(`postgres://app@${LOOPBACK}:${await listenOnLoopback(pooler)}/kannwas`, 1, log);
  const refused = expect(pool.query('select')).rejects.toThrow();
  const [socket] = await once(pooler, 'connection');
  const [startup] = await once(socket, 'data');
  socket.destroy();
  pooler.close();
  await refused;

  const names = [...String(startup.subarray(8)).matchAll(/(\w+)\0[^\0]*\0/g)].map(([, name]) => name);
  expect(names).toEqual(['user', 'database', 'client_encoding']);
});
