import { DELETED_ACCOUNT_NAME } from "@trailmuster/contract/members";
import { and, eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { memberships } from "../../src/tripCore/models";
import { createInvite, createTrip, joinTrip, postOrFail, TRIP_FIELDS } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createCrew, createTripScenario, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

test("a new display name reaches the crew as an event", async () => {
  const { organizer, member, trip } = await createCrew(server);
  const client = await connectSocket(server.url, organizer.token, trip.id);

  await member.patch("/me", { displayName: "Samuel" });

  const event = await client.waitForFrame("member.changed");
  expect(event.member).toMatchObject({ userId: member.id, displayName: "Samuel" });
});

describe("deleting an account", () => {
  test("passes each trip to its longest-joined member", async () => {
    const { organizer, member, tripPath } = await createTripScenario(server);
    await member.patch("/me", { displayName: "Samuel" });

    await organizer.delete("/me");

    expect((await member.get(tripPath)).body).toMatchObject({
      organizerId: member.id,
      members: [{ role: "organizer" }, { role: "member" }],
    });
  });

  test("deletes a trip that has no other member", async () => {
    const user = await server.createUser();
    const trip = await createTrip(user);
    const invited = await server.createUser();
    await invited.get(`/invites/${(await createInvite(user, trip.id)).code}`);

    await user.delete("/me");

    expect((await invited.get(`/trips/${trip.id}`)).body.code).toBe("trip_deleted");
  });

  test("sends one tombstone for each message, also in a trip that the user left", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    for (const text of ["One", "Two"]) await postOrFail(member, `${tripPath}/messages`, { text });
    await member.delete(`${tripPath}/members/${member.id}`);
    const { stamp } = await fetchSnapshot(organizer, trip.id);

    await member.delete("/me");

    const { events } = (await organizer.get(`${tripPath}/changes?since=${stamp}`)).body;
    expect(events).toMatchObject([
      { type: "message.deleted", message: { text: "" } },
      { type: "message.deleted", message: { text: "" } },
      { type: "member.changed", member: { status: "left", displayName: DELETED_ACCOUNT_NAME } },
    ]);
    expect(new Set(events.map(event => event.stamp)).size).toBe(3);
  });

  test("clears the labels of the invites that named the user, and no others", async () => {
    const { organizer, trip, tripPath } = await createCrew(server);
    const user = await server.createUser("Jonas");
    const { code } = await createInvite(organizer, trip.id, "Jonas Berg");
    await createInvite(organizer, trip.id, "jonas");
    await createInvite(organizer, trip.id, "Leo");
    await postOrFail(user, `/invites/${code}/accept`);

    await user.delete("/me");

    const { items } = (await organizer.get(`${tripPath}/invites`)).body;
    expect(items.map(invite => invite.label).filter(Boolean)).toEqual(["Leo"]);
  });

  test("leaves no membership from a create or join that raced with it", async () => {
    const { organizer, trip } = await createCrew(server);
    for (let round = 0; round < 10; round++) {
      const user = await server.createUser();
      const { code } = await createInvite(organizer, trip.id);
      const requests = [
        () => user.post("/trips", TRIP_FIELDS),
        () => user.delete("/me"),
        () => user.post(`/invites/${code}/accept`),
      ];
      if (round % 2 === 1) requests.reverse();

      const responses = await Promise.all(requests.map(sendRequest => sendRequest()));

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      const isJoined = and(eq(memberships.userId, user.id), eq(memberships.status, "joined"));
      expect(await server.context.db.$count(memberships, isJoined)).toBe(0);
    }
  });

  test("does not deadlock when two members of the same trips delete theirs at once", async () => {
    const users = [await server.createUser(), await server.createUser()];
    const remainingUser = await server.createUser();
    for (const [organizer, member] of [users, users.toReversed(), users]) {
      const trip = await createTrip(organizer);
      await joinTrip(organizer, trip.id, member);
      await joinTrip(organizer, trip.id, remainingUser);
    }

    const responses = await Promise.all(users.map(user => user.delete("/me")));

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    const { items } = (await remainingUser.get("/trips")).body;
    expect(items.map(trip => trip.organizerId)).toEqual(Array(3).fill(remainingUser.id));
  });
});
