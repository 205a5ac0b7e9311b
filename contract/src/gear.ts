import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { idSchema, instantSchema } from "./primitives";
import { seenSchema } from "./seenText";
import { createRequiredTextSchema, createTextSchema, formatInteger } from "./text";

export const DEFAULT_GEAR_CATEGORY = "Other";
export const MAX_WEIGHT_GRAMS = 1_000_000;
export const GEAR_LIMIT_MESSAGE = `A trip can have at most ${formatInteger(COUNT_LIMITS.gearItemsPerTrip)} gear items. Delete some to make room.`;

export const gearItemSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  name: z.string(),
  category: z.string(),
  quantity: z.int(),
  /** Weight of one piece. */
  weightGrams: z.number().nullable(),
  note: z.string(),
  assigneeId: z.string().nullable(),
  packed: z.boolean(),
  /** When true, the item has no assignee and `packedBy` replaces `packed`. */
  everyoneBrings: z.boolean(),
  packedBy: z.array(z.string()),
  createdBy: z.string(),
  /** The item's first stamp, which orders the list. A split keeps the original's. */
  createdAt: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type GearItem = z.infer<typeof gearItemSchema>;

const quantitySchema = z
  .int(`Quantity must be a whole number from 1 to ${COUNT_LIMITS.gearQuantity}.`)
  .min(1)
  .max(COUNT_LIMITS.gearQuantity);

const WEIGHT_PRECISION = 14;

/** Drops a conversion's floating-point error. Zero means unknown, as in LighterPack's files. */
export function normalizeWeight(grams: number | null): number | null {
  return grams ? Number(grams.toPrecision(WEIGHT_PRECISION)) : null;
}

export const gearFieldsSchema = z.object({
  name: createRequiredTextSchema("Item name", TEXT_LIMITS.gearName),
  category: createTextSchema("Category", TEXT_LIMITS.gearCategory).overwrite(
    category => category || DEFAULT_GEAR_CATEGORY,
  ),
  quantity: quantitySchema,
  weightGrams: z
    .number("Weight must be between 0 and 1,000 kg.")
    .min(0)
    .max(MAX_WEIGHT_GRAMS)
    .nullable()
    .overwrite(normalizeWeight),
  note: createTextSchema("Note", TEXT_LIMITS.gearNote),
  everyoneBrings: z.boolean(),
});
export type GearFields = z.infer<typeof gearFieldsSchema>;

const fields = gearFieldsSchema.shape;

export const newGearItemSchema = z.object({
  id: idSchema.optional(),
  name: fields.name,
  category: fields.category.default(DEFAULT_GEAR_CATEGORY),
  quantity: fields.quantity.default(1),
  weightGrams: fields.weightGrams.default(null),
  note: fields.note.default(""),
  everyoneBrings: fields.everyoneBrings.default(false),
});
export type NewGearItem = z.infer<typeof newGearItemSchema>;

function hasUniqueIds(items: NewGearItem[]): boolean {
  const ids = items.flatMap(item => item.id ?? []);
  return new Set(ids).size === ids.length;
}

/** Body of `POST /trips/:tripId/gear/batch`, which adds all of the items or none. */
export const newGearBatchSchema = z.object({
  items: z
    .array(newGearItemSchema, "Add from 1 to 1,000 items at a time.")
    .min(1)
    .max(COUNT_LIMITS.gearListRows)
    .refine(hasUniqueIds, "Each item needs its own id."),
});

export const GEAR_TEXT_LABELS = { name: "name", category: "category", note: "note" } as const;

export const gearPatchSchema = gearFieldsSchema
  .extend({
    packed: z.boolean(),
    /** The assignee that the device displayed when `packed` was set. */
    expectedAssigneeId: idSchema.nullable(),
    seen: seenSchema,
  })
  .partial();
export type GearPatch = z.infer<typeof gearPatchSchema>;

export const gearClaimSchema = z.object({
  /** Recorded only: arrival order at the server decides between claims. */
  claimedAt: instantSchema,
  /** Defaults to the caller. Only the organizer may name another member. */
  assigneeId: idSchema.optional(),
  /** Claims `quantity` pieces as a new item with this `id`. */
  split: z.object({ id: idSchema, quantity: quantitySchema }).optional(),
});
export type GearClaim = z.infer<typeof gearClaimSchema>;

/** Query of `DELETE /trips/:tripId/gear/:itemId/claim`. */
export const gearUnclaimSchema = z.object({ expectedAssigneeId: idSchema.optional() });
export type GearUnclaim = z.infer<typeof gearUnclaimSchema>;
