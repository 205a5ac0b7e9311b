import { join } from "node:path";
import type { Locator, Page, Route } from "@playwright/test";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { test as base, expect } from "../journeys/support/fixtures";
import { chooseTripOption } from "../journeys/support/tripPages";
import { WEB_SETTINGS } from "../phones/support/expo";

const SCRIPT_URL = "https://maps.googleapis.com/maps/api/js";
const PIN = { lat: 47.525, lon: -120.82 };

function serveFakeScript(route: Route) {
  return route.fulfill({ path: join(import.meta.dirname, "fakeMapsScript.js") });
}

const test = base.extend({
  async organizer({ server }, use) {
    await use(await server.createUser("Maya"));
  },
  async trip({ organizer }, use) {
    await use(await createTrip(organizer, PIN));
  },
  async openTrip({ organizer, trip, openApp }, use) {
    await use(async (handleScriptRequest = serveFakeScript) => {
      const page = await openApp(organizer);
      await page.route(url => url.href.startsWith(SCRIPT_URL), handleScriptRequest);
      await page.goto(`/app/trips/${trip.id}`);
      return page;
    });
  },
});

function getMap(container: Page | Locator) {
  return container.getByRole("region", { name: "Map", exact: true });
}

async function getCenterPoint(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

test("Overview shows a map that is centered on the trip's pin", async ({ openTrip }) => {
  const map = getMap(await openTrip());
  await expect(map).toHaveCSS("height", "140px");
  expect(await getCenterPoint(map.getByRole("img"))).toEqual(await getCenterPoint(map));
});

test("the script is requested with the key from the settings", async ({ openTrip }) => {
  const page = await openTrip();
  const scriptUrl = await page.locator(`script[src^="${SCRIPT_URL}"]`).getAttribute("src");
  expect(new URL(scriptUrl).searchParams.get("key")).toBe(
    WEB_SETTINGS.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY,
  );
});

test("a click northwest of the pin moves the pin there", async ({ openTrip, organizer, trip }) => {
  const page = await openTrip();
  await chooseTripOption(page, "Edit");
  await page.getByRole("button", { name: "Choose on map" }).click();
  const map = getMap(page.getByRole("dialog"));
  await map.click({ position: { x: 40, y: 60 } });
  const { x, y } = await map.boundingBox();
  await expect
    .poll(() => getCenterPoint(map.getByRole("img")))
    .toEqual({ x: expect.closeTo(x + 40, -1), y: expect.closeTo(y + 60, -1) });
  await page.getByRole("button", { name: "Use this pin" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(async () => {
    const { body } = await organizer.get(`/trips/${trip.id}`);
    expect(body.lat).toBeCloseTo(PIN.lat + 0.034, 2);
    expect(body.lon).toBeCloseTo(PIN.lon - 0.039, 2);
  }).toPass({ timeout: 15_000 });
});

test("the coordinates remain when the script fails to load", async ({ openTrip }) => {
  const page = await openTrip(route => route.abort());
  await expect(page.getByText("The map couldn't be loaded.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Copy coordinates" })).toBeVisible();
});
