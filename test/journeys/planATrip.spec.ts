import { chooseNextMonthDates } from "./support/calendar";
import {
  enterInviteCode,
  getButton,
  getMessage,
  recordSharedTexts,
  sendMessage,
} from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";
import { getCrewRow } from "./support/tripPages";

const TRIP_NAME = "Summit weekend";

test("two people plan a trip from sign-in to chat", async ({ server, openSignedOut }) => {
  test.slow();

  async function createAccount(email: string, displayName: string) {
    const page = await openSignedOut();
    await signInWithCode(page, server.mailbox, email);
    await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
    await getButton(page, "Continue").click();
    await expect(page.getByText("No trips yet")).toBeVisible();
    return page;
  }
  const mayaPage = await createAccount("maya@example.com", "Maya");
  const jonasPage = await createAccount("jonas@example.com", "Jonas");

  await test.step("Maya creates a trip", async () => {
    await getButton(mayaPage, "Create").click();
    await mayaPage.getByRole("textbox", { name: "Trip name" }).fill(TRIP_NAME);
    await chooseNextMonthDates(mayaPage);
    await getButton(mayaPage, "Save").click();
    await expect(getCrewRow(mayaPage, "Maya")).toContainText("organizer");
    await getButton(mayaPage, "Back").click();
  });

  await test.step("she finds a permit, watches it and links it", async () => {
    await mayaPage.getByRole("tab", { name: "Permits" }).click();
    await mayaPage.getByLabel("Search permits").fill("mount whitney");
    await mayaPage.getByRole("button", { name: "Mt. Whitney" }).click();
    await getButton(mayaPage, "Watch").click();
    await expect(getButton(mayaPage, "Unwatch")).toBeVisible();
    await getButton(mayaPage, "Link to Trip").click();
    await mayaPage.getByRole("button", { name: TRIP_NAME }).click();
    await getButton(mayaPage, "Back").click();
  });

  await test.step("she shares an invite, and Jonas pastes it and joins", async () => {
    const sharedTexts = await recordSharedTexts(mayaPage);
    await mayaPage.getByRole("tab", { name: "Trips" }).click();
    await mayaPage.getByRole("button", { name: TRIP_NAME }).click();
    await getButton(mayaPage, "Invite").click();
    await mayaPage.getByRole("textbox", { name: "Who is it for?" }).fill("Jonas");
    await getButton(mayaPage, "Create invite").click();
    await expect.poll(() => sharedTexts).toHaveLength(1);
    await getButton(mayaPage, "Back").click();
    await expect(getCrewRow(mayaPage, "Jonas")).toContainText("invited");

    await enterInviteCode(jonasPage, sharedTexts[0] ?? "");
    await getButton(jonasPage, "Join").click();
    await expect(getCrewRow(mayaPage, "Jonas")).toContainText("joined");
    await expect(getButton(jonasPage, "Watch Mt. Whitney")).toBeVisible();
  });

  await test.step("she adds gear, and he claims it", async () => {
    await mayaPage.getByRole("tab", { name: "Gear" }).click();
    await jonasPage.getByRole("tab", { name: "Gear" }).click();
    await getButton(mayaPage, "Add item").click();
    await mayaPage.getByRole("textbox", { name: "Item name" }).fill("Stove");
    await mayaPage.keyboard.press("Enter");
    await getButton(jonasPage, "Claim Stove").click();
    const stoveRow = mayaPage.getByRole("group", { name: "Stove" });
    await expect(stoveRow.getByRole("img", { name: "Jonas" })).toBeVisible();
  });

  await test.step("they chat", async () => {
    await mayaPage.getByRole("tab", { name: "Chat" }).click();
    await jonasPage.getByRole("tab", { name: "Chat" }).click();
    await sendMessage(mayaPage, "Trailhead at six?");
    await expect(getMessage(jonasPage, "Trailhead at six?")).toBeVisible();
    await sendMessage(jonasPage, "See you there.");
    await expect(getMessage(mayaPage, "See you there.")).toBeVisible();
  });
});
