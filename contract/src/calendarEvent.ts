import type { Trip } from "./trips";

/** An all-day calendar event. The dates are `YYYY-MM-DD`, and `endDate` is inclusive. */
export interface CalendarEvent {
  title: string;
  startDate: string;
  endDate: string;
  location: string;
  notes: string;
}

/** Returns the event that both the `.ics` file and a phone's add-event dialog hold. */
export function buildCalendarEvent(trip: Trip): CalendarEvent {
  const coordinates = trip.lat === null || trip.lon === null ? "" : `${trip.lat}, ${trip.lon}`;
  return {
    title: trip.datesTentative ? `${trip.name} (dates not set)` : trip.name,
    startDate: trip.startDate,
    endDate: trip.endDate,
    location: trip.locationText || coordinates,
    notes: trip.notes,
  };
}
