// Which of a permit's lottery windows an entry belongs to.
import { isShortWindow } from "./dailyLottery";
import { DAY_MS } from "./durations";
import type { LotteryWindow } from "./lottery";
import type { LotteryEntryStatus } from "./lotteryEntries";

// Less than half a year, so that an entry never takes another year's run of a yearly lottery.
const MAX_WINDOW_DISTANCE_MS = 180 * DAY_MS;
// For a window with no `resultsAt`.
const ASSUMED_DRAW_DELAY_MS = 30 * DAY_MS;

/** `closed` means that results are pending. */
export type WindowStage = "upcoming" | "open" | "closed" | "decided";

const APPLICATION_STAGES: WindowStage[] = ["open", "closed", "upcoming"];
const OUTCOME_STAGES: WindowStage[] = ["decided", "closed", "open"];

export function getWindowStage(window: LotteryWindow, nowMs: number): WindowStage {
  const closesAtMs = Date.parse(window.closesAt);
  if (nowMs < Date.parse(window.opensAt)) return "upcoming";
  if (nowMs < closesAtMs) return "open";
  const resultsAtMs = window.resultsAt
    ? Date.parse(window.resultsAt)
    : closesAtMs + ASSUMED_DRAW_DELAY_MS;
  return nowMs < resultsAtMs ? "closed" : "decided";
}

/** `windowId` may be an `opensAt`, which is the id of a window that a device stored without one. */
export function findWindow(
  windows: readonly LotteryWindow[],
  windowId: string | null,
): LotteryWindow | undefined {
  return (
    windows.find(window => window.id === windowId) ??
    windows.find(window => window.opensAt === windowId)
  );
}

/**
 * Returns the windows that an entry recorded with `status` at `recordedAtMs` can belong to: a season
 * before a daily run, and then the likeliest first.
 */
export function listEntryWindows(
  windows: readonly LotteryWindow[],
  status: LotteryEntryStatus,
  recordedAtMs: number,
): LotteryWindow[] {
  const stages = status === "applied" ? APPLICATION_STAGES : OUTCOME_STAGES;
  return windows
    .map(window => ({
      window,
      lengthRank: Number(isShortWindow(window.opensAt, window.closesAt)),
      stageRank: stages.indexOf(getWindowStage(window, recordedAtMs)),
      distanceMs: Math.max(
        Date.parse(window.opensAt) - recordedAtMs,
        recordedAtMs - Date.parse(window.closesAt),
        0,
      ),
    }))
    .filter(({ stageRank, distanceMs }) => stageRank >= 0 && distanceMs <= MAX_WINDOW_DISTANCE_MS)
    .sort(
      (a, b) =>
        a.lengthRank - b.lengthRank ||
        a.stageRank - b.stageRank ||
        a.distanceMs - b.distanceMs ||
        Date.parse(b.window.opensAt) - Date.parse(a.window.opensAt),
    )
    .map(({ window }) => window);
}

export interface ListedWindow extends LotteryWindow {
  /** When the feed first listed it; null if that was not recorded. */
  firstListedAt: string | null;
}

/** Returns the window that an application joins, if it was recorded before that window appeared. */
export function findAppearedWindow(
  windows: readonly ListedWindow[],
  recordedAt: string,
): LotteryWindow | undefined {
  const isNew = ({ firstListedAt }: ListedWindow): boolean =>
    firstListedAt === null || firstListedAt >= recordedAt;
  const isShort = ({ opensAt, closesAt }: ListedWindow): boolean =>
    isShortWindow(opensAt, closesAt);
  // An author who passed over a listed daily lottery did not mean its later runs either.
  const wasDailyListed = windows.some(window => isShort(window) && !isNew(window));
  const candidates = windows.filter(window => {
    const stage = getWindowStage(window, Date.parse(recordedAt));
    // The author's device may not have known of a season that the feed already listed.
    if (!isShort(window)) return isNew(window) || stage === "open";
    return isNew(window) && !(wasDailyListed && stage === "upcoming");
  });
  return listEntryWindows(candidates, "applied", Date.parse(recordedAt))[0];
}
