import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  {
    route: "POST /trips/:tripId/messages/:messageId/report",
    member: 204,
    organizer: 204,
    getBody: () => ({ reason: "Spam" }),
  },
];
