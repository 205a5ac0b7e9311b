import { randomUUID } from "node:crypto";
import { DAY_MS } from "@trailmuster/contract/durations";
import { expect, test } from "vitest";
import { deleteExpiredIdempotencyKeys } from "../../src/idempotency/service";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();

const createHeaders = () => ({ "idempotency-key": randomUUID(), prefer: "refusal=final" });

/** A member's edit is refused. Then they become the organizer, who may make it. */
async function createRefusedEdit() {
  const { organizer, member, tripPath } = await createCrew(server);
  const headers = createHeaders();
  const sendEdit = () => member.patch(tripPath, { name: "Renamed" }, headers);
  const refusal = await sendEdit();
  await organizer.put(`${tripPath}/organizer`, { userId: member.id });
  return { refusal, sendEdit };
}

test("a late duplicate gets the first refusal, although it would now be allowed", async () => {
  const { refusal, sendEdit } = await createRefusedEdit();

  expect(await sendEdit()).toMatchObject({ status: 403, body: refusal.body });
});

test("a cleanup deletes a refusal after a day", async () => {
  const { sendEdit } = await createRefusedEdit();
  const clock = { now: () => server.clock.now() + DAY_MS + 1 };

  await deleteExpiredIdempotencyKeys({ ...server.context, clock });

  expect((await sendEdit()).status).toBe(200);
});

test("a refusal in a batch is final", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  const requests = [{ method: "PATCH", url: tripPath, key: randomUUID(), body: { name: "New" } }];
  await member.post("/batch", { requests });
  await organizer.put(`${tripPath}/organizer`, { userId: member.id });

  const { body } = await member.post("/batch", { requests });

  expect(body.answers).toMatchObject([{ status: 403 }]);
});

test("concurrent requests with one key are all accepted or all refused", async () => {
  const { organizer, tripPath } = await createCrew(server);
  const headers = createHeaders();
  // Only the second is valid. Its transaction can begin before the first's refusal is stored.
  const endDates = ["2000-01-01", "2099-12-01"];

  const [first, second] = await Promise.all(
    endDates.map(endDate => organizer.patch(tripPath, { endDate }, headers)),
  );

  expect(first.status).toBe(second.status);
});

/** A member's mention of everyone is refused. Then they become the organizer, who may send it. */
async function createRefusedMessage() {
  const crew = await createCrew(server);
  const { organizer, member, tripPath } = crew;
  const message = { id: randomUUID(), text: "@everyone Leave at 6", mentionsEveryone: true };
  const refusal = await member.post(`${tripPath}/messages`, message, createHeaders());
  await organizer.put(`${tripPath}/organizer`, { userId: member.id });
  return { ...crew, message, refusal };
}

test("a delayed frame gets the refusal of the request that repeated it", async () => {
  const { member, trip, message, refusal } = await createRefusedMessage();
  const client = await connectSocket(server.url, member.token, trip.id);

  const reply = await client.sendFrame({ type: "message.send", ...message });

  expect(reply).toEqual({ type: "error", id: message.id, status: 403, ...refusal.body });
});

test("one user's refusal does not block another's message with that id", async () => {
  const { organizer, trip, message } = await createRefusedMessage();
  const client = await connectSocket(server.url, organizer.token, trip.id);

  expect(await client.sendMessage("Hello", message.id)).toMatchObject({ type: "ack" });
});
