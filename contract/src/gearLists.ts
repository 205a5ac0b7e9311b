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

export const COLUMN_FIELDS = [
  "name",
  "category",
  "quantity",
  "weight",
  "totalWeight",
  "unit",
  "note",
  "broughtBy",
  // The header is a person's name, and each cell is a mark or the count that they bring.
  "person",
  "everyoneBrings",
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** Null leaves the column out. */
const columnFieldSchema = z
  .enum(COLUMN_FIELDS, `Each column must be blank or one of ${COLUMN_FIELDS.join(", ")}.`)
  .nullable();

export const gearListQuerySchema = z.object({
  /** The unit of weights that name none. */
  unit: z.enum(WEIGHT_UNITS, "The unit must be g, kg, oz or lb.").optional(),
  /** The field of each of the preview's `columns`, in order. */
  columns: z
    .string("Give the columns once, separated by commas.")
    .transform(text => text.split(",").map(field => field.trim() || null))
    .pipe(z.array(columnFieldSchema))
    .optional(),
  /** Whether the first row of a sheet or of delimited text is a header. */
  hasHeader: z.stringbool("hasHeader must be true or false.").optional(),
  /** One of the preview's `sheets`. */
  sheet: z.string("Give one sheet's name.").optional(),
});
export type GearListOptions = z.infer<typeof gearListQuerySchema>;

const gearListItemSchema = gearFieldsSchema.extend({
  /** The 1-based line of the file, or row of the sheet. Several items may share one. */
  line: z.int(),
  /** A name as the file has it. */
  broughtBy: z.string().nullable(),
});
export type GearListItem = z.infer<typeof gearListItemSchema>;

const gearListColumnSchema = z.object({
  header: z.string().nullable(),
  field: columnFieldSchema,
  /** The first few values. */
  samples: z.array(z.string()),
  /** True if `field` was inferred from the values, or if it is null although they are numbers. */
  isGuess: z.boolean(),
  /** Tables with the same header count as one. */
  tableIndex: z.int(),
});
export type GearListColumn = z.infer<typeof gearListColumnSchema>;

/** `index` counts from the first column of the column's own table. */
export function formatColumnName(header: string | null, index: number): string {
  return header || `Column ${index + 1}`;
}

const lineReportSchema = z.object({ line: z.int(), reason: z.string() });

export const gearListPreviewSchema = z.object({
  items: z.array(gearListItemSchema),
  /** `item` is the row read as an item, for a user who includes it after all. */
  skipped: z.array(lineReportSchema.extend({ item: gearListItemSchema.optional() })),
  altered: z.array(lineReportSchema.extend({ itemIndex: z.int() })),
  /** The columns of every table, in order. */
  columns: z.array(gearListColumnSchema),
  /** The names of the columns that hold values but have no field. */
  ignoredColumns: z.array(z.string()),
  /** Null for Markdown and plain lines, to which the `hasHeader` option does not apply. */
  hasHeader: z.boolean().nullable(),
  /** The names of a workbook's sheets that hold values. */
  sheets: z.array(z.string()),
  /** The sheet that was read. */
  sheet: z.string().nullable(),
  /** True if a weight names no unit and the query gave none. Its `weightGrams` is then null. */
  needsUnit: z.boolean(),
});
export type GearListPreview = z.infer<typeof gearListPreviewSchema>;
