import type { Locator } from "@playwright/test";
import { postOrFail } from "@trailmuster/server/test/support/crew";
import { createCrew, LINKED_PERMIT_ID } from "@trailmuster/server/test/support/tripScenario";
import { expect, test } from "./support/fixtures";

/** Taps one point twice, whatever is under it the second time. */
async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const { mouse } = control.page();
  await mouse.click(x + width / 2, y + height / 2, { clickCount: 2, delay: 50 });
}

test("a double tap does not claim the row that slides under the finger", async ({
  server,
  openApp,
}) => {
  const { member, tripPath } = await createCrew(server);
  await postOrFail(member, `${tripPath}/gear/batch`, {
    items: [{ name: "Stove" }, { name: "Tarp" }],
  });
  const page = await openApp(member, { path: `/app${tripPath}/gear` });
  await page.getByRole("radio", { name: "Unclaimed" }).click();

  await doubleTap(page.getByRole("button", { name: "Claim Stove" }));

  await expect(page.getByRole("button", { name: "Claim Stove" })).toBeHidden();
  await expect(page.getByRole("button", { name: "Claim Tarp" })).toBeVisible();
});

test("a double tap on Watch does not unwatch", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), {
    path: `/app/permits/${LINKED_PERMIT_ID}`,
  });

  await doubleTap(page.getByRole("button", { name: "Watch", exact: true }));

  await expect(page.getByRole("button", { name: "Unwatch" })).toBeVisible();
});
