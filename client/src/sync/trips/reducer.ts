import {
  readEventRecord,
  type SnapshotPage,
  type TripChanges,
  type TripEvent,
} from "@trailmuster/contract/events";
import {
  type Collections,
  isPagedKind,
  type KindName,
  mapKinds,
  PAGE_SIZES,
  PAGED_KIND_NAMES,
  type PagedKindName,
  type RecordOf,
} from "@trailmuster/contract/kinds";
import { getCollection } from "../kinds/registry";
import { putRecord, sortRecords } from "./collections";
import { buildEmptySnapshot, type TripSnapshot } from "./snapshot";

function precedesLoadedPages(
  snapshot: TripSnapshot,
  name: KindName,
  record: RecordOf<KindName>,
): boolean {
  const [oldest] = snapshot[name];
  if (!oldest || !isPagedKind(name) || !snapshot.hasOlder[name]) return false;
  const { getSortKey } = getCollection(name);
  return getSortKey(record) < getSortKey(oldest);
}

function applyEvent(initial: TripSnapshot, event: TripEvent): TripSnapshot {
  const snapshot = { ...initial, stamp: event.stamp };
  if (event.type === "trip.changed") return { ...snapshot, trip: event.trip };
  const content = readEventRecord(event);
  if (!content) return snapshot;
  // Inserting such a record would hide those between it and the loaded ones.
  return precedesLoadedPages(snapshot, content.name, content.record)
    ? { ...snapshot, olderRecordStamp: event.stamp }
    : putRecord(snapshot, getCollection(content.name), content.record);
}

/** Applies live `events` up to the first gap. One at or below the snapshot's stamp is ignored. */
export function reduceEvents(
  initial: TripSnapshot,
  events: readonly TripEvent[],
): { snapshot: TripSnapshot; hasGap: boolean } {
  let snapshot = initial;
  for (const event of events) {
    if (event.stamp <= snapshot.stamp) continue;
    // A lower `previous` is a gap too: the snapshot may be from before a database restore.
    if (event.previous !== snapshot.stamp) return { snapshot, hasGap: true };
    snapshot = applyEvent(snapshot, event);
  }
  return { snapshot, hasGap: false };
}

/** Applies a page of `changes` that was requested with a `since` at or below the snapshot's stamp. */
export function reduceChanges(initial: TripSnapshot, { events, stamp }: TripChanges): TripSnapshot {
  const snapshot = events.filter(event => event.stamp > initial.stamp).reduce(applyEvent, initial);
  return stamp > snapshot.stamp ? { ...snapshot, stamp } : snapshot;
}

/** Builds a snapshot from the `events` of a whole fetch. The last version of each record counts. */
export function buildSnapshot(
  { events, stamp }: Pick<SnapshotPage, "events" | "stamp">,
  appVersion: string,
): TripSnapshot {
  const tripEvent = events.filter(event => event.type === "trip.changed").at(-1);
  if (!tripEvent) throw new Error("A whole-trip response has no trip.changed event");
  const recordsByKind = mapKinds(() => new Map<string, RecordOf<KindName>>());
  for (const { name, record } of events.flatMap(event => readEventRecord(event) ?? [])) {
    recordsByKind[name].set(getCollection(name).getKey(record), record);
  }
  const collections = mapKinds(name => {
    const records = sortRecords(getCollection(name), [...recordsByKind[name].values()]);
    // If the newest page moved during the fetch, the records before it can have gaps.
    return isPagedKind(name) ? records.slice(-PAGE_SIZES[name]) : records;
  });
  const hasOlder = Object.fromEntries(
    PAGED_KIND_NAMES.map(name => [name, collections[name].length === PAGE_SIZES[name]]),
  );
  return {
    ...buildEmptySnapshot(tripEvent.trip),
    ...(collections as Collections),
    stamp,
    appVersion,
    hasOlder,
  };
}

export function prependPage(
  snapshot: TripSnapshot,
  name: PagedKindName,
  page: readonly RecordOf<PagedKindName>[],
): TripSnapshot {
  return {
    ...snapshot,
    [name]: [...page, ...snapshot[name]],
    hasOlder: { ...snapshot.hasOlder, [name]: page.length >= PAGE_SIZES[name] },
  };
}
