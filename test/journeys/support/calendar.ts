import type { Page } from "@playwright/test";

/** Presses `dayOfMonth` in the month that the open calendar shows. */
export async function pressDay(page: Page, dayOfMonth: number, dialogName?: string) {
  const calendar = page.getByRole("dialog", { name: dialogName });
  await calendar.getByRole("button", { name: new RegExp(` ${dayOfMonth}, \\d{4}`) }).click();
}

/** Fills a new trip's dates. */
export async function chooseNextMonthDates(page: Page, startDay = 10, endDay = 14) {
  await page.getByRole("button", { name: "Start date" }).click();
  await page.getByRole("button", { name: "Next month" }).click();
  await pressDay(page, startDay, "Start date");
  await pressDay(page, endDay, "End date");
}
