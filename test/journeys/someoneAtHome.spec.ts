import { getLocalDate } from "@trailmuster/contract/dates";
import { DAY_MS } from "@trailmuster/contract/durations";
import { createCrew } from "@trailmuster/server/test/support/tripScenario";
import { getButton, selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";
import { pressDialogButton } from "./support/tripPages";

test("someone at home follows a trip from its due-out time to “We're out”", async ({
  server,
  openApp,
  openSignedOut,
}) => {
  const { member, tripPath } = await createCrew(server, {
    startDate: getLocalDate(Date.now() - 3 * DAY_MS),
    endDate: getLocalDate(Date.now() + DAY_MS),
  });
  const page = await openApp(member, {
    path: `/app${tripPath}/sheet`,
    timezoneId: "Pacific/Auckland",
  });

  await test.step("Sam, in Auckland, sets the times in Mountain time", async () => {
    await page.getByRole("button", { name: "Say when you're due out" }).click();
    await page.getByRole("textbox", { name: "Due out at" }).fill("5pm");
    await page.getByRole("button", { name: "Auckland time" }).click();
    await page.getByRole("radio", { name: "Mountain time" }).click();
    await page.getByRole("textbox", { name: "Whom to call" }).fill("The sheriff, 208-555-0142");
    await getButton(page, "Save").click();
  });

  await getButton(page, "Share my link").click();
  await expect(page.getByText("Your link is on")).toBeVisible();
  const { url } = (await member.get(`${tripPath}/safety/link`)).body;
  const homePage = await openSignedOut({ path: new URL(url).pathname });
  await expect(homePage.getByRole("heading", { name: /^Due out .*, 5 PM M[DS]T$/ })).toBeVisible();
  await expect(homePage.getByText("call: The sheriff, 208-555-0142")).toBeVisible();

  await test.step("with no signal, the app says that the check-out is not sent", async () => {
    await goOffline(page, "208-555-0142");
    await getButton(page, "We're out").dblclick();
    await expect(page.getByRole("heading", { name: "“We're out” is not sent yet" })).toBeVisible();
    await page.reload();
    await expect(page.getByRole("heading", { name: "“We're out” is not sent yet" })).toBeVisible();
  });

  await test.step("with signal, it reaches the page", async () => {
    await page.context().setOffline(false);
    await expect(page.getByRole("heading", { name: "“We're out” was sent" })).toBeVisible();
    await homePage.reload();
    await expect(homePage.getByRole("heading", { name: "We're out" })).toBeVisible();
  });

  await test.step("Sam turns the link off", async () => {
    await selectMenuItem(page, "Link options", "Turn off");
    await pressDialogButton(page, "Turn off");
    await expect(page.getByText("Your link is on")).toBeHidden();
    await homePage.reload();
    await expect(homePage.getByText("This link was turned off")).toBeVisible();
  });
});
