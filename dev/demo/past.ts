import { subHours } from 'date-fns/subHours';
import type { Transaction } from '@/server/transaction';

export const DAY = 24;

/** The same transaction, as if it ran that many hours ago. */
export function earlier(tx: Transaction, hours: number): Transaction {
  return { ...tx, now: subHours(tx.now, hours).toISOString() };
}

export function atSignUp(tx: Transaction): Transaction {
  return earlier(tx, 60 * DAY);
}
