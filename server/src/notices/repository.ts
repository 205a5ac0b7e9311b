import { DAY_MS } from "@trailmuster/contract/durations";
import { and, eq, inArray } from "drizzle-orm";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { profiles } from "../profiles/models";
import { notices } from "./models";

const DELIVERY_PERIOD_MS = 7 * DAY_MS;
// A statement takes at most 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

export type NewNotice = Pick<
  typeof notices.$inferInsert,
  "userId" | "tripId" | "kind" | "key" | "title" | "lines" | "namedUsers" | "source" | "path"
> & { dueAtMs?: number; expiresAtMs?: number };

/** Lists and queues each notice whose key is new. Returns the ids of the users who got one. */
export async function insertNotices(
  tx: Executor,
  newNotices: readonly NewNotice[],
  nowMs: number,
): Promise<string[]> {
  const createdAt = toInstant(nowMs);
  const rows = newNotices.map(
    ({ dueAtMs = nowMs, expiresAtMs = nowMs + DELIVERY_PERIOD_MS, ...notice }) => ({
      ...notice,
      createdAt,
      nextAttemptAt: toInstant(dueAtMs),
      expiresAt: toInstant(expiresAtMs),
    }),
  );
  const userIds = new Set<string>();
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    const insertedRows = await tx
      .insert(notices)
      .values(rows.slice(index, index + INSERT_BATCH_SIZE))
      .onConflictDoNothing()
      .returning({ userId: notices.userId });
    for (const { userId } of insertedRows) userIds.add(userId);
  }
  return [...userIds];
}

export async function deleteNoticesByKey(
  tx: Executor,
  userIds: string[],
  key: string,
): Promise<void> {
  await tx.delete(notices).where(and(inArray(notices.userId, userIds), eq(notices.key, key)));
}

/** Returns those of `userIds` that exist, and defers their deletion until `tx` ends. */
export async function lockExistingUserIds(tx: Executor, userIds: string[]): Promise<string[]> {
  const rows = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(inArray(profiles.id, userIds))
    .for("key share");
  return rows.map(row => row.id);
}
