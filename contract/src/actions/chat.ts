import { defineAction } from "./definition";

// These rows name no message, so that deleting one rewrites no activity.
export const chatActions = [
  defineAction({
    type: "message.pinned",
    fields: {},
    describe: (_action, { actorName }) => `${actorName} pinned a message`,
    listAffectedIds: () => [],
    isQuietLine: true,
  }),

  defineAction({
    type: "message.unpinned",
    fields: {},
    describe: (_action, { actorName }) => `${actorName} unpinned a message`,
    listAffectedIds: () => [],
    isQuietLine: true,
  }),
];
