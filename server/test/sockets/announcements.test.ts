import { expect, test } from "vitest";
import { sendMessage } from "../../src/chat/service";
import type { TripAnnouncement } from "../../src/core/announcer";
import { removeMember } from "../../src/departures/service";
import { writeTripWithoutResult } from "../../src/tripCore/writeTrip";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket, type SocketClient } from "../support/socketClient";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();

/** Connects the member. Writes through `context` add to `announcements` and notify nobody. */
async function createRecordingRoom() {
  const crew = await createCrew(server);
  await server.context.announcer.flush();
  const client = await connectSocket(server.url, crew.member.token, crew.trip.id);
  const announcements: TripAnnouncement[] = [];
  const announcer = {
    ...server.context.announcer,
    announce: (announcement: TripAnnouncement) => announcements.push(announcement),
  };
  const context = { ...server.context, announcer };
  const caller = { userId: crew.organizer.id, tokenHash: "" };
  const sendText = (text: string) => sendMessage(context, caller, crew.trip.id, { text });
  const removeCrewMember = () =>
    writeTripWithoutResult(context, caller, crew.trip.id, write =>
      removeMember(write, crew.member.id, {}),
    );
  return { ...crew, client, announcements, context, caller, sendText, removeCrewMember };
}

async function waitForTexts(client: SocketClient, lastText: string) {
  await client.waitForFrame("message.new", ({ message }) => message.text === lastText);
  return client.getFrames("message.new").map(({ message }) => message.text);
}

test("a message's announced event equals the one in `changes`", async () => {
  const { member, trip, tripPath, announcements, context, caller } = await createRecordingRoom();
  const quoted = await postOrFail(member, `${tripPath}/messages`, { text: "Who has fuel?" });

  await sendMessage(context, caller, trip.id, {
    text: "I do",
    writtenAt: "2026-06-01T08:00:00.000Z",
    replyToId: quoted.id,
    mentionIds: [member.id],
  });

  const { body } = await member.get(`${tripPath}/changes?since=${Date.parse(quoted.sentAt)}`);
  expect(announcements).toEqual([{ tripId: trip.id, events: body.events }]);
});

test("a commit that also changes another record announces no events", async () => {
  const { trip, announcements, sendText, removeCrewMember } = await createRecordingRoom();

  await Promise.all([sendText("Bye"), removeCrewMember()]);

  expect(announcements).toEqual([{ tripId: trip.id }]);
});

test("text with JSON escapes arrives unchanged", async () => {
  const { organizer, tripPath, client } = await createRecordingRoom();
  const text = 'C:\\maps "north"\n\\u0000 🏕';

  await postOrFail(organizer, `${tripPath}/messages`, { text });

  expect((await client.waitForFrame("message.new")).message.text).toBe(text);
});

test("messages that are announced in reverse order arrive once, in stamp order", async () => {
  const { organizer, tripPath, client, announcements, sendText } = await createRecordingRoom();
  await sendText("One");
  await sendText("Two");

  for (const announcement of announcements.toReversed()) {
    server.context.announcer.announce(announcement);
    await server.context.announcer.flush();
  }
  await postOrFail(organizer, `${tripPath}/messages`, { text: "Three" });

  expect(await waitForTexts(client, "Three")).toEqual(["One", "Two", "Three"]);
});

test("a message does not reach a member whose removal was never announced", async () => {
  const { organizer, tripPath, client, removeCrewMember } = await createRecordingRoom();
  await removeCrewMember();

  await postOrFail(organizer, `${tripPath}/messages`, { text: "Sam is out" });

  expect((await client.closed).reason).toBe("not_a_member");
  expect(client.getFrames("message.new")).toEqual([]);
});
