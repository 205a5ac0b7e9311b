import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { createSession } from "../../src/auth/sessions";
import { isMembershipReadMark, readMarks, seenStamps } from "../../src/readMarks/models";
import { memberships } from "../../src/tripCore/models";
import { joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createCrew, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

async function createChat() {
  const crew = await createCrew(server);
  const message = await postOrFail(crew.organizer, `${crew.tripPath}/messages`, { text: "Hello" });
  return { ...crew, seenPath: `${crew.tripPath}/seen`, stamp: Date.parse(message.sentAt) };
}

async function fetchMark(user) {
  return (await user.get("/trips")).body.items[0].readMark;
}

test("a stamp alone marks both the chat and the activity", async () => {
  const { member, seenPath, stamp } = await createChat();

  await member.put(seenPath, { stamp });

  expect(await fetchMark(member)).toEqual({ stamp, activityStamp: stamp });
});

test("neither stamp moves back", async () => {
  const { member, seenPath, stamp } = await createChat();
  await member.put(seenPath, { stamp, activityStamp: 1 });

  await member.put(seenPath, { stamp: 1, activityStamp: 5 });

  expect(await fetchMark(member)).toEqual({ stamp, activityStamp: 5 });
});

test("a mark stops at the trip's latest stamp", async () => {
  const { member, seenPath, stamp } = await createChat();

  await member.put(seenPath, { stamp: Number.MAX_SAFE_INTEGER });

  expect(await fetchMark(member)).toEqual({ stamp, activityStamp: stamp });
});

test("a mark changes nothing that another member can read", async () => {
  const { organizer, member, trip, seenPath, stamp } = await createChat();
  const snapshot = await fetchSnapshot(organizer, trip.id);

  await member.put(seenPath, { stamp });

  expect(await fetchSnapshot(organizer, trip.id)).toEqual(snapshot);
  expect(await fetchMark(organizer)).toBeUndefined();
});

test("a mark is announced to the reader's other device and to no other member", async () => {
  const { organizer, member, trip, seenPath, stamp } = await createChat();
  const organizerDevice = await connectSocket(server.url, organizer.token, null);
  const token = await createSession(server.context, member.id);
  const secondDevice = await connectSocket(server.url, token, null);

  await member.put(seenPath, { stamp });

  expect(await secondDevice.waitForFrame("readMark.changed")).toEqual({
    type: "readMark.changed",
    tripId: trip.id,
    readMark: { stamp, activityStamp: stamp },
  });
  await organizerDevice.sendFrame({ type: "ping" });
  expect(organizerDevice.getFrames("readMark.changed")).toEqual([]);
});

test("a new member has seen the history, and not what follows", async () => {
  const { organizer, trip, tripPath, stamp } = await createChat();
  const newcomer = await server.createUser();
  await joinTrip(organizer, trip.id, newcomer);
  const next = await postOrFail(organizer, `${tripPath}/messages`, { text: "Welcome" });

  const [seen] = await server.context.db
    .select(seenStamps)
    .from(memberships)
    .leftJoin(readMarks, isMembershipReadMark)
    .where(eq(memberships.userId, newcomer.id));

  expect(seen.stamp).toBeGreaterThanOrEqual(stamp);
  expect(seen.stamp).toBeLessThan(Date.parse(next.sentAt));
});

test("deleting the account deletes its marks", async () => {
  const { member, seenPath, stamp } = await createChat();
  await member.put(seenPath, { stamp });

  await member.delete("/me");

  expect(await server.context.db.$count(readMarks, eq(readMarks.userId, member.id))).toBe(0);
});
