import type { Page } from "@playwright/test";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { createGearTrip, type GearTrip } from "@trailmuster/server/test/gear/gearTrip";
import { addGuest } from "@trailmuster/server/test/members/guests";
import { selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { chooseItemAction, getGearRow } from "./support/gearPages";
import { pressDialogButton } from "./support/tripPages";

let trip: GearTrip;
let path: string;

test.beforeEach(async ({ server }) => {
  trip = await createGearTrip(server);
  path = `/app${trip.gearPath}`;
});

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first().click();
}

async function chooseListOption(page: Page, name: string) {
  await selectMenuItem(page, "Gear list options", name);
}

test("a member claims some pieces, and enters their weights down one column", async ({
  openApp,
}) => {
  await trip.addItem({ name: "Cooler", quantity: 4 });
  await trip.claimItem(trip.jonas, (await trip.addItem()).id);
  await trip.jonas.patch("/me", { unitSystem: "metric" });
  const page = await openApp(trip.jonas, { path });

  await pressButton(page, "Claim Cooler");
  await pressDialogButton(page, "More pieces");
  await pressDialogButton(page, "Bring 2");
  await chooseListOption(page, "Enter my weights");
  await page.getByLabel("Weight of one: Cooler").click();
  await page.keyboard.type("2 kg\n500\n");

  await expect(page.getByRole("img", { name: "Jonas carries 4.5 kg" })).toBeVisible();
  await expect(page.getByText("1 item with no weight")).toBeVisible();
});

test("the focus returns to a row after its pieces are claimed", async ({ openApp }) => {
  await trip.addItem({ name: "Cooler", quantity: 4 });
  const page = await openApp(trip.maya, { path });

  await page.getByRole("button", { name: "Claim Cooler" }).press("Enter");
  await page.getByRole("button", { name: "All 4" }).press("Enter");

  await expect(getGearRow(page, "Cooler").getByRole("button").first()).toBeFocused();
});

test("a toast stays above the quick add bar", async ({ openApp }) => {
  for (const name of ["Stove", "Pot"]) await trip.addItem({ name });
  const page = await openApp(trip.maya, { path });
  await pressButton(page, "Add item");
  const barTop = await page
    .getByRole("button", { name: "Close", exact: true })
    .evaluate(button => button.getBoundingClientRect().top);

  await chooseItemAction(getGearRow(page, "Pot"), "Delete");

  const toastBottom = await page
    .getByRole("button", { name: "Undo" })
    .evaluate(button => button.getBoundingClientRect().bottom);
  expect(toastBottom).toBeLessThan(barTop);
});

test("the first of two quick deletes can be undone", async ({ openApp }) => {
  for (const name of ["Stove", "Pot", "Pan"]) await trip.addItem({ name });
  const page = await openApp(trip.maya, { path });
  await chooseListOption(page, "Select items");
  for (const name of ["Pot", "Pan"]) await page.getByRole("checkbox", { name }).click();

  // A slow machine would otherwise outlast the Undo period.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await pressButton(page, "Delete");
  await chooseItemAction(getGearRow(page, "Stove"), "Delete");
  await expect(page.getByRole("button", { name: "Undo" })).toHaveCount(2);
  await pressButton(page, "Undo");
  await page.clock.resume();

  await expect.poll(trip.listItems).toMatchObject([{ name: "Pot" }, { name: "Pan" }]);
});

test("discarding a waiting claim warns of its tick, and sends neither", async ({ openApp }) => {
  for (const name of ["Stove", "Pot"]) await trip.addItem({ name });
  const page = await openApp(trip.jonas, { path });
  await expect(getGearRow(page, "Stove")).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, "Claim Stove");
  await getGearRow(page, "Stove").getByRole("checkbox").click();
  await pressButton(page, "Claim Pot");

  await pressButton(page, "3 changes waiting");
  await page
    .getByRole("group", { name: "Claim Stove" })
    .getByRole("button", { name: "Discard" })
    .click();
  await expect(page.getByRole("dialog")).toContainText("Mark Stove as packed");
  await pressDialogButton(page, "Discard");
  await page.context().setOffline(false);

  await expect
    .poll(trip.listItems)
    .toMatchObject([{ assigneeId: null, packed: false }, { assigneeId: trip.jonas.id }]);
  await expect(page.getByText("All caught up")).toBeVisible();
});

test('"Everyone brings" asks before it ends a claim, and a host then ticks for a guest', async ({
  openApp,
}) => {
  const guestId = await addGuest(trip.maya, trip.tripId, { displayName: "Ivy" });
  await trip.claimItem(trip.jonas, (await trip.addItem()).id);
  const page = await openApp(trip.maya, { path });

  await chooseItemAction(getGearRow(page, "Stove"), "Edit");
  await page.getByRole("switch", { name: "Everyone brings" }).click();
  await pressDialogButton(page, "Save");
  await expect(page.getByText("Jonas has claimed Stove.")).toBeVisible();
  await pressDialogButton(page, "Change it");
  await getGearRow(page, "Stove").getByRole("button").click();
  await page.getByRole("checkbox", { name: "Packed for Ivy" }).click();

  await expect.poll(trip.listItems).toMatchObject([{ packedBy: [guestId] }]);
});

test("an import follows the trip, assigns to the crew and a new guest, and can be undone", async ({
  openApp,
}) => {
  const page = await openApp(trip.maya, { path: `${path}/import?source=file` });
  await page.getByRole("textbox").fill("Item,Who\nStove,\nTent,jonas\nKite,Ivy");
  await pressButton(page, "Preview");
  await pressButton(page, /^Ivy/);
  await pressDialogButton(page, "Add as my guest");

  await trip.addItem({ name: "Stove" });
  await pressButton(page, "Add 2 items");

  await expect(getGearRow(page, "Kite")).toContainText("Ivy");
  await expect
    .poll(trip.listItems)
    .toMatchObject([{ name: "Stove" }, { assigneeId: trip.jonas.id }, { name: "Kite" }]);
  await pressButton(page, "Undo");
  await expect.poll(trip.listItems).toMatchObject([{ name: "Stove" }]);
});
