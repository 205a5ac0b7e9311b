import { pgTable, text } from "drizzle-orm/pg-core";

export const permits = pgTable("permits", {
  id: text().primaryKey(),
  name: text().notNull(),
});
