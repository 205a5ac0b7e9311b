import type { Page } from "@playwright/test";
import { CODE_RESEND_INTERVAL_MS } from "@trailmuster/contract/auth";
import { createPhoto, findDarkestValues } from "@trailmuster/server/test/support/photos";
import {
  createWrongCode,
  getLatestCode,
  getLatestLinkPath,
} from "@trailmuster/server/test/support/signIn";
import { createInvite, createTrip } from "../../server/test/support/crew";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

const EMAIL = "maya@example.com";
const PASSWORD = "granite marmot ridge";

async function submitField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.keyboard.press("Enter");
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Add a photo").click();
  await (await fileChooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
}

test("a new account sees No trips yet and a Create button", async ({ openApp }) => {
  const page = await openApp({ email: EMAIL });
  await page.getByLabel("Your name").fill("Maya");
  await getButton(page, "Continue").click();
  await expect(page.getByText("No trips yet")).toBeVisible();
  await expect(getButton(page, "Create")).toBeVisible();
});

test("a malformed address is explained", async ({ openSignedOut }) => {
  const page = await openSignedOut();
  await submitField(page, "E-mail", "maya@example");
  await expect(page.getByRole("alert")).toHaveText("Enter a valid e-mail address.");
});

test("a wrong code is explained and can be corrected", async ({ server, openSignedOut }) => {
  const page = await openSignedOut();
  await submitField(page, "E-mail", EMAIL);
  await expect(page.getByLabel("Code")).toBeFocused();
  const code = getLatestCode(server, EMAIL);
  await page.keyboard.type(createWrongCode(code));
  await expect(page.getByRole("alert")).toContainText("That code is wrong or has expired.");
  await page.getByLabel("Code").fill(code);
  await expect(page.getByLabel("Your name")).toBeVisible();
});

test("an unreachable server is explained", async ({ openSignedOut }) => {
  const page = await openSignedOut({ serviceWorkers: "block" });
  await page.route("**/auth/start", route => route.abort());
  await submitField(page, "E-mail", EMAIL);
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
});

test("a new code can be requested after the countdown", async ({ server, openSignedOut }) => {
  const page = await openSignedOut();
  await submitField(page, "E-mail", EMAIL);
  await expect(page.getByRole("button", { name: /Send a new code in/ })).toBeDisabled();
  server.clock.advance(CODE_RESEND_INTERVAL_MS);
  await page.clock.setSystemTime(server.clock.now());
  await getButton(page, "Send a new code").click();
  await expect(page.getByText("We sent a new code.")).toBeVisible();
  expect(server.mailbox.mails).toHaveLength(2);
});

test("a wrong password is explained and can be corrected", async ({ server, openSignedOut }) => {
  const user = await server.createUser();
  await user.put("/me/password", { password: PASSWORD });
  const page = await openSignedOut();
  await page.getByLabel("E-mail").fill(user.email);
  await getButton(page, "Use a password").click();
  await submitField(page, "Password", "not the password");
  await expect(page.getByRole("alert")).toHaveText("That e-mail or password is wrong.");
  await submitField(page, "Password", PASSWORD);
  await expect(page.getByText("No trips yet")).toBeVisible();
});

test("Sign In says that the server ended the session", async ({ server, openApp }) => {
  const user = await server.createUser();
  await user.put("/me/password", { password: PASSWORD });
  const trip = await createTrip(user);
  const page = await openApp(user, { path: `/app/trips/${trip.id}` });

  await user.put("/me/password", { currentPassword: PASSWORD, password: "juniper canyon eddy" });

  await expect(page.getByText("You were signed out.")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("Sign In says that an invite is waiting", async ({ server, openSignedOut }) => {
  const organizer = await server.createUser("Maya");
  const { code } = await createInvite(organizer, (await createTrip(organizer)).id);
  const page = await openSignedOut({ path: `/join/${code}` });
  await expect(page.getByText("You're invited to a trip.")).toBeVisible();
});

test("the code step survives a reload, and Back leaves it", async ({ openSignedOut }) => {
  const page = await openSignedOut();
  await submitField(page, "E-mail", EMAIL);
  await expect(page.getByLabel("Code")).toBeVisible();
  await page.reload();
  await expect(page.getByLabel("Code")).toBeVisible();
  await page.goBack();
  await expect(page.getByLabel("E-mail")).toHaveValue(EMAIL);
});

test("a right code signs in after its reply was lost", async ({ server, openSignedOut }) => {
  const page = await openSignedOut({ serviceWorkers: "block" });
  await page.route("**/auth/verify", route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await signInWithCode(page, server.mailbox, EMAIL);
  await expect(page.getByLabel("Your name")).toBeVisible();
});

test("the mailed link signs another browser in, and keeps the invite", async ({
  server,
  openSignedOut,
}) => {
  const organizer = await server.createUser("Jonas");
  const { code } = await createInvite(organizer, (await createTrip(organizer)).id);
  const firstPage = await openSignedOut({ path: `/join/${code}` });
  await submitField(firstPage, "E-mail", EMAIL);
  await expect(firstPage.getByLabel("Code")).toBeVisible();

  const page = await openSignedOut({ path: getLatestLinkPath(server, EMAIL) });
  await getButton(page, "Sign in").click();
  await submitField(page, "Your name", "Maya");

  await expect(getButton(page, "Join")).toBeVisible();
});

test("the privacy page opens without an account", async ({ openSignedOut }) => {
  const page = await openSignedOut();
  const popup = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "Privacy" }).click();
  await expect((await popup).getByRole("heading", { level: 1 })).toHaveText("Privacy");
});

test.describe("Profile Setup", () => {
  test("requires a name", async ({ openApp }) => {
    const page = await openApp({ email: EMAIL });
    await submitField(page, "Your name", "   ");
    await expect(page.getByRole("alert")).toHaveText("Name is required.");
  });

  test("saves a transparent photo on white", async ({ server, openApp }) => {
    const page = await openApp({ email: EMAIL }, { path: "/app/settings" });
    await choosePhoto(page, await createPhoto().ensureAlpha(0).png().toBuffer());
    await expect(getButton(page, "Change photo")).toBeVisible();
    await submitField(page, "Your name", "Maya");

    const avatarUrl = await page.locator("img[src*='/avatars/']").getAttribute("src");
    const response = await fetch(new URL(avatarUrl, server.url));
    expect(await findDarkestValues(await response.arrayBuffer())).toEqual([255, 255, 255]);
  });

  test("explains a file that is not an image", async ({ openApp }) => {
    const page = await openApp({ email: EMAIL });
    await choosePhoto(page, Buffer.from("not an image"));
    await expect(page.getByRole("alert")).toContainText("That photo couldn't be read.");
  });
});
