import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection trouble, rollbacks, exhausted resources, shutdowns and timeouts, a closed database, a lock
// that stays held and a standby that only reads.
const PASSING_STATE = /^(08|40|53|57|55000|55P03|25006)/;
const LOST_CONNECTION = /connection|timeout/i;

/** Drizzle's wrapper quotes the query's parameters, so only what it wraps may be looked at. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function hasState(error: unknown, sqlState: string): boolean {
  const cause = driverError(error);
  return cause instanceof pg.DatabaseError && cause.code === sqlState;
}

export function isDeadlock(error: unknown): boolean {
  return hasState(error, '40P01');
}

export function isLockTimeout(error: unknown): boolean {
  return hasState(error, '55P03');
}

export function refersToMissingRow(error: unknown): boolean {
  return hasState(error, '23503');
}

export function isOutage(error: unknown): boolean {
  const cause = driverError(error);
  if (cause instanceof pg.DatabaseError) return PASSING_STATE.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isOutage);
  return cause instanceof Error && ('syscall' in cause || LOST_CONNECTION.test(cause.message));
}
