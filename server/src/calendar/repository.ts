import { inArray, lt, sql } from "drizzle-orm";
import type { Database, Executor } from "../database/connection";
import { deleteInBatches } from "../database/deleteInBatches";
import { calendarSequences } from "./models";

type SequenceRow = typeof calendarSequences.$inferSelect;
export type EventVersion = Omit<SequenceRow, "sequence">;

export function findSequences(
  executor: Executor,
  versions: EventVersion[],
): Promise<SequenceRow[]> {
  const uidHashes = versions.map(version => version.uidHash);
  return executor
    .select()
    .from(calendarSequences)
    .where(inArray(calendarSequences.uidHash, uidHashes));
}

/** Raises the sequence of each event whose content differs from the stored one. */
export function upsertSequences(
  executor: Executor,
  versions: EventVersion[],
  epochDay: number,
): Promise<SequenceRow[]> {
  const { uidHash, contentHash, sequence } = calendarSequences;
  // The order prevents deadlocks.
  const rows = versions
    .map(version => ({ ...version, sequence: epochDay }))
    .sort((a, b) => (a.uidHash < b.uidHash ? -1 : 1));
  return executor
    .insert(calendarSequences)
    .values(rows)
    .onConflictDoUpdate({
      target: uidHash,
      set: {
        contentHash: sql`excluded.content_hash`,
        sequence: sql`case when ${contentHash} = excluded.content_hash then ${sequence}
          else greatest(${sequence} + 1, excluded.sequence) end`,
      },
    })
    .returning();
}

export function deleteSequencesBelow(db: Database, epochDay: number): Promise<void> {
  return deleteInBatches(db, calendarSequences, lt(calendarSequences.sequence, epochDay));
}
