import { expect } from 'vitest';

async function runDueJobs(server, tried) {
  const due = await server.rows('select id from graphile_worker.jobs where run_at <= $1 and id <> all($2)', [
    server.now(),
    tried,
  ]);
  if (due.length === 0) return;
  const ids = [due.map(({ id }) => id)];
  await server.rows('select graphile_worker.reschedule_jobs($1, run_at => now(), attempts => 0)', ids);
  await server.rows('notify "jobs:insert"');
  const untried =
    'select key from graphile_worker.jobs where id = any($1) and (attempts = 0 or locked_at is not null)';
  await expect.poll(() => server.rows(untried, ids)).toEqual([]);
  await runDueJobs(server, tried.concat(...ids));
}

/** Moves the server's clock on, and has its worker run the jobs that are due by then. The queue's own clock is real. */
export async function letTimePass(server, duration) {
  server.advance(duration);
  await runDueJobs(server, []);
}
