// State transitions of plan items, which the server stores and the device displays optimistically.
import { addCalendarDays, countDaysBetween } from "./calendarDays";
import { createInvalidInputError } from "./errors";
import type { NewPlanItem, PlanItem, PlanItemPatch } from "./planItems";
import { type PlanRecord, setMemberId } from "./planRecords";
import type { Trip, TripPatch } from "./trips";

type PlanOffset = Pick<Trip, "planOffsetDays">;

function shiftDate(date: string, dayCount: number): string {
  const isSupported =
    dayCount >= countDaysBetween(date, "1900-01-01") &&
    dayCount <= countDaysBetween(date, "2999-12-31");
  if (!isSupported) throw createInvalidInputError("The plan must stay between 1900 and 2999.");
  return addCalendarDays(date, dayCount);
}

/** Moves `date` as far as the plan has moved since its author saw `seenOffsetDays`. */
function followPlanMoves(trip: PlanOffset, date: string, seenOffsetDays?: number): string {
  if (seenOffsetDays === undefined) return date;
  return shiftDate(date, trip.planOffsetDays - seenOffsetDays);
}

export function buildPlanItem(
  trip: PlanOffset,
  record: PlanRecord,
  { planOffsetDays, ...fields }: NewPlanItem,
): PlanItem {
  const date = followPlanMoves(trip, fields.date, planOffsetDays);
  return { ...record, ...fields, date, memberIds: [] };
}

export function applyPlanItemPatch(
  trip: PlanOffset,
  item: PlanItem,
  { seen, planOffsetDays, ...fields }: PlanItemPatch,
): PlanItem {
  const date = fields.date ? followPlanMoves(trip, fields.date, planOffsetDays) : item.date;
  return { ...item, ...fields, date };
}

/** Returns the number of days by which `patch` moves the plan of `trip`, or 0. */
export function countPlanMoveDays(
  trip: Pick<Trip, "startDate">,
  { movePlan, startDate }: TripPatch,
): number {
  return movePlan && startDate ? countDaysBetween(trip.startDate, startDate) : 0;
}

export function shiftPlanItems(items: readonly PlanItem[], dayCount: number): PlanItem[] {
  return items.map(item => ({ ...item, date: shiftDate(item.date, dayCount) }));
}

/** "3 days later" or "1 day earlier". */
export function formatDayShift(dayCount: number): string {
  const distance = Math.abs(dayCount);
  return `${distance} ${distance === 1 ? "day" : "days"} ${dayCount > 0 ? "later" : "earlier"}`;
}

export function setPlanItemMember(item: PlanItem, memberId: string, isAssigned: boolean): PlanItem {
  return { ...item, memberIds: setMemberId(item.memberIds, memberId, isAssigned) };
}
