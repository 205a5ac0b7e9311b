import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { BYTE_LIMITS, COUNT_LIMITS } from "@trailmuster/contract/limits";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { MAX_REQUESTS_PER_USER } from "../../src/core/admission";
import { createLogRecorder } from "../support/logRecorder";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer({ services: { logger: createLogRecorder().logger } });

/** Holds the trip's lock, as a frozen server would, until the returned function is called. */
async function holdTripLock(tripId: string) {
  const client = new pg.Client(server.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("begin");
  await client.query("select from trips where id = $1 for update", [tripId]);
  return () => client.query("rollback");
}

function sendMessages(user, tripPath: string, count: number) {
  return Array.from({ length: count }, () => user.post(`${tripPath}/messages`, { text: "Hi" }));
}

/** Announces the largest avatar and sends none of it. Resolves to the status, if one comes. */
async function startAvatarUpload({ token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "image/jpeg",
    "content-length": BYTE_LIMITS.avatar,
  };
  const upload = request(`${server.url}/me/avatar`, { method: "PUT", headers, agent: false });
  onTestFinished(() => void upload.destroy());
  upload.flushHeaders();
  const [response] = await once(upload, "response").catch(() => []);
  return response?.statusCode;
}

test("writes that wait for one trip's lock do not hold up another trip", async () => {
  const [locked, other] = await Promise.all([createCrew(server), createCrew(server)]);
  const releaseLock = await holdTripLock(locked.trip.id);
  const waitingWrites = sendMessages(locked.member, locked.tripPath, 30);

  const [bystanderWrite] = await Promise.all(sendMessages(other.member, other.tripPath, 1));

  expect(bystanderWrite.status).toBe(201);
  await releaseLock();
  await Promise.all(waitingWrites);
});

test("a gear item that waits for one trip's lock does not hold up another trip's", async () => {
  const [locked, other] = await Promise.all([createCrew(server), createCrew(server)]);
  const addItem = ({ member, tripPath }) =>
    member.post(`${tripPath}/gear/batch`, { items: [{ name: "Stove" }] });
  await addItem(other);
  const releaseLock = await holdTripLock(locked.trip.id);
  const waitingWrite = addItem(locked);
  await other.member.get("/me");

  const firstResponse = await Promise.race([waitingWrite, addItem(other)]);

  expect(firstResponse.status).toBe(201);
  await releaseLock();
  await waitingWrite;
});

test("a write that cannot get its lock is told to retry", async () => {
  const { member, trip, tripPath } = await createCrew(server);
  await holdTripLock(trip.id);
  // The key's insert fails too, and its error must not hide the lock timeout.
  const headers = { "idempotency-key": randomUUID() };

  const response = await member.post(`${tripPath}/messages`, { text: "Hi" }, headers);

  expect(response).toMatchObject({ status: 503, body: { code: "server_busy" } });
  expect(response.headers.get("retry-after")).toBe("1");
});

test("a user's request past the number in flight is refused first", async () => {
  const { member, trip, tripPath } = await createCrew(server);
  const releaseLock = await holdTripLock(trip.id);
  const writes = sendMessages(member, tripPath, MAX_REQUESTS_PER_USER + 10);

  const isRefusal = ({ status }) => status === 429 || Promise.reject();
  await expect(Promise.any(writes.map(write => write.then(isRefusal)))).resolves.toBe(true);

  await releaseLock();
  await Promise.all(writes);
});

test("a batched request stops counting as in flight once it is answered", async () => {
  const { member, tripPath } = await createCrew(server);
  const requests = Array(10).fill({
    method: "POST",
    url: `${tripPath}/messages`,
    body: { text: "Hi" },
  });

  for (let count = 0; count <= MAX_REQUESTS_PER_USER; count += requests.length) {
    const { body } = await member.post("/batch", { requests });
    expect(body.answers.map(({ status }) => status)).toEqual(Array(10).fill(204));
  }
});

test("a user's third large body is refused before it is read", async () => {
  const user = await server.createUser();

  expect(await Promise.race([user, user, user].map(startAvatarUpload))).toBe(429);
});

test("a route's seventh large body is refused before it is read", async () => {
  const users = await Promise.all(Array.from({ length: 7 }, () => server.createUser()));

  expect(await Promise.race(users.map(startAvatarUpload))).toBe(503);
});

test("a body of a million empty items is too large", async () => {
  const { member, tripPath } = await createCrew(server);

  const response = await member.post(`${tripPath}/gear/batch`, {
    items: Array(1_000_000).fill({}),
  });

  expect(response).toMatchObject({ status: 413, body: { code: "limit_exceeded" } });
});

test("punctuation inside text does not count as values", async () => {
  const { member, tripPath } = await createCrew(server);
  const items = Array(200).fill({ name: "Rope", note: '\\",{['.repeat(200) });

  expect((await member.post(`${tripPath}/gear/batch`, { items })).status).toBe(201);
});

test("the largest gear batch, with every field, is within the limit on JSON values", async () => {
  const { organizer, tripPath } = await createCrew(server);
  const fields = { category: "Camp", quantity: 1, weightGrams: 5, note: "", everyoneBrings: false };
  const items = Array.from({ length: COUNT_LIMITS.gearItemsPerTrip }, (_, index) => ({
    ...fields,
    id: randomUUID(),
    name: `Item ${index}`,
    assigneeId: null,
    isRepeat: false,
  }));

  const response = await organizer.post(`${tripPath}/gear/batch`, { items });

  expect(response.status).toBe(201);
});
