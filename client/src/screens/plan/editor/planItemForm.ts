import {
  isMeal,
  PLAN_ITEM_KIND_LABELS,
  PLAN_ITEM_TEXT_LABELS,
  type PlanItem,
  type PlanItemKind,
  planItemFieldsSchema,
} from "@trailmuster/contract/planItems";
import { addSeenText } from "@trailmuster/contract/seenText";
import type { Trip } from "@trailmuster/contract/trips";
import * as z from "zod";
import { pickChangedFields } from "@/core/changedFields";
import { type DayPeriod, formatClockTime, parseClockTime } from "@/core/clockTime";
import type { Change } from "@/sync/changes";
import type { RecordEditor } from "./useRecordEditor";

const KINDS_BY_LIKELIHOOD = ["camp", "dinner", "breakfast", "lunch"] as const;

function inferPeriod(kind: PlanItemKind, hour: number): DayPeriod | undefined {
  if (hour === 12 || kind === "dinner") return "pm";
  if (kind === "breakfast") return "am";
  if (kind === "lunch") return hour >= 10 ? "am" : "pm";
  return undefined;
}

const cookFields = { memberIds: z.array(z.string()) };

/** A meal needs no title, because its cook may choose the dish later. */
export const planItemFormSchema = planItemFieldsSchema
  .extend({ ...cookFields, title: z.string().trim(), time: z.string().trim() })
  .transform((values, context) => {
    const title = values.title || (isMeal(values) ? PLAN_ITEM_KIND_LABELS[values.kind] : "");
    const parsed: { time: string | null } | { error: string } = values.time
      ? parseClockTime(values.time, hour => inferPeriod(values.kind, hour))
      : { time: null };
    if ("time" in parsed) return { ...values, title, time: parsed.time };
    context.addIssue({ code: "custom", path: ["time"], message: parsed.error });
    return z.NEVER;
  })
  .pipe(planItemFieldsSchema.extend(cookFields));
type PlanItemFormValues = z.input<typeof planItemFormSchema>;
type PlanItemFormOutput = z.output<typeof planItemFormSchema>;

export function toPlanItemFormValues(item: PlanItem): PlanItemFormValues {
  const { date, kind, title, time, note, memberIds } = item;
  const isUntitled = isMeal(item) && title === PLAN_ITEM_KIND_LABELS[kind];
  return {
    date,
    kind,
    title: isUntitled ? "" : title,
    time: time ? formatClockTime(time) : "",
    note,
    memberIds,
  };
}

/** Suggests the likeliest kind that `date` lacks. */
export function buildNewItemValues(items: readonly PlanItem[], date: string): PlanItemFormValues {
  const plannedKinds = items.filter(item => item.date === date).map(item => item.kind);
  const kind = KINDS_BY_LIKELIHOOD.find(other => !plannedKinds.includes(other)) ?? "other";
  return { date, kind, title: "", time: "", note: "", memberIds: [] };
}

/** `trip` is as it was when the form opened. Each cook is a change of their own, so none is lost. */
export function buildPlanItemChanges(
  { id: tripId, planOffsetDays }: Trip,
  { original, current, newId }: Pick<RecordEditor<PlanItem>, "original" | "current" | "newId">,
  { memberIds, ...fields }: PlanItemFormOutput,
): Change[] {
  const stored = current && original;
  const itemId = stored?.id ?? newId;
  const storedIds = stored?.memberIds ?? [];
  const assignments = [...storedIds, ...memberIds]
    .filter(memberId => storedIds.includes(memberId) !== memberIds.includes(memberId))
    .map((memberId): Change => {
      const isAssigned = memberIds.includes(memberId);
      return { type: "planItem.assign", tripId, itemId, memberId, isAssigned };
    });
  if (!stored) {
    const item = { ...fields, id: itemId, planOffsetDays };
    return [{ type: "planItem.add", tripId, item }, ...assignments];
  }
  const changedFields = pickChangedFields(stored, fields);
  if (Object.keys(changedFields).length === 0) return assignments;
  const patch = { ...addSeenText(PLAN_ITEM_TEXT_LABELS, stored, changedFields), planOffsetDays };
  return [{ type: "planItem.edit", tripId, itemId, patch }, ...assignments];
}
