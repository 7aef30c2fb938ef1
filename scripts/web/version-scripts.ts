import { createHash } from 'node:crypto';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SCRIPTS = '/_expo/static/js';

/**
 * Names the scripts' folder by a hash of them all. Expo's own hashes leave out the chunk names that a script holds, so
 * after a change to one chunk alone, a browser would keep its cached entry and ask for the old chunk for ever.
 */
export async function versionScripts(directory: string): Promise<void> {
  const [folder] = await readdir(join(directory, SCRIPTS));
  const from = `${SCRIPTS}/${folder}/`;
  const scripts = (await readdir(join(directory, from))).filter((name) => name.endsWith('.js')).sort();
  const files = ['index.html', ...scripts.map((name) => from + name)].map((file) => join(directory, file));

  const hash = createHash('sha256');
  for (const file of files) hash.update(await readFile(file));
  const to = `${SCRIPTS}/${hash.digest('hex').slice(0, 12)}/`;

  for (const file of files) await writeFile(file, (await readFile(file, 'utf8')).replaceAll(from, to));
  await rename(join(directory, from), join(directory, to));
}
