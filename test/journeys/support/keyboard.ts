import { expect, type Locator } from "@playwright/test";

const MAX_TAB_STOP_COUNT = 40;

/** Presses Tab or Shift+Tab, whichever leads toward `target`, until it has the focus. */
async function tabTo(target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_STOP_COUNT; pressCount++) {
    const key = await target.evaluate(element => {
      const focused = document.activeElement ?? document.body;
      if (focused === element) return null;
      const isAhead = focused.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING;
      return isAhead ? "Tab" : "Shift+Tab";
    });
    if (!key) return;
    await target.page().keyboard.press(key);
  }
  throw new Error(`${target} is not within ${MAX_TAB_STOP_COUNT} tab stops`);
}

export async function tabAndPress(target: Locator, key = "Enter"): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

/** Types `text` into `field` and presses Enter. */
export async function tabAndSubmit(field: Locator, text: string): Promise<void> {
  await tabTo(field);
  await field.page().keyboard.insertText(text);
  await field.page().keyboard.press("Enter");
}
