import icon from "@iconify-icons/mdi/pin-outline";
import * as z from "zod";
import { defineTripChange } from "../changeDefinition";
import type { Collection } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";

export const collection: Collection<"pinnedMessages"> = {
  name: "pinnedMessages",
  getKey: pin => pin.tripId,
  getSortKey: pin => pin.tripId,
};

export function removePin(snapshot: TripSnapshot, messageId: string): TripSnapshot {
  const pinnedMessages = snapshot.pinnedMessages.filter(pin => pin.message?.id !== messageId);
  return { ...snapshot, pinnedMessages };
}

export const changes = [
  defineTripChange({
    type: "message.pin",
    fields: { messageId: z.string(), isPinned: z.boolean() },
    icon,
    lane: "chat",
    buildRequest: ({ tripId, messageId, isPinned }) => ({
      method: isPinned ? "PUT" : "DELETE",
      url: `/trips/${tripId}/messages/${messageId}/pin`,
    }),
    apply(snapshot, { tripId, messageId, isPinned }) {
      if (!isPinned) return removePin(snapshot, messageId);
      const target = snapshot.messages.find(message => message.id === messageId);
      if (!target || target.state === "deleted") return snapshot;
      const message = { id: messageId, senderId: target.senderId, text: target.text };
      return { ...snapshot, pinnedMessages: [{ tripId, message, deleted: false }] };
    },
    getSubjectIds: ({ messageId }) => [messageId],
    describe: ({ isPinned }) => (isPinned ? "Pin a message" : "Unpin a message"),
    listTypedText: () => [],
  }),
];
