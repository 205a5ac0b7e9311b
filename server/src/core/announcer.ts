import type { TripEvent } from "@trailmuster/contract/events";
import { sql } from "drizzle-orm";
import type { Logger } from "pino";
import type { Database } from "../database/connection";
import { createBatchQueue } from "./batchQueue";
import { tripChannel } from "./models";

// PostgreSQL rejects a longer NOTIFY payload.
const MAX_PAYLOAD_BYTES = 7999;

export interface TripAnnouncement {
  tripId: string;
  /** All events of a commit that only added messages. Without them, the receiver reads the feed. */
  events?: TripEvent[];
}

export interface TripAnnouncer {
  announce(announcement: TripAnnouncement): void;
  flush(): Promise<void>;
}

/** Returns the secret name of the channel whose payload is a `TripAnnouncement` as JSON. */
export async function findTripChannel(db: Database): Promise<string> {
  const [row] = await db.select().from(tripChannel);
  if (!row) throw new Error("trip_channel has no row");
  return row.name;
}

function serializeAnnouncement({ tripId, events }: TripAnnouncement): string {
  const payload = JSON.stringify({ tripId, events });
  return Buffer.byteLength(payload) <= MAX_PAYLOAD_BYTES ? payload : JSON.stringify({ tripId });
}

/** Sends NOTIFY after the commit and in batches, because it takes a database-wide lock. */
export function createTripAnnouncer(db: Database, logger: Logger): TripAnnouncer {
  // The parameter is a JSON array, because `pg` would escape every quote in a text array.
  const notifyQuery = db
    .select({ count: sql`count(pg_notify((select name from ${tripChannel}), payload::text))` })
    .from(sql`json_array_elements(${sql.placeholder("payloads")}) as payload`)
    .prepare("notify_trip_changes");
  const queue = createBatchQueue<string>(async payloads => {
    try {
      await notifyQuery.execute({ payloads: `[${payloads.join(",")}]` });
    } catch (error) {
      logger.warn(
        { err: error },
        "NOTIFY failed; the periodic stamp check will deliver the events",
      );
    }
  });
  return {
    announce: announcement => queue.add(serializeAnnouncement(announcement)),
    flush: queue.flush,
  };
}
