import { joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { expectLive, fetchItems, submitMessage, test } from "./support/fixtures";
import { advanceTime } from "./support/simulatedDevice";

/** Returns the stamp of a message from Jonas that Maya's device has saved. */
async function receiveMessage({ jonas, tripUrl, device }) {
  const { sentAt } = await postOrFail(jonas, `${tripUrl}/messages`, { text: "Hello" });
  await device.engine.refresh();
  await advanceTime(1000, device);
  return Date.parse(sentAt);
}

async function fetchSeenStamp(user) {
  return (await fetchItems(user, "/trips"))[0].readMark?.stamp;
}

test("a new device counts only what was not read elsewhere", async ({ crew, openDevice }) => {
  crew.device.engine.markRead(crew.tripId, { stamp: await receiveMessage(crew) });
  await receiveMessage(crew);

  const secondDevice = await openDevice(crew.maya);

  expect(secondDevice.tripList[0].unreadCount).toBe(1);
});

test("reading elsewhere clears the count of a trip that is not loaded", async ({ crew }) => {
  const stamp = await receiveMessage(crew);
  await crew.device.restart();
  expect(crew.device.tripList[0].unreadCount).toBe(1);

  await crew.maya.put(`${crew.tripUrl}/seen`, { stamp });
  await crew.device.engine.refresh();
  await advanceTime(1000, crew.device);

  expect(crew.device.tripList[0].unreadCount).toBe(0);
});

test("reading on a second device clears the count without a request", async ({
  crew,
  cluster,
  openDevice,
}) => {
  const { device, tripId, maya } = crew;
  const stamp = await receiveMessage(crew);
  const secondDevice = await openDevice({ ...maya, token: await cluster.createToken(maya.id) });
  device.network.requests.length = 0;

  secondDevice.engine.markRead(tripId, { stamp });
  await advanceTime(1000, secondDevice);

  await expectLive(device, () => device.tripList[0].unreadCount).toBe(0);
  expect(device.network.requests).toEqual([]);
});

test("a mark made offline is no waiting change, and is sent after a restart", async ({ crew }) => {
  const { device, tripId, maya } = crew;
  const stamp = await receiveMessage(crew);
  device.setConnected(false);
  device.engine.markRead(tripId, { stamp });
  await advanceTime(5000, device);
  expect(device.read(device.engine.selectors.status).pendingCount).toBe(0);

  await device.restart();
  device.setConnected(true);
  await advanceTime(5000, device);

  expect(await fetchSeenStamp(maya)).toBe(stamp);
});

test("a mark stored by version 1 reaches the server", async ({ crew }) => {
  const { device, tripId, maya } = crew;
  const stamp = await receiveMessage(crew);
  const value = { version: 1, data: { [tripId]: new Date(stamp).toISOString() } };
  device.disk.values.set(`user/${maya.id}/lastReadAt`, JSON.stringify(value));

  await device.restart();
  await advanceTime(5000, device);

  expect(await fetchSeenStamp(maya)).toBe(stamp);
});

test("a new member's history is not unread", async ({ crew, cluster, openDevice }) => {
  await receiveMessage(crew);
  const theo = await cluster.createUser("Theo");
  await joinTrip(crew.jonas, crew.tripId, theo);

  expect((await openDevice(theo)).tripList[0].unreadCount).toBe(0);
});

test("deleting a queued message discards its reaction and its pin", async ({
  crew: { device, tripId },
}) => {
  await device.openTrip(tripId);
  device.setConnected(false);
  const messageId = await submitMessage(device, tripId, "Meet at six");
  const { submit } = device.engine;
  await submit({ type: "message.react", tripId, messageId, reaction: "heart", isAdded: true });
  await submit({ type: "message.pin", tripId, messageId, isPinned: true });

  await submit({ type: "message.delete", tripId, messageId });

  expect(device.read(device.engine.selectors.waitingSubmissions)).toEqual([]);
});
