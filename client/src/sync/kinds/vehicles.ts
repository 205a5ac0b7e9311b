import icon from "@iconify-icons/mdi/car-outline";
import {
  applyRiderAddition,
  applyRiderRemoval,
  applyVehicleCreation,
  applyVehiclePatch,
} from "@trailmuster/contract/vehicleRules";
import { newVehicleSchema, type Vehicle, vehiclePatchSchema } from "@trailmuster/contract/vehicles";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";
import { prepareCreation } from "./planChanges";

export const collection: Collection<"vehicles"> = {
  name: "vehicles",
  getKey: vehicle => vehicle.id,
  getSortKey: vehicle => `${vehicle.createdAt}/${vehicle.id}`,
};

interface VehicleChange {
  tripId: string;
  vehicleId: string;
}

const vehicleSubject = {
  icon,
  getSubjectIds: ({ tripId, vehicleId }) => [vehicleId, getSeatingId(tripId)],
  getSubjectName: ({ vehicleId }, { view }) =>
    view?.vehicles.find(({ id }) => id === vehicleId)?.name ?? "a deleted vehicle",
} satisfies Partial<ChangeDefinition<VehicleChange>>;

/**
 * A subject of every vehicle change, so that none overtakes a held one. A driver who deletes their
 * car and takes a seat in another would otherwise be refused as still driving.
 */
function getSeatingId(tripId: string): string {
  return `seating/${tripId}`;
}

function getVehicleUrl({ tripId, vehicleId }: VehicleChange): string {
  return `/trips/${tripId}/vehicles/${vehicleId}`;
}

function putVehicles(snapshot: TripSnapshot, vehicles: Vehicle[]): TripSnapshot {
  return vehicles.reduce((result, vehicle) => putRecord(result, collection, vehicle), snapshot);
}

function applyVehicleRule(
  snapshot: TripSnapshot,
  vehicleId: string,
  applyRule: (vehicle: Vehicle) => Vehicle[],
): TripSnapshot {
  const vehicle = snapshot.vehicles.find(({ id }) => id === vehicleId);
  return vehicle ? putVehicles(snapshot, applyRule(vehicle)) : snapshot;
}

export const changes = [
  defineTripChange({
    type: "vehicle.add",
    fields: { vehicle: newVehicleSchema },
    icon,
    buildRequest: ({ tripId, vehicle }) => ({
      method: "POST",
      url: `/trips/${tripId}/vehicles`,
      data: vehicle,
    }),
    apply(snapshot, { vehicle }, context) {
      const record = prepareCreation(snapshot, "vehicles", vehicle.id, context);
      if (!record) return snapshot;
      return putVehicles(snapshot, applyVehicleCreation(snapshot, record, vehicle));
    },
    getSubjectIds: ({ tripId, vehicle }) => [vehicle.id, getSeatingId(tripId)],
    getCreatedIds: ({ vehicle }) => [vehicle.id],
    getRequiredIds: ({ vehicle }) => [vehicle.driverId],
    describe: ({ vehicle }) => `Add ${vehicle.name}`,
    listTypedText: ({ vehicle }) => [vehicle.name, vehicle.plate, vehicle.note],
  }),

  defineTripChange({
    type: "vehicle.edit",
    fields: { vehicleId: z.string(), patch: vehiclePatchSchema },
    ...vehicleSubject,
    buildRequest: change => ({ method: "PATCH", url: getVehicleUrl(change), data: change.patch }),
    apply: (snapshot, { vehicleId, patch }) =>
      applyVehicleRule(snapshot, vehicleId, vehicle => applyVehiclePatch(snapshot, vehicle, patch)),
    getRequiredIds: ({ patch }) => [patch.driverId],
    describe: (_change, name) => `Edit ${name}`,
    listTypedText: ({ patch }) => [patch.name, patch.plate, patch.note],
  }),

  defineTripChange({
    type: "vehicle.seat",
    fields: { vehicleId: z.string(), memberId: z.string(), isSeated: z.boolean() },
    ...vehicleSubject,
    buildRequest: change => ({
      method: change.isSeated ? "PUT" : "DELETE",
      url: `${getVehicleUrl(change)}/riders/${change.memberId}`,
    }),
    apply(snapshot, { vehicleId, memberId, isSeated }) {
      const applyRule = isSeated ? applyRiderAddition : applyRiderRemoval;
      return applyVehicleRule(snapshot, vehicleId, vehicle =>
        applyRule(snapshot, vehicle, memberId),
      );
    },
    getRequiredIds: ({ memberId }) => [memberId],
    describe: ({ isSeated }, name) => `${isSeated ? "Take" : "Give up"} a seat in ${name}`,
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "vehicle.delete",
    fields: { vehicleId: z.string() },
    ...vehicleSubject,
    buildRequest: change => ({ method: "DELETE", url: getVehicleUrl(change) }),
    apply: (snapshot, { vehicleId }) =>
      applyVehicleRule(snapshot, vehicleId, vehicle => [{ ...vehicle, deleted: true }]),
    describe: (_change, name) => `Delete ${name}`,
    listTypedText: () => [],
  }),
];
