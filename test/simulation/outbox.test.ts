import { randomUUID } from "node:crypto";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { newTripSchema } from "@trailmuster/contract/trips";
import { postOrFail, TRIP_FIELDS } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { PERMIT_IDS } from "./actions/permits";
import { CLAIM, expectLive, fetchItems, listTexts, submitMessage, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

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

test("a captive portal's page neither accepts nor refuses a change", async ({
  crew: { device, tripId, tripUrl, itemId, maya },
}) => {
  device.network.writeFaults.push("captivePortal");

  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await advanceTime(1000, device);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: maya.id }]);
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
