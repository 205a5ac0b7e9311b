import { joinTrip } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { CLAIM, expectLive, test } from "./support/fixtures";
import { type SimulatedDevice, waitForIdle } from "./support/simulatedDevice";

function readNotices(device: SimulatedDevice) {
  return device.read(device.engine.lostTrips.notices);
}

test("a deleted trip leaves a notice with the draft, which survives a restart", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await jonas.delete(tripUrl);
  await expectLive(device, () => device.tripList).toEqual([]);

  device.setConnected(false);
  await device.restart();

  expect(readNotices(device)).toEqual([
    { tripId, tripName: "Granite Basin", isDeleted: true, draft: "Half a thought" },
  ]);
});

test("a removal while the device was offline leaves a notice", async ({
  crew: { device, tripUrl, maya, jonas },
}) => {
  device.setConnected(false);
  await jonas.delete(`${tripUrl}/members/${maya.id}`);

  device.setConnected(true);

  await expectLive(device, () => readNotices(device)).toMatchObject([
    { tripName: "Granite Basin", isDeleted: false },
  ]);
});

test("a dismissed notice leaves neither the name nor the draft", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await jonas.delete(tripUrl);
  await device.engine.refreshTrip(tripId);

  device.engine.lostTrips.dismissNotice(tripId);
  await device.engine.refresh();

  expect([...device.disk.values.values()].join()).not.toMatch(/Granite Basin|Half a thought/);
});

test("leaving on this device leaves no notice", async ({
  crew: { device, tripId, tripUrl, maya },
}) => {
  await device.engine.lostTrips.runExitRequest(tripId, () =>
    maya.delete(`${tripUrl}/members/${maya.id}`),
  );
  await device.engine.refreshTrip(tripId);

  expect([device.tripList, readNotices(device)]).toEqual([[], []]);
});

test("joining again removes the notice and keeps the draft", async ({
  crew: { device, tripId, tripUrl, maya, jonas },
}) => {
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await jonas.delete(`${tripUrl}/members/${maya.id}`);
  await device.engine.refreshTrip(tripId);

  await joinTrip(jonas, tripId, maya);
  await device.engine.refresh();

  expect(readNotices(device)).toEqual([]);
  expect(device.read(device.engine.selectors.getDraft(tripId)).text).toBe("Half a thought");
});

test("a draft whose trip was deleted while the user was signed out gets a notice", async ({
  cluster,
  crew: { device, tripId, tripUrl, maya, jonas },
}) => {
  const { profile } = device.session;
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await maya.post("/auth/sign-out");
  await expectLive(device, () => device.session.status).toBe("signedOut");
  await jonas.delete(tripUrl);

  await device.manager.signIn({ token: await cluster.createToken(maya.id), profile });
  await waitForIdle(device);

  expect(readNotices(device)).toMatchObject([{ draft: "Half a thought" }]);
});

test("after a lost reply and a removal, the change is said to have maybe gone through", async ({
  crew: { device, tripId, tripUrl, itemId, maya, jonas },
}) => {
  device.network.writeFaults = ["loseReply"];
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await waitForIdle(device);
  device.setConnected(false);
  await jonas.delete(`${tripUrl}/members/${maya.id}`);

  device.setConnected(true);
  await waitForIdle(device);

  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject([
    { state: { reason: expect.stringContaining("may have gone through") } },
  ]);
});
