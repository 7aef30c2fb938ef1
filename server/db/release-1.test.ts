import { readFile } from 'node:fs/promises';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '@/dev/databases';
import { tokens, unsubscribeUrl, writtenAt } from '@/dev/fixtures/release-1.json';
import { letTimePass } from '@/server/testing/background';
import { createClient } from '@/server/testing/client';
import { say, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

/** What a migration changes on purpose. */
const REWRITTEN = [
  // A match that has ended is no longer news.
  ['applications', 'has_news'],
];

async function query({ url }, text, values?) {
  const client = await new pg.Client(url).connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

async function restoreRelease1() {
  const database = await createScratchDatabase();
  await query(database, await readFile('dev/fixtures/release-1.sql', 'utf8'));
  return database;
}

test('every value of every row outlives each later migration', async () => {
  const database = await restoreRelease1();
  onTestFinished(database.drop);
  const tables = await query(database, `select tablename from pg_tables where schemaname = 'public'`);
  const everyRow = [...tables.map(({ tablename }) => tablename), 'graphile_worker._private_jobs']
    .map((table) => `select jsonb_build_object('${table}', row) as row from ${table} row`)
    .join(' union all ');
  const written = (await query(database, everyRow)).map(({ row }) => row);
  for (const [table, column] of REWRITTEN) written.forEach((row) => delete row[table]?.[column]);
  expect(written.flatMap(Object.keys)).toEqual(
    expect.arrayContaining(['users', 'jobs', 'applications', 'messages', 'graphile_worker._private_jobs']),
  );

  const applied = await query(database, 'select hash from drizzle.__drizzle_migrations order by id');
  const migrations = readMigrationFiles({ migrationsFolder: 'server/db/migrations' });
  expect(migrations.slice(0, applied.length), 'released migrations never change').toMatchObject(applied);

  for (const { sql } of migrations.slice(applied.length)) {
    await query(database, sql.join('\n'));
    const lost = await query(
      database,
      `with kept as materialized (${everyRow})
       select old from jsonb_array_elements($1) old where not exists (select from kept where kept.row @> old)`,
      [JSON.stringify(written)],
    );
    expect(lost, sql.join('\n')).toEqual([]);
  }
});

describe("today's server on that database", () => {
  const server = testServer({}, { createDatabase: restoreRelease1, startsAt: writtenAt });
  const as = (name) => createClient(server.url, tokens[name]);

  test('sends the mails that were queued, once each', async () => {
    await letTimePass(server, { minutes: 20 });
    await expect
      .poll(() => server.mail.sent.map(({ to }) => to.split('@')[0]).sort())
      .toEqual(['auenlager', 'betrieb', 'joerg', 'joerg', 'mira', 'schnellgeld']);
    const textFor = (name) => server.mail.sent.find(({ to }) => to.startsWith(name)).text;
    expect(textFor('mira')).toContain('Staplerfahrer (m/w/d)');
    expect(textFor('auenlager')).toContain('Packer (m/w/d)');
    expect(textFor('schnellgeld')).toContain('Paketbetrug');
  });

  test("keeps a seeker's session, profile, passkey, applications and swipes", async () => {
    const mira = as('mira');
    expect(await mira.ok('GET /me')).toMatchObject({
      locale: 'en',
      profile: { firstName: 'Mira', skills: ['forklift', 'order-picking', 'packing'], radiusKm: 25 },
    });
    expect(await mira.items('/me/passkeys')).toMatchObject([{ name: 'My phone' }]);
    expect((await mira.items('/applications')).map(({ status }) => status).sort()).toEqual([
      'closed',
      'declined',
      'matched',
      'pending',
      'withdrawn',
    ]);
    expect(await mira.items('/jobs/suggested')).toMatchObject(
      Array(6).fill({ title: 'Lagerhelfer (m/w/d)' }),
    );
  });

  test("keeps an employer's company, logo and jobs, and lets them accept an applicant", async () => {
    const employer = as('auenlager');
    const { company } = await employer.ok('GET /me');
    expect(company.name).toBe('Auenlager GmbH');
    expect(await server.nobody.call(`GET ${company.logoUrl}`)).toMatchObject({ status: 200 });

    const jobs = await employer.items('/jobs');
    expect(jobs).toHaveLength(13);
    for (const { id } of jobs) await employer.ok(`PATCH /jobs/${id}`, { payText: '17 € pro Stunde' });

    const packer = jobs.find(({ title }) => title.startsWith('Packer'));
    const applicants = await employer.items(`/jobs/${packer.id}/applicants`);
    expect(applicants.map(({ firstName }) => firstName).sort()).toEqual(['Jörg', 'Mira']);
    expect(await employer.ok(`POST /applications/${applicants[0].id}/accept`)).toHaveProperty(
      'conversationId',
    );
  });

  test('keeps the chats with their interview, and they go on', async () => {
    const employer = as('auenlager');
    onTestFinished(employer.disconnect);
    const chats = (await employer.items('/conversations')).filter(({ jobTitle }) =>
      /^Stapler/.test(jobTitle),
    );
    expect(chats).toMatchObject([
      { active: false, counterpart: { deleted: true } },
      { active: false, counterpart: { name: 'Ayşe' } },
      { active: true, counterpart: { name: 'Mira' } },
    ]);

    const messages = await as('mira').items(`/conversations/${chats[2].id}/messages`);
    expect(messages.map(({ body }) => body)).toEqual([
      'Hallo Mira, wann kannst du?',
      "Das passt, ich freu' mich 🙂",
      'Schön. Bring deinen Staplerschein mit.',
    ]);
    expect(String(await employer.ok(`GET /messages/${messages[1].id}/calendar`))).toContain('LOCATION:Tor 2');
    expect(await say(employer, chats[2].id, 'Bis dann')).toMatchObject({ message: { seq: 4 } });
  });

  test('keeps blocks, deletions, addresses and the links in old mails', async () => {
    expect(await as('gone').call('GET /me')).toMatchObject({ status: 401 });
    await expect(signIn(server, 'seeker', 'gone@kannwas.example')).rejects.toThrow('account_deleted');

    const { pathname, search } = new URL(unsubscribeUrl);
    await server.nobody.ok(`POST ${pathname}${search}`);
    const joerg = await signIn(server, undefined, 'joerg@kannwas.example');
    expect(await joerg.ok('GET /me')).toMatchObject({ notifyByEmail: false, profile: { radiusKm: 37 } });
    expect(await joerg.items('/blocks')).toHaveLength(1);
  });

  test.each(['mira', 'auenlager'])('exports and deletes the account of %s', async (name) => {
    expect(JSON.stringify(await as(name).ok('GET /me/export'))).toContain('Staplerfahrer');
    expect(await as(name).call('DELETE /me')).toMatchObject({ status: 204 });
  });
});
