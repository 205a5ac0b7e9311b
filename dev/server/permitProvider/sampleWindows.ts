import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import type { SamplePermit } from "./samplePermits";

/** Times are ISO 8601 strings or epoch milliseconds. */
export interface SampleWindow {
  /** By default it is derived from `opensAt`, so give it to move a run's opening. */
  id?: string;
  name?: string;
  opensAt: string | number;
  closesAt: string | number;
  resultsAt?: string | number | null;
}

// Midnight Pacific Standard Time, as an offset from midnight UTC.
const DAY_START_MS = 8 * HOUR_MS;
const DAILY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3, 4, 5, 6];
const MONTHLY_OFFSETS = [-1, 0, 1];
const WEEKLY_RUN_COUNT = 25;
// A weekly run draws the trips that start this many days later.
const WEEKLY_LEAD_DAYS = 24 * 7;

function formatTime(epochMs: number, options: Intl.DateTimeFormatOptions): string {
  return new Date(epochMs).toLocaleDateString("en-US", { ...options, timeZone: "UTC" });
}

/** Windows are relative to the start of the day, so that a restart does not move them. */
export function buildSampleWindows(
  { facilityId, lottery }: SamplePermit,
  nowMs: number,
): SampleWindow[] {
  const todayMs = nowMs - ((nowMs - DAY_START_MS) % DAY_MS);
  const getTime = (days: number, hours = 0): number => todayMs + days * DAY_MS + hours * HOUR_MS;
  const getMonthStart = (months: number): number => {
    const date = new Date(todayMs);
    return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) + DAY_START_MS;
  };
  const formatDay = (days: number): string =>
    formatTime(getTime(days), { month: "short", day: "numeric" });

  if (lottery === null) return [];
  if (lottery === "daily") {
    return DAILY_OFFSETS.map(day => ({
      name: `Daily Lottery ${formatDay(day + 2)}`,
      opensAt: getTime(day, 5),
      closesAt: getTime(day, 17),
      resultsAt: getTime(day, 18),
    }));
  }
  if (lottery === "weekly") {
    const daysToSunday = 7 - new Date(todayMs).getUTCDay();
    return Array.from({ length: WEEKLY_RUN_COUNT }, (_, week) => daysToSunday + 7 * week).map(
      day => ({
        name: `Weekly Lottery ${formatDay(day + WEEKLY_LEAD_DAYS)} - ${formatDay(day + WEEKLY_LEAD_DAYS + 6)}`,
        opensAt: getTime(day),
        closesAt: getTime(day + 7) - MINUTE_MS,
        resultsAt: getTime(day + 8, 9),
      }),
    );
  }
  if (lottery === "monthly") {
    return MONTHLY_OFFSETS.map(month => ({
      name: `${formatTime(getMonthStart(month + 4), { month: "long", year: "numeric" })} Lottery`,
      opensAt: getMonthStart(month),
      closesAt: getMonthStart(month + 1) - MINUTE_MS,
      resultsAt: getMonthStart(month + 1) + 8 * HOUR_MS,
    }));
  }
  return [
    {
      // Fixed, because the dates move every day and entries must stay with their run.
      id: `${facilityId}-season`,
      name: `${formatTime(getTime(lottery.resultsInDays), { year: "numeric" })} Season Lottery`,
      opensAt: getTime(lottery.opensInDays, 7),
      closesAt: getTime(lottery.closesInDays + 1) - MINUTE_MS,
      resultsAt: getTime(lottery.resultsInDays, 9),
    },
  ];
}
