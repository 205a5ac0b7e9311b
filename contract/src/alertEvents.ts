// When alerts are due. The server's job and the phone's scheduler both use these rules.
import type { AlertKind, PastAlert } from "./alerts";
import { findDailyOpeningTimes } from "./dailyLottery";
import { DAY_MS, HOUR_MS } from "./durations";
import type { LotteryWindow } from "./lottery";
import type { LotteryEntry } from "./lotteryEntries";
import type { Permit } from "./permits";

/** For this long after a window opens, every watcher is alerted, however new the watch. */
export const OPENING_PERIOD_MS = HOUR_MS;
const CLOSING_NOTICE_MS = DAY_MS;
const MIN_WINDOW_FOR_CLOSING_MS = 2 * DAY_MS;
export const RESULTS_PERIOD_MS = 30 * DAY_MS;
// Offsets from 00:00 UTC on `acceptBy`. Noon UTC falls on the same date in every US time zone.
const ACCEPT_DUE_OFFSET_MS = -12 * HOUR_MS;
const ACCEPT_EXPIRY_OFFSET_MS = 29 * HOUR_MS;

/** A point in a permit's lottery that causes alerts from `dueAt` until `expiresAt`. */
export interface AlertEvent extends PastAlert {
  permitName: string;
  windowName: string;
  dueAt: string;
  /** The `acceptBy` date for kind `accept`, otherwise the window's `closesAt`. */
  deadline: string;
  isDaily: boolean;
}

export type AcceptDeadline = Pick<LotteryEntry, "windowOpensAt" | "acceptBy">;

type EventPeriod = Pick<AlertEvent, "kind" | "dueAt" | "expiresAt">;

function createPeriod(kind: AlertKind, dueAtMs: number, expiresAtMs: number): EventPeriod {
  return {
    kind,
    dueAt: new Date(dueAtMs).toISOString(),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

function listWindowPeriods(window: LotteryWindow): EventPeriod[] {
  const opensAtMs = Date.parse(window.opensAt);
  const closesAtMs = Date.parse(window.closesAt);
  const periods = [
    createPeriod("opens", opensAtMs, Math.max(closesAtMs, opensAtMs + OPENING_PERIOD_MS)),
  ];
  if (closesAtMs - opensAtMs > MIN_WINDOW_FOR_CLOSING_MS) {
    periods.push(createPeriod("closing", closesAtMs - CLOSING_NOTICE_MS, closesAtMs));
  }
  if (window.resultsAt !== null) {
    const resultsAtMs = Date.parse(window.resultsAt);
    periods.push(createPeriod("results", resultsAtMs, resultsAtMs + RESULTS_PERIOD_MS));
  }
  return periods;
}

/** Returns the due and future events of `permit`, ordered by `dueAt`. */
export function listAlertEvents(
  permit: Pick<Permit, "id" | "name" | "windows">,
  acceptDeadlines: readonly AcceptDeadline[],
  nowMs: number,
): AlertEvent[] {
  const windows = permit.windows ?? [];
  const dailyOpeningTimes = findDailyOpeningTimes(windows);
  const windowEvents = windows.flatMap(window =>
    listWindowPeriods(window).map(period => ({
      ...period,
      windowId: window.id,
      windowName: window.name,
      opensAt: window.opensAt,
      deadline: window.closesAt,
      isDaily: dailyOpeningTimes.has(Date.parse(window.opensAt)),
    })),
  );
  const acceptEvents = acceptDeadlines.flatMap(({ windowOpensAt, acceptBy }) => {
    if (acceptBy === null) return [];
    const dateMs = Date.parse(acceptBy);
    return {
      ...createPeriod("accept", dateMs + ACCEPT_DUE_OFFSET_MS, dateMs + ACCEPT_EXPIRY_OFFSET_MS),
      windowId: null,
      windowName: "",
      opensAt: windowOpensAt ?? new Date(dateMs).toISOString(),
      deadline: acceptBy,
      isDaily: false,
    };
  });
  return [...windowEvents, ...acceptEvents]
    .filter(event => nowMs < Date.parse(event.expiresAt))
    .map(event => ({ ...event, permitId: permit.id, permitName: permit.name }))
    .sort(compareDueTimes);
}

export function compareDueTimes(a: AlertEvent, b: AlertEvent): number {
  return Date.parse(a.dueAt) - Date.parse(b.dueAt);
}

export function isEventDue(event: AlertEvent, nowMs: number): boolean {
  return Date.parse(event.dueAt) <= nowMs;
}
