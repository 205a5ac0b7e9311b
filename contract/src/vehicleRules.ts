// State transitions of vehicles, which the server stores and the device displays optimistically.
// Each returns the vehicles that it changed. A vacated one comes first, so that no device displays
// a person in two seats between the events.
import { ApiError } from "./errors";
import type { Member } from "./members";
import { type PlanRecord, setMemberId } from "./planRecords";
import {
  countFreeSeats,
  findOccupiedVehicle,
  listOccupantIds,
  type NewVehicle,
  type Vehicle,
  type VehicleFields,
  type VehiclePatch,
} from "./vehicles";

export interface VehicleRuleContext {
  vehicles: readonly Vehicle[];
  members: readonly Pick<Member, "id" | "displayName">[];
}

function getDisplayName({ members }: VehicleRuleContext, memberId: string): string | undefined {
  return members.find(({ id }) => id === memberId)?.displayName;
}

function createDrivingError(context: VehicleRuleContext, { driverId, name }: Vehicle): ApiError {
  const message = `${getDisplayName(context, driverId)} is driving ${name}. Give it another driver first.`;
  return new ApiError(409, "already_driving", message);
}

function createNoSeatError(context: VehicleRuleContext, { riderIds, name }: Vehicle): ApiError {
  const lastRiderId = riderIds.at(-1);
  const message = lastRiderId
    ? `The last seat in ${name} went to ${getDisplayName(context, lastRiderId)}.`
    : `${name} has a seat only for its driver.`;
  return new ApiError(409, "no_seat_left", message);
}

export function applyRiderRemoval(
  context: VehicleRuleContext,
  vehicle: Vehicle,
  memberId: string,
): Vehicle[] {
  if (vehicle.driverId === memberId) throw createDrivingError(context, vehicle);
  if (!vehicle.riderIds.includes(memberId)) return [];
  return [{ ...vehicle, riderIds: setMemberId(vehicle.riderIds, memberId, false) }];
}

/** A person has one seat of each kind, so a seat in `target` ends the one they had. */
function vacateOtherSeat(
  context: VehicleRuleContext,
  target: Pick<Vehicle, "id" | "kind">,
  memberId: string,
): Vehicle[] {
  const occupied = findOccupiedVehicle(context.vehicles, target.kind, memberId);
  if (!occupied || occupied.id === target.id) return [];
  return applyRiderRemoval(context, occupied, memberId);
}

/** Throws if the driver of `vehicle` drives another of its kind. */
export function assertCanDrive(context: VehicleRuleContext, vehicle: NewVehicle): void {
  vacateOtherSeat(context, vehicle, vehicle.driverId);
}

export function applyRiderAddition(
  context: VehicleRuleContext,
  vehicle: Vehicle,
  memberId: string,
): Vehicle[] {
  if (listOccupantIds(vehicle).includes(memberId)) return [];
  const vacated = vacateOtherSeat(context, vehicle, memberId);
  if (countFreeSeats(vehicle) === 0) throw createNoSeatError(context, vehicle);
  return [...vacated, { ...vehicle, riderIds: [...vehicle.riderIds, memberId] }];
}

export function applyVehicleCreation(
  context: VehicleRuleContext,
  record: PlanRecord,
  fields: NewVehicle,
): Vehicle[] {
  const vehicle = { ...record, ...fields, riderIds: [] };
  return [...vacateOtherSeat(context, vehicle, vehicle.driverId), vehicle];
}

/**
 * A rider who becomes the driver swaps seats with the previous one. With too few seats, the riders
 * who came last lose theirs.
 */
export function applyVehicleFields(vehicle: Vehicle, fields: Partial<VehicleFields>): Vehicle {
  const edited = { ...vehicle, ...fields };
  const riderIds = vehicle.riderIds.map(id => (id === edited.driverId ? vehicle.driverId : id));
  return { ...edited, riderIds: riderIds.slice(0, edited.seats - 1) };
}

export function applyVehiclePatch(
  context: VehicleRuleContext,
  vehicle: Vehicle,
  { seen, ...fields }: VehiclePatch,
): Vehicle[] {
  const edited = applyVehicleFields(vehicle, fields);
  return [...vacateOtherSeat(context, vehicle, edited.driverId), edited];
}

/** Returns who has a seat in `before` and none in `after`. */
export function listDisplacedIds(before: Vehicle, after: Vehicle): string[] {
  const keptIds = listOccupantIds(after);
  return listOccupantIds(before).filter(id => !keptIds.includes(id));
}
