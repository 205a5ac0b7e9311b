import { buildCalendarEvent } from "@trailmuster/contract/calendarEvent";
import { DAY_MS } from "@trailmuster/contract/durations";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { Permit } from "@trailmuster/contract/permits";
import type { Trip } from "@trailmuster/contract/trips";
import { ICalCalendar, type ICalEventData } from "ical-generator";

const LOTTERY_EVENTS = [
  { field: "opensAt", title: "Lottery opens" },
  { field: "closesAt", title: "Lottery closes" },
  { field: "resultsAt", title: "Lottery results" },
] as const;

/** iCalendar text can hold no control character other than a tab or an escaped line break. */
function toCalendarText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(/(?![\t\n])\p{Cc}/gu, " ");
}

function buildLocation(location: string, { lat, lon }: Trip): ICalEventData["location"] {
  const title = toCalendarText(location);
  if (lat === null || lon === null) return title || null;
  return { title, geo: { lat, lon } };
}

function buildTripEvent(trip: Trip): ICalEventData {
  const event = buildCalendarEvent(trip);
  return {
    id: `${trip.id}@trailmuster`,
    allDay: true,
    start: new Date(event.startDate),
    // DTEND is exclusive.
    end: new Date(Date.parse(event.endDate) + DAY_MS),
    summary: toCalendarText(event.title),
    description: toCalendarText(event.notes) || null,
    location: buildLocation(event.location, trip),
    lastModified: trip.updatedAt,
  };
}

/** A window with no id from the provider keeps the UID that calendars already hold. */
function getWindowUid({ id, opensAt }: LotteryWindow): string {
  return id === opensAt ? String(Date.parse(opensAt)) : encodeURIComponent(id);
}

function buildLotteryEvents(permit: Permit): ICalEventData[] {
  return (permit.windows ?? []).flatMap(window =>
    LOTTERY_EVENTS.flatMap(({ field, title }) => {
      const instant = window[field];
      if (instant === null) return [];
      return {
        // Independent of the trip, so that two trips with one permit add its dates once.
        id: `${permit.id}-${getWindowUid(window)}-${field}@trailmuster`,
        start: instant,
        summary: `${title}: ${toCalendarText([permit.name, window.name].filter(Boolean).join(" · "))}`,
        url: permit.bookingUrl,
      };
    }),
  );
}

export function buildTripCalendar(trip: Trip, permits: Permit[], nowMs: number): string {
  const events = [buildTripEvent(trip), ...permits.flatMap(buildLotteryEvents)];
  return new ICalCalendar({
    // ical-generator writes the calendar's name unescaped, so it must stay on one line.
    name: toCalendarText(trip.name).replaceAll("\n", " "),
    prodId: { company: "Trailmuster", product: "Trips" },
    events: events.map(event => ({ ...event, stamp: new Date(nowMs) })),
  }).toString();
}
