import * as z from "zod";
import { gearFieldsSchema } from "./gear";
import { WEIGHT_UNITS } from "./weight";

export const GEAR_LIST_SIZE_MESSAGE =
  "This list is larger than 1 MB. Remove the columns you don't need, or import it in parts.";

/**
 * Matches a cell that a spreadsheet would run as a formula. An export prefixes it with an
 * apostrophe and an import removes one. Matching existing apostrophes keeps that reversible.
 */
export const FORMULA_CELL = /^'*[=+\-@]/;

export const gearListQuerySchema = z.object({
  /** The unit of weights that name none. */
  unit: z.enum(WEIGHT_UNITS, "The unit must be g, kg, oz or lb.").optional(),
});

const lineReportSchema = z.object({ line: z.int(), reason: z.string() });

export const gearListPreviewSchema = z.object({
  items: z.array(gearFieldsSchema),
  skipped: z.array(lineReportSchema),
  altered: z.array(lineReportSchema.extend({ itemIndex: z.int() })),
  /** The headers of the columns that hold values but match no field. */
  ignoredColumns: z.array(z.string()),
  /** True if a weight names no unit and the query gave none. Its `weightGrams` is then null. */
  needsUnit: z.boolean(),
});
export type GearListPreview = z.infer<typeof gearListPreviewSchema>;
