import { MINUTE_MS } from "@trailmuster/contract/durations";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { getDayNumber } from "./calendarDays";
import type { TripDates } from "./trips";

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function getLocalDate(epochMs: number): string {
  return format(epochMs, "yyyy-MM-dd");
}

/** A trip is upcoming through its last day. `today` is the device's local date. */
export function isUpcoming(trip: { endDate: string }, today: string): boolean {
  return trip.endDate >= today;
}

/** Formats a calendar date or an instant as "Aug 12", with the year if it is not the current one. */
export function formatDay(isoText: string, nowMs: number): string {
  const date = parseISO(isoText);
  return format(date, isSameYear(date, nowMs) ? "MMM d" : "MMM d, yyyy");
}

export function formatDateRange(startDate: string, endDate: string, nowMs: number): string {
  if (startDate === endDate) return formatDay(startDate, nowMs);
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (!isSameYear(start, end))
    return `${format(start, "MMM d, yyyy")} – ${format(end, "MMM d, yyyy")}`;
  const range = `${format(start, "MMM d")} – ${format(end, isSameMonth(start, end) ? "d" : "MMM d")}`;
  return isSameYear(end, nowMs) ? range : `${range}, ${format(end, "yyyy")}`;
}

/** "Jul 6 – 11", or "Sometime Jun 15 – Aug 15" while the dates are tentative. */
export function formatTripDates(trip: TripDates, nowMs: number): string {
  const range = formatDateRange(trip.startDate, trip.endDate, nowMs);
  return trip.datesTentative ? `Sometime ${range}` : range;
}

/** Counts both the first and the last day. */
export function countTripDays(trip: TripDates): number {
  return getDayNumber(trip, trip.endDate);
}

/** "Thu, Aug 12", with the year if it is not the current one. */
export function formatWeekday(date: string, nowMs: number): string {
  return `${format(parseISO(date), "EEE")}, ${formatDay(date, nowMs)}`;
}

export function formatWeekdayRange(trip: TripDates, nowMs: number): string {
  if (trip.datesTentative) return formatTripDates(trip, nowMs);
  const { startDate, endDate } = trip;
  const start = formatWeekday(startDate, nowMs);
  return startDate === endDate ? start : `${start} – ${formatWeekday(endDate, nowMs)}`;
}

export function formatTime(epochMs: number): string {
  return format(epochMs, "h:mm a");
}

/** "7:12 AM" today, otherwise "Aug 3, 7:12 AM". */
export function formatTimestamp(epochMs: number, nowMs: number): string {
  if (isSameDay(epochMs, nowMs)) return formatTime(epochMs);
  return `${formatDay(getLocalDate(epochMs), nowMs)}, ${formatTime(epochMs)}`;
}

/** A future `epochMs`, from clock skew, also reads "just now". */
export function formatAge(epochMs: number, nowMs: number): string {
  if (nowMs - epochMs < MINUTE_MS) return "just now";
  return formatDistanceStrict(epochMs, nowMs, { addSuffix: true, roundingMethod: "floor" });
}
