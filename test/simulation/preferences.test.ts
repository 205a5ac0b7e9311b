import { expect } from "vitest";
import { expectLive, test } from "./support/fixtures";
import { waitForIdle } from "./support/simulatedDevice";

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

test("deleting a trip removes its notification level from the device", async ({
  crew,
  openDevice,
}) => {
  const { jonas, tripId, tripUrl } = crew;
  const device = await openDevice(jonas);
  await device.engine.submit({ type: "notifications.set", tripId, level: "off" });
  await waitForIdle(device);

  await device.engine.api.request({ method: "DELETE", url: tripUrl });
  await device.engine.refreshTrip(tripId);
  await waitForIdle(device);

  expect(device.session.profile.notificationLevels).toEqual({});
});
