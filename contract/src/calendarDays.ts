// Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, where every day has 24 hours.
import { DAY_MS } from "./durations";

/** Negative if `toDate` is the earlier one. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, date.length);
}

/** Returns 1 for the trip's first day. */
export function getDayNumber({ startDate }: { startDate: string }, date: string): number {
  return countDaysBetween(startDate, date) + 1;
}
