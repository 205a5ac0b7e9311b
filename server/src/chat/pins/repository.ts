import type { PinnedMessage } from "@trailmuster/contract/messages";
import { eq } from "drizzle-orm";
import type { LockedTrip } from "../../tripCore/tripTransaction";
import { pinnedMessages } from "./models";

export async function findPinnedMessageId({ tx, tripId }: LockedTrip): Promise<string | undefined> {
  const [row] = await tx.select().from(pinnedMessages).where(eq(pinnedMessages.tripId, tripId));
  return row?.message?.id;
}

export async function savePinnedMessage(
  trip: LockedTrip,
  message: PinnedMessage["message"],
): Promise<void> {
  const fields = { message, stamp: trip.takeStamp() };
  await trip.tx
    .insert(pinnedMessages)
    .values({ tripId: trip.tripId, ...fields })
    .onConflictDoUpdate({ target: pinnedMessages.tripId, set: fields });
}
