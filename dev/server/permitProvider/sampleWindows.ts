import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import type { SamplePermit } from "./samplePermits";

/** Times are ISO 8601 strings or epoch milliseconds. */
export interface SampleWindow {
  opensAt: string | number;
  closesAt: string | number;
  resultsAt?: string | number | null;
}

// Midnight Pacific Standard Time, as an offset from midnight UTC.
const DAY_START_MS = 8 * HOUR_MS;
const DAILY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
const MONTHLY_OFFSETS = [-1, 0, 1];

/** Windows are relative to the start of the day, so that a restart does not move them. */
export function buildSampleWindows({ lottery }: SamplePermit, nowMs: number): SampleWindow[] {
  const todayMs = nowMs - ((nowMs - DAY_START_MS) % DAY_MS);
  const getTime = (days: number, hours = 0): number => todayMs + days * DAY_MS + hours * HOUR_MS;
  const getMonthStart = (months: number, fromMs = todayMs): number => {
    const date = new Date(fromMs);
    return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) + DAY_START_MS;
  };

  if (lottery === null) return [];
  if (lottery === "daily") {
    return DAILY_OFFSETS.map(day => ({
      opensAt: getTime(day, 5),
      closesAt: getTime(day, 17),
      resultsAt: getTime(day, 18),
    }));
  }
  if (lottery === "monthly") {
    return MONTHLY_OFFSETS.map(month => ({
      opensAt: getMonthStart(month),
      closesAt: getMonthStart(month + 1) - MINUTE_MS,
      resultsAt: getMonthStart(month + 1) + 8 * HOUR_MS,
    }));
  }
  const opensAtMs = getTime(lottery.opensInDays, 7);
  return [
    {
      // Entries and alerts identify a window by `opensAt`, so a past one moves only once a month.
      opensAt: lottery.opensInDays < 0 ? getMonthStart(0, opensAtMs) : opensAtMs,
      closesAt: getTime(lottery.closesInDays + 1) - MINUTE_MS,
      resultsAt: getTime(lottery.resultsInDays, 9),
    },
  ];
}
