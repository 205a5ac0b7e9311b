import { inArray, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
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
): Promise<SequenceRow[]> {
  const { uidHash, contentHash, sequence } = calendarSequences;
  // Calendars may hold an event from 1.0.0, with sequence 0. The order prevents deadlocks.
  const rows = versions
    .map(version => ({ ...version, sequence: 1 }))
    .sort((a, b) => (a.uidHash < b.uidHash ? -1 : 1));
  return executor
    .insert(calendarSequences)
    .values(rows)
    .onConflictDoUpdate({
      target: uidHash,
      set: {
        contentHash: sql`excluded.content_hash`,
        sequence: sql`${sequence} + (${contentHash} <> excluded.content_hash)::int`,
      },
    })
    .returning();
}
