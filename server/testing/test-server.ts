import { milliseconds } from 'date-fns/milliseconds';
import { afterAll, beforeAll, inject } from 'vitest';
import { createScratchDatabase } from '@/dev/databases';
import { localEnvironment } from '@/dev/environment';
import { createMailFake, signInCodeIn } from '@/dev/mail-fake';
import { createPushFake } from '@/dev/push-fake';
import { readConfig } from '@/server/config';
import { createLogger } from '@/server/log';
import { startServer } from '@/server/server';
import { createClient } from './client';

const cloneTemplate = () => createScratchDatabase(inject('templateDatabase'));

/** The real server on a database of its own, for the tests of one file. Only mail, push and time are faked. */
export function testServer(environment = {}, { createDatabase = cloneTemplate, startsAt = undefined } = {}) {
  const mail = createMailFake();
  const push = createPushFake();
  const logLines = [];
  let clockOffset = startsAt ? Date.parse(startsAt) - Date.now() : 0;
  let database;
  let running;

  const server = {
    mail,
    push,
    logLines,
    url: undefined,
    ctx: undefined,
    nobody: undefined,
    databaseUrl: undefined,
    now: () => new Date(Date.now() + clockOffset),
    advance: (duration) => void (clockOffset += milliseconds(duration)),
    codeFor: (email) => mail.sent.map(({ to, text }) => to === email && signInCodeIn(text)).findLast(Boolean),
    restart: () => running.stop().then(() => start(running.port)),
    rows: async (text, values?) => (await running.ctx.pool.query(text, values)).rows,
  };

  async function start(port) {
    running = await startServer({
      config: readConfig({
        ...localEnvironment(database.url, 'http://localhost'),
        PORT: String(port),
        DATABASE_POOL_SIZE: '5',
        ...environment,
      }),
      log: createLogger('debug', { write: (line) => logLines.push(line) }),
      clock: server.now,
      mailer: mail,
      createPush: push.createPush,
    });
    const url = `http://127.0.0.1:${running.port}`;
    Object.assign(server, { url, ctx: running.ctx, nobody: createClient(url), databaseUrl: database.url });
  }

  beforeAll(async () => {
    database = await createDatabase();
    await start(0);
  });

  afterAll(async () => {
    await running?.stop();
    await database?.drop();
  });

  return server;
}
