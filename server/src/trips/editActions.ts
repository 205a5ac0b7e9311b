import { isDeepStrictEqual } from "node:util";
import type { ActivityAction } from "@trailmuster/contract/activity";
import type { TripFields } from "@trailmuster/contract/trips";

const pickDates = ({ startDate, endDate, datesTentative }: TripFields) => ({
  startDate,
  endDate,
  datesTentative,
});
const pickPlace = ({ locationText, lat, lon }: TripFields) => ({ locationText, lat, lon });

/** Returns what the activity records of an edit. */
export function listEditActions(before: TripFields, after: TripFields): ActivityAction[] {
  const actions = [
    { type: "trip.rescheduled", before: pickDates(before), after: pickDates(after) },
    { type: "trip.relocated", before: pickPlace(before), after: pickPlace(after) },
  ] as const;
  return actions.filter(action => !isDeepStrictEqual(action.before, action.after));
}
