import { once } from 'node:events';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { spawnExpo } from './expo-cli';

async function exportApp(platforms: string[], directory: string): Promise<void> {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const [exitCode] = await once(
    spawnExpo(['export', ...targets, ...bytecode, '--output-dir', directory]),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`The export for ${platforms.join(' and ')} failed.`);
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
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
    const files = await readdir(directory, { recursive: true });
    await Promise.all(
      files.filter((file) => /\.(js|css|ttf)$/.test(file)).map((file) => precompress(join(directory, file))),
    );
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
