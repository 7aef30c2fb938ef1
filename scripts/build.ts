import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import { spawnExpo } from './expo-cli';
import { precompress } from './web/precompress';
import { buildServiceWorker } from './web/service-worker';
import { setSourceMapsAside } from './web/source-maps';
import { versionScripts } from './web/version-scripts';

async function exportApp(platforms: string[], directory: string): Promise<void> {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const sourceMaps = process.env.SENTRY_DSN ? ['--source-maps', 'external'] : [];
  // For metro.config.js, which Expo does not tell.
  const env = { EXPORT_PLATFORMS: platforms.join() };
  const [exitCode] = await once(
    spawnExpo(['export', ...targets, ...bytecode, ...sourceMaps, '--output-dir', directory], env),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`The export for ${platforms.join(' and ')} failed.`);
}

const TARGETS: Record<string, (directory: string) => Promise<void>> = {
  server: async (outdir) => {
    await rm(outdir, { recursive: true, force: true });
    await build({
      entryPoints: { main: 'server/main.ts', admin: 'server/admin.ts' },
      outdir,
      outExtension: { '.js': '.mjs' },
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      sourcemap: true,
      sourcesContent: false,
    });
    await cp('server/db/migrations', join(outdir, 'migrations'), { recursive: true });
  },

  web: async (directory) => {
    await exportApp(['web'], directory);
    await versionScripts(directory);
    await setSourceMapsAside(directory);
    await buildServiceWorker(directory);
    await precompress(directory);
  },

  phones: (directory) => exportApp(['ios', 'android'], directory),
};

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string', default: 'dist' } },
  });
  for (const name of positionals.length > 0 ? positionals : ['server', 'web']) {
    const buildTarget = TARGETS[name];
    if (!buildTarget) throw new Error(`"${name}" is not one of ${Object.keys(TARGETS).join(', ')}.`);
    await buildTarget(join(values.out, name));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
