import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { isGuest } from "@trailmuster/contract/members";
import { pickItem, pickMemberId } from "../support/actionInput";

export const changeActions = [
  {
    type: "guest.add",
    build: ({ text, choice }) => ({
      guest: { id: randomUUID(), displayName: text, paysOwnWay: choice % 2 === 0 },
    }),
  },
  {
    type: "member.edit",
    build: ({ view: { actor }, text, choice }) => ({
      memberId: pickItem([actor.memberId, ...actor.guestIds], choice),
      patch: pickItem([{ rsvp: "maybe" }, { rsvp: "going" }, { foodNeeds: text }], choice),
    }),
  },
  {
    type: "guest.remove",
    build({ view, choice }) {
      const memberId = pickItem(view.actor.guestIds, choice);
      return memberId && { memberId };
    },
  },
];

export const onlineActions = [
  {
    weight: 9,
    run: (api, input) =>
      api.request({
        method: "DELETE",
        url: `/trips/${input.view.trip.id}/members/${pickMemberId(input)}`,
      }),
  },
  {
    weight: 9,
    run: (api, input) =>
      api.request({
        method: "PUT",
        url: `/trips/${input.view.trip.id}/organizer`,
        data: { userId: pickMemberId(input) },
      }),
  },
  {
    weight: 9,
    async run(api, { view }, inviteeApi) {
      const { code } = await api.request({
        method: "POST",
        url: `/trips/${view.trip.id}/invites`,
        data: {},
      });
      await inviteeApi.request({ method: "POST", url: `/invites/${code}/accept` });
    },
  },
];

export function assertTripInvariants({ members }) {
  const joinedMembers = members.filter(({ status }) => status === "joined");
  for (const { hostId } of joinedMembers.filter(isGuest)) {
    assert(
      joinedMembers.some(({ id, userId }) => id === hostId && userId !== null),
      "A guest has no joined host",
    );
  }
}
