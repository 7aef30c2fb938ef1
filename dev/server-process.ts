import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import manifest from '@/package.json';
import { localEnvironment } from './environment';
import { freePort } from './loopback';

const START_LIMIT_MS = 60_000;
const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));

export interface ServerOptions {
  /** What `buildServer` or `npm run build -- --out` was given. */
  folder: string;
  databaseUrl: string;
  /** A free one by default. */
  port?: number;
  /** Further settings, such as an inbox's SMTP_URL. */
  env?: Record<string, string>;
}

export interface ServerProcess {
  url: string;
  port: number;
  pid: number | undefined;
  /** The lines of stdout and stderr so far. */
  output: string[];
  /** The exit code, or null after a signal that ended the process outright. */
  exited: Promise<number | null>;
  /** Sends SIGTERM unless told otherwise, and gives `exited`. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const builds = new Map<string, Promise<unknown>>();

/** Builds once per folder, which must lie inside the project, since the bundle imports from node_modules. */
export async function buildServer(folder: string): Promise<void> {
  const command = ['--import', 'tsx', 'scripts/build.ts', 'server', '--out', folder];
  if (!builds.has(folder)) builds.set(folder, promisify(execFile)(process.execPath, command));
  await builds.get(folder);
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`, { method: 'HEAD' }).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Runs the production entry point as a child process, and resolves once it answers. */
export async function startServerProcess(options: ServerOptions): Promise<ServerProcess> {
  const port = options.port ?? (await freePort());
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, [...NODE_FLAGS, join(options.folder, 'server/main.mjs')], {
    env: {
      ...process.env,
      ...localEnvironment(options.databaseUrl, url),
      PORT: String(port),
      ...options.env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => output.push(line));
  }

  const leaveNoOrphan = (): boolean => child.kill('SIGKILL');
  process.once('exit', leaveNoOrphan);
  const exited = once(child, 'close').then(() => {
    process.off('exit', leaveNoOrphan);
    return child.exitCode;
  });
  const stop: ServerProcess['stop'] = (signal) => {
    child.kill(signal);
    return exited;
  };

  const limit = AbortSignal.timeout(START_LIMIT_MS);
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || limit.aborted) {
      await stop('SIGKILL');
      throw new Error(`The server did not start:\n${output.join('\n')}`);
    }
    await sleep(50);
  }
  return { url, port, pid: child.pid, output, exited, stop };
}
