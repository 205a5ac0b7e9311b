import { randomUUID } from "node:crypto";
import type { TripScenario } from "../support/tripScenario";
import type { TripRoute } from "../trips/tripRoutes";

const RANGE = { startDate: "2099-07-06", endDate: "2099-07-11" };

async function createRecords({ owner, tripPath }: TripScenario) {
  const optionId = randomUUID();
  await owner.post(`${tripPath}/date-options`, { id: optionId, ...RANGE });
  return { optionId };
}

export const ROUTES: TripRoute[] = [
  { route: "POST /trips/:tripId/date-options", member: 204, organizer: 204, getBody: () => RANGE },
  {
    route: "PATCH /trips/:tripId/date-options/:optionId",
    member: 403,
    organizer: 204,
    createRecords,
    getBody: () => ({ startDate: "2099-07-07", endDate: "2099-07-12" }),
  },
  {
    route: "PUT /trips/:tripId/date-options/:optionId/vote",
    member: 204,
    organizer: 204,
    createRecords,
    getBody: () => ({ answer: "ifNeeded" }),
  },
  {
    route: "DELETE /trips/:tripId/date-options/:optionId",
    member: 403,
    organizer: 204,
    createRecords,
  },
];
