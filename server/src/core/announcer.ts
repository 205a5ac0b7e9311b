import { sql } from "drizzle-orm";
import type { Logger } from "pino";
import type { Database } from "../database/connection";
import { createBatchQueue } from "./batchQueue";

export const TRIP_CHANNEL = "trip_changed";

export interface TripAnnouncer {
  announce(tripId: string): void;
  flush(): Promise<void>;
}

/** Sends NOTIFY after the commit and in batches, because it takes a database-wide lock. */
export function createTripAnnouncer(db: Database, logger: Logger): TripAnnouncer {
  const queue = createBatchQueue<string>(async tripIds => {
    try {
      await db.execute(
        sql`select pg_notify(${TRIP_CHANNEL}, unnest(${sql.param(tripIds)}::text[]))`,
      );
    } catch (error) {
      logger.warn(
        { err: error },
        "NOTIFY failed; the periodic stamp check will deliver the events",
      );
    }
  });
  return { announce: queue.add, flush: queue.flush };
}
