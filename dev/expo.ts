import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { spawnExpo } from '@/scripts/expo-cli';
import type { Ports } from './ports';

export interface RunningExpo {
  /** Expo answers, and has built the web app's first bundle. */
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop: () => Promise<void>;
}

const POLL_MS = 250;
const STOP_LIMIT_MS = 5000;

// Progress and greetings. Warnings, errors and the app's own logs get through.
const CHATTER =
  /^\s*$|[░▓]|Bundled \d+ms|^(Starting (project|Metro)|Waiting on|Logs for your project|Networking has been disabled|Skipping dependency validation)|Stopped server|Logs will appear in|Download the React DevTools|Running application "main"/;

async function warmUp(url: string, signal: AbortSignal): Promise<void> {
  const fetchPage = (): Promise<Response> =>
    fetch(url, { signal }).catch(() => sleep(POLL_MS, null, { signal }).then(fetchPage));
  const page = await (await fetchPage()).text();
  for (const [, script] of page.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(`${url}${script}`, { signal })).arrayBuffer();
  }
}

export function startExpo(ports: Ports): RunningExpo {
  const expo = spawnExpo(
    ['start', '--dev-client', '--port', String(ports.app)],
    // Built lazily, each screen would keep its first visitor waiting for seconds.
    { EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_API_PORT: String(ports.server) },
    ['ignore', 'pipe', 'pipe'],
  );
  for (const input of [expo.stdout, expo.stderr].filter((stream) => stream !== null)) {
    createInterface({ input }).on('line', (line) => {
      if (!CHATTER.test(stripVTControlCharacters(line))) console.log(line);
    });
  }

  const exited = once(expo, 'exit');
  const warming = new AbortController();
  return {
    ready: warmUp(`http://localhost:${ports.app}`, warming.signal),
    exited,
    stop: async () => {
      warming.abort();
      expo.kill();
      setTimeout(() => expo.kill('SIGKILL'), STOP_LIMIT_MS).unref();
      await exited;
    },
  };
}
