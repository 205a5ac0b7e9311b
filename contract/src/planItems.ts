import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { planRecordSchema } from "./planRecords";
import { calendarDateSchema, idSchema } from "./primitives";
import { seenSchema } from "./seenText";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const PLAN_ITEM_KINDS = ["camp", "breakfast", "lunch", "dinner", "other"] as const;
export type PlanItemKind = (typeof PLAN_ITEM_KINDS)[number];

export const PLAN_ITEM_KIND_LABELS: Record<PlanItemKind, string> = {
  camp: "Camp",
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  other: "Other",
};

/** A camp, a meal or anything else on one day. `date` may fall outside the trip's dates. */
export const planItemSchema = planRecordSchema.extend({
  date: z.string(),
  /** A device displays a later release's kind as "other". */
  kind: z.enum(PLAN_ITEM_KINDS).catch("other"),
  title: z.string(),
  /** `HH:MM` on the crew's own clock, in no time zone. */
  time: z.string().nullable(),
  note: z.string(),
  /** Who cooks or leads it. */
  memberIds: z.array(z.string()),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const planItemFieldsSchema = z.object({
  date: calendarDateSchema,
  kind: z.enum(PLAN_ITEM_KINDS, "Choose camp, breakfast, lunch, dinner or other."),
  title: createRequiredTextSchema("Title", TEXT_LIMITS.planTitle),
  time: z.iso.time({ precision: -1, error: "Give the time as HH:MM, such as 18:30." }).nullable(),
  note: createTextSchema("Note", TEXT_LIMITS.planNote),
});
export type PlanItemFields = z.infer<typeof planItemFieldsSchema>;

/** The trip's `planOffsetDays` when the author chose `date`, so that it follows any later move. */
const planOffsetDays = z.int("planOffsetDays must be a whole number.").optional();

export const newPlanItemSchema = planItemFieldsSchema.extend({
  id: idSchema,
  time: planItemFieldsSchema.shape.time.default(null),
  note: planItemFieldsSchema.shape.note.default(""),
  planOffsetDays,
});
export type NewPlanItem = z.infer<typeof newPlanItemSchema>;

export const planItemPatchSchema = planItemFieldsSchema
  .partial()
  .extend({ seen: seenSchema, planOffsetDays });
export type PlanItemPatch = z.infer<typeof planItemPatchSchema>;

export const PLAN_ITEM_TEXT_LABELS = { title: "title", note: "note" } as const;

export function isMeal({ kind }: Pick<PlanItem, "kind">): boolean {
  return kind !== "camp" && kind !== "other";
}

/** Where an item without a time sorts within its day. */
const DEFAULT_TIMES: Record<PlanItemKind, string> = {
  breakfast: "07:30",
  other: "11:00",
  lunch: "12:30",
  dinner: "18:30",
  camp: "24:00",
};

export function getPlanItemSortKey({ date, time, kind, createdAt, id }: PlanItem): string {
  return `${date}/${time ?? DEFAULT_TIMES[kind]}/${createdAt}/${id}`;
}

function sortPlanItems(items: PlanItem[]): PlanItem[] {
  return items.sort((a, b) => (getPlanItemSortKey(a) < getPlanItemSortKey(b) ? -1 : 1));
}

/** Returns the camps in order of their nights. A night can have several, or none. */
export function listCamps(items: readonly PlanItem[]): PlanItem[] {
  return sortPlanItems(items.filter(item => item.kind === "camp"));
}

export interface DayPlan {
  /** All of the day's items, in order. */
  items: PlanItem[];
  camp: PlanItem | undefined;
  meals: PlanItem[];
}

export function getDayPlan(planItems: readonly PlanItem[], date: string): DayPlan {
  const items = sortPlanItems(planItems.filter(item => item.date === date));
  return { items, camp: items.find(item => item.kind === "camp"), meals: items.filter(isMeal) };
}
