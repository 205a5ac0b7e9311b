import { randomUUID } from "node:crypto";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { newTripSchema } from "@trailmuster/contract/trips";
import { postOrFail, TRIP_FIELDS } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { createTestDevice } from "../../client/test/unit/support/testDevice";
import { createTrip } from "../../server/test/support/crew";
import { COOLERS } from "./actions/gear";
import { PERMIT_IDS } from "./actions/permits";
import { CLAIM, expectLive, fetchItems, listTexts, submitMessage, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

function listRefusals(device) {
  return device.read(device.engine.selectors.refusedSubmissions).map(({ state }) => state.reason);
}

/** Creates a trip while offline and opens it, as the trip editor does. */
async function openUnsentTrip(device, tripId = randomUUID()) {
  device.setConnected(false);
  const fields = newTripSchema.parse(TRIP_FIELDS);
  const { changeId } = await device.engine.submit({ type: "trip.create", tripId, fields });
  await device.openTrip(tripId);
  return { changeId, getStatus: () => device.read(device.engine.selectors.getTripStatus(tripId)) };
}

function buildNewItem(name: string) {
  return newGearItemSchema.parse({ id: randomUUID(), name });
}

test("a trip, item, claim and tick made offline in one millisecond arrive in order", async ({
  crew: { device, maya },
}) => {
  const tripId = randomUUID();
  const item = buildNewItem("Stove");
  device.setConnected(false);
  device.engine.submit({ type: "trip.create", tripId, fields: newTripSchema.parse(TRIP_FIELDS) });
  device.engine.submit({ type: "gear.add", tripId, items: [item] });
  device.engine.submit({ type: "gear.claim", tripId, itemId: item.id, claim: CLAIM });
  device.engine.submit({ type: "gear.edit", tripId, itemId: item.id, patch: { packed: true } });

  device.setConnected(true);
  await waitForIdle(device);

  expect(await fetchItems(maya, `/trips/${tripId}/gear`)).toMatchObject([
    { name: "Stove", assigneeId: maya.id, packed: true },
  ]);
});

test("1,000 imported items are one request", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  const items = Array.from({ length: 1000 }, (_, index) => buildNewItem(`Item ${index}`));

  await device.engine.submit({ type: "gear.add", tripId, items });
  await advanceTime(1000, device);

  expect(device.network.acceptances).toHaveLength(1);
  expect(device.getView(tripId).gear).toEqual(await fetchItems(jonas, `${tripUrl}/gear`));
});

test("an accepted change stays displayed, and unmarked, until catch-up confirms it", async ({
  crew: { device, tripId, itemId },
}) => {
  const displayed = new Set();
  device.network.makeSocketsHalfOpen();
  device.subscribe(device.engine.selectors.getTripView(tripId), () => {
    const { gear, pendingIds } = device.getView(tripId);
    displayed.add(`packed: ${gear[0].packed}, marks: ${pendingIds.size}`);
  });

  await device.engine.submit({ type: "gear.edit", tripId, itemId, patch: { packed: true } });
  await advanceTime(2000, device);

  expect([...displayed]).toEqual(["packed: true, marks: 0"]);
  expect([...device.disk.values.keys()].filter(key => key.includes("/outbox/"))).toEqual([]);
});

test("preferences changed offline arrive in order", async ({ crew: { device, maya } }) => {
  device.setConnected(false);
  for (const patch of [{ unitSystem: "us" }, { emailAlerts: false }, { unitSystem: "metric" }]) {
    await device.engine.submit({ type: "preferences.edit", patch });
  }

  device.setConnected(true);

  await expectLive(device, () => maya.get("/me")).toMatchObject({
    body: { unitSystem: "metric", emailAlerts: false },
  });
});

test("a profile response that predates an accepted preference does not undo it", async ({
  crew: { device },
}) => {
  const displayed: string[] = [];
  const { profile } = device.engine.selectors;
  device.subscribe(profile, () => displayed.push(device.read(profile).unitSystem));
  device.network.readFaults.push("delayReply", "delayReply", "delayReply");
  device.engine.refresh();
  await waitForIdle(device);

  await device.engine.submit({ type: "preferences.edit", patch: { unitSystem: "metric" } });
  await waitForIdle(device);
  device.network.releaseDelayed();
  await waitForIdle(device);

  expect(displayed).toEqual(["metric"]);
});

