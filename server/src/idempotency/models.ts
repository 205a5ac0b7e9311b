import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    // No foreign key: its share lock on the profile would invert account deletion's lock order.
    userId: uuid().notNull(),
    key: text().notNull(),
    /** Hash of the method and URL, which detects a key reused for another request. */
    requestHash: text().notNull(),
    /** Ids of the records to answer a repeat with. */
    recordIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.key] }),
    index("idempotency_keys_created_at").on(table.createdAt),
  ],
);
export type IdempotencyKeyRow = typeof idempotencyKeys.$inferSelect;
