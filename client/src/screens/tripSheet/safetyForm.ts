import { addCalendarDays } from "@trailmuster/contract/calendarDays";
import {
  SAFETY_TEXT_LABELS,
  type Safety,
  type SafetyFields,
  safetyFieldsSchema,
} from "@trailmuster/contract/safety";
import { areTimesOutdated, TIME_ORDER_MESSAGE } from "@trailmuster/contract/safetyRules";
import { addSeenText } from "@trailmuster/contract/seenText";
import type { Trip } from "@trailmuster/contract/trips";
import {
  type ClockTime,
  getClockTime,
  isTimeZone,
  toZonedInstant,
} from "@trailmuster/contract/zonedTime";
import * as z from "zod";
import { formatClockTime, parseClockTime } from "@/core/clockTime";

const DEFAULT_DUE_OUT_TIME = "15:00";
const DEFAULT_CALL_TIME = "12:00";

const timeTextSchema = z.string().transform((text, context) => {
  const parsed = parseClockTime(text);
  if ("time" in parsed) return parsed.time;
  context.addIssue({ code: "custom", message: parsed.error });
  return z.NEVER;
});
const clockTimeSchema = z.object({ date: z.string(), time: timeTextSchema });

export const safetyFormSchema = safetyFieldsSchema
  .pick({ contactName: true, whoToCall: true, timeZone: true })
  .required()
  .extend({ dueOut: clockTimeSchema, callForHelp: clockTimeSchema })
  .refine(
    ({ dueOut, callForHelp, timeZone }) =>
      toZonedInstant(dueOut, timeZone) <= toZonedInstant(callForHelp, timeZone),
    { path: ["callForHelp", "time"], error: TIME_ORDER_MESSAGE },
  );
/** A time is typed text in the form, and `HH:mm` once the schema has parsed it. */
export type SafetyFormValues = z.infer<typeof safetyFormSchema>;

function toFormTime({ date, time }: ClockTime): ClockTime {
  return { date, time: formatClockTime(time) };
}

/** `likelyZone` is used until times are saved, and in place of a zone that this device lacks. */
export function buildFormValues(trip: Trip, safety: Safety, likelyZone: string): SafetyFormValues {
  const { contactName, whoToCall, dueOutAt, callForHelpAt } = safety;
  const hasZone = (dueOutAt || callForHelpAt) && isTimeZone(safety.timeZone);
  const timeZone = hasZone ? safety.timeZone : likelyZone;
  const toClockTime = (instant: string | null, fallback: ClockTime): ClockTime =>
    instant ? getClockTime(Date.parse(instant), timeZone) : fallback;
  const dueOut = toClockTime(dueOutAt, { date: trip.endDate, time: DEFAULT_DUE_OUT_TIME });
  const nextDay = addCalendarDays(dueOut.date, 1);
  const callForHelp = toClockTime(callForHelpAt, { date: nextDay, time: DEFAULT_CALL_TIME });
  return {
    contactName,
    whoToCall,
    timeZone,
    dueOut: toFormTime(dueOut),
    callForHelp: toFormTime(callForHelp),
  };
}

/** Returns only what differs from `original`, so that a friend's edit of another field stays. */
export function buildSafetyFields(
  trip: Trip,
  original: Safety,
  { contactName, whoToCall, timeZone, dueOut, callForHelp }: SafetyFormValues,
  now: string,
): SafetyFields {
  const dueOutAt = toZonedInstant(dueOut, timeZone);
  const callForHelpAt = toZonedInstant(callForHelp, timeZone);
  // Saving outdated times unchanged confirms them for the new dates.
  const savesTimes =
    dueOutAt !== original.dueOutAt ||
    callForHelpAt !== original.callForHelpAt ||
    timeZone !== original.timeZone ||
    areTimesOutdated(trip, original);
  return addSeenText(SAFETY_TEXT_LABELS, original, {
    ...(contactName !== original.contactName && { contactName }),
    ...(whoToCall !== original.whoToCall && { whoToCall }),
    ...(savesTimes && { dueOutAt, callForHelpAt, timeZone, tripEndDate: trip.endDate }),
    // An author who saw the check-out edited after it, whatever their clock says.
    ...(savesTimes && !original.checkedOutAt && { editedAt: now }),
  });
}
