import { createChat } from "./support/chatFixture";
import { getButton, getMessage, readClipboard, sendMessage } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { getSavedDataBanner, goOffline } from "./support/offline";
import { signInWithCode } from "./support/signIn";
import { pressDialogButton } from "./support/tripPages";

const SAVED_MESSAGE = "Who is driving?";

let chat: Awaited<ReturnType<typeof createChat>>;
let tripUrl: string;

test.beforeEach(async ({ server }) => {
  chat = await createChat(server);
  tripUrl = `/trips/${(await chat.postAsJonas(SAVED_MESSAGE)).tripId}`;
});

async function fetchMessageTexts() {
  return (await chat.jonas.get(`${tripUrl}/messages`)).body.items.map(({ text }) => text);
}

test("an offline message shows sending, then reaches the others", async ({ openApp }) => {
  const maya = await openApp(chat.maya, { path: chat.path });
  const jonas = await openApp(chat.jonas, { path: chat.path });
  await goOffline(maya, SAVED_MESSAGE);

  await sendMessage(maya, "I can drive");
  await expect(getMessage(maya, "I can drive")).toContainText("sending");
  await maya.context().setOffline(false);

  await expect(getMessage(jonas, "I can drive")).toBeVisible();
  await expect(getMessage(maya, "I can drive")).not.toContainText("sending");
});

test("a cold start with no network opens a trip that was never opened", async ({ openApp }) => {
  const firstPage = await openApp(chat.maya);
  await goOffline(firstPage, SAVED_MESSAGE);
  await firstPage.close();

  const page = await firstPage.context().newPage();
  await page.goto("/");
  await expect(getSavedDataBanner(page)).toContainText(/\d:\d\d [AP]M/);
  await page.getByRole("button", { name: "Granite Basin" }).click();
  await page.getByRole("tab", { name: "Chat" }).click();

  await expect(getMessage(page, SAVED_MESSAGE)).toContainText("Jonas");
});

test("changes made offline in two tabs all arrive, once and in order", async ({ openApp }) => {
  const firstTab = await openApp(chat.maya, { path: chat.path });
  await goOffline(firstTab, SAVED_MESSAGE);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(chat.path);
  await expect(getMessage(secondTab, SAVED_MESSAGE)).toBeVisible();

  await sendMessage(firstTab, "From the first tab");
  await expect(getMessage(secondTab, "From the first tab")).toBeVisible();
  await sendMessage(secondTab, "From the second tab");
  await expect(getButton(firstTab, "2 changes waiting")).toBeVisible();
  await firstTab.context().setOffline(false);

  for (const tab of [firstTab, secondTab]) await expect(tab.getByText("sending")).toHaveCount(0);
  expect(await fetchMessageTexts()).toEqual([
    SAVED_MESSAGE,
    "From the first tab",
    "From the second tab",
  ]);
});

test("after a session ends, a second person sees nothing of the first's", async ({
  server,
  openApp,
}) => {
  const page = await openApp(chat.maya, { path: chat.path });
  await goOffline(page, SAVED_MESSAGE);
  await sendMessage(page, "Private and unsent");
  const token = await page.evaluate(() => localStorage.getItem("session-token"));
  await server.signedOut.post("/auth/sign-out", undefined, { authorization: `Bearer ${token}` });
  await page.context().setOffline(false);

  await signInWithCode(page, server.mailbox, (await server.createUser("Theo")).email);

  await page.goto("/app/changes");
  await expect(page.getByText("All caught up")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText("No trips yet")).toBeVisible();
  expect(await fetchMessageTexts()).toEqual([SAVED_MESSAGE]);
});

test("a waiting change can be discarded from the list that the count opens", async ({
  openApp,
}) => {
  const page = await openApp(chat.maya, { path: chat.path });
  await goOffline(page, SAVED_MESSAGE);
  await sendMessage(page, "Wrong trip");
  await sendMessage(page, "I can drive");

  await getButton(page, "2 changes waiting").click();
  await page
    .getByRole("group")
    .filter({ hasText: "Wrong trip" })
    .getByRole("button", { name: "Discard" })
    .click();
  await pressDialogButton(page, "Discard");
  await page.context().setOffline(false);

  await expect.poll(fetchMessageTexts).toEqual([SAVED_MESSAGE, "I can drive"]);
});

test("a refused message is explained and its text can be copied", async ({ openApp }) => {
  const page = await openApp(chat.jonas, { path: chat.path });
  await goOffline(page, SAVED_MESSAGE);
  await sendMessage(page, "Notes from the canyon");
  await chat.maya.delete(tripUrl);

  await page.context().setOffline(false);
  await getButton(page, "Review").last().click();

  await expect(page.getByRole("group", { name: "Send a message" })).toContainText(
    "This trip was deleted.",
  );
  await getButton(page, "Copy").click();
  await expect.poll(() => readClipboard(page)).toBe("Notes from the canyon");
});

test("refused changes can be discarded together", async ({ openApp }) => {
  const page = await openApp(chat.jonas, { path: chat.path });
  await goOffline(page, SAVED_MESSAGE);
  for (const text of ["First", "Second"]) await sendMessage(page, text);
  await getButton(page, "2 changes waiting").click();
  await chat.maya.delete(`${tripUrl}/members/${chat.jonas.id}`);
  await page.context().setOffline(false);

  await getButton(page, "Discard all").click();
  await pressDialogButton(page, "Discard");

  await expect(page.getByText("All caught up")).toBeVisible();
});
