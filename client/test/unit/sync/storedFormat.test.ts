// The fixture is what a released app left on a device. Never regenerate it: if a test here fails,
// make the schemas read its shapes again, with defaults or in storage/upgrades.ts.
import { beforeAll, expect, test } from "vitest";
import { getTypedText } from "@/sync/changes";
import { describeSubmission } from "@/sync/outbox/submission";
import storedValues from "../../fixtures/deviceStorage.v1.json";
import { loadFixtureDisk } from "../support/memoryDisk";
import { createTestDevice } from "../support/testDevice";

const disk = loadFixtureDisk(storedValues);
const device = createTestDevice({ disk });
let tripId: string;

beforeAll(async () => {
  await device.manager.start();
  tripId = device.tripList[0].trip.id;
  await device.openTrip(tripId);
});

function listWaitingSubmissions() {
  return device.read(device.engine.selectors.waitingSubmissions);
}

test("no stored value is discarded as damaged", () => {
  expect([...disk.values.keys()]).toEqual(Object.keys(storedValues));
});

test("every waiting change can be read", () => {
  expect(device.read(device.engine.selectors.unreadableSubmissions)).toEqual([]);
});

test("the saved members' ids are the user ids that the other records hold", () => {
  const { members, gear } = device.getView(tripId);
  const { assigneeId } = gear.find(({ name }) => name === "Stove");

  expect(members.find(({ id }) => id === assigneeId).displayName).toBe("Jonas");
});

test("the waiting changes are described in order", () => {
  expect(listWaitingSubmissions().map(describeSubmission)).toEqual([
    "Edit the trip",
    "Create the trip",
    "Add Kettle",
    "Claim Cooler × 3",
    "Mark Cooler as packed",
    "Unclaim Tarp",
    "Delete a message",
    "Send a message",
    "Mark your Mt. Whitney entry as won",
    "Remove your Desolation Wilderness Permit entry",
    "Unlink Desolation Wilderness Permit",
    "Link Enchantment Permit Area",
    "Watch Enchantment Permit Area",
    "Turn off alerts for Mt. Whitney",
    "Unwatch Desolation Wilderness Permit",
    "Delete Lantern",
    "Use metric units",
  ]);
});

test("the typed text of the waiting changes can be copied", () => {
  expect(listWaitingSubmissions().flatMap(({ change }) => getTypedText(change) || [])).toEqual([
    "Park at the upper lot",
    "Desert weekend",
    "Kettle",
    "Meet at six",
    "August 1",
  ]);
});

test("the refused change keeps its reason", () => {
  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject([
    { state: { reason: "Already claimed by Jonas" } },
  ]);
});

test("the trip list has the saved trip and the one created offline", () => {
  expect(device.tripList).toMatchObject([
    { trip: { name: "Granite Basin" }, memberCount: 2, unreadCount: 1 },
    { trip: { name: "Desert weekend" }, memberCount: 1, isPending: true },
  ]);
});

test("the saved trip opens with the outbox applied", () => {
  expect(device.getView(tripId)).toMatchObject({
    trip: { notes: "Park at the upper lot" },
    invites: [{ status: "used" }, { label: "Theo" }],
    messages: [
      { state: "deleted" },
      { text: "Too early" },
      { text: "Meet at six", state: "queued" },
    ],
    permits: [{ permitName: "Enchantment Permit Area" }, { permitName: "Mt. Whitney" }],
    entries: [{ status: "won" }],
  });
});

test("the saved gear opens with the outbox applied", () => {
  const rows = device.getView(tripId).gear.map(({ name, quantity }) => `${quantity} ${name}`);

  expect(rows.sort()).toEqual(["1 Cooler", "1 Kettle", "1 Rope", "1 Stove", "1 Tarp", "3 Cooler"]);
});

test("the watchlist opens with the outbox applied", () => {
  expect(device.read(device.engine.selectors.watchlist).items).toMatchObject([
    { permit: { name: "Mt. Whitney" }, notify: false },
    { permit: { name: "Enchantment Permit Area" }, notify: true },
  ]);
});

test("the profile opens with the outbox applied", () => {
  expect(device.session.profile.unitSystem).toBe("metric");
});

test("the draft opens", () => {
  expect(device.read(device.engine.selectors.getDraft(tripId)).text).toBe("One more thing");
});
