import { randomUUID } from "node:crypto";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { createTrip, joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { test as base, expect } from "vitest";
import { startCluster } from "./cluster";
import { advanceTime, type SimulatedDevice, startDevice, waitForIdle } from "./simulatedDevice";

export const test = base.extend({
  cluster: [
    // biome-ignore lint/correctness/noEmptyPattern: Vitest reads dependencies from the pattern.
    async ({}, use) => {
      const cluster = await startCluster();
      await use(cluster);
      await cluster.close();
    },
    { scope: "file" },
  ],

  /** Signs a user in on a new device, and waits for its first sync. */
  async openDevice({ cluster }, use) {
    const devices: SimulatedDevice[] = [];
    await use(async user => {
      const device = await startDevice(cluster, user);
      devices.push(device);
      await waitForIdle(device);
      return device;
    });
    for (const { manager } of devices) manager.stop();
    await waitForIdle(...devices);
    expect(devices.flatMap(device => device.reportedErrors)).toEqual([]);
  },

  /** Maya's device has synced a trip that Jonas organizes, with one unclaimed stove. */
  async crew({ cluster, openDevice }, use) {
    const [maya, jonas] = await Promise.all(["Maya", "Jonas"].map(cluster.createUser));
    const { id: tripId } = await createTrip(jonas);
    const tripUrl = `/trips/${tripId}`;
    await joinTrip(jonas, tripId, maya);
    const { id: itemId } = await postOrFail(jonas, `${tripUrl}/gear`, { name: "Stove" });
    // Otherwise each new account socket would be told that Maya has just joined.
    cluster.clock.advance(REQUEST_TIMEOUT_MS);
    await use({ maya, jonas, tripId, tripUrl, itemId, device: await openDevice(maya) });
  },
});

export const CLAIM = { claimedAt: "2027-01-01T00:00:00Z" };

export async function submitMessage({ engine }: SimulatedDevice, tripId: string, text: string) {
  const messageId = randomUUID();
  await engine.submit({
    type: "message.send",
    tripId,
    messageId,
    text,
    writtenAt: new Date().toISOString(),
  });
  return messageId;
}

export async function fetchItems(user, url: string) {
  return (await user.get(url)).body.items;
}

export function listTexts(messages: { text: string }[]) {
  return messages.map(({ text }) => text);
}

/** Polls `read` while socket frames arrive. The device's clock never reaches its next poll. */
export function expectLive(device: SimulatedDevice, read: () => unknown) {
  return expect.poll(() => advanceTime(20, device).then(read), { interval: 50, timeout: 20_000 });
}
