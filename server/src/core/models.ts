import { bigint, integer, pgTable, varchar } from "drizzle-orm/pg-core";

/** rate-limiter-flexible's table. The library fixes the names and the order of the columns. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
