import { ERASED_VEHICLE_NAME } from "@trailmuster/contract/actions/plan";
import {
  applyRiderAddition,
  applyRiderRemoval,
  applyVehicleCreation,
  applyVehicleFields,
  applyVehiclePatch,
  listDisplacedIds,
  type VehicleRuleContext,
} from "@trailmuster/contract/vehicleRules";
import {
  listOccupantIds,
  type NewVehicle,
  VEHICLE_TEXT_LABELS,
  type Vehicle,
  type VehiclePatch,
} from "@trailmuster/contract/vehicles";
import { eraseActionText } from "../activity/erasure";
import { appendActivity } from "../activity/repository";
import { findCurrentMembers } from "../members/repository";
import { recordTextEdit } from "../textEdits/service";
import type { Departure } from "../tripCore/kind";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { findPlanRecords, savePlanRecords } from "./repository";
import {
  assertJoined,
  findUndeletedRecord,
  notifyMembers,
  prepareCreation,
  requirePlanRecord,
} from "./writes";

async function loadRuleContext({ tx, tripId }: LockedTrip): Promise<VehicleRuleContext> {
  return {
    vehicles: await findPlanRecords(tx, tripId, "vehicles"),
    members: await findCurrentMembers(tx, tripId),
  };
}

function buildTombstone(vehicle: Vehicle): Vehicle {
  return { ...vehicle, name: "", plate: "", note: "", riderIds: [], deleted: true };
}

export async function addVehicle(write: TripWrite, fields: NewVehicle): Promise<void> {
  const record = await prepareCreation(write, "vehicles", fields.id);
  if (!record) return;
  const { name, driverId } = fields;
  await assertJoined(write, driverId);
  const context = await loadRuleContext(write);
  await savePlanRecords(write, "vehicles", applyVehicleCreation(context, record, fields));
  await notifyMembers(write, { type: "vehicle.driverSet", name, driverId, memberIds: [driverId] });
}

export async function editVehicle(
  write: TripWrite,
  vehicleId: string,
  patch: VehiclePatch,
): Promise<void> {
  const stored = await requirePlanRecord(write, "vehicles", vehicleId);
  if (patch.driverId) await assertJoined(write, patch.driverId);
  const context = await loadRuleContext(write);
  await savePlanRecords(write, "vehicles", applyVehiclePatch(context, stored, patch));

  const edited = applyVehicleFields(stored, patch);
  const { name, driverId } = edited;
  await recordTextEdit(write, { labels: VEHICLE_TEXT_LABELS, stored, patch, recordName: name });
  const memberIds = listOccupantIds(edited);
  // The note says where and when the vehicle leaves.
  if (edited.note !== stored.note) {
    await notifyMembers(write, { type: "vehicle.noteChanged", name, driverId, memberIds });
  }
  if (driverId !== stored.driverId) {
    await notifyMembers(write, { type: "vehicle.driverSet", name, driverId, memberIds });
  }
  const displacedIds = listDisplacedIds(stored, edited);
  await notifyMembers(write, {
    type: "vehicle.displaced",
    name,
    driverId,
    memberIds: displacedIds,
  });
}

export async function deleteVehicle(write: TripWrite, vehicleId: string): Promise<void> {
  const vehicle = await findUndeletedRecord(write, "vehicles", vehicleId);
  if (!vehicle) return;
  await savePlanRecords(write, "vehicles", [buildTombstone(vehicle)]);
  const { name, driverId } = vehicle;
  const memberIds = listOccupantIds(vehicle);
  await notifyMembers(write, { type: "vehicle.deleted", name, driverId, memberIds });
}

export async function addRider(
  write: TripWrite,
  vehicleId: string,
  memberId: string,
): Promise<void> {
  const vehicle = await requirePlanRecord(write, "vehicles", vehicleId);
  await assertJoined(write, memberId);
  const changed = applyRiderAddition(await loadRuleContext(write), vehicle, memberId);
  if (changed.length === 0) return;
  await savePlanRecords(write, "vehicles", changed);
  const { name, driverId } = vehicle;
  await notifyMembers(write, { type: "vehicle.seated", name, driverId, memberIds: [memberId] });
}

export async function removeRider(
  write: TripWrite,
  vehicleId: string,
  memberId: string,
): Promise<void> {
  const vehicle = await findUndeletedRecord(write, "vehicles", vehicleId);
  if (!vehicle) return;
  const changed = applyRiderRemoval(await loadRuleContext(write), vehicle, memberId);
  if (changed.length === 0) return;
  await savePlanRecords(write, "vehicles", changed);
  const { name, driverId } = vehicle;
  await notifyMembers(write, { type: "vehicle.unseated", name, driverId, memberIds: [memberId] });
}

export function eraseVehicleNames(trip: LockedTrip, driverId: string): Promise<void> {
  return eraseActionText(trip, { driverId }, { name: ERASED_VEHICLE_NAME });
}

/** Frees the member's seats, and deletes the vehicles that they drive. */
export async function releaseSeats(
  trip: LockedTrip,
  { member, actorId, cause }: Departure,
): Promise<void> {
  const context = await loadRuleContext(trip);
  for (const vehicle of context.vehicles) {
    if (vehicle.driverId !== member.id) {
      await savePlanRecords(trip, "vehicles", applyRiderRemoval(context, vehicle, member.id));
      continue;
    }
    await savePlanRecords(trip, "vehicles", [buildTombstone(vehicle)]);
    const { name, driverId, riderIds: memberIds } = vehicle;
    if (memberIds.length > 0) {
      await appendActivity(trip, actorId, { type: "vehicle.departed", name, driverId, memberIds });
    }
  }
  if (cause === "accountDeleted") await eraseVehicleNames(trip, member.id);
}
