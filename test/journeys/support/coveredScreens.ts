import type { Page } from "@playwright/test";

const COVERED_SCREEN = '[data-covered="true"]';

/**
 * Makes `getByText` and `getByLabel` skip covered screens, as `getByRole` does. Tabs mount in the
 * background, so a locator that also matched their text would be ambiguous in some runs.
 */
export function excludeCoveredScreens(page: Page) {
  const uncovered = page.locator(`:not(${COVERED_SCREEN} *)`);
  for (const methodName of ["getByText", "getByLabel"] as const) {
    const getLocator = page[methodName].bind(page);
    page[methodName] = (text, options) => getLocator(text, options).and(uncovered);
  }
}

export function getCoveredText(page: Page, text: string) {
  return page.locator(COVERED_SCREEN).getByText(text, { exact: true });
}
