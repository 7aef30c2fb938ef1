import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from './context';
import { type Db, dbOf, prepared } from './db/client';
import { isDeadlock, isLockTimeout } from './db/failures';
import { users } from './db/schema/accounts';
import { given } from './db/sql';
import { Refusal } from './errors';
import type { Realtime } from './realtime/realtime';

type Effect = () => unknown;

/** One transaction. Its events and effects go out after the commit, and never after a rollback. */
export interface Transaction {
  ctx: Context;
  db: Db;
  now: string;
  emit: Realtime['emit'];
  /** An effect is not waited for, and its failure fails no request. */
  afterCommit: (effect: Effect) => void;
}

type Task<T> = (tx: Transaction) => Promise<T>;

const DEADLOCK_RETRIES = 2;
const EFFECTS_AT_ONCE = 10;

async function attempt<T>(ctx: Context, task: Task<T>): Promise<{ result: T; effects: Effect[] }> {
  const effects: Effect[] = [];
  const afterCommit: Transaction['afterCommit'] = (effect) => effects.push(effect);
  // Each job of a batch tells the apps to reload their list. Once is enough.
  const emitted = new Set<string>();
  const emit: Transaction['emit'] = (userIds, event, payload) => {
    const key = JSON.stringify([userIds, event, payload]);
    if (!emitted.has(key)) afterCommit(() => ctx.realtime.emit(userIds, event, payload));
    emitted.add(key);
  };

  // Drizzle's own transaction() never gives its connection back when BEGIN fails.
  const client = await ctx.pool.connect();
  let reusable = false;
  try {
    await client.query('begin');
    const result = await task({ ctx, db: dbOf(client), now: ctx.clock().toISOString(), emit, afterCommit });
    await client.query('commit');
    reusable = true;
    return { result, effects };
  } catch (error) {
    if (error instanceof Refusal || isLockTimeout(error)) {
      await client.query('rollback');
      reusable = true;
    }
    throw error;
  } finally {
    client.release(!reusable);
  }
}

/** A closing job has thousands. Started all at once, they would queue up ahead of everyone's chat messages. */
async function startEffects(ctx: Context, effects: Effect[]): Promise<void> {
  for (const [index, effect] of effects.entries()) {
    if (index > 0 && index % EFFECTS_AT_ONCE === 0) await ctx.realtime.drain();
    Promise.resolve()
      .then(effect)
      .catch((err: unknown) => ctx.log.warn({ err }, 'effect failed after the commit'));
  }
}

export async function transact<T>(ctx: Context, task: Task<T>): Promise<T> {
  for (let retries = 0; ; retries++) {
    try {
      const { result, effects } = await attempt(ctx, task);
      await startEffects(ctx, effects);
      return result;
    } catch (error) {
      if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
    }
  }
}

const holdAccount = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, given('id')), isNull(users.deletedAt), isNull(users.suspendedAt)))
    .for('share')
    .prepare('hold_account'),
);

/** A transaction that a deletion, suspension or block of this user must wait for, so it leaves nothing behind. */
export function transactAs<T>(ctx: Context, user: { id: string }, task: Task<T>): Promise<T> {
  return transact(ctx, async (tx) => {
    const [live] = await holdAccount(tx.db).execute({ id: user.id });
    if (!live) throw new Refusal('unauthorized');
    return task(tx);
  });
}
