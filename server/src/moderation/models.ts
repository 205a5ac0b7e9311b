import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { profiles } from "../profiles/models";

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
