import { createTrip } from "@trailmuster/server/test/support/crew";
import { expect, test } from "./support/fixtures";
import { getGearRow } from "./support/gearPages";

test("a list that fills while another screen covers it renders only nearby rows", async ({
  server,
  openApp,
}) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const itemNames = Array.from({ length: 200 }, (_, index) => `Sack ${index}`);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}/gear` });
  await page.getByRole("button", { name: "Import a file or text" }).click();
  await page.getByLabel("Or paste a list").fill(itemNames.join("\n"));
  await page.getByRole("button", { name: "Preview" }).click();

  await page.getByRole("button", { name: "Add 200 items" }).click();

  await expect(getGearRow(page, "Sack 0")).toBeVisible();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(60);
});
