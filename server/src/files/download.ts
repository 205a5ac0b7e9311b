import { Readable } from "node:stream";
import { createInvalidInputError, createNotFoundError } from "@trailmuster/contract/errors";
import type { FileRange } from "@trailmuster/contract/files";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { requireTripAccess } from "../tripCore/access";
import type { FileRow } from "./models";
import { findFileBytes } from "./repository";
import { FILE_NOT_FOUND_MESSAGE, type FileKey, requireFile } from "./service";

const SLICE_BYTES = 512 * 1024;
const SLICE_CONCURRENCY = 2;

interface Download {
  file: FileRow;
  byteCount: number;
  stream: Readable;
}

/** A slow reader holds a slice in memory, and neither a connection nor a place in the queue. */
async function* readSlices(
  { db, workQueues }: AppContext,
  fileId: string,
  startOffset: number,
  endOffset: number,
): AsyncGenerator<Buffer> {
  for (let offset = startOffset; offset < endOffset; offset += SLICE_BYTES) {
    const range = { offset, length: Math.min(SLICE_BYTES, endOffset - offset) };
    const readSlice = (): Promise<Buffer | undefined> => findFileBytes(db, fileId, range);
    const slice = await workQueues.run("fileSlices", readSlice, SLICE_CONCURRENCY);
    if (!slice) throw createNotFoundError(FILE_NOT_FOUND_MESSAGE);
    yield slice;
  }
}

export async function openDownload(
  context: AppContext,
  caller: Caller,
  key: FileKey,
  { offset, length }: FileRange,
): Promise<Download> {
  await requireTripAccess(context.db, key.tripId, caller.userId);
  const file = await requireFile(context.db, key);
  const byteCount = Math.min(length, file.size - offset);
  if (byteCount <= 0) throw createInvalidInputError("That part of the file is empty.");
  const slices = readSlices(context, file.id, offset, offset + byteCount);
  return { file, byteCount, stream: Readable.from(slices, { objectMode: false }) };
}
