import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { getGoingMembers, type Member } from "./members";
import { planRecordSchema } from "./planRecords";
import { idSchema } from "./primitives";
import { seenSchema } from "./seenText";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const VEHICLE_KINDS = ["car", "boat"] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];

export const vehicleSchema = planRecordSchema.extend({
  kind: z.enum(VEHICLE_KINDS),
  name: z.string(),
  /** Counts the driver's. */
  seats: z.int(),
  driverId: z.string(),
  plate: z.string(),
  note: z.string(),
  /** In the order that they took their seats, without the driver. */
  riderIds: z.array(z.string()),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleFieldsSchema = z.object({
  name: createRequiredTextSchema("Name", TEXT_LIMITS.vehicleName),
  seats: z
    .int(`Seats must be a whole number from 1 to ${COUNT_LIMITS.seatsPerVehicle}.`)
    .min(1)
    .max(COUNT_LIMITS.seatsPerVehicle),
  driverId: idSchema,
  plate: createTextSchema("Plate", TEXT_LIMITS.plate),
  note: createTextSchema("Note", TEXT_LIMITS.planNote),
});
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

export const newVehicleSchema = vehicleFieldsSchema.extend({
  id: idSchema,
  kind: z.enum(VEHICLE_KINDS, "Choose car or boat."),
  plate: vehicleFieldsSchema.shape.plate.default(""),
  note: vehicleFieldsSchema.shape.note.default(""),
});
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const vehiclePatchSchema = vehicleFieldsSchema.partial().extend({ seen: seenSchema });
export type VehiclePatch = z.infer<typeof vehiclePatchSchema>;

export const VEHICLE_TEXT_LABELS = { name: "name", plate: "plate", note: "note" } as const;

/** Returns the driver, then the riders. */
export function listOccupantIds({ driverId, riderIds }: Vehicle): string[] {
  return [driverId, ...riderIds];
}

export function countFreeSeats(vehicle: Vehicle): number {
  return vehicle.seats - listOccupantIds(vehicle).length;
}

/** Returns the vehicle of `kind` that `memberId` drives or rides in. There is at most one. */
export function findOccupiedVehicle(
  vehicles: readonly Vehicle[],
  kind: VehicleKind,
  memberId: string,
): Vehicle | undefined {
  return vehicles.find(other => other.kind === kind && listOccupantIds(other).includes(memberId));
}

/** Returns those going who have no seat of `kind`, or nobody if the trip has no such vehicle. */
export function listUnseatedMembers(
  vehicles: readonly Vehicle[],
  kind: VehicleKind,
  members: readonly Member[],
): Member[] {
  const seatedIds = new Set(vehicles.filter(other => other.kind === kind).flatMap(listOccupantIds));
  if (seatedIds.size === 0) return [];
  return getGoingMembers(members).filter(({ id }) => !seatedIds.has(id));
}
