import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { TIMES, WORKLOADS } from '@/domain/vocabulary';

const LISTS = [
  { column: 'workloads', values: WORKLOADS, firstBit: 0 },
  { column: 'times', values: TIMES, firstBit: WORKLOADS.length },
].map((list) => ({ ...list, allBits: (2 ** list.values.length - 1) << list.firstBit }));

/** A row's `workloads` and `times` as bits, small enough for Discover's indexes. An empty list sets all of its bits. */
export function hoursMaskOf(): SQL<number> {
  const masks = LISTS.map(({ column, values, firstBit, allBits }) => {
    const bits = values.map((value, at) => `('${value}' = any(${column}))::int * ${1 << (firstBit + at)}`);
    return `coalesce(nullif(${bits.join(' + ')}, 0), ${allBits})`;
  });
  return sql.raw(masks.join(' + ')).mapWith(Number);
}

/** False only if both name workloads, or both name times, and none of them is shared. */
export function hoursFit(mask: SQLWrapper, other: SQLWrapper): SQL<boolean> {
  const shared = LISTS.map(({ allBits }) => sql`(${mask} & ${other} & ${sql.raw(String(allBits))}) <> 0`);
  return sql`(${sql.join(shared, sql` and `)})`;
}
