import type { TripRoute } from "../trips/tripRoutes";

const createRecords: TripRoute["createRecords"] = async ({ organizer, tripPath }) => {
  await organizer.put(`${tripPath}/link`);
  return {};
};

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/link", member: 200, organizer: 200, createRecords },
  { route: "PUT /trips/:tripId/link", member: 403, organizer: 200, createRecords },
  { route: "DELETE /trips/:tripId/link", member: 403, organizer: 204, createRecords },
];
