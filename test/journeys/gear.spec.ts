import { MINUTE_MS, SECOND_MS } from "@trailmuster/contract/durations";
import { createGearTrip, type GearTrip } from "@trailmuster/server/test/gear/gearTrip";
import { expect, test } from "./support/fixtures";
import { chooseItemAction, getGearRow } from "./support/gearPages";
import { pressDialogButton } from "./support/tripPages";

let trip: GearTrip;
let path: string;

test.beforeEach(async ({ server }) => {
  trip = await createGearTrip(server);
  path = `/app${trip.gearPath}`;
});

test("a claim reaches the other member within 3 seconds", async ({ openApp }) => {
  await trip.addItem({ name: "Stove" });
  const maya = await openApp(trip.maya, { path });
  const jonas = await openApp(trip.jonas, { path });
  await expect(getGearRow(maya, "Stove")).toContainText("Unclaimed");

  await jonas.getByRole("button", { name: "Claim Stove" }).click();

  await expect(getGearRow(maya, "Stove").getByRole("img", { name: "Jonas" })).toBeVisible({
    timeout: 3000,
  });
});

test("quick add keeps the focus and the category for the next item", async ({ openApp }) => {
  const page = await openApp(trip.jonas, { path });
  await page.getByRole("button", { name: "Add item" }).click();
  await page.getByRole("radio", { name: "Kitchen" }).click();

  for (const name of ["Stove", "Pot"]) {
    await page.keyboard.type(`${name}\n`);
    await expect(getGearRow(page, name)).toBeVisible();
  }

  await expect.poll(trip.listItems).toMatchObject([
    { name: "Stove", category: "Kitchen" },
    { name: "Pot", category: "Kitchen" },
  ]);
});

test("an item added to a long, filtered list is scrolled into view", async ({ openApp }) => {
  const items = Array.from({ length: 200 }, (_, index) => ({ name: `Stake ${index}` }));
  await trip.maya.post(`${trip.gearPath}/batch`, { items });
  const page = await openApp(trip.maya, { path });
  await page.getByRole("radio", { name: "Mine" }).click();

  await page.getByRole("button", { name: "Add item" }).click();
  await page.getByLabel("Item name").fill("Mallet");
  await page.getByRole("button", { name: "Add", exact: true }).click();

  await expect(getGearRow(page, "Mallet")).toBeInViewport();
});

test("a list that shrinks while its rows are being measured throws no error", async ({
  openApp,
}) => {
  for (const name of ["Tent", "Tarp", "Rope"]) await trip.addItem({ name });
  await trip.claimItem(trip.maya, (await trip.addItem({ name: "Stove" })).id);
  const page = await openApp(trip.maya, { path });
  await expect(getGearRow(page, "Stove")).toBeVisible();

  // Resizing a row starts the timer of its measurement, which the paused clock holds.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await getGearRow(page, "Stove").evaluate(row => row.style.setProperty("height", "100px"));
  await page.getByRole("radio", { name: "Mine" }).click();
  await expect(getGearRow(page, "Tent")).toBeHidden();
  await page.clock.runFor(SECOND_MS);

  await expect(getGearRow(page, "Stove")).toBeVisible();
});

test("the Tab key visits the rows of a long list in order", async ({ openApp }) => {
  const items = Array.from({ length: 45 }, (_, index) => ({ name: `Stake ${index}` }));
  await trip.maya.post(`${trip.gearPath}/batch`, { items });
  const page = await openApp(trip.maya, { path });
  await page.getByRole("button", { name: "Other", expanded: true }).focus();

  for (const { name } of items) {
    const checkbox = getGearRow(page, name).getByRole("checkbox");
    await expect(checkbox).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(checkbox).toBeFocused();
    // Skips the row's details and Claim buttons.
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
  }
});

test("a typed weight counts toward the assignee's share, in the profile's units", async ({
  openApp,
}) => {
  await trip.claimItem(trip.jonas, (await trip.addItem({ name: "Tent", quantity: 2 })).id);
  await trip.maya.patch("/me", { unitSystem: "metric" });
  const page = await openApp(trip.maya, { path });

  await chooseItemAction(getGearRow(page, "Tent"), "Edit");
  await page.getByLabel("Weight of one").pressSequentially("1,5 kg\n");

  await expect(getGearRow(page, "Tent")).toContainText("1.5 kg each");
  await expect(page.getByRole("img", { name: "Jonas carries 3 kg" })).toBeVisible();
});

test("cancelling an edit asks before it discards typed text", async ({ openApp }) => {
  await trip.addItem();
  const page = await openApp(trip.maya, { path });
  await chooseItemAction(getGearRow(page, "Stove"), "Edit");
  await page.getByLabel("Note").fill("Needs a new pump");

  await pressDialogButton(page, "Cancel");
  await pressDialogButton(page, "Keep editing");

  await expect(page.getByLabel("Note")).toHaveValue("Needs a new pump");
});

test("a delete is sent unless it is undone", async ({ openApp }) => {
  await trip.addItem({ name: "Stove" });
  await trip.addItem({ name: "Pot" });
  const page = await openApp(trip.maya, { path });

  await chooseItemAction(getGearRow(page, "Stove"), "Delete");
  await page.getByRole("button", { name: "Undo" }).click();
  await chooseItemAction(getGearRow(page, "Pot"), "Delete");

  await expect.poll(trip.listItems).toMatchObject([{ name: "Stove" }]);
  await expect(getGearRow(page, "Stove")).toBeVisible();
});

test("deleting an item does not scroll the list", async ({ openApp }) => {
  const items = Array.from({ length: 45 }, (_, index) => ({ name: `Stake ${index}` }));
  await trip.maya.post(`${trip.gearPath}/batch`, { items });
  const page = await openApp(trip.maya, { path });

  await chooseItemAction(getGearRow(page, "Stake 0"), "Delete");
  await expect(page.getByText("Deleted Stake 0")).toBeVisible();

  await expect(getGearRow(page, "Stake 1")).toBeInViewport();
});

test("an offline claim waits, then loses to an earlier one", async ({ openApp }) => {
  const { id } = await trip.addItem();
  const page = await openApp(trip.jonas, { path });
  await expect(getGearRow(page, "Stove")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Claim Stove" }).click();
  await expect(getGearRow(page, "Stove")).toContainText("Waiting for signal");

  await trip.claimItem(trip.maya, id);
  await page.context().setOffline(false);

  await expect(page.getByText("Already claimed by Maya")).toBeVisible();
  await expect(getGearRow(page, "Stove").getByRole("img", { name: "Maya" })).toBeVisible();
});
