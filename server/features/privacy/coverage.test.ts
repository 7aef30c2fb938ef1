import { drizzle } from 'drizzle-orm/node-postgres';
import { beforeAll, expect, test } from 'vitest';
import { lockCaller } from '@/server/features/account/lock-users';
import { newMatch } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { exportAccount } from './export-account';

// Every table of the schema counts as personal unless it is excused here.
const NOT_EXPORTED = {
  skill_codes: 'part of the catalogue',
  sign_in_codes: 'secret',
  passkey_challenges: 'secret',
  deleted_addresses: 'never about a live account',
  rate_limits: 'counters that last an hour at most',
  socket_io_attachments: 'copies of events that last a minute at most',
};
const NOT_ERASED = { skill_codes: 'part of the catalogue' };

const server = testServer();
const read = new Set();
const written = new Set();
const deleted = new Set();

function noting(tx, pattern, tables) {
  const logQuery = (query) =>
    [...query.matchAll(pattern)].forEach(([, verb, table]) => tables(verb).add(table));
  return drizzle(tx.db.$client, { casing: 'snake_case', logger: { logQuery } });
}

async function tablesBeyond(covered) {
  const tables = await server.rows(`select tablename from pg_tables where schemaname = 'public'`);
  return new Set(tables.map(({ tablename }) => tablename).filter((table) => !covered.includes(table)));
}

beforeAll(async () => {
  const { seeker, employer } = await newMatch(server);
  for (const user of [seeker, employer]) {
    await transact(server.ctx, async (tx) => {
      await exportAccount(
        noting(tx, /(from|join) "(\w+)"/g, () => read),
        user,
      );
      const db = noting(tx, /^(delete from|update|insert into) "(\w+)"/g, (verb) =>
        verb === 'delete from' ? deleted : written,
      );
      await eraseAccount({ ...tx, db }, await lockCaller(tx, user.id));
    });
  }
});

test('the export reads every table that can hold something about a user', async () => {
  expect(await tablesBeyond([...read])).toEqual(new Set(Object.keys(NOT_EXPORTED)));
});

test('the deletion changes every such table, itself or by a cascade', async () => {
  const cascades = await server.rows(`
    select conrelid::regclass::text as child, confrelid::regclass::text as parent
    from pg_constraint where confdeltype = 'c'`);
  const cascaded = cascades.filter(({ parent }) => deleted.has(parent)).map(({ child }) => child);
  expect(await tablesBeyond([...written, ...deleted, ...cascaded])).toEqual(new Set(Object.keys(NOT_ERASED)));
});
