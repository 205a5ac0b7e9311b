import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { findLastOpenedWindow, type LotteryWindow } from "./lottery";
import { calendarDateSchema } from "./primitives";
import { createTextSchema } from "./text";

export const LOTTERY_ENTRY_STATUSES = ["applied", "won", "lost", "accepted"] as const;
export type LotteryEntryStatus = (typeof LOTTERY_ENTRY_STATUSES)[number];

/** A member's lottery entry. A trip has one per `permitId` and `userId`. */
export const lotteryEntrySchema = z.object({
  tripId: z.string(),
  permitId: z.string(),
  /** The applicant's member id. */
  userId: z.string(),
  status: z.enum(LOTTERY_ENTRY_STATUSES),
  note: z.string(),
  acceptBy: z.string().nullable(),
  /** `opensAt` of the window that the entry belongs to; null if none had opened. */
  windowOpensAt: z.string().nullable(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type LotteryEntry = z.infer<typeof lotteryEntrySchema>;

export const lotteryEntryFieldsSchema = z.object({
  status: z.enum(LOTTERY_ENTRY_STATUSES, "Choose applied, won, lost or accepted."),
  note: createTextSchema("Note", TEXT_LIMITS.entryNote).default(""),
  acceptBy: calendarDateSchema.nullable().default(null),
});
export type LotteryEntryFields = z.infer<typeof lotteryEntryFieldsSchema>;

/**
 * Returns `windowOpensAt` for an entry saved with `status`: the latest window to have opened.
 * While that window is still open it has no results, so an outcome stays with the window of
 * `previous` (a monthly lottery announces results after its next window opens).
 */
export function resolveEntryWindow(
  status: LotteryEntryStatus,
  previous: LotteryEntry | undefined,
  windows: readonly LotteryWindow[],
  nowMs: number,
): string | null {
  const lastOpened = findLastOpenedWindow(windows, nowMs);
  if (!lastOpened) return null;
  const previousOpensAt = previous && !previous.deleted ? previous.windowOpensAt : null;
  const isEarlierOutcome = status !== "applied" && nowMs < Date.parse(lastOpened.closesAt);
  return isEarlierOutcome && previousOpensAt ? previousOpensAt : lastOpened.opensAt;
}
