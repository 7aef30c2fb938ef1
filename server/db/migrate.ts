import { fileURLToPath, URL } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { followImplications } from '@/server/features/skills/broader-skills';
import { numberNewSkills } from '@/server/features/skills/skill-codes';
import { type Logger, workerLogger } from '@/server/log';
import { dbOf } from './client';
import { connectToDatabase } from './connect';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

/** Processes that start together take turns; the lock ends with the connection. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  try {
    const db = dbOf(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('kannwas migrations'))`);
    await applyMigrations(db, { migrationsFolder });
    await runMigrations({ connectionString: databaseUrl, logger: workerLogger(log) });
    await numberNewSkills(db);
    await followImplications(db);
  } finally {
    await client.end();
  }
}
