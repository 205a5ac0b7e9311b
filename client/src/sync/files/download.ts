import { SECOND_MS } from "@trailmuster/contract/durations";
import type { TripFile } from "@trailmuster/contract/files";
import type { Clock } from "@/core/device";
import type { ApiClient } from "@/services/api/client";
import { fetchFileRange } from "@/services/api/files";

const MIN_CHUNK_BYTES = 8 * 1024;
const FIRST_CHUNK_BYTES = 16 * 1024;
const MAX_CHUNK_BYTES = 1024 * 1024;
const MAX_GROWTH_FACTOR = 4;
/** A chat message can wait behind one chunk, so this bounds its delay on any link. */
const CHUNK_DURATION_MS = 2 * SECOND_MS;

/** One file's transfer. It keeps what has arrived, so a lost connection costs one chunk. */
export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  /** Resolves to the fraction of the file that has arrived. Calls must not overlap. */
  fetchChunk(): Promise<number>;
}

export function getNextChunkBytes(chunkBytes: number, durationMs: number): number {
  const factor = Math.min(CHUNK_DURATION_MS / Math.max(durationMs, 1), MAX_GROWTH_FACTOR);
  return Math.min(Math.max(Math.round(chunkBytes * factor), MIN_CHUNK_BYTES), MAX_CHUNK_BYTES);
}

export function createDownload(api: ApiClient, clock: Clock, file: TripFile): Download {
  const bytes = new Uint8Array(file.size);
  let offset = 0;
  let chunkBytes = FIRST_CHUNK_BYTES;
  return {
    bytes,
    async fetchChunk() {
      const length = Math.min(chunkBytes, file.size - offset);
      const startedAtMs = clock.now();
      // After a failure, the link's speed is unknown again.
      chunkBytes = FIRST_CHUNK_BYTES;
      bytes.set(await fetchFileRange(api, file, { offset, length }), offset);
      offset += length;
      chunkBytes = getNextChunkBytes(length, clock.now() - startedAtMs);
      return offset / file.size;
    },
  };
}
