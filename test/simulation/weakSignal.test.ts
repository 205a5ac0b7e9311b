import { randomUUID } from "node:crypto";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { newTripSchema } from "@trailmuster/contract/trips";
import { createTrip, postOrFail, TRIP_FIELDS } from "@trailmuster/server/test/support/crew";
import { expect } from "vitest";
import { CLAIM, expectLive, fetchItems, listTexts, submitMessage, test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

function buildNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Item ${index}`);
}

function submitItems({ engine }, tripId: string, names: string[]) {
  const items = names.map(name => newGearItemSchema.parse({ id: randomUUID(), name }));
  return engine.submit({ type: "gear.add", tripId, items });
}

/** Goes offline, and adds each item as a change of its own. */
async function queueItems(device, tripId: string, names: string[]) {
  device.setConnected(false);
  for (const name of names) await submitItems(device, tripId, [name]);
}

async function reconnectDevice(device) {
  device.setConnected(true);
  await waitForIdle(device);
}

async function fetchGearNames(user, tripUrl: string) {
  return (await fetchItems(user, `${tripUrl}/gear`)).map(({ name }) => name);
}

function countRequests({ network }, request: string) {
  return network.requests.filter(other => other === request).length;
}

/** Creates a past trip, which a device fetches only when it is opened. */
async function createPastTrip(user) {
  const { id } = await createTrip(user, { startDate: "2020-01-01", endDate: "2020-01-02" });
  return { tripId: id, tripUrl: `/trips/${id}` };
}

/** Adds four pages of gear. */
function postLargeGearList(user, tripUrl: string) {
  const items = buildNames(400).map(name => ({ name, note: "n".repeat(1000) }));
  return postOrFail(user, `${tripUrl}/gear/batch`, { items });
}

/** Opens the trip, whose second page is lost. The retry is due in a second. */
async function fetchFirstPage(device, tripId: string) {
  await waitForIdle(device);
  device.network.readFaults.push(undefined, "loseReply");
  device.engine.openTrip(tripId);
  await waitForIdle(device);
}

test("a first fetch shows its progress", async ({ crew: { device, maya } }) => {
  const { tripId, tripUrl } = await createPastTrip(maya);
  await postLargeGearList(maya, tripUrl);

  await fetchFirstPage(device, tripId);

  const status = device.read(device.engine.selectors.getTripStatus(tripId));
  expect(status).toEqual({ status: "loading", progress: 0.25 });
});

test("a first fetch resumes at the page that was lost", async ({ crew: { device, maya } }) => {
  const { tripId, tripUrl } = await createPastTrip(maya);
  await postLargeGearList(maya, tripUrl);
  await fetchFirstPage(device, tripId);

  await advanceTime(1000, device);

  expect(countRequests(device, `GET ${tripUrl}/snapshot`)).toBe(5);
  expect(device.getView(tripId).gear).toEqual(await fetchItems(maya, `${tripUrl}/gear`));
});

test("a first fetch has no gap in chat that grows between its pages", async ({
  crew: { device, maya },
}) => {
  const { tripId, tripUrl } = await createPastTrip(maya);
  const postMessages = async (count: number) => {
    for (const name of buildNames(count))
      await postOrFail(maya, `${tripUrl}/messages`, { text: name.padEnd(1000, ".") });
  };
  await postMessages(200);
  await fetchFirstPage(device, tripId);

  await postMessages(150);
  await advanceTime(1000, device);

  expect(device.getView(tripId).messages).toEqual(await fetchItems(maya, `${tripUrl}/messages`));
});

test("a first fetch starts again after a database restore", async ({
  cluster,
  crew: { device, maya },
}) => {
  const { tripId, tripUrl } = await createPastTrip(maya);
  const restoreDump = await cluster.dumpDatabase();
  await postLargeGearList(maya, tripUrl);
  await fetchFirstPage(device, tripId);

  await restoreDump();
  await advanceTime(1000, device);

  expect(device.getView(tripId).gear).toEqual([]);
});

test("150 waiting changes arrive in order, in six requests", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  await queueItems(device, tripId, buildNames(150));

  await reconnectDevice(device);

  expect(await fetchGearNames(jonas, tripUrl)).toEqual(["Stove", ...buildNames(150)]);
  expect(countRequests(device, "POST /batch")).toBe(6);
});

test("a batch whose reply is lost halfway applies each change once", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  await queueItems(device, tripId, buildNames(4));
  device.network.writeFaults.push("loseReplyHalfway");
  await reconnectDevice(device);
  expect(await fetchGearNames(jonas, tripUrl)).toEqual(["Stove", ...buildNames(2)]);

  await advanceTime(1000, device);

  expect(await fetchGearNames(jonas, tripUrl)).toEqual(["Stove", ...buildNames(4)]);
});

test("a refusal in a batch does not hold back the changes after it", async ({
  crew: { device, tripId, tripUrl, itemId, jonas },
}) => {
  await queueItems(device, tripId, ["Tarp"]);
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  await queueItems(device, tripId, ["Rope"]);
  await postOrFail(jonas, `${tripUrl}/gear/${itemId}/claim`, CLAIM);

  await reconnectDevice(device);

  expect(await fetchGearNames(jonas, tripUrl)).toEqual(["Stove", "Tarp", "Rope"]);
  expect(device.read(device.engine.selectors.refusedSubmissions)).toMatchObject([
    { state: { reason: "Already claimed by Jonas" } },
  ]);
});

test("a batch for a deleted trip is refused in one request", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  await queueItems(device, tripId, buildNames(10));
  await jonas.delete(tripUrl);

  await reconnectDevice(device);

  expect(device.status.refusedCount).toBe(10);
  expect(countRequests(device, "POST /batch")).toBe(1);
});

test("an import too large for a batch keeps its position", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  await queueItems(device, tripId, ["Tarp"]);
  await submitItems(device, tripId, buildNames(600));
  await queueItems(device, tripId, ["Rope"]);

  await reconnectDevice(device);

  expect(await fetchGearNames(jonas, tripUrl)).toEqual([
    "Stove",
    "Tarp",
    ...buildNames(600),
    "Rope",
  ]);
});

test("a message overtakes a change that has no reply yet", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  device.network.writeFaults.push("delayReply");
  await submitItems(device, tripId, buildNames(100));

  await submitMessage(device, tripId, "At the trailhead");
  await waitForIdle(device);

  expect(listTexts(await fetchItems(jonas, `${tripUrl}/messages`))).toEqual(["At the trailhead"]);
});

test("a message waits for the creation of its trip", async ({ crew: { device, maya } }) => {
  const tripId = randomUUID();
  device.network.writeFaults.push("dropRequest");
  device.engine.submit({ type: "trip.create", tripId, fields: newTripSchema.parse(TRIP_FIELDS) });

  await submitMessage(device, tripId, "Who's in?");
  await advanceTime(1000, device);

  expect(listTexts(await fetchItems(maya, `/trips/${tripId}/messages`))).toEqual(["Who's in?"]);
});

test("a message waits for the creation of a guest whom it names", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  const guest = { id: randomUUID(), displayName: "Kai" };
  const message = { messageId: randomUUID(), text: "@Kai is in", writtenAt: CLAIM.claimedAt };
  device.network.writeFaults.push("dropRequest", "dropRequest");
  await device.engine.submit({ type: "guest.add", tripId, guest });

  await device.engine.submit({ type: "message.send", tripId, ...message, mentionIds: [guest.id] });
  await advanceTime(2000, device);

  expect(await fetchItems(jonas, `${tripUrl}/messages`)).toMatchObject([
    { mentionIds: [guest.id] },
  ]);
});

test("a friend's import arrives by a fetch", async ({
  crew: { device, tripId, tripUrl, jonas },
}) => {
  await postLargeGearList(jonas, tripUrl);

  await expectLive(device, () => device.getView(tripId).gear).toHaveLength(401);
  expect(device.network.requests).toContain(`GET ${tripUrl}/changes`);
});
