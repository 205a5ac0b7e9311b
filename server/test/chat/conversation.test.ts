import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createCrew, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

/** `member` has sent `message`. */
async function createChat() {
  const crew = await createCrew(server);
  const chatPath = `${crew.tripPath}/messages`;
  const message = await postOrFail(crew.member, chatPath, { text: "Gate code 4471" });
  const fetchEvents = async () => (await fetchSnapshot(crew.organizer, crew.trip.id)).events;
  return {
    ...crew,
    chatPath,
    message,
    messagePath: `${chatPath}/${message.id}`,
    postReply: () =>
      postOrFail(crew.organizer, chatPath, { text: "Thanks", replyToId: message.id }),
    fetchMessages: async () => (await crew.organizer.get(chatPath)).body.items,
    fetchPin: async () =>
      (await fetchEvents()).find(({ type }) => type === "pinnedMessage.changed")?.record.message,
  };
}

describe("a reply", () => {
  test("quotes its message", async () => {
    const { member, message, postReply } = await createChat();

    expect(await postReply()).toMatchObject({
      replyToId: message.id,
      quote: { senderId: member.id, text: "Gate code 4471" },
    });
  });

  test("is stored without a quote if its message was deleted meanwhile", async () => {
    const { member, messagePath, postReply } = await createChat();
    await member.delete(messagePath);

    expect(await postReply()).toMatchObject({ text: "Thanks", quote: null });
  });

  test("cannot quote another trip's message", async () => {
    const { organizer, message } = await createChat();
    const { id } = await createTrip(organizer);

    const response = await organizer.post(`/trips/${id}/messages`, {
      text: "Hi",
      replyToId: message.id,
    });

    expect(response.status).toBe(404);
  });

  test("is exported without the other person's text", async () => {
    const { organizer, postReply } = await createChat();
    await postReply();

    const { body } = await organizer.get("/me/export");

    expect(body.messages).toMatchObject([{ text: "Thanks", quote: null }]);
  });
});

describe("mentions", () => {
  test("keep only joined members, once each, also over the socket", async () => {
    const { organizer, member, trip } = await createChat();
    const client = await connectSocket(server.url, organizer.token, trip.id);
    const mentionIds = [member.id, randomUUID(), member.id];

    await client.sendFrame({ type: "message.send", id: randomUUID(), text: "@Sam", mentionIds });

    expect((await client.waitForFrame("message.new")).message.mentionIds).toEqual([member.id]);
  });

  test("of everyone are stored for the organizer", async () => {
    const { organizer, chatPath } = await createChat();

    const { body } = await organizer.post(chatPath, { text: "@everyone", mentionsEveryone: true });

    expect(body.mentionsEveryone).toBe(true);
  });

  test("of everyone are refused for a member", async () => {
    const { member, chatPath, fetchMessages } = await createChat();

    const response = await member.post(chatPath, { text: "@everyone", mentionsEveryone: true });

    expect(response.status).toBe(403);
    expect(await fetchMessages()).toHaveLength(1);
  });
});

describe("a reaction", () => {
  test("counts each member once", async () => {
    const { organizer, member, messagePath, fetchMessages } = await createChat();

    for (const user of [member, organizer, member])
      await user.put(`${messagePath}/reactions/heart`);

    expect((await fetchMessages())[0].reactions).toEqual({ heart: [member.id, organizer.id] });
  });

  test("is removed only for the caller", async () => {
    const { organizer, member, messagePath, fetchMessages } = await createChat();
    for (const user of [member, organizer]) await user.put(`${messagePath}/reactions/heart`);

    await member.delete(`${messagePath}/reactions/heart`);

    expect((await fetchMessages())[0].reactions).toEqual({ heart: [organizer.id] });
  });

  test("to a deleted message stores nothing", async () => {
    const { organizer, member, messagePath, fetchMessages } = await createChat();
    await member.delete(messagePath);

    expect((await organizer.put(`${messagePath}/reactions/heart`)).status).toBe(204);
    expect((await fetchMessages())[0].reactions).toEqual({});
  });

  test("must be a known one", async () => {
    const { member, messagePath } = await createChat();

    expect((await member.put(`${messagePath}/reactions/shrug`)).status).toBe(400);
  });

  test("goes with its author's account", async () => {
    const { organizer, member, chatPath, postReply, fetchMessages } = await createChat();
    const reactionsPath = `${chatPath}/${(await postReply()).id}/reactions`;
    for (const user of [member, organizer]) await user.put(`${reactionsPath}/heart`);
    await member.put(`${reactionsPath}/laugh`);

    await member.delete("/me");

    expect((await fetchMessages())[1].reactions).toEqual({ heart: [organizer.id] });
  });
});

describe("the pin", () => {
  test("carries its message's text", async () => {
    const { organizer, member, message, messagePath, fetchPin } = await createChat();

    await organizer.put(`${messagePath}/pin`);

    expect(await fetchPin()).toEqual({ id: message.id, senderId: member.id, text: message.text });
  });

  test("survives a late unpin of the message that it replaced", async () => {
    const { member, chatPath, messagePath, postReply, fetchPin } = await createChat();
    await member.put(`${messagePath}/pin`);
    await member.put(`${chatPath}/${(await postReply()).id}/pin`);

    await member.delete(`${messagePath}/pin`);

    expect(await fetchPin()).toMatchObject({ text: "Thanks" });
  });

  test("refuses a deleted message", async () => {
    const { member, messagePath } = await createChat();
    await member.delete(messagePath);

    expect((await member.put(`${messagePath}/pin`)).status).toBe(404);
  });
});

test.each([
  ["the message", ({ member, messagePath }) => member.delete(messagePath)],
  ["its sender's account", ({ member }) => member.delete("/me")],
])("deleting %s clears its quotes and its pin on every device", async (_name, deleteContent) => {
  const chat = await createChat();
  await chat.postReply();
  const { headers } = await chat.organizer.put(`${chat.messagePath}/pin`);

  await deleteContent(chat);

  const { body } = await chat.organizer.get(
    `${chat.tripPath}/changes?since=${headers.get("trip-stamp")}`,
  );
  expect(body.events.filter(({ type }) => /message/i.test(type))).toMatchObject([
    { type: "message.deleted" },
    { message: { text: "Thanks", quote: null } },
    { record: { message: null, deleted: true } },
  ]);
});
