import type { Locator, Page } from "@playwright/test";

export async function chooseTripOption(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "Trip options" }).click();
  await page.getByRole("menuitem", { name, exact: true }).click();
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

export function getCrewRow(page: Page, name: string): Locator {
  return page.getByRole("listitem").filter({ hasText: name });
}
