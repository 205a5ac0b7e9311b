// Everything that the public page says. Anyone with a link reads it, so add nothing lightly.
import type { HeldPermitSources } from "@trailmuster/contract/heldPermits";
import { isGuest, type Member } from "@trailmuster/contract/members";
import type { PlanItem } from "@trailmuster/contract/planItems";
import type { Safety } from "@trailmuster/contract/safety";
import { areTimesOutdated, buildBlankSafety } from "@trailmuster/contract/safetyRules";
import { joinTerms } from "@trailmuster/contract/text";
import {
  describeAlarm,
  formatCrewName,
  listCampLines,
  listCrew,
  listDateLines,
  listPermitLines,
  listVehicleLines,
  NO_CALLS_TEXT,
  OUTDATED_TIMES_TEXT,
  omitBlankSections,
  type SheetSection,
} from "@trailmuster/contract/tripSheet";
import type { Trip } from "@trailmuster/contract/trips";
import type { Vehicle } from "@trailmuster/contract/vehicles";
import { formatZonedTime } from "@trailmuster/contract/zonedTime";

interface PageSources extends HeldPermitSources {
  trip: Trip;
  planItems: PlanItem[];
  vehicles: Vehicle[];
  safety: Safety | undefined;
}

interface PageStatus {
  tone: "waiting" | "overdue" | "out";
  overline: string;
  title: string;
  lines: string[];
}

/** Every field is plain text. */
export interface PageContent {
  tripName: string;
  generatedAtText: string;
  status: PageStatus;
  sections: SheetSection[];
}

function buildStatus(trip: Trip, safety: Safety, now: string): PageStatus {
  const { dueOutAt, callForHelpAt, checkedOutAt, timeZone } = safety;
  const dueOutText = dueOutAt ? `Due out ${formatZonedTime(dueOutAt, timeZone)}` : "";
  const lines = [describeAlarm(safety), NO_CALLS_TEXT];
  if (checkedOutAt) {
    const overline = `Checked out ${formatZonedTime(checkedOutAt, timeZone)}`;
    return { tone: "out", overline, title: "We're out", lines: [NO_CALLS_TEXT] };
  }
  const title = dueOutText || "The crew hasn't said when it is due out";
  if (areTimesOutdated(trip, safety)) lines.unshift(`${OUTDATED_TIMES_TEXT} Check with the crew.`);
  return callForHelpAt && callForHelpAt <= now
    ? {
        tone: "overdue",
        overline: "Not checked out, and the time to call has passed",
        title,
        lines,
      }
    : { tone: "waiting", overline: "Not checked out yet", title, lines };
}

/** After the check-out, the times move out of the status, where they would read as an alarm. */
function listPlannedTimes(safety: Safety): string[] {
  const { dueOutAt, callForHelpAt, whoToCall, checkedOutAt, timeZone } = safety;
  if (!checkedOutAt) return [];
  return [
    dueOutAt ? `Due out: ${formatZonedTime(dueOutAt, timeZone)}` : "",
    callForHelpAt ? `Time to call for help: ${formatZonedTime(callForHelpAt, timeZone)}` : "",
    whoToCall && `Whom to call: ${whoToCall}`,
  ];
}

function formatPin({ lat, lon }: Trip): string {
  return lat === null || lon === null ? "" : `${Number(lat.toFixed(5))}, ${Number(lon.toFixed(5))}`;
}

/** Guests, who are often children, are only counted. */
function describePeople(people: Member[]): string {
  const names = people.filter(person => !isGuest(person)).map(formatCrewName);
  const guestCount = people.length - names.length;
  if (guestCount === 0) return joinTerms(names);
  return joinTerms([...names, `${guestCount} ${guestCount === 1 ? "guest" : "guests"}`]);
}

export function buildPageContent(sources: PageSources, now: string): PageContent {
  const { trip, members, planItems, vehicles, safety = buildBlankSafety(trip.id) } = sources;
  const going = listCrew(members, "going");
  const status = buildStatus(trip, safety, now);
  const sections = [
    { heading: "When", lines: listDateLines(trip) },
    { heading: "Where", lines: [trip.locationText, formatPin(trip)] },
    { heading: `${going.length} going`, lines: [describePeople(going)] },
    { heading: "Maybe going", lines: [describePeople(listCrew(members, "maybe"))] },
    { heading: "Permit", lines: listPermitLines(sources) },
    { heading: "Camps", lines: listCampLines(planItems) },
    { heading: "Cars", lines: listVehicleLines(vehicles, "car") },
    { heading: "Boats", lines: listVehicleLines(vehicles, "boat") },
    { heading: "The plan was", lines: listPlannedTimes(safety) },
  ];
  return {
    tripName: trip.name,
    generatedAtText: formatZonedTime(now, safety.timeZone),
    status: { ...status, lines: status.lines.filter(Boolean) },
    sections: omitBlankSections(sections),
  };
}
