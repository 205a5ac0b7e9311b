import { randomUUID } from "node:crypto";
import { newTripSchema } from "@trailmuster/contract/trips";
import { postOrFail, TRIP_FIELDS } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { createTestDevice } from "../../client/test/unit/support/testDevice";
import { createTrip } from "../../server/test/support/crew";
import { COOLERS } from "./actions/gear";
import { CLAIM, expectLive, fetchItems, submitMessage, test } from "./support/fixtures";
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

test("a late duplicate of a refused claim is not applied", async ({ crew }) => {
  const { jonas, device, tripId, tripUrl, itemId } = crew;
  await postOrFail(jonas, `${tripUrl}/gear/${itemId}/claim`, CLAIM);
  device.network.writeFaults.push("repeatLater");
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await waitForIdle(device);
  await jonas.delete(`${tripUrl}/gear/${itemId}/claim`);

  device.network.releaseDelayed();
  await waitForIdle(device);

  expect(await fetchItems(jonas, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: null }]);
});
