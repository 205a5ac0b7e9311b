import type { Page } from "@playwright/test";
import { createTrip, joinTrip } from "@trailmuster/server/test/support/crew";
import { chooseNextMonthDates, pressDay } from "./support/calendar";
import { getCoveredText } from "./support/coveredScreens";
import { expect, test } from "./support/fixtures";
import { chooseTripOption, pressDialogButton } from "./support/tripPages";

const DATE_ERROR = "The end date must be on or after the start date.";

async function startNewTrip(page: Page, name: string) {
  await page.getByRole("button", { name: "Create" }).click();
  await page.getByLabel("Trip name").fill(name);
}

function getSaveButton(page: Page) {
  return page.getByRole("button", { name: "Save" });
}

test("an end date before the start date blocks saving", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const page = await openApp(maya);
  await startNewTrip(page, "Granite Basin");
  await chooseNextMonthDates(page, 20, 10);
  await getSaveButton(page).click();

  await expect(page.getByRole("alert")).toHaveText(DATE_ERROR);
  await expect(page.getByRole("heading", { name: "New trip" })).toBeVisible();
  expect((await maya.get("/trips")).body.items).toEqual([]);
});

test("a new trip is not saved until its dates are chosen", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"));
  await startNewTrip(page, "Granite Basin");
  await getSaveButton(page).click();

  await expect(page.getByRole("alert")).toContainText("Choose the dates");
});

test("moving the start date clears the date error", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"));
  await startNewTrip(page, "Granite Basin");
  await chooseNextMonthDates(page, 20, 10);
  await expect(page.getByText(DATE_ERROR)).toBeVisible();

  await page.getByRole("button", { name: "Start date" }).click();
  await pressDay(page, 8);
  await expect(page.getByText(DATE_ERROR)).toBeHidden();
});

test("saving a new trip opens it with every field", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"));
  await startNewTrip(page, "Granite Basin");
  await page.getByRole("radio", { name: "Rafting" }).click();
  await chooseNextMonthDates(page, 10, 14);
  await page.getByLabel("Location").fill("North put-in");
  await page.getByLabel("Map pin").fill(`47°31'30"N 120°49'12"W`);
  await page.getByLabel("Notes").fill("Meet at six.");
  await getSaveButton(page).click();

  await expect(page.getByRole("heading", { name: "Granite Basin" })).toBeVisible();
  for (const text of ["Rafting · 5 days", "North put-in", "47.525, -120.82", "Meet at six."]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test("pressing Enter twice creates one trip", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"));
  await startNewTrip(page, "Granite Basin");
  await chooseNextMonthDates(page);
  await page.getByLabel("Trip name").click();
  await page.keyboard.type("\n\n");
  await expect(page.getByRole("heading", { name: "Granite Basin" })).toBeVisible();

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("button", { name: "Granite Basin" })).toHaveCount(1);
});

test("an edit keeps a field that another device changed meanwhile", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}` });
  await chooseTripOption(page, "Edit");
  await page.getByLabel("Trip name").fill("Marble Basin");
  await maya.patch(`/trips/${trip.id}`, { notes: "From the tablet" });
  // Overview is still mounted under the editor.
  await expect(getCoveredText(page, "From the tablet")).toBeAttached();
  await getSaveButton(page).click();

  await expect(page.getByRole("heading", { name: "Marble Basin" })).toBeVisible();
  await expect
    .poll(async () => (await maya.get(`/trips/${trip.id}`)).body)
    .toMatchObject({ name: "Marble Basin", notes: "From the tablet" });
});

test("an edit made offline shows at once and is sent on reconnect", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}/edit` });
  await page.getByLabel("Trip name").fill("Marble Basin");
  await page.context().setOffline(true);
  await getSaveButton(page).click();
  await expect(page.getByRole("heading", { name: "Marble Basin" })).toBeVisible();
  await expect(page.getByRole("list").getByText("Waiting for signal")).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await maya.get(`/trips/${trip.id}`)).body.name)
    .toBe("Marble Basin");
});

test("a member who opens the editor's link gets no form", async ({ server, openApp }) => {
  const [maya, jonas] = [await server.createUser("Maya"), await server.createUser("Jonas")];
  const trip = await createTrip(maya);
  await joinTrip(maya, trip.id, jonas);
  const page = await openApp(jonas, { path: `/app/trips/${trip.id}/edit` });

  await expect(page.getByText("Only the organizer can edit")).toBeVisible();
  await expect(getSaveButton(page)).toBeHidden();
});

test("deleting from the editor does not ask about unsaved changes", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}/edit` });
  await page.getByLabel("Trip name").fill("Marble Basin");
  await page.getByRole("button", { name: "Delete trip" }).click();
  await pressDialogButton(page, "Delete");

  await expect(page.getByRole("heading", { name: "No trips yet" })).toBeVisible();
});

test.describe("unsaved changes", () => {
  test("an untouched editor closes without a question", async ({ server, openApp }) => {
    const page = await openApp(await server.createUser("Maya"));
    await page.getByRole("button", { name: "Create" }).click();
    await page.getByRole("button", { name: "Back", exact: true }).click();

    await expect(page.getByRole("heading", { name: "No trips yet" })).toBeVisible();
  });

  test("Back, then Discard, closes the editor", async ({ server, openApp }) => {
    const page = await openApp(await server.createUser("Maya"));
    await startNewTrip(page, "Granite Basin");
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await pressDialogButton(page, "Discard");

    await expect(page.getByRole("heading", { name: "No trips yet" })).toBeVisible();
  });

  test("the browser's Back, then Keep editing, keeps the text and the URL", async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await server.createUser("Maya"));
    await startNewTrip(page, "Granite Basin");
    await page.goBack();
    await pressDialogButton(page, "Keep editing");

    await expect(page.getByLabel("Trip name")).toHaveValue("Granite Basin");
    await expect(page).toHaveURL("/app/trips/new");
  });

  test("a reload that is declined keeps the text", async ({ server, openApp }) => {
    const page = await openApp(await server.createUser("Maya"));
    await startNewTrip(page, "Granite Basin");
    await Promise.all([
      page.waitForEvent("dialog").then(dialog => dialog.dismiss()),
      page.evaluate(() => location.reload()),
    ]);

    await expect(page.getByLabel("Trip name")).toHaveValue("Granite Basin");
  });
});
