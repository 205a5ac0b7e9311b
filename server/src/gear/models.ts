import type { GearItem } from "@trailmuster/contract/gear";
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, stamp, toInstant } from "../database/columns";
import { tripRecordColumns } from "../trips/models";

export const gearItems = pgTable(
  "gear_items",
  {
    id: uuid().primaryKey(),
    ...tripRecordColumns,
    name: text().notNull(),
    category: text().notNull(),
    quantity: smallint().notNull(),
    weightGrams: doublePrecision(),
    note: text().notNull(),
    assigneeId: uuid(),
    claimedAt: instant(),
    packed: boolean().notNull(),
    everyoneBrings: boolean().notNull(),
    packedBy: uuid().array().notNull(),
    createdBy: uuid().notNull(),
    createdStamp: stamp(),
    deleted: boolean().notNull(),
  },
  table => [index("gear_items_trip_id_stamp").on(table.tripId, table.stamp)],
);
export type GearItemRow = typeof gearItems.$inferSelect;

export function toGearItem({
  stamp,
  createdStamp,
  claimedAt: _claimedAt,
  ...fields
}: GearItemRow): GearItem {
  return { ...fields, createdAt: toInstant(createdStamp), updatedAt: toInstant(stamp) };
}
