import { type Column, type SQL, sql } from "drizzle-orm";
import { bigint, index, integer, pgTable, text, varchar } from "drizzle-orm/pg-core";

/** A key is the limit's name, a colon and the hash of its subject. */
export function extractSubjectHash(key: Column): SQL {
  return sql`split_part(${key}, ':', 2)`;
}

/** rate-limiter-flexible's table. The library fixes the names and the order of the columns. */
export const rateLimits = pgTable(
  "rate_limits",
  {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: "number" }),
  },
  table => [index("rate_limits_subject_hash").on(extractSubjectHash(table.key))],
);

/** One row. Any role that can connect may LISTEN and NOTIFY, but only ours can read this name. */
export const tripChannel = pgTable("trip_channel", { name: text().primaryKey() });
