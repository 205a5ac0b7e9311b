import type { Page } from "@playwright/test";
import { addCalendarDays } from "@trailmuster/contract/calendarDays";
import { DAY_MS } from "@trailmuster/contract/durations";
import { addPlanItem, addVehicle, fetchRecords } from "@trailmuster/server/test/plan/planRecords";
import { joinTrip } from "@trailmuster/server/test/support/crew";
import { createCrew } from "@trailmuster/server/test/support/tripScenario";
import { pressDay } from "./support/calendar";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";
import { chooseTripOption, pressDialogButton } from "./support/tripPages";

const getRow = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
const chooseOption = (page: Page, name: string) => page.getByRole("radio", { name }).click();

test("a member plans a meal, the tasks and a car", async ({ server, openApp }) => {
  test.slow();
  const { organizer: maya, member: sam, tripPath } = await createCrew(server);
  await maya.patch(`${tripPath}/members/${maya.id}`, { foodNeeds: "no peanuts" });
  const page = await openApp(sam, { path: `/app${tripPath}` });
  await page.getByRole("tab", { name: "Plan" }).click();

  await test.step("he adds a dinner and offers to cook it", async () => {
    await getButton(page, "Add a camp or meal").click();
    await chooseOption(page, "Dinner");
    await page.getByLabel("Time (optional)").fill("6:30");
    await getButton(page, "Save").click();
    await getButton(page, "I'll cook: Dinner").click();
    await expect(getRow(page, "Dinner")).toContainText("6:30 PM · You");
    await expect(page.getByRole("note", { name: "Food needs" })).toHaveText("Maya: no peanuts");
  });

  await test.step("he names the dish, and undoes that after the server has it", async () => {
    const fetchItems = () => fetchRecords(maya, tripPath, "planItem");
    await getRow(page, "Dinner").getByRole("button").click();
    await page.getByLabel("Dish (optional)").fill("Chili");
    await getButton(page, "Save").click();
    await expect.poll(fetchItems).toMatchObject([{ title: "Chili" }]);
    await getButton(page, "Undo").click();
    await expect.poll(fetchItems).toMatchObject([{ title: "Dinner" }]);
  });

  await test.step("he deletes it, and undoes that", async () => {
    await getRow(page, "Dinner").getByRole("button").click();
    await getButton(page, "Delete").click();
    await getButton(page, "Undo").click();
    await expect(getRow(page, "Dinner")).toContainText("You");
  });

  await test.step("he adds the suggested tasks in one tap, and ticks his part of one", async () => {
    await chooseOption(page, "To-do");
    await getButton(page, "Add these 3 tasks").dblclick();
    await page.getByRole("checkbox", { name: "Done: Download offline maps" }).click();
    await expect(getRow(page, "Download offline maps")).toContainText("Everyone · 1 of 2 done");
    await expect
      .poll(() => fetchRecords(maya, tripPath, "task"))
      .toMatchObject([{}, {}, { doneBy: [sam.id] }]);
  });

  await test.step("he adds his car, and gives Maya a seat", async () => {
    await chooseOption(page, "Rides");
    await getButton(page, "Add a car").click();
    await getButton(page, "Save").click();
    await expect(page.getByText("Maya needs a ride")).toBeVisible();
    await getButton(page, "3 free: give someone a seat").click();
    await chooseOption(page, "Maya");
    await expect(getRow(page, "Sam's car")).toContainText("Maya");
    await expect(page.getByText("Maya needs a ride")).toBeHidden();
  });
});

test("offline changes meet a moved plan and a taken last seat", async ({ server, openApp }) => {
  test.slow();
  const { organizer: maya, member: sam, trip, tripPath } = await createCrew(server);
  const priya = await server.createUser("Priya");
  await joinTrip(maya, trip.id, priya);
  const dinner = await addPlanItem(maya, tripPath);
  const tacoma = await addVehicle(priya, tripPath, { seats: 2 });
  const samPage = await openApp(sam, { path: `/app${tripPath}/plan` });
  await goOffline(samPage, "Tacoma");

  await test.step("with no signal, Sam adds day 2's camp, cooks and takes the seat", async () => {
    await getButton(samPage, "Add to Sun, Aug 2 · Day 2").click();
    await samPage.getByLabel("Where you camp").fill("Big Loon");
    await getButton(samPage, "Save").click();
    await getButton(samPage, "I'll cook: Green curry").click();
    await chooseOption(samPage, "Rides");
    await getButton(samPage, "Ride here: Tacoma").click();
    await expect(getRow(samPage, "Tacoma")).toContainText("Waiting for signal");
  });

  await test.step("Maya cooks, takes the seat, and moves the trip with its plan", async () => {
    await maya.put(`${dinner.path}/members/${maya.id}`);
    await maya.put(`${tacoma.path}/riders/${maya.id}`);
    const mayaPage = await openApp(maya, { path: `/app${tripPath}` });
    await chooseTripOption(mayaPage, "Edit");
    await mayaPage.getByRole("button", { name: "Start date" }).click();
    await pressDay(mayaPage, 2, "Start date");
    await getButton(mayaPage, "Save").click();
    await expect(mayaPage.getByRole("dialog")).toContainText("The trip will start 1 day later.");
    await pressDialogButton(mayaPage, "Move the plan");
    await expect.poll(async () => (await maya.get(tripPath)).body.startDate).toBe("2099-08-02");
  });

  await test.step("Sam is told of the seat, his camp joins day 2, and both cook", async () => {
    await samPage.context().setOffline(false);
    await expect(samPage.getByText("The last seat in Tacoma went to Maya.")).toBeVisible();
    await expect(samPage.getByText("You need a ride")).toBeVisible();
    expect(await fetchRecords(maya, tripPath, "planItem")).toMatchObject([
      { title: "Green curry", date: "2099-08-03", memberIds: [maya.id, sam.id] },
      { title: "Big Loon", date: "2099-08-03" },
    ]);
  });
});

test("during the trip the plan opens on today, under five tabs that fit 320 points", async ({
  server,
  openApp,
}) => {
  const startDate = new Date(Date.now() - 10 * DAY_MS).toISOString().slice(0, 10);
  const { organizer, member, tripPath } = await createCrew(server, {
    startDate,
    endDate: addCalendarDays(startDate, 900),
  });
  for (let index = 0; index < 20; index++) {
    await addPlanItem(organizer, tripPath, { date: addCalendarDays(startDate, index) });
  }
  await member.post(`${tripPath}/messages`, { text: "Who has fuel?" });

  const page = await openApp(organizer, {
    path: `/app${tripPath}/plan`,
    viewport: { width: 320, height: 568 },
  });

  await expect(page.getByRole("heading", { name: /^Today · Day/ })).toBeInViewport();
  await expect(page.getByRole("tab", { name: "Overview" })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole("tab", { name: "Chat 1 unread" })).toBeInViewport({ ratio: 0.99 });
});

test("picking a poll's dates asks about the plan, which can keep its dates", async ({
  server,
  openApp,
}) => {
  const { organizer, tripPath } = await createCrew(server);
  await addPlanItem(organizer, tripPath);
  await organizer.post(`${tripPath}/date-options`, {
    startDate: "2099-08-08",
    endDate: "2099-08-11",
  });
  const page = await openApp(organizer, { path: `/app${tripPath}/dates` });

  await getButton(page, "Pick these dates").click();
  await pressDialogButton(page, "Set the dates");
  await pressDialogButton(page, "Keep its dates");
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Plan" }).click();

  await expect(page.getByRole("heading", { name: "Sun, Aug 2 · 6 days before" })).toBeVisible();
});
