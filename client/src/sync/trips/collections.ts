import type { Collections, KindName, RecordOf } from "@trailmuster/contract/kinds";
import type { TripSnapshot } from "./snapshot";

export interface Collection<Name extends KindName> {
  name: Name;
  getKey(record: RecordOf<Name>): string;
  /** Depends only on the record, so that every device has the same order. */
  getSortKey(record: RecordOf<Name>): string;
}

function isTombstone(record: object): boolean {
  return "deleted" in record && record.deleted === true;
}

function findInsertionIndex<Item>(
  sorted: readonly Item[],
  record: Item,
  getSortKey: (record: Item) => string,
): number {
  const sortKey = getSortKey(record);
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getSortKey(sorted[middle] as Item) > sortKey) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Inserts or replaces `record` in sort order. A tombstone removes the record with its key. */
export function putRecord<Name extends KindName>(
  snapshot: TripSnapshot,
  { name, getKey, getSortKey }: Collection<Name>,
  record: RecordOf<Name>,
): TripSnapshot {
  const key = getKey(record);
  const collections: Collections = snapshot;
  const records = collections[name].filter(other => getKey(other) !== key);
  if (!isTombstone(record))
    records.splice(findInsertionIndex(records, record, getSortKey), 0, record);
  return { ...snapshot, [name]: records };
}

/** Replaces the record that has `key` with the result of `update`, if there is such a record. */
export function updateRecord<Name extends KindName>(
  snapshot: TripSnapshot,
  collection: Collection<Name>,
  key: string,
  update: (record: RecordOf<Name>) => RecordOf<Name>,
): TripSnapshot {
  const collections: Collections = snapshot;
  const record = collections[collection.name].find(other => collection.getKey(other) === key);
  return record ? putRecord(snapshot, collection, update(record)) : snapshot;
}

/** Returns `records` in sort order, without tombstones. */
export function sortRecords<Name extends KindName>(
  { getSortKey }: Collection<Name>,
  records: readonly RecordOf<Name>[],
): RecordOf<Name>[] {
  return records
    .filter(record => !isTombstone(record))
    .map(record => ({ record, sortKey: getSortKey(record) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ record }) => record);
}
