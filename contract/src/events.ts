import * as z from "zod";
import { gearItemSchema } from "./gear";
import { inviteSummarySchema } from "./invites";
import { lotteryEntrySchema } from "./lotteryEntries";
import { memberSchema } from "./members";
import { messageSchema } from "./messages";
import { stampSchema } from "./primitives";
import { tripPermitSchema } from "./tripPermits";
import { tripSchema } from "./trips";

/** `previous` is the stamp that the reader held before this event. A higher one reveals a gap. */
const stamps = { stamp: stampSchema, previous: stampSchema };

export const tripEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("trip.changed"), trip: tripSchema, ...stamps }),
  z.object({ type: z.literal("member.changed"), member: memberSchema, ...stamps }),
  z.object({ type: z.literal("invite.changed"), invite: inviteSummarySchema, ...stamps }),
  z.object({ type: z.literal("gear.changed"), item: gearItemSchema, ...stamps }),
  z.object({ type: z.literal("message.new"), message: messageSchema, ...stamps }),
  z.object({ type: z.literal("message.deleted"), message: messageSchema, ...stamps }),
  z.object({ type: z.literal("permit.changed"), permit: tripPermitSchema, ...stamps }),
  z.object({ type: z.literal("entry.changed"), entry: lotteryEntrySchema, ...stamps }),
]);
export type TripEvent = z.infer<typeof tripEventSchema>;

export const tripChangesQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, "since must be a stamp.")
    .transform(Number)
    .optional(),
});

export const tripChangesSchema = z.object({
  events: z.array(tripEventSchema),
  /** The `since` of the next request. */
  stamp: stampSchema,
  more: z.boolean(),
});
export type TripChanges = z.infer<typeof tripChangesSchema>;
