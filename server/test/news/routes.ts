import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  {
    route: "PUT /trips/:tripId/notifications",
    member: 204,
    organizer: 204,
    getBody: () => ({ level: "important" }),
  },
];
