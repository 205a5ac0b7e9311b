import {
  CATCH_UP_MS,
  createNewsCrew,
  createNewsHelpers,
  NEW_DATES,
} from "@trailmuster/server/test/news/support";
import { expect, test } from "./support/fixtures";
import { chooseTripOption } from "./support/tripPages";

test("a member who was away finds the news from Trips, and a second device agrees", async ({
  server,
  openApp,
}) => {
  const { maya, sam, tripPath, sendMessage } = await createNewsCrew(server);
  await maya.patch(tripPath, NEW_DATES);
  await sendMessage(maya, "Who has a spare oar?");
  await createNewsHelpers(server).sendNewsAfter(CATCH_UP_MS);
  const page = await openApp(sam);
  const secondDevice = await openApp(sam);
  await expect(secondDevice.getByRole("button", { name: "Alerts, 2 new" })).toBeVisible();

  await page.getByRole("button", { name: "Alerts, 2 new" }).click();
  await page.getByRole("button", { name: "Maya set the dates to Jul 6 – 11" }).click();

  await expect(page).toHaveURL(`/app${tripPath}/chat`);
  await expect(secondDevice.getByRole("button", { name: "Alerts", exact: true })).toBeVisible();
});

test("a trip turned off without signal stays off, and the server learns of it", async ({
  server,
  openApp,
}) => {
  const { sam, trip, tripPath } = await createNewsCrew(server);
  const page = await openApp(sam, { path: `/app${tripPath}` });
  await chooseTripOption(page, "Notifications");
  const offOption = page.getByRole("radio", { name: "Off" });
  await page.context().setOffline(true);

  await offOption.click();
  await expect(page.getByText("Waiting for signal")).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await sam.get("/me")).body.notificationLevels)
    .toEqual({ [trip.id]: "off" });
  await expect(page.getByText("Waiting for signal")).toBeHidden();
  await expect(offOption).toBeChecked();
});
