import { setTimeout } from 'node:timers/promises';
import { run, type TaskList } from 'graphile-worker';
import type { Context } from '@/server/context';
import { BATCH_TIMEOUTS, createPool, dbOf } from '@/server/db/client';
import { isOutage } from '@/server/db/failures';
import { workerLogger } from '@/server/log';
import { QUEUED_TASKS, SCHEDULED_TASKS } from './tasks';

const CONCURRENCY = 2;

/** The queue stores a failure's message, which can quote an address or a user's text. */
async function runDiscreetly({ log }: Context, task: string, running: Promise<void>): Promise<void> {
  await running.catch((err: unknown) => {
    log.error({ err, task }, 'task failed');
    throw new Error('The task failed. The log says how.');
  });
}

/** Returns a function that stops the worker once its running jobs are done. */
export async function startWorker(serverContext: Context): Promise<() => Promise<void>> {
  const { config, log } = serverContext;
  // One connection listens and each job has one, so jobs take none from requests.
  const pgPool = createPool(config.databaseUrl, CONCURRENCY + 1, log, BATCH_TIMEOUTS);
  const ctx = { ...serverContext, pool: pgPool, db: dbOf(pgPool) };
  const scheduled = Object.entries(SCHEDULED_TASKS);
  const taskList: TaskList = Object.fromEntries([
    ...Object.entries(QUEUED_TASKS).map(([name, task]) => [
      name,
      (payload: never) => runDiscreetly(ctx, name, task(ctx, payload)),
    ]),
    ...scheduled.map(([name, { task }]) => [name, () => runDiscreetly(ctx, name, task(ctx))]),
  ]);
  // graphile-worker does not await the query that records a job's end, so an outage there would end the process.
  const surviveOutage = (err: unknown): void => {
    if (!isOutage(err)) throw err;
    ctx.log.warn({ err }, 'end of a job not recorded');
  };
  process.on('unhandledRejection', surviveOutage);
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
    // An ending pool serves nobody who still waits, and a job whose end is not recorded would run again.
    while (pgPool.waitingCount > 0) await setTimeout(10);
    await pgPool.end();
    process.off('unhandledRejection', surviveOutage);
  };
}
