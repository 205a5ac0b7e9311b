import { type GearFields, gearFieldsSchema } from "@trailmuster/contract/gear";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import { formatWeight, parseWeight } from "@trailmuster/contract/weight";
import * as z from "zod";

/** The fields as typed. `weightGrams` is text in any unit. */
export type GearFormValues = Omit<GearFields, "quantity" | "weightGrams"> & {
  quantity: string;
  weightGrams: string;
};

export const EMPTY_GEAR_FORM: GearFormValues = {
  name: "",
  category: "",
  quantity: "1",
  weightGrams: "",
  note: "",
  everyoneBrings: false,
};

export function createGearFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<GearFields, GearFormValues> {
  const defaultUnit = unitSystem === "metric" ? "g" : "oz";
  return gearFieldsSchema.extend({
    quantity: z
      .string()
      .transform(text => Number(text.trim() || 1))
      .pipe(gearFieldsSchema.shape.quantity),
    weightGrams: z
      .string()
      .trim()
      .refine(
        text => text === "" || parseWeight(text, defaultUnit) !== undefined,
        "Type a weight such as 1.5 kg or 2 lb 3 oz.",
      )
      .transform(text => parseWeight(text, defaultUnit) ?? null)
      .pipe(gearFieldsSchema.shape.weightGrams),
  });
}

export function toGearFormValues(item: GearFields, unitSystem: UnitSystem): GearFormValues {
  const { name, category, note, everyoneBrings } = item;
  const weightGrams = item.weightGrams === null ? "" : formatWeight(item.weightGrams, unitSystem);
  return { name, category, note, everyoneBrings, quantity: String(item.quantity), weightGrams };
}

/**
 * Returns the `fields` whose text was edited. Sending the others would round an untouched weight,
 * and overwrite what another member changed meanwhile.
 */
export function pickEditedFields(
  fields: GearFields,
  values: GearFormValues,
  initialValues: GearFormValues,
): Partial<GearFields> {
  const editedNames = gearFieldsSchema
    .keyof()
    .options.filter(name => values[name] !== initialValues[name]);
  return Object.fromEntries(editedNames.map(name => [name, fields[name]]));
}
