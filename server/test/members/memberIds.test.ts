import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { memberships } from "../../src/tripCore/models";
import { createTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { fetchSnapshot, LINKED_PERMIT_ID } from "../support/tripScenario";

const server = useSharedServer();

/** A trip whose second member has an id of their own, and the account `userId` or none. */
async function createTripWithMember(userId: string | null) {
  const organizer = await server.createUser();
  const { id: tripId } = await createTrip(organizer);
  const memberId = randomUUID();
  await server.context.db
    .insert(memberships)
    .values({ id: memberId, tripId, userId, role: "member", status: "joined", stamp: 1 });
  return { organizer, tripId, tripPath: `/trips/${tripId}`, memberId };
}

test("only the member's own record holds their user id", async () => {
  const user = await server.createUser("Ivy");
  const { tripId, tripPath, memberId } = await createTripWithMember(user.id);
  const item = await postOrFail(user, `${tripPath}/gear`, { name: "Stove" });
  await postOrFail(user, `${tripPath}/gear/${item.id}/claim`, { claimedAt: new Date() });
  await postOrFail(user, `${tripPath}/messages`, { text: "Hi" });
  await postOrFail(user, `${tripPath}/invites`, {});
  await user.put(`${tripPath}/permits/${LINKED_PERMIT_ID}`);
  await user.put(`${tripPath}/permits/${LINKED_PERMIT_ID}/entry`, { status: "applied" });

  const { events } = await fetchSnapshot(user, tripId);

  expect(events.filter(event => JSON.stringify(event).includes(user.id))).toMatchObject([
    { member: { id: memberId, userId: user.id, displayName: "Ivy" } },
  ]);
});

test("leaving by user id releases what the member id holds", async () => {
  const user = await server.createUser();
  const { organizer, tripPath } = await createTripWithMember(user.id);
  const item = await postOrFail(user, `${tripPath}/gear`, { name: "Stove" });
  await postOrFail(user, `${tripPath}/gear/${item.id}/claim`, { claimedAt: new Date() });

  await user.delete(`${tripPath}/members/${user.id}`);

  expect((await organizer.get(`${tripPath}/gear`)).body.items).toMatchObject([
    { assigneeId: null },
  ]);
});

test("a trip cannot be handed to someone without an account", async () => {
  const { organizer, tripPath, memberId } = await createTripWithMember(null);

  expect((await organizer.put(`${tripPath}/organizer`, { userId: memberId })).status).toBe(403);
});

test("someone without an account does not inherit a deleted account's trip", async () => {
  const { organizer, tripPath } = await createTripWithMember(null);

  await organizer.delete("/me");

  expect((await (await server.createUser()).get(tripPath)).body.code).toBe("trip_deleted");
});
