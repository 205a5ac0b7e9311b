// A first fetch in pages. They follow stamp order, so a record that changes between two pages moves
// ahead of the cursor, and the last page leaves the reader with the trip as it is then.
import {
  buildEventPayload,
  type EventPayload,
  formatSnapshotCursor,
  type SnapshotCursor,
  type SnapshotPage,
} from "@trailmuster/contract/events";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { requireTripAccess } from "../tripCore/access";
import { toTrip } from "../trips/models";
import { SERVER_KINDS } from "./kinds";
import type { TripRecords } from "./repository";
import { requireReader } from "./service";
import { findPageBounds, findPageRecords } from "./snapshotRepository";

/** The payloads have no stamps and are grouped by kind, so that they compress well. */
function toPayloads({ trip, rows }: TripRecords, readStamp: number): EventPayload[] {
  const payloads = Object.values(SERVER_KINDS).flatMap(({ name, toRecord }) =>
    rows[name].map(row => buildEventPayload(name, toRecord(row), row.deleted === true)),
  );
  if (trip.stamp > readStamp) payloads.push({ type: "trip.changed", trip: toTrip(trip) });
  return payloads;
}

/** Without `requestCursor`, returns the first page. */
export async function readSnapshotPage(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
  requestCursor: SnapshotCursor | undefined,
): Promise<SnapshotPage> {
  const { latestStamp } = await requireTripAccess(db, tripId, caller.userId);
  const cursor = requestCursor ?? { startStamp: latestStamp, afterStamp: 0, readStamp: 0 };
  const { lastStamp, remainingPageCount } = await findPageBounds(db, tripId, cursor);
  const isLastPage = remainingPageCount === 0;
  // The last page also takes what was written since its bounds were read.
  const endStamp = isLastPage ? Number.MAX_SAFE_INTEGER : lastStamp;
  const page = await findPageRecords(db, tripId, cursor, endStamp);
  const records = await requireReader(db, tripId, caller, page);
  const stamp = records.trip.latestStamp;
  const nextCursor = { ...cursor, afterStamp: lastStamp, readStamp: stamp };
  return {
    events: toPayloads(records, cursor.readStamp),
    stamp,
    cursor: isLastPage ? null : formatSnapshotCursor(nextCursor),
    remainingPageCount,
    ...(records.isDiverged && { diverged: true }),
  };
}
