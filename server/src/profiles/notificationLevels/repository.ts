import type { Profile } from "@trailmuster/contract/profiles";
import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../../database/connection";
import { definePreparedQuery } from "../../database/preparedQuery";
import { type NotificationLevelRow, notificationLevels } from "./models";

const findNotificationLevelsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(notificationLevels)
    .where(eq(notificationLevels.userId, sql.placeholder("userId")))
    .prepare("find_notification_levels"),
);

export async function findNotificationLevels(
  executor: Executor,
  userId: string,
): Promise<Profile["notificationLevels"]> {
  const rows = await findNotificationLevelsQuery(executor).execute({ userId });
  return Object.fromEntries(rows.map(({ tripId, level }) => [tripId, level]));
}

export async function findMutingUserIds(executor: Executor, tripId: string): Promise<string[]> {
  const rows = await executor
    .select({ userId: notificationLevels.userId })
    .from(notificationLevels)
    .where(and(eq(notificationLevels.tripId, tripId), eq(notificationLevels.level, "off")));
  return rows.map(row => row.userId);
}

export async function saveNotificationLevel(
  tx: Executor,
  row: NotificationLevelRow,
): Promise<void> {
  await tx
    .insert(notificationLevels)
    .values(row)
    .onConflictDoUpdate({
      target: [notificationLevels.tripId, notificationLevels.userId],
      set: { level: row.level },
    });
}
