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
];
