import type { Safety } from "@trailmuster/contract/safety";
import { jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

export const safetyPlans = pgTable(
  "safety_plans",
  {
    ...tripRecordColumns,
    contactName: text().notNull(),
    whoToCall: text().notNull(),
    dueOutAt: instant(),
    callForHelpAt: instant(),
    timeZone: text().notNull(),
    lastTimesEdit: jsonb().$type<Safety["lastTimesEdit"]>(),
    checkedOutAt: instant(),
    checkedOutBy: uuid(),
    createdBy: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId] })],
);
export type SafetyRow = typeof safetyPlans.$inferSelect;

export function toSafety({ stamp, createdBy, ...safety }: SafetyRow): Safety {
  return safety;
}
