import { randomUUID } from "node:crypto";
import { getActionDefinition } from "@trailmuster/contract/activity";
import { beforeEach, expect, test } from "vitest";
import { createGearTrip, type GearTrip } from "../gear/gearTrip";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";

const server = useSharedServer();
let trip: GearTrip;
let itemPath: string;

beforeEach(async () => {
  trip = await createGearTrip(server);
  const item = await postOrFail(trip.jonas, trip.gearPath, { name: "Stove", note: "First" });
  itemPath = `${trip.gearPath}/${item.id}`;
});

const listReplacements = () => trip.listActions("text.replaced");

test("the last write wins, and the text that it had not seen is kept", async () => {
  await trip.maya.patch(itemPath, { note: "Maya's" });

  const { body } = await trip.jonas.patch(itemPath, { note: "Jonas's", seen: { note: "First" } });

  expect(body.note).toBe("Jonas's");
  expect(await listReplacements()).toMatchObject([{ text: "Maya's", recordName: "Stove" }]);
});

test("both people are told", async () => {
  await trip.maya.patch(itemPath, { note: "Maya's", seen: { note: "" } });

  const [action] = await listReplacements();

  expect(getActionDefinition(action).listAffectedIds(action)).toEqual([
    trip.jonas.id,
    trip.maya.id,
  ]);
});

test.each([
  ["was seen", { note: "Second", seen: { note: "First" } }],
  ["stays the same", { note: "First", seen: { note: "" } }],
  ["is not edited", { name: "Burner", seen: { name: "Stove", note: "" } }],
  ["is edited without seen", { note: "Second" }],
])("text that %s is not kept", async (_title, patch) => {
  expect((await trip.maya.patch(itemPath, patch)).status).toBe(200);

  expect(await listReplacements()).toEqual([]);
});

test("kept text is erased with its author's account", async () => {
  await trip.maya.patch(itemPath, { note: "Maya's", seen: { note: "" } });
  await trip.jonas.patch(itemPath, { note: "Jonas's", seen: { note: "First" } });

  await trip.jonas.delete("/me");

  expect(await listReplacements()).toMatchObject([{ text: "" }, { text: "Maya's" }]);
});

test("a note that a deletion had not seen is kept", async () => {
  const [item] = await trip.listItems();

  await trip.maya.post(`${trip.gearPath}/batch-delete`, {
    items: [{ id: item?.id, seen: { note: "" } }],
  });

  expect(await listReplacements()).toMatchObject([{ text: "First", authorId: trip.jonas.id }]);
});

test("a part of a split item keeps its note's author", async () => {
  const { body: item } = await trip.maya.patch(itemPath, { note: "Maya's", quantity: 2 });
  const split = { id: randomUUID(), quantity: 1 };
  await trip.claimItem(trip.jonas, item.id, { split });

  await trip.jonas.patch(`${trip.gearPath}/${split.id}`, { note: "", seen: { note: "First" } });

  expect(await listReplacements()).toMatchObject([{ authorId: trip.maya.id }]);
});

test("a trip's notes are kept too", async () => {
  const tripPath = `/trips/${trip.tripId}`;
  await trip.maya.patch(tripPath, { notes: "Gate code 4411" });

  await trip.maya.patch(tripPath, { notes: "Meet at six", seen: { notes: "" } });

  expect(await listReplacements()).toMatchObject([{ text: "Gate code 4411", fieldLabel: "notes" }]);
});
