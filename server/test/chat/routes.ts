import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/messages", member: 200, organizer: 200 },
  {
    route: "POST /trips/:tripId/messages",
    member: 201,
    organizer: 201,
    getBody: () => ({ text: "On my way", writtenAt: "2027-06-01T10:00:00Z" }),
  },
  { route: "DELETE /trips/:tripId/messages/:messageId", member: 403, organizer: 403 },
  ...["PUT", "DELETE"].flatMap(method => [
    { route: `${method} /trips/:tripId/messages/:messageId/pin`, member: 204, organizer: 204 },
    {
      route: `${method} /trips/:tripId/messages/:messageId/reactions/:reaction`,
      member: 204,
      organizer: 204,
      getParams: () => ({ reaction: "heart" }),
    },
  ]),
];
