import { LOTTERY_ENTRY_STATUSES, type LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { boolean, date, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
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
    windowOpensAt: instant(),
    deleted: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.permitId, table.userId] }),
    index("entries_permit_id_user_id").on(table.permitId, table.userId),
  ],
);
export type LotteryEntryRow = typeof entries.$inferSelect;

export function toLotteryEntry({ stamp, memberId, ...fields }: LotteryEntryRow): LotteryEntry {
  return { ...fields, userId: memberId, updatedAt: toInstant(stamp) };
}
