import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { PAGE_SIZE } from '@/domain/limits';
import type { Page } from '@/domain/types/list';

/** Pages by a number or a time, by default highest first, with the id to break ties. */
export interface Keyset {
  /** Select this as `cursor`. */
  cursor: SQL<string>;
  after: (cursor: string | undefined) => SQL | undefined;
  order: SQL[];
  limit: number;
}

export function keyset(key: PgColumn, id: PgColumn, direction?: 'ascending'): Keyset {
  const [beyond, by] = direction ? [sql`>`, asc] : [sql`<`, desc];
  const isNumber = key.dataType === 'number';
  const asNumber = isNumber ? key : sql`(extract(epoch from ${key}) * 1000)::bigint`;
  return {
    cursor: sql<string>`${asNumber} || '_' || ${id}`,
    after: (cursor) => {
      if (!cursor) return undefined;
      const [lastKey, lastId] = cursor.split('_');
      const bound = isNumber ? sql`${lastKey}::bigint` : new Date(Number(lastKey)).toISOString();
      return sql`(${key}, ${id}) ${beyond} (${bound}, ${lastId})`;
    },
    order: [by(key), by(id)],
    limit: PAGE_SIZE + 1,
  };
}

export function toPage<Row extends { cursor: string }>(rows: Row[]): Page<Omit<Row, 'cursor'>> {
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...item }) => item),
    nextCursor: rows.length > PAGE_SIZE ? (rows[PAGE_SIZE - 1]?.cursor ?? null) : null,
  };
}
