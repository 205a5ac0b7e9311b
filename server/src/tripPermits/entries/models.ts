import { LOTTERY_ENTRY_STATUSES, type LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, toInstant } from "../../database/columns";
import { permits } from "../../permits/models";
import { tripRecordColumns } from "../../tripCore/models";

export const entries = pgTable(
  "entries",
  {
    ...tripRecordColumns,
    permitId: text()
      .notNull()
      .references(() => permits.id),
    memberId: uuid().notNull(),
    /** The member's account, by which the alert job pages. */
    userId: uuid().notNull(),
    status: text({ enum: LOTTERY_ENTRY_STATUSES }).notNull(),
    note: text().notNull(),
    acceptBy: date(),
    windowId: text(),
    windowOpensAt: instant(),
    requestedDates: text().array().notNull().default([]),
    wonDate: date(),
    groupSize: integer(),
    /** When the author made this application, by which it joins a window that appears later. */
    recordedAt: instant().notNull().default(sql`now()`),
    deleted: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.permitId, table.userId] }),
    index("entries_permit_id_user_id").on(table.permitId, table.userId),
  ],
);
export type LotteryEntryRow = typeof entries.$inferSelect;

export function toLotteryEntry({
  stamp,
  memberId,
  recordedAt,
  ...fields
}: LotteryEntryRow): LotteryEntry {
  return { ...fields, userId: memberId, updatedAt: toInstant(stamp) };
}
