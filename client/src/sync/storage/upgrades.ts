// What format version 1 stored in another shape or under another key.
import { gearItemSchema } from "@trailmuster/contract/gear";
import { inviteSummarySchema } from "@trailmuster/contract/invites";
import { lotteryEntrySchema } from "@trailmuster/contract/lotteryEntries";
import { memberSchema } from "@trailmuster/contract/members";
import { messageSchema } from "@trailmuster/contract/messages";
import { stampSchema } from "@trailmuster/contract/primitives";
import { tripPermitSchema } from "@trailmuster/contract/tripPermits";
import { tripSchema } from "@trailmuster/contract/trips";
import * as z from "zod";
import type { KeyValueStorage } from "@/core/device";
import { buildEmptySnapshot, type TripSnapshot } from "../trips/snapshot";
import { encodeValue, KEYS, parseJson, selectIds } from "./format";
import { getUserPrefix } from "./userStorage";

const VERSION_1_ALERTS_PREFIX = "alerts/v1/";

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

/** Moves the signed-in user's alert values under their prefix, and removes anyone else's. */
export async function moveVersion1AlertValues(
  device: KeyValueStorage,
  userId: string | undefined,
): Promise<void> {
  for (const path of selectIds(await device.getAllKeys(), VERSION_1_ALERTS_PREFIX)) {
    const [ownerId, name] = path.split("/");
    const text = await device.getItem(VERSION_1_ALERTS_PREFIX + path);
    if (text && userId && ownerId === userId) {
      await device.setItem(
        getUserPrefix(userId) + KEYS.alerts + name,
        encodeValue(parseJson(text)),
      );
    }
    await device.removeItem(VERSION_1_ALERTS_PREFIX + path);
  }
}
