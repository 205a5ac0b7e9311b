import { UNLINKED_PERMIT_ID } from "../support/tripScenario";
import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  {
    route: "PUT /trips/:tripId/permits/:permitId",
    member: 204,
    organizer: 204,
    getParams: () => ({ permitId: UNLINKED_PERMIT_ID }),
  },
  { route: "DELETE /trips/:tripId/permits/:permitId", member: 403, organizer: 204 },
  { route: "GET /trips/:tripId/entries", member: 200, organizer: 200 },
  {
    route: "PUT /trips/:tripId/permits/:permitId/entry",
    member: 200,
    organizer: 200,
    getBody: () => ({ status: "won", note: "August 1", acceptBy: "2099-04-01" }),
  },
  { route: "DELETE /trips/:tripId/permits/:permitId/entry", member: 204, organizer: 204 },
];