test("a sent preference gives way to a later one from another device", async ({
  crew: { device, maya },
}) => {
  await device.engine.submit({ type: "preferences.edit", patch: { unitSystem: "metric" } });
  await waitForIdle(device);

  await maya.patch("/me", { unitSystem: "us" });
  await device.engine.refresh();

  expect(device.session.profile.unitSystem).toBe("us");
});

test("a message whose ack is lost is stored once", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.network.makeSocketsHalfOpen();
  await submitMessage(device, tripId, "Hello");
  await expectLive(device, () => fetchItems(jonas, `${tripUrl}/messages`)).toHaveLength(1);

  await advanceTime(12_000, device);

  await expectLive(device, () => device.status.pendingCount).toBe(0);
  expect(listTexts(await fetchItems(jonas, `${tripUrl}/messages`))).toEqual(["Hello"]);
});

test("a message deleted before any attempt reaches nobody", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.setConnected(false);
  const messageId = await submitMessage(device, tripId, "oops");
  await advanceTime(60_000, device);
  await device.engine.submit({ type: "message.delete", tripId, messageId });

  device.setConnected(true);
  await waitForIdle(device);

  expect(await fetchItems(jonas, `${tripUrl}/messages`)).toEqual([]);
});

test("a message deleted after an attempt is deleted on the server", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.network.makeSocketsHalfOpen();
  const messageId = await submitMessage(device, tripId, "oops");
  await waitForIdle(device);

  await device.engine.submit({ type: "message.delete", tripId, messageId });
  await advanceTime(12_000, device);

  await expectLive(device, () => fetchItems(jonas, `${tripUrl}/messages`)).toMatchObject([
    { state: "deleted" },
  ]);
});

test("a refused change is explained, and the next one is sent", async ({
  crew: { device, tripId, tripUrl, itemId, jonas },
}) => {
  device.setConnected(false);
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await submitMessage(device, tripId, "I have the stove");
  await postOrFail(jonas, `${tripUrl}/gear/${itemId}/claim`, CLAIM);

  device.setConnected(true);

  await expectLive(device, () => fetchItems(jonas, `${tripUrl}/messages`)).toHaveLength(1);
  expect(listRefusals(device)).toEqual(["Already claimed by Jonas"]);
});

test("a refused claim shows the winner even if the event was missed", async ({
  crew: { device, tripId, tripUrl, itemId, jonas },
}) => {
  device.network.makeSocketsHalfOpen();
  await postOrFail(jonas, `${tripUrl}/gear/${itemId}/claim`, CLAIM);

  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await waitForIdle(device);

  expect(device.getView(tripId).gear).toMatchObject([{ assigneeId: jonas.id }]);
});

test("muting a permit that another device has unwatched removes its row", async ({
  crew: { device, maya },
}) => {
  const [permitId] = PERMIT_IDS;
  await postOrFail(maya, "/watch", { permitId });
  await device.engine.refresh();
  await maya.delete(`/watch/${permitId}`);

  await device.engine.submit({ type: "watch.edit", permitId, notify: false });
  await waitForIdle(device);

  expect(device.read(device.engine.selectors.watchlist).items).toEqual([]);
});

test("the text of a message to a deleted trip is kept across a restart", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.setConnected(false);
  await submitMessage(device, tripId, "A long trip report");
  await jonas.delete(tripUrl);

  device.setConnected(true);
  await waitForIdle(device);
  await device.restart();

  expect(device.tripList).toEqual([]);
  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject([
    { change: { text: "A long trip report" }, state: { reason: "This trip was deleted." } },
  ]);
});

test("an open trip whose creation is refused shows the reason", async ({
  crew: { device, jonas },
}) => {
  const { id: takenId } = await createTrip(jonas);
  const { getStatus } = await openUnsentTrip(device, takenId);

  device.setConnected(true);
  await waitForIdle(device);

  expect(getStatus()).toEqual({ status: "unavailable", message: "That id is already in use." });
});

test("an open trip whose creation is discarded says so", async ({ crew: { device } }) => {
  const { changeId, getStatus } = await openUnsentTrip(device);

  await device.engine.cancel(changeId);
  device.setConnected(true);
  await waitForIdle(device);

  expect(getStatus()).toEqual({ status: "unavailable", message: "You discarded this trip." });
});

