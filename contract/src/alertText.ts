import { match } from "ts-pattern";
import type { AlertEvent } from "./alertEvents";
import type { Alert } from "./alerts";

type AlertText = Pick<Alert, "title" | "body">;

const DAY_FORMAT = { weekday: "short", month: "short", day: "numeric" } as const;
const TIME_FORMAT = { hour: "numeric", minute: "2-digit", timeZoneName: "short" } as const;

function formatInstant(instant: string, timeZone: string | undefined): string {
  return new Date(instant).toLocaleString("en-US", { ...DAY_FORMAT, ...TIME_FORMAT, timeZone });
}

function formatCalendarDate(date: string): string {
  // A date-only string parses as UTC, so any other zone could shift the day.
  return new Date(date).toLocaleDateString("en-US", { ...DAY_FORMAT, timeZone: "UTC" });
}

/**
 * Times are in `timeZone`, by default the device's. Deadlines are absolute, never "tomorrow",
 * because an alert may be read days after it was sent.
 */
export function composeAlertText(
  { kind, permitName, windowName, deadline, isDaily }: AlertEvent,
  timeZone?: string,
): AlertText {
  const dailyNote = isDaily ? " It runs daily, so we only tell you once in 30 days." : "";
  const { title, body } = match(kind)
    .with("opens", () => ({
      title: `${permitName}: applications are open`,
      body: `Apply on Recreation.gov by ${formatInstant(deadline, timeZone)}.${dailyNote}`,
    }))
    .with("closing", () => ({
      title: `${permitName}: applications close soon`,
      body: `The lottery closes ${formatInstant(deadline, timeZone)}.`,
    }))
    .with("results", () => ({
      title: `${permitName}: results are out`,
      body: "Check your Recreation.gov account, then let your crew know how it went.",
    }))
    .with("accept", () => ({
      title: `${permitName}: accept your permit`,
      body: `Accept it on Recreation.gov by ${formatCalendarDate(deadline)}, or your win lapses.`,
    }))
    .exhaustive();
  // In the body, because a phone would cut a title before the part that tells two runs apart.
  const hasOwnName = windowName && windowName !== permitName;
  return { title, body: hasOwnName ? `${windowName}. ${body}` : body };
}
