import { createTrip, joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { PERMIT_IDS } from "./actions/permits";
import { expectLive, listTexts, submitMessage, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

function postMessage({ jonas, tripUrl }, text: string) {
  return postOrFail(jonas, `${tripUrl}/messages`, { text });
}

async function postMessages(crew, count: number) {
  const messages = [];
  for (let index = 0; index < count; index++) messages.push(await postMessage(crew, `m${index}`));
  return messages;
}

test("an upcoming trip, its permit and the watchlist are saved without being opened", async ({
  crew: { device, tripId, tripUrl, maya },
}) => {
  const [linkedId, watchedId] = PERMIT_IDS;
  await maya.put(`${tripUrl}/permits/${linkedId}`);
  await postOrFail(maya, "/watch", { permitId: watchedId });
  await device.engine.refresh();
  await advanceTime(1000, device);

  device.setConnected(false);
  await device.restart();

  const { permits, watchlist } = device.engine.selectors;
  expect(await device.openTrip(tripId)).toMatchObject({
    members: [{ displayName: "Jonas" }, { displayName: "Maya" }],
    gear: [{ name: "Stove" }],
  });
  expect(device.read(permits).get(linkedId)).toHaveProperty("importantDates");
  expect(device.read(watchlist).items).toMatchObject([{ permit: { id: watchedId } }]);
});

test("a past trip is listed, and fetched only when opened", async ({ crew: { device, maya } }) => {
  const { id } = await createTrip(maya, { startDate: "2020-01-01", endDate: "2020-01-02" });
  await device.engine.refresh();
  expect(device.tripList).toHaveLength(2);
  expect(device.getView(id)).toBeUndefined();

  device.engine.openTrip(id);
  await waitForIdle(device);

  expect(device.getView(id).trip.id).toBe(id);
});

test("a launch with nothing new fetches no trip", async ({ crew: { device } }) => {
  device.network.requests.length = 0;

  await device.restart();
  await waitForIdle(device);

  expect(device.network.requests.sort()).toEqual([
    "GET /health",
    "GET /me",
    "GET /trips",
    "GET /watch",
  ]);
});

test("the unread count of an unopened trip updates live", async ({ crew }) => {
  await crew.device.restart();
  await waitForIdle(crew.device);

  await postMessage(crew, "Hello");

  await expectLive(crew.device, () => crew.device.tripList[0].unreadCount).toBe(1);
});

test("a message goes by the socket when that is ready", async ({
  crew: { device, tripId, tripUrl },
}) => {
  await submitMessage(device, tripId, "Hello");

  await expectLive(device, () => device.getView(tripId).messages).toMatchObject([
    { state: "sent" },
  ]);
  expect(device.network.requests).not.toContain(`POST ${tripUrl}/messages`);
});

test("a live message after a missed one does not hide the missed one", async ({ crew }) => {
  const { device, tripId } = crew;
  device.network.droppedFrameCount = 1;

  await postMessages(crew, 2);

  await expectLive(device, () => listTexts(device.getView(tripId).messages)).toEqual(["m0", "m1"]);
});

test("a missed pong replaces a half-open socket", async ({ crew }) => {
  const { device, tripId } = crew;
  device.network.makeSocketsHalfOpen();
  await postMessage(crew, "Missed");

  await advanceTime(37_000, device);

  expect(listTexts(device.getView(tripId).messages)).toEqual(["Missed"]);
});

test("returning to the foreground replaces a half-open socket", async ({ crew }) => {
  const { device, tripId } = crew;
  device.network.makeSocketsHalfOpen();

  device.engine.handleForeground();
  await waitForIdle(device);
  await postMessage(crew, "Live again");

  await expectLive(device, () => listTexts(device.getView(tripId).messages)).toEqual([
    "Live again",
  ]);
});

test("a wrong offline hint is corrected by the health check", async ({ crew: { device } }) => {
  device.engine.handleNetworkChange(false);
  await waitForIdle(device);

  expect(device.status.isOnline).toBe(true);
});

test("a lost signal is noticed without a hint", async ({ crew: { device } }) => {
  device.setConnected(false, false);

  await advanceTime(36_000, device);

  expect(device.status.isOnline).toBe(false);
});

test("a slow server shows saved data with its time", async ({ crew: { device } }) => {
  const savedAt = device.clock.now();
  device.network.readFaults.push("delayReply", "delayReply", "delayReply");

  device.engine.refresh();
  await advanceTime(5000, device);

  expect(device.status).toMatchObject({ isOnline: false, savedAt });
});

test("a removed member's device drops the trip from memory and storage", async ({
  crew: { device, tripId, tripUrl, maya, jonas },
}) => {
  await jonas.delete(`${tripUrl}/members/${maya.id}`);

  await expectLive(device, () =>
    device.read(device.engine.selectors.getTripStatus(tripId)),
  ).toEqual({
    status: "unavailable",
    message: "You are not a member of this trip.",
  });
  expect([...device.disk.values.values()].join()).not.toMatch(/Stove|Jonas|backpacking/);
});

test("a dropped trip returns after the user joins again", async ({
  crew: { device, tripId, tripUrl, maya, jonas },
}) => {
  await maya.delete(`${tripUrl}/members/${maya.id}`);
  await device.engine.refreshTrip(tripId);

  await joinTrip(jonas, tripId, maya);
  await device.engine.refresh();

  expect(device.getView(tripId).gear).toHaveLength(1);
});

test("older messages are paged in until there are none", async ({ crew, openDevice }) => {
  const messages = await postMessages(crew, 205);
  const device = await openDevice(crew.maya);

  await device.engine.loadOlderPage(crew.tripId, "messages");

  expect(device.getView(crew.tripId)).toMatchObject({ messages, hasOlder: { messages: false } });
});

test("a message deleted while its page is in flight does not keep its text", async ({
  crew,
  openDevice,
}) => {
  const { tripId, tripUrl, maya, jonas } = crew;
  const [oldest] = await postMessages(crew, 201);
  const device = await openDevice(maya);
  device.network.readFaults.push("delayReply");
  const loading = device.engine.loadOlderPage(tripId, "messages");
  await waitForIdle(device);

  await jonas.delete(`${tripUrl}/messages/${oldest.id}`);
  await device.engine.refreshTrip(tripId);
  device.network.releaseDelayed();
  await loading;

  expect(device.getView(tripId).messages[0]).toMatchObject({ id: oldest.id, state: "deleted" });
});

test("a trip whose stamp is ahead of the server's, as after a restore, is replaced", async ({
  crew: { device, tripId },
}) => {
  const [key, text] = [...device.disk.values].find(([key]) => key.endsWith(`/trip/${tripId}`));
  const value = JSON.parse(text);
  Object.assign(value.data, { stamp: value.data.stamp + 1, gear: [] });
  device.disk.values.set(key, JSON.stringify(value));
  await device.restart();
  await device.openTrip(tripId);

  await device.engine.refresh();

  expect(device.getView(tripId).gear).toMatchObject([{ name: "Stove" }]);
});
