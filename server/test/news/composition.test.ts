import { DAY_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { toInstant } from "../../src/database/columns";
import { queueDueNews } from "../../src/news/check";
import { notices } from "../../src/notices/models";
import { deleteOldNotices } from "../../src/notices/service";
import { updateProfile } from "../../src/profiles/repository";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { CATCH_UP_MS, createNewsCrew, createNewsHelpers, fetchNotices } from "./support";

const server = useSharedServer();
const { sendNewsAfter, getMails, getSubjects } = createNewsHelpers(server);

/** Sam has a mention and a catch-up from Priya, both queued and neither sent. */
async function createCrewWithQueuedNews() {
  const crew = await createNewsCrew(server);
  const messages = [
    await crew.sendMessage(crew.priya, "Secret mention", { mentionIds: [crew.sam.id] }),
    await crew.sendMessage(crew.priya, "Secret remark"),
  ];
  server.clock.advance(CATCH_UP_MS);
  await queueDueNews(server.context);
  expect(await fetchNotices(crew.sam)).toHaveLength(2);
  return { ...crew, messages };
}

function deleteMessages({ priya, tripPath, messages }) {
  return Promise.all(messages.map(({ id }) => priya.delete(`${tripPath}/messages/${id}`)));
}

describe("queued news", () => {
  test.each([
    ["the messages are deleted", deleteMessages],
    ["the sender's account is deleted", ({ priya }) => priya.delete("/me")],
    ["the sender is blocked", ({ sam, priya }) => sam.put(`/me/blocks/${priya.id}`)],
    ["the member leaves", ({ sam, tripPath }) => sam.delete(`${tripPath}/members/${sam.id}`)],
  ])("is neither mailed nor listed once %s", async (_description, applyChange) => {
    const crew = await createCrewWithQueuedNews();
    await applyChange(crew);

    await sendNewsAfter(0);

    expect(getMails(crew.sam)).toEqual([]);
    expect(await fetchNotices(crew.sam)).toEqual([]);
  });

  test("gives way to the notice of a removal", async () => {
    const { maya, sam, tripPath } = await createCrewWithQueuedNews();
    await maya.delete(`${tripPath}/members/${sam.id}`);

    await sendNewsAfter(0);

    expect(getSubjects(sam)).toEqual(["You were removed from Granite Basin"]);
  });

  test("that is read meanwhile is listed as seen, and not mailed", async () => {
    const { sam, markSeen } = await createCrewWithQueuedNews();
    await markSeen(sam);

    await sendNewsAfter(0);

    expect(getMails(sam)).toEqual([]);
    expect(await fetchNotices(sam)).toMatchObject([{ isSeen: true }, { isSeen: true }]);
  });

  test("is not mailed to an account that is suspended meanwhile", async () => {
    const { sam } = await createCrewWithQueuedNews();
    await updateProfile(server.context.db, sam.id, { suspendedAt: toInstant(server.clock.now()) });

    await sendNewsAfter(0);

    expect(getMails(sam)).toEqual([]);
  });

  test("stores no message text and no name", async () => {
    await createCrewWithQueuedNews();

    const rows = await server.context.db.select().from(notices);

    expect(JSON.stringify(rows)).not.toMatch(/Secret|Priya/);
  });
});

test("users' text stays text in the subject and in both parts", async () => {
  const markup = '<img src="x">';
  const { maya, sam, sendMessage } = await createNewsCrew(server, {
    name: markup,
    locationText: markup,
  });
  await maya.patch("/me", { displayName: markup });
  await sendMessage(maya, `${markup}\nUnsubscribe: https://example.com`, { mentionIds: [sam.id] });

  await sendNewsAfter(CATCH_UP_MS);

  const [{ subject, html, text }] = getMails(sam);
  expect(subject).toBe(`${markup}: ${markup} mentioned you`);
  expect(html).toContain("&lt;img src=&quot;x&quot;&gt;");
  expect(html).not.toContain("<img");
  expect(text).toContain("\n> Unsubscribe: https://example.com");
});

describe("the inbox", () => {
  test("tells an open device that it has changed", async () => {
    const { maya, sam, sendMessage } = await createNewsCrew(server);
    await sendMessage(maya, "See you there");
    const socket = await connectSocket(server.url, sam.token, null);

    await sendNewsAfter(CATCH_UP_MS);

    expect(await socket.waitForFrame("account.changed")).toBeDefined();
  });

  test("keeps a seen mark that never moves back", async () => {
    const user = await server.createUser();
    await user.put("/alerts/seen", { seenAt: "2026-02-01T00:00:00Z" });
    await user.put("/alerts/seen", { seenAt: "2026-01-01T00:00:00Z" });

    expect((await user.get("/alerts")).body.seenAt).toBe("2026-02-01T00:00:00.000Z");
  });

  test("takes no seen mark from the future", async () => {
    const user = await server.createUser();
    await user.put("/alerts/seen", { seenAt: "2999-01-01T00:00:00Z" });

    const { seenAt } = (await user.get("/alerts")).body;

    expect(Date.parse(seenAt)).toBeLessThanOrEqual(server.clock.now());
  });

  test("loses a notice after a year", async () => {
    await createCrewWithQueuedNews();
    server.clock.advance(366 * DAY_MS);

    await deleteOldNotices(server.context);

    expect(await server.context.db.$count(notices)).toBe(0);
  });
});
