import type { Page } from "@playwright/test";
import { getButton, getComposer, getMessage, recordSharedTexts } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { tabAndPress, tabAndSubmit } from "./support/keyboard";

const TRIP_NAME = "Summit weekend";

function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

function openTab(page: Page, name: string) {
  return tabAndPress(page.getByRole("tab", { name }));
}

test("two people plan a trip by keyboard alone", async ({ server, openSignedOut, openApp }) => {
  test.slow();
  const mayaPage = await openSignedOut();
  const jonasPage = await openApp(await server.createUser("Jonas"));
  const sharedTexts = await recordSharedTexts(mayaPage);

  await test.step("Maya signs in", async () => {
    await tabAndSubmit(getField(mayaPage, "E-mail"), "maya@example.com");
    await expect(getField(mayaPage, "Code")).toBeFocused();
    await expect.poll(() => server.mailbox.mails.at(-1)?.to).toBe("maya@example.com");
    await mayaPage.keyboard.type(server.mailbox.mails.at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? "");
    await tabAndSubmit(getField(mayaPage, "Your name"), "Maya");
  });

  await test.step("she creates a trip", async () => {
    await tabAndPress(getButton(mayaPage, "Create"));
    await tabAndPress(mayaPage.getByRole("radio", { name: "Climbing" }), "Space");
    await tabAndPress(mayaPage.getByRole("button", { name: "Start date" }));
    await tabAndPress(getButton(mayaPage, "Next month"));
    for (const name of ["Start date", "End date"]) {
      await tabAndPress(
        mayaPage.getByRole("dialog", { name }).getByRole("button", { name: / 1, / }),
      );
    }
    await tabAndSubmit(getField(mayaPage, "Trip name"), TRIP_NAME);
    await expect(mayaPage.getByText("Climbing · 1 day")).toBeVisible();
    await tabAndPress(getButton(mayaPage, "Back"));
  });

  await test.step("she finds a permit, watches it and links it", async () => {
    await openTab(mayaPage, "Permits");
    await tabAndSubmit(getField(mayaPage, "Search permits"), "mount whitney");
    await tabAndPress(mayaPage.getByRole("button", { name: "Mt. Whitney" }));
    await tabAndPress(getButton(mayaPage, "Watch"));
    await expect(getButton(mayaPage, "Unwatch")).toBeFocused();
    await tabAndPress(getButton(mayaPage, "Link to Trip"));
    await tabAndPress(mayaPage.getByRole("button", { name: TRIP_NAME }));
    await tabAndPress(getButton(mayaPage, "Back"));
  });

  await test.step("she invites Jonas, and he joins", async () => {
    await openTab(mayaPage, "Trips");
    await tabAndPress(mayaPage.getByRole("button", { name: TRIP_NAME }));
    await tabAndPress(getButton(mayaPage, "Invite"));
    await tabAndSubmit(getField(mayaPage, "Who is it for?"), "Jonas");
    await expect.poll(() => sharedTexts).toHaveLength(1);
    await tabAndPress(getButton(mayaPage, "Back"));

    await tabAndPress(getButton(jonasPage, "Enter a code"));
    await tabAndSubmit(getField(jonasPage, "Invite code"), sharedTexts[0] ?? "");
    await tabAndPress(getButton(jonasPage, "Join"));
    await expect(getButton(jonasPage, "Watch Mt. Whitney")).toBeVisible();
  });

  await test.step("she adds gear, and he claims and ticks it", async () => {
    await openTab(mayaPage, "Gear");
    await tabAndPress(getButton(mayaPage, "Add item"));
    await tabAndSubmit(getField(mayaPage, "Item name"), "Stove");

    await openTab(jonasPage, "Gear");
    await tabAndPress(getButton(jonasPage, "Claim Stove"));
    await expect(jonasPage.getByRole("button", { name: /^Stove/ })).toBeFocused();
    await tabAndPress(jonasPage.getByRole("checkbox"), "Space");
    const stoveRow = mayaPage.getByRole("group", { name: "Stove" });
    await expect(stoveRow).toContainText("Jonas");
    await expect(stoveRow.getByRole("checkbox")).toBeChecked();
  });

  await test.step("they chat", async () => {
    await openTab(mayaPage, "Chat");
    await openTab(jonasPage, "Chat");
    await tabAndSubmit(getComposer(mayaPage), "Trailhead at six?");
    await expect(getMessage(jonasPage, "Trailhead at six?")).toBeVisible();
  });
});
