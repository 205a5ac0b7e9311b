import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { trips } from "../tripCore/models";

/** An ended link keeps its row, so that its holders learn why it no longer works. */
export const groupLinks = pgTable(
  "group_links",
  {
    id: uuid().primaryKey(),
    token: text().notNull().unique(),
    /** Null after the trip is deleted. */
    tripId: uuid().references(() => trips.id, { onDelete: "set null" }),
    expiresAt: instant().notNull(),
    /** True once it is replaced or turned off. */
    isRevoked: boolean().notNull().default(false),
  },
  table => [index("group_links_trip_id").on(table.tripId)],
);
export type GroupLinkRow = typeof groupLinks.$inferSelect;
