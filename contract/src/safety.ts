import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { calendarDateSchema, instantSchema } from "./primitives";
import { seenSchema } from "./seenText";
import { createTextSchema } from "./text";
import { isTimeZone } from "./zonedTime";

export const SAFETY_LINK_VALIDITY_DAYS = 30;

/** What someone at home needs in order to raise the alarm. A trip has at most one. */
export const safetySchema = z.object({
  tripId: z.string(),
  /** Who at home has the trip sheet. It is not on the public page. */
  contactName: z.string(),
  whoToCall: z.string(),
  dueOutAt: z.string().nullable(),
  callForHelpAt: z.string().nullable(),
  /** The IANA zone in which every reader sees the times. */
  timeZone: z.string(),
  /** Who last saved the times, when, and for which end date of the trip. */
  lastTimesEdit: z
    .object({ memberId: z.string(), editedAt: z.string(), tripEndDate: z.string() })
    .nullable(),
  checkedOutAt: z.string().nullable(),
  checkedOutBy: z.string().nullable(),
});
export type Safety = z.infer<typeof safetySchema>;

export const SAFETY_TEXT_LABELS = {
  contactName: "name of the person at home",
  whoToCall: "number to call",
} as const;

const timeZoneSchema = z
  .string("Choose a time zone.")
  .max(64)
  .refine(isTimeZone, "Choose a time zone.");

/** Body of `PUT /trips/:tripId/safety`. An omitted field keeps its value. */
export const safetyFieldsSchema = z
  .object({
    contactName: createTextSchema("Name", TEXT_LIMITS.contactName),
    whoToCall: createTextSchema("Whom to call", TEXT_LIMITS.whoToCall),
    dueOutAt: instantSchema.nullable(),
    callForHelpAt: instantSchema.nullable(),
    timeZone: timeZoneSchema,
    /** The trip's end date as the author saw it. */
    tripEndDate: calendarDateSchema,
    /** When the author saved it, which can be days before it is sent. */
    editedAt: instantSchema,
    seen: seenSchema,
  })
  .partial();
export type SafetyFields = z.infer<typeof safetyFieldsSchema>;

/** Body of `PUT /trips/:tripId/safety/check-out`. */
export const checkOutSchema = z
  .object({
    /** When the author tapped, which can be hours before it is sent. */
    checkedOutAt: instantSchema,
    /** The `dueOutAt` that the author saw. */
    expectedDueOutAt: instantSchema.nullable(),
    /** Used only if the trip has no safety record yet. */
    timeZone: timeZoneSchema,
  })
  .partial();
export type CheckOut = z.infer<typeof checkOutSchema>;

export const safetyLinkSchema = z.object({ url: z.string() });
export type SafetyLink = z.infer<typeof safetyLinkSchema>;
