import pLimit, { type LimitFunction } from 'p-limit';
import { isOutage } from '@/server/db/failures';
import { Refusal } from '@/server/errors';

export type QueueWrite = <T>(userId: string, write: () => T | Promise<T>) => Promise<T>;

interface UserQueue {
  limit: LimitFunction;
  length: number;
  outages: number;
}

const WRITES_AT_ONCE = 2;

/**
 * A write can wait for a lock, and holds a connection meanwhile. So a user's further writes wait here, without one,
 * and fail with the write ahead of them if the database does not serve it.
 */
export function createWriteQueues(poolSize: number): QueueWrite {
  const concurrency = Math.min(WRITES_AT_ONCE, poolSize - 1);
  const queues = new Map<string, UserQueue>();

  return (userId, write) => {
    const queue = queues.get(userId) ?? { limit: pLimit(concurrency), length: 0, outages: 0 };
    const outagesOnArrival = queue.outages;
    queues.set(userId, queue);
    queue.length++;
    return queue.limit(async () => {
      try {
        if (queue.outages > outagesOnArrival) throw new Refusal('unavailable');
        return await write();
      } catch (error) {
        if (isOutage(error)) queue.outages++;
        throw error;
      } finally {
        if (--queue.length === 0) queues.delete(userId);
      }
    });
  };
}
