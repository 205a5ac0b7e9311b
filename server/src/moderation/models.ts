import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { profiles } from "../profiles/models";

export const blocks = pgTable(
  "blocks",
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    blockedUserId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index("blocks_blocked_user_id").on(table.blockedUserId),
  ],
);
export type BlockRow = typeof blocks.$inferSelect;

/** Records that a report was mailed, so that a repeat mails nothing. It holds no text. */
export const messageReports = pgTable(
  "message_reports",
  {
    reporterId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    // No foreign key: it would cost a lookup per message whenever a trip is deleted.
    messageId: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.reporterId, table.messageId] })],
);
export type MessageReportRow = typeof messageReports.$inferSelect;
