import { Column, is, type SQL, sql } from "drizzle-orm";

type Row = Record<string, unknown>;

/**
 * Returns a subquery that selects `fields` as one JSON array, so that one statement can read several
 * tables. `source` is the query from its FROM list on.
 */
export function selectJsonRows(fields: Record<string, Column | SQL>, source: SQL): SQL<Row[]> {
  const selection = Object.entries(fields).map(
    ([key, field]) => sql`${field} as ${sql.identifier(key)}`,
  );
  const columns = Object.entries(fields).flatMap(([key, column]) =>
    is(column, Column) ? { key, column } : [],
  );

  function decodeRow(row: Row): Row {
    for (const { key, column } of columns) {
      if (row[key] !== null) row[key] = column.mapFromDriverValue(row[key]);
    }
    return row;
  }

  const query = sql`select ${sql.join(selection, sql`, `)} from ${source}`;
  return sql`(select coalesce(json_agg(selected), '[]') from (${query}) as selected)`.mapWith(
    (rows: Row[]) => rows.map(decodeRow),
  );
}
