import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";

const server = useSharedServer();

async function createChat() {
  const crew = await createCrew(server);
  const chatPath = `${crew.tripPath}/messages`;
  const fetchMessages = async (query = "") => (await crew.member.get(chatPath + query)).body.items;
  return { ...crew, chatPath, fetchMessages };
}

test("a repeated id stores one message and keeps the trip's stamp", async () => {
  const { member, chatPath, fetchMessages } = await createChat();
  const message = { id: randomUUID(), text: "Leaving at six" };
  const first = await member.post(chatPath, message);

  const repeat = await member.post(chatPath, message);

  expect(await fetchMessages()).toEqual([first.body]);
  expect(repeat.headers.get("trip-stamp")).toBe(first.headers.get("trip-stamp"));
});

test("the same text under a new id is a second message", async () => {
  const { member, chatPath, fetchMessages } = await createChat();

  await member.post(chatPath, { id: randomUUID(), text: "Yes" });
  await member.post(chatPath, { id: randomUUID(), text: "Yes" });

  expect(await fetchMessages()).toHaveLength(2);
});

test("another member's message id is refused", async () => {
  const { organizer, member, chatPath } = await createChat();
  const { id } = await postOrFail(member, chatPath, { text: "Mine" });

  expect((await organizer.post(chatPath, { id, text: "No, mine" })).status).toBe(409);
});

test("a message written days ago is ordered by its arrival", async () => {
  const { member, chatPath, fetchMessages } = await createChat();
  const writtenAt = "2020-01-01T08:00:00.000Z";

  await member.post(chatPath, { text: "From town" });
  await member.post(chatPath, { text: "From the canyon", writtenAt });

  expect(await fetchMessages()).toMatchObject([
    { text: "From town" },
    { text: "From the canyon", writtenAt },
  ]);
});

test("a deleted message keeps its position and loses its text", async () => {
  const { member, chatPath, fetchMessages } = await createChat();
  const first = await postOrFail(member, chatPath, { text: "Oops" });
  const second = await postOrFail(member, chatPath, { text: "Ignore that" });

  await member.delete(`${chatPath}/${first.id}`);

  expect(await fetchMessages()).toEqual([{ ...first, text: "", state: "deleted" }, second]);
});

test("resending a deleted message does not restore it", async () => {
  const { member, chatPath, fetchMessages } = await createChat();
  const { id, text } = await postOrFail(member, chatPath, { text: "Oops" });
  await member.delete(`${chatPath}/${id}`);

  expect((await member.post(chatPath, { id, text })).status).toBe(201);
  expect(await fetchMessages()).toMatchObject([{ text: "", state: "deleted" }]);
});

describe("a chat of 205 messages", () => {
  const texts = Array.from({ length: 205 }, (_, index) => `Message ${index}`);
  let chat: Awaited<ReturnType<typeof createChat>>;
  beforeAll(async () => {
    chat = await createChat();
    for (const text of texts) await postOrFail(chat.member, chat.chatPath, { text });
  });

  test("is paged backwards in pages of 200, each oldest first", async () => {
    const newestPage = await chat.fetchMessages();
    const olderPage = await chat.fetchMessages(`?before=${newestPage[0].id}`);

    expect(newestPage.map(message => message.text)).toEqual(texts.slice(5));
    expect(olderPage.map(message => message.text)).toEqual(texts.slice(0, 5));
  });

  test("contributes its newest 200 to the whole trip", async () => {
    const { events } = await fetchSnapshot(chat.member, chat.trip.id);

    expect(events.flatMap(event => event.message?.text ?? [])).toEqual(texts.slice(5));
  });
});
