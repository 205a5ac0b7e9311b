import type { Page } from "@playwright/test";
import { createGearTrip } from "@trailmuster/server/test/gear/gearTrip";
import { expect, test } from "./support/fixtures";
import { chooseItemAction, getGearRow } from "./support/gearPages";
import { pressDialogButton } from "./support/tripPages";

async function collapseCategories(page: Page, titles: string[]) {
  for (const title of titles)
    await page.getByRole("button", { name: title, expanded: true }).click();
}

test("a crew of twelve shares out the gear for a river trip", async ({ server, openApp }) => {
  const trip = await createGearTrip(server, { name: "Gates of Lodore", type: "rafting" });
  const otherMembers = await Promise.all(
    ["Priya", "Theo", "Sam", "Ines", "Omar", "Wren", "Kofi", "Lena", "Raj", "Bea"].map(
      trip.addMember,
    ),
  );
  const maya = await openApp(trip.maya, { path: `/app${trip.gearPath}` });
  const jonas = await openApp(trip.jonas, { path: `/app${trip.gearPath}` });

  await test.step("the organizer adds the starter list", async () => {
    await maya.getByRole("button", { name: "Use a starter list" }).click();
    await maya.getByRole("button", { name: "River trip" }).click();
    await maya.getByRole("checkbox", { name: "Include Ash container" }).click();
    await maya.getByRole("button", { name: /^Add \d+ items$/ }).click();
    await expect(getGearRow(jonas, "Dishwater strainer")).toBeVisible();
    await expect(getGearRow(jonas, "Ash container")).toBeHidden();
  });

  await test.step("each person ticks their own life jacket", async () => {
    const lifeJacket = (await trip.listItems()).find(item => item.name === "Life jacket");
    for (const member of otherMembers)
      await member.patch(`${trip.gearPath}/${lifeJacket?.id}`, { packed: true });
    for (const page of [maya, jonas]) await page.getByRole("radio", { name: "Mine" }).click();
    await jonas.getByRole("checkbox", { name: "Packed: Life jacket" }).click();
    await expect(getGearRow(maya, "Life jacket")).toContainText("11 of 12 packed");
    await expect(maya.getByRole("checkbox", { name: "Packed: Life jacket" })).not.toBeChecked();
  });

  await test.step("a member brings 2 of the 4 coolers", async () => {
    for (const page of [maya, jonas]) {
      await page.getByRole("radio", { name: "Unclaimed" }).click();
      await collapseCategories(page, ["Ranger check", "Boats", "Safety"]);
    }
    await chooseItemAction(getGearRow(jonas, "Cooler"), "Bring some");
    await pressDialogButton(jonas, "More pieces");
    await pressDialogButton(jonas, "Bring 2");
    await expect(getGearRow(maya, "Cooler")).toContainText("Cooler × 2");
  });

  await test.step("the organizer assigns the other 2", async () => {
    await chooseItemAction(getGearRow(maya, "Cooler"), "Assign to someone");
    await maya.getByRole("dialog").getByRole("button", { name: "Priya" }).click();
    await jonas.getByRole("radio", { name: "All" }).click();
    for (const name of ["You", "Priya"]) {
      await expect(getGearRow(jonas, "Cooler").filter({ hasText: name })).toContainText("× 2");
    }
  });
});
