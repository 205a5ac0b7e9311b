import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createGearTrip, type GearTrip } from "./gearTrip";

const server = useSharedServer();
let trip: GearTrip;

beforeEach(async () => {
  trip = await createGearTrip(server);
});

function buildItems(count: number) {
  return Array.from({ length: count }, (_, index) => ({ id: randomUUID(), name: `Item ${index}` }));
}

function addBatch(items: object[], headers?: object) {
  return trip.maya.post(`${trip.gearPath}/batch`, { items }, headers);
}

describe("adding one item", () => {
  test("needs only a name", async () => {
    const response = await trip.jonas.post(trip.gearPath, { name: " Stove " });
    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      name: "Stove",
      category: "Other",
      quantity: 1,
      assigneeId: null,
      packed: false,
      createdBy: trip.jonas.id,
    });
    expect(await trip.listItems()).toEqual([response.body]);
  });

  test.each([
    [{ name: " " }, "Item name is required."],
    [{ name: "🔥".repeat(61) }, "Item name can be at most 60 characters."],
    [{ quantity: 0 }, "Quantity must be a whole number from 1 to 99."],
    [{ quantity: 100 }, "Quantity must be a whole number from 1 to 99."],
    [{ weightGrams: -1 }, "Weight must be between 0 and 1,000 kg."],
  ])("refuses %j", async (fields, message) => {
    const response = await trip.maya.post(trip.gearPath, { name: "Stove", ...fields });
    expect(response).toMatchObject({ status: 400, body: { message } });
  });

  test("repeating an id changes neither the item nor the trip's stamp", async () => {
    const id = randomUUID();
    const first = await trip.maya.post(trip.gearPath, { id, name: "Stove" });
    const repeat = await trip.maya.post(trip.gearPath, { id, name: "Pot" });
    expect(repeat.body).toEqual(first.body);
    expect(repeat.headers.get("trip-stamp")).toBe(first.headers.get("trip-stamp"));
  });

  test("repeating an id does not revive a deleted item", async () => {
    const { id } = await trip.addItem();
    await trip.maya.delete(`${trip.gearPath}/${id}`);
    await trip.addItem({ id });
    expect(await trip.listItems()).toEqual([]);
  });

  test("another member's id is a conflict", async () => {
    const { id } = await trip.addItem();
    expect((await trip.jonas.post(trip.gearPath, { id, name: "Pot" })).status).toBe(409);
  });
});

describe("adding a batch", () => {
  test("keeps the order of the items", async () => {
    const items = buildItems(30);
    await addBatch(items);
    expect(await trip.listItems()).toMatchObject(items);
  });

  test("accepts 1,000 items with every text at its limit", async () => {
    const item = { name: "🔥".repeat(60), category: "🔥".repeat(60), note: "🔥".repeat(1000) };
    const response = await addBatch(Array(1000).fill(item));
    expect(response.body.items).toHaveLength(1000);
  });

  test("accepts a whole trip's 2,000 items, and a repeat of them", async () => {
    const items = buildItems(2000).map(item => ({ ...item, id: randomUUID() }));
    await addBatch(items);
    expect((await addBatch(items)).status).toBe(201);
    expect(await trip.listItems()).toHaveLength(2000);
  });

  test("adds nothing if one item is invalid", async () => {
    expect((await addBatch([{ name: "Tent" }, { name: "" }])).status).toBe(400);
    expect(await trip.listItems()).toEqual([]);
  });

  test("adds nothing if one id belongs to another trip", async () => {
    const { id } = await (await createGearTrip(server)).addItem();
    expect((await addBatch([{ name: "Tent" }, { id, name: "Pot" }])).status).toBe(409);
    expect(await trip.listItems()).toEqual([]);
  });

  test("refuses two items with one id", async () => {
    const item = { id: randomUUID(), name: "Tent" };
    expect((await addBatch([item, item])).body.message).toBe("Each item needs its own id.");
  });

  test("adds once under a repeated idempotency key", async () => {
    const headers = { "idempotency-key": randomUUID() };
    const first = await addBatch([{ name: "Tent" }, { name: "Pot" }], headers);
    const repeat = await addBatch([{ name: "Tent" }, { name: "Pot" }], headers);
    expect(repeat.body).toEqual(first.body);
    expect(await trip.listItems()).toHaveLength(2);
  });
});

describe("the limit of 2,000 items", () => {
  beforeEach(async () => {
    await addBatch(buildItems(1000));
    await addBatch(buildItems(999));
  });

  test("refuses a whole batch that would pass it", async () => {
    expect((await addBatch(buildItems(2))).status).toBe(413);
    expect(await trip.listItems()).toHaveLength(1999);
  });

  test("does not count deleted items", async () => {
    const { id } = await trip.addItem();
    await trip.maya.delete(`${trip.gearPath}/${id}`);
    expect((await trip.maya.post(trip.gearPath, { name: "Pot" })).status).toBe(201);
  });

  test("applies to a split", async () => {
    const { id } = await trip.addItem({ quantity: 4 });
    const response = await trip.claimItem(trip.jonas, id, {
      split: { id: randomUUID(), quantity: 1 },
    });
    expect(response.status).toBe(413);
  });
});

describe("editing and deleting", () => {
  test("simultaneous edits of different fields both survive", async () => {
    const itemPath = `${trip.gearPath}/${(await trip.addItem({ weightGrams: 80 })).id}`;
    await Promise.all([
      trip.maya.patch(itemPath, { name: "Burner" }),
      trip.jonas.patch(itemPath, { packed: true }),
    ]);
    expect(await trip.listItems()).toMatchObject([
      { name: "Burner", packed: true, weightGrams: 80 },
    ]);
  });

  test('each member has their own tick on an "everyone brings" item', async () => {
    const itemPath = `${trip.gearPath}/${(await trip.addItem({ everyoneBrings: true })).id}`;
    await trip.maya.patch(itemPath, { packed: true });
    await trip.jonas.patch(itemPath, { packed: true });
    await trip.maya.patch(itemPath, { packed: false });
    expect(await trip.listItems()).toMatchObject([{ packedBy: [trip.jonas.id] }]);
  });

  test("a delete wins over a later edit", async () => {
    const itemPath = `${trip.gearPath}/${(await trip.addItem()).id}`;
    await trip.maya.delete(itemPath);
    expect((await trip.maya.patch(itemPath, { name: "Burner" })).status).toBe(404);
    expect(await trip.listItems()).toEqual([]);
  });

  test("deleting twice succeeds", async () => {
    const itemPath = `${trip.gearPath}/${(await trip.addItem()).id}`;
    await trip.maya.delete(itemPath);
    expect((await trip.maya.delete(itemPath)).status).toBe(204);
  });
});
