import { appendFile, cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { startServerProcess } from '@/dev/server-process';
import { buildServiceWorker } from '@/scripts/web/service-worker';
import { versionScripts } from '@/scripts/web/version-scripts';
import { BUILD_FOLDER } from './build';
import { test as base } from './test';

/** A copy of the build in which only the other screens' chunk differs, as after a small fix. */
async function buildNextRelease(folder) {
  await cp(BUILD_FOLDER, folder, { recursive: true, filter: (file) => !/\.(br|gz|map)$/.test(file) });
  const web = join(folder, 'web');
  const chunk = (await readdir(web, { recursive: true })).find((file) => /screens-\w+\.js$/.test(file));
  await appendFile(join(web, chunk), "\ndocument.documentElement.dataset.release = 'next';");
  await versionScripts(web);
  await buildServiceWorker(web);
}

export const test = base.extend({
  /** A server of the test's own, which can be stopped or given the next release. */
  site: async ({ server: { databaseUrl, env }, open }, provide) => {
    const next = await mkdtemp(`${BUILD_FOLDER}-next-`);
    let running = await startServerProcess({ folder: BUILD_FOLDER, databaseUrl, env });
    const { url, port } = running;
    await provide({
      open: (path, options) => open(path, { baseURL: url, serviceWorkers: 'allow', ...options }),
      stop: () => running.stop('SIGKILL'),
      deploy: async () => {
        await buildNextRelease(next);
        await running.stop('SIGKILL');
        running = await startServerProcess({ folder: next, databaseUrl, env, port });
      },
    });
    await running.stop('SIGKILL');
    await rm(next, { recursive: true });
  },
});
