import { newGearItemSchema } from "@trailmuster/contract/gear";
import { expect, test } from "vitest";
import {
  createGearFormSchema,
  EMPTY_GEAR_FORM,
  pickEditedFields,
  toGearFormValues,
} from "@/screens/gear/gearForm";

const stoveForm = { ...EMPTY_GEAR_FORM, name: "Stove" };

test.each([
  ["metric", "80", 80],
  ["us", "16", 453.59237],
  ["us", "1,5 kg", 1500],
  ["us", " ", null],
] as const)("in %s units, the weight %j is %s g", (unitSystem, weightGrams, expectedGrams) => {
  const fields = createGearFormSchema(unitSystem).parse({ ...stoveForm, weightGrams });
  expect(fields.weightGrams).toBe(expectedGrams);
});

test.each([
  ["weightGrams", "light", "Type a weight such as 1.5 kg or 2 lb 3 oz."],
  ["weightGrams", "2000 kg", "Weight must be between 0 and 1,000 kg."],
  ["quantity", "two", "Quantity must be a whole number from 1 to 99."],
  ["quantity", "0", "Quantity must be a whole number from 1 to 99."],
])("%s %j gets an error on its field", (field, text, message) => {
  const { error } = createGearFormSchema("us").safeParse({ ...stoveForm, [field]: text });
  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test("renaming an item does not send its rounded weight", () => {
  const tent = newGearItemSchema.parse({ name: "Tent", weightGrams: 1234.5 });
  const initialValues = toGearFormValues(tent, "us");
  const values = { ...initialValues, name: "Tarp" };
  const fields = createGearFormSchema("us").parse(values);
  expect(pickEditedFields(fields, values, initialValues)).toEqual({ name: "Tarp" });
});
