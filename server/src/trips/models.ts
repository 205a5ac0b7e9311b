import type { Trip, TripSummary } from "@trailmuster/contract/trips";
import { toInstant } from "../database/columns";
import type { TripRow } from "../tripCore/models";

export function toTrip(row: TripRow): Trip {
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    startDate: row.startDate,
    endDate: row.endDate,
    datesTentative: row.datesTentative,
    chosenPermitId: row.chosenPermitId,
    locationText: row.locationText,
    lat: row.lat,
    lon: row.lon,
    notes: row.notes,
    currency: row.currency,
    planOffsetDays: row.planOffsetDays,
    organizerId: row.organizerId,
    createdAt: toInstant(row.createdStamp),
    updatedAt: toInstant(row.stamp),
    deleted: false,
  };
}

export function toTripSummary(row: TripRow, memberCount: number): TripSummary {
  return Object.assign(toTrip(row), { memberCount, stamp: row.latestStamp });
}
