import { NOTIFICATION_LEVELS } from "@trailmuster/contract/notices";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { tripRecordColumns } from "../../tripCore/models";
import { profiles } from "../models";

/** Private to an account, so it is not a kind. Without a row, the level is "all". */
export const notificationLevels = pgTable(
  "notification_levels",
  {
    tripId: tripRecordColumns.tripId,
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    level: text({ enum: NOTIFICATION_LEVELS }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.userId] }),
    index("notification_levels_user_id").on(table.userId),
  ],
);
export type NotificationLevelRow = typeof notificationLevels.$inferSelect;
