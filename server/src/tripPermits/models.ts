import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { permits } from "../permits/models";
import { tripRecordColumns } from "../trips/models";

export const tripPermits = pgTable(
  "trip_permits",
  {
    ...tripRecordColumns,
    permitId: text()
      .notNull()
      .references(() => permits.id),
    addedBy: uuid().notNull(),
    deleted: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.permitId] }),
    index("trip_permits_permit_id").on(table.permitId),
  ],
);
export type TripPermitRow = typeof tripPermits.$inferSelect;

export interface NamedTripPermitRow extends TripPermitRow {
  permit: { name: string };
}

export function toTripPermit(row: NamedTripPermitRow): TripPermit {
  const { tripId, permitId, addedBy, deleted } = row;
  return { tripId, permitId, permitName: row.permit.name, addedBy, deleted };
}
