import { type TripFields, type TripPatch, tripFieldsSchema } from "@trailmuster/contract/trips";
import type { Control } from "react-hook-form";
import * as z from "zod";
import { pickChangedFields } from "@/core/changedFields";
import { formatCoordinates, getCoordinates } from "@/core/coordinates";
import { parsePin } from "./parsePin";

function formatPin(fields: TripFields): string {
  const pin = getCoordinates(fields);
  return pin ? formatCoordinates(pin) : "";
}

const pinTextSchema = z.string().superRefine((text, context) => {
  const { error } = parsePin(text);
  if (error) context.addIssue({ code: "custom", message: error });
});

/** The contract's fields, with the pin edited as `pinText`. */
export const tripFormSchema = tripFieldsSchema
  .safeExtend({ pinText: pinTextSchema })
  .transform(({ pinText, ...fields }): TripFields => {
    // The text is rounded, so parsing it unedited would move the saved pin.
    if (pinText === formatPin(fields)) return fields;
    const { pin } = parsePin(pinText);
    return { ...fields, lat: pin?.lat ?? null, lon: pin?.lon ?? null };
  });

export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripFormControl = Control<TripFormValues, unknown, TripFields>;

export function buildFormValues(fields: TripFields): TripFormValues {
  return { ...fields, pinText: formatPin(fields) };
}

/** Returns only the changed fields, so that a concurrent edit to another field survives. */
export function buildTripPatch(original: TripFields, edited: TripFields): TripPatch {
  const patch: TripPatch = pickChangedFields(original, edited);
  // Half of a pin could merge with half of one that another device saved.
  const isPinChanged = "lat" in patch || "lon" in patch;
  return isPinChanged ? { ...patch, lat: edited.lat, lon: edited.lon } : patch;
}
