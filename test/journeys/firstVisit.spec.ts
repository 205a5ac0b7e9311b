import { expect, test } from "./support/fixtures";
import { waitForServiceWorker } from "./support/offline";

const FIRST_BUNDLE = "**/index-*.js";
const FONT_FILES = "**/*.woff2";

test("the page says what the app is before its script arrives", async ({ server, page }) => {
  await page.route(FIRST_BUNDLE, () => {});

  await page.goto(server.url, { waitUntil: "commit" });

  await expect(page.getByText("Win the permit, gather the crew")).toBeVisible();
  await expect(page.getByText("Loading.")).toBeVisible();
});

test("Sign In shows before its fonts arrive", async ({ server, page }) => {
  await page.context().route(FONT_FILES, () => {});

  await page.goto(server.url, { waitUntil: "commit" });

  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  await expect(page.getByText("Loading.")).toHaveCount(0);
  expect(await page.evaluate(() => document.fonts.status)).toBe("loading");
});

test("Latin letters have their font offline", async ({ openSignedOut }) => {
  const page = await openSignedOut();
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  const statuses = await page.getByText("Send me a code").evaluate(async label => {
    const fontFaces = await document.fonts.load(getComputedStyle(label).font, "Haleakalā");
    return fontFaces.map(fontFace => fontFace.status);
  });

  expect(statuses).toEqual(["loaded", "loaded"]);
});
