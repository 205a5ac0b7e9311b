import * as z from "zod";
import { rsvpSchema } from "../members";
import { defineAction } from "./definition";
import { groupLinkActions } from "./groupLinks";
import { guestActions } from "./guests";

export const memberActions = [
  defineAction({
    type: "member.joined",
    fields: { memberId: z.string(), rsvp: rsvpSchema.optional() },
    describe: ({ rsvp }, { actorName }) =>
      `${actorName} joined${rsvp === "maybe" ? " as a maybe" : ""}`,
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
    type: "member.rsvpChanged",
    fields: { memberId: z.string(), hostId: z.string().nullable(), rsvp: rsvpSchema },
    isQuietLine: true,
    describe({ memberId, hostId, rsvp }, { actorName, getName }) {
      const answer = rsvp === "going" ? "Going" : "Maybe";
      return `${actorName} answered ${answer}${hostId === null ? "" : ` for ${getName(memberId)}`}`;
    },
    listAffectedIds: ({ hostId }) => (hostId === null ? [] : [hostId]),
  }),

  defineAction({
    type: "organizer.changed",
    fields: { memberId: z.string() },
    describe: ({ memberId }, { actorName, getName }) =>
      `${actorName} made ${getName(memberId)} the organizer`,
    listAffectedIds: ({ memberId }) => [memberId],
    isQuietLine: true,
  }),

  ...guestActions,
  ...groupLinkActions,
];
