import { json as readJson } from "node:stream/consumers";
import type { Page } from "@playwright/test";
import { updateProfile } from "@trailmuster/server/profiles/repository";
import { createPhoto, uploadAvatar } from "@trailmuster/server/test/support/photos";
import { getLatestCode } from "@trailmuster/server/test/support/signIn";
import type { TestServer, TestUser } from "@trailmuster/server/test/support/testServer";
import { createChat } from "./support/chatFixture";
import { getButton, getMessage, sendMessage } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

const SETTINGS = { path: "/app/settings" };
const OLD_PASSWORD = "granite marmot ridge";
const NEW_PASSWORD = "juniper canyon eddy";

async function fetchProfile(user: TestUser) {
  return (await user.get("/me")).body;
}

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signOut(page: Page) {
  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getButton(page, "Send me a code")).toBeVisible();
}

test("the name can be edited", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), SETTINGS);
  await page.getByRole("button", { name: /Maya/ }).click();
  await page.getByLabel("Your name").fill("Maya Reyes");
  await getButton(page, "Save").click();
  await expect(page.getByRole("button", { name: /Maya Reyes/ })).toBeVisible();
});

test("leaving an edited name asks first", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: "/app/settings/profile" });
  await page.getByLabel("Your name").fill("Maya Reyes");
  await getButton(page, "Back").click();
  await expect(page.getByRole("dialog")).toContainText("Discard changes?");
});

test("discarding the form keeps a removed photo", async ({ server, openApp }) => {
  const user = await server.createUser();
  const { body: profile } = await uploadAvatar(user, await createPhoto().jpeg().toBuffer());
  const page = await openApp(user, { path: "/app/settings/profile" });
  await getButton(page, "Remove photo").click();
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(page.getByLabel("Your name")).toBeHidden();
  expect(await fetchProfile(user)).toMatchObject({ avatarUrl: profile.avatarUrl });
});

test("an existing user accepts the terms of use", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await updateProfile(server.context.db, user.id, { termsAcceptedAt: null });
  await page.reload();
  await getButton(page, "Accept").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect.poll(() => fetchProfile(user)).toMatchObject({ hasAcceptedTerms: true });
});

test.describe("a password", () => {
  async function saveAndVerifyPassword(page: Page, server: TestServer, email: string) {
    await page.getByLabel("New password").fill(NEW_PASSWORD);
    await getButton(page, "Save password").click();
    await expect(page.getByText("Password saved")).toBeVisible();
    const response = await server.signedOut.post("/auth/verify", { email, password: NEW_PASSWORD });
    expect(response.status).toBe(200);
  }

  test("can be set", async ({ server, openApp }) => {
    const user = await server.createUser();
    const page = await openApp(user, SETTINGS);
    await page.getByRole("button", { name: "Set a password" }).click();
    await saveAndVerifyPassword(page, server, user.email);
  });

  test("can be changed only with the right current password", async ({ server, openApp }) => {
    const user = await server.createUser();
    await user.put("/me/password", { password: OLD_PASSWORD });
    const page = await openApp(user, { path: "/app/settings/password" });
    await page.getByLabel("Current password").fill("not the password");
    await page.getByLabel("New password").fill(NEW_PASSWORD);
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toHaveText("That isn't your current password.");
    await page.getByLabel("Current password").fill(OLD_PASSWORD);
    await saveAndVerifyPassword(page, server, user.email);
  });

  test("can be changed with a mailed code", async ({ server, openApp }) => {
    const user = await server.createUser();
    await user.put("/me/password", { password: OLD_PASSWORD });
    const page = await openApp(user, { path: "/app/settings/password" });
    await getButton(page, "Forgot it? Send me a code").click();
    await expect(page.getByLabel("Code")).toBeFocused();
    await page.keyboard.type(getLatestCode(server, user.email));
    await saveAndVerifyPassword(page, server, user.email);
  });
});

test("e-mail alerts can be turned off", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, SETTINGS);
  await page.getByRole("switch", { name: "E-mail lottery alerts" }).click();
  await expect.poll(() => fetchProfile(user)).toMatchObject({ emailAlerts: false });
});

test("units changed offline apply at once and are sent on reconnect", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, SETTINGS);
  const metricOption = page.getByRole("radio", { name: "Metric" });
  await expect(metricOption).toBeVisible();
  await page.context().setOffline(true);

  await metricOption.click();
  await expect(metricOption).toBeChecked();
  await expect(page.getByText("Waiting for signal")).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => fetchProfile(user)).toMatchObject({ unitSystem: "metric" });
});

test("the notification permission is shown", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), {
    ...SETTINGS,
    permissions: ["notifications"],
  });
  await expect(page.getByText("Allowed on this device")).toBeVisible();
});

test("a blocked person can be unblocked", async ({ server, openApp }) => {
  const { maya, jonas } = await createChat(server);
  await maya.put(`/me/blocks/${jonas.id}`);
  const page = await openApp(maya, SETTINGS);
  await page.getByRole("button", { name: "Blocked people" }).click();
  await getButton(page, "Unblock Jonas").click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
});

test("Download my data saves a JSON file", async ({ server, openApp }) => {
  const { jonas, postAsJonas } = await createChat(server);
  await postAsJonas("I can drive");
  const page = await openApp(jonas, SETTINGS);
  const download = page.waitForEvent("download");
  await getButton(page, "Download my data").click();
  expect(await readJson(await (await download).createReadStream())).toMatchObject({
    profile: { email: jonas.email },
    messages: [{ text: "I can drive" }],
  });
});

test("sign-out removes the user's data from the device", async ({ server, openApp }) => {
  const { maya } = await createChat(server);
  const page = await openApp(maya, SETTINGS);
  await expect.poll(() => readDeviceStorage(page)).toContain("Granite Basin");
  await signOut(page);
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/Granite Basin|Maya|token/);
});

test("the sign-in after a sign-out lands on Trips", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, SETTINGS);
  await signOut(page);
  await signInWithCode(page, server.mailbox, user.email);
  await expect(page.getByText("No trips yet")).toBeVisible();
});

test("sign-out warns of unsent changes", async ({ server, openApp }) => {
  const { maya, path, postAsJonas } = await createChat(server);
  await postAsJonas("Ready?");
  const page = await openApp(maya, { path });
  await expect(getMessage(page, "Ready?")).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, "At the trailhead");
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("You have 1 unsent change");
});

test("an account can be deleted, starting from the web page", async ({ server, openSignedOut }) => {
  const { maya } = await createChat(server);
  const page = await openSignedOut({ path: "/delete-account" });
  await page.getByRole("link", { name: "Open Settings" }).click();
  await signInWithCode(page, server.mailbox, maya.email);
  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText("Each trip you organize passes to");
  await getButton(page, "Delete my account").click();
  await expect(page.getByText("Your account was deleted.")).toBeVisible();
  expect((await maya.get("/me")).status).toBe(401);
  expect(await readDeviceStorage(page)).not.toContain(maya.id);
});
