import type { Page } from "@playwright/test";
import { createTrip, joinTrip } from "@trailmuster/server/test/support/crew";
import type { TestServer } from "@trailmuster/server/test/support/testServer";
import { getButton, getListItem, selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { pressDialogButton } from "./support/tripPages";

const PERMIT_ID = "FAC-233273-233273";

/** Maya organizes the trip and links the permit. */
async function createTripWithPermit(server: TestServer) {
  const maya = await server.createUser("Maya");
  const jonas = await server.createUser("Jonas");
  const trip = await createTrip(maya);
  await joinTrip(maya, trip.id, jonas);
  const linkPath = `/trips/${trip.id}/permits/${PERMIT_ID}`;
  await maya.put(linkPath);
  return { maya, jonas, entryPath: `${linkPath}/entry`, path: `/app${linkPath}` };
}

/** Waits for the permit first, because its row can grow and move the button during a click. */
async function openEntryForm(page: Page) {
  await expect(page.getByText("Open now")).toBeVisible();
  await getButton(page, "Add my entry").click();
}

test("an entry saved offline reaches the crew after reconnecting", async ({ server, openApp }) => {
  const { maya, jonas, path } = await createTripWithPermit(server);
  const mayaPage = await openApp(maya, { path });
  const jonasPage = await openApp(jonas, { path });
  await openEntryForm(jonasPage);

  await jonasPage.context().setOffline(true);
  await jonasPage.getByRole("textbox", { name: "Note" }).fill("Asked for August 1");
  await jonasPage.keyboard.press("Enter");
  await expect(jonasPage.getByText("Waiting for signal")).toBeVisible();
  await jonasPage.context().setOffline(false);

  await expect(getListItem(mayaPage, "Jonas")).toContainText("Asked for August 1");
});

test("leaving with an unsaved entry asks for confirmation", async ({ server, openApp }) => {
  const { maya, path } = await createTripWithPermit(server);
  const page = await openApp(maya, { path });
  await openEntryForm(page);
  await page.getByRole("textbox", { name: "Note" }).fill("Confirmation 0412");

  await getButton(page, "Back").click();

  await expect(page.getByRole("dialog", { name: "Discard changes?" })).toBeVisible();
});

test("a member removes their own entry", async ({ server, openApp }) => {
  const { jonas, entryPath, path } = await createTripWithPermit(server);
  await jonas.put(entryPath, { status: "applied" });
  const page = await openApp(jonas, { path });

  await selectMenuItem(page, "Permit options", "Remove my entry");
  await pressDialogButton(page, "Remove");

  await expect(getButton(page, "Add my entry")).toBeVisible();
});

test("unlinking a permit removes it for the whole crew", async ({ server, openApp }) => {
  const { maya, jonas, path } = await createTripWithPermit(server);
  const mayaPage = await openApp(maya, { path });
  const jonasPage = await openApp(jonas, { path });
  await expect(getButton(jonasPage, "Add my entry")).toBeVisible();

  await selectMenuItem(mayaPage, "Permit options", "Unlink permit");
  await pressDialogButton(mayaPage, "Unlink");

  await expect(jonasPage.getByRole("heading", { name: "Permit not linked" })).toBeVisible();
});
