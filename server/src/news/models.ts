import { date, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant, stamp } from "../database/columns";
import { profiles } from "../profiles/models";
import { tripRecordColumns } from "../tripCore/models";

/** How much of a trip each member has been told. Only a check writes it, under the trip's lock. */
export const newsCursors = pgTable(
  "news_cursors",
  {
    tripId: tripRecordColumns.tripId,
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    /** Important news up to this stamp has a notice or needs none. */
    importantStamp: stamp(),
    /** The same for the rest. */
    catchUpStamp: stamp(),
    /** When the last catch-up was queued. */
    catchUpAt: instant(),
    /** The start date for which the packing reminder was last considered. */
    remindedStartDate: date(),
    /** When to consider it again, if the member had nothing to pack or do. */
    packingRecheckAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.userId] }),
    index("news_cursors_user_id").on(table.userId),
  ],
);
export type NewsCursor = typeof newsCursors.$inferSelect;
