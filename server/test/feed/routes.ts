import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/snapshot", member: 200, organizer: 200 },
  { route: "GET /trips/:tripId/changes", member: 200, organizer: 200 },
  { route: "GET /trips/:tripId/activity", member: 200, organizer: 200 },
];
