// One small value that describes every trip, so that a cold start reads no snapshot.

import { lotteryEntrySchema } from "@trailmuster/contract/lotteryEntries";
import { stampSchema } from "@trailmuster/contract/primitives";
import { tripPermitSchema } from "@trailmuster/contract/tripPermits";
import { type TripSummary, tripSchema } from "@trailmuster/contract/trips";
import * as z from "zod";
import { isUpcoming } from "@/core/dates";
import type { TripSnapshot } from "./snapshot";

const indexedTripSchema = z.object({
  /** Without its notes, which would take 500 trips past the size limit of a value. */
  trip: tripSchema,
  memberCount: z.int(),
  stamp: stampSchema,
  permits: z.array(tripPermitSchema),
  /** The user's lottery entries, from which the phone schedules reminders. */
  ownEntries: z.array(lotteryEntrySchema),
  /** By sender, so that blocking a user corrects the counts without reading a snapshot. */
  unreadCounts: z.record(z.string(), z.int()),
  /** The snapshot in storage, if there is one. */
  stored: z.object({ stamp: stampSchema, byteCount: z.int() }).nullable(),
});
export type IndexedTrip = z.infer<typeof indexedTripSchema>;

export const tripIndexSchema = z.record(z.string(), indexedTripSchema);
export type TripIndex = z.infer<typeof tripIndexSchema>;

export function indexSummary(
  existing: IndexedTrip | undefined,
  { memberCount, stamp, ...trip }: TripSummary,
): IndexedTrip {
  if (existing && existing.stamp >= stamp) return existing;
  const defaults = { permits: [], ownEntries: [], unreadCounts: {}, stored: null };
  return { ...defaults, ...existing, trip: { ...trip, notes: "" }, memberCount, stamp };
}

/** `lastReadAt` is the `sentAt` of the newest message that the user has seen. */
export function indexSnapshot(
  existing: IndexedTrip | undefined,
  snapshot: TripSnapshot,
  { userId, lastReadAt }: { userId: string; lastReadAt: string },
): IndexedTrip {
  const unreadCounts: Record<string, number> = {};
  for (const { sentAt, state, senderId } of snapshot.messages) {
    if (sentAt > lastReadAt && state === "sent" && senderId !== userId) {
      unreadCounts[senderId] = (unreadCounts[senderId] ?? 0) + 1;
    }
  }
  return {
    trip: { ...snapshot.trip, notes: "" },
    memberCount: snapshot.members.filter(member => member.status === "joined").length,
    stamp: snapshot.stamp,
    permits: snapshot.permits,
    ownEntries: snapshot.entries.filter(entry => entry.userId === userId),
    unreadCounts,
    stored: existing?.stored ?? null,
  };
}

/** Upcoming trips from the soonest, then past trips from the most recent. */
export function sortByRelevance(index: TripIndex, today: string): IndexedTrip[] {
  const indexedTrips = Object.values(index).sort(
    (a, b) => Date.parse(a.trip.startDate) - Date.parse(b.trip.startDate),
  );
  return [
    ...indexedTrips.filter(({ trip }) => isUpcoming(trip, today)),
    ...indexedTrips.filter(({ trip }) => !isUpcoming(trip, today)).reverse(),
  ];
}
