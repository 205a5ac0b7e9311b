import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import type { TripDates } from "@trailmuster/contract/trips";

const PACKING_DAY_COUNT = 7;

export type TripPhase = "planning" | "packing" | "underway" | "ended";

/** `today` is the device's local date. A trip with tentative dates never starts. */
export function getTripPhase(trip: TripDates, today: string): TripPhase {
  if (trip.datesTentative) return "planning";
  if (today > trip.endDate) return "ended";
  if (today >= trip.startDate) return "underway";
  return countDaysBetween(today, trip.startDate) <= PACKING_DAY_COUNT ? "packing" : "planning";
}

export function hasTripStarted(trip: TripDates, today: string): boolean {
  return !trip.datesTentative && today >= trip.startDate;
}
