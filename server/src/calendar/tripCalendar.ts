import {
  buildCalendarEvent,
  listUnacceptedWins,
  type UnacceptedWin,
} from "@trailmuster/contract/calendarEvent";
import { findDailyOpeningTimes, isShortWindow } from "@trailmuster/contract/dailyLottery";
import { DAY_MS } from "@trailmuster/contract/durations";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Permit } from "@trailmuster/contract/permits";
import type { Trip } from "@trailmuster/contract/trips";
import { getClockTime } from "@trailmuster/contract/zonedTime";
import { ICalCalendar, type ICalEventData } from "ical-generator";
import type { PermitSources } from "../trips/permitSources";

const LOTTERY_EVENTS = [
  { field: "opensAt", title: "Lottery opens" },
  { field: "closesAt", title: "Lottery closes" },
  { field: "resultsAt", title: "Lottery results" },
] as const;

// UTC−12. A date is past only once it is past in every zone.
const LAST_TIME_ZONE = "Etc/GMT+12";

/** iCalendar text can hold no control character other than a tab or an escaped line break. */
function toCalendarText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(/(?![\t\n])\p{Cc}/gu, " ");
}

function buildLocation(location: string, { lat, lon }: Trip): ICalEventData["location"] {
  const title = toCalendarText(location);
  if (lat === null || lon === null) return title || null;
  return { title, geo: { lat, lon } };
}

function buildAllDayFields(startDate: string, endDate: string): ICalEventData {
  // DTEND is exclusive.
  return { allDay: true, start: new Date(startDate), end: new Date(Date.parse(endDate) + DAY_MS) };
}

function buildTripEvent(sources: PermitSources, today: string): ICalEventData {
  const { trip } = sources;
  const event = buildCalendarEvent(sources, today);
  return {
    id: `${trip.id}@trailmuster`,
    ...buildAllDayFields(event.startDate, event.endDate),
    summary: toCalendarText(event.title),
    description: toCalendarText(event.notes) || null,
    location: buildLocation(event.location, trip),
    lastModified: trip.updatedAt,
  };
}

function buildAcceptEvent(trip: Trip, win: UnacceptedWin): ICalEventData {
  const { permitId, permitName, holderId, holderName, acceptBy } = win;
  return {
    id: `${trip.id}-${permitId}-${holderId}-acceptBy@trailmuster`,
    ...buildAllDayFields(acceptBy, acceptBy),
    summary: toCalendarText(`Accept by today: ${permitName} (won by ${holderName})`),
  };
}

/** A window with no id from the provider keeps the UID that calendars already hold. */
function getWindowUid({ id, opensAt }: LotteryWindow): string {
  return id === opensAt ? String(Date.parse(opensAt)) : encodeURIComponent(id);
}

/** Leaves out daily runs, and each run that everyone who entered has lost. */
function listCalendarWindows(permit: Permit, entries: readonly LotteryEntry[]): LotteryWindow[] {
  const windows = permit.windows ?? [];
  const dailyOpeningTimes = findDailyOpeningTimes(windows);
  return windows.filter(({ id, opensAt, closesAt }) => {
    if (isShortWindow(opensAt, closesAt) && dailyOpeningTimes.has(Date.parse(opensAt)))
      return false;
    const windowEntries = entries.filter(
      entry => entry.permitId === permit.id && [id, opensAt, null].includes(entry.windowId),
    );
    return windowEntries.length === 0 || windowEntries.some(entry => entry.status !== "lost");
  });
}

function formatRunName(permit: Permit, { name }: LotteryWindow): string {
  return name && name !== permit.name ? `${permit.name} · ${name}` : permit.name;
}

function buildLotteryEvents(
  permit: Permit,
  entries: readonly LotteryEntry[],
  nowMs: number,
): ICalEventData[] {
  return listCalendarWindows(permit, entries).flatMap(window =>
    LOTTERY_EVENTS.flatMap(({ field, title }) => {
      const instant = window[field];
      if (instant === null || Date.parse(instant) < nowMs) return [];
      return {
        // Independent of the trip, so that two trips with one permit add its dates once.
        id: `${permit.id}-${getWindowUid(window)}-${field}@trailmuster`,
        start: instant,
        summary: `${title}: ${toCalendarText(formatRunName(permit, window))}`,
        url: permit.bookingUrl,
      };
    }),
  );
}

export function listCalendarEvents(sources: PermitSources, nowMs: number): ICalEventData[] {
  const { trip, permits, entries } = sources;
  const today = getClockTime(nowMs, LAST_TIME_ZONE).date;
  return [
    buildTripEvent(sources, today),
    ...listUnacceptedWins(sources, today).map(win => buildAcceptEvent(trip, win)),
    ...permits.flatMap(permit => buildLotteryEvents(permit, entries, nowMs)),
  ];
}

export function formatCalendar(name: string, events: ICalEventData[], nowMs: number): string {
  return new ICalCalendar({
    // ical-generator writes the calendar's name unescaped, so it must stay on one line.
    name: toCalendarText(name).replaceAll("\n", " "),
    prodId: { company: "Trailmuster", product: "Trips" },
    events: events.map(event => ({ ...event, stamp: new Date(nowMs) })),
  }).toString();
}
