import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/calendar.ics", member: 200, organizer: 200 },
];
