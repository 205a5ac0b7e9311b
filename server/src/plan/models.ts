import { PLAN_ITEM_KINDS } from "@trailmuster/contract/planItems";
import { VEHICLE_KINDS } from "@trailmuster/contract/vehicles";
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

const planRecordColumns = {
  id: uuid().notNull(),
  ...tripRecordColumns,
  createdBy: uuid().notNull(),
  createdAt: instant().notNull(),
  deleted: boolean().notNull(),
};

export const planItems = pgTable(
  "plan_items",
  {
    ...planRecordColumns,
    date: date().notNull(),
    kind: text({ enum: PLAN_ITEM_KINDS }).notNull(),
    title: text().notNull(),
    time: text(),
    note: text().notNull(),
    memberIds: uuid().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.id] }),
    index("plan_items_trip_id_stamp").on(table.tripId, table.stamp),
  ],
);

export const tasks = pgTable(
  "tasks",
  {
    ...planRecordColumns,
    title: text().notNull(),
    assigneeId: uuid(),
    everyone: boolean().notNull(),
    dueDate: date(),
    done: boolean().notNull(),
    doneBy: uuid().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.id] }),
    index("tasks_trip_id_stamp").on(table.tripId, table.stamp),
  ],
);

export const vehicles = pgTable(
  "vehicles",
  {
    ...planRecordColumns,
    kind: text({ enum: VEHICLE_KINDS }).notNull(),
    name: text().notNull(),
    seats: integer().notNull(),
    driverId: uuid().notNull(),
    plate: text().notNull(),
    note: text().notNull(),
    riderIds: uuid().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.id] }),
    index("vehicles_trip_id_stamp").on(table.tripId, table.stamp),
  ],
);
