import { isUpcoming } from "@trailmuster/contract/dates";
import type { TripListItem } from "@/sync/views";

export interface TripSection {
  key: "next" | "later" | "past";
  title?: string;
  data: TripListItem[];
}

function compareByDates({ trip: first }: TripListItem, { trip: second }: TripListItem): number {
  // Plain comparison, because the first localeCompare call loads a collator before first paint.
  const firstKey = `${first.startDate} ${first.endDate} ${first.id}`;
  const secondKey = `${second.startDate} ${second.endDate} ${second.id}`;
  return firstKey < secondKey ? -1 : 1;
}

/**
 * Returns the non-empty sections: the next trip, later trips ascending, past trips descending.
 * `today` is the device's local `YYYY-MM-DD`.
 */
export function buildTripSections(items: readonly TripListItem[], today: string): TripSection[] {
  const sortedItems = [...items].sort(compareByDates);
  const upcomingItems = sortedItems.filter(({ trip }) => isUpcoming(trip, today));
  const pastItems = sortedItems.filter(({ trip }) => !isUpcoming(trip, today)).reverse();
  const sections: TripSection[] = [
    { key: "next", title: "Upcoming", data: upcomingItems.slice(0, 1) },
    { key: "later", data: upcomingItems.slice(1) },
    { key: "past", title: "Past", data: pastItems },
  ];
  return sections.filter(section => section.data.length > 0);
}
