import { text } from 'node:stream/consumers';
import { drizzle } from 'drizzle-orm/node-postgres';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { lockCaller } from '@/server/features/account/lock-users';
import { newMember } from '@/server/features/members/testing/new-member';
import { newMatch } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';
import { transact } from '@/server/transaction';
import { eraseAccount } from './erase-account';
import { exportAccount } from './export-account';
import { NOT_ERASED, NOT_EXPORTED } from './testing/excused-columns';

const server = testServer();
const exported = new Set();
const overwritten = new Set();
const deletedFrom = new Set();

const tableOf = (column) => column.split('.')[0];

/** A database that shows `watch` each statement with its result. */
function watched({ db }, watch) {
  const query = async (statement, values) => {
    const result = await db.$client.query(statement, values);
    watch(statement.text, result);
    return result;
  };
  return drizzle({ client: { query }, casing: 'snake_case' });
}

/** PostgreSQL names the table and column that each field of a result comes from. */
function noteExport(_statement, { fields }) {
  for (const { tableID, columnID } of fields) exported.add(`${tableID}.${columnID}`);
}

/** A value that a function or a subquery gives may be a copy of the old one, and does not count. */
function noteErasure(statement) {
  const [, verb, table] = /^(delete from|update) "(\w+)"/.exec(statement) ?? [];
  if (verb === 'delete from') deletedFrom.add(table);
  if (verb !== 'update') return;
  for (const [, column] of statement.matchAll(/(?: set|,) "(\w+)" = (?:\$|null|")/g))
    overwritten.add(`${table}.${column}`);
}

const allColumns = () =>
  server.rows(`
    select relname || '.' || attname as name, attrelid || '.' || attnum as origin,
      atttypid = 'uuid'::regtype as "isId"
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''`);

/** Ids only tie rows together, so they count only in a table that is missed whole. */
async function columnsBeyond(isCovered) {
  const columns = await allColumns();
  const reached = columns.filter(isCovered).map(({ name }) => tableOf(name));
  return columns
    .filter((column) => !isCovered(column) && !(column.isId && reached.includes(tableOf(column.name))))
    .map(({ name }) => name);
}

const missedByExport = () => columnsBeyond(({ origin }) => exported.has(origin));

/** A table that the deletion updates keeps rows, so each of its columns counts by itself. */
async function missedByErasure() {
  const cascades = await server.rows(`
    select conrelid::regclass::text as child, confrelid::regclass::text as parent
    from pg_constraint where confdeltype = 'c'`);
  const cascaded = cascades.filter(({ parent }) => deletedFrom.has(parent)).map(({ child }) => child);
  const updated = [...overwritten].map(tableOf);
  const emptied = [...deletedFrom, ...cascaded].filter((table) => !updated.includes(table));
  return columnsBeyond(({ name }) => overwritten.has(name) || emptied.includes(tableOf(name)));
}

function compare(missed, excuses) {
  const excused = Object.values(excuses).flat();
  const covers = (excuse, column) => [column, tableOf(column)].includes(excuse);
  return {
    forgotten: missed.filter((column) => !excused.some((excuse) => covers(excuse, column))),
    needlesslyExcused: excused.filter((excuse) => !missed.some((column) => covers(excuse, column))),
  };
}

beforeAll(async () => {
  const { seeker, employer } = await newMatch(server);
  await newMember(server, employer);
  for (const user of [seeker, employer])
    await transact(server.ctx, async (tx) => text(await exportAccount(watched(tx, noteExport), user)));
  for (const user of [employer, seeker]) {
    await transact(server.ctx, async (tx) =>
      eraseAccount({ ...tx, db: watched(tx, noteErasure) }, await lockCaller(tx, user.id)),
    );
  }
});

const DUTIES = [
  ['export', missedByExport, NOT_EXPORTED],
  ['deletion', missedByErasure, NOT_ERASED],
];

test.each(DUTIES)(
  'the %s covers every column that can hold something about a user',
  async (_duty, missed, excuses) => {
    expect(compare(await missed(), excuses)).toEqual({ forgotten: [], needlesslyExcused: [] });
  },
);

test.each(DUTIES)('a column or a table that the %s forgets is noticed', async (_duty, missed, excuses) => {
  await server.rows('alter table jobs add contact text; create table notes (body text)');
  onTestFinished(() => server.rows('alter table jobs drop contact; drop table notes'));
  expect(compare(await missed(), excuses).forgotten.sort()).toEqual(['jobs.contact', 'notes.body']);
});
