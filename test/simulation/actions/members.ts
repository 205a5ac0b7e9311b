import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { isGuest, RSVPS } from "@trailmuster/contract/members";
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
      patch: pickItem(
        [
          { rsvp: "maybe" },
          { rsvp: "going" },
          { foodNeeds: text },
          { paysOwnWay: true },
          { displayName: text },
        ],
        choice,
      ),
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
    async run(api, { view, choice }, inviteeApi) {
      const { code } = await api.request({
        method: "POST",
        url: `/trips/${view.trip.id}/invites`,
        data: { guestId: pickItem([null, ...view.actor.guestIds], choice) },
      });
      await inviteeApi.request({ method: "POST", url: `/invites/${code}/accept` });
    },
  },
  {
    weight: 9,
    async run(api, { view, choice }, holderApi) {
      const method = view.actor.role === "organizer" ? "PUT" : "GET";
      const { token } = await api.request({ method, url: `/trips/${view.trip.id}/link` });
      const data = { rsvp: pickItem(RSVPS, choice) };
      await holderApi.request({ method: "POST", url: `/links/${token}/join`, data });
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
