import { TRIP_TYPES, type Trip, type TripSummary } from "@trailmuster/contract/trips";
import { date, doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { stamp, toInstant } from "../database/columns";

export const trips = pgTable("trips", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  type: text({ enum: TRIP_TYPES }).notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  locationText: text().notNull(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  notes: text().notNull(),
  organizerId: uuid().notNull(),
  createdBy: uuid().notNull(),
  createdStamp: stamp(),
  /** The last change to this record's own fields. */
  stamp: stamp(),
  /** The last change to any record of the trip. */
  latestStamp: stamp(),
});
export type TripRow = typeof trips.$inferSelect;

/** Tombstones: they explain a 404, and stop a replayed create from restoring the trip. */
export const deletedTrips = pgTable("deleted_trips", { id: uuid().primaryKey() });

/** The columns of every table that syncs as part of a trip. */
export const tripRecordColumns = {
  tripId: uuid()
    .notNull()
    .references(() => trips.id, { onDelete: "cascade" }),
  stamp: stamp(),
};

export function toTrip(row: TripRow): Trip {
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    startDate: row.startDate,
    endDate: row.endDate,
    locationText: row.locationText,
    lat: row.lat,
    lon: row.lon,
    notes: row.notes,
    organizerId: row.organizerId,
    createdAt: toInstant(row.createdStamp),
    updatedAt: toInstant(row.stamp),
    deleted: false,
  };
}

export function toTripSummary(row: TripRow, memberCount: number): TripSummary {
  return Object.assign(toTrip(row), { memberCount, stamp: row.latestStamp });
}
