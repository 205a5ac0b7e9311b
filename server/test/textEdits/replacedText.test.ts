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
