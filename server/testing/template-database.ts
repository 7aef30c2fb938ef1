import { createScratchDatabase } from '@/dev/databases';
import { migrate } from '@/server/db/migrate';
import { createLogger } from '@/server/log';

/** Vitest's global setup: migrates once, and each suite clones the result. */
export default async function setup(project) {
  const template = await createScratchDatabase();
  await migrate(template.url, createLogger('silent'));
  project.provide('templateDatabase', template.name);
  return template.drop;
}
