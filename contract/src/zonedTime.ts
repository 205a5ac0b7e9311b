// Clock times in a named time zone. On Hermes, @date-fns/tz would need polyfills of all of Intl.
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { DAY_MS } from "./durations";

export interface ClockTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm`. */
  time: string;
}

const NUMERIC_FORMAT = {
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
  hour12: false,
} as const;
const ZONE_NAME_FORMAT = { hour: "numeric", timeZoneName: "short" } as const;

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** A phone can lack a zone that the server knows. It then shows the same instant in UTC. */
function formatInZone(epochMs: number, zone: string, options: Intl.DateTimeFormatOptions): string {
  const timeZone = isTimeZone(zone) ? zone : "UTC";
  return new Date(epochMs).toLocaleString("en-US", { ...options, timeZone });
}

export function getClockTime(epochMs: number, timeZone: string): ClockTime {
  const [month, day, year, hour, minute] =
    formatInZone(epochMs, timeZone, NUMERIC_FORMAT).match(/\d+/g) ?? [];
  // Some engines number the first hour of a day 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === "24" ? "00" : hour}:${minute}` };
}

function parseAsUtc({ date, time }: ClockTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** A time that a clock change repeats is its first occurrence. One that it skips moves forward. */
export function toZonedInstant(clockTime: ClockTime, timeZone: string): string {
  const clockMs = parseAsUtc(clockTime);
  const getOffsetMs = (epochMs: number): number =>
    parseAsUtc(getClockTime(epochMs, timeZone)) - epochMs;
  const earlierOffsetMs = getOffsetMs(clockMs - DAY_MS);
  const offsetMs = [earlierOffsetMs, getOffsetMs(clockMs + DAY_MS)].find(
    candidateMs => getOffsetMs(clockMs - candidateMs) === candidateMs,
  );
  return new Date(clockMs - (offsetMs ?? earlierOffsetMs)).toISOString();
}

/** "3 PM", "3:30 PM" or "noon". */
function formatShortTime(time: string): string {
  if (time === "12:00") return "noon";
  return format(parseISO(`2000-01-01T${time}`), time.endsWith(":00") ? "h a" : "h:mm a");
}

/** "Sun, Jul 11, 3 PM MDT". It does not depend on the reader's own time zone. */
export function formatZonedTime(instant: string, timeZone: string): string {
  const epochMs = Date.parse(instant);
  const { date, time } = getClockTime(epochMs, timeZone);
  const zoneName = formatInZone(epochMs, timeZone, ZONE_NAME_FORMAT).split(/\s/).at(-1);
  return `${format(parseISO(date), "EEE, MMM d")}, ${formatShortTime(time)} ${zoneName}`;
}
