import * as z from "zod";

/** Raise it when a released shape changes. Each schema must still read the older values. */
const FORMAT_VERSION = 2;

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
  tripChunk: "tripChunk/",
  alerts: "alerts/",
  outbox: "outbox/",
  draft: "draft/",
  lostTrip: "lostTrip/",
} as const;

const envelopeSchema = z.object({ version: z.int().max(FORMAT_VERSION), data: z.unknown() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined if `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined if `text` is damaged or has a later format version. */
export function decodeValue<Data>(text: string, schema: z.ZodType<Data>): Data | undefined {
  const { data: envelope } = envelopeSchema.safeParse(parseJson(text));
  return envelope && schema.safeParse(envelope.data).data;
}

/** True if a later release wrote `text`, as one in another browser tab can. */
export function hasNewerVersion(text: string): boolean {
  return Number(/^\{"version":(\d+)/.exec(text)?.[1]) > FORMAT_VERSION;
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the longest leading part of `items` that fits in `maxBytes`. */
export function takeWithinBytes<Item>(items: readonly Item[], maxBytes: number): Item[] {
  let byteCount = 0;
  const overflowIndex = items.findIndex(item => {
    byteCount += countBytes(JSON.stringify(item));
    return byteCount > maxBytes;
  });
  return overflowIndex === -1 ? [...items] : items.slice(0, overflowIndex);
}

/** Returns the id of each key that starts with `prefix`. */
export function selectIds(keys: readonly string[], prefix: string): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
