// One small value that describes every trip, so that a cold start reads no snapshot.

import { isUpcoming } from "@trailmuster/contract/dates";
import { lotteryEntrySchema } from "@trailmuster/contract/lotteryEntries";
import { getGoingMembers, memberSchema } from "@trailmuster/contract/members";
import { stampSchema } from "@trailmuster/contract/primitives";
import { tripPermitSchema } from "@trailmuster/contract/tripPermits";
import { type TripSummary, tripSchema } from "@trailmuster/contract/trips";
import * as z from "zod";
import { type DeviceReadMark, getEffectiveReadMark } from "./deviceReadMark";
import type { TripSnapshot } from "./snapshot";

const indexedTripSchema = z.object({
  /** Without its notes, which would take 500 trips past the size limit of a value. */
  trip: tripSchema,
  memberCount: z.int(),
  stamp: stampSchema,
  permits: z.array(tripPermitSchema),
  fileIds: z.array(z.string()).default([]),
  ownMember: memberSchema.optional(),
  /** The user's lottery entries, from which the phone schedules reminders. */
  ownEntries: z.array(lotteryEntrySchema),
  /** By the sender's user id, so that a block corrects the counts without reading a snapshot. */
  unreadCounts: z.record(z.string(), z.int()),
  /** The snapshot in storage, if there is one. */
  stored: z
    .object({ stamp: stampSchema, appVersion: z.string().default(""), byteCount: z.int() })
    .nullable(),
});
export type IndexedTrip = z.infer<typeof indexedTripSchema>;

export const tripIndexSchema = z.record(z.string(), indexedTripSchema);
export type TripIndex = z.infer<typeof tripIndexSchema>;

export function indexSummary(
  existing: IndexedTrip | undefined,
  { memberCount, stamp, readMark: _readMark, ...trip }: TripSummary,
): IndexedTrip {
  const defaults = { permits: [], fileIds: [], ownEntries: [], unreadCounts: {}, stored: null };
  return { ...defaults, ...existing, trip: { ...trip, notes: "" }, memberCount, stamp };
}

export function indexSnapshot(
  existing: IndexedTrip | undefined,
  snapshot: TripSnapshot,
  { userId, readMark }: { userId: string; readMark?: DeviceReadMark },
): IndexedTrip {
  const ownMember = snapshot.members.find(member => member.userId === userId);
  const lastReadAt = new Date(getEffectiveReadMark(readMark, ownMember).stamp).toISOString();
  const userIdsByMemberId = new Map(snapshot.members.map(member => [member.id, member.userId]));
  const unreadCounts: Record<string, number> = {};
  for (const { sentAt, state, senderId } of snapshot.messages) {
    const senderUserId = userIdsByMemberId.get(senderId) ?? senderId;
    if (sentAt > lastReadAt && state === "sent" && senderUserId !== userId) {
      unreadCounts[senderUserId] = (unreadCounts[senderUserId] ?? 0) + 1;
    }
  }
  return {
    trip: { ...snapshot.trip, notes: "" },
    memberCount: getGoingMembers(snapshot.members).length,
    stamp: snapshot.stamp,
    permits: snapshot.permits,
    fileIds: snapshot.files.map(file => file.id),
    ownMember,
    ownEntries: snapshot.entries.filter(entry => entry.userId === ownMember?.id),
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
