import { expect, test } from "./support/fixtures";

const DEFERRED_BUNDLE = "**/deferredScreens-*.js";

test("the other screens download before the user opens one", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { serviceWorkers: "block" });
  const pendingResponse = page.waitForResponse(DEFERRED_BUNDLE);
  await page.reload();
  await (await pendingResponse).finished();
  await page.context().setOffline(true);

  await page.getByRole("tab", { name: "Settings" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a screen whose download failed opens without a reload", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { serviceWorkers: "block" });
  await page.route(DEFERRED_BUNDLE, route => route.abort());
  await page.goto("/app/settings");
  await expect(page.getByText("This screen hasn't downloaded")).toBeVisible();

  await page.unroute(DEFERRED_BUNDLE);

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
