import type { TripSnapshot } from "./snapshot";

export type CollectionName = "members" | "invites" | "gear" | "messages" | "permits" | "entries";
export type RecordOf<Name extends CollectionName> = TripSnapshot[Name][number];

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

/** Inserts or replaces `record` in sort order. A tombstone removes the record with its key. */
export function putRecord<Name extends CollectionName>(
  snapshot: TripSnapshot,
  name: Name,
  record: RecordOf<Name>,
): TripSnapshot {
  const { getKey, getSortKey } = COLLECTIONS[name];
  const key = getKey(record);
  const sortKey = getSortKey(record);
  const existing: RecordOf<Name>[] = snapshot[name];
  const records = existing.filter(other => getKey(other) !== key);
  const isTombstone = "deleted" in record && record.deleted;
  if (!isTombstone) {
    const index = records.findIndex(other => getSortKey(other) > sortKey);
    records.splice(index === -1 ? records.length : index, 0, record);
  }
  return { ...snapshot, [name]: records };
}
