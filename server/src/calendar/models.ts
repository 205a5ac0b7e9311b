import { integer, pgTable, text } from "drizzle-orm/pg-core";

/** The SEQUENCE of each event that was served. Trips share a lottery's events, so the key is the UID. */
export const calendarSequences = pgTable("calendar_sequences", {
  uidHash: text().primaryKey(),
  contentHash: text().notNull(),
  /**
   * The day of the last change, counted from 1970, or the previous sequence plus one if that is
   * higher. So an event whose row was deleted starts again above any sequence that it had.
   */
  sequence: integer().notNull(),
});
