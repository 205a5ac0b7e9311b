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

export const DEFAULT_WEIGHT_UNITS = { us: "oz", metric: "g" } as const;
export const WEIGHT_HINTS = { us: "In ounces, or as 2 lb 3 oz", metric: "In grams, or as 1.5 kg" };
export const WEIGHT_INPUT_PROPS = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export function createWeightTextSchema(unitSystem: UnitSystem): z.ZodType<number | null, string> {
  const defaultUnit = DEFAULT_WEIGHT_UNITS[unitSystem];
  return z
    .string()
    .trim()
    .refine(
      text => text === "" || parseWeight(text, defaultUnit) !== undefined,
      "Type a weight such as 1.5 kg or 2 lb 3 oz.",
    )
    .transform(text => parseWeight(text, defaultUnit) ?? null)
    .pipe(gearFieldsSchema.shape.weightGrams);
}

export function createGearFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<GearFields, GearFormValues> {
  return gearFieldsSchema.extend({
    quantity: z
      .string()
      .transform(text => Number(text.trim() || 1))
      .pipe(gearFieldsSchema.shape.quantity),
    weightGrams: createWeightTextSchema(unitSystem),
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
