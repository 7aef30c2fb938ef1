import { and, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { Page } from '@/domain/types/list';
import type { Db } from '@/server/db/client';

const BATCH_SIZE = 100;

interface RowQuery {
  select: SelectedFields;
  from: PgTable;
  where: SQL | undefined;
  /** Together they are unique among the rows. */
  orderBy: PgColumn[];
}

/** Reads by keys and not by a cursor, so that a slow reader holds no connection. */
export async function* allRows(db: Db, { select, from, where, orderBy }: RowQuery): AsyncGenerator<object> {
  const keyText = orderBy.map((column) => sql`${column}::text`);
  const batchKey = sql<string[]>`array[${sql.join(keyText, sql`, `)}]`;
  let lastKey: string[] | undefined;
  do {
    const batch = await db
      .select({ ...select, batchKey })
      .from(from)
      .where(and(where, lastKey && sql`${orderBy} > ${lastKey}`))
      .orderBy(...orderBy)
      .limit(BATCH_SIZE);
    yield* batch.map(({ batchKey, ...row }) => row);
    lastKey = batch[BATCH_SIZE - 1]?.batchKey;
  } while (lastKey);
}

export async function* allItems<Item>(read: (cursor?: string) => Promise<Page<Item>>): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await read(cursor);
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
