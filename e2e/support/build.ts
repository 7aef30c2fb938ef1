import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The build sends its crash reports here. Only the test of crash reports listens. */
export const SENTRY_DSN = 'http://public@127.0.0.1:29741/1';

/** E2E_BUILD names a build that is there already. */
export const BUILD_FOLDER = process.env.E2E_BUILD ?? '.cache/e2e';

export const startBuild = () =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts', '--out', BUILD_FOLDER], {
    env: { ...process.env, SENTRY_DSN },
  });

export default async function build() {
  if (!process.env.E2E_BUILD) await startBuild();
}
