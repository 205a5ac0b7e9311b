import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { type Atom, atom } from "jotai/vanilla";
import { type Change, getQueueId } from "../changes";
import type { Submission } from "../outbox/submission";
import type { SyncState } from "../state";
import { buildEmptySnapshot, type TripSnapshot } from "../trips/snapshot";
import type { IndexedTrip } from "../trips/tripIndex";
import type { TripListItem } from "../views";
import { applyOutbox } from "./applyOutbox";
import { createSharedAtom, shareRecords } from "./sharing";

/** What the index knows of a trip, with the outbox applied. */
type TripOutline = Pick<TripSnapshot, "trip" | "permits" | "entries">;

function getOutline({ trip, permits, ownEntries }: IndexedTrip): TripOutline {
  return { trip, permits, entries: ownEntries };
}

function altersOutline({ type }: Change): boolean {
  return type.startsWith("trip.") || type.startsWith("entry.") || type.startsWith("permit.");
}

export function createOutlinesAtom(state: SyncState): Atom<TripOutline[]> {
  const relevantSubmissions = createSharedAtom(get =>
    get(state.outbox).filter(({ change }) => altersOutline(change)),
  );
  return atom(get => {
    const index = get(state.tripIndex);
    const outbox = get(relevantSubmissions);
    // The usual case, which spares a start the modules of every kind of record.
    if (outbox.length === 0) return Object.values(index).map(getOutline);
    const inputs = { profile: get(state.profile), permits: get(state.permits) };
    const tripIds = new Set([
      ...Object.keys(index),
      ...outbox.map(({ change }) => getQueueId(change)),
    ]);
    return [...tripIds].flatMap(tripId => {
      const indexed = index[tripId];
      const confirmed = indexed && {
        ...buildEmptySnapshot(indexed.trip),
        ...getOutline(indexed),
        stamp: indexed.stamp,
        members: indexed.ownMember ? [indexed.ownMember] : [],
      };
      return applyOutbox(tripId, confirmed, outbox, inputs) ?? [];
    });
  });
}

export function createTripListAtom(
  state: SyncState,
  outlines: Atom<TripOutline[]>,
  waitingSubmissions: Atom<Submission[]>,
): Atom<TripListItem[]> {
  return createSharedAtom(
    get => {
      const index = get(state.tripIndex);
      const blockedIds = get(state.profile).blockedUsers.map(({ id }) => id);
      const pendingIds = get(waitingSubmissions)
        .filter(({ change }) => change.type.startsWith("trip."))
        .map(({ change }) => getQueueId(change));
      return get(outlines).map(({ trip, permits }) => ({
        trip,
        permitIds: permits.map(link => link.permitId),
        memberCount: index[trip.id]?.memberCount ?? 1,
        unreadCount: Object.entries(index[trip.id]?.unreadCounts ?? {})
          .filter(([userId]) => !blockedIds.includes(userId))
          .reduce((sum, [, count]) => sum + count, 0),
        isPending: pendingIds.includes(trip.id),
      }));
    },
    (next, previous) => shareRecords(next, previous, item => item.trip.id),
  );
}

export function createOwnEntriesAtom(outlines: Atom<TripOutline[]>): Atom<LotteryEntry[]> {
  return createSharedAtom(get => get(outlines).flatMap(outline => outline.entries));
}
