import * as z from "zod";

/** Raise it when a stored shape changes, and upgrade older values in `decodeValue`. */
const FORMAT_VERSION = 1;

/** Android cannot read back a value of about 2 MB. */
export const MAX_VALUE_BYTES = 1_800_000;

/** Names within a user's prefix. Those ending in "/" take an id. */
export const KEYS = {
  profile: "profile",
  tripIndex: "tripIndex",
  refreshedAt: "refreshedAt",
  lastReadAt: "lastReadAt",
  permits: "permits",
  watchlist: "watchlist",
  trip: "trip/",
  outbox: "outbox/",
  draft: "draft/",
} as const;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined if `text` is damaged or has another format version. */
export function decodeValue<Data>(text: string, schema: z.ZodType<Data>): Data | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

/** True if a later release wrote `text`, as one in another browser tab can. */
export function hasNewerVersion(text: string): boolean {
  return Number(/^\{"version":(\d+)/.exec(text)?.[1]) > FORMAT_VERSION;
}

/** Returns the size of `data` in storage. */
export function countBytes(data: unknown): number {
  return new TextEncoder().encode(encodeValue(data)).length;
}

/** Returns the longest leading part of `items` that fits in `maxBytes`. */
export function takeWithinBytes<Item>(items: readonly Item[], maxBytes: number): Item[] {
  let byteCount = 0;
  const overflowIndex = items.findIndex(item => {
    byteCount += countBytes(item);
    return byteCount > maxBytes;
  });
  return overflowIndex === -1 ? [...items] : items.slice(0, overflowIndex);
}

/** Returns the id of each key that starts with `prefix`. */
export function selectIds(keys: readonly string[], prefix: string): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
