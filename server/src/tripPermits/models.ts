import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { permits } from "../permits/models";
import { tripRecordColumns } from "../tripCore/models";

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

export function toTripPermit(row: TripPermitRow & { permitName: string }): TripPermit {
  const { tripId, permitId, permitName, addedBy, deleted } = row;
  return { tripId, permitId, permitName, addedBy, deleted };
}
