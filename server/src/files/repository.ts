import type { FileRange } from "@trailmuster/contract/files";
import { and, eq, not, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type FileRow, fileContents, files } from "./models";

/** May return a tombstone, or a file of any trip. */
export async function findFile(executor: Executor, fileId: string): Promise<FileRow | undefined> {
  const [row] = await executor.select().from(files).where(eq(files.id, fileId));
  return row;
}

export function findTripFiles(executor: Executor, tripId: string): Promise<FileRow[]> {
  return executor
    .select()
    .from(files)
    .where(and(eq(files.tripId, tripId), not(files.deleted)));
}

export async function findFileBytes(
  executor: Executor,
  fileId: string,
  { offset, length }: FileRange,
): Promise<Buffer | undefined> {
  const [row] = await executor
    .select({ bytes: sql<Buffer>`substr(${fileContents.bytes}, ${offset + 1}, ${length})` })
    .from(fileContents)
    .where(eq(fileContents.fileId, fileId));
  return row?.bytes;
}

export async function hasFileBytes(tx: Executor, fileId: string, bytes: Buffer): Promise<boolean> {
  const isSame = and(eq(fileContents.fileId, fileId), eq(fileContents.bytes, bytes));
  return (await tx.$count(fileContents, isSame)) > 0;
}

/** Returns false if `fields.id` already exists. */
export async function insertFile(
  trip: LockedTrip,
  fields: Pick<FileRow, "id" | "name" | "type" | "uploadedBy" | "uploadedAt">,
  bytes: Buffer,
): Promise<boolean> {
  const { tx, tripId } = trip;
  const row = { ...fields, tripId, size: bytes.length, isPermit: false, deleted: false };
  const { rowCount } = await tx
    .insert(files)
    .values({ ...row, stamp: trip.takeStamp() })
    .onConflictDoNothing();
  if (rowCount === 0) return false;
  await tx.insert(fileContents).values({ fileId: fields.id, bytes });
  return true;
}

export async function updateFile(
  trip: LockedTrip,
  fileId: string,
  fields: Partial<Pick<FileRow, "name" | "size" | "isPermit" | "deleted">>,
): Promise<void> {
  await trip.tx
    .update(files)
    .set({ ...fields, stamp: trip.takeStamp() })
    .where(eq(files.id, fileId));
}

export async function markFileDeleted(trip: LockedTrip, fileId: string): Promise<void> {
  await updateFile(trip, fileId, { name: "", size: 0, isPermit: false, deleted: true });
  await trip.tx.delete(fileContents).where(eq(fileContents.fileId, fileId));
}
