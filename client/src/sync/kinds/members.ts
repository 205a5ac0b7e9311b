import icon from "@iconify-icons/mdi/account-outline";
import {
  applyMemberPatch,
  assertManagesGuest,
  buildGuest,
  DEPARTED_FIELDS,
} from "@trailmuster/contract/memberRules";
import {
  MEMBER_DETAIL_FIELDS,
  memberPatchSchema,
  newGuestSchema,
} from "@trailmuster/contract/members";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord, updateRecord } from "../trips/collections";

export const collection: Collection<"members"> = {
  name: "members",
  getKey: member => member.id,
  getSortKey: member => `${member.joinedAt}/${member.id}`,
};

const memberSubject = {
  icon,
  getSubjectIds: ({ memberId }) => [memberId],
  getSubjectName: ({ memberId }, { view }) =>
    view?.members.find(({ id }) => id === memberId)?.displayName,
} satisfies Partial<ChangeDefinition<{ memberId: string }>>;

export const changes = [
  defineTripChange({
    type: "guest.add",
    fields: { guest: newGuestSchema },
    icon,
    buildRequest: ({ tripId, guest }) => ({
      method: "POST",
      url: `/trips/${tripId}/guests`,
      data: guest,
    }),
    apply(snapshot, { tripId, guest }, { actor, changedAt }) {
      if (snapshot.members.some(({ id }) => id === guest.id)) return snapshot;
      const member = buildGuest({ ...guest, tripId, hostId: actor.memberId, joinedAt: changedAt });
      return putRecord(snapshot, collection, member);
    },
    getSubjectIds: ({ guest }) => [guest.id],
    getCreatedIds: ({ guest }) => [guest.id],
    describe: ({ guest }) => `Add ${guest.displayName} as a guest`,
    listTypedText: ({ guest }) => [guest.displayName],
  }),

  defineTripChange({
    type: "member.edit",
    fields: { memberId: z.string(), patch: memberPatchSchema },
    ...memberSubject,
    buildRequest: ({ tripId, memberId, patch }) => ({
      method: "PATCH",
      url: `/trips/${tripId}/members/${memberId}`,
      data: patch,
    }),
    apply: (snapshot, { memberId, patch }, { actor }) =>
      updateRecord(snapshot, collection, memberId, member =>
        applyMemberPatch(actor, member, patch),
      ),
    describe: ({ patch: { rsvp } }, name) =>
      rsvp === undefined ? `Edit the details of ${name}` : `Mark ${name} as ${rsvp}`,
    listTypedText: ({ patch }) => [
      patch.displayName,
      ...MEMBER_DETAIL_FIELDS.map(field => patch[field]),
    ],
  }),

  defineTripChange({
    type: "guest.remove",
    fields: { memberId: z.string() },
    ...memberSubject,
    buildRequest: ({ tripId, memberId }) => ({
      method: "DELETE",
      url: `/trips/${tripId}/guests/${memberId}`,
    }),
    apply: (snapshot, { memberId }, { actor }) =>
      updateRecord(snapshot, collection, memberId, member => {
        assertManagesGuest(actor, member);
        return { ...member, ...DEPARTED_FIELDS, hasDeparted: true };
      }),
    describe: (_change, name) => `Remove ${name}`,
    listTypedText: () => [],
  }),
];
