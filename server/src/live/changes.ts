import type { TripChanges, TripEvent } from "@trailmuster/contract/events";
import { toMessage } from "../chat/models";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toGearItem } from "../gear/models";
import { toInviteSummary } from "../invites/models";
import { toLotteryEntry } from "../lotteryEntries/models";
import { toMember } from "../members/models";
import { toTripPermit } from "../tripPermits/models";
import { toTrip } from "../trips/models";
import { buildAccessError } from "./access";
import {
  EVENTS_PER_PAGE,
  findAllRecords,
  findChangedRecords,
  type TripRecords,
} from "./changesRepository";

type EventPayload<Event = TripEvent> = Event extends TripEvent
  ? Omit<Event, "stamp" | "previous">
  : never;

/** Returns an event for each record stamped after `since`, in stamp order. */
function toEvents(records: TripRecords, since: number): TripEvent[] {
  const changes: { stamp: number; payload: EventPayload }[] = [];
  function addRows<Row extends { stamp: number }>(
    rows: Row[],
    toPayload: (row: Row) => EventPayload,
  ): void {
    for (const row of rows) {
      if (row.stamp > since) changes.push({ stamp: row.stamp, payload: toPayload(row) });
    }
  }

  addRows([records], row => ({ type: "trip.changed", trip: toTrip(row) }));
  addRows(records.memberships, row => ({ type: "member.changed", member: toMember(row) }));
  addRows(records.invites, row => ({ type: "invite.changed", invite: toInviteSummary(row) }));
  addRows(records.gearItems, row => ({ type: "gear.changed", item: toGearItem(row) }));
  addRows(records.tripPermits, row => ({ type: "permit.changed", permit: toTripPermit(row) }));
  addRows(records.entries, row => ({ type: "entry.changed", entry: toLotteryEntry(row) }));
  addRows(records.messages, row => ({
    type: row.deleted ? "message.deleted" : "message.new",
    message: toMessage(row),
  }));

  changes.sort((a, b) => a.stamp - b.stamp);
  return changes.map(({ stamp, payload }, index) =>
    Object.assign(payload, { stamp, previous: changes[index - 1]?.stamp ?? since }),
  );
}

/** `records` is the result of `findChangedRecords` for `since`. */
export function toChangesPage(records: TripRecords, since: number): TripChanges {
  const events = toEvents(records, since);
  const [nextPageEvent] = events.splice(EVENTS_PER_PAGE);
  return nextPageEvent
    ? { events, stamp: nextPageEvent.previous, more: true }
    : { events, stamp: records.latestStamp, more: false };
}

/** Without `since`, returns the whole trip in one page. */
export async function listChanges(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
  since: number | undefined,
): Promise<TripChanges> {
  const records =
    since === undefined
      ? await findAllRecords(db, tripId)
      : (await findChangedRecords(db, [{ tripId, stamp: since }])).get(tripId);
  if (!records?.joinedUserIds.includes(caller.userId)) throw await buildAccessError(db, tripId);
  return since === undefined
    ? { events: toEvents(records, 0), stamp: records.latestStamp, more: false }
    : toChangesPage(records, since);
}
