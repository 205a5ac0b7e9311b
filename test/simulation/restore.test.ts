import { postOrFail } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { CLAIM, expectLive, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

async function loseClaimAndDates({ cluster, crew: { jonas, device, tripId, tripUrl, itemId } }) {
  const restoreDump = await cluster.dumpDatabase();
  await postOrFail(jonas, `${tripUrl}/gear/${itemId}/claim`, CLAIM);
  await jonas.patch(tripUrl, { endDate: "2099-09-09" });
  await device.engine.refreshTrip(tripId);
  return restoreDump;
}

const RESTORED_VIEW = {
  trip: { endDate: "2099-08-04" },
  gear: [{ assigneeId: null }],
  messages: [{ text: "After" }],
};

test("a device that was offline during a restore drops what the server lost", async ({
  cluster,
  crew,
}) => {
  const { jonas, device, tripId, tripUrl } = crew;
  const restoreDump = await loseClaimAndDates({ cluster, crew });
  device.setConnected(false);
  await restoreDump();
  await postOrFail(jonas, `${tripUrl}/messages`, { text: "After" });

  device.setConnected(true);
  await waitForIdle(device);

  expect(device.getView(tripId)).toMatchObject(RESTORED_VIEW);
  expect(device.read(device.engine.notice)).toEqual({
    kind: "tripRestored",
    tripName: "Granite Basin",
  });
});

test("a device whose socket stays open through a restore does too", async ({ cluster, crew }) => {
  const { jonas, device, tripId, tripUrl } = crew;
  const restoreDump = await loseClaimAndDates({ cluster, crew });

  await restoreDump();
  await postOrFail(jonas, `${tripUrl}/messages`, { text: "After" });

  await expectLive(device, () => device.getView(tripId)).toMatchObject(RESTORED_VIEW);
});

/** The server accepts the device's claim, and is restored before the device gets its event. */
async function loseAcceptedClaim({ cluster, crew: { device, tripId, itemId } }) {
  const restoreDump = await cluster.dumpDatabase();
  device.network.makeSocketsHalfOpen();
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await waitForIdle(device);
  await restoreDump();
}

const LOST_SUBMISSIONS = [{ state: { reason: expect.stringContaining("restored from a backup") } }];

test("an accepted change that the restore lost is listed as refused", async ({ cluster, crew }) => {
  const { device } = crew;
  await loseAcceptedClaim({ cluster, crew });

  await advanceTime(1000, device);

  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject(LOST_SUBMISSIONS);
});

test("it is listed also when someone has written since the restore", async ({ cluster, crew }) => {
  const { jonas, device, tripUrl } = crew;
  await loseAcceptedClaim({ cluster, crew });
  await postOrFail(jonas, `${tripUrl}/messages`, { text: "After" });

  await advanceTime(1000, device);

  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject(LOST_SUBMISSIONS);
});

test("it is listed also when an upgrade fetches the trip whole", async ({ cluster, crew }) => {
  const { jonas, device, tripUrl } = crew;
  await loseAcceptedClaim({ cluster, crew });
  await postOrFail(jonas, `${tripUrl}/messages`, { text: "After" });

  device.appVersion = "2.0.1";
  await device.restart();
  await advanceTime(1000, device);

  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject(LOST_SUBMISSIONS);
});
