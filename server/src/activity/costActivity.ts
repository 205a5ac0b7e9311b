import type { Activity } from "@trailmuster/contract/activity";
import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { activities, toActivity } from "./models";

/** Returns every row about the expense or payment `costId`, oldest first. */
export async function findCostActivity(
  executor: Executor,
  tripId: string,
  costId: string,
): Promise<Activity[]> {
  const rows = await executor
    .select()
    .from(activities)
    .where(and(eq(activities.tripId, tripId), sql`${activities.action} ->> 'costId' = ${costId}`))
    .orderBy(activities.createdStamp);
  return rows.map(toActivity);
}
