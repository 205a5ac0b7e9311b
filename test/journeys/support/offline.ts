import { expect, type Page } from "@playwright/test";

export function getSavedDataBanner(page: Page) {
  return page.getByRole("status").filter({ hasText: "Showing saved data from" });
}

export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");
}

/** Disconnects once the app is installed and the device's storage contains `savedText`. */
export async function goOffline(page: Page, savedText: string) {
  await waitForServiceWorker(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(savedText);
  await page.context().setOffline(true);
  await expect(getSavedDataBanner(page)).toBeVisible();
}
