import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "PUT /trips/:tripId/seen", member: 204, organizer: 204, getBody: () => ({ stamp: 1 }) },
];
