import * as z from "zod";
import { HOUR_MS, MINUTE_MS } from "./durations";

/** The longest window of a daily lottery: the calendar day on which daylight saving time ends. */
export const SHORT_WINDOW_MS = 25 * HOUR_MS;

/** The provider can publish a lottery at the moment it opens, so a day-old copy is too old. */
export const FEED_MAX_AGE_MS = 15 * MINUTE_MS;

/** One run of a permit's lottery. */
export const lotteryWindowSchema = z
  .object({
    /** The provider's id. It does not change when the run's dates move. */
    id: z.string().optional(),
    permitId: z.string(),
    /** The provider's name for the run, or "". */
    name: z.string().default(""),
    opensAt: z.string(),
    closesAt: z.string(),
    resultsAt: z.string().nullable(),
    fetchedAt: z.string(),
  })
  // A window that was stored without an id is identified by its opening time.
  .transform(window => ({ ...window, id: window.id ?? window.opensAt }));
export type LotteryWindow = z.infer<typeof lotteryWindowSchema>;

export const lotteryScheduleSchema = z.object({
  windows: z.array(lotteryWindowSchema),
  fetchedAt: z.string(),
  stale: z.boolean(),
});
export type LotterySchedule = z.infer<typeof lotteryScheduleSchema>;

/** `closed` means that results are pending; `unknown`, that the lottery feed was never read. */
export type LotteryStatus =
  { kind: "open" | "upcoming" | "closed"; window: LotteryWindow } | { kind: "none" | "unknown" };

function sortByOpensAt(windows: readonly LotteryWindow[]): LotteryWindow[] {
  return [...windows].sort((a, b) => Date.parse(a.opensAt) - Date.parse(b.opensAt));
}

/** Returns the open window, else the next one to open. */
export function findCurrentWindow(
  windows: readonly LotteryWindow[],
  nowMs: number,
): LotteryWindow | undefined {
  return sortByOpensAt(windows).find(window => nowMs < Date.parse(window.closesAt));
}

export function findLastOpenedWindow(
  windows: readonly LotteryWindow[],
  nowMs: number,
): LotteryWindow | undefined {
  return sortByOpensAt(windows)
    .filter(window => Date.parse(window.opensAt) <= nowMs)
    .pop();
}

export function getLotteryStatus(
  windows: readonly LotteryWindow[] | null,
  nowMs: number,
): LotteryStatus {
  if (windows === null) return { kind: "unknown" };
  const current = findCurrentWindow(windows, nowMs);
  if (current) {
    return { kind: Date.parse(current.opensAt) <= nowMs ? "open" : "upcoming", window: current };
  }
  const awaitingResults = sortByOpensAt(windows).find(
    window => window.resultsAt !== null && nowMs < Date.parse(window.resultsAt),
  );
  return awaitingResults ? { kind: "closed", window: awaitingResults } : { kind: "none" };
}
