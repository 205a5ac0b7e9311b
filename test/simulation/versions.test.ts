import { MINUTE_MS } from "@trailmuster/contract/durations";
import { postOrFail } from "@trailmuster/server/test/support/crew";
import { expect, onTestFinished } from "vitest";
import { CLAIM, expectLive, fetchItems, listTexts, submitMessage, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

test("an unknown event type does not stop the live events after it", async ({ crew }) => {
  const { jonas, device, tripId, tripUrl } = crew;
  await device.setOutdated(true);
  await waitForIdle(device);

  await postOrFail(jonas, `${tripUrl}/gear`, { name: "Tarp" });
  await postOrFail(jonas, `${tripUrl}/messages`, { text: "Hello" });

  await expectLive(device, () => listTexts(device.getView(tripId).messages)).toEqual(["Hello"]);
});

test("a trip of an unknown type is listed as other", async ({ crew: { device } }) => {
  await device.setOutdated(true);
  await waitForIdle(device);

  expect(device.tripList).toMatchObject([{ trip: { name: "Granite Basin", type: "other" } }]);
});

test("an upgrade opens the saved copy offline, then fetches what was skipped", async ({ crew }) => {
  const { device, tripId } = crew;
  await device.setOutdated(true);
  await advanceTime(1000, device);
  device.setConnected(false);

  await device.setOutdated(false);
  expect(await device.openTrip(tripId)).toMatchObject({ trip: { type: "other" }, gear: [] });

  device.setConnected(true);
  await waitForIdle(device);
  expect(device.getView(tripId)).toMatchObject({
    trip: { type: "backpacking" },
    gear: [{ name: "Stove" }],
  });
});

test("below the minimum version, the app asks for an update and keeps its outbox", async ({
  cluster,
  crew,
}) => {
  const { maya, device, tripId, tripUrl, itemId } = crew;
  cluster.settings.MIN_APP_VERSION = "2.10.0";
  onTestFinished(() => {
    cluster.settings.MIN_APP_VERSION = undefined;
  });

  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await waitForIdle(device);
  expect(device.status).toMatchObject({ isUpdateRequired: true, pendingCount: 1, refusedCount: 0 });

  device.appVersion = "2.10.0";
  await device.restart();
  await waitForIdle(device);
  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: maya.id }]);
});

test("a route that the server does not have yet is retried", async ({ crew }) => {
  const { maya, device, tripId, tripUrl, itemId } = crew;
  device.network.writeFaults.push("unknownRoute");

  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await advanceTime(7000, device);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: maya.id }]);
});

test("a later version's change is kept, and nothing in its trip overtakes it", async ({ crew }) => {
  const { maya, device, tripId, tripUrl } = crew;
  device.setConnected(false);
  await submitMessage(device, tripId, "First");
  await submitMessage(device, tripId, "Second");
  const [key, value] = [...device.disk.values].find(([, value]) => value.includes("First"));
  device.disk.values.set(key, value.replace("message.send", "later.send"));
  device.setConnected(true, false);

  await device.restart();
  await advanceTime(MINUTE_MS, device);
  expect(await fetchItems(maya, `${tripUrl}/messages`)).toEqual([]);

  device.disk.values.set(key, device.disk.values.get(key).replace("later.send", "message.send"));
  await device.restart();
  await waitForIdle(device);
  expect(listTexts(await fetchItems(maya, `${tripUrl}/messages`))).toEqual(["First", "Second"]);
});
