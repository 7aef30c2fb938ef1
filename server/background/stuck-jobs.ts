import { sql } from 'drizzle-orm';
import type { Context } from '@/server/context';

/**
 * A job that has been locked for longer than any task takes belongs to a process that died or lost the database.
 * Left alone, it would stay locked for four hours. Jobs that will never run again are removed.
 */
export async function releaseStuckJobs({ db }: Context): Promise<void> {
  await db.execute(sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'))`);
  await db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
}
