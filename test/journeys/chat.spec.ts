import { createChat } from "./support/chatFixture";
import {
  getButton,
  getComposer,
  getMessage,
  readClipboard,
  sendMessage,
} from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";

test.describe("messages", () => {
  test("arrive live in both directions", async ({ server, openApp }) => {
    const { maya, jonas, path } = await createChat(server);
    const mayaPage = await openApp(maya, { path });
    const jonasPage = await openApp(jonas, { path });

    await sendMessage(mayaPage, "Who has a stove?");
    await expect(getMessage(jonasPage, "Who has a stove?")).toContainText("Maya ·");
    await sendMessage(jonasPage, "I do.");

    await expect(getMessage(mayaPage, "I do.")).toContainText("Jonas ·");
    await expect(jonasPage.getByText("sending")).toBeHidden();
  });

  test("show when they were written if they arrived much later", async ({ server, openApp }) => {
    const { maya, path, postAsJonas } = await createChat(server);
    await postAsJonas("At the pass.", "2020-08-01T19:12:00Z");

    const page = await openApp(maya, { path });

    await expect(getMessage(page, "At the pass.")).toContainText("Written Aug 1, 2020, 12:12 PM");
  });

  test("open their links in a new tab", async ({ server, openApp }) => {
    const { maya, path, postAsJonas } = await createChat(server);
    const url = `${server.url}/health`;
    await postAsJonas(`Check ${url}, then go.`);
    const page = await openApp(maya, { path });

    const newPage = page.context().waitForEvent("page");
    await page.getByRole("link", { name: url }).click();

    await expect(await newPage).toHaveURL(url);
    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("stay unread until the chat is visible", async ({ server, openApp }) => {
    const { maya, path, postAsJonas } = await createChat(server);
    const page = await openApp(maya, { path });
    await page.getByRole("tab", { name: "Overview" }).click();
    const chatTab = page.getByRole("tab", { name: "Chat" });

    await postAsJonas("Leaving at six.");
    await postAsJonas("Bring coffee.");
    await expect(chatTab).toContainText("2");
    await chatTab.click();

    await expect(chatTab).toHaveText("Chat");
  });
});

test.describe("message options", () => {
  test("Delete replaces the text for everyone", async ({ server, openApp }) => {
    const { maya, jonas, path, postAsJonas } = await createChat(server);
    await postAsJonas("Wrong chat");
    const mayaPage = await openApp(maya, { path });
    const jonasPage = await openApp(jonas, { path, hasTouch: true });

    await jonasPage.getByText("Wrong chat").tap();
    await getButton(jonasPage, "Delete").tap();
    await getButton(jonasPage, "Delete message").tap();

    await expect(jonasPage.getByText("Message deleted")).toBeVisible();
    await expect(mayaPage.getByText("Message deleted")).toBeVisible();
    await expect(mayaPage.getByText("Wrong chat")).toBeHidden();
  });

  test("Copy works by keyboard alone", async ({ server, openApp }) => {
    const { maya, path, postAsJonas } = await createChat(server);
    await postAsJonas("Gate code 4471");
    const page = await openApp(maya, { path });
    await expect(getMessage(page, "Gate code 4471")).toBeVisible();

    await getComposer(page).press("Shift+Tab");
    await page.keyboard.press("Enter");
    await getButton(page, "Copy").press("Enter");

    await expect.poll(() => readClipboard(page)).toBe("Gate code 4471");
  });

  test("Block hides the sender's past and future messages", async ({ server, openApp }) => {
    const { maya, path, postAsJonas } = await createChat(server);
    await postAsJonas("Buy my watches");
    const page = await openApp(maya, { path });

    await page.getByText("Buy my watches").click();
    await getButton(page, "Block Jonas").click();
    await getButton(page, "Block").click();
    await expect(page.getByText("Jonas is blocked.")).toBeVisible();
    await postAsJonas("Half price");
    // Events arrive in order, so once this message is sent the device has the one before it.
    await sendMessage(page, "Anyone else?");
    await expect(getMessage(page, "Anyone else?")).not.toContainText("sending");

    await expect(page.getByRole("article")).toHaveCount(1);
  });
});

test.describe("the composer", () => {
  test("sends on Enter and breaks the line on Shift+Enter", async ({ server, openApp }) => {
    const { maya, path } = await createChat(server);
    const page = await openApp(maya, { path });

    await getComposer(page).pressSequentially("Stove");
    await page.keyboard.press("Shift+Enter");
    await page.keyboard.type("Fuel");
    await expect(getComposer(page)).toHaveValue("Stove\nFuel");
    await page.keyboard.press("Enter");

    await expect(getMessage(page, "Stove Fuel")).toBeVisible();
    await expect(getComposer(page)).toBeEmpty();
    await expect(getComposer(page)).toBeFocused();
  });

  test("ignores Enter during IME composition", async ({ server, openApp }) => {
    const { maya, path } = await createChat(server);
    const page = await openApp(maya, { path });

    await getComposer(page).fill("やま");
    await getComposer(page).dispatchEvent("keydown", { key: "Enter", isComposing: true });
    await page.keyboard.type("!");

    await expect(getComposer(page)).toHaveValue("やま!");
  });

  test("grows with its text and shrinks after sending", async ({ server, openApp }) => {
    const { maya, path } = await createChat(server);
    const page = await openApp(maya, { path });
    const getHeight = () => getComposer(page).evaluate(element => element.clientHeight);
    const initialHeight = await getHeight();

    await getComposer(page).fill("Stove\nFuel\nPot");
    await expect.poll(getHeight).toBeGreaterThan(initialHeight);
    await page.keyboard.press("Enter");

    await expect.poll(getHeight).toBe(initialHeight);
  });

  test("explains an over-long message and keeps all of it", async ({ server, openApp }) => {
    const { maya, path } = await createChat(server);
    const page = await openApp(maya, { path });
    const longText = "🌲".repeat(1003);

    await getComposer(page).fill(longText);
    await page.keyboard.press("Enter");

    await expect(page.getByRole("alert")).toHaveText(
      "Message can be at most 1,000 characters. Shorten it by 3 to send.",
    );
    await expect(getComposer(page)).toHaveValue(longText);
  });

  test("keeps its draft after leaving the trip and reloading", async ({ server, openApp }) => {
    const { maya, path } = await createChat(server);
    const page = await openApp(maya, { path });

    await getComposer(page).fill("Half a thought");
    await getButton(page, "Back").click();
    await page.goto(path);

    await expect(getComposer(page)).toHaveValue("Half a thought");
  });

  test("keeps its reply when the chat moves to the side pane", async ({ server, openApp }) => {
    const { maya, path, postAsJonas } = await createChat(server);
    const question = await postAsJonas("Who has a spare oar?");
    const page = await openApp(maya, { path });
    await page.getByRole("button", { name: "Options for Jonas's message" }).press("Enter");
    await getButton(page, "Reply").click();
    await getComposer(page).fill("I do");

    await page.setViewportSize({ width: 1024, height: 768 });
    await page.getByRole("region", { name: "Chat" }).getByRole("button", { name: "Send" }).click();

    await expect(getMessage(page, "I do")).toContainText(question.text);
  });
});

test("a screen reader is told of an incoming message, not of earlier ones", async ({
  server,
  openApp,
}) => {
  const { maya, path, postAsJonas } = await createChat(server);
  await postAsJonas("Packing now.");
  const page = await openApp(maya, { path });
  await expect(getMessage(page, "Packing now.")).toBeVisible();
  await expect(page.getByRole("log")).toBeEmpty();

  await postAsJonas("Leaving at six.");

  await expect(page.getByRole("log")).toHaveText("Jonas: Leaving at six.");
});

test("a reaction, a pin and a reply with a mention are made offline", async ({
  server,
  openApp,
}) => {
  const { maya, jonas, path, tripPath, postAsJonas } = await createChat(server);
  const question = await postAsJonas("Who has a spare oar?");
  const page = await openApp(maya, { path });
  await goOffline(page, question.text);
  const optionsButton = page.getByRole("button", { name: "Options for Jonas's message" });

  await optionsButton.press("Enter");
  await page.getByRole("checkbox", { name: "Heart" }).click();
  await optionsButton.press("Enter");
  await getButton(page, "Pin for everyone").click();
  await optionsButton.press("Enter");
  await getButton(page, "Reply").click();
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type("@j");
  await getButton(page, "Mention Jonas").click();
  await page.keyboard.type("I do\n");
  await expect(getMessage(page, "@Jonas I do")).toContainText(question.text);
  await page.context().setOffline(false);

  const jonasPage = await openApp(jonas, { path });
  await expect(getMessage(jonasPage, "@Jonas I do")).toContainText(question.text);
  await expect(jonasPage.getByRole("checkbox", { name: "Heart, 1" })).toBeVisible();
  await expect(getButton(jonasPage, `Pinned message: ${question.text}`)).toBeVisible();
  expect((await jonas.get(`${tripPath}/messages`)).body.items[1].mentionIds).toEqual([jonas.id]);
});

test("a blocked sender shows in no quote or pin", async ({ server, openApp }) => {
  const { maya, jonas, path, tripPath, postAsJonas } = await createChat(server);
  const { id } = await postAsJonas("Buy my watches");
  await jonas.put(`${tripPath}/messages/${id}/pin`);
  await maya.post(`${tripPath}/messages`, { text: "No thanks", replyToId: id });
  await maya.put(`/me/blocks/${jonas.id}`);

  const page = await openApp(maya, { path });

  await expect(getMessage(page, "No thanks")).toBeVisible();
  await expect(page.getByText("Buy my watches")).toHaveCount(0);
});
