import { expect, type Page } from "@playwright/test";

interface MailSource {
  mails: { to: string; text: string }[];
}

/** Completes the Sign In screen, which `page` must be showing, with a mailed code. */
export async function signInWithCode(
  page: Page,
  mailbox: MailSource,
  email: string,
): Promise<void> {
  const previousMailCount = mailbox.mails.length;
  const findCode = () =>
    mailbox.mails
      .slice(previousMailCount)
      .find(mail => mail.to === email)
      ?.text.match(/\b\d{6}\b/)?.[0];
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await expect.poll(findCode).toBeDefined();
  const codeField = page.getByRole("textbox", { name: "Code", exact: true });
  await codeField.fill(findCode() ?? "");
  await expect(codeField).toBeHidden();
}
