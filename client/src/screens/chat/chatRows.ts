import { type Activity, getActionDefinition } from "@trailmuster/contract/activity";
import type { Message } from "@trailmuster/contract/messages";

/** The newest lines of a folded run stay visible. */
const UNFOLDED_LINE_COUNT = 2;
const MIN_FOLDED_COUNT = 2;

export type ChatRow = {
  key: string;
  sentAt: string;
  /** Null for every row but a message, so that those rows end a sender's group. */
  senderId: string | null;
} & (
  | { type: "message"; message: Message }
  | { type: "quietLine"; activity: Activity }
  | { type: "foldedLines"; count: number }
  | { type: "deletedMessages"; count: number }
  /** With `isPartial`, earlier unread messages may not be loaded. */
  | { type: "unread"; count: number; isPartial: boolean }
);

/** What was unread when the chat came into view: later than `afterStamp`, up to `untilStamp`. */
export interface UnreadRange {
  afterStamp: number;
  untilStamp: number;
}

interface ChatContent {
  messages: readonly Message[];
  activity: readonly Activity[];
  hasOlderMessages: boolean;
  ownMemberId: string;
  unreadRange: UnreadRange;
  /** The keys of the `foldedLines` rows that the user opened. */
  expandedKeys: readonly string[];
}

function toLineRow(activity: Activity): ChatRow {
  const { id: key, createdAt: sentAt } = activity;
  return { type: "quietLine", key, sentAt, senderId: null, activity };
}

function toMessageRow(message: Message): ChatRow {
  const { id: key, sentAt, senderId } = message;
  return { type: "message", key, sentAt, senderId, message };
}

/** Keeps the order of `messages`, because a queued one has only the device's time. */
function mergeRows({ messages, activity, hasOlderMessages }: ChatContent): ChatRow[] {
  const earliestAt = (hasOlderMessages && messages[0]?.sentAt) || "";
  const remainingLines = activity
    .filter(({ action, createdAt }) => {
      return action && createdAt > earliestAt && getActionDefinition(action).isQuietLine;
    })
    .map(toLineRow);
  const rows: ChatRow[] = [];
  for (const message of messages) {
    const laterIndex = remainingLines.findIndex(line => line.sentAt > message.sentAt);
    const isAfterAllLines = laterIndex === -1 || message.state === "queued";
    const earlierCount = isAfterAllLines ? remainingLines.length : laterIndex;
    if (earlierCount > 0) rows.push(...remainingLines.splice(0, earlierCount));
    rows.push(toMessageRow(message));
  }
  return rows.concat(remainingLines);
}

export function isOwnRow(row: ChatRow, ownMemberId: string): boolean {
  return (row.type === "quietLine" ? row.activity.actorId : row.senderId) === ownMemberId;
}

function getRunType(row: ChatRow | undefined): "lines" | "deleted" | undefined {
  if (row?.type === "quietLine") return "lines";
  return row?.type === "message" && row.message.state === "deleted" ? "deleted" : undefined;
}

function foldRun(run: ChatRow[], expandedKeys: readonly string[]): ChatRow[] {
  const isDeleted = getRunType(run[0]) === "deleted";
  const count = isDeleted ? run.length : run.length - UNFOLDED_LINE_COUNT;
  const key = `fold:${run[0]?.key}`;
  const lastFolded = run[count - 1];
  if (!lastFolded || count < MIN_FOLDED_COUNT || expandedKeys.includes(key)) return run;
  const type = isDeleted ? "deletedMessages" : "foldedLines";
  return [{ type, key, sentAt: lastFolded.sentAt, senderId: null, count }, ...run.slice(count)];
}

function foldRuns(rows: ChatRow[], expandedKeys: readonly string[]): ChatRow[] {
  const folded: ChatRow[] = [];
  let startIndex = 0;
  rows.forEach((row, index) => {
    const runType = getRunType(row);
    if (runType && runType === getRunType(rows[index + 1])) return;
    if (runType) folded.push(...foldRun(rows.slice(startIndex, index + 1), expandedKeys));
    else folded.push(row);
    startIndex = index + 1;
  });
  return folded;
}

/** Returns the rows of Chat, oldest first. The unread line also precedes unseen quiet lines. */
export function buildChatRows(content: ChatContent): ChatRow[] {
  const { hasOlderMessages, ownMemberId, unreadRange, expandedKeys } = content;
  const rows = mergeRows(content);
  const afterAt = new Date(unreadRange.afterStamp).toISOString();
  const untilAt = new Date(unreadRange.untilStamp).toISOString();
  const unseenRows = rows.filter(
    row => row.sentAt > afterAt && row.sentAt <= untilAt && !isOwnRow(row, ownMemberId),
  );
  const count = unseenRows.filter(row => getRunType(row) === undefined).length;
  const [firstUnseen] = unseenRows;
  if (!firstUnseen || count === 0) return foldRuns(rows, expandedKeys);

  const isPartial = hasOlderMessages && firstUnseen === rows[0];
  // The list hides its first row while there are older messages.
  const index = isPartial ? 1 : rows.indexOf(firstUnseen);
  return [
    ...foldRuns(rows.slice(0, index), expandedKeys),
    { type: "unread", key: "unread", sentAt: firstUnseen.sentAt, senderId: null, count, isPartial },
    ...foldRuns(rows.slice(index), expandedKeys),
  ];
}
