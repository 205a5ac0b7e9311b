import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { permits } from "../permits/models";
import { profiles } from "../profiles/models";

export const watchItems = pgTable(
  "watch_items",
  {
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    permitId: text()
      .notNull()
      .references(() => permits.id),
    notify: boolean().notNull().default(true),
    windowIds: text().array(),
    /** `opensAt` of the last window whose opening was alerted. */
    lastNotifiedWindow: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.permitId, table.userId] }),
    index("watch_items_user_id").on(table.userId),
  ],
);
export type WatchItemRow = typeof watchItems.$inferSelect;
