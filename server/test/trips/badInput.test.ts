import { randomUUID } from "node:crypto";
import { errorBodySchema } from "@trailmuster/contract/errors";
import { tripChangesSchema } from "@trailmuster/contract/events";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createTripScenario, fetchSnapshot, type TripScenario } from "../support/tripScenario";
import {
  createRouteScenario,
  getAllowedUser,
  sendTripRequest,
  TRIP_ROUTES,
  type TripRoute,
} from "./tripRoutes";

const INVALID_BODIES = ['{"name":', "[]", '"text"', "7", '{"__proto__":{"name":"x"}}'];
const INVALID_VALUES = ["a\0b", "\ud800", "x".repeat(2001), 1e300, { nested: true }, [[]]];
const INVALID_IDS = ["not an id!", "%00", "%ff", "1'%20or%20'1'='1", "x".repeat(500)];

const CREATE_TRIP_ROUTE: TripRoute = {
  route: "POST /trips",
  member: 201,
  organizer: 201,
  getBody: () => ({
    ...TRIP_FIELDS,
    id: randomUUID(),
    notes: "",
    locationText: "",
    lat: 1,
    lon: 1,
  }),
};
const ROUTES_WITH_BODY = [CREATE_TRIP_ROUTE, ...TRIP_ROUTES.filter(({ getBody }) => getBody)];

const server = useSharedServer({ environment: { RATE_LIMIT_PER_MINUTE: "100000" } });
let scenario: TripScenario;
let snapshot: unknown;
beforeAll(async () => {
  scenario = await createRouteScenario(server);
  snapshot = await fetchSnapshot(scenario.member, scenario.trip.id);
});

async function expectTripUnchanged() {
  expect(await fetchSnapshot(scenario.member, scenario.trip.id)).toEqual(snapshot);
}

function expectClientError({ status, body }, input: unknown) {
  const description = JSON.stringify(input).slice(0, 200);
  expect(status, description).toBeGreaterThanOrEqual(400);
  expect(status, description).toBeLessThan(500);
  expect(errorBodySchema.safeParse(body).success, description).toBe(true);
}

function sendAsAllowedUser(tripRoute: TripRoute, overrides: object) {
  return sendTripRequest(getAllowedUser(tripRoute, scenario), tripRoute, scenario, overrides);
}

describe("HTTP", () => {
  test.each(ROUTES_WITH_BODY)("$route refuses a body that is no JSON object", async tripRoute => {
    for (const body of INVALID_BODIES) {
      expectClientError(await sendAsAllowedUser(tripRoute, { body }), body);
    }
    await expectTripUnchanged();
  });

  test.each(ROUTES_WITH_BODY)("$route refuses an invalid value in each field", async tripRoute => {
    const validBody = tripRoute.getBody?.(scenario) ?? {};
    for (const field of Object.keys(validBody)) {
      for (const value of INVALID_VALUES) {
        const body = { ...validBody, [field]: value };
        expectClientError(await sendAsAllowedUser(tripRoute, { body }), { [field]: value });
      }
    }
    await expectTripUnchanged();
  });

  test.each(TRIP_ROUTES)("$route refuses a malformed id in each parameter", async tripRoute => {
    for (const [, name] of tripRoute.route.matchAll(/:(\w+)/g)) {
      for (const id of INVALID_IDS) {
        const params = { [name]: id };
        expectClientError(await sendAsAllowedUser(tripRoute, { params }), params);
      }
    }
    await expectTripUnchanged();
  });

  test.each(INVALID_IDS)("malformed invite code %# is refused", async code => {
    expectClientError(await scenario.member.post(`/invites/${code}/accept`), code);
  });

  test.each(["2099-02-30", "1899-12-31", "3000-01-01", "2099-8-1", "2099-08-01T00:00:00Z", ""])(
    "the date %j answers 400",
    async date => {
      const patch = { startDate: date, endDate: date };
      expect((await scenario.organizer.patch(scenario.tripPath, patch)).status).toBe(400);
    },
  );

  test.each([
    "changes?since=-1",
    "changes?since=1.5",
    "changes?since=",
    "changes?since=1&since=2",
    `changes?since=${"9".repeat(30)}`,
    "messages?before=latest",
  ])("the query %s answers 400", async query => {
    expect((await scenario.member.get(`${scenario.tripPath}/${query}`)).status).toBe(400);
  });

  test("a body past the size limit answers 413", async () => {
    const body = { text: "x".repeat(70_000) };
    expect((await scenario.member.post(`${scenario.tripPath}/messages`, body)).status).toBe(413);
  });

  test.each([
    "2027-06-01T10:00:00+23:59",
    "1900-01-01T00:00:00+14:00",
    "2027-06-01T10:00:00.123456789Z",
  ])("the unusual time %s is stored as the instant it names", async time => {
    const { member, trip, tripPath, item } = await createTripScenario(server);

    const message = await member.post(`${tripPath}/messages`, { text: "Hi", writtenAt: time });
    const claim = await member.post(`${tripPath}/gear/${item.id}/claim`, { claimedAt: time });

    expect(claim.status).toBe(200);
    expect(message.body.writtenAt).toBe(new Date(time).toISOString());
    const { events } = tripChangesSchema.parse(await fetchSnapshot(member, trip.id));
    expect(events).toContainEqual(expect.objectContaining({ message: message.body }));
  });
});

describe("socket", () => {
  const id = randomUUID();

  test.each([
    { name: "malformed JSON", frame: '{"type":' },
    { name: "an empty frame", frame: "" },
    { name: "null", frame: "null" },
    { name: "binary data", frame: Buffer.from([0, 255, 254]) },
    { name: "an unknown type", frame: { type: "message.edit" } },
    { name: "a missing id", frame: { type: "message.send", text: "Hi" } },
    { name: "a malformed id", frame: { type: "message.send", id: "m1", text: "Hi" } },
    { name: "blank text", frame: { type: "message.send", id, text: " \n" } },
    { name: "NUL", frame: { type: "message.send", id, text: "a\0b" } },
    { name: "over-long text", frame: { type: "message.send", id, text: "x".repeat(1001) } },
    {
      name: "February 30",
      frame: { type: "message.send", id, text: "Hi", writtenAt: "2027-02-30T10:00:00Z" },
    },
  ])("$name gets an error frame, and the socket stays open", async ({ frame }) => {
    const client = await connectSocket(server.url, scenario.member.token, scenario.trip.id);

    const reply = await client.sendFrame(frame);

    expect(reply).toMatchObject({ type: "error", status: 400, code: "invalid_input" });
    expect(reply.id).toBe(frame.id);
    expect(await client.sendFrame({ type: "ping" })).toEqual({ type: "pong" });
    await expectTripUnchanged();
  });

  test("arbitrary JSON gets a 400 error frame", async () => {
    const client = await connectSocket(server.url, scenario.member.token, scenario.trip.id);

    await fc.assert(
      fc.asyncProperty(fc.json({ maxDepth: 2 }), async json => {
        expect(await client.sendFrame(json)).toMatchObject({ type: "error", status: 400 });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
