import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../database/columns";
import { tripRecordColumns } from "../../tripCore/models";

/** Each member's link to the public page. It is secret from the crew, so it is not in the feed. */
export const safetyLinks = pgTable(
  "safety_links",
  {
    tripId: tripRecordColumns.tripId,
    memberId: uuid().notNull(),
    token: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.memberId] })],
);
export type SafetyLinkRow = typeof safetyLinks.$inferSelect;
