import { isUpcoming } from "@trailmuster/contract/dates";
import { hasTripStarted } from "@/core/tripPhase";
import type { TripListItem } from "@/sync/views";

export interface TripSection {
  key: "next" | "underway" | "later" | "past";
  title?: string;
  data: TripListItem[];
}

function getSortKey({ trip }: TripListItem, today: string): string {
  // A tentative range that has begun sorts by its end, so that it cannot displace a nearer trip.
  const hasRangeBegun = trip.datesTentative && trip.startDate <= today;
  return `${hasRangeBegun ? trip.endDate : trip.startDate} ${trip.endDate} ${trip.id}`;
}

/**
 * Returns the non-empty sections: trips underway and upcoming trips ascending, of which the first
 * is the "next" section, then past trips descending. `today` is the device's local `YYYY-MM-DD`.
 */
export function buildTripSections(items: readonly TripListItem[], today: string): TripSection[] {
  // Plain comparison, because the first localeCompare call loads a collator before first paint.
  const sortedItems = [...items].sort((first, second) =>
    getSortKey(first, today) < getSortKey(second, today) ? -1 : 1,
  );
  const currentItems = sortedItems.filter(({ trip }) => isUpcoming(trip, today));
  const underwayItems = currentItems.filter(({ trip }) => hasTripStarted(trip, today));
  const upcomingItems = currentItems.filter(({ trip }) => !hasTripStarted(trip, today));
  const pastItems = sortedItems.filter(({ trip }) => !isUpcoming(trip, today)).reverse();
  const sections: TripSection[] =
    underwayItems.length > 0
      ? [
          { key: "next", title: "Underway", data: underwayItems.slice(0, 1) },
          { key: "underway", data: underwayItems.slice(1) },
          { key: "later", title: "Upcoming", data: upcomingItems },
        ]
      : [
          { key: "next", title: "Upcoming", data: upcomingItems.slice(0, 1) },
          { key: "later", data: upcomingItems.slice(1) },
        ];
  sections.push({ key: "past", title: "Past", data: pastItems });
  return sections.filter(section => section.data.length > 0);
}
