import { run, type TaskList } from 'graphile-worker';
import type { Context } from '@/server/context';
import { createPool } from '@/server/db/client';
import { workerLogger } from '@/server/log';
import { QUEUED_TASKS, SCHEDULED_TASKS } from './tasks';

const CONCURRENCY = 2;

/** Returns a function that stops the worker once its running jobs are done. */
export async function startWorker(ctx: Context): Promise<() => Promise<void>> {
  const pgPool = createPool(ctx.config.databaseUrl, CONCURRENCY + 1, ctx.log);
  const scheduled = Object.entries(SCHEDULED_TASKS);
  const taskList: TaskList = Object.fromEntries([
    ...Object.entries(QUEUED_TASKS).map(([name, task]) => [name, (payload: never) => task(ctx, payload)]),
    ...scheduled.map(([name, { task }]) => [name, () => task(ctx)]),
  ]);
  const runner = await run({
    pgPool,
    taskList,
    crontab: scheduled.map(([name, { cron }]) => `${cron} ${name} ?max=3&jobKey=${name}`).join('\n'),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: workerLogger(ctx.log),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
