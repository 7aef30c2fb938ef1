import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const FILE = '.cache/dev-secret';

/** Random, because the local network reaches this server. Kept, so that a restart signs nobody out. */
export function keptSecret(): string {
  if (!existsSync(FILE)) {
    mkdirSync(dirname(FILE), { recursive: true });
    writeFileSync(FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(FILE, 'utf8');
}
