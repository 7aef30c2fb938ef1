import { open } from 'node:fs/promises';
import type { Context } from '@/server/context';

export interface Erasure {
  erasedUserId: string;
  erasedAt: string;
}

// Log collectors put their own text around a line, and may escape its quotes.
const ERASURE_LINE = /erasedUserId\W+([\da-f-]{36})\W+erasedAt\W+([\dT:.-]+Z)/;

/** The database cannot hold this, as a restored backup would forget it. So it is written at any log level. */
export async function logErasure({ log }: Context, { erasedUserId, erasedAt }: Erasure): Promise<void> {
  log.child({}, { level: 'info' }).info({ erasedUserId, erasedAt }, 'account erased');
}

export async function* readErasures(logFiles: string[]): AsyncGenerator<Erasure> {
  for (const file of logFiles) {
    for await (const line of (await open(file)).readLines()) {
      const [, erasedUserId, erasedAt] = ERASURE_LINE.exec(line) ?? [];
      if (erasedUserId && erasedAt) yield { erasedUserId, erasedAt };
    }
  }
}
