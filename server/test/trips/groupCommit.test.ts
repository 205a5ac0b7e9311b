import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { sendMessage } from "../../src/chat/service";
import { removeMember } from "../../src/departures/service";
import { writeTripWithoutResult } from "../../src/tripCore/writeTrip";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();

/** Sends `messages` in one turn of the event loop, so that they wait together. */
async function sendTogether(messages: object[]) {
  const { member, trip, tripPath } = await createCrew(server);
  const results = await Promise.allSettled(
    messages.map(message => sendMessage(server.context, { userId: member.id }, trip.id, message)),
  );
  const { events, stamp } = (await member.get(`${tripPath}/changes`)).body;
  return { tripId: trip.id, results, stamp, events: events.filter(({ message }) => message) };
}

test("writes that wait together share a transaction", async () => {
  const { tripId } = await sendTogether([{ text: "One" }, { text: "Two" }]);

  const { rowCount } = await server.context.db.execute(
    sql`select distinct xmin::text from messages where trip_id = ${tripId}`,
  );
  expect(rowCount).toBe(1);
});

test("a refused write takes no other with it, and none is stored twice", async () => {
  const refused = { text: "Two", mentionsEveryone: true };

  const { results, events } = await sendTogether([{ text: "One" }, refused, { text: "Three" }]);

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(events.map(({ message }) => message.text)).toEqual(["One", "Three"]);
});

test("a repeat leaves the trip at the stamp of the write before it", async () => {
  const message = { id: randomUUID(), text: "One" };

  const { stamp, events } = await sendTogether([message, message]);

  expect(events).toMatchObject([{ stamp }]);
});

test("each write in a shared transaction has its own sender", async () => {
  const { organizer, member, trip } = await createCrew(server);

  const replies = await Promise.all(
    [member, organizer].map(({ id }) =>
      sendMessage(server.context, { userId: id }, trip.id, { text: "Hi" }),
    ),
  );

  expect(replies.map(({ result }) => result.senderId)).toEqual([member.id, organizer.id]);
});

test("a member who was removed earlier in the transaction is refused", async () => {
  const { organizer, member, trip } = await createCrew(server);

  const [, reply] = await Promise.allSettled([
    writeTripWithoutResult(server.context, { userId: organizer.id }, trip.id, write =>
      removeMember(write, member.id, {}),
    ),
    sendMessage(server.context, { userId: member.id }, trip.id, { text: "Hi" }),
  ]);

  expect(reply).toMatchObject({ reason: { code: "not_a_member" } });
});
