import type { Page } from "@playwright/test";
import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { expect, test } from "./support/fixtures";
import { waitForServiceWorker } from "./support/offline";
import { addToTrip } from "./support/tripPages";

const SEARCH_PAGE = { path: "/app/permits" };

const getSearchField = (page: Page) => page.getByRole("textbox", { name: "Search permits" });
const getResult = (page: Page, name: string) => page.getByRole("button", { name });

test("a misspelled search finds the permit and opens it", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), SEARCH_PAGE);
  await getSearchField(page).fill("enchantmnts");
  await expect(page.getByText("1 permit ·")).toBeVisible();
  await getResult(page, "Enchantment Permit Area").click();
  await expect(page.getByText("FAC-233273-233273")).toBeVisible();
});

test("a search with no match in one state can be widened to all", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), SEARCH_PAGE);
  await getSearchField(page).fill("half dome");
  await page.getByRole("button", { name: "Filter by state" }).click();
  await page.getByRole("radio", { name: "Utah" }).click();
  await expect(page.getByText("No permits found")).toBeVisible();
  await page.getByRole("button", { name: "Search all states" }).click();
  await expect(getResult(page, "Half Dome")).toBeVisible();
});

test("an unreachable provider is retried three times, then Retry appears", async ({
  server,
  openApp,
}) => {
  server.provider.setOutage(true);
  const page = await openApp(await server.createUser(), SEARCH_PAGE);
  await expect(page.getByText("Couldn't reach permit data. Retrying…")).toBeVisible();
  await expect(page.getByText("Couldn't reach permit data.", { exact: true })).toBeVisible();
  expect(server.provider.requests).toHaveLength(4);

  server.provider.setOutage(false);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(getResult(page, "Enchantment Permit Area")).toBeVisible();
});

test("a stale answer is retried three times over the saved rows", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), SEARCH_PAGE);
  await expect(page.getByText("25 permits")).toBeVisible();
  server.provider.setOutage(true);
  server.clock.advance(DAY_MS);
  const previousRequestCount = server.provider.requests.length;

  await getSearchField(page).fill("mount whitney");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(getResult(page, "Mt. Whitney")).toBeVisible();
  expect(server.provider.requests).toHaveLength(previousRequestCount + 4);
});

test("offline, saved results show with an Updated time", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), SEARCH_PAGE);
  await expect(page.getByText("25 permits")).toBeVisible();

  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
  await page.reload();
  await expect(page.getByText("25 permits · Updated 3 hours ago")).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();

  await getSearchField(page).fill("mount whitney");
  await expect(page.getByText("1 permit · Updated 3 hours ago")).toBeVisible();
  await expect(getResult(page, "Mt. Whitney")).toBeVisible();
});

test("Link Permit links the chosen permit and offers to watch it", async ({ server, openApp }) => {
  const user = await server.createUser();
  const trip = await createTrip(user);
  const page = await openApp(user, { path: `/app/trips/${trip.id}` });
  await addToTrip(page, "Link Permit");
  await getSearchField(page).fill("mt whitney");
  await getResult(page, "Mt. Whitney").click();
  await page.getByRole("button", { name: "Link 1 permit" }).click();
  await page.getByRole("button", { name: "Watch Mt. Whitney" }).click();

  await expect
    .poll(() => user.get(`/trips/${trip.id}`))
    .toMatchObject({ body: { permits: [{ name: "Mt. Whitney" }] } });
  await expect
    .poll(() => user.get("/watch"))
    .toMatchObject({ body: { items: [{ permitId: "FAC-445860-445860" }] } });
});
