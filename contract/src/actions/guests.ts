import * as z from "zod";
import { formatMoney } from "../money";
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
    fields: {
      ...guestFields,
      /** The part of the host's balance that became the new member's own. */
      balance: z.object({ amount: z.int(), currency: z.string() }).optional(),
    },
    isQuietLine: true,
    describe({ hostId, balance }, { actorName, getName }) {
      const sentence = `${actorName} joined, no longer as a guest`;
      if (!balance) return sentence;
      const amountText = formatMoney(Math.abs(balance.amount), balance.currency);
      const noun = balance.amount < 0 ? "costs" : "credit";
      return `${sentence}, and took over ${amountText} of ${noun} from ${getName(hostId)}`;
    },
    listAffectedIds: ({ hostId }) => [hostId],
  }),
];
