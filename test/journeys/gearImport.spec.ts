import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import { createGearTrip, type GearTrip } from "@trailmuster/server/test/gear/gearTrip";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { getGearRow } from "./support/gearPages";

const WORKBOOK_URL = new URL("../../server/test/gearLists/samples/workbook.xlsx", import.meta.url);

let trip: GearTrip;
let path: string;

test.beforeEach(async ({ server }) => {
  trip = await createGearTrip(server);
  path = `/app${trip.gearPath}`;
});

async function chooseFile(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  await page.getByRole("button", { name: "Import a file or text" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await chooser).setFiles(file);
}

test("pasted rows are previewed, asked about and added without the unticked one", async ({
  openApp,
}) => {
  const page = await openApp(trip.maya, { path });
  await pasteList(
    page,
    "Item\tQty\tWeight\nLöffel\t2\t0.02\nAxe\t0\t1\nWater\t2.5\t1\nChair\t1\t2",
  );

  await expect(page.getByText("“Axe” has quantity 0.")).toBeVisible();
  await expect(page.getByText("Quantity “2.5” became 1")).toBeVisible();
  await expect(page.getByRole("button", { name: "Choose a unit first" })).toBeDisabled();
  await page.getByRole("checkbox", { name: "Include Chair" }).click();
  await page.getByRole("radio", { name: "kg" }).click();
  await page.getByRole("button", { name: "Add 2 items" }).click();

  await expect(getGearRow(page, "Water")).toBeVisible();
  await expect.poll(trip.listItems).toMatchObject([
    { name: "Löffel", quantity: 2, weightGrams: 20 },
    { name: "Water", quantity: 1, weightGrams: 2500 },
  ]);
});

async function pasteList(page: Page, text: string) {
  await page.getByRole("button", { name: "Import a file or text" }).click();
  await page.getByLabel("Or paste a list").fill(text);
  await page.getByRole("button", { name: "Preview" }).click();
}

async function chooseField(page: Page, columnName: string, fieldLabel: string) {
  await page.getByRole("button", { name: new RegExp(`^${columnName}`) }).click();
  await page.getByRole("radio", { name: fieldLabel, exact: true }).click();
}

test("a fixed row survives a choice of columns, also one that fails at first", async ({
  openApp,
}) => {
  const page = await openApp(trip.maya, { path });
  await pasteList(page, "navn;antall;hvem\nØks;1;Ada\nÅre;2;");

  await page.getByRole("button", { name: /^Øks/ }).click();
  await page.getByLabel("Item name").fill("Axe");
  await page.getByRole("button", { name: "Done" }).click();
  await chooseField(page, "antall", "Quantity");
  await expect(page.getByRole("button", { name: /^Åre ×\s2/ })).toBeVisible();
  await page.context().setOffline(true);
  await chooseField(page, "hvem", "Who brings it");
  await expect(page.getByText("That change wasn't made.")).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Retry" }).click();
  await page.getByRole("button", { name: "Add 2 items" }).click();

  await expect.poll(trip.listItems).toMatchObject([
    { name: "Axe", quantity: 1, note: "Brought by Ada" },
    { name: "Åre", quantity: 2, note: "" },
  ]);
});

test("a workbook opens on its gear sheet, and another can be chosen", async ({ openApp }) => {
  const page = await openApp(trip.maya, { path });
  await chooseFile(page, fileURLToPath(WORKBOOK_URL));
  await expect(page.getByRole("checkbox", { name: "Include Kettle" })).toBeVisible();

  await page.getByRole("radio", { checked: false }).click();

  await expect(page.getByRole("checkbox", { name: "Include June float" })).toBeVisible();
});

test("a file that cannot be read gets a message with the way out", async ({ openApp }) => {
  const page = await openApp(trip.maya, { path });
  await chooseFile(page, {
    name: "gear.xlsx",
    mimeType: "application/zip",
    buffer: Buffer.from("PK\0\0"),
  });
  await expect(page.getByText("Save it as “CSV UTF-8”")).toBeVisible();
});

test("a list exported offline imports unchanged into another trip", async ({ openApp }) => {
  const pot = {
    name: 'Pot, 2L "big"',
    category: "Kitchen",
    quantity: 2,
    weightGrams: 150,
    note: "=1+1",
  };
  await trip.addItem(pot);
  const nextGearPath = `/trips/${(await createTrip(trip.maya)).id}/gear`;
  const page = await openApp(trip.maya, { path });
  await expect(getGearRow(page, pot.name)).toBeVisible();

  await page.context().setOffline(true);
  const download = page.waitForEvent("download");
  await selectMenuItem(page, "Gear list options", "Export as CSV");
  const filePath = await (await download).path();
  await page.context().setOffline(false);
  await page.goto(`/app${nextGearPath}`);
  await chooseFile(page, filePath);
  await page.getByRole("button", { name: "Add 1 item" }).click();

  await expect
    .poll(async () => (await trip.maya.get(nextGearPath)).body.items)
    .toMatchObject([pot]);
});

test("a copy of another trip's list has no claims or ticks", async ({ openApp }) => {
  const { id } = await trip.addItem();
  await trip.claimItem(trip.maya, id);
  await trip.maya.patch(`${trip.gearPath}/${id}`, { packed: true });
  const nextTrip = await createTrip(trip.maya, { name: "Next summer" });
  const page = await openApp(trip.maya, { path: `/app/trips/${nextTrip.id}/gear` });

  await page.getByRole("button", { name: "Copy from another trip" }).click();
  await page.getByRole("button", { name: "Granite Basin" }).click();
  await page.getByRole("button", { name: "Add 1 item" }).click();

  await expect(getGearRow(page, "Stove")).toContainText("Unclaimed");
  await expect(page.getByRole("checkbox", { name: "Packed: Stove" })).not.toBeChecked();
});
