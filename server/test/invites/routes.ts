import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/invites", member: 200, organizer: 200 },
  {
    route: "POST /trips/:tripId/invites",
    member: 201,
    organizer: 201,
    getBody: () => ({ label: "Ana" }),
  },
  {
    route: "POST /trips/:tripId/invites/batch",
    member: 201,
    organizer: 201,
    getBody: () => ({ labels: ["Ana", "Leo"] }),
  },
  { route: "POST /trips/:tripId/invites/:inviteId/resend", member: 403, organizer: 201 },
  { route: "DELETE /trips/:tripId/invites/:inviteId", member: 403, organizer: 204 },
];
