import { DAY_MS } from "@trailmuster/contract/durations";
import { lt } from "drizzle-orm";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { deleteInBatches } from "../database/deleteInBatches";
import { announceAccountChange } from "../profiles/accountChannel";
import { findMutingUserIds } from "../profiles/notificationLevels/repository";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { notices } from "./models";
import { parseMarkedLines } from "./namedUsers";
import { insertNotices, lockExistingUserIds } from "./repository";

const RETENTION_MS = 365 * DAY_MS;

/** It outlives the trip and other people's accounts, so a name in `lines` needs `markUserText`. */
export interface ComposedNotice {
  userId: string;
  kind: "departure" | "invitation";
  /** A user gets at most one notice per key. */
  key?: string;
  title: string;
  lines: string[];
  /** The screen that it opens, such as `/join/ABCD2345`. */
  path?: string;
  /** It is listed at once, and delivered from this time. */
  dueAtMs?: number;
}

/**
 * Puts each notice in its user's inbox when the transaction commits, and queues it for delivery
 * unless they have turned the trip off. The users need not be members.
 */
export async function storeNotices(
  { tx, tripId, nowMs }: LockedTrip,
  composedNotices: readonly ComposedNotice[],
): Promise<void> {
  if (composedNotices.length === 0) return;
  const userIds = composedNotices.map(notice => notice.userId);
  const existingIds = await lockExistingUserIds(tx, userIds);
  const mutingIds = await findMutingUserIds(tx, tripId);
  const newNotices = composedNotices
    .filter(({ userId }) => existingIds.includes(userId))
    .map(notice => ({ ...notice, ...parseMarkedLines(notice.lines) }))
    .map(notice =>
      mutingIds.includes(notice.userId) ? { ...notice, expiresAtMs: nowMs } : notice,
    );
  await announceAccountChange(tx, await insertNotices(tx, newNotices, nowMs));
}

export function deleteOldNotices({ db, clock }: AppContext): Promise<void> {
  return deleteInBatches(db, notices, lt(notices.createdAt, toInstant(clock.now() - RETENTION_MS)));
}
