// The lines that the text trip sheet, its public page and the calendar event share.
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type HeldPermit, type HeldPermitSources, listHeldPermits } from "./heldPermits";
import type { Member, Rsvp } from "./members";
import { listCamps, type PlanItem } from "./planItems";
import type { Safety } from "./safety";
import type { TripDates } from "./trips";
import type { Vehicle, VehicleKind } from "./vehicles";
import { formatZonedTime } from "./zonedTime";

export const NO_CALLS_TEXT = "Trailmuster calls nobody, and mails nobody outside the crew.";
export const OUTDATED_TIMES_TEXT = "The trip's dates changed after these times were set.";

export interface SheetSection {
  heading: string;
  lines: string[];
}

/** Omits blank lines, and sections that have no lines left. */
export function omitBlankSections(sections: SheetSection[]): SheetSection[] {
  return sections
    .map(({ heading, lines }) => ({ heading, lines: lines.filter(line => line !== "") }))
    .filter(({ lines }) => lines.length > 0);
}

// The reader may open the sheet much later, so dates always have a weekday and a year.
function formatFullDate(date: string): string {
  return format(parseISO(date), "EEEE, MMMM d, yyyy");
}

export function listDateLines({ startDate, endDate, datesTentative }: TripDates): string[] {
  if (datesTentative) {
    return [`Sometime between ${formatFullDate(startDate)} and ${formatFullDate(endDate)}`];
  }
  if (startDate === endDate) return [formatFullDate(startDate)];
  return [`Start: ${formatFullDate(startDate)}`, `End: ${formatFullDate(endDate)}`];
}

/** Returns the joined members and guests who answered `rsvp`, the organizer first. */
export function listCrew(members: readonly Member[], rsvp: Rsvp): Member[] {
  return members
    .filter(member => member.status === "joined" && member.rsvp === rsvp)
    .sort((a, b) => Number(b.role === "organizer") - Number(a.role === "organizer"));
}

export function formatCrewName({ displayName, role }: Member): string {
  return role === "organizer" ? `${displayName} (organizer)` : displayName;
}

/** Once one permit is the trip, wins of the others are left out. */
export function listTripWins(sources: HeldPermitSources): HeldPermit[] {
  return listHeldPermits(sources).filter(held => held.isChosen || !sources.trip.chosenPermitId);
}

function describeHolder({ holderName, isAccepted, hasHolderLeft }: HeldPermit): string {
  if (hasHolderLeft) return "holder left the trip";
  return isAccepted ? `held by ${holderName}` : `won by ${holderName}, not yet accepted`;
}

/** Returns one line for each permit that the crew has won. */
export function listHeldPermitLines(sources: HeldPermitSources): string[] {
  const wins = listTripWins(sources);
  return [...new Set(wins.map(win => win.permitName))].map(name => {
    const holders = wins.filter(win => win.permitName === name).map(describeHolder);
    return `${name} (${holders.join("; ")})`;
  });
}

export function listPermitLines(sources: HeldPermitSources): string[] {
  const lines = listHeldPermitLines(sources);
  return lines.length > 0 ? lines : ["No permit is recorded as held."];
}

export function listCampLines(planItems: readonly PlanItem[]): string[] {
  return listCamps(planItems).map(
    ({ date, title }) => `${format(parseISO(date), "EEE, MMM d")}: ${title}`,
  );
}

export function listVehicleLines(vehicles: readonly Vehicle[], kind: VehicleKind): string[] {
  return vehicles
    .filter(vehicle => vehicle.kind === kind)
    .map(({ name, plate }) => (plate ? `${name}, ${plate}` : name))
    .sort();
}

/** Says when to call for help and, on a new line, whom. It is "" if neither is set. */
export function describeAlarm({ callForHelpAt, timeZone, whoToCall }: Safety): string {
  if (!callForHelpAt) return whoToCall && `For help, call:\n${whoToCall}`;
  const condition = `If you have heard nothing by ${formatZonedTime(callForHelpAt, timeZone)}`;
  return whoToCall ? `${condition}, call:\n${whoToCall}` : `${condition}, call for help.`;
}
