import { and, eq, not, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { trips } from "../tripCore/models";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type TripPermitRow, tripPermits } from "./models";

const findLinksQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(tripPermits)
    .where(and(eq(tripPermits.tripId, sql.placeholder("tripId")), not(tripPermits.deleted)))
    .prepare("find_permit_links"),
);

export function findPermitLinks(executor: Executor, tripId: string): Promise<TripPermitRow[]> {
  return findLinksQuery(executor).execute({ tripId });
}

/** Ignores the tombstone of an unlinked permit. */
export async function findPermitLink(
  executor: Executor,
  tripId: string,
  permitId: string,
): Promise<TripPermitRow | undefined> {
  const [row] = await executor
    .select()
    .from(tripPermits)
    .where(
      and(
        eq(tripPermits.tripId, tripId),
        eq(tripPermits.permitId, permitId),
        not(tripPermits.deleted),
      ),
    );
  return row;
}

export async function countPermitLinks(executor: Executor, tripId: string): Promise<number> {
  return executor.$count(
    tripPermits,
    and(eq(tripPermits.tripId, tripId), not(tripPermits.deleted)),
  );
}

export async function savePermitLink(
  trip: LockedTrip,
  permitId: string,
  fields: Pick<TripPermitRow, "addedBy" | "deleted">,
): Promise<void> {
  const stampedFields = { ...fields, stamp: trip.takeStamp() };
  await trip.tx
    .insert(tripPermits)
    .values({ tripId: trip.tripId, permitId, ...stampedFields })
    .onConflictDoUpdate({ target: [tripPermits.tripId, tripPermits.permitId], set: stampedFields });
}

/** Does nothing unless `permitId` is the trip's chosen permit. */
export async function clearChosenPermit(trip: LockedTrip, permitId: string): Promise<void> {
  await trip.tx
    .update(trips)
    .set({ chosenPermitId: null, stamp: trip.takeStamp() })
    .where(and(eq(trips.id, trip.tripId), eq(trips.chosenPermitId, permitId)));
}
