import { DAY_MS } from "@trailmuster/contract/durations";
import { expect, test, vi } from "vitest";
import { storedSeenAt } from "@/sync/alerts/alertStorage";
import {
  buildItem,
  buildList,
  buildMessageChange,
  buildTripSnapshot,
  getStorageKey,
  launchWithTrips,
  listStoredTripIds,
} from "../support/savedTrips";

async function readMessageTexts(device) {
  return (await device.openTrip("trip")).messages.map(({ text }) => text);
}

function failWrites({ disk }) {
  disk.beforeWrite = () => {
    throw new Error("I/O error");
  };
}

test("a cold start with 50 trips reads no snapshot", async () => {
  const device = await launchWithTrips(
    ...buildList(50, index => buildTripSnapshot({ id: `t${index}` })),
  );
  const read = vi.spyOn(device.disk.values, "get");

  await device.restart();

  expect(device.tripList).toHaveLength(50);
  expect(read.mock.calls.filter(([key]) => key.includes("/trip/"))).toEqual([]);
});

test("the outbox keeps its order across a restart while the clock goes back", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  const texts = buildList(12, index => `Message ${index}`);
  for (const [index, text] of texts.entries()) {
    device.clock.setSkew(-index * DAY_MS);
    await device.engine.submit(buildMessageChange(text));
  }

  await device.restart();

  expect(await readMessageTexts(device)).toEqual(texts);
});

test("nothing saved expires after a year offline", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  await device.engine.submit(buildMessageChange("Still here"));

  device.clock.setSkew(365 * DAY_MS);
  await device.restart();

  expect(await readMessageTexts(device)).toEqual(["Still here"]);
});

test("a draft and the message that it replies to survive a restart", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  device.engine.saveDraft("trip", { replyToId: "question" });
  device.engine.saveDraft("trip", { text: "Half a thought" });

  await device.restart();

  expect(device.read(device.engine.selectors.getDraft("trip"))).toEqual({
    text: "Half a thought",
    replyToId: "question",
  });
});

test("a restored draft keeps what was typed since", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  device.engine.saveDraft("trip", { text: "Second" });

  device.engine.restoreDraft("trip", { text: "First", replyToId: "question" });

  expect(device.read(device.engine.selectors.getDraft("trip"))).toEqual({
    text: "First\nSecond",
    replyToId: "question",
  });
});

test("on a full disk, a past trip is evicted to store a change", async () => {
  const pastTrip = buildTripSnapshot({
    id: "past",
    date: "2020-01-01",
    gear: buildList(10, buildItem),
  });
  const device = await launchWithTrips(buildTripSnapshot(), pastTrip);
  device.disk.capacityBytes = device.disk.countUsedBytes();

  await device.engine.submit(buildMessageChange("Important"));
  await device.restart();

  expect(await readMessageTexts(device)).toEqual(["Important"]);
  expect(listStoredTripIds(device)).toEqual(["trip"]);
});

test("a change that cannot be stored is undone and reported", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  failWrites(device);

  expect(await device.engine.submit(buildMessageChange("Lost"))).toBeNull();

  expect(await readMessageTexts(device)).toEqual([]);
  expect(device.read(device.engine.notice)).toEqual({ kind: "changeNotSaved" });
});

test("a change too large to read back is refused without evicting a trip", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  const items = buildList(500, index => buildItem(index, { note: "🏕".repeat(1000) }));

  expect(await device.engine.submit({ type: "gear.add", tripId: "trip", items })).toBeNull();

  expect(device.read(device.engine.notice)).toEqual({ kind: "changeTooLarge" });
  expect(listStoredTripIds(device)).toEqual(["trip"]);
});

test("a damaged submission is reported and costs only itself", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  const { changeId } = await device.engine.submit(buildMessageChange("Damaged"));
  await device.engine.submit(buildMessageChange("Intact"));
  device.disk.values.set(getStorageKey(`outbox/${changeId}`), '{"version":1,"data":{"id"');

  await device.restart();

  expect(await readMessageTexts(device)).toEqual(["Intact"]);
  expect(device.read(device.engine.notice)).toEqual({ kind: "changeUnreadable" });
});

test("a submission that fails to be read once is kept", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  await device.engine.submit(buildMessageChange("Kept"));
  const storedValues = new Map(device.disk.values);
  const read = vi.spyOn(device.disk.values, "get").mockImplementation(key => {
    if (key.includes("/outbox/")) throw new Error("I/O error");
    return storedValues.get(key);
  });
  await device.restart();
  read.mockRestore();

  await device.restart();

  expect(await readMessageTexts(device)).toEqual(["Kept"]);
});

test("a damaged snapshot costs only that trip", async () => {
  const device = await launchWithTrips(buildTripSnapshot(), buildTripSnapshot({ id: "other" }));
  device.disk.values.set(getStorageKey("trip/other"), '{"version":1,"data":{"gear":7}}');

  await device.restart();

  expect(await device.openTrip("other")).toBeUndefined();
  expect((await device.openTrip("trip")).trip.name).toBe("Trip trip");
});

test("a damaged profile does not keep the saved trips from opening offline", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  device.disk.values.set(getStorageKey("profile"), "not JSON");

  await device.restart();

  expect(device.session.status).toBe("signedIn");
  expect((await device.openTrip("trip")).trip.name).toBe("Trip trip");
});

test("a damaged index is rebuilt from the snapshots", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  device.disk.values.set(getStorageKey("tripIndex"), "not JSON");

  await device.restart();

  expect(device.tripList.map(({ trip }) => trip.id)).toEqual(["trip"]);
});

test("a discard that storage refuses leaves the change displayed, and is reported", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  const { changeId } = await device.engine.submit(buildMessageChange("Still waiting"));
  failWrites(device);

  await device.engine.cancel(changeId);

  expect(await readMessageTexts(device)).toEqual(["Still waiting"]);
  expect(device.read(device.engine.notice)).toEqual({ kind: "changeNotDiscarded" });
});

test("a launch removes the chunks of a trip that has no manifest", async () => {
  const device = await launchWithTrips(buildTripSnapshot({ gear: [buildItem(1)] }));
  device.disk.values.delete(getStorageKey("trip/trip"));

  await device.restart();

  expect([...device.disk.values.values()].join()).not.toContain("Item 1");
});

test("a tab writes a trip again after another tab removed one of its chunks", async () => {
  const device = await launchWithTrips(buildTripSnapshot({ gear: [buildItem(1)] }));
  await device.openTrip("trip");
  const chunkKey = [...device.disk.values.keys()].find(key => key.includes("/tripChunk/"));

  await device.disk.connect().removeItem(chunkKey);
  await device.clock.advance(5000);
  await device.restart();

  expect((await device.openTrip("trip")).gear).toEqual([buildItem(1)]);
});

test("the alert ledger of format version 1 moves into the user's storage", async () => {
  const device = await launchWithTrips();
  device.disk.values.set("alerts/v1/maya/seenAt", '"2027-01-02T00:00:00.000Z"');

  await device.restart();

  expect(await storedSeenAt.load(device.engine.storage)).toBe("2027-01-02T00:00:00.000Z");
  expect(device.disk.values.has("alerts/v1/maya/seenAt")).toBe(false);
});
