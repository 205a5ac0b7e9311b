import reactionIcon from "@iconify-icons/mdi/emoticon-outline";
import icon from "@iconify-icons/mdi/message-outline";
import {
  applyReaction,
  BLANK_CONTENT,
  buildQuote,
  type Message,
  reactionSchema,
} from "@trailmuster/contract/messages";
import * as z from "zod";
import { defineTripChange } from "../changeDefinition";
import type { Collection } from "../trips/collections";
import { removePin } from "./pinnedMessages";

export const collection: Collection<"messages"> = {
  name: "messages",
  getKey: message => message.id,
  getSortKey: message => message.sentAt,
};

export const changes = [
  defineTripChange({
    type: "message.send",
    fields: {
      messageId: z.string(),
      text: z.string(),
      writtenAt: z.string(),
      replyToId: z.string().optional(),
      mentionIds: z.array(z.string()).optional(),
      mentionsEveryone: z.boolean().optional(),
    },
    icon,
    lane: "chat",
    socketFrameType: "message.send",
    buildRequest: ({
      tripId,
      messageId: id,
      text,
      writtenAt,
      replyToId,
      mentionIds,
      mentionsEveryone,
    }) => ({
      method: "POST",
      url: `/trips/${tripId}/messages`,
      data: { id, text, writtenAt, replyToId, mentionIds, mentionsEveryone },
    }),
    apply(snapshot, change, { actor, isAccepted }) {
      if (snapshot.messages.some(({ id }) => id === change.messageId)) return snapshot;
      const quoted =
        change.replyToId && snapshot.messages.find(({ id }) => id === change.replyToId);
      const message: Message = {
        id: change.messageId,
        tripId: change.tripId,
        senderId: actor.memberId,
        text: change.text,
        sentAt: change.writtenAt,
        writtenAt: change.writtenAt,
        state: isAccepted ? "sent" : "queued",
        replyToId: change.replyToId ?? null,
        quote: quoted ? buildQuote(quoted) : null,
        mentionIds: change.mentionIds ?? [],
        mentionsEveryone: change.mentionsEveryone ?? false,
        reactions: {},
      };
      return { ...snapshot, messages: [...snapshot.messages, message] };
    },
    getSubjectIds: ({ messageId }) => [messageId],
    getCreatedIds: ({ messageId }) => [messageId],
    getRequiredIds: ({ mentionIds = [] }) => mentionIds,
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
      ...removePin(snapshot, messageId),
      messages: snapshot.messages.map((message): Message => {
        if (message.id === messageId) return { ...message, ...BLANK_CONTENT, state: "deleted" };
        return message.replyToId === messageId ? { ...message, quote: null } : message;
      }),
    }),
    getSubjectIds: ({ messageId }) => [messageId],
    describe: () => "Delete a message",
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "message.react",
    fields: { messageId: z.string(), reaction: reactionSchema, isAdded: z.boolean() },
    icon: reactionIcon,
    lane: "chat",
    buildRequest: ({ tripId, messageId, reaction, isAdded }) => ({
      method: isAdded ? "PUT" : "DELETE",
      url: `/trips/${tripId}/messages/${messageId}/reactions/${reaction}`,
    }),
    apply(snapshot, { messageId, reaction, isAdded }, { actor: { memberId } }) {
      const messages = snapshot.messages.map(message => {
        if (message.id !== messageId || message.state === "deleted") return message;
        const reactions = applyReaction(message.reactions, { reaction, memberId, isAdded });
        return { ...message, reactions };
      });
      return { ...snapshot, messages };
    },
    getSubjectIds: ({ messageId }) => [messageId],
    describe: ({ isAdded }) => (isAdded ? "React to a message" : "Remove your reaction"),
    listTypedText: () => [],
  }),
];
