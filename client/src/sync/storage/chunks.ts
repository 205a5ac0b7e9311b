import { KIND_NAMES, type KindName, type RecordOf } from "@trailmuster/contract/kinds";
import { getCollection } from "../kinds/registry";
import type { TripSnapshot } from "../trips/snapshot";

const AVERAGE_RECORD_COUNT = 48;
/** Keeps a chunk of the largest records, about 15 kB each, below the size limit of a value. */
const MAX_RECORD_COUNT = 100;

/** Consecutive records of one collection. It is never empty. */
export interface Chunk {
  kind: KindName;
  records: RecordOf<KindName>[];
}

/** Depends only on the key, so that an insertion or a deletion does not shift the later chunks. */
function isBoundaryKey(key: string): boolean {
  let checksum = 0;
  for (let index = 0; index < key.length; index++) checksum += key.charCodeAt(index);
  return checksum % AVERAGE_RECORD_COUNT === 0;
}

function splitCollection(kind: KindName, records: readonly RecordOf<KindName>[]): Chunk[] {
  const { getKey } = getCollection(kind);
  const chunks: Chunk[] = [];
  for (const record of records) {
    const last = chunks.at(-1);
    if (last && last.records.length < MAX_RECORD_COUNT && !isBoundaryKey(getKey(record))) {
      last.records.push(record);
    } else {
      chunks.push({ kind, records: [record] });
    }
  }
  return chunks;
}

export function splitIntoChunks(snapshot: TripSnapshot): Chunk[] {
  return KIND_NAMES.flatMap(kind => splitCollection(kind, snapshot[kind]));
}
