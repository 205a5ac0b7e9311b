import type { Page } from "@playwright/test";
import { DAY_MS } from "@trailmuster/contract/durations";
import { createTrip, joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { chooseNextMonthDates } from "./support/calendar";
import { getButton, getMessage, sendMessage } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { chooseItemAction, getGearRow } from "./support/gearPages";
import { getSavedDataBanner, goOffline } from "./support/offline";
import { chooseTripOption, pressDialogButton } from "./support/tripPages";

const WHITNEY_ID = "FAC-445860-445860";
const DESOLATION_ID = "FAC-233261-233261";

async function saveTripName(page: Page, name: string) {
  await page.getByRole("textbox", { name: "Trip name" }).fill(name);
  await chooseNextMonthDates(page);
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

async function changeGear(page: Page) {
  await getButton(page, "Claim Stove").click();
  await page.getByRole("checkbox", { name: "Packed: Stove" }).click();
  await chooseItemAction(getGearRow(page, "Pot"), "Edit");
  await page.getByRole("dialog").getByLabel("Item name").fill("Kettle");
  await pressDialogButton(page, "Save");
  await getButton(page, "Add item").click();
  await page.getByRole("textbox", { name: "Item name" }).pressSequentially("Bear canister\n");
  await expect(getGearRow(page, "Bear canister")).toContainText("Waiting for signal");
  await chooseItemAction(getGearRow(page, "Lantern"), "Delete");
  await expect(getGearRow(page, "Lantern")).toBeHidden();
}

async function changeChat(page: Page) {
  await page.getByText("Meet at five").tap();
  await pressDialogButton(page, "Delete");
  await pressDialogButton(page, "Delete message");
  await expect(getMessage(page, "Message deleted")).toContainText("Waiting for signal");
  await sendMessage(page, "Meet at six");
  await expect(getMessage(page, "Meet at six")).toContainText("sending");
}

test("every kind of change survives eight days offline and reaches the crew", async ({
  server,
  openApp,
}) => {
  test.slow();
  const [maya, jonas] = await Promise.all(["Maya", "Jonas"].map(server.createUser));
  const trip = await createTrip(maya);
  const tripUrl = `/trips/${trip.id}`;
  await joinTrip(maya, trip.id, jonas);
  await postOrFail(maya, `${tripUrl}/gear/batch`, {
    items: ["Stove", "Pot", "Lantern"].map(name => ({ name })),
  });
  await postOrFail(maya, `${tripUrl}/messages`, { text: "Meet at five" });
  await postOrFail(maya, "/watch", { permitId: DESOLATION_ID });
  const page = await openApp(maya, { path: `/app/permits/${WHITNEY_ID}`, hasTouch: true });
  await expect(getButton(page, "Watch")).toBeVisible();
  await page.goto("/app/watchlist");
  await expect(page.getByRole("button", { name: "Desolation" })).toBeVisible();
  await goOffline(page, "Meet at five");

  await test.step("watch, link and unwatch permits", async () => {
    await page.goto(`/app/permits/${WHITNEY_ID}`);
    await getButton(page, "Watch").click();
    await getButton(page, "Link to Trip").click();
    await page.getByRole("dialog").getByRole("button", { name: trip.name }).click();
    await page.goto(`/app/permits/${DESOLATION_ID}`);
    await getButton(page, "Unwatch").click();
  });

  await test.step("create a trip, and change another with its gear and chat", async () => {
    await page.goto("/app/trips/new");
    await saveTripName(page, "Planned in the canyon");
    await page.goto(`/app${tripUrl}`);
    await chooseTripOption(page, "Edit");
    await saveTripName(page, "Granite Basin loop");
    await page.getByRole("tab", { name: "Chat" }).click();
    await changeChat(page);
    await page.getByRole("tab", { name: "Gear" }).click();
    await changeGear(page);
  });

  await test.step("restart eight days later, then reconnect", async () => {
    server.clock.advance(8 * DAY_MS);
    await page.clock.setSystemTime(server.clock.now());
    await page.goto("/");
    await expect(getSavedDataBanner(page)).toContainText(/from \w{3} \d+,/);
    await getButton(page, "12 changes waiting").click();
    await page.context().setOffline(false);
    await expect(page.getByText("All caught up")).toBeVisible();
  });

  await test.step("a second person sees it all", async () => {
    const jonasPage = await openApp(jonas, { path: `/app${tripUrl}` });
    await expect(jonasPage.getByRole("heading", { name: "Granite Basin loop" })).toBeVisible();
    await expect(jonasPage.getByText("Mt. Whitney", { exact: true })).toBeVisible();
    await jonasPage.getByRole("tab", { name: "Gear" }).click();
    await expect(getGearRow(jonasPage, "Stove").getByRole("img", { name: "Maya" })).toBeVisible();
    await expect(jonasPage.getByRole("checkbox", { name: "Packed: Stove" })).toBeChecked();
    await expect(getGearRow(jonasPage, "Kettle")).toBeVisible();
    await expect(getGearRow(jonasPage, "Bear canister")).toBeVisible();
    await expect(getGearRow(jonasPage, "Lantern")).toBeHidden();
    await jonasPage.getByRole("tab", { name: "Chat" }).click();
    await expect(getMessage(jonasPage, "Message deleted")).toBeVisible();
    await expect(getMessage(jonasPage, "Meet at six")).toBeVisible();
  });

  expect((await maya.get("/watch")).body.items).toMatchObject([{ permitId: WHITNEY_ID }]);
  expect((await maya.get("/trips")).body.items.map(({ name }) => name)).toContain(
    "Planned in the canyon",
  );
});
