import { expect } from "vitest";
import { expectLive, test } from "./support/fixtures";
import { waitForIdle } from "./support/simulatedDevice";

test("an account deleted on another device leaves nothing on this one", async ({
  crew: { device, maya },
}) => {
  await maya.delete("/me");

  await expectLive(device, () => device.session).toEqual({ status: "signedOut", isExpired: true });
  expect([...device.disk.values.keys()]).toEqual([]);
});

test("a draft survives the end of the session", async ({
  cluster,
  crew: { device, tripId, maya },
}) => {
  const { profile } = device.session;
  device.engine.saveDraft(tripId, "Half a thought");
  await maya.post("/auth/sign-out");
  await expectLive(device, () => device.session.status).toBe("signedOut");

  await device.manager.signIn({ token: await cluster.createToken(maya.id), profile });

  expect(device.read(device.engine.selectors.getDraft(tripId))).toBe("Half a thought");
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
