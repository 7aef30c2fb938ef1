import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

// The others, such as crash reports and the ad reader, serve few users, and tasks that need a network anyway.
const OFFLINE_CHUNKS = ['entry', '__*', 'screens', 'ChatScreen', 'recogniser', 'pack'];

/** Matches the addresses of the routes in app/, with or without a query, and nothing that the server answers itself. */
async function appPaths(): Promise<RegExp> {
  const files = await readdir('app', { recursive: true });
  const paths = files
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) =>
      file
        .replace(/\.tsx$/, '')
        .split(/[/\\]/)
        .filter((segment) => segment !== 'index' && !segment.startsWith('('))
        .map((segment) => (segment.startsWith('[') ? '/[^/?]+' : `/${segment}`))
        .join(''),
    );
  return new RegExp(`^(${paths.sort().join('|')})/?(\\?|$)`);
}

export async function buildServiceWorker(directory: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: directory,
    globPatterns: [
      '**/*.{html,css,ttf,ico}',
      'splash.png',
      'manifest.json',
      `_expo/**/{${OFFLINE_CHUNKS}}-*.js`,
    ],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await build({
    entryPoints: ['lib/web-app/worker/offline-shell.ts'],
    outfile: join(directory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      APP_FILES: JSON.stringify(manifestEntries),
      APP_PATHS: JSON.stringify((await appPaths()).source),
    },
  });
}
