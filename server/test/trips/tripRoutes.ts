import type { TestServer, TestUser } from "../support/testServer";
import { createTripScenario, LINKED_PERMIT_ID, type TripScenario } from "../support/tripScenario";

export interface TripRoute {
  route: string;
  /** Expected statuses. Neither the member nor the organizer owns the scenario's records. */
  member: number;
  organizer: number;
  /** Adds the records that the route needs, as `owner`, and returns their path parameters. */
  createRecords?(scenario: TripScenario): Promise<Record<string, string>>;
  getBody?(scenario: TripScenario): object;
  getParams?(scenario: TripScenario): Record<string, string>;
  /** For a route that takes a file's bytes, and creates the record that its path names. */
  upload?: { name: string; bytes: Buffer };
}

/** Every route under `/trips/:tripId`, with a valid request. Each domain lists its own. */
export const TRIP_ROUTES: TripRoute[] = Object.values(
  import.meta.glob("../*/routes.ts", { eager: true, import: "ROUTES" }),
).flat();

/** A scenario with the records that `tripRoutes` need. */
export async function createRouteScenario(server: TestServer, tripRoutes = TRIP_ROUTES) {
  const scenario = { ...(await createTripScenario(server)), params: {} };
  for (const createRecords of new Set(tripRoutes.map(route => route.createRecords))) {
    Object.assign(scenario.params, await createRecords?.(scenario));
  }
  return scenario;
}

export const TRIP_WRITE_ROUTES = TRIP_ROUTES.filter(({ route }) => !route.startsWith("GET"));

/** Returns a user of `scenario` for whom the route succeeds. */
export function getAllowedUser(tripRoute: TripRoute, scenario: TripScenario) {
  const needsOrganizer = tripRoute.member === 403 && tripRoute.organizer !== 403;
  return needsOrganizer ? scenario.organizer : scenario.owner;
}

export function sendTripRequest(
  user: Pick<TestUser, "sendRequest">,
  { route, getBody, getParams, upload }: TripRoute,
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
    ...scenario.params,
    ...getParams?.(scenario),
    ...overrides.params,
  };
  const path = pattern.replace(/:(\w+)/g, (_match, name) => params[name]);
  if (upload) {
    const headers = { "content-type": "application/octet-stream", ...overrides.headers };
    return user.sendRequest(method, `${path}?name=${upload.name}`, upload.bytes, headers);
  }
  return user.sendRequest(method, path, overrides.body ?? getBody?.(scenario), overrides.headers);
}
