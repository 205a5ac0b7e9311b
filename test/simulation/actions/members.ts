import { pickMemberId } from "../support/actionInput";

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
