// What format version 1 stored in another shape.
import { gearItemSchema } from "@trailmuster/contract/gear";
import { inviteSummarySchema } from "@trailmuster/contract/invites";
import { lotteryEntrySchema } from "@trailmuster/contract/lotteryEntries";
import { memberSchema } from "@trailmuster/contract/members";
import { messageSchema } from "@trailmuster/contract/messages";
import { stampSchema } from "@trailmuster/contract/primitives";
import { tripPermitSchema } from "@trailmuster/contract/tripPermits";
import { tripSchema } from "@trailmuster/contract/trips";
import * as z from "zod";
import { buildEmptySnapshot, type TripSnapshot } from "../trips/snapshot";
/** A whole trip in one value, whose records name people by user id. */
export const version1TripSchema = z
  .object({
    stamp: stampSchema,
    trip: tripSchema,
    members: z.array(memberSchema),
    invites: z.array(inviteSummarySchema),
    gear: z.array(gearItemSchema),
    messages: z.array(messageSchema),
    hasOlderMessages: z.boolean(),
    permits: z.array(tripPermitSchema),
    entries: z.array(lotteryEntrySchema),
  })
  .transform(
    ({ hasOlderMessages, members, ...fields }): TripSnapshot => ({
      ...buildEmptySnapshot(fields.trip),
      ...fields,
      members: members.map(member => ({ ...member, id: member.userId ?? member.id })),
      hasOlder: { messages: hasOlderMessages },
    }),
  );
