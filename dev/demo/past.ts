import { subHours } from 'date-fns/subHours';
import type { Work } from '@/server/work';

export const DAY = 24;

/** The same transaction, as if it ran that many hours ago. */
export function earlier(work: Work, hours: number): Work {
  return { ...work, now: subHours(work.now, hours).toISOString() };
}

export function atSignUp(work: Work): Work {
  return earlier(work, 60 * DAY);
}
