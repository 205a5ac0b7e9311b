import { buildCalendarEvent } from "@trailmuster/contract/calendarEvent";
import { getLocalDate } from "@trailmuster/contract/dates";
import type { Trip } from "@trailmuster/contract/trips";
import { useToast } from "@/hooks/useToast";
import { useTripField } from "@/hooks/useTrips";
import { openEventDialog } from "@/services/device/calendar";

const RESULT_MESSAGES = {
  saved: "Added the trip's dates to your calendar",
  denied: "To add the trip, allow calendar access for Trailmuster in your phone's Settings.",
};

/** Returns a function that opens the system's add-event dialog with the trip filled in. */
export function useAddToCalendar(trip: Trip): () => void {
  const showToast = useToast();
  const members = useTripField(trip.id, "members") ?? [];
  const permits = useTripField(trip.id, "permits") ?? [];
  const entries = useTripField(trip.id, "entries") ?? [];
  return async () => {
    const event = buildCalendarEvent({ trip, members, permits, entries }, getLocalDate(Date.now()));
    try {
      const result = await openEventDialog(event);
      if (result !== "closed") showToast({ message: RESULT_MESSAGES[result] });
    } catch {
      showToast({ message: "Couldn't open a calendar app. Check that one is installed." });
    }
  };
}
