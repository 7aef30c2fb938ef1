import { cp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Puts the scripts and their maps beside the web app, for `sentry-cli` to upload, so that the maps are not served. */
export async function setSourceMapsAside(directory: string): Promise<void> {
  const aside = join(directory, '../source-maps');
  const maps = (await readdir(directory, { recursive: true })).filter((file) => file.endsWith('.map'));
  await rm(aside, { recursive: true, force: true });
  if (maps.length > 0) await cp(join(directory, '_expo/static/js'), aside, { recursive: true });
  await Promise.all(maps.map((file) => rm(join(directory, file))));
}
