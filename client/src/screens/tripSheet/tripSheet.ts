import type { GearItem } from "@trailmuster/contract/gear";
import { isUnclaimed } from "@trailmuster/contract/gear";
import type { Member, Rsvp } from "@trailmuster/contract/members";
import { areTimesOutdated } from "@trailmuster/contract/safetyRules";
import {
  describeAlarm,
  formatCrewName,
  listCampLines,
  listCrew,
  listDateLines,
  listPermitLines,
  listVehicleLines,
  OUTDATED_TIMES_TEXT,
  omitBlankSections,
  type SheetSection,
} from "@trailmuster/contract/tripSheet";
import type { Trip } from "@trailmuster/contract/trips";
import { formatZonedTime } from "@trailmuster/contract/zonedTime";
import { formatCoordinates, getCoordinates } from "@/core/coordinates";
import { getJoinedMembers } from "@/core/members";
import type { TripView } from "@/sync/views";

type TripPlan = Pick<
  TripView,
  "trip" | "members" | "permits" | "entries" | "gear" | "planItems" | "vehicles" | "safety"
>;

export interface SheetOptions {
  includeGear: boolean;
  includeNotes: boolean;
}

interface TripSheet {
  title: string;
  sections: SheetSection[];
}

function addBullets(lines: string[]): string[] {
  return lines.map(line => `- ${line}`);
}

function listSafetyLines({ trip, safety: [safety] }: TripPlan): string[] {
  if (!safety) return [];
  const { dueOutAt, checkedOutAt, timeZone } = safety;
  return [
    checkedOutAt ? `We're out, since ${formatZonedTime(checkedOutAt, timeZone)}` : "",
    dueOutAt ? `Due out: ${formatZonedTime(dueOutAt, timeZone)}` : "",
    describeAlarm(safety),
    areTimesOutdated(trip, safety) ? OUTDATED_TIMES_TEXT : "",
  ];
}

function listLocation(trip: Trip): string[] {
  const coordinates = getCoordinates(trip);
  return [trip.locationText, coordinates ? `Coordinates: ${formatCoordinates(coordinates)}` : ""];
}

function listPeople(members: readonly Member[], rsvp: Rsvp): string[] {
  return listCrew(members, rsvp).map(person => {
    const host = members.find(({ id }) => id === person.hostId);
    return host ? `${person.displayName} (${host.displayName}'s guest)` : formatCrewName(person);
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
    describeGear("Unclaimed", gear.filter(isUnclaimed)),
  ];
}

export function buildTripSheet(
  plan: TripPlan,
  { includeGear, includeNotes }: SheetOptions,
): TripSheet {
  const { trip, members, planItems, vehicles } = plan;
  const going = listPeople(members, "going");
  return {
    title: trip.type === "other" ? trip.name : `${trip.name} (${trip.type})`,
    sections: omitBlankSections([
      { heading: "When", lines: listDateLines(trip) },
      { heading: "If we're late", lines: listSafetyLines(plan) },
      { heading: "Where", lines: listLocation(trip) },
      { heading: `Crew of ${going.length}`, lines: addBullets(going) },
      { heading: "Maybe going", lines: addBullets(listPeople(members, "maybe")) },
      { heading: "Permit", lines: listPermitLines(plan) },
      { heading: "Camps", lines: addBullets(listCampLines(planItems)) },
      { heading: "Cars", lines: addBullets(listVehicleLines(vehicles, "car")) },
      { heading: "Boats", lines: addBullets(listVehicleLines(vehicles, "boat")) },
      { heading: "Notes", lines: includeNotes ? [trip.notes] : [] },
      { heading: "Who brings what", lines: includeGear ? listGear(plan) : [] },
    ]),
  };
}

export function formatTripSheet({ title, sections }: TripSheet): string {
  const blocks = sections.map(({ heading, lines }) => [heading.toUpperCase(), ...lines].join("\n"));
  return [title, ...blocks].join("\n\n");
}
