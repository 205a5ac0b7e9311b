import icon from "@iconify-icons/mdi/message-outline";
import * as z from "zod";
import { defineTripChange } from "../changeDefinition";
import type { Collection } from "../trips/collections";

export const collection: Collection<"messages"> = {
  name: "messages",
  getKey: message => message.id,
  getSortKey: message => message.sentAt,
};

export const changes = [
  defineTripChange({
    type: "message.send",
    fields: { messageId: z.string(), text: z.string(), writtenAt: z.string() },
    icon,
    lane: "chat",
    socketFrameType: "message.send",
    buildRequest: ({ tripId, messageId: id, text, writtenAt }) => ({
      method: "POST",
      url: `/trips/${tripId}/messages`,
      data: { id, text, writtenAt },
    }),
    apply(snapshot, { tripId, messageId: id, text, writtenAt }, { actor, isAccepted }) {
      if (snapshot.messages.some(message => message.id === id)) return snapshot;
      const fields = { id, tripId, senderId: actor.memberId, text, sentAt: writtenAt, writtenAt };
      const state = isAccepted ? "sent" : "queued";
      return { ...snapshot, messages: [...snapshot.messages, { ...fields, state }] };
    },
    getSubjectIds: ({ messageId }) => [messageId],
    describe: () => "Send a message",
    listTypedText: ({ text }) => [text],
  }),

  defineTripChange({
    type: "message.delete",
    fields: { messageId: z.string() },
    icon,
    lane: "chat",
    buildRequest: ({ tripId, messageId }) => ({
      method: "DELETE",
      url: `/trips/${tripId}/messages/${messageId}`,
    }),
    apply: (snapshot, { messageId }) => ({
      ...snapshot,
      messages: snapshot.messages.map(message =>
        message.id === messageId ? { ...message, text: "", state: "deleted" } : message,
      ),
    }),
    getSubjectIds: ({ messageId }) => [messageId],
    describe: () => "Delete a message",
    listTypedText: () => [],
  }),
];
