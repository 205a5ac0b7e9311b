import { isDeepStrictEqual } from "node:util";
import type { ActivityAction } from "@trailmuster/contract/activity";
import type { TripDates, TripFields } from "@trailmuster/contract/trips";

type TripLocation = Pick<TripFields, "locationText" | "lat" | "lon">;

function pickDates({ startDate, endDate, datesTentative }: TripFields): TripDates {
  return { startDate, endDate, datesTentative };
}

function pickLocation({ locationText, lat, lon }: TripFields): TripLocation {
  return { locationText, lat, lon };
}

/** Returns what the activity records of an edit. */
export function listEditActions(before: TripFields, after: TripFields): ActivityAction[] {
  const actions = [
    { type: "trip.rescheduled", before: pickDates(before), after: pickDates(after) },
    { type: "trip.relocated", before: pickLocation(before), after: pickLocation(after) },
  ] as const;
  return actions.filter(action => !isDeepStrictEqual(action.before, action.after));
}