test("an open trip whose creation another tab discards stops loading", async ({
  crew: { device },
}) => {
  const { changeId, getStatus } = await openUnsentTrip(device);
  const otherTab = createTestDevice({ disk: device.disk });
  await otherTab.manager.start();

  await otherTab.engine.cancel(changeId);
  await waitForIdle(device);
  device.setConnected(true);
  await waitForIdle(device);

  expect(getStatus().status).toBe("unavailable");
});

test("a captive portal's page neither accepts nor refuses a change", async ({
  crew: { device, tripId, tripUrl, itemId, maya },
}) => {
  device.network.writeFaults.push("captivePortal");

  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await advanceTime(1000, device);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: maya.id }]);
});

test("two people offline who each take 3 of 4 coolers never make 6", async ({
  crew: { device, tripId, tripUrl, jonas },
  openDevice,
}) => {
  const { id: itemId } = await postOrFail(jonas, `${tripUrl}/gear`, COOLERS);
  const devices = [device, await openDevice(jonas)];
  for (const { engine, setConnected } of devices) {
    await engine.refresh();
    setConnected(false);
    const claim = { ...CLAIM, split: { id: randomUUID(), quantity: 3 } };
    await engine.submit({ type: "gear.claim", tripId, itemId, claim });
  }

  for (const { setConnected } of devices) setConnected(true);
  await advanceTime(60_000, ...devices);

  expect(devices.flatMap(listRefusals)).toEqual(["Only 1 left to claim."]);
  for (const { getView } of devices) {
    const coolers = getView(tripId).gear.filter(({ name }) => name === COOLERS.name);
    expect(coolers.map(({ quantity }) => quantity).sort()).toEqual([1, 3]);
  }
});

test("a held change does not delay a later one", async ({
  crew: { device, tripId, tripUrl, maya },
}) => {
  const [first, second] = ["Tarp", "Rope"].map(buildNewItem);
  await device.engine.submit({ type: "gear.add", tripId, items: [first] });
  await device.engine.submit({ type: "gear.delete", tripId, itemId: first.id }, { holdMs: 5000 });

  await device.engine.submit({ type: "gear.add", tripId, items: [second] });
  await waitForIdle(device);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([
    { name: "Stove" },
    { name: "Tarp" },
    { name: "Rope" },
  ]);
});

test("a held change is sent after a kill during its hold", async ({
  crew: { device, tripId, tripUrl, maya },
}) => {
  const { id: itemId } = await postOrFail(maya, `${tripUrl}/gear`, { name: "Tarp" });
  await device.engine.submit({ type: "gear.delete", tripId, itemId }, { holdMs: 5000 });

  await device.restart();
  await advanceTime(5000, device);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ name: "Stove" }]);
});

test("a later change to the same record does not overtake a held one", async ({
  crew: { device, maya },
}) => {
  const [permitId] = PERMIT_IDS;
  await postOrFail(maya, "/watch", { permitId });

  await device.engine.submit({ type: "watch.remove", permitId }, { holdMs: 5000 });
  await device.engine.submit({ type: "watch.add", permitId });
  await advanceTime(5000, device);

  expect(await fetchItems(maya, "/watch")).toMatchObject([{ permitId }]);
});

test("after a 401, the outbox is sent when the same user signs in again", async ({
  cluster,
  crew: { device, tripId, tripUrl, maya, jonas },
}) => {
  const { profile } = device.session;
  device.setConnected(false);
  await submitMessage(device, tripId, "Written before the session ended");
  await maya.post("/auth/sign-out");
  device.setConnected(true);
  await expectLive(device, () => device.session.status).toBe("signedOut");

  await device.manager.signIn({ token: await cluster.createToken(maya.id), profile });

  await expectLive(device, () => fetchItems(jonas, `${tripUrl}/messages`)).toHaveLength(1);
});

test("discarding a failing change sends the next one without waiting for the backoff", async ({
  crew: { maya, device, tripId, tripUrl, itemId },
}) => {
  device.setConnected(false);
  const { changeId } = await device.engine.submit({ type: "gear.delete", tripId, itemId });
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  device.network.writeFaults.push("unknownRoute");
  device.setConnected(true);
  await waitForIdle(device);

  await device.engine.cancel(changeId);
  await waitForIdle(device);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: maya.id }]);
});
