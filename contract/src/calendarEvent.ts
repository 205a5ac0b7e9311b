import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { getHoldState, type HeldPermit, type HeldPermitSources } from "./heldPermits";
import { listCrew, listHeldPermitLines, listTripWins } from "./tripSheet";
import type { Trip } from "./trips";

/** An all-day calendar event. The dates are `YYYY-MM-DD`, and `endDate` is inclusive. */
export interface CalendarEvent {
  title: string;
  startDate: string;
  endDate: string;
  location: string;
  notes: string;
}

export type CalendarSources = HeldPermitSources & { trip: Trip };
export type UnacceptedWin = HeldPermit & { acceptBy: string };

/** Returns the wins that their holders have yet to accept, by `today` or later. */
export function listUnacceptedWins(sources: CalendarSources, today: string): UnacceptedWin[] {
  return listTripWins(sources).filter(
    (win): win is UnacceptedWin => win.acceptBy !== null && getHoldState(win, today) === "won",
  );
}

function buildNotes(sources: CalendarSources, today: string): string {
  const names = listCrew(sources.members, "going").map(member => member.displayName);
  const maybeNames = listCrew(sources.members, "maybe").map(
    member => `${member.displayName} (maybe)`,
  );
  const lines = [
    `Crew: ${[...names, ...maybeNames].join(", ")}`,
    ...listHeldPermitLines(sources).map(line => `Permit: ${line}`),
    ...listUnacceptedWins(sources, today).map(
      ({ holderName, permitName, acceptBy }) =>
        `${holderName} must accept ${permitName} by ${format(parseISO(acceptBy), "MMMM d, yyyy")}.`,
    ),
  ];
  return [sources.trip.notes, lines.join("\n")].filter(Boolean).join("\n\n");
}

/** Returns the event that both the `.ics` file and a phone's add-event dialog hold. */
export function buildCalendarEvent(sources: CalendarSources, today: string): CalendarEvent {
  const { trip } = sources;
  const coordinates = trip.lat === null || trip.lon === null ? "" : `${trip.lat}, ${trip.lon}`;
  return {
    title: trip.datesTentative ? `${trip.name} (dates not set)` : trip.name,
    startDate: trip.startDate,
    endDate: trip.endDate,
    location: trip.locationText || coordinates,
    notes: buildNotes(sources, today),
  };
}
