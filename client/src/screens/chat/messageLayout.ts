import { formatDay, formatTimestamp } from "@trailmuster/contract/dates";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { Message } from "@trailmuster/contract/messages";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import type { ChatRow } from "./chatRows";

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;
const MIN_NOTABLE_DELAY_MS = 15 * MINUTE_MS;

/** A group is a run of messages from one sender, a few minutes apart on the same day. */
export interface MessageLayout {
  startsDay: boolean;
  startsGroup: boolean;
}

type Row = Pick<ChatRow, "senderId" | "sentAt">;

// Not `!isSameDay`: a queued message follows newer ones, and separators must not go back in time.
function isOnLaterDay(message: Row, previous: Row): boolean {
  return startOfDay(message.sentAt).getTime() > Date.parse(previous.sentAt);
}

function continuesGroup(message: Row, previous: Row): boolean {
  return (
    message.senderId === previous.senderId &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) <= MAX_GROUP_GAP_MS &&
    !isOnLaterDay(message, previous)
  );
}

/** Reads only the previous row, so a new message changes no row above it. */
export function getMessageLayout(previous: Row | undefined, message: Row): MessageLayout {
  return {
    startsDay: !previous || isOnLaterDay(message, previous),
    startsGroup: !previous || !continuesGroup(message, previous),
  };
}

export function formatDaySeparator(sentAt: string, nowMs: number): string {
  const daysAgo = differenceInCalendarDays(nowMs, sentAt);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return `${format(sentAt, "EEE")}, ${formatDay(sentAt, nowMs)}`;
}

/** Returns null unless `message` reached the server much later than it was written. */
export function formatWrittenTime(message: Message, nowMs: number): string | null {
  if (message.state !== "sent" || !message.writtenAt) return null;
  const writtenMs = Date.parse(message.writtenAt);
  if (Date.parse(message.sentAt) - writtenMs < MIN_NOTABLE_DELAY_MS) return null;
  return `Written ${formatTimestamp(writtenMs, nowMs)}`;
}
