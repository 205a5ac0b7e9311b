import type { Page } from "@playwright/test";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

// These journeys use the plain `page` fixture, because `openApp` fails on any uncaught error.
test.use({ serviceWorkers: "block" });

const DEFERRED_BUNDLE = "**/deferredScreens-*.js";

function throwUncaughtError(page: Page, name: string) {
  return page.evaluate(
    name => reportError(Object.assign(new Error("Meet at six"), { name })),
    name,
  );
}

test("a screen that crashes offers a way back to Trips", async ({ server, page }) => {
  await page.route(DEFERRED_BUNDLE, route =>
    route.fulfill({ contentType: "text/javascript", body: "// Defines no screens." }),
  );
  await page.goto(`${server.url}/app/settings`);
  await signInWithCode(page, server.mailbox, (await server.createUser()).email);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await getButton(page, "Go to Trips").click();
  await expect(page.getByText("No trips yet")).toBeVisible();
});

test("a crash report carries neither the session nor the error's message", async ({
  server,
  page,
}) => {
  await page.goto(server.url);
  await signInWithCode(page, server.mailbox, (await server.createUser()).email);
  const pendingResponse = page.waitForResponse("**/crash-reports");
  await throwUncaughtError(page, "RangeError");
  const response = await pendingResponse;
  expect(response.status()).toBe(204);
  expect(await response.request().headerValue("authorization")).toBeNull();
  expect(response.request().postData()).not.toContain("Meet at six");
});

test("no crash is reported while the switch is off", async ({ server, page }) => {
  await page.goto(`${server.url}/app/settings`);
  await signInWithCode(page, server.mailbox, (await server.createUser()).email);
  const crashSwitch = page.getByRole("switch", { name: "Crash reports" });
  const firstReport = page.waitForRequest("**/crash-reports");
  await crashSwitch.click();
  await expect(crashSwitch).not.toBeChecked();
  await throwUncaughtError(page, "WhileOffError");
  await crashSwitch.click();
  await expect(crashSwitch).toBeChecked();
  await throwUncaughtError(page, "WhileOnError");
  expect((await firstReport).postDataJSON().errorName).toBe("WhileOnError");
});
