import * as z from "zod";
import { findWindow, listEntryWindows } from "./entryWindows";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import type { LotteryWindow } from "./lottery";
import { calendarDateSchema, instantSchema } from "./primitives";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const LOTTERY_ENTRY_STATUSES = ["applied", "won", "lost", "accepted"] as const;
export type LotteryEntryStatus = (typeof LOTTERY_ENTRY_STATUSES)[number];

/** A member's lottery entry. A trip has one per `permitId` and `userId`. */
export const lotteryEntrySchema = z
  .object({
    tripId: z.string(),
    permitId: z.string(),
    /** The applicant's member id. */
    userId: z.string(),
    status: z.enum(LOTTERY_ENTRY_STATUSES),
    note: z.string(),
    acceptBy: z.string().nullable(),
    /** The window that the entry belongs to; null until the feed lists it. */
    windowId: z.string().nullish(),
    /** That window's `opensAt` when the entry joined it. */
    windowOpensAt: z.string().nullable(),
    /** Best first. */
    requestedDates: z.array(z.string()).default([]),
    wonDate: z.string().nullable().default(null),
    /** How many people the permit allows. */
    groupSize: z.int().nullable().default(null),
    updatedAt: z.string(),
    deleted: z.boolean(),
  })
  // An entry stored before windows had ids names its window by the opening time.
  .transform(entry => ({ ...entry, windowId: entry.windowId ?? entry.windowOpensAt }));
export type LotteryEntry = z.infer<typeof lotteryEntrySchema>;

export const windowIdSchema = createRequiredTextSchema("Lottery id", TEXT_LIMITS.windowId);

const GROUP_SIZE_MESSAGE = `Group size must be a whole number from 1 to ${COUNT_LIMITS.groupSize}.`;

/** If `windowId` or a later field is omitted, the entry keeps its value. */
export const lotteryEntryFieldsSchema = z.object({
  status: z.enum(LOTTERY_ENTRY_STATUSES, "Choose applied, won, lost or accepted."),
  note: createTextSchema("Note", TEXT_LIMITS.entryNote).default(""),
  acceptBy: calendarDateSchema.nullable().default(null),
  /** Null for a lottery that is not listed yet. */
  windowId: windowIdSchema.nullish(),
  requestedDates: z
    .array(calendarDateSchema, "Choose valid dates.")
    .max(COUNT_LIMITS.requestedDates, `Choose at most ${COUNT_LIMITS.requestedDates} dates.`)
    .refine(dates => new Set(dates).size === dates.length, "Choose each date once.")
    .optional(),
  wonDate: calendarDateSchema.nullish(),
  groupSize: z.int(GROUP_SIZE_MESSAGE).min(1).max(COUNT_LIMITS.groupSize).nullish(),
  /** When the author saved it, which can be days before it is sent. */
  recordedAt: instantSchema.optional(),
  /** Changes nothing if the author has a win, or an entry in that window, from another device. */
  keepExisting: z.boolean("keepExisting must be true or false.").optional(),
});
export type LotteryEntryFields = z.infer<typeof lotteryEntryFieldsSchema>;

export type EntryContent = Omit<
  LotteryEntry,
  "tripId" | "permitId" | "userId" | "updatedAt" | "deleted"
>;

export const BLANK_ENTRY: EntryContent = {
  status: "applied",
  note: "",
  acceptBy: null,
  windowId: null,
  windowOpensAt: null,
  requestedDates: [],
  wonDate: null,
  groupSize: null,
};

export function isWin(entry: Pick<LotteryEntry, "status"> | undefined): boolean {
  return entry?.status === "won" || entry?.status === "accepted";
}

/** Only an explicit `windowId` moves an entry. A new entry without one takes the likeliest window. */
function resolveEntryWindow(
  previous: EntryContent | undefined,
  { status, windowId }: LotteryEntryFields,
  windows: readonly LotteryWindow[],
  recordedAtMs: number,
): Pick<LotteryEntry, "windowId" | "windowOpensAt"> {
  if (previous && (windowId === undefined || windowId === previous.windowId)) {
    return { windowId: previous.windowId, windowOpensAt: previous.windowOpensAt };
  }
  const window =
    windowId === undefined
      ? listEntryWindows(windows, status, recordedAtMs)[0]
      : findWindow(windows, windowId);
  return { windowId: window?.id ?? windowId ?? null, windowOpensAt: window?.opensAt ?? null };
}

/** Returns the entry that saving `fields` makes. The server and the optimistic view both run it. */
export function applyEntryFields(
  previous: EntryContent | undefined,
  fields: LotteryEntryFields,
  windows: readonly LotteryWindow[],
  recordedAtMs: number,
): EntryContent {
  const window = resolveEntryWindow(previous, fields, windows, recordedAtMs);
  const isCovered = previous && (isWin(previous) || previous.windowId === window.windowId);
  if (fields.keepExisting && isCovered) return previous;
  const defaults = previous ?? BLANK_ENTRY;
  const {
    status,
    note,
    acceptBy,
    requestedDates = defaults.requestedDates,
    wonDate = defaults.wonDate,
    groupSize = defaults.groupSize,
  } = fields;
  return { ...window, status, note, acceptBy, requestedDates, wonDate, groupSize };
}
