import {
  countTripDays,
  formatTripDates,
  getLocalDate,
  isUpcoming,
} from "@trailmuster/contract/dates";
import type { TripDates } from "@trailmuster/contract/trips";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

/** "In 9 days", "Tomorrow", "Today" or "Day 2 of 5", for a trip with set dates that has not ended. */
export function formatCountdown(trip: TripDates, nowMs: number): string {
  const daysUntilStart = differenceInCalendarDays(parseISO(trip.startDate), nowMs);
  if (daysUntilStart > 1) return `In ${daysUntilStart} days`;
  if (daysUntilStart === 1) return "Tomorrow";
  if (daysUntilStart === 0) return "Today";
  return `Day ${1 - daysUntilStart} of ${countTripDays(trip)}`;
}

/** "Aug 12 – 16 · 4 going", or "4 went" once the trip has ended. */
export function formatTripSubtitle(trip: TripDates, memberCount: number, nowMs: number): string {
  const verb = isUpcoming(trip, getLocalDate(nowMs)) ? "going" : "went";
  return `${formatTripDates(trip, nowMs)} · ${memberCount} ${verb}`;
}
