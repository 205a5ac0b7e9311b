import type { GearItem } from "@trailmuster/contract/gear";
import { sql } from "drizzle-orm";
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
import { tripRecordColumns } from "../tripCore/models";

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
  table => [
    index("gear_items_trip_id_stamp").on(table.tripId, table.stamp),
    // Serves the list in order, and the item count without reading tombstones.
    index("gear_items_trip_id_created_stamp")
      .on(table.tripId, table.createdStamp, table.id)
      .where(sql`not ${table.deleted}`),
  ],
);
export type GearItemRow = typeof gearItems.$inferSelect;

export function toGearItem(row: Omit<GearItemRow, "claimedAt">): GearItem {
  return {
    id: row.id,
    tripId: row.tripId,
    name: row.name,
    category: row.category,
    quantity: row.quantity,
    weightGrams: row.weightGrams,
    note: row.note,
    assigneeId: row.assigneeId,
    packed: row.packed,
    everyoneBrings: row.everyoneBrings,
    packedBy: row.packedBy,
    createdBy: row.createdBy,
    createdAt: toInstant(row.createdStamp),
    updatedAt: toInstant(row.stamp),
    deleted: row.deleted,
  };
}

export function toGearItemRow(
  { createdAt, updatedAt: _updatedAt, ...fields }: GearItem,
  stamp: number,
  claimedAt: string | null,
): GearItemRow {
  return {
    ...fields,
    stamp,
    createdStamp: Date.parse(createdAt),
    claimedAt: fields.assigneeId === null ? null : claimedAt,
  };
}
