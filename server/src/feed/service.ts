import { buildEventPayload, type TripChanges, type TripEvent } from "@trailmuster/contract/events";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { buildAccessError } from "../tripCore/access";
import { toTrip } from "../trips/models";
import { SERVER_KINDS } from "./kinds";
import {
  type ChangedRecords,
  EVENTS_PER_PAGE,
  findAllRecords,
  findChangedRecords,
  type TripRecords,
} from "./repository";

/** Returns an event for each record stamped after `since`, in stamp order. */
function toEvents({ trip, rows }: TripRecords, since: number): TripEvent[] {
  const changes = Object.values(SERVER_KINDS).flatMap(({ name, toRecord }) =>
    rows[name].map(row => ({
      stamp: row.stamp,
      payload: buildEventPayload(name, toRecord(row), row.deleted === true),
    })),
  );
  if (trip.stamp > since) {
    changes.push({ stamp: trip.stamp, payload: { type: "trip.changed", trip: toTrip(trip) } });
  }
  changes.sort((a, b) => a.stamp - b.stamp);
  return changes.map(({ stamp, payload }, index) =>
    Object.assign(payload, { stamp, previous: changes[index - 1]?.stamp ?? since }),
  );
}

/** `records` is the result of `findChangedRecords` for `since`. */
export function toChangesPage(records: ChangedRecords, since: number): TripChanges {
  const events = toEvents(records, since);
  const [nextPageEvent] = events.splice(EVENTS_PER_PAGE);
  return {
    events,
    stamp: nextPageEvent?.previous ?? records.trip.latestStamp,
    more: nextPageEvent !== undefined,
    ...(records.isDiverged && { diverged: true }),
  };
}

export async function requireReader<Records extends TripRecords>(
  executor: Executor,
  tripId: string,
  caller: Caller,
  records: Records | undefined,
): Promise<Records> {
  if (records?.joinedUserIds.includes(caller.userId)) return records;
  throw await buildAccessError(executor, tripId);
}

/** Without `since`, returns the whole trip in one page. */
export async function listChanges(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
  since: number | undefined,
): Promise<TripChanges> {
  if (since === undefined) {
    const records = await requireReader(db, tripId, caller, await findAllRecords(db, tripId));
    return { events: toEvents(records, 0), stamp: records.trip.latestStamp, more: false };
  }
  const recordsByTripId = await findChangedRecords(db, [{ tripId, stamp: since }]);
  return toChangesPage(await requireReader(db, tripId, caller, recordsByTripId.get(tripId)), since);
}
