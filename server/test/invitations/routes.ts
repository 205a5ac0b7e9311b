import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/earlier-crews", member: 200, organizer: 200 },
  {
    route: "POST /trips/:tripId/invitations",
    member: 204,
    organizer: 204,
    getBody: ({ owner }) => ({ userIds: [owner.id] }),
  },
];
