import type { TripScenario } from "../support/tripScenario";
import type { TripRoute } from "../trips/tripRoutes";
import { SAFETY_FIELDS } from "./safetyFields";

async function createRecords({ owner, member, organizer, tripPath }: TripScenario) {
  await owner.put(`${tripPath}/safety/check-out`);
  await Promise.all([owner, member, organizer].map(user => user.put(`${tripPath}/safety/link`)));
  return {};
}

export const ROUTES: TripRoute[] = [
  { route: "PUT /trips/:tripId/safety", member: 204, organizer: 204, getBody: () => SAFETY_FIELDS },
  {
    route: "PUT /trips/:tripId/safety/check-out",
    member: 204,
    organizer: 204,
    getBody: () => ({ checkedOutAt: "2099-08-04T20:00:00Z", timeZone: "America/Boise" }),
  },
  { route: "DELETE /trips/:tripId/safety/check-out", member: 204, organizer: 204, createRecords },
  { route: "GET /trips/:tripId/safety/link", member: 200, organizer: 200, createRecords },
  { route: "PUT /trips/:tripId/safety/link", member: 200, organizer: 200 },
  { route: "DELETE /trips/:tripId/safety/link", member: 204, organizer: 204, createRecords },
];
