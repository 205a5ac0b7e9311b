import type { ErrorBody } from "@trailmuster/contract/errors";
import { isNotNull } from "drizzle-orm";
import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    // No foreign key: its share lock on the profile would invert account deletion's lock order.
    userId: uuid().notNull(),
    key: text().notNull(),
    /** Hash of the method and URL, which detects a key reused for another request. */
    requestHash: text().notNull(),
    /** Ids of the records to answer a repeat with, or the `id` in a refused request's body. */
    recordIds: uuid().array().notNull(),
    /** Set if the request was refused and changed nothing. A repeat gets the same error. */
    refusal: jsonb().$type<ErrorBody & { status: number }>(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.key] }),
    index("idempotency_keys_created_at").on(table.createdAt),
    index("idempotency_keys_refused_at").on(table.createdAt).where(isNotNull(table.refusal)),
    index("idempotency_keys_refused_record_ids")
      .on(table.userId, table.recordIds)
      .where(isNotNull(table.refusal)),
  ],
);
export type IdempotencyKeyRow = typeof idempotencyKeys.$inferSelect;
