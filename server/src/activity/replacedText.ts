import { and, eq, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { activities } from "./models";

/** Matches the rows that hold replaced text written by the member `authorId`. */
export function matchReplacedText(authorId: string | SQLWrapper): SQL {
  return sql`(${activities.action} ->> 'type' = 'text.replaced'
    and ${activities.action} ->> 'authorId' = ${authorId}::text)`;
}

export async function eraseReplacedText(trip: LockedTrip, authorId: string): Promise<void> {
  const rows = await trip.tx
    .select({ id: activities.id })
    .from(activities)
    .where(and(eq(activities.tripId, trip.tripId), matchReplacedText(authorId)));
  for (const { id } of rows) {
    await trip.tx
      .update(activities)
      .set({ action: sql`${activities.action} || '{"text": ""}'`, stamp: trip.takeStamp() })
      .where(eq(activities.id, id));
  }
}
