import { randomUUID } from "node:crypto";
import type { TripRoute } from "../trips/tripRoutes";
import { addGuest } from "./guests";

const createGuest: TripRoute["createRecords"] = async ({ owner, trip }) => ({
  guestId: await addGuest(owner, trip.id),
});
const guestRoute = {
  member: 403,
  organizer: 204,
  createRecords: createGuest,
  getParams: ({ params }) => ({ memberId: params.guestId }),
};

export const ROUTES: TripRoute[] = [
  {
    route: "POST /trips/:tripId/guests",
    member: 204,
    organizer: 204,
    createRecords: async () => ({ newGuestId: randomUUID() }),
    getBody: ({ params }) => ({ id: params.newGuestId, displayName: "Kit", paysOwnWay: true }),
  },
  {
    route: "PATCH /trips/:tripId/members/:memberId",
    ...guestRoute,
    getBody: () => ({ rsvp: "maybe", displayName: "Kit", paysOwnWay: true }),
  },
  { route: "DELETE /trips/:tripId/guests/:memberId", ...guestRoute },
  { route: "DELETE /trips/:tripId/members/:userId", member: 403, organizer: 204 },
  {
    route: "PUT /trips/:tripId/organizer",
    member: 403,
    organizer: 204,
    getBody: ({ owner }) => ({ userId: owner.id }),
  },
];
