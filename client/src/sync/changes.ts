import {
  gearClaimSchema,
  gearFieldsSchema,
  gearPatchSchema,
  gearUnclaimSchema,
} from "@trailmuster/contract/gear";
import { lotteryEntryFieldsSchema } from "@trailmuster/contract/lotteryEntries";
import { profilePatchSchema } from "@trailmuster/contract/profiles";
import { tripFieldsSchema, tripPatchSchema } from "@trailmuster/contract/trips";
import * as z from "zod";

const trip = { tripId: z.string() };
const item = { ...trip, itemId: z.string() };
const message = { ...trip, messageId: z.string() };
const permit = { permitId: z.string() };
const newItemsSchema = z.array(gearFieldsSchema.extend({ id: z.string() }));
const preferencesSchema = profilePatchSchema.pick({ emailAlerts: true, unitSystem: true });

/** A user action that the outbox stores and replays. Its shape is part of the storage format. */
export const changeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("trip.create"), ...trip, fields: tripFieldsSchema }),
  z.object({ type: z.literal("trip.edit"), ...trip, patch: tripPatchSchema }),
  z.object({ type: z.literal("gear.add"), ...trip, items: newItemsSchema }),
  z.object({ type: z.literal("gear.edit"), ...item, patch: gearPatchSchema }),
  z.object({ type: z.literal("gear.claim"), ...item, claim: gearClaimSchema }),
  z.object({ type: z.literal("gear.unclaim"), ...item, unclaim: gearUnclaimSchema }),
  z.object({ type: z.literal("gear.delete"), ...item }),
  z.object({
    type: z.literal("message.send"),
    ...message,
    text: z.string(),
    writtenAt: z.string(),
  }),
  z.object({ type: z.literal("message.delete"), ...message }),
  z.object({ type: z.literal("permit.link"), ...trip, ...permit, permitName: z.string() }),
  z.object({ type: z.literal("permit.unlink"), ...trip, ...permit }),
  z.object({ type: z.literal("entry.save"), ...trip, ...permit, fields: lotteryEntryFieldsSchema }),
  z.object({ type: z.literal("entry.delete"), ...trip, ...permit }),
  z.object({ type: z.literal("watch.add"), ...permit }),
  z.object({ type: z.literal("watch.edit"), ...permit, notify: z.boolean() }),
  z.object({ type: z.literal("watch.remove"), ...permit }),
  z.object({ type: z.literal("preferences.edit"), patch: preferencesSchema }),
]);

export type Change = z.infer<typeof changeSchema>;
export type TripChange = Extract<Change, { tripId: string }>;
export type GearChange = Extract<Change, { type: `gear.${string}` }>;
export type Preferences = z.infer<typeof preferencesSchema>;

export const WATCHLIST_QUEUE_ID = "watchlist";
export const PROFILE_QUEUE_ID = "profile";

/** Changes in one queue are sent one at a time, in order. */
export function getQueueId(change: Change): string {
  if ("tripId" in change) return change.tripId;
  return change.type === "preferences.edit" ? PROFILE_QUEUE_ID : WATCHLIST_QUEUE_ID;
}

/** Returns the ids of the trip, gear items, message, permit or preferences that `change` alters. */
export function getSubjectIds(change: Change): string[] {
  if (change.type === "preferences.edit") return Object.keys(change.patch);
  if (change.type === "gear.add") return change.items.map(({ id }) => id);
  if (change.type === "gear.claim") return [change.claim.split?.id ?? change.itemId];
  if ("itemId" in change) return [change.itemId];
  if ("messageId" in change) return [change.messageId];
  if ("permitId" in change) return [change.permitId];
  return [change.tripId];
}
