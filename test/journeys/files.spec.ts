import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { addFile, GPX, PNG } from "@trailmuster/server/test/files/sampleFiles";
import { createCrew } from "@trailmuster/server/test/support/tripScenario";
import { getButton, selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";
import { chooseTripOption, pressDialogButton } from "./support/tripPages";

function countStoredCopies(page: Page) {
  return page.evaluate(async () => {
    const awaitResult = request =>
      new Promise(resolve => request.addEventListener("success", () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open("tripFiles"));
    return awaitResult(database.transaction("bytes").objectStore("bytes").count());
  });
}

test("files that one member adds open on another's device with no signal", async ({
  server,
  openApp,
}) => {
  const { organizer, member, tripPath } = await createCrew(server);
  const mayaPage = await openApp(organizer, { path: `/app${tripPath}` });
  const samPage = await openApp(member, { path: `/app${tripPath}/files` });

  await test.step("Maya adds three files, of which one is refused, and marks the permit", async () => {
    await chooseTripOption(mayaPage, "Files");
    const chooser = mayaPage.waitForEvent("filechooser");
    await getButton(mayaPage, "Add a file").click();
    await (await chooser).setFiles([
      { name: "Permit.png", mimeType: "image/png", buffer: PNG },
      { name: "route.html", mimeType: "text/html", buffer: GPX },
      { name: "Menu.pdf", mimeType: "application/pdf", buffer: Buffer.from("<html>") },
    ]);
    await expect(mayaPage.getByText("Not added. That file isn't a PDF")).toBeVisible();
    await selectMenuItem(mayaPage, "Options for Permit.png", "Mark as the permit");
  });

  await test.step("Sam restarts with no signal", async () => {
    await expect(samPage.getByText("Saved on this device")).toHaveCount(2);
    await expect(samPage.getByText("Carry the paper permit too")).toBeVisible();
    await goOffline(samPage, "permitFile.changed");
    await samPage.reload();
  });

  await test.step("the route is a download, never a page", async () => {
    const downloadEvent = samPage.waitForEvent("download");
    await samPage.getByRole("button", { name: /^route\.html/ }).click();
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe("route.html.gpx");
    expect(await readFile(await download.path())).toEqual(GPX);
    const readType = async url => (await fetch(url)).headers.get("content-type");
    expect(await samPage.evaluate(readType, download.url())).toBe("application/octet-stream");
  });

  await test.step("the permit shows in the app", async () => {
    await samPage.getByRole("button", { name: /^Permit\.png/ }).click();
    await expect(samPage.getByRole("img", { name: "Permit.png" })).toHaveJSProperty(
      "naturalWidth",
      1,
    );
  });
});

test("signing out removes the saved files", async ({ server, openApp }) => {
  const { member, tripPath } = await createCrew(server);
  await addFile(member, tripPath);
  const page = await openApp(member, { path: `/app${tripPath}/files` });
  await expect(page.getByText("Saved on this device")).toBeVisible();
  await page.goto("/app/settings");
  expect(await countStoredCopies(page)).toBe(1);

  await getButton(page, "Sign out").click();
  await pressDialogButton(page, "Sign out");

  await expect.poll(() => countStoredCopies(page)).toBe(0);
});
