import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { newGuestSchema } from "./members";
import { idSchema, instantSchema } from "./primitives";
import { seenSchema } from "./seenText";
import {
  createRequiredTextSchema,
  createTextSchema,
  formatInteger,
  hasVisibleCharacter,
} from "./text";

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
  category: createTextSchema("Category", TEXT_LIMITS.gearCategory).overwrite(replaceBlankCategory),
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

function hasUniqueIds(items: { id?: string }[]): boolean {
  const ids = items.flatMap(item => item.id ?? []);
  return new Set(ids).size === ids.length;
}

function createBatchSchema<Item extends z.ZodType<{ id?: string }>>(item: Item): z.ZodArray<Item> {
  const maxCount = COUNT_LIMITS.gearItemsPerTrip;
  return z
    .array(item, `Choose from 1 to ${formatInteger(maxCount)} items at a time.`)
    .min(1)
    .max(maxCount)
    .refine(hasUniqueIds, "Each item needs its own id.");
}

/** What an item of an added list can have besides its fields. */
export const listedItemOptions = {
  assigneeId: idSchema.nullish(),
  /** Exempts the item from `rejectDuplicates`. */
  isRepeat: z.boolean().optional(),
};

export const gearListOptions = {
  /** New guests of the caller, to whom the items may be assigned. */
  guests: z.array(newGuestSchema).max(COUNT_LIMITS.membersPerTrip).optional(),
  /** Refuses the list if the trip has an item with the `getDuplicateKey` of one of its items. */
  rejectDuplicates: z.boolean().optional(),
};

/** Body of `POST /trips/:tripId/gear/batch`, which adds all of the items and guests, or none. */
export const newGearBatchSchema = z.object({
  items: createBatchSchema(newGearItemSchema.extend(listedItemOptions)),
  ...gearListOptions,
});
export type NewGearBatch = z.infer<typeof newGearBatchSchema>;

export const GEAR_TEXT_LABELS = { name: "name", category: "category", note: "note" } as const;

/** The fields that the member who brings an item can edit. */
export const BRINGER_FIELDS: readonly string[] = ["weightGrams", "note"];

/** The item as the device displayed it. */
const expectations = { expectedAssigneeId: idSchema.nullable(), expectedQuantity: quantitySchema };

/** The expectations apply to `packed`, and `expectedAssigneeId` to `everyoneBrings` too. */
export const gearPatchSchema = gearFieldsSchema
  .extend({
    packed: z.boolean(),
    ...expectations,
    /** Whose tick `packed` sets on an "everyone brings" item. Defaults to the caller. */
    packerId: idSchema,
    seen: seenSchema,
  })
  .partial();
export type GearPatch = z.infer<typeof gearPatchSchema>;

export const gearClaimSchema = z.object({
  /** Recorded only: arrival order at the server decides between claims. */
  claimedAt: instantSchema,
  /** Defaults to the caller. A host may name their guest, and the organizer anyone. */
  assigneeId: idSchema.optional(),
  /** Claims `quantity` pieces as a new item with this `id`. */
  split: z.object({ id: idSchema, quantity: quantitySchema }).optional(),
  expectedQuantity: quantitySchema.optional(),
});
export type GearClaim = z.infer<typeof gearClaimSchema>;

/** Query of `DELETE /trips/:tripId/gear/:itemId/claim`. */
export const gearUnclaimSchema = z.object({ expectedAssigneeId: idSchema.optional() });
export type GearUnclaim = z.infer<typeof gearUnclaimSchema>;

/** Body of `POST /trips/:tripId/gear/batch-claim`, which assigns all of the items or none. */
export const gearBatchClaimSchema = gearClaimSchema
  .pick({ claimedAt: true, assigneeId: true })
  .extend({ items: createBatchSchema(z.object({ id: idSchema, ...expectations })) });
export type GearBatchClaim = z.infer<typeof gearBatchClaimSchema>;

/** Body of `POST /trips/:tripId/gear/batch-delete`, which deletes all of the items or none. */
export const gearBatchDeletionSchema = z.object({
  items: createBatchSchema(z.object({ id: idSchema, seen: seenSchema })),
});
export type GearBatchDeletion = z.infer<typeof gearBatchDeletionSchema>;

export function replaceBlankCategory(category: string): string {
  return hasVisibleCharacter(category) ? category : DEFAULT_GEAR_CATEGORY;
}

export function getCategoryKey(category: string): string {
  return (category.trim() || DEFAULT_GEAR_CATEGORY).toLowerCase();
}

export function getDuplicateKey({ category, name }: Pick<GearFields, "category" | "name">): string {
  return `${getCategoryKey(category)}\n${name.toLowerCase()}`;
}

export function isUnclaimed(item: GearItem): boolean {
  return item.assigneeId === null && !item.everyoneBrings;
}

/** Returns the ids of the members who have a claim on `item` or, if everyone brings it, a tick. */
export function listCommittedIds(item: GearItem): string[] {
  return item.assigneeId === null ? item.packedBy : [item.assigneeId];
}

export function formatItemTitle({ name, quantity }: GearFields): string {
  return quantity === 1 ? name : `${name} ×\u00A0${quantity}`;
}
