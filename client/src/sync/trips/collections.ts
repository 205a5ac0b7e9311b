import type { TripSnapshot } from "./snapshot";

type CollectionName = "members" | "invites" | "gear" | "messages" | "permits" | "entries";
type RecordOf<Name extends CollectionName> = TripSnapshot[Name][number];

interface Collection<Item> {
  getKey(record: Item): string;
  /** Depends only on the record, so that every device has the same order. */
  getSortKey(record: Item): string;
}

export const COLLECTIONS: { [Name in CollectionName]: Collection<RecordOf<Name>> } = {
  members: {
    getKey: member => member.userId,
    getSortKey: member => `${member.joinedAt}/${member.userId}`,
  },
  invites: {
    getKey: invite => invite.id,
    getSortKey: invite => `${invite.expiresAt}/${invite.id}`,
  },
  gear: { getKey: item => item.id, getSortKey: item => `${item.createdAt}/${item.id}` },
  messages: { getKey: message => message.id, getSortKey: message => message.sentAt },
  permits: {
    getKey: link => link.permitId,
    getSortKey: link => `${link.permitName}/${link.permitId}`,
  },
  entries: {
    getKey: entry => `${entry.permitId}/${entry.userId}`,
    getSortKey: entry => `${entry.permitId}/${entry.userId}`,
  },
};

/** A binary search, because a whole trip is built by one insertion per record. */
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
export function putRecord<Name extends CollectionName>(
  snapshot: TripSnapshot,
  name: Name,
  record: RecordOf<Name>,
): TripSnapshot {
  const { getKey, getSortKey } = COLLECTIONS[name];
  const key = getKey(record);
  const existing: RecordOf<Name>[] = snapshot[name];
  const records = existing.filter(other => getKey(other) !== key);
  const isTombstone = "deleted" in record && record.deleted;
  if (!isTombstone) records.splice(findInsertionIndex(records, record, getSortKey), 0, record);
  return { ...snapshot, [name]: records };
}
