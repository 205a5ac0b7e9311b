import { ALERT_KINDS, type Alert } from "@trailmuster/contract/alerts";
import { isNotNull } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { profiles } from "../profiles/models";

/** The in-app list, and the delivery queue: a row is queued while `nextAttemptAt` is set. */
export const alerts = pgTable(
  "alerts",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    // No foreign key: permits are never deleted, and the check would run for every watcher.
    permitId: text().notNull(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    /** From `getAlertKey`. */
    key: text().notNull(),
    windowId: text(),
    // No foreign key: an alert outlives its trip.
    tripId: uuid(),
    opensAt: instant().notNull(),
    expiresAt: instant().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: instant(),
  },
  table => [
    uniqueIndex("alerts_key").on(table.permitId, table.userId, table.key),
    index("alerts_user_id").on(table.userId),
    index("alerts_next_attempt_at").on(table.nextAttemptAt).where(isNotNull(table.nextAttemptAt)),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

export function toAlert(row: AlertRow): Alert {
  const { id, permitId, tripId, kind, windowId, opensAt, expiresAt, title, body, createdAt } = row;
  return { id, permitId, tripId, kind, windowId, opensAt, expiresAt, title, body, createdAt };
}
