import type { Locator, Page } from "@playwright/test";
import { selectMenuItem } from "./crewActions";

export function chooseTripOption(page: Page, name: string): Promise<void> {
  return selectMenuItem(page, "Trip options", name);
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

export function getCrewRow(page: Page, name: string): Locator {
  return page.getByRole("listitem").filter({ hasText: name });
}

export async function addToTrip(page: Page, featureLabel: string): Promise<void> {
  await page.getByRole("button", { name: "Add to this trip" }).click();
  await pressDialogButton(page, featureLabel);
}
