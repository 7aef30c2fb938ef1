import { getTableColumns, type SQL, sql, type SQLWrapper, type Table } from 'drizzle-orm';

/** Drizzle drops table names from a one-table select list. Nested like this, a correlated query keeps them. */
export function subquery<T>(query: SQL): SQL<T> {
  return sql<T>`(${query})`;
}

/** A value that each run of a prepared query is given under this name. */
export function given(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Like `inArray`, but with one parameter however long the list is. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The row of a statement that cannot come back empty. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}

export function columnsExcept<T extends Table, Name extends keyof T['_']['columns']>(
  table: T,
  name: Name,
): Omit<T['_']['columns'], Name> {
  const { [name]: leftOut, ...columns } = getTableColumns(table);
  return columns;
}
