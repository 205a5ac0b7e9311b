import { randomUUID } from "node:crypto";

const sendAction = {
  type: "message.send",
  build: ({ text, now }) => ({ messageId: randomUUID(), text, writtenAt: now }),
};

export const changeActions = [
  sendAction,
  sendAction,
  sendAction,
  {
    type: "message.delete",
    build: ({ view }) => view.messages.at(-1) && { messageId: view.messages.at(-1).id },
  },
  {
    type: "message.send",
    build: input => ({
      ...sendAction.build(input),
      replyToId: input.view.messages.at(-1)?.id,
      mentionIds: input.view.members.map(({ id }) => id),
    }),
  },
  {
    type: "message.react",
    build({ view }) {
      const message = view.messages.at(-1);
      return (
        message && { messageId: message.id, reaction: "heart", isAdded: !message.reactions.heart }
      );
    },
  },
  {
    type: "message.pin",
    build({ view }) {
      const messageId = view.messages.at(-1)?.id;
      return messageId && { messageId, isPinned: view.pinnedMessages[0]?.message.id !== messageId };
    },
  },
];
