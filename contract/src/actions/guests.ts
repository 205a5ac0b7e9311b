import * as z from "zod";
import { defineAction } from "./definition";

/** `memberId` is the guest. */
const guestFields = { memberId: z.string(), hostId: z.string() };

export const guestActions = [
  defineAction({
    type: "guest.added",
    fields: guestFields,
    isQuietLine: true,
    describe: ({ memberId }, { actorName, getName }) =>
      `${actorName} added ${getName(memberId)} as a guest`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "guest.renamed",
    fields: guestFields,
    describe: ({ memberId }, { actorName, getName }) =>
      `${actorName} changed a guest's name to ${getName(memberId)}`,
    listAffectedIds: ({ hostId }) => [hostId],
  }),

  defineAction({
    type: "guest.settlementChanged",
    fields: { ...guestFields, paysOwnWay: z.boolean() },
    describe: ({ memberId, paysOwnWay }, { actorName, getName }) =>
      paysOwnWay
        ? `${actorName} set ${getName(memberId)} to pay their own way`
        : `${actorName} took on the costs for ${getName(memberId)}`,
    listAffectedIds: ({ hostId }) => [hostId],
  }),

  defineAction({
    type: "guest.removed",
    fields: guestFields,
    isQuietLine: true,
    describe: ({ memberId }, { actorName, getName }) => `${actorName} removed ${getName(memberId)}`,
    listAffectedIds: ({ hostId }) => [hostId],
  }),

  defineAction({
    type: "guest.leftWithHost",
    fields: guestFields,
    isQuietLine: true,
    describe: ({ memberId, hostId }, { getName }) =>
      `${getName(memberId)} left with ${getName(hostId)}`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "guest.hostChanged",
    fields: guestFields,
    describe: ({ memberId, hostId }, { getName }) =>
      `The host of ${getName(memberId)} is now ${getName(hostId)}`,
    listAffectedIds: ({ hostId }) => [hostId],
  }),

  defineAction({
    type: "guest.takenOver",
    fields: guestFields,
    isQuietLine: true,
    describe: (_action, { actorName }) => `${actorName} joined, no longer as a guest`,
    listAffectedIds: ({ hostId }) => [hostId],
  }),
];
