import type { Locator, Page } from "@playwright/test";
import { pressDialogButton } from "./tripPages";

export function getGearRow(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

/** Opens the dialog of the item in `row` and presses one of its actions. */
export async function chooseItemAction(row: Locator, action: string): Promise<void> {
  await row.getByRole("button").first().click();
  await pressDialogButton(row.page(), action);
}
