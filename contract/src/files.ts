import * as z from "zod";
import { createForbiddenError, createLimitError } from "./errors";
import { FILE_TYPES } from "./fileTypes";
import { BYTE_LIMITS, COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { type Actor, isOwnerOrOrganizer } from "./members";
import { createRequiredTextSchema } from "./text";

/** A file of a trip, without its bytes. Only `isPermit` ever changes. */
export const tripFileSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  name: z.string(),
  /** Read from the bytes, never from `name`. */
  type: z.enum(FILE_TYPES),
  /** In bytes. */
  size: z.int(),
  /** True for at most one file of the trip. */
  isPermit: z.boolean(),
  uploadedBy: z.string(),
  uploadedAt: z.string(),
  deleted: z.boolean(),
});
export type TripFile = z.infer<typeof tripFileSchema>;

/** Query of `PUT /trips/:tripId/files/:fileId`. */
export const fileUploadQuerySchema = z.object({
  name: createRequiredTextSchema("The file's name", TEXT_LIMITS.fileName),
});

const byteCountSchema = z.coerce.number("That part of the file isn't valid.").int().min(0);

/** Query of `GET /trips/:tripId/files/:fileId`. The default is the whole file. */
export const fileRangeSchema = z.object({
  offset: byteCountSchema.default(0),
  length: byteCountSchema.default(BYTE_LIMITS.file),
});
export type FileRange = z.infer<typeof fileRangeSchema>;

export const filePatchSchema = z.object({ isPermit: z.boolean("isPermit must be true or false.") });

const KILOBYTE = 1024;

/** "340 KB", "1.5 MB" or "10 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / KILOBYTE).toFixed(1))} MB`;
}

export const FILE_SIZE_MESSAGE = `A file can be at most ${formatFileSize(BYTE_LIMITS.file)}.`;

export function sumFileSizes(files: readonly Pick<TripFile, "size">[]): number {
  return files.reduce((total, { size }) => total + size, 0);
}

/** Throws unless a trip that has `files` can take another of `size` bytes. */
export function assertFileFits(files: readonly Pick<TripFile, "size">[], size: number): void {
  if (size > BYTE_LIMITS.file) throw createLimitError(FILE_SIZE_MESSAGE);
  if (files.length >= COUNT_LIMITS.filesPerTrip) {
    throw createLimitError(
      `A trip can have at most ${COUNT_LIMITS.filesPerTrip} files. Delete one first.`,
    );
  }
  if (sumFileSizes(files) + size > BYTE_LIMITS.filesPerTrip) {
    throw createLimitError(
      `A trip's files can take at most ${formatFileSize(BYTE_LIMITS.filesPerTrip)} together. Delete one first.`,
    );
  }
}

export function assertCanDeleteFile(actor: Actor, file: Pick<TripFile, "uploadedBy">): void {
  if (!isOwnerOrOrganizer(actor, file.uploadedBy)) {
    throw createForbiddenError("Only the organizer or the person who added a file can delete it.");
  }
}
