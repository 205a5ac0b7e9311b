// A trip's logical clock. Its gaps are stored, so that a stamp from a lost history is recognized.

import { DAY_MS } from "@trailmuster/contract/durations";
import { NEWS_DELAYS } from "@trailmuster/contract/notices";
import { and, eq, gt, lt, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { deleteInBatches } from "../database/deleteInBatches";
import { definePreparedQuery } from "../database/preparedQuery";
import { newsChecks, stampGaps, trips } from "./models";

// Twice the session timeout, after which a device has dropped its saved trips.
const GAP_RETENTION_MS = 360 * DAY_MS;

/** The stamps that one transaction took in one trip. */
export interface StampRange {
  previousStamp: number;
  firstStamp: number;
  lastStamp: number;
}

const saveStampRangeQuery = definePreparedQuery(executor => {
  // It has no row if the transaction deleted the trip.
  const updatedTrip = executor.$with("updated_trip").as(
    executor
      .update(trips)
      .set({ latestStamp: sql`${sql.placeholder("lastStamp")}` })
      .where(eq(trips.id, sql.placeholder("tripId")))
      .returning({ id: trips.id }),
  );
  // In the same statement, so that news costs a write no round trip.
  const dueAt = sql`excluded.due_at`;
  const scheduledCheck = executor.$with("scheduled_check").as(
    executor
      .insert(newsChecks)
      .select(sql`select id, ${sql.placeholder("checkDueAt")} from ${updatedTrip}`)
      .onConflictDoUpdate({
        target: newsChecks.tripId,
        set: { dueAt },
        setWhere: gt(newsChecks.dueAt, dueAt),
      }),
  );
  return executor
    .with(updatedTrip, scheduledCheck)
    .insert(stampGaps)
    .select(
      sql`select id, ${sql.placeholder("previousStamp")}, ${sql.placeholder("firstStamp")} from ${updatedTrip}`,
    )
    .prepare("save_stamp_range");
});

export async function saveStampRange(
  tx: Executor,
  tripId: string,
  range: StampRange,
): Promise<void> {
  const checkDueAt = toInstant(range.firstStamp + NEWS_DELAYS.importantMs);
  await saveStampRangeQuery(tx).execute({ tripId, checkDueAt, ...range });
}

/** In a query of `trips`: true if the trip never had `stamp`, so its holder saw another history. */
export function isDivergedStamp(stamp: SQL): SQL<boolean> {
  const nextGapStart = sql`
    select ${stampGaps.startStamp} from ${stampGaps}
    where ${and(eq(stampGaps.tripId, trips.id), gt(stampGaps.endStamp, stamp))}
    order by ${stampGaps.endStamp} limit 1`;
  return sql`(${stamp} > 0 and ${stamp} < ${trips.createdStamp})
    or ${stamp} > coalesce((${nextGapStart}), ${trips.latestStamp})`;
}

export function deleteOldStampGaps({ db, clock }: AppContext): Promise<void> {
  return deleteInBatches(db, stampGaps, lt(stampGaps.endStamp, clock.now() - GAP_RETENTION_MS));
}
