import type { Split } from "@trailmuster/contract/costs";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

const costColumns = {
  id: uuid().notNull(),
  ...tripRecordColumns,
  amount: bigint({ mode: "number" }).notNull(),
  date: date().notNull(),
  createdBy: uuid().notNull(),
  createdAt: instant().notNull(),
  editCount: integer().notNull(),
  deleted: boolean().notNull(),
};

export const expenses = pgTable(
  "expenses",
  {
    ...costColumns,
    title: text().notNull(),
    paidBy: uuid().notNull(),
    split: jsonb().$type<Split>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.id] }),
    index("expenses_trip_id_stamp").on(table.tripId, table.stamp),
  ],
);

export const payments = pgTable(
  "payments",
  { ...costColumns, fromId: uuid().notNull(), toId: uuid().notNull(), note: text().notNull() },
  table => [
    primaryKey({ columns: [table.tripId, table.id] }),
    index("payments_trip_id_stamp").on(table.tripId, table.stamp),
  ],
);

export type CostTable = typeof expenses | typeof payments;
