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
];
