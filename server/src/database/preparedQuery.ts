import { type Column, type SQL, sql } from "drizzle-orm";
import type { Executor } from "./connection";

export type PreparedQuery<Result> = (executor: Executor) => {
  execute(placeholderValues: Record<string, unknown>): Promise<Result>;
};

/** Drizzle binds a prepared query to one executor, so `build` runs once for each executor. */
export function definePreparedQuery<Query extends object>(
  build: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return executor => {
    const query = queries.get(executor) ?? build(executor);
    queries.set(executor, query);
    return query;
  };
}

/** The subquery hides the array's length. Otherwise PostgreSQL replans for each short array. */
export function matchAnyId(column: Column, placeholderName: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}
