import * as z from "zod";
import { countTripDays } from "./dates";
import { tripSchema } from "./trips";
import { TRIP_TYPE_STYLES } from "./tripTypeStyles";

/** All that someone who is invited, or holds the group link, may know of a trip. */
export const tripPreviewSchema = tripSchema
  .pick({ type: true, startDate: true, endDate: true, datesTentative: true, locationText: true })
  .extend({
    tripName: z.string(),
    organizerName: z.string(),
    goingCount: z.int(),
    maybeCount: z.int(),
  });
export type TripPreview = z.infer<typeof tripPreviewSchema>;

/** "8 going, 2 maybe", or "8 going". */
export function formatHeadcount({
  goingCount,
  maybeCount,
}: Pick<TripPreview, "goingCount" | "maybeCount">): string {
  return maybeCount > 0 ? `${goingCount} going, ${maybeCount} maybe` : `${goingCount} going`;
}

/** "Rafting · 6 days", or "Rafting" while the dates are tentative. */
export function formatTypeAndLength(
  trip: Pick<TripPreview, "type" | "startDate" | "endDate" | "datesTentative">,
): string {
  const { label } = TRIP_TYPE_STYLES[trip.type];
  const dayCount = countTripDays(trip);
  return trip.datesTentative ? label : `${label} · ${dayCount} ${dayCount === 1 ? "day" : "days"}`;
}
