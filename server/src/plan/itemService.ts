import {
  applyPlanItemPatch,
  buildPlanItem,
  setPlanItemMember,
  shiftPlanItems,
} from "@trailmuster/contract/planItemRules";
import {
  type NewPlanItem,
  PLAN_ITEM_TEXT_LABELS,
  type PlanItemPatch,
} from "@trailmuster/contract/planItems";
import { appendActivity } from "../activity/repository";
import { recordTextEdit } from "../textEdits/service";
import { requireTrip } from "../tripCore/access";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { findPlanRecords, savePlanRecords } from "./repository";
import {
  assertJoined,
  findUndeletedRecord,
  notifyMembers,
  prepareCreation,
  requirePlanRecord,
} from "./writes";

export async function addPlanItem(write: TripWrite, fields: NewPlanItem): Promise<void> {
  const record = await prepareCreation(write, "planItems", fields.id);
  if (!record) return;
  const trip = await requireTrip(write.tx, write.tripId);
  await savePlanRecords(write, "planItems", [buildPlanItem(trip, record, fields)]);
}

export async function editPlanItem(
  write: TripWrite,
  itemId: string,
  patch: PlanItemPatch,
): Promise<void> {
  const stored = await requirePlanRecord(write, "planItems", itemId);
  const edited = applyPlanItemPatch(await requireTrip(write.tx, write.tripId), stored, patch);
  const { title, date, memberIds } = edited;
  await savePlanRecords(write, "planItems", [edited]);
  await recordTextEdit(write, { labels: PLAN_ITEM_TEXT_LABELS, stored, patch, recordName: title });
  if (date !== stored.date) {
    await notifyMembers(write, { type: "planItem.rescheduled", title, date, memberIds });
  } else if (edited.time !== stored.time) {
    await notifyMembers(write, { type: "planItem.timeChanged", title, date, memberIds });
  }
}

export async function deletePlanItem(write: TripWrite, itemId: string): Promise<void> {
  const item = await findUndeletedRecord(write, "planItems", itemId);
  if (!item) return;
  await savePlanRecords(write, "planItems", [
    { ...item, title: "", time: null, note: "", memberIds: [], deleted: true },
  ]);
  const { title, date } = item;
  const memberIds = [...item.memberIds, item.createdBy];
  await notifyMembers(write, { type: "planItem.deleted", title, date, memberIds });
}

export async function assignPlanItem(
  write: TripWrite,
  itemId: string,
  memberId: string,
): Promise<void> {
  const item = await requirePlanRecord(write, "planItems", itemId);
  if (item.memberIds.includes(memberId)) return;
  await assertJoined(write, memberId);
  await savePlanRecords(write, "planItems", [setPlanItemMember(item, memberId, true)]);
  const { title, date } = item;
  await notifyMembers(write, { type: "planItem.assigned", title, date, memberIds: [memberId] });
}

export async function unassignPlanItem(
  write: TripWrite,
  itemId: string,
  memberId: string,
): Promise<void> {
  const item = await findUndeletedRecord(write, "planItems", itemId);
  if (!item?.memberIds.includes(memberId)) return;
  await savePlanRecords(write, "planItems", [setPlanItemMember(item, memberId, false)]);
  const { title, date } = item;
  await notifyMembers(write, { type: "planItem.unassigned", title, date, memberIds: [memberId] });
}

export async function movePlanItems(write: TripWrite, dayCount: number): Promise<void> {
  const items = await findPlanRecords(write.tx, write.tripId, "planItems");
  if (items.length === 0) return;
  await savePlanRecords(write, "planItems", shiftPlanItems(items, dayCount));
  await appendActivity(write, write.actor.memberId, { type: "plan.moved", dayCount });
}

export async function releasePlanItems(trip: LockedTrip, memberId: string): Promise<void> {
  const items = await findPlanRecords(trip.tx, trip.tripId, "planItems");
  const released = items
    .filter(item => item.memberIds.includes(memberId))
    .map(item => setPlanItemMember(item, memberId, false));
  await savePlanRecords(trip, "planItems", released);
}
