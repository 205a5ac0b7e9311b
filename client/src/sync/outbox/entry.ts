import * as z from "zod";
import { changeSchema, getQueueId, getSubjectIds } from "../changes";

const entryStateSchema = z.discriminatedUnion("status", [
  /** Not sent for `holdMs`, so that the user can undo it. */
  z.object({ status: z.literal("held"), holdMs: z.number() }),
  z.object({ status: z.literal("queued") }),
  /** The server may have applied it. */
  z.object({ status: z.literal("attempted") }),
  /** Displayed until the saved trip reaches `stamp`. */
  z.object({ status: z.literal("accepted"), stamp: z.number() }),
  /** Listed until the user discards it. */
  z.object({ status: z.literal("refused"), reason: z.string() }),
]);
export type EntryState = z.infer<typeof entryStateSchema>;

export const outboxEntrySchema = z.object({
  /** Also the request's Idempotency-Key. */
  id: z.string(),
  /** Orders the outbox. The device's clock cannot: it may stand still or go back. */
  sequence: z.int(),
  createdAt: z.number(),
  change: changeSchema,
  /** Names at the time of the change, which still describe it after the records are gone. */
  labels: z.object({ tripName: z.string(), subjectName: z.string() }),
  state: entryStateSchema,
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function isUnanswered({ state }: OutboxEntry): boolean {
  return state.status !== "accepted" && state.status !== "refused";
}

/** True if `entry` is to be displayed on top of confirmed state that has `confirmedStamp`. */
export function isOptimistic(entry: OutboxEntry, confirmedStamp: number): boolean {
  return entry.state.status === "accepted"
    ? entry.state.stamp > confirmedStamp
    : isUnanswered(entry);
}

/** True while the server may not know the trip, so that its 404 would mean nothing. */
export function isAwaitingCreation(entries: readonly OutboxEntry[], tripId: string): boolean {
  return entries.some(
    entry =>
      entry.change.type === "trip.create" && entry.change.tripId === tripId && isUnanswered(entry),
  );
}

/** Returns the ids of the records that the `entries` of one queue alter. */
export function listSubjectIds(entries: readonly OutboxEntry[], queueId: string): string[] {
  return entries
    .filter(({ change }) => getQueueId(change) === queueId)
    .flatMap(({ change }) => getSubjectIds(change));
}

/** The watchlist and the profile have no stamp. A later response includes these entries' changes. */
export function listAcceptedEntryIds(entries: readonly OutboxEntry[], queueId: string): string[] {
  return entries
    .filter(({ change, state }) => getQueueId(change) === queueId && state.status === "accepted")
    .map(entry => entry.id);
}

/** Two browser tabs can take the same `sequence`, and the id gives both the same order. */
export function compareEntries(a: OutboxEntry, b: OutboxEntry): number {
  return a.sequence - b.sequence || (a.id < b.id ? -1 : 1);
}
