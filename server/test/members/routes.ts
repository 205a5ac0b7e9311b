import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "DELETE /trips/:tripId/members/:userId", member: 403, organizer: 204 },
  {
    route: "PUT /trips/:tripId/organizer",
    member: 403,
    organizer: 204,
    getBody: ({ owner }) => ({ userId: owner.id }),
  },
];
