import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createGearTrip, type GearTrip } from "./gearTrip";

const server = useSharedServer();
let trip: GearTrip;

beforeEach(async () => {
  trip = await createGearTrip(server);
});

async function listShares() {
  return (await trip.listItems())
    .map(({ assigneeId, quantity }) => ({ assigneeId, quantity }))
    .sort((first, second) => first.quantity - second.quantity);
}

describe("claiming", () => {
  test("20 simultaneous claims have one winner, whom the others are told of", async () => {
    const { id } = await trip.addItem();
    const members = await Promise.all(
      Array.from({ length: 20 }, (_, index) => trip.addMember(`Member ${index}`)),
    );

    const responses = await Promise.all(members.map(member => trip.claimItem(member, id)));

    const winner = members[responses.findIndex(response => response.status === 200)];
    const conflicts = responses.filter(response => response.status === 409);
    expect(conflicts.map(response => response.body)).toEqual(
      Array(19).fill({
        code: "already_claimed",
        message: `Already claimed by ${winner?.displayName}`,
      }),
    );
    expect(await trip.listItems()).toMatchObject([{ assigneeId: winner?.id }]);
  });

  test("arrival order decides, not the device's time", async () => {
    const { id } = await trip.addItem();
    await trip.claimItem(trip.maya, id);
    const response = await trip.claimItem(trip.jonas, id, { claimedAt: "2001-01-01T00:00:00Z" });
    expect(response.body.message).toBe("Already claimed by Maya");
  });

  test("a repeated claim does not undo a later unclaim", async () => {
    const { id } = await trip.addItem();
    const headers = { "idempotency-key": randomUUID() };
    await trip.claimItem(trip.jonas, id, {}, headers);
    await trip.jonas.delete(`${trip.gearPath}/${id}/claim`);
    const repeat = await trip.claimItem(trip.jonas, id, {}, headers);
    expect(repeat).toMatchObject({ status: 200, body: { assigneeId: null } });
  });

  test("the organizer assigns an item to a joined member", async () => {
    const { id } = await trip.addItem();
    await trip.claimItem(trip.maya, id, { assigneeId: trip.jonas.id });
    expect(await trip.listItems()).toMatchObject([{ assigneeId: trip.jonas.id }]);
  });

  test("the organizer cannot assign an item to a member who left", async () => {
    const { id } = await trip.addItem();
    await trip.jonas.delete(`/trips/${trip.tripId}/members/${trip.jonas.id}`);
    const response = await trip.claimItem(trip.maya, id, { assigneeId: trip.jonas.id });
    expect(response).toMatchObject({ status: 409, body: { code: "assignee_not_joined" } });
  });

  test("leaving releases that member's claims and ticks only", async () => {
    const stove = await trip.addItem();
    const tent = await trip.addItem({ name: "Tent" });
    const helmet = await trip.addItem({ name: "Helmet", everyoneBrings: true });
    await trip.claimItem(trip.jonas, stove.id);
    await trip.claimItem(trip.maya, tent.id);
    await trip.maya.patch(`${trip.gearPath}/${helmet.id}`, { packed: true });
    for (const { id } of [stove, helmet])
      await trip.jonas.patch(`${trip.gearPath}/${id}`, { packed: true });

    await trip.jonas.delete(`/trips/${trip.tripId}/members/${trip.jonas.id}`);

    expect(await trip.listItems()).toMatchObject([
      { assigneeId: null, packed: false },
      { assigneeId: trip.maya.id },
      { packedBy: [trip.maya.id] },
    ]);
  });
});

describe("claiming some of 4 coolers", () => {
  let coolerId: string;
  beforeEach(async () => {
    coolerId = (await trip.addItem({ name: "Cooler", quantity: 4 })).id;
  });

  test("splits the row under the client's id", async () => {
    const split = { id: randomUUID(), quantity: 3 };
    const response = await trip.claimItem(trip.jonas, coolerId, { split });
    expect(response.body).toMatchObject({ ...split, name: "Cooler" });
    expect(await listShares()).toEqual([
      { assigneeId: null, quantity: 1 },
      { assigneeId: trip.jonas.id, quantity: 3 },
    ]);
  });

  test("keeps both rows together in the list", async () => {
    await trip.addItem({ name: "Table" });
    await trip.claimItem(trip.jonas, coolerId, { split: { id: randomUUID(), quantity: 1 } });
    expect((await trip.listItems()).map(item => item.name)).toEqual(["Cooler", "Cooler", "Table"]);
  });

  test("two members who each take 3 never make 6", async () => {
    const responses = await Promise.all(
      [trip.maya, trip.jonas].map(user =>
        trip.claimItem(user, coolerId, { split: { id: randomUUID(), quantity: 3 } }),
      ),
    );
    expect(responses.map(response => response.body.message)).toContain("Only 1 left to claim.");
    expect((await listShares()).map(share => share.quantity)).toEqual([1, 3]);
  });

  test("taking every piece leaves no empty row", async () => {
    await trip.claimItem(trip.jonas, coolerId, { split: { id: randomUUID(), quantity: 4 } });
    expect(await listShares()).toEqual([{ assigneeId: trip.jonas.id, quantity: 4 }]);
  });

  test("a claim of all 4 is refused once someone has taken 3", async () => {
    await trip.claimItem(trip.maya, coolerId, { split: { id: randomUUID(), quantity: 3 } });
    expect(await trip.claimItem(trip.jonas, coolerId, { expectedQuantity: 4 })).toMatchObject({
      status: 409,
      body: { code: "quantity_changed", message: "Cooler went from 4 to 1 in the meantime." },
    });
  });

  test("an unclaimed part joins the rest", async () => {
    const split = { id: randomUUID(), quantity: 1 };
    await trip.claimItem(trip.jonas, coolerId, { split });
    const { body } = await trip.jonas.delete(`${trip.gearPath}/${split.id}/claim`);
    expect(body).toMatchObject({ id: coolerId, quantity: 4 });
    expect(await trip.listItems()).toEqual([body]);
  });

  test("the parts of a member who leaves join the rest", async () => {
    for (const quantity of [1, 2]) {
      await trip.claimItem(trip.jonas, coolerId, { split: { id: randomUUID(), quantity } });
    }
    await trip.jonas.delete(`/trips/${trip.tripId}/members/${trip.jonas.id}`);
    expect(await listShares()).toEqual([{ assigneeId: null, quantity: 4 }]);
  });

  test("a repeated split takes no more", async () => {
    const split = { id: randomUUID(), quantity: 1 };
    const first = await trip.claimItem(trip.jonas, coolerId, { split });
    const repeat = await trip.claimItem(trip.jonas, coolerId, { split });
    expect(repeat.body).toEqual(first.body);
    expect((await listShares()).map(share => share.quantity)).toEqual([1, 3]);
  });

  test.each([
    ["this trip", () => trip.addItem()],
    ["another trip", async () => (await createGearTrip(server)).addItem()],
  ])("the id of an item in %s is a conflict that changes nothing", async (_label, addOtherItem) => {
    const { id } = await addOtherItem();
    const itemsBefore = await trip.listItems();
    const response = await trip.claimItem(trip.jonas, coolerId, { split: { id, quantity: 1 } });
    expect(response.body.code).toBe("id_conflict");
    expect(await trip.listItems()).toEqual(itemsBefore);
  });
});
