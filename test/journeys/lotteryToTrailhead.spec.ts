import type { Page } from "@playwright/test";
import { DAY_MS } from "@trailmuster/contract/durations";
import { runAlertJob } from "@trailmuster/server/alerts/job";
import { createTrip, joinTrip } from "@trailmuster/server/test/support/crew";
import { getButton, readClipboard, recordSharedTexts, selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { addToTrip, chooseTripOption, getCrewRow, pressDialogButton } from "./support/tripPages";

const FACILITY_ID = "233273";
const PERMIT_NAME = "Enchantment Permit Area";

/** Starts and ends on Overview. */
async function saveEntry(page: Page, status: string, fillFields?: () => Promise<void>) {
  await page.getByRole("button", { name: new RegExp(`^${PERMIT_NAME}`) }).click();
  await page.getByRole("button", { name: "my entry" }).click();
  await page.getByRole("radio", { name: status }).click();
  await fillFields?.();
  await getButton(page, "Save entry").click();
  await expect(getButton(page, "Update my entry")).toBeVisible();
  await getButton(page, "Back").click();
}

test("three people go from a lottery to the trailhead", async ({ server, openApp }) => {
  test.slow();
  const nowMs = server.clock.now();
  server.provider.setWindows(FACILITY_ID, [
    { opensAt: nowMs - 5 * DAY_MS, closesAt: nowMs + 2.5 * DAY_MS, resultsAt: nowMs + 4 * DAY_MS },
  ]);
  const maya = await server.createUser("Maya");
  const priya = await server.createUser("Priya");
  const theo = await server.createUser("Theo");
  const trip = await createTrip(maya, { locationText: "North trailhead", lat: 47.5, lon: -120.8 });
  await joinTrip(maya, trip.id, priya);
  await joinTrip(maya, trip.id, theo);
  const path = `/app/trips/${trip.id}`;
  const mayaPage = await openApp(maya, { path });
  const priyaPage = await openApp(priya, { path });
  const theoPage = await openApp(theo, { path });

  await test.step("Maya links a permit, and Theo takes the offer to watch it", async () => {
    await addToTrip(mayaPage, "Link Permit");
    await mayaPage.getByLabel("Search permits").fill("enchantments");
    await mayaPage.getByRole("button", { name: PERMIT_NAME }).click();
    await getButton(mayaPage, "Link 1 permit").click();
    await getButton(theoPage, `Watch ${PERMIT_NAME}`).click();
    await expect
      .poll(async () => (await theo.get("/watch")).body.items)
      .toMatchObject([{ permit: { name: PERMIT_NAME } }]);
  });

  await test.step("Maya and Priya apply", async () => {
    await saveEntry(mayaPage, "Applied");
    await saveEntry(priyaPage, "Applied", () =>
      priyaPage.getByRole("textbox", { name: "Note" }).fill("August 1"),
    );
    await expect(theoPage.getByText("2 of 3 applied · closes in 2 days")).toBeVisible();
  });

  await test.step("only the applicants are told that results are out", async () => {
    server.clock.advance(4 * DAY_MS);
    for (const page of [mayaPage, priyaPage, theoPage]) {
      await page.clock.setSystemTime(server.clock.now());
      await page.reload();
    }
    await runAlertJob(server.context);
    const resultMails = server.mailbox.mails.filter(mail =>
      mail.subject.includes("results are out"),
    );
    expect(resultMails.map(mail => mail.to).sort()).toEqual([maya.email, priya.email].sort());
    await expect(theoPage.getByText("2 of 3 applied · results are out")).toBeVisible();
  });

  await test.step("Maya loses, and Priya wins with an accept-by date", async () => {
    await saveEntry(mayaPage, "Lost", () =>
      expect(mayaPage.getByRole("button", { name: PERMIT_NAME })).toContainText("Results are out"),
    );
    await saveEntry(priyaPage, "Won", async () => {
      await getButton(priyaPage, "Accept by, Choose").click();
      await getButton(priyaPage, "Next month").click();
      await priyaPage.getByRole("button", { name: / 15, / }).click();
    });
    await expect(theoPage.getByText("Priya won", { exact: true })).toBeVisible();
    await expect(theoPage.getByText(/accept by \w+ 15/)).toBeVisible();
  });

  await test.step("Priya accepts", async () => {
    await saveEntry(priyaPage, "Accepted");
    await expect(mayaPage.getByText("2 of 3 applied · accepted")).toBeVisible();
  });

  await test.step("Maya hands the trip over to Priya", async () => {
    await selectMenuItem(mayaPage, "Options for Priya", "Make organizer");
    await pressDialogButton(mayaPage, "Make organizer");
    await expect(getCrewRow(theoPage, "organizer")).toContainText("Priya");
  });

  await test.step("Priya removes Theo", async () => {
    await selectMenuItem(priyaPage, "Options for Theo", "Remove from trip");
    await pressDialogButton(priyaPage, "Remove");
    await expect(theoPage.getByRole("heading", { name: "Trip unavailable" })).toBeVisible();
    await expect(getCrewRow(mayaPage, "Theo")).toBeHidden();
  });

  await test.step("Maya shares and copies the trip sheet offline", async () => {
    const sharedTexts = await recordSharedTexts(mayaPage);
    await mayaPage.context().setOffline(true);
    await chooseTripOption(mayaPage, "Trip sheet");
    await getButton(mayaPage, "Share").click();
    await getButton(mayaPage, "Copy").click();

    await expect.poll(() => sharedTexts).toHaveLength(1);
    const [sheet] = sharedTexts;
    expect(sheet).toContain("North trailhead\nCoordinates: 47.5, -120.8");
    expect(sheet).toContain("CREW OF 2\n- Priya (organizer)\n- Maya");
    expect(sheet).toContain(`${PERMIT_NAME} (held by Priya)`);
    await expect.poll(() => readClipboard(mayaPage)).toBe(sheet);
  });
});
