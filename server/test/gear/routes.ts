import type { TripRoute } from "../trips/tripRoutes";

export const ROUTES: TripRoute[] = [
  { route: "GET /trips/:tripId/gear", member: 200, organizer: 200 },
  {
    route: "POST /trips/:tripId/gear",
    member: 201,
    organizer: 201,
    getBody: () => ({
      name: "Rope",
      category: "Climbing",
      quantity: 2,
      weightGrams: 3500,
      note: "60 m",
    }),
  },
  {
    route: "POST /trips/:tripId/gear/batch",
    member: 201,
    organizer: 201,
    getBody: () => ({ items: [{ name: "Rope" }, { name: "Helmet" }] }),
  },
  {
    route: "POST /trips/:tripId/gear/batch-claim",
    member: 204,
    organizer: 204,
    getBody: ({ item }) => ({
      claimedAt: "2027-06-01T10:00:00Z",
      items: [{ id: item.id, expectedAssigneeId: null, expectedQuantity: item.quantity }],
    }),
  },
  {
    route: "POST /trips/:tripId/gear/batch-delete",
    member: 403,
    organizer: 204,
    getBody: ({ item }) => ({ items: [{ id: item.id }] }),
  },
  {
    route: "PATCH /trips/:tripId/gear/:itemId",
    member: 403,
    organizer: 200,
    getBody: () => ({ name: "Gas stove", packed: true }),
  },
  { route: "DELETE /trips/:tripId/gear/:itemId", member: 403, organizer: 204 },
  {
    route: "POST /trips/:tripId/gear/:itemId/claim",
    member: 200,
    organizer: 200,
    getBody: () => ({ claimedAt: "2027-06-01T10:00:00Z" }),
  },
  {
    route: "DELETE /trips/:tripId/gear/:itemId/claim",
    member: 403,
    organizer: 200,
    getParams: ({ claimedItem }) => ({ itemId: claimedItem.id }),
  },
];
