import { expect, test } from 'vitest';
import { testServer } from '@/server/testing/test-server';
import { releaseStuckJobs } from './stuck-jobs';

const server = testServer();

test("a dead process's job is free again after minutes, a running one is left alone, a spent one goes", async () => {
  const states = {
    abandoned: `locked_by = 'dead', locked_at = now() - interval '6 minutes'`,
    running: `locked_by = 'alive', locked_at = now() - interval '1 minute'`,
    spent: 'attempts = max_attempts',
  };
  for (const [key, state] of Object.entries(states)) {
    await server.rows(`select graphile_worker.add_job('unclaimed', job_key => $1)`, [key]);
    await server.rows(`update graphile_worker._private_jobs set ${state} where key = $1`, [key]);
  }

  await releaseStuckJobs(server.ctx);

  const left = `select key, locked_by from graphile_worker.jobs where task_identifier = 'unclaimed' order by key`;
  expect(await server.rows(left)).toEqual([
    { key: 'abandoned', locked_by: null },
    { key: 'running', locked_by: 'alive' },
  ]);
});
