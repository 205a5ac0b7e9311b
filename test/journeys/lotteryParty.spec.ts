import type { Page } from "@playwright/test";
import { joinTrip } from "@trailmuster/server/test/support/crew";
import { pressDay } from "./support/calendar";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { pressDialogButton } from "./support/tripPages";

const YEAR = new Date().getFullYear() + 1;
const PARTY_MS = Date.parse(`${YEAR}-01-29T18:00Z`);
const SEASON = {
  opensAt: `${YEAR - 1}-12-01T15:00Z`,
  closesAt: `${YEAR}-02-01T06:59Z`,
  resultsAt: `${YEAR}-02-13T15:00Z`,
};
const RIVER_IDS = ["234622", "234623", "234624"];

const pressRow = (page: Page, name: string) => page.getByRole("button", { name }).click();

test("a January party over three rivers ends in a dated trip", async ({ server, openApp }) => {
  test.slow();
  server.clock.advance(PARTY_MS - server.clock.now());
  for (const facilityId of RIVER_IDS) server.provider.setWindows(facilityId, [SEASON]);
  const [dana, ben] = [await server.createUser("Dana"), await server.createUser("Ben")];
  await dana.post("/watch", { permitId: "234624" });
  async function openAtParty(user: typeof dana, path: string) {
    const page = await openApp(user, { path });
    await page.clock.setSystemTime(server.clock.now());
    await page.reload();
    return page;
  }
  const danaPage = await openAtParty(dana, "/app/permits/234623");

  await test.step("Dana starts a trip with no dates from the Middle Fork", async () => {
    await getButton(danaPage, "Link to Trip").click();
    await pressDialogButton(danaPage, "Create a trip");
    await danaPage.getByLabel("Trip name").fill("River trip");
    await danaPage.getByRole("radio", { name: "Sometime between" }).click();
    await pressRow(danaPage, "Earliest date");
    for (const month of ["June", "August"]) {
      await pressRow(danaPage, "choose a month");
      await pressDialogButton(danaPage, `${month} ${YEAR}`);
      await pressDay(danaPage, 15);
    }
    await getButton(danaPage, "Save").click();
    await expect(danaPage.getByText("Sometime Jun 15 – Aug 15 · 1 going")).toBeVisible();
  });

  await test.step("she links two more at once, the watched one first", async () => {
    await getButton(danaPage, "Link Permit").click();
    await expect(danaPage.getByRole("checkbox").first()).toHaveAccessibleName(/Selway/);
    await danaPage.getByRole("checkbox").first().click();
    await danaPage.getByLabel("Search permits").fill("main salmon");
    await danaPage.getByRole("checkbox", { name: "Link Salmon River (4 Rivers)" }).click();
    await getButton(danaPage, "Link 2 permits").click();
    await getButton(danaPage, "Watch all 2").click();
    await expect.poll(async () => (await dana.get("/watch")).body.items).toHaveLength(3);
  });

  const [trip] = (await dana.get("/trips")).body.items;
  await joinTrip(dana, trip.id, ben);
  const benPage = await openAtParty(ben, `/app/trips/${trip.id}`);

  await test.step("Ben proposes a week, and Dana answers", async () => {
    await pressRow(benPage, "Which dates work?");
    await getButton(benPage, "Propose dates").click();
    await pressDialogButton(benPage, "Next month");
    await pressDay(benPage, 3);
    await pressDay(benPage, 8);
    await pressDialogButton(benPage, "Propose");
    await expect(benPage.getByText("Waiting on Dana")).toBeVisible();
    await pressRow(danaPage, "Which dates work?");
    await danaPage.getByRole("radio", { name: "If need be" }).click();
    await expect(benPage.getByText("If need be (1): Dana")).toBeVisible();
  });

  await test.step("both apply, and see that they asked for the same day", async () => {
    for (const page of [danaPage, benPage]) {
      await getButton(page, "Back").click();
      await pressRow(page, "Who applied for what");
      for (const river of ["Middle Fork", "Main Salmon", "Selway"]) {
        await getButton(page, `${river}: I applied`).click();
      }
      await getButton(page, "You, Middle Fork: Applied").click();
      await getButton(page, "Choose dates").click();
      await pressDialogButton(page, "Next month");
      await pressDay(page, page === benPage ? 20 : 27);
      await pressDay(page, 6);
      await pressDialogButton(page, "Done");
      await getButton(page, "Save entry").click();
    }
    await expect(
      danaPage.getByRole("heading", { name: "6 applications across 3 permits" }),
    ).toBeVisible();
    await expect(danaPage.getByText("Dana and Ben both asked for Jul 6")).toBeVisible();
  });

  await test.step("Ben wins, and Dana makes it the trip", async () => {
    await getButton(benPage, "You, Middle Fork: Applied for Jul 20 +1").click();
    await benPage.getByRole("radio", { name: "Won" }).click();
    await benPage.getByRole("radio", { name: "Jul 6" }).click();
    await benPage.getByLabel("Group size").fill("12");
    await getButton(benPage, "Save entry").click();
    await expect(
      danaPage.getByRole("heading", { name: "Ben won the Middle Fork for Jul 6" }),
    ).toBeVisible();
    await getButton(danaPage, "Make this the trip").click();
    await pressDialogButton(danaPage, "Set the trip");
  });

  await test.step("the trip has its dates and its permit, and keeps every entry", async () => {
    await getButton(benPage, "Back").click();
    await expect(benPage.getByText("Jul 6 – 11 · 2 going")).toBeVisible();
    await expect(getButton(benPage, "2 other permits")).toBeVisible();
    await expect(benPage.getByText("Selway River")).toBeHidden();
    expect((await ben.get(`/trips/${trip.id}/entries`)).body.items).toHaveLength(6);
  });
});
