import { isShortWindow } from "@trailmuster/contract/dailyLottery";
import { getWindowStage, listEntryWindows } from "@trailmuster/contract/entryWindows";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { LotteryEntryStatus } from "@trailmuster/contract/lotteryEntries";

/**
 * Returns the windows to ask an author about, the likeliest first. One that has not opened is
 * offered only if it is the first season, or the first daily run.
 */
export function listWindowChoices(
  windows: readonly LotteryWindow[],
  status: LotteryEntryStatus,
  nowMs: number,
): LotteryWindow[] {
  const candidates = listEntryWindows(windows, status, nowMs);
  const firstShortWindow = candidates.find(window =>
    isShortWindow(window.opensAt, window.closesAt),
  );
  return candidates.filter(
    (window, index) =>
      index === 0 || window === firstShortWindow || getWindowStage(window, nowMs) !== "upcoming",
  );
}
