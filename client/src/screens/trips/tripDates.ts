import { formatDateRange, formatDay, getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import type { Trip } from "@trailmuster/contract/trips";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

type TripDates = Pick<Trip, "startDate" | "endDate">;

/** Counts both the first and the last day. */
export function countTripDays({ startDate, endDate }: TripDates): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** "In 9 days", "Tomorrow", "Today" or "Day 2 of 5", for a trip that has not ended. */
export function formatCountdown(trip: TripDates, nowMs: number): string {
  const daysUntilStart = differenceInCalendarDays(parseISO(trip.startDate), nowMs);
  if (daysUntilStart > 1) return `In ${daysUntilStart} days`;
  if (daysUntilStart === 1) return "Tomorrow";
  if (daysUntilStart === 0) return "Today";
  return `Day ${1 - daysUntilStart} of ${countTripDays(trip)}`;
}

/** "Thu, Aug 12", with the year if it is not the current one. */
export function formatWeekday(date: string, nowMs: number): string {
  return `${format(parseISO(date), "EEE")}, ${formatDay(date, nowMs)}`;
}

export function formatWeekdayRange({ startDate, endDate }: TripDates, nowMs: number): string {
  const start = formatWeekday(startDate, nowMs);
  return startDate === endDate ? start : `${start} – ${formatWeekday(endDate, nowMs)}`;
}

/** "Aug 12 – 16 · 4 going", or "4 went" once the trip has ended. */
export function formatTripSubtitle(trip: TripDates, memberCount: number, nowMs: number): string {
  const verb = isUpcoming(trip, getLocalDate(nowMs)) ? "going" : "went";
  return `${formatDateRange(trip.startDate, trip.endDate, nowMs)} · ${memberCount} ${verb}`;
}
