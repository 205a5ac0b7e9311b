import type { GearItem } from "@trailmuster/contract/gear";
import { type HeldPermit, listHeldPermits } from "@trailmuster/contract/heldPermits";
import type { Trip } from "@trailmuster/contract/trips";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatCoordinates, getCoordinates } from "@/core/coordinates";
import { getJoinedMembers } from "@/core/members";
import type { TripView } from "@/sync/views";

type TripPlan = Pick<TripView, "trip" | "members" | "permits" | "entries" | "gear">;

interface TripSheet {
  title: string;
  sections: { heading: string; lines: string[] }[];
}

// The reader may open the sheet much later, so dates always have a weekday and a year.
function formatFullDate(date: string): string {
  return format(parseISO(date), "EEEE, MMMM d, yyyy");
}

function listDates({ startDate, endDate, datesTentative }: Trip): string[] {
  if (datesTentative) {
    return [`Sometime between ${formatFullDate(startDate)} and ${formatFullDate(endDate)}`];
  }
  if (startDate === endDate) return [formatFullDate(startDate)];
  return [`Start: ${formatFullDate(startDate)}`, `End: ${formatFullDate(endDate)}`];
}

function listLocation(trip: Trip): string[] {
  const coordinates = getCoordinates(trip);
  return [trip.locationText, coordinates ? `Coordinates: ${formatCoordinates(coordinates)}` : ""];
}

function describeHolder({ holderName, isAccepted, hasHolderLeft }: HeldPermit): string {
  if (hasHolderLeft) return `won by ${holderName}, holder left`;
  return isAccepted ? `held by ${holderName}` : `won by ${holderName}, not yet accepted`;
}

/** Once one permit is the trip, the others are left out. */
function listPermits(plan: TripPlan): string[] {
  const heldPermits = listHeldPermits(plan);
  const chosenLinks = plan.permits.filter(link => link.permitId === plan.trip.chosenPermitId);
  return (chosenLinks.length > 0 ? chosenLinks : plan.permits).map(({ permitId, permitName }) => {
    const holders = heldPermits.filter(held => held.permitId === permitId).map(describeHolder);
    return holders.length > 0 ? `- ${permitName} (${holders.join("; ")})` : `- ${permitName}`;
  });
}

function describeGear(owner: string, items: readonly GearItem[]): string {
  const names = items.map(({ name, quantity }) => (quantity > 1 ? `${name} x${quantity}` : name));
  // Semicolons, because item names often contain commas.
  return names.length > 0 ? `- ${owner}: ${names.join("; ")}` : "";
}

function listGear({ members, gear }: TripPlan): string[] {
  return [
    ...getJoinedMembers(members).map(({ id, displayName }) =>
      describeGear(
        displayName,
        gear.filter(item => item.assigneeId === id),
      ),
    ),
    describeGear(
      "Everyone",
      gear.filter(item => item.everyoneBrings),
    ),
    describeGear(
      "Unclaimed",
      gear.filter(item => !item.everyoneBrings && !item.assigneeId),
    ),
  ];
}

/** Omits blank lines, and sections that have no lines left. */
export function buildTripSheet(
  plan: TripPlan,
  { includeGear }: { includeGear: boolean },
): TripSheet {
  const { trip } = plan;
  const crew = getJoinedMembers(plan.members).map(({ displayName, role }) =>
    role === "organizer" ? `- ${displayName} (organizer)` : `- ${displayName}`,
  );
  const sections = [
    { heading: "When", lines: listDates(trip) },
    { heading: "Where", lines: listLocation(trip) },
    { heading: `Crew of ${crew.length}`, lines: crew },
    { heading: "Permits", lines: listPermits(plan) },
    { heading: "Notes", lines: [trip.notes] },
    { heading: "Who brings what", lines: includeGear ? listGear(plan) : [] },
  ];
  return {
    title: trip.type === "other" ? trip.name : `${trip.name} (${trip.type})`,
    sections: sections
      .map(({ heading, lines }) => ({ heading, lines: lines.filter(line => line !== "") }))
      .filter(({ lines }) => lines.length > 0),
  };
}

export function formatTripSheet({ title, sections }: TripSheet): string {
  const blocks = sections.map(({ heading, lines }) => [heading.toUpperCase(), ...lines].join("\n"));
  return [title, ...blocks].join("\n\n");
}
