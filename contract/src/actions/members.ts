import * as z from "zod";
import { defineAction } from "./definition";

export const memberActions = [
  defineAction({
    type: "member.joined",
    fields: { memberId: z.string() },
    describe: (_action, { actorName }) => `${actorName} joined`,
    listAffectedIds: () => [],
    isQuietLine: true,
  }),

  defineAction({
    type: "member.left",
    fields: { memberId: z.string() },
    describe: (_action, { actorName }) => `${actorName} left`,
    listAffectedIds: () => [],
    isQuietLine: true,
  }),

  defineAction({
    type: "member.removed",
    fields: { memberId: z.string() },
    describe: ({ memberId }, { actorName, getName }) => `${actorName} removed ${getName(memberId)}`,
    listAffectedIds: ({ memberId }) => [memberId],
    isQuietLine: true,
  }),

  defineAction({
    type: "organizer.changed",
    fields: { memberId: z.string() },
    describe: ({ memberId }, { actorName, getName }) =>
      `${actorName} made ${getName(memberId)} the organizer`,
    listAffectedIds: ({ memberId }) => [memberId],
    isQuietLine: true,
  }),
];
