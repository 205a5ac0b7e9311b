import { expect, test, vi } from "vitest";
import { createMemoryDisk } from "../support/memoryDisk";
import {
  buildMessageChange,
  buildSession,
  buildTripSnapshot,
  launchWithTrips,
} from "../support/savedTrips";
import { createTestDevice, KEYCHAIN_KEY } from "../support/testDevice";

async function openSecondTab({ disk }) {
  const tab = createTestDevice({ disk });
  await tab.manager.start();
  return tab;
}

test("a cold start with no network is signed in and offline", async () => {
  const device = await launchWithTrips(buildTripSnapshot());

  expect(device.session).toEqual({ status: "signedIn", profile: buildSession().profile });
  expect(device.status.isOnline).toBe(false);
});

test("a token that outlived an uninstall is cleared", async () => {
  const device = createTestDevice({ disk: createMemoryDisk({ [KEYCHAIN_KEY]: "old token" }) });

  await device.manager.start();

  expect(device.session.status).toBe("signedOut");
  expect(await device.tokenStore.read()).toBeNull();
});

test("a failed keychain read does not sign the user out", async () => {
  const device = await launchWithTrips();
  vi.spyOn(device.tokenStore, "read").mockRejectedValueOnce(new Error("The keychain is locked"));

  await Promise.all([device.restart(), device.clock.advance(1000)]);

  expect(device.session.status).toBe("signedIn");
});

test("signing out with no network leaves nothing on the device", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  await device.engine.submit(buildMessageChange("Unsent"));

  await device.manager.signOut();
  await device.clock.advance(60_000);

  expect([...device.disk.values.keys()]).toEqual([]);
});

test("a second user sees none of the first user's trips or changes", async () => {
  const device = await launchWithTrips(buildTripSnapshot());
  await device.engine.submit(buildMessageChange("Private"));

  await device.manager.signIn(buildSession("jonas"));

  expect(await device.openTrip("trip")).toBeUndefined();
  expect(device.tripList).toEqual([]);
  expect(device.status.pendingCount).toBe(0);
});

test("two tabs keep each other's simultaneous changes, in the same order", async () => {
  const first = await launchWithTrips(buildTripSnapshot());
  const second = await openSecondTab(first);

  await Promise.all([
    first.engine.submit(buildMessageChange("A")),
    second.engine.submit(buildMessageChange("B")),
  ]);

  const { messages } = await first.openTrip("trip");
  expect(messages).toHaveLength(2);
  expect((await second.openTrip("trip")).messages).toEqual(messages);
});

test("signing out in one tab signs out the other", async () => {
  const first = await launchWithTrips();
  const second = await openSecondTab(first);

  await first.manager.signOut();
  await second.clock.advance(0);

  expect(second.session.status).toBe("signedOut");
});
