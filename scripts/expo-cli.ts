import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

// With these, Expo's CLI needs neither the internet nor a display, and leaves the phone release's .env unread.
const SELF_CONTAINED = {
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  BROWSER: 'none',
};

export function spawnExpo(
  args: string[],
  env: Record<string, string> = {},
  stdio: SpawnOptions['stdio'] = 'inherit',
): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    stdio,
    env: { ...SELF_CONTAINED, ...process.env, ...env },
  });
}
