import { DAY_MS } from "@trailmuster/contract/durations";
import { addFile, PNG } from "@trailmuster/server/test/files/sampleFiles";
import { createTrip, joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { getSavedDataBanner, goOffline } from "./support/offline";
import { addToTrip } from "./support/tripPages";

const YEAR = new Date().getFullYear() + 1;
const DAY_ONE_MS = Date.parse(`${YEAR}-07-06T07:40-07:00`);
const DINNER_TEXT = "Dinner: Green curry, by Fran";

test("offline since day 1, a restart on day 3 shows the cook and opens the permit in one tap", async ({
  server,
  openApp,
}) => {
  server.clock.advance(DAY_ONE_MS - server.clock.now());
  const [dana, fran] = await Promise.all(["Dana", "Fran"].map(server.createUser));
  const trip = await createTrip(dana, { startDate: `${YEAR}-07-06`, endDate: `${YEAR}-07-11` });
  const tripPath = `/trips/${trip.id}`;
  await joinTrip(dana, trip.id, fran);
  const dinnerId = crypto.randomUUID();
  for (const item of [
    { id: crypto.randomUUID(), date: trip.startDate, kind: "camp", title: "Sheepeater" },
    { id: crypto.randomUUID(), date: `${YEAR}-07-08`, kind: "camp", title: "Big Loon" },
    { id: dinnerId, date: `${YEAR}-07-08`, kind: "dinner", title: "Green curry" },
  ]) {
    await postOrFail(dana, `${tripPath}/plan-items`, item);
  }
  await fran.put(`${tripPath}/plan-items/${dinnerId}/members/${fran.id}`, {});
  const permitFile = await addFile(fran, tripPath, { name: "Permit.png", bytes: PNG });
  await fran.patch(permitFile.path, { isPermit: true });

  const dayOnePage = await openApp(dana, { path: `/app${tripPath}` });
  const context = dayOnePage.context();
  await context.clock.setSystemTime(DAY_ONE_MS);
  await dayOnePage.reload();
  await expect(dayOnePage.getByRole("heading", { name: "Camp at Sheepeater" })).toBeVisible();
  await expect(dayOnePage.getByText("Saved on this device")).toBeVisible();
  await goOffline(dayOnePage, "Green curry");
  await dayOnePage.close();

  await context.clock.setSystemTime(DAY_ONE_MS + 2 * DAY_MS);
  const page = await context.newPage();
  await page.goto("/");
  await expect(getSavedDataBanner(page)).toContainText("Jul 6");
  await expect(page.getByText(DINNER_TEXT)).toBeInViewport();

  await getButton(page, "Show permit").click();
  await expect(page.getByRole("img", { name: "Permit.png" })).toHaveJSProperty("naturalWidth", 1);

  await test.step("Overview gives the same news", async () => {
    await getButton(page, "Back").click();
    await expect(page.getByRole("heading", { name: "Camp at Big Loon" })).toBeInViewport();
    await expect(getButton(page, "Show permit")).toBeInViewport();
    await getButton(page, "Today's plan").click();
    await expect(page.getByRole("heading", { name: "Today · Day 3" })).toBeInViewport();
  });
});

test("a trip's unused sections are one row, which leads to each", async ({ server, openApp }) => {
  const dana = await server.createUser("Dana");
  const trip = await createTrip(dana, { type: "camping" });
  const page = await openApp(dana, { path: `/app/trips/${trip.id}` });
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Invite your crew", "Crew"]);

  await addToTrip(page, "Files");

  await expect(page.getByRole("heading", { name: "Files", exact: true })).toBeVisible();
});
