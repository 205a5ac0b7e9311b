import { integer, pgTable, text } from "drizzle-orm/pg-core";

/** The SEQUENCE of each event that was served. Trips share a lottery's events, so the key is the UID. */
export const calendarSequences = pgTable("calendar_sequences", {
  uidHash: text().primaryKey(),
  contentHash: text().notNull(),
  sequence: integer().notNull(),
});
