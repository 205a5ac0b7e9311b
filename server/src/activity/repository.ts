import type { ActivityAction } from "@trailmuster/contract/activity";
import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { and, desc, eq, lt } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type ActivityRow, activities } from "./models";

export async function appendActivity(
  trip: LockedTrip,
  actorId: string,
  action: ActivityAction,
): Promise<void> {
  const stamp = trip.takeStamp();
  await trip.tx
    .insert(activities)
    .values({ tripId: trip.tripId, actorId, action, createdStamp: stamp, stamp });
}

export async function findActivity(
  executor: Executor,
  tripId: string,
  activityId: string,
): Promise<ActivityRow | undefined> {
  const [row] = await executor
    .select()
    .from(activities)
    .where(and(eq(activities.tripId, tripId), eq(activities.id, activityId)));
  return row;
}

/** Returns the newest rows created before `beforeStamp`, oldest first. */
export async function findActivityPage(
  executor: Executor,
  tripId: string,
  beforeStamp: number,
): Promise<ActivityRow[]> {
  const rows = await executor
    .select()
    .from(activities)
    .where(and(eq(activities.tripId, tripId), lt(activities.createdStamp, beforeStamp)))
    .orderBy(desc(activities.createdStamp))
    .limit(PAGE_SIZES.activity);
  return rows.reverse();
}
