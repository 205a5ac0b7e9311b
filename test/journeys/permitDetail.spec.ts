import type { Page } from "@playwright/test";
import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { readClipboard } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";

const WHITNEY_PAGE = { path: "/app/permits/FAC-445860-445860" };
const WHITNEY_BOOKING_URL = "https://www.recreation.gov/permits/445860";
const NO_LOTTERY_PAGE = { path: "/app/permits/FAC-233261-233261" };
const PAST_LOTTERY_PAGE = { path: "/app/permits/4675322" };
const DAILY_LOTTERY_PAGE = { path: "/app/permits/4251909" };

const getLotteryCard = (page: Page) => page.getByRole("region", { name: "Lottery" });

test("a permit with no lottery data shows No lottery info and Open Booking Site", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), NO_LOTTERY_PAGE);
  await expect(getLotteryCard(page)).toContainText("No lottery info");
  await expect(page.getByRole("button", { name: "Open Booking Site" })).toBeVisible();
  await expect(page.getByText("Opens Today")).toHaveCount(0);
});

test("the timeline shows dates and times in the device's zone", async ({ server, openApp }) => {
  server.provider.setWindows("445860", [
    { opensAt: "2090-02-01T08:00:00Z", closesAt: "2090-03-02T07:59:00Z" },
  ]);
  const page = await openApp(await server.createUser(), {
    ...WHITNEY_PAGE,
    timezoneId: "America/New_York",
  });
  await expect(getLotteryCard(page).getByRole("listitem")).toContainText([
    "Feb 1, 2090, 3:00 AM EST",
    "Mar 2, 2090, 2:59 AM EST",
    "No date given",
  ]);
});

test("the badge changes as time passes, without a reload", async ({ server, openApp }) => {
  const opensAt = Date.now() + HOUR_MS;
  server.provider.setWindows("445860", [
    { opensAt, closesAt: opensAt + HOUR_MS, resultsAt: opensAt + DAY_MS },
  ]);
  const page = await openApp(await server.createUser());
  await page.clock.install();
  await page.goto(WHITNEY_PAGE.path);
  await expect(getLotteryCard(page).getByText(/^Opens \w+ \d+/)).toBeVisible();
  await page.clock.fastForward(HOUR_MS);
  await expect(getLotteryCard(page)).toContainText("Open now");
  await page.clock.fastForward(HOUR_MS);
  await expect(getLotteryCard(page)).not.toContainText("Open now");
});

test("a finished lottery is shown as the last lottery", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), PAST_LOTTERY_PAGE);
  await expect(getLotteryCard(page)).toContainText(/No lottery info.*Last lottery.*Opened/);
});

test("a daily lottery says how often it alerts", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), DAILY_LOTTERY_PAGE);
  await expect(getLotteryCard(page)).toContainText("30 days");
});

test("a failed check shows Retry and never No lottery info", async ({ server, openApp }) => {
  const user = await server.createUser();
  await user.get("/permits");
  server.provider.setOutage(true);
  server.clock.advance(HOUR_MS);
  const page = await openApp(user, NO_LOTTERY_PAGE);
  const retryButton = getLotteryCard(page).getByRole("button", { name: "Retry" });
  await expect(retryButton).toBeVisible();
  await expect(getLotteryCard(page)).not.toContainText("No lottery info");

  server.provider.setOutage(false);
  await retryButton.click();
  await expect(getLotteryCard(page)).toContainText("No lottery info");
});

test("a viewed permit opens offline from saved data", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), WHITNEY_PAGE);
  await expect(getLotteryCard(page)).toContainText("Updated just now");

  await goOffline(page, "opensAt");
  await page.clock.setSystemTime(Date.now() + 2.5 * DAY_MS);
  await page.reload();
  await expect(getLotteryCard(page)).toContainText(/Opens.*Updated 2 days ago/);
  await expect(page.getByRole("heading", { name: "Lottery rules" })).toBeVisible();
});

test("Open Booking Site opens the permit's page in a new tab", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), WHITNEY_PAGE);
  const openedUrls = await page.evaluateHandle(() => {
    const urls: unknown[] = [];
    window.open = url => {
      urls.push(url);
      return {} as Window;
    };
    return urls;
  });
  await page.getByRole("button", { name: "Open Booking Site" }).click();
  await expect.poll(() => openedUrls.jsonValue()).toEqual([WHITNEY_BOOKING_URL]);
});

test("a blocked booking site shows the error and copies the link", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), WHITNEY_PAGE);
  await page.evaluate(() => {
    window.open = () => null;
  });
  await page.getByRole("button", { name: "Open Booking Site" }).click();
  await expect(
    page.getByText("Couldn't open the booking site. Try again or copy the link"),
  ).toBeVisible();
  await page.getByRole("button", { name: "Copy", exact: true }).click();
  await expect.poll(() => readClipboard(page)).toBe(WHITNEY_BOOKING_URL);
});

test("Link to Trip links the permit to the chosen trip", async ({ server, openApp }) => {
  const user = await server.createUser();
  const trip = await createTrip(user, { name: "Summit weekend" });
  const page = await openApp(user, WHITNEY_PAGE);
  await page.getByRole("button", { name: "Link to Trip" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Summit weekend" }).click();
  await expect
    .poll(() => user.get(`/trips/${trip.id}`))
    .toMatchObject({ body: { permits: [{ name: "Mt. Whitney" }] } });
});

test("an unknown permit id leads back to search", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: "/app/permits/FAC-1-1" });
  await expect(page.getByText("Permit not found")).toBeVisible();
  await page.getByRole("button", { name: "Search permits" }).click();
  await expect(page.getByRole("textbox", { name: "Search permits" })).toBeVisible();
});
