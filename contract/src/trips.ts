import * as z from "zod";
import { currencySchema, DEFAULT_CURRENCY } from "./currencies";
import { TEXT_LIMITS } from "./limits";
import { permitIdSchema } from "./permitId";
import { calendarDateSchema, idSchema, stampSchema } from "./primitives";
import { readMarkSchema } from "./readMarks";
import { seenSchema } from "./seenText";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const TRIP_TYPES = ["camping", "backpacking", "rafting", "climbing", "other"] as const;
export type TripType = (typeof TRIP_TYPES)[number];

export const tripSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A device displays a later release's type as "other". */
  type: z.enum(TRIP_TYPES).catch("other"),
  startDate: z.string(),
  endDate: z.string(),
  /** True if the trip falls sometime between `startDate` and `endDate`. */
  datesTentative: z.boolean().default(false),
  /** The linked permit that the organizer settled on. The others are folded away. */
  chosenPermitId: z.string().nullable().default(null),
  locationText: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  notes: z.string(),
  /** The ISO 4217 code of every amount in the trip. */
  currency: z.string().default(DEFAULT_CURRENCY),
  /** The sum of the days by which `movePlan` has moved the plan. */
  planOffsetDays: z.int().default(0),
  organizerId: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;

export type TripDates = Pick<Trip, "startDate" | "endDate" | "datesTentative">;

export const tripSummarySchema = tripSchema.extend({
  memberCount: z.int(),
  stamp: stampSchema,
  /** The caller's read mark. Only the trip list has it, once one is stored. */
  readMark: readMarkSchema.optional(),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

const editableFields = {
  name: createRequiredTextSchema("Trip name", TEXT_LIMITS.tripName),
  type: z.enum(TRIP_TYPES, "Choose a trip type."),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  datesTentative: z.boolean("datesTentative must be true or false."),
  locationText: createTextSchema("Location", TEXT_LIMITS.location),
  lat: z.number("Latitude must be between -90 and 90.").min(-90).max(90).nullable(),
  lon: z.number("Longitude must be between -180 and 180.").min(-180).max(180).nullable(),
  notes: createTextSchema("Notes", TEXT_LIMITS.tripNotes),
};

function checkRelatedFields(
  trip: Pick<Trip, "startDate" | "endDate" | "lat" | "lon">,
  context: z.RefinementCtx,
): void {
  if (trip.endDate < trip.startDate) {
    context.addIssue({
      code: "custom",
      path: ["endDate"],
      message: "The end date must be on or after the start date.",
    });
  }
  if ((trip.lat === null) !== (trip.lon === null)) {
    context.addIssue({
      code: "custom",
      path: ["lat"],
      message: "A pin needs both a latitude and a longitude.",
    });
  }
}

/** Every editable field. It validates the editor's form, and the merged record after a patch. */
export const tripFieldsSchema = z
  .object({ ...editableFields, datesTentative: editableFields.datesTentative.default(false) })
  .superRefine(checkRelatedFields);
export type TripFields = z.infer<typeof tripFieldsSchema>;

export const newTripSchema = z
  .object({
    ...editableFields,
    id: idSchema.optional(),
    datesTentative: editableFields.datesTentative.default(false),
    locationText: editableFields.locationText.default(""),
    lat: editableFields.lat.default(null),
    lon: editableFields.lon.default(null),
    notes: editableFields.notes.default(""),
    currency: currencySchema.default(DEFAULT_CURRENCY),
  })
  .superRefine(checkRelatedFields);
export type NewTrip = z.infer<typeof newTripSchema>;

export const TRIP_TEXT_LABELS = { name: "name", locationText: "place", notes: "notes" } as const;

export const tripPatchSchema = z
  .object({
    ...editableFields,
    chosenPermitId: permitIdSchema.nullable(),
    currency: currencySchema,
    /** Moves every plan item as far as `startDate` moves. */
    movePlan: z.boolean("movePlan must be true or false."),
    seen: seenSchema,
  })
  .partial();
export type TripPatch = z.infer<typeof tripPatchSchema>;
