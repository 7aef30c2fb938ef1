import { expect, test } from 'vitest';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

test('the jobs that end while the server stops are recorded as done', async () => {
  await server.rows(`select graphile_worker.add_job('queue_digests') from generate_series(1, 2000)`);
  for (let restarts = 0; restarts < 8; restarts++) await server.restart();
  await server.rows('delete from graphile_worker._private_jobs where locked_at is null');

  await expect
    .poll(() => server.rows('select id from graphile_worker.jobs where locked_at is not null'))
    .toEqual([]);
});
