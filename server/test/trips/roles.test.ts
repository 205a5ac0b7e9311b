import { beforeAll, describe, expect, test } from "vitest";
import { buildApp } from "../../src/app";
import { createInvite, createTrip, joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { openSocket } from "../support/socketClient";
import { createTripScenario, fetchSnapshot, type TripScenario } from "../support/tripScenario";
import { createRouteScenario, sendTripRequest, TRIP_ROUTES } from "./tripRoutes";

const server = useSharedServer();

async function createOutsiders({ organizer, trip, tripPath }: TripScenario) {
  const [stranger, invited, declined, left, removed] = await Promise.all(
    ["Stranger", "Invited", "Declined", "Left", "Removed"].map(name => server.createUser(name)),
  );
  await invited.get(`/invites/${(await createInvite(organizer, trip.id)).code}`);
  await postOrFail(declined, `/invites/${(await createInvite(organizer, trip.id)).code}/decline`);
  await joinTrip(organizer, trip.id, left);
  await left.delete(`${tripPath}/members/${left.id}`);
  await joinTrip(organizer, trip.id, removed);
  await organizer.delete(`${tripPath}/members/${removed.id}`);
  return { signedOut: server.signedOut, stranger, invited, declined, left, removed };
}

test("the role table lists every trip route", async () => {
  const routes: string[] = [];
  const app = buildApp(server.context, []);
  app.addHook("onRoute", ({ method, url }) => {
    if (method !== "HEAD" && url.startsWith("/trips/")) routes.push(`${method} ${url}`);
  });
  await app.ready();
  await app.close();

  expect(TRIP_ROUTES.map(({ route }) => route).sort()).toEqual(routes.sort());
});

describe("users who have not joined", () => {
  let scenario: TripScenario;
  let outsiders: Awaited<ReturnType<typeof createOutsiders>>;
  beforeAll(async () => {
    scenario = await createRouteScenario(server);
    outsiders = await createOutsiders(scenario);
  });

  describe.each([
    { role: "signedOut", status: 401, code: "signed_out", closeCode: 4401 },
    { role: "stranger", status: 404, code: "not_a_member", closeCode: 4404 },
    { role: "invited", status: 404, code: "not_a_member", closeCode: 4404 },
    { role: "declined", status: 404, code: "not_a_member", closeCode: 4404 },
    { role: "left", status: 404, code: "not_a_member", closeCode: 4404 },
    { role: "removed", status: 404, code: "not_a_member", closeCode: 4404 },
  ])("$role", ({ role, status, code, closeCode }) => {
    test.each(TRIP_ROUTES)(`$route answers ${status} and changes nothing`, async tripRoute => {
      const snapshot = await fetchSnapshot(scenario.organizer, scenario.trip.id);

      const response = await sendTripRequest(outsiders[role], tripRoute, scenario);

      expect(response).toMatchObject({ status, body: { code } });
      expect(await fetchSnapshot(scenario.organizer, scenario.trip.id)).toEqual(snapshot);
    });

    test(`the socket closes with ${closeCode} before any frame`, async () => {
      const client = openSocket(server.url, outsiders[role].token, scenario.trip.id);

      expect(await client.closed).toEqual({ code: closeCode, reason: code });
      expect(client.frames).toEqual([]);
    });
  });
});

describe.each(["member", "organizer"] as const)("%s", role => {
  test.each(TRIP_ROUTES)(`$route answers $${role}`, async tripRoute => {
    const scenario = await createRouteScenario(server, [tripRoute]);

    const response = await sendTripRequest(scenario[role], tripRoute, scenario);

    expect(response.status).toBe(tripRoute[role]);
  });

  test("the socket accepts a message", async () => {
    const scenario = await createTripScenario(server);
    const client = openSocket(server.url, scenario[role].token, scenario.trip.id);
    await client.waitForFrame("ready");

    expect(await client.sendMessage("Hello")).toMatchObject({ type: "ack" });
  });
});

describe("an id from another trip", () => {
  const recordRoutes = TRIP_ROUTES.filter(
    ({ route, upload }) => !upload && /:(?!tripId|permitId)\w+Id/.test(route),
  );

  test.each([...recordRoutes, ...TRIP_ROUTES.filter(({ route }) => route.endsWith("/organizer"))])(
    "$route answers 404, even to the organizer of both trips",
    async tripRoute => {
      const scenario = await createRouteScenario(server, [tripRoute]);
      const { organizer, trip } = scenario;
      const otherTrip = await createTrip(organizer);
      const snapshot = await fetchSnapshot(organizer, trip.id);

      const response = await sendTripRequest(organizer, tripRoute, scenario, {
        params: { tripId: otherTrip.id },
      });

      expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
      expect(await fetchSnapshot(organizer, trip.id)).toEqual(snapshot);
    },
  );

  test("is refused as a new message's id", async () => {
    const { owner, message } = await createTripScenario(server);
    const otherTrip = await createTrip(owner);

    const response = await owner.post(`/trips/${otherTrip.id}/messages`, {
      id: message.id,
      text: "Hi",
    });

    expect(response).toMatchObject({ status: 409, body: { code: "id_conflict" } });
  });

  test("is refused as a paging cursor", async () => {
    const { owner, message } = await createTripScenario(server);
    const otherTrip = await createTrip(owner);

    const response = await owner.get(`/trips/${otherTrip.id}/messages?before=${message.id}`);

    expect(response.status).toBe(404);
  });
});
