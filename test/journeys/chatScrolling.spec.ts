import type { Locator, Page, Route } from "@playwright/test";
import { createLongChat } from "./support/chatFixture";
import { getCoveredText } from "./support/coveredScreens";
import { getButton, getMessage, sendMessage } from "./support/crewActions";
import { expect, test } from "./support/fixtures";

async function scrollUpTo(page: Page, target: Locator) {
  await page.getByRole("region", { name: "Messages" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    // `wheel` resolves before the scroll is applied, which happens in the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test("a long chat opens at the newest message and follows new ones", async ({
  server,
  openApp,
}) => {
  const { maya, path, postAsJonas } = await createLongChat(server, 60);
  const page = await openApp(maya, { path });
  await expect(getMessage(page, "Message 60")).toBeInViewport();

  for (const text of ["Long\n".repeat(12), "Short", "Last"]) await postAsJonas(text);

  await expect(getMessage(page, "Last")).toBeInViewport();
});

test("a new message does not move the messages being read", async ({ server, openApp }) => {
  const { maya, path, postAsJonas } = await createLongChat(server, 60);
  const page = await openApp(maya, { path });
  const oldMessage = getMessage(page, "Message 20");
  await scrollUpTo(page, oldMessage);
  const expectedBox = await oldMessage.boundingBox();

  await postAsJonas("Change of plan");
  await expect(getButton(page, "1 new message")).toBeVisible();

  expect(await oldMessage.boundingBox()).toEqual(expectedBox);
});

test("the new messages button scrolls to the newest message", async ({ server, openApp }) => {
  const { maya, path, postAsJonas } = await createLongChat(server, 60);
  const page = await openApp(maya, { path });
  await scrollUpTo(page, getMessage(page, "Message 5"));
  await postAsJonas("Change of plan");

  await getButton(page, "1 new message").click();

  await expect(getMessage(page, "Change of plan")).toBeInViewport();
  await expect(getButton(page, "1 new message")).toBeHidden();
});

test("sending scrolls to the sent message", async ({ server, openApp }) => {
  const { maya, path } = await createLongChat(server, 60);
  const page = await openApp(maya, { path });
  await scrollUpTo(page, getMessage(page, "Message 5"));

  await sendMessage(page, "Caught up");

  await expect(getMessage(page, "Caught up")).toBeInViewport();
});

test("the Send button leaves the focus in the field", async ({ server, openApp }) => {
  const { maya, path } = await createLongChat(server, 1);
  const page = await openApp(maya, { path });
  const field = page.getByRole("textbox", { name: "Message the crew" });
  await field.fill("On my way");

  await getButton(page, "Send").click();

  await expect(getMessage(page, "On my way")).toBeVisible();
  await expect(field).toBeFocused();
});

test("scrolling to the top loads older messages without a jump", async ({ server, openApp }) => {
  const { maya, path } = await createLongChat(server, 230);
  const page = await openApp(maya, { path, serviceWorkers: "block" });
  const heldRequests: Route[] = [];
  await page.route("**/messages?before=*", route => heldRequests.push(route));
  await scrollUpTo(page, getButton(page, "Load older messages"));
  const visibleText = page.getByText("Message 33", { exact: true });
  const expectedBox = await visibleText.boundingBox();

  await expect.poll(() => heldRequests.length).toBe(1);
  await heldRequests[0]?.continue();
  await expect(getButton(page, "Load older messages")).toBeHidden();

  await expect.poll(() => visibleText.boundingBox()).toEqual(expectedBox);
  await scrollUpTo(page, getMessage(page, "Message 1"));
});

test("the newest message stays visible when the list shrinks", async ({ server, openApp }) => {
  const { maya, path } = await createLongChat(server, 60);
  const page = await openApp(maya, { path });
  await expect(getMessage(page, "Message 60")).toBeInViewport();

  // The height that an on-screen keyboard leaves.
  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getMessage(page, "Message 60")).toBeInViewport();
});

test("the chat opens at the first unread message, even on an older page", async ({
  server,
  openApp,
}) => {
  const { maya, path } = await createLongChat(server, 230, 20);

  const page = await openApp(maya, { path });

  await expect(page.getByText("210 new", { exact: true })).toBeInViewport();
  await expect(getMessage(page, "Message 21")).toBeInViewport();
  await expect(page.getByRole("button", { name: /^(19|20)\d new messages$/ })).toBeVisible();
});

test("returning to the chat opens it at what arrived meanwhile", async ({ server, openApp }) => {
  const { maya, path, postAsJonas } = await createLongChat(server, 5);
  const page = await openApp(maya, { path });
  await page.getByRole("tab", { name: "Overview" }).click();
  for (let number = 1; number <= 30; number++) await postAsJonas(`Later ${number}`);

  await page.getByRole("tab", { name: "30 unread" }).click();

  await expect(page.getByText("30 new", { exact: true })).toBeInViewport();
});

test("a chat that was mounted in the background opens at the newest message", async ({
  server,
  openApp,
}) => {
  const { maya, tripPath } = await createLongChat(server, 60);
  const page = await openApp(maya, { path: `/app${tripPath}` });
  await expect(getCoveredText(page, "Message 60")).toBeAttached();

  await page.getByRole("tab", { name: "Chat" }).click();

  await expect(getMessage(page, "Message 60")).toBeInViewport({ ratio: 1 });
});

test("a chat that was mounted in the background marks nothing as read", async ({
  server,
  openApp,
}) => {
  const { maya, tripPath, postAsJonas } = await createLongChat(server, 5, 4);
  const page = await openApp(maya, { path: `/app${tripPath}` });
  await expect(getCoveredText(page, "Message 5")).toBeAttached();
  for (let number = 1; number <= 29; number++) await postAsJonas(`Later ${number}`);

  await page.getByRole("tab", { name: "30 unread" }).click();

  await expect(page.getByText("30 new", { exact: true })).toBeInViewport();
});

test("a chat that was mounted in the background loads no older page", async ({
  server,
  openApp,
}) => {
  const { maya, tripPath } = await createLongChat(server, 230, 2);
  const page = await openApp(maya, { path: `/app${tripPath}`, serviceWorkers: "block" });
  const pageRequests: Route[] = [];
  await page.route("**/messages?before=*", route => pageRequests.push(route));
  await expect(getCoveredText(page, "Load older messages")).toBeAttached();

  // The round trip outlasts the list's first layout, which would request the page.
  await maya.patch(tripPath, { name: "Larch March" });
  await expect(page.getByRole("heading", { name: "Larch March" })).toBeVisible();

  expect(pageRequests).toHaveLength(0);
});

test("a pin of a message on an older page shows, and leads to it", async ({ server, openApp }) => {
  const { maya, path, tripPath, messages } = await createLongChat(server, 230);
  await maya.put(`${tripPath}/messages/${messages[9].id}/pin`);
  const page = await openApp(maya, { path });

  await getButton(page, "Pinned message: Message 10").click();
  await getButton(page, "Show in chat").click();

  await expect(getMessage(page, "Message 10")).toBeInViewport();
});
