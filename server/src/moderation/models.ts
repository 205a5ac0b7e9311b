import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { profiles } from "../profiles/models";

/** A user's latest mailed report of a message. It holds no copy of the message. */
export const messageReports = pgTable(
  "message_reports",
  {
    reporterId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    // No foreign key: it would cost a lookup per message whenever a trip is deleted.
    messageId: uuid().notNull(),
    /** Deleting the sender's account deletes the report too, because `reason` is about them. */
    senderUserId: uuid().references(() => profiles.id, { onDelete: "cascade" }),
    reason: text().notNull().default(""),
    /** Tells a retry, which mails nothing, from a second report. */
    requestHash: text().notNull().default(""),
    /** Null for a report that 1.0.0 stored. */
    createdAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.reporterId, table.messageId] }),
    index("message_reports_sender_user_id").on(table.senderUserId),
  ],
);
export type MessageReportRow = typeof messageReports.$inferSelect;
