import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { isGuest } from "@trailmuster/contract/members";
import { addSeenText } from "@trailmuster/contract/seenText";
import { createTextSchema } from "@trailmuster/contract/text";
import {
  applyVehicleFields,
  assertCanDrive,
  listDisplacedIds,
} from "@trailmuster/contract/vehicleRules";
import {
  findOccupiedVehicle,
  newVehicleSchema,
  VEHICLE_TEXT_LABELS,
  type Vehicle,
  type VehicleKind,
  vehicleFieldsSchema,
} from "@trailmuster/contract/vehicles";
import * as z from "zod";
import { pickChangedFields } from "@/core/changedFields";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";
import { findMembers, formatCrew } from "../planMembers";
import type { RecordEditor } from "./useRecordEditor";

const DEFAULT_SEAT_COUNT = 4;

export const vehicleFormSchema = vehicleFieldsSchema.extend({
  kind: newVehicleSchema.shape.kind,
  name: createTextSchema("Name", TEXT_LIMITS.vehicleName),
  driverId: z.string().min(1, "Choose someone."),
});
type VehicleFormValues = z.infer<typeof vehicleFormSchema>;

/** The actor is the driver, unless they already drive a vehicle of `kind`. */
export function buildNewVehicleValues(
  { vehicles, actor: { memberId } }: TripView,
  kind: VehicleKind,
): VehicleFormValues {
  const isDriving = findOccupiedVehicle(vehicles, kind, memberId)?.driverId === memberId;
  const driverId = isDriving ? "" : memberId;
  return { kind, name: "", seats: DEFAULT_SEAT_COUNT, driverId, plate: "", note: "" };
}

/** "Dana's car", for a vehicle that is saved with no name. */
export function getDefaultName(
  { members }: TripView,
  { kind, driverId }: Pick<Vehicle, "kind" | "driverId">,
): string {
  const driver = members.find(({ id }) => id === driverId);
  if (!driver) return "";
  // The trip's public page lists vehicles, and must not name a guest.
  return `${isGuest(driver) ? "Guest" : driver.displayName}'s ${kind}`;
}

export function describeSeatLoss(
  view: TripView,
  { original, current }: RecordEditor<Vehicle>,
  values: Pick<Vehicle, "seats" | "driverId">,
): string | undefined {
  if (!original || !current) return undefined;
  const edited = applyVehicleFields(current, pickChangedFields(original, values));
  const people = findMembers(view.members, listDisplacedIds(current, edited));
  return people.length > 0 ? `${formatCrew(people, view)} will be left without a seat.` : undefined;
}

/** Throws an ApiError if the driver drives another vehicle of the kind. */
export function buildVehicleChanges(
  view: TripView,
  { original, current, newId }: RecordEditor<Vehicle>,
  values: VehicleFormValues,
): Change[] {
  const tripId = view.trip.id;
  const stored = current && original;
  const name = vehicleFieldsSchema.shape.name
    .catch(getDefaultName(view, values))
    .parse(values.name);
  const vehicle = { ...values, name, id: stored?.id ?? newId };
  if (vehicle.driverId !== stored?.driverId) assertCanDrive(view, vehicle);
  if (!stored) return [{ type: "vehicle.add", tripId, vehicle }];
  const patch = addSeenText(VEHICLE_TEXT_LABELS, stored, pickChangedFields(stored, vehicle));
  if (Object.keys(patch).length === 0) return [];
  return [{ type: "vehicle.edit", tripId, vehicleId: stored.id, patch }];
}
