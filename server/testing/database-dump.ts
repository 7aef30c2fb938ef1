/** Every row of every table in every schema as text, binary columns included, by table. */
export async function dumpDatabase(server) {
  const tables = await server.rows(`
    select format('%I.%I', table_schema, table_name) as name,
      string_agg(format(case data_type when 'bytea' then 'encode(%I, ''escape'')' else '%I' end, column_name),
        ', ' order by ordinal_position) as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
    group by 1`);
  const contents = tables.map(
    ({ name, columns }) =>
      `array(select row(${columns})::text from ${name} order by 1) as "${name.replace('public.', '')}"`,
  );
  const [dump] = await server.rows(`select ${contents.join(', ')}`);
  return dump;
}

export async function tablesHolding(server, text) {
  const tables = Object.entries(await dumpDatabase(server));
  return tables
    .filter(([, rows]) => rows.some((row) => row.includes(text)))
    .map(([table]) => table)
    .sort();
}
