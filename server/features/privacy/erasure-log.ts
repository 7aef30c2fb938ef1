import { open } from 'node:fs/promises';
import type { Context } from '@/server/context';

export interface Erasure {
  erasedUserId: string;
  erasedAt: string;
}

export interface LoggedErasure extends Erasure {
  heirId?: string;
}

/** Of a member from a company, by its owner at that time. */
export interface Removal {
  removedUserId: string;
  removedBy: string;
  removedAt: string;
}

// Log collectors put their own text around a line, and may escape its quotes.
const ERASURE_LINE = /erasedUserId\W+([\da-f-]{36})\W+erasedAt\W+([\dT:.-]+Z)/;
const HAND_OVER_LINE = /formerOwnerId\W+([\da-f-]{36})\W+heirId\W+([\da-f-]{36})/;
const REMOVAL_LINE = /removedUserId\W+([\da-f-]{36})\W+removedBy\W+([\da-f-]{36})\W+removedAt\W+([\dT:.-]+Z)/;

/** The database cannot hold this, as a restored backup would forget it. So it is written at any log level. */
function logForRestore({ log }: Context, facts: object, message: string): void {
  log.child({}, { level: 'info' }).info(facts, message);
}

export async function logErasure(ctx: Context, { erasedUserId, erasedAt }: Erasure): Promise<void> {
  logForRestore(ctx, { erasedUserId, erasedAt }, 'account erased');
}

export function logHandOver(ctx: Context, formerOwnerId: string, heirId: string): void {
  logForRestore(ctx, { formerOwnerId, heirId }, 'company handed over');
}

export function logRemoval(ctx: Context, { removedUserId, removedBy, removedAt }: Removal): void {
  logForRestore(ctx, { removedUserId, removedBy, removedAt }, 'member removed');
}

/** Both oldest first. An erasure comes with whom the user had handed their company to. */
export async function readErasureLog(
  logFiles: string[],
): Promise<{ erasures: LoggedErasure[]; removals: Removal[] }> {
  const erasures = new Map<string, string>();
  const heirs = new Map<string, string>();
  const removals: Removal[] = [];
  for (const file of logFiles) {
    for await (const line of (await open(file)).readLines()) {
      const [, erasedUserId, erasedAt] = ERASURE_LINE.exec(line) ?? [];
      if (erasedUserId && erasedAt) erasures.set(erasedUserId, erasedAt);
      const [, formerOwnerId, heirId] = HAND_OVER_LINE.exec(line) ?? [];
      if (formerOwnerId && heirId) heirs.set(formerOwnerId, heirId);
      const [, removedUserId, removedBy, removedAt] = REMOVAL_LINE.exec(line) ?? [];
      if (removedUserId && removedBy && removedAt) removals.push({ removedUserId, removedBy, removedAt });
    }
  }
  return {
    erasures: [...erasures]
      .map(([erasedUserId, erasedAt]) => ({ erasedUserId, erasedAt, heirId: heirs.get(erasedUserId) }))
      .sort((a, b) => a.erasedAt.localeCompare(b.erasedAt)),
    removals: removals.sort((a, b) => a.removedAt.localeCompare(b.removedAt)),
  };
}
