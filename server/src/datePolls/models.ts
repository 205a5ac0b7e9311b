import { DATE_ANSWERS, type DateOption } from "@trailmuster/contract/datePolls";
import { boolean, date, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { toInstant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

export const dateOptions = pgTable(
  "date_options",
  {
    id: uuid().primaryKey(),
    ...tripRecordColumns,
    startDate: date().notNull(),
    endDate: date().notNull(),
    createdBy: uuid().notNull(),
    deleted: boolean().notNull(),
  },
  table => [index("date_options_trip_id_stamp").on(table.tripId, table.stamp)],
);
export type DateOptionRow = typeof dateOptions.$inferSelect;

export const dateVotes = pgTable(
  "date_votes",
  {
    ...tripRecordColumns,
    optionId: uuid().notNull(),
    memberId: uuid().notNull(),
    answer: text({ enum: DATE_ANSWERS }).notNull(),
    deleted: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.optionId, table.memberId] })],
);
export type DateVoteRow = typeof dateVotes.$inferSelect;

export function toDateOption({ stamp, ...fields }: DateOptionRow): DateOption {
  const option = { ...fields, updatedAt: toInstant(stamp) };
  return option.deleted ? { ...option, startDate: "", endDate: "" } : option;
}
