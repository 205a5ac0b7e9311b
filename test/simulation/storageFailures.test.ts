import { postOrFail } from "@trailmuster/server/test/support/crew";
import { expect, vi } from "vitest";
import { CLAIM, fetchItems, listTexts, submitMessage, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

test("an accepted change stays in the outbox while its snapshot cannot be written", async ({
  crew,
}) => {
  const { maya, device, tripId, itemId } = crew;
  device.disk.beforeWrite = key => {
    if (key.includes("/tripChunk/")) throw new Error("I/O error");
  };
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await advanceTime(2000, device);
  await advanceTime(2000, device);

  device.setConnected(false);
  await device.restart();

  expect((await device.openTrip(tripId)).gear).toMatchObject([{ assigneeId: maya.id }]);
});

test("a change that cannot be read at launch is counted as waiting, then sent in order", async ({
  crew,
}) => {
  const { maya, device, tripId, tripUrl } = crew;
  device.setConnected(false);
  await submitMessage(device, tripId, "First");
  const read = vi.spyOn(device.disk.values, "get").mockImplementation(function (key) {
    const value = Map.prototype.get.call(this, key);
    if (value?.includes("First")) throw new Error("I/O error");
    return value;
  });
  device.setConnected(true, false);

  await device.restart();
  expect(device.status.pendingCount).toBe(1);
  expect(device.read(device.engine.notice)).toBeNull();

  await advanceTime(10, device);
  await submitMessage(device, tripId, "Second");
  await waitForIdle(device);
  read.mockRestore();
  await advanceTime(3000, device);
  expect(listTexts(await fetchItems(maya, `${tripUrl}/messages`))).toEqual(["First", "Second"]);
});

test("a change is listed as refused only once a restart would not send it again", async ({
  crew: { jonas, device, tripId, tripUrl, itemId },
}) => {
  device.setConnected(false);
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await postOrFail(jonas, `${tripUrl}/gear/${itemId}/claim`, CLAIM);
  const write = vi.spyOn(device.disk, "beforeWrite").mockImplementation(key => {
    if (key.includes("/outbox/")) throw new Error("I/O error");
  });

  device.setConnected(true);
  await waitForIdle(device);
  expect(device.status.refusedCount).toBe(0);

  write.mockRestore();
  await advanceTime(5000, device);
  expect(device.status).toMatchObject({ pendingCount: 0, refusedCount: 1 });
});

test("a trip is saved after storage once fails to list its keys", async ({
  crew: { jonas, device, tripId, tripUrl },
}) => {
  device.network.makeSocketsHalfOpen();
  await postOrFail(jonas, `${tripUrl}/messages`, { text: "Road closed" });
  vi.spyOn(device.disk.values, "keys").mockImplementationOnce(() => {
    throw new Error("I/O error");
  });
  await device.engine.refreshTrip(tripId);
  await advanceTime(2000, device);

  device.setConnected(false);
  await device.restart();

  expect(device.reportedErrors.splice(0)).toMatchObject([{ message: "I/O error" }]);
  expect(listTexts((await device.openTrip(tripId)).messages)).toEqual(["Road closed"]);
});
