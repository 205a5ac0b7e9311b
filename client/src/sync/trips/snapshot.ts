import { type Collections, mapKinds, type PagedKindName } from "@trailmuster/contract/kinds";
import type { Trip } from "@trailmuster/contract/trips";

/** A trip's confirmed state. Each collection is in its kind's order, without tombstones. */
export interface TripSnapshot extends Collections {
  stamp: number;
  /** The version of the app that fetched it. Another version would have skipped other data. */
  appVersion: string;
  trip: Trip;
  /** A paged collection holds the newest records, with no gap between them. */
  hasOlder: Partial<Record<PagedKindName, boolean>>;
  /** The stamp of the last event for a record that precedes its paged collection. */
  olderRecordStamp: number;
}

export function buildEmptySnapshot(trip: Trip): TripSnapshot {
  const collections = mapKinds((): never[] => []);
  return { ...collections, stamp: 0, appVersion: "", trip, hasOlder: {}, olderRecordStamp: 0 };
}
