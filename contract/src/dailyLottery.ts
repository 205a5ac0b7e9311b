import { HOUR_MS } from "./durations";
import { type LotteryWindow, SHORT_WINDOW_MS } from "./lottery";

const MAX_CONSECUTIVE_DAY_GAP_MS = 36 * HOUR_MS;

export function isShortWindow(opensAt: string, closesAt: string): boolean {
  return Date.parse(closesAt) - Date.parse(opensAt) <= SHORT_WINDOW_MS;
}

/** Returns the opening times of the short windows that open on three or more consecutive days. */
export function findDailyOpeningTimes(windows: readonly LotteryWindow[]): Set<number> {
  const openingTimes = windows
    .filter(window => isShortWindow(window.opensAt, window.closesAt))
    .map(window => Date.parse(window.opensAt))
    .sort((a, b) => a - b);
  const sequences: number[][] = [];
  let previousMs = Number.NEGATIVE_INFINITY;
  for (const opensAtMs of openingTimes) {
    if (opensAtMs - previousMs > MAX_CONSECUTIVE_DAY_GAP_MS) sequences.push([]);
    sequences.at(-1)?.push(opensAtMs);
    previousMs = opensAtMs;
  }
  const spansThreeDays = (sequence: number[]): boolean =>
    Math.max(...sequence) - Math.min(...sequence) > MAX_CONSECUTIVE_DAY_GAP_MS;
  return new Set(sequences.filter(spansThreeDays).flat());
}

export function hasDailyLottery(windows: readonly LotteryWindow[]): boolean {
  return findDailyOpeningTimes(windows).size > 0;
}
