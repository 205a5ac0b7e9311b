import { expect, type Page } from "@playwright/test";

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

export function getListItem(page: Page, text: string) {
  return page.getByRole("listitem").filter({ hasText: text });
}

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Message the crew" });
}

export function getMessage(page: Page, text: string) {
  return page.getByRole("article").filter({ has: page.getByText(text, { exact: true }) });
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}

/** Starts on Trips. */
export async function enterInviteCode(page: Page, code: string) {
  await getButton(page, "Enter a code").first().click();
  await page.getByRole("textbox", { name: "Invite code" }).fill(code);
  await page.keyboard.press("Enter");
}

export async function selectMenuItem(page: Page, menuName: string, itemName: string) {
  await getButton(page, menuName).click();
  const item = page.getByRole("menuitem", { name: itemName });
  // A menu that is still growing can move between the press and the release.
  await expect
    .poll(() =>
      item.evaluate(element => element.clientWidth - element.getBoundingClientRect().width),
    )
    .toBeLessThan(1);
  await item.click();
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Replaces the share sheet, which headless Chromium lacks, and returns the list of shared texts. */
export async function recordSharedTexts(page: Page) {
  const sharedTexts: string[] = [];
  await page.exposeFunction("recordSharedText", (text: string) => sharedTexts.push(text));
  await page.evaluate("navigator.share = ({ text }) => recordSharedText(text); undefined");
  return sharedTexts;
}
