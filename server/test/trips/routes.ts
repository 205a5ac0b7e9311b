import type { TripRoute } from "./tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId", member: 200, organizer: 200 },
  {
    route: "PATCH /trips/:tripId",
    member: 403,
    organizer: 200,
    getBody: () => ({
      name: "Granite Pass",
      type: "climbing",
      startDate: "2099-09-01",
      endDate: "2099-09-02",
      locationText: "Road's End",
      lat: 36.79,
      lon: -118.58,
      notes: "Bring helmets.",
    }),
  },
  { route: "DELETE /trips/:tripId", member: 403, organizer: 204 },
];
