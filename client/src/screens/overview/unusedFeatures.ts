import { getTripPhase, hasTripStarted } from "@/core/tripPhase";
import type { TripView } from "@/sync/views";

export const FEATURE_FIELDS = [
  "trip",
  "actor",
  "permits",
  "dateOptions",
  "files",
  "safety",
] as const;

export type Feature = "permit" | "files" | "safety" | "datePoll" | "location" | "notes";

/** Returns the sections that Overview leaves out and the user can add. `today` is the local date. */
export function listUnusedFeatures(
  view: Pick<TripView, (typeof FEATURE_FIELDS)[number]>,
  today: string,
): Feature[] {
  const { trip, actor, permits, dateOptions, files, safety } = view;
  const isOrganizer = actor.role === "organizer";
  const hasPoll = trip.datesTentative || dateOptions.length > 0;
  const areDatesFixed = trip.chosenPermitId !== null || hasTripStarted(trip, today);
  const features: (Feature | false)[] = [
    permits.length === 0 && "permit",
    files.length === 0 && "files",
    safety.length === 0 && getTripPhase(trip, today) !== "ended" && "safety",
    !hasPoll && !areDatesFixed && "datePoll",
    isOrganizer && trip.locationText === "" && trip.lat === null && "location",
    isOrganizer && trip.notes === "" && "notes",
  ];
  return features.filter(feature => feature !== false);
}
