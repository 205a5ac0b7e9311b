import { DAY_MS } from "@trailmuster/contract/durations";
import { createIdConflictError, createNotFoundError } from "@trailmuster/contract/errors";
import { assertCanDeleteFile, assertFileFits } from "@trailmuster/contract/files";
import { requireFileType } from "@trailmuster/contract/fileTypes";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { consumeLimit, type RateLimit } from "../core/rateLimit";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTripWithoutResult } from "../tripCore/writeTrip";
import type { FileRow } from "./models";
import {
  findFile,
  findTripFiles,
  hasFileBytes,
  insertFile,
  markFileDeleted,
  updateFile,
} from "./repository";

export const FILE_NOT_FOUND_MESSAGE = "That file is no longer on this trip.";

// The limiter's counter is a 32-bit integer, which bytes would overflow.
const RATE_UNIT_BYTES = 64 * 1024;
const UPLOADS_PER_USER: RateLimit = {
  name: "file_uploads_per_user",
  maxCount: BYTE_LIMITS.uploadsPerDay / RATE_UNIT_BYTES,
  windowMs: DAY_MS,
  message: "You have uploaded a lot today.",
};

export interface FileKey {
  tripId: string;
  fileId: string;
}

interface Upload {
  name: string;
  bytes: Buffer;
}

export async function requireFile(executor: Executor, key: FileKey): Promise<FileRow> {
  const file = await findFile(executor, key.fileId);
  if (file?.tripId !== key.tripId || file.deleted)
    throw createNotFoundError(FILE_NOT_FOUND_MESSAGE);
  return file;
}

async function isRepeatedUpload(write: TripWrite, file: FileRow, upload: Upload): Promise<boolean> {
  if (file.tripId !== write.tripId || file.uploadedBy !== write.actor.memberId) return false;
  return (
    file.deleted || (file.name === upload.name && hasFileBytes(write.tx, file.id, upload.bytes))
  );
}

export async function uploadFile(
  context: AppContext,
  caller: Caller,
  { tripId, fileId: id }: FileKey,
  upload: Upload,
): Promise<Stamped<undefined>> {
  const { name, bytes } = upload;
  const type = requireFileType(bytes);
  const unitCount = Math.ceil(bytes.length / RATE_UNIT_BYTES);
  await consumeLimit(context, UPLOADS_PER_USER, caller.userId, unitCount);
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const existing = await findFile(write.tx, id);
    if (existing && (await isRepeatedUpload(write, existing, upload))) return;
    assertFileFits(await findTripFiles(write.tx, tripId), bytes.length);
    const uploadedBy = write.actor.memberId;
    const fields = { id, name, type, uploadedBy, uploadedAt: toInstant(write.nowMs) };
    if (!(await insertFile(write, fields, bytes))) throw createIdConflictError();
    await appendActivity(write, uploadedBy, { type: "file.added" });
  });
}

export async function setPermitMark(
  write: TripWrite,
  fileId: string,
  isPermit: boolean,
): Promise<void> {
  const file = await requireFile(write.tx, { tripId: write.tripId, fileId });
  if (file.isPermit === isPermit) return;
  const markedFile = (await findTripFiles(write.tx, write.tripId)).find(other => other.isPermit);
  if (markedFile) await updateFile(write, markedFile.id, { isPermit: false });
  if (isPermit) await updateFile(write, file.id, { isPermit });
  const action = { type: "permitFile.changed", isMarked: isPermit } as const;
  await appendActivity(write, write.actor.memberId, action);
}

/** Erases the name and the bytes of `file`, and tells the crew if it was the permit. */
export async function eraseFile(trip: LockedTrip, file: FileRow, actorId: string): Promise<void> {
  await markFileDeleted(trip, file.id);
  if (!file.isPermit) return;
  await appendActivity(trip, actorId, { type: "permitFile.changed", isMarked: false });
}

export async function deleteFile(write: TripWrite, fileId: string): Promise<void> {
  const file = await findFile(write.tx, fileId);
  if (file?.tripId !== write.tripId) throw createNotFoundError(FILE_NOT_FOUND_MESSAGE);
  assertCanDeleteFile(write.actor, file);
  if (file.deleted) return;
  const { memberId } = write.actor;
  await appendActivity(
    write,
    memberId,
    file.uploadedBy === memberId
      ? { type: "file.withdrawn" }
      : { type: "file.deleted", name: file.name, uploaderId: file.uploadedBy },
  );
  await eraseFile(write, file, memberId);
}
