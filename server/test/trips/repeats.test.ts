import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { idempotencyKeys } from "../../src/idempotency/models";
import { deleteExpiredIdempotencyKeys } from "../../src/idempotency/service";
import { createInvite, createTrip, joinTrip, TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot, LINKED_PERMIT_ID } from "../support/tripScenario";
import {
  createRouteScenario,
  getAllowedUser,
  sendTripRequest,
  TRIP_WRITE_ROUTES,
} from "./tripRoutes";

const server = useSharedServer();

const createKeyHeader = () => ({ "idempotency-key": randomUUID() });

describe("a write repeated with its Idempotency-Key", () => {
  test.each(TRIP_WRITE_ROUTES)("$route answers the same and changes nothing", async tripRoute => {
    const scenario = await createRouteScenario(server, [tripRoute]);
    const user = getAllowedUser(tripRoute, scenario);
    const headers = createKeyHeader();
    const first = await sendTripRequest(user, tripRoute, scenario, { headers });
    const snapshot = await fetchSnapshot(scenario.member, scenario.trip.id);

    const repeat = await sendTripRequest(user, tripRoute, scenario, { headers });

    expect(first.status).toBeLessThan(300);
    expect([repeat.status, repeat.body]).toEqual([first.status, first.body]);
    expect(await fetchSnapshot(scenario.member, scenario.trip.id)).toEqual(snapshot);
  });

  test("creates one trip, even when ten repeats arrive at once", async () => {
    const user = await server.createUser();
    const headers = createKeyHeader();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => user.post("/trips", TRIP_FIELDS, headers)),
    );

    const { items } = (await user.get("/trips")).body;
    expect(items).toHaveLength(1);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(items[0].id));
  });

  test("does not undo a later edit", async () => {
    const { organizer, tripPath } = await createCrew(server);
    const headers = createKeyHeader();
    await organizer.patch(tripPath, { name: "First" }, headers);
    await organizer.patch(tripPath, { name: "Second" });

    const repeat = await organizer.patch(tripPath, { name: "First" }, headers);

    expect(repeat).toMatchObject({ status: 200, body: { name: "Second" } });
  });

  test("succeeds after leaving ended the caller's access", async () => {
    const { member, tripPath } = await createCrew(server);
    const headers = createKeyHeader();
    await member.delete(`${tripPath}/members/${member.id}`, headers);

    expect((await member.delete(`${tripPath}/members/${member.id}`, headers)).status).toBe(204);
  });

  test("does not rejoin a user who accepted and then left", async () => {
    const { organizer, trip, tripPath } = await createCrew(server);
    const user = await server.createUser();
    const { code } = await createInvite(organizer, trip.id);
    const headers = createKeyHeader();
    await user.post(`/invites/${code}/accept`, undefined, headers);
    await user.delete(`${tripPath}/members/${user.id}`);

    const repeat = await user.post(`/invites/${code}/accept`, undefined, headers);

    expect(repeat.status).toBe(200);
    expect((await user.get(tripPath)).status).toBe(404);
  });

  test("declines without reporting the code as used", async () => {
    const { organizer, trip } = await createCrew(server);
    const user = await server.createUser();
    const { code } = await createInvite(organizer, trip.id);
    const headers = createKeyHeader();
    await user.post(`/invites/${code}/decline`, undefined, headers);

    const repeat = await user.post(`/invites/${code}/decline`, undefined, headers);

    expect(repeat).toMatchObject({ status: 200, body: { tripId: trip.id } });
  });
});

describe("an Idempotency-Key", () => {
  test("is refused for a different request", async () => {
    const { organizer, tripPath } = await createCrew(server);
    const headers = createKeyHeader();
    await organizer.patch(tripPath, { name: "First" }, headers);

    const response = await organizer.delete(tripPath, headers);

    expect(response).toMatchObject({ status: 409, body: { code: "idempotency_key_reused" } });
  });

  test("belongs to one user", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const headers = createKeyHeader();
    await organizer.post(`${tripPath}/messages`, { text: "One" }, headers);

    const response = await member.post(`${tripPath}/messages`, { text: "Two" }, headers);

    expect(response.body.text).toBe("Two");
  });

  test("is not stored by a refused request", async () => {
    const { organizer, tripPath } = await createCrew(server);
    const headers = createKeyHeader();
    await organizer.patch(tripPath, { endDate: "2000-01-01" }, headers);

    const retry = await organizer.patch(tripPath, { endDate: "2099-12-01" }, headers);

    expect(retry.body.endDate).toBe("2099-12-01");
  });

  test.each([
    { ageDays: 359, keyCount: 1 },
    { ageDays: 361, keyCount: 0 },
  ])("leaves $keyCount rows after a cleanup $ageDays days later", async ({ ageDays, keyCount }) => {
    const user = await server.createUser();
    await user.post("/trips", TRIP_FIELDS, createKeyHeader());
    const clock = { now: () => Date.now() + ageDays * DAY_MS };

    await deleteExpiredIdempotencyKeys({ ...server.context, clock });

    const isUserKey = eq(idempotencyKeys.userId, user.id);
    expect(await server.context.db.$count(idempotencyKeys, isUserKey)).toBe(keyCount);
  });
});

describe("a write repeated without a key", () => {
  test("returns the creator's trip as it is now, even after a transfer", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    await organizer.put(`${tripPath}/organizer`, { userId: member.id });

    const repeat = await createTrip(organizer, { id: trip.id });

    expect(repeat).toMatchObject({ id: trip.id, organizerId: member.id });
  });

  test("does not restore a deleted trip", async () => {
    const { organizer, trip, tripPath } = await createCrew(server);
    await organizer.delete(tripPath);

    const repeat = await createTrip(organizer, { id: trip.id });

    expect(repeat.deleted).toBe(true);
    expect((await organizer.get("/trips")).body.items).toEqual([]);
  });

  test("does not show a trip to a creator who was removed from it", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    await organizer.put(`${tripPath}/organizer`, { userId: member.id });
    await member.delete(`${tripPath}/members/${organizer.id}`);

    const repeat = await organizer.post("/trips", { ...TRIP_FIELDS, id: trip.id });

    expect(repeat).toMatchObject({ status: 404, body: { code: "not_a_member" } });
  });

  test("refuses another user's trip id", async () => {
    const { member, trip } = await createCrew(server);

    const response = await member.post("/trips", { ...TRIP_FIELDS, id: trip.id });

    expect(response).toMatchObject({ status: 409, body: { code: "id_conflict" } });
  });

  test("keeps a permit link with the member who made it", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    await member.put(`${tripPath}/permits/${LINKED_PERMIT_ID}`);
    const snapshot = await fetchSnapshot(member, trip.id);

    expect((await organizer.put(`${tripPath}/permits/${LINKED_PERMIT_ID}`)).status).toBe(204);
    expect(await fetchSnapshot(member, trip.id)).toEqual(snapshot);
  });

  test("keeps the organizer's role when they accept an invite", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);

    await joinTrip(member, trip.id, organizer);

    expect((await organizer.patch(tripPath, { name: "Still mine" })).status).toBe(200);
  });
});
