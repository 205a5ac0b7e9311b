import { applyPlanItemPatch } from "@trailmuster/contract/planItemRules";
import { PLAN_ITEM_TEXT_LABELS } from "@trailmuster/contract/planItems";
import { addSeenText } from "@trailmuster/contract/seenText";
import { applyTaskPatch, TASK_TEXT_LABELS } from "@trailmuster/contract/tasks";
import { applyVehicleFields, listDisplacedIds } from "@trailmuster/contract/vehicleRules";
import { VEHICLE_TEXT_LABELS } from "@trailmuster/contract/vehicles";
import { match } from "ts-pattern";
import { pickChangedFields } from "@/core/changedFields";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";

type Inverter<Type extends Change["type"]> = (
  view: TripView,
  change: Extract<Change, { type: Type }>,
) => Change | undefined;

const invertPlanItemEdit: Inverter<"planItem.edit"> = ({ trip, planItems }, change) => {
  const item = planItems.find(({ id }) => id === change.itemId);
  if (!item) return undefined;
  const edited = applyPlanItemPatch(trip, item, change.patch);
  const patch = addSeenText(PLAN_ITEM_TEXT_LABELS, edited, pickChangedFields(edited, item));
  return { ...change, patch: { ...patch, planOffsetDays: trip.planOffsetDays } };
};

const invertAssignment: Inverter<"planItem.assign"> = ({ planItems }, change) => {
  const item = planItems.find(({ id }) => id === change.itemId);
  return item && { ...change, isAssigned: item.memberIds.includes(change.memberId) };
};

const invertTaskEdit: Inverter<"task.edit"> = ({ actor, tasks }, change) => {
  const task = tasks.find(({ id }) => id === change.taskId);
  if (!task) return undefined;
  const { done, doneBy, ...fields } = task;
  const edited = applyTaskPatch(actor, task, change.patch);
  if (edited.done !== done || edited.doneBy.length !== doneBy.length) return undefined;
  const patch = addSeenText(TASK_TEXT_LABELS, edited, pickChangedFields(edited, fields));
  return { ...change, patch };
};

const invertVehicleEdit: Inverter<"vehicle.edit"> = ({ vehicles }, change) => {
  const vehicle = vehicles.find(({ id }) => id === change.vehicleId);
  if (!vehicle || change.patch.driverId) return undefined;
  const { riderIds, ...fields } = vehicle;
  const edited = applyVehicleFields(vehicle, change.patch);
  if (listDisplacedIds(vehicle, edited).length > 0) return undefined;
  const patch = addSeenText(VEHICLE_TEXT_LABELS, edited, pickChangedFields(edited, fields));
  return { ...change, patch };
};

/**
 * Returns the change that restores `view` after `change`. There is none for an edit that clears
 * ticks or moves people between seats.
 */
export function buildInverseChange(view: TripView, change: Change): Change | undefined {
  return match(change)
    .with({ type: "planItem.edit" }, edit => invertPlanItemEdit(view, edit))
    .with({ type: "planItem.assign" }, assignment => invertAssignment(view, assignment))
    .with({ type: "task.edit" }, edit => invertTaskEdit(view, edit))
    .with({ type: "vehicle.edit" }, edit => invertVehicleEdit(view, edit))
    .otherwise(() => undefined);
}
