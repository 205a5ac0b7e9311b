import { getActionDefinition } from "@trailmuster/contract/activity";
import { beforeEach, expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { useSharedServer } from "../support/serverFixture";
import { createGearTrip, type GearTrip } from "./gearTrip";

const server = useSharedServer();
let trip: GearTrip;

beforeEach(async () => {
  trip = await createGearTrip(server);
});

/** Returns the sentences about gear that Jonas is told. */
async function listNotices() {
  const { body } = await trip.jonas.get(`/trips/${trip.tripId}/activity`);
  const getName = (memberId: string) => (memberId === trip.jonas.id ? "you" : "Ivy");
  return body.items
    .map(({ action }) => ({ action, definition: getActionDefinition(action) }))
    .filter(
      ({ action, definition }) =>
        action.type.startsWith("gear.") &&
        definition.listAffectedIds(action).includes(trip.jonas.id),
    )
    .map(({ action, definition }) =>
      definition.describe(action, { actorName: "Maya", getName, nowMs: 0 }),
    );
}

test.each([
  ["Maya deleted Stove, which you had planned to bring", path => trip.maya.delete(path)],
  ["Maya unassigned Stove from you", path => trip.maya.delete(`${path}/claim`)],
  ["Maya unassigned Stove from you", path => trip.maya.patch(path, { everyoneBrings: true })],
  [
    "Maya changed how many you will bring: Stove ×\u00A03",
    path => trip.maya.patch(path, { quantity: 3 }),
  ],
])('the member who claimed an item reads "%s"', async (expectedNotice, changeItem) => {
  const { id } = await trip.addItem();
  await trip.claimItem(trip.jonas, id);

  await changeItem(`${trip.gearPath}/${id}`);

  expect(await listNotices()).toEqual([expectedNotice]);
});

test("assigning five items is one row", async () => {
  for (const name of ["A", "B", "C", "D", "E"]) await trip.addItem({ name });

  await trip.assignItems(trip.maya, await trip.listItems(), trip.jonas.id);

  expect(await listNotices()).toEqual(["Maya assigned A, B, C and 2 more to you"]);
});

test("a host is told what their guest is assigned", async () => {
  const guestId = await addGuest(trip.jonas, trip.tripId);

  await trip.claimItem(trip.maya, (await trip.addItem()).id, { assigneeId: guestId });

  expect(await listNotices()).toEqual(["Maya assigned Stove to Ivy"]);
});

test("a tick, and a member's own claim and unclaim, add no row", async () => {
  const { id } = await trip.addItem();

  await trip.claimItem(trip.jonas, id);
  await trip.maya.patch(`${trip.gearPath}/${id}`, { packed: true });
  await trip.jonas.delete(`${trip.gearPath}/${id}/claim`);

  expect(await listNotices()).toEqual([]);
});
