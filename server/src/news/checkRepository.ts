import { and, eq, inArray, isNotNull, isNull, lte, not, or } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { buildExcludedValues } from "../database/upsert";
import { type NoticeRow, notices } from "../notices/models";
import { newsChecks } from "../tripCore/models";
import { type NewsCursor, newsCursors } from "./models";

export async function findDueTripIds(
  executor: Executor,
  dueBy: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor
    .select({ tripId: newsChecks.tripId })
    .from(newsChecks)
    .where(lte(newsChecks.dueAt, dueBy))
    .orderBy(newsChecks.dueAt)
    .limit(limit);
  return rows.map(row => row.tripId);
}

/** A null `dueAt` leaves the trip unchecked until its next write. */
export async function saveNextCheck(
  executor: Executor,
  tripId: string,
  dueAt: string | null,
): Promise<void> {
  const isTrip = eq(newsChecks.tripId, tripId);
  if (dueAt === null) await executor.delete(newsChecks).where(isTrip);
  else await executor.update(newsChecks).set({ dueAt }).where(isTrip);
}

/**
 * Returns the notices that a newer one of their kind replaces: important news that no worker is
 * sending or has sent, and catch-ups that are complete. The lock keeps a worker from claiming them.
 */
export function lockReplaceableNotices(tx: Executor, tripId: string): Promise<NoticeRow[]> {
  const { kind, nextAttemptAt, isClaimed } = notices;
  const isWaitingImportant = and(eq(kind, "important"), isNotNull(nextAttemptAt), not(isClaimed));
  const isCompleteCatchUp = and(eq(kind, "catchUp"), isNull(nextAttemptAt));
  return tx
    .select()
    .from(notices)
    .where(and(eq(notices.tripId, tripId), or(isWaitingImportant, isCompleteCatchUp)))
    .for("update");
}

export async function deleteNotices(tx: Executor, noticeIds: string[]): Promise<void> {
  if (noticeIds.length > 0) await tx.delete(notices).where(inArray(notices.id, noticeIds));
}

export async function saveCursors(tx: Executor, cursors: NewsCursor[]): Promise<void> {
  if (cursors.length === 0) return;
  await tx
    .insert(newsCursors)
    .values(cursors)
    .onConflictDoUpdate({
      target: [newsCursors.tripId, newsCursors.userId],
      set: buildExcludedValues(newsCursors),
    });
}
