import { createTrip } from "@trailmuster/server/test/support/crew";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { tabAndPress } from "./support/keyboard";

const SETTINGS = { path: "/app/settings" };

test("Space toggles a switch", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), SETTINGS);
  const emailSwitch = page.getByRole("switch", { name: "E-mail lottery alerts" });
  await expect(emailSwitch).toBeChecked();

  await tabAndPress(emailSwitch, "Space");

  await expect(emailSwitch).not.toBeChecked();
});

test("an arrow key and Space select another radio button", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), SETTINGS);

  await tabAndPress(page.getByRole("radio", { name: "US" }), "ArrowRight");
  await page.keyboard.press("Space");

  await expect(page.getByRole("radio", { name: "Metric" })).toBeChecked();
});

test("an arrow key wraps around a tab list", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"));

  await tabAndPress(page.getByRole("tab", { name: "Trips" }), "ArrowLeft");
  await page.keyboard.press("Space");

  await expect(page.getByRole("tab", { name: "Settings", selected: true })).toBeFocused();
});

test("Enter opens the privacy link on Sign In", async ({ openSignedOut }) => {
  const page = await openSignedOut();
  const openedPage = page.context().waitForEvent("page");

  await tabAndPress(page.getByRole("link", { name: "Privacy" }));

  await expect(await openedPage).toHaveURL(/\/privacy$/);
});

test("an arrow key and Space choose a menu item", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}` });
  await tabAndPress(getButton(page, "Trip options"));
  await expect(page.getByRole("menuitem", { name: "Edit" })).toBeFocused();

  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Space");

  await expect(page.getByRole("heading", { name: "Invite", exact: true })).toBeFocused();
});

test("a dialog takes the focus, and Escape returns it", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), SETTINGS);
  await tabAndPress(getButton(page, "Delete account"));
  await expect(page.getByRole("heading", { name: "Delete your account?" })).toBeFocused();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getButton(page, "Delete account")).toBeFocused();
});

test("a new screen takes the focus, and Back returns it", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), SETTINGS);
  await tabAndPress(getButton(page, "Blocked people"));
  await expect(page.getByRole("heading", { name: "Blocked people" })).toBeFocused();

  await tabAndPress(getButton(page, "Back"));

  await expect(getButton(page, "Blocked people")).toBeFocused();
});
