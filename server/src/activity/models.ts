import type { Activity, ActivityAction } from "@trailmuster/contract/activity";
import { index, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { stamp, toInstant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

export const activities = pgTable(
  "activities",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...tripRecordColumns,
    actorId: uuid().notNull(),
    action: jsonb().$type<ActivityAction>().notNull(),
    createdStamp: stamp(),
  },
  table => [
    index("activities_trip_id_stamp").on(table.tripId, table.stamp),
    index("activities_trip_id_created_stamp").on(table.tripId, table.createdStamp),
  ],
);
export type ActivityRow = typeof activities.$inferSelect;

export function toActivity({ id, tripId, actorId, action, createdStamp }: ActivityRow): Activity {
  return { id, tripId, actorId, action, createdAt: toInstant(createdStamp) };
}
