import { and, eq, sql } from "drizzle-orm";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { activities } from "./models";

type ActionFields = Record<string, string>;

/** Sets `erasedFields` in each of the trip's actions that has all of `matchedFields`. */
export async function eraseActionText(
  trip: LockedTrip,
  matchedFields: ActionFields,
  erasedFields: ActionFields,
): Promise<void> {
  const isMatch = sql`${activities.action} @> ${JSON.stringify(matchedFields)}::jsonb`;
  const action = sql`${activities.action} || ${JSON.stringify(erasedFields)}::jsonb`;
  const rows = await trip.tx
    .select({ id: activities.id })
    .from(activities)
    .where(and(eq(activities.tripId, trip.tripId), isMatch));
  for (const { id } of rows) {
    await trip.tx
      .update(activities)
      .set({ action, stamp: trip.takeStamp() })
      .where(eq(activities.id, id));
  }
}
