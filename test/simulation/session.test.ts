import { createApiClient } from "@trailmuster/server/test/support/apiClient";
import { expect } from "vitest";
import { expectLive, submitMessage, test } from "./support/fixtures";
import { waitForIdle } from "./support/simulatedDevice";

test("an account deleted on another device leaves nothing on this one", async ({
  crew: { device, maya, tripId },
}) => {
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await maya.delete("/me");

  await expectLive(device, () => device.session).toEqual({
    status: "signedOut",
    endReason: "accountDeleted",
  });
  expect([...device.disk.values.keys()]).toEqual([]);
});

test("a draft survives the end of the session", async ({
  cluster,
  crew: { device, tripId, maya },
}) => {
  const { profile } = device.session;
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await maya.post("/auth/sign-out");
  await expectLive(device, () => device.session.status).toBe("signedOut");

  await device.manager.signIn({ token: await cluster.createToken(maya.id), profile });

  expect(device.read(device.engine.selectors.getDraft(tripId)).text).toBe("Half a thought");
});

test("sign-out clears the device without waiting for the server's reply", async ({
  crew: { device },
}) => {
  device.network.makeSocketsHalfOpen();
  device.network.writeFaults.push("delayReply");

  device.manager.signOut();
  await waitForIdle(device);

  expect([...device.disk.values.keys()]).toEqual([]);
});

test("sign-out revokes the token", async ({ crew: { device, maya } }) => {
  await device.manager.signOut();

  expect((await maya.get("/me")).status).toBe(401);
});

test("a damaged profile is fetched again", async ({ crew: { device, maya } }) => {
  device.disk.values.set(`user/${maya.id}/profile`, "not JSON");

  await device.restart();
  await waitForIdle(device);

  expect(device.session.profile).toEqual((await maya.get("/me")).body);
});

test("a block reaches a second device without a poll", async ({
  cluster,
  crew: { device, maya, jonas },
}) => {
  const otherDevice = createApiClient(cluster.getUrl(), await cluster.createToken(maya.id));

  await otherDevice.put(`/me/blocks/${jonas.id}`);

  await expectLive(device, () => device.session.profile.blockedUsers).toHaveLength(1);
});

test("a device with no trip learns at once that its session has ended", async ({
  cluster,
  openDevice,
}) => {
  const user = await cluster.createUser("Priya");
  const device = await openDevice(user);

  await user.post("/auth/sign-out");

  await expectLive(device, () => device.session).toEqual({
    status: "signedOut",
    endReason: "ended",
  });
});

test("unsent input counts a draft, a held delete and a change that was just made", async ({
  crew: { device, tripId, itemId },
}) => {
  device.setConnected(false, false);
  device.engine.saveDraft(tripId, { text: "Half a thought" });
  await device.engine.submit({ type: "gear.delete", tripId, itemId }, { holdMs: 5000 });
  await submitMessage(device, tripId, "Leaving now");

  expect(device.read(device.engine.unsentInput)).toEqual({ changeCount: 2, draftCount: 1 });
});
