import { gearItemSchema } from "@trailmuster/contract/gear";
import { inviteSummarySchema } from "@trailmuster/contract/invites";
import { lotteryEntrySchema } from "@trailmuster/contract/lotteryEntries";
import { memberSchema } from "@trailmuster/contract/members";
import { messageSchema } from "@trailmuster/contract/messages";
import { stampSchema } from "@trailmuster/contract/primitives";
import { tripPermitSchema } from "@trailmuster/contract/tripPermits";
import { type Trip, tripSchema } from "@trailmuster/contract/trips";
import * as z from "zod";

/** A trip's confirmed state. The cursor and its rows are one value, so they are saved atomically. */
export const tripSnapshotSchema = z.object({
  stamp: stampSchema,
  trip: tripSchema,
  members: z.array(memberSchema),
  invites: z.array(inviteSummarySchema),
  gear: z.array(gearItemSchema),
  /** The newest messages, with no gap between them. */
  messages: z.array(messageSchema),
  hasOlderMessages: z.boolean(),
  /** The stamp of the last event for a message older than `messages`. */
  olderMessagesStamp: stampSchema,
  permits: z.array(tripPermitSchema),
  entries: z.array(lotteryEntrySchema),
});
export type TripSnapshot = z.infer<typeof tripSnapshotSchema>;

export function buildEmptySnapshot(trip: Trip): TripSnapshot {
  return {
    stamp: 0,
    trip,
    members: [],
    invites: [],
    gear: [],
    messages: [],
    hasOlderMessages: false,
    olderMessagesStamp: 0,
    permits: [],
    entries: [],
  };
}
