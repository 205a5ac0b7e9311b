import type { TestUser } from "../support/testServer";
import { LINKED_PERMIT_ID, type TripScenario, UNLINKED_PERMIT_ID } from "../support/tripScenario";

export interface TripRoute {
  route: string;
  /** Expected statuses. Neither the member nor the organizer owns the scenario's records. */
  member: number;
  organizer: number;
  getBody?(scenario: TripScenario): object;
  getParams?(scenario: TripScenario): Record<string, string>;
}

/** Every route under `/trips/:tripId`, with a valid request for it. */
export const TRIP_ROUTES: TripRoute[] = [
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
  { route: "GET /trips/:tripId/changes", member: 200, organizer: 200 },
  { route: "GET /trips/:tripId/calendar.ics", member: 200, organizer: 200 },
  { route: "DELETE /trips/:tripId/members/:userId", member: 403, organizer: 204 },
  {
    route: "PUT /trips/:tripId/organizer",
    member: 403,
    organizer: 204,
    getBody: ({ owner }) => ({ userId: owner.id }),
  },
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
  { route: "DELETE /trips/:tripId/invites/:inviteId", member: 403, organizer: 204 },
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
  { route: "GET /trips/:tripId/messages", member: 200, organizer: 200 },
  {
    route: "POST /trips/:tripId/messages",
    member: 201,
    organizer: 201,
    getBody: () => ({ text: "On my way", writtenAt: "2027-06-01T10:00:00Z" }),
  },
  { route: "DELETE /trips/:tripId/messages/:messageId", member: 403, organizer: 403 },
  {
    route: "POST /trips/:tripId/messages/:messageId/report",
    member: 204,
    organizer: 204,
    getBody: () => ({ reason: "Spam" }),
  },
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

export const TRIP_WRITE_ROUTES = TRIP_ROUTES.filter(({ route }) => !route.startsWith("GET"));

/** Returns a user of `scenario` for whom the route succeeds. */
export function getAllowedUser(tripRoute: TripRoute, scenario: TripScenario) {
  const needsOrganizer = tripRoute.member === 403 && tripRoute.organizer !== 403;
  return needsOrganizer ? scenario.organizer : scenario.owner;
}

export function sendTripRequest(
  user: Pick<TestUser, "sendRequest">,
  { route, getBody, getParams }: TripRoute,
  scenario: TripScenario,
  overrides: { params?: Record<string, string>; body?: unknown; headers?: object } = {},
) {
  const [method = "", pattern = ""] = route.split(" ");
  const params = {
    tripId: scenario.trip.id,
    userId: scenario.owner.id,
    inviteId: scenario.invite.id,
    itemId: scenario.item.id,
    messageId: scenario.message.id,
    permitId: LINKED_PERMIT_ID,
    ...getParams?.(scenario),
    ...overrides.params,
  };
  const path = pattern.replace(/:(\w+)/g, (_match, name) => params[name]);
  return user.sendRequest(method, path, overrides.body ?? getBody?.(scenario), overrides.headers);
}
