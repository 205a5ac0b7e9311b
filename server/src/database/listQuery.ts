import { Column, fillPlaceholders, is, type Query } from "drizzle-orm";
import pg from "pg";
import type { Database, Executor } from "./connection";
import { definePreparedQuery } from "./preparedQuery";

interface SelectQuery<Row> {
  _: { selectedFields: Record<string, unknown>; result: Row[] };
  toSQL(): Query;
}

// Drizzle's columns decode dates and instants from text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, String);

function createRowDecoder<Row>(query: SelectQuery<Row>): (cells: unknown[]) => Row {
  const fields = Object.entries(query._.selectedFields).map(([key, field], index) => ({
    key,
    index,
    column: is(field, Column) ? field : undefined,
  }));
  return cells => {
    const row: Record<string, unknown> = {};
    for (const { key, index, column } of fields) {
      const cell = cells[index];
      row[key] = column && cell !== null ? column.mapFromDriverValue(cell) : cell;
    }
    return row as Row;
  };
}

/**
 * A prepared SELECT of many rows. It bypasses Drizzle's row mapper, which inspects each field again
 * for every row. The selection must be flat, and a field that is not a column is not decoded.
 */
export function defineListQuery<Row>(
  name: string,
  build: (executor: Executor) => SelectQuery<Row>,
): (db: Database, placeholderValues: Record<string, unknown>) => Promise<Row[]> {
  const getStatement = definePreparedQuery(executor => {
    const query = build(executor);
    return { ...query.toSQL(), decodeRow: createRowDecoder(query) };
  });
  return async (db, placeholderValues) => {
    const { sql: text, params, decodeRow } = getStatement(db);
    const values = fillPlaceholders(params, placeholderValues);
    const { rows } = await db.$client.query({ name, text, types, rowMode: "array" }, values);
    return rows.map(decodeRow);
  };
}
