// A stored trip is a manifest and the chunks that it lists. A chunk is never overwritten, so writing
// the manifest commits the cursor and its records together.
import {
  type Collections,
  KIND_NAMES,
  KINDS,
  mapKinds,
  PAGED_KIND_NAMES,
} from "@trailmuster/contract/kinds";
import { stampSchema } from "@trailmuster/contract/primitives";
import { tripSchema } from "@trailmuster/contract/trips";
import * as z from "zod";
import type { SyncContext } from "../context";
import type { TripSnapshot } from "../trips/snapshot";
import { type Chunk, splitIntoChunks } from "./chunks";
import { countBytes, decodeValue, encodeValue, KEYS } from "./format";
import { version1TripSchema } from "./upgrades";
import type { UserStorage } from "./userStorage";

/** Where storage offers compression, only the part of a trip beyond this pays for it. */
const UNCOMPRESSED_BYTES = 700_000;

const chunkInfoSchema = z.object({
  id: z.string(),
  kind: z.enum(KIND_NAMES),
  byteCount: z.int(),
  isCompressed: z.boolean(),
});
type ChunkInfo = z.infer<typeof chunkInfoSchema>;

const manifestSchema = z.object({
  stamp: stampSchema,
  appVersion: z.string(),
  trip: tripSchema,
  hasOlder: z.partialRecord(z.enum(PAGED_KIND_NAMES), z.boolean()),
  chunks: z.array(chunkInfoSchema),
});
const storedTripSchema = z.union([manifestSchema, version1TripSchema]);

/** The chunks that were read or encoded, by their first record. Records are immutable. */
const knownChunks = new WeakMap<object, Chunk & { info: ChunkInfo }>();

function rememberChunk(chunk: Chunk, info: ChunkInfo): void {
  knownChunks.set(chunk.records[0] as object, { ...chunk, info });
}

function findKnownChunk({ records }: Chunk): ChunkInfo | undefined {
  const known = knownChunks.get(records[0] as object);
  if (known?.records.length !== records.length) return undefined;
  return records.every((record, index) => record === known.records[index]) ? known.info : undefined;
}

function getChunkKey(tripId: string, chunkId: string): string {
  return `${KEYS.tripChunk}${tripId}/${chunkId}`;
}

async function listChunkKeys(storage: UserStorage, tripId: string): Promise<string[]> {
  return (await storage.listKeys()).filter(key => key.startsWith(getChunkKey(tripId, "")));
}

async function readChunk(storage: UserStorage, tripId: string, info: ChunkInfo): Promise<Chunk> {
  const stored = await storage.readText(getChunkKey(tripId, info.id));
  const text = stored && info.isCompressed ? await storage.compression?.decompress(stored) : stored;
  const records = text && decodeValue(text, z.array(KINDS[info.kind].schema).min(1));
  if (!records) throw new Error(`Chunk ${info.id} is missing or damaged`);
  const chunk = { kind: info.kind, records };
  rememberChunk(chunk, info);
  return chunk;
}

function sumBytes(chunks: readonly ChunkInfo[]): number {
  return chunks.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Returns undefined unless the whole trip can be read. */
export async function readTrip(
  storage: UserStorage,
  tripId: string,
): Promise<{ snapshot: TripSnapshot; byteCount: number } | undefined> {
  const value = await storage.read(KEYS.trip + tripId, storedTripSchema);
  if (!value) return undefined;
  const byteCount = countBytes(encodeValue(value));
  if (!("chunks" in value)) return { snapshot: value, byteCount };

  const { chunks: infos, ...fields } = value;
  const reads = infos.map(info => readChunk(storage, tripId, info));
  const chunks = await Promise.all(reads).catch(() => undefined);
  if (!chunks) return undefined;
  const collections = mapKinds(name =>
    chunks.flatMap(({ kind, records }) => (kind === name ? records : [])),
  );
  return {
    snapshot: { ...fields, ...(collections as Collections), olderRecordStamp: 0 },
    byteCount: byteCount + sumBytes(infos),
  };
}

export interface TripWritePlan {
  /** The chunks that storage lacks, then the manifest. */
  values: { key: string; text: string }[];
  /** The chunks to remove once the manifest is written. */
  obsoleteKeys: string[];
  /** The size of the whole trip in storage. */
  byteCount: number;
}

export async function planTripWrite(
  { storage, createId }: SyncContext,
  snapshot: TripSnapshot,
): Promise<TripWritePlan> {
  const { stamp, appVersion, trip, hasOlder } = snapshot;
  const obsoleteKeys = new Set(await listChunkKeys(storage, trip.id));
  const values: TripWritePlan["values"] = [];
  const chunks: ChunkInfo[] = [];

  async function encodeChunk(chunk: Chunk): Promise<ChunkInfo> {
    const json = encodeValue(chunk.records);
    const isLarge = sumBytes(chunks) + json.length > UNCOMPRESSED_BYTES;
    const compressed = isLarge ? await storage.compression?.compress(json) : undefined;
    const info = {
      id: createId(),
      kind: chunk.kind,
      byteCount: compressed?.length ?? countBytes(json),
      isCompressed: compressed !== undefined,
    };
    values.push({ key: getChunkKey(trip.id, info.id), text: compressed ?? json });
    rememberChunk(chunk, info);
    return info;
  }

  for (const chunk of splitIntoChunks(snapshot)) {
    const known = findKnownChunk(chunk);
    const isStored = known && obsoleteKeys.delete(getChunkKey(trip.id, known.id));
    chunks.push(isStored ? known : await encodeChunk(chunk));
  }
  const text = encodeValue({ stamp, appVersion, trip, hasOlder, chunks });
  return {
    values: [...values, { key: KEYS.trip + trip.id, text }],
    obsoleteKeys: [...obsoleteKeys],
    byteCount: sumBytes(chunks) + countBytes(text),
  };
}

export async function removeTrip(storage: UserStorage, tripId: string): Promise<void> {
  await storage.remove(KEYS.trip + tripId);
  // What a failure leaves is removed at the next launch.
  const chunkKeys = await listChunkKeys(storage, tripId).catch(() => []);
  await Promise.all(chunkKeys.map(storage.remove));
}
