import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getLocalDate } from "@trailmuster/contract/dates";
import { DAY_MS } from "@trailmuster/contract/durations";
import { addCost, buildExpense, buildPayment } from "@trailmuster/server/test/costs/costs";
import { addGuest } from "@trailmuster/server/test/members/guests";
import { createTrip, joinTrip } from "@trailmuster/server/test/support/crew";
import { createCrew } from "@trailmuster/server/test/support/tripScenario";
import Papa from "papaparse";
import { getButton, readClipboard } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { goOffline } from "./support/offline";
import { pressDialogButton } from "./support/tripPages";

const OTHER_NAMES = ["Eli", "Fran", "Hana", "Jo", "Kofi", "Lena", "Omar", "Wren"];

// Worked out by arithmetic, apart from the app. Dana's children, Sam and Ivy, settle through her.
//   Groceries  $612.43 / 13 shares = $47.11 a share; the two children make one share
//   Shuttle  $1,060.50 / 14 people = $75.75 each
//   Permit     $190.00             = $100.00 for Dana and $90.00 for Gus
//   Refund      $42.00 / 14 people = $3.00 each
// So an adult's share is $119.86, and that of Dana's family $94.22 + $227.25 + $100.00 - $9.00.
const EXPECTED_BALANCES = {
  "Dana + Ivy + Sam": -41247 + 15000,
  Cass: -11986 + 61243,
  Gus: -11986 - 9000 + 106050 - 4200,
  Ben: -11986 + 19000 - 15000,
  ...Object.fromEntries(OTHER_NAMES.map(name => [name, -11986])),
};

async function createRiverTrip(server) {
  const users = await Promise.all(
    ["Dana", "Ben", "Cass", "Gus", ...OTHER_NAMES].map(name => server.createUser(name)),
  );
  const [dana, ben, , gus] = users;
  const trip = await createTrip(ben, { name: "Middle Fork", type: "rafting" });
  const tripPath = `/trips/${trip.id}`;
  for (const user of users.filter(user => user !== ben)) await joinTrip(ben, trip.id, user);
  const memberIds = users.map(({ id }) => id);
  for (const displayName of ["Sam", "Ivy"])
    memberIds.push(await addGuest(dana, trip.id, { displayName }));
  await gus.patch(`${tripPath}/members/${gus.id}`, { payTo: "Venmo @gus-rows" });
  for (const [title, amount] of Object.entries({ Shuttle: 106050, "Keg deposit": -4200 })) {
    await addCost(gus, tripPath, buildExpense(memberIds, { title, amount, paidBy: gus.id }));
  }
  await addCost(dana, tripPath, buildPayment(dana.id, ben.id, { amount: 15000, note: "Deposit" }));
  return { dana, gus, tripPath };
}

async function startExpense(page: Page, title: string, amountText: string, payerName: string) {
  await getButton(page, "Add expense").click();
  await page.getByRole("textbox", { name: "What for" }).fill(title);
  await page.getByRole("textbox", { name: "Amount" }).fill(amountText);
  await page.getByRole("button", { name: "Paid by" }).click();
  await page.getByRole("radio", { name: payerName }).click();
}

/** Returns the sum of each person's column in cents, by its header. */
async function sumExportedColumns(page: Page) {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, "Export").click();
  const [headers, ...rows] = Papa.parse(
    await readFile(await (await downloadEvent).path(), "utf8"),
  ).data;
  const sums = headers.map((header, index) => [
    header,
    rows.reduce((sum, row) => sum + Math.round(row[index] * 100), 0),
  ]);
  return Object.fromEntries(sums.slice(headers.indexOf("Currency") + 1));
}

test("saving an empty expense focuses its first field", async ({ server, openApp }) => {
  const { member, tripPath } = await createCrew(server);
  const page = await openApp(member, { path: `/app${tripPath}/expense` });

  await getButton(page, "Save").click();

  await expect(page.getByRole("textbox", { name: "What for" })).toBeFocused();
});

test("an open expense form says that the currency changed", async ({ server, openApp }) => {
  const { organizer, member, tripPath } = await createCrew(server);
  const page = await openApp(member, { path: `/app${tripPath}/expense` });
  await page.getByRole("textbox", { name: "Amount" }).fill("100");

  await organizer.patch(tripPath, { currency: "CAD" });

  await expect(page.getByText("now in CAD, not USD")).toBeVisible();
});

test("a recent trip's row on Trips shows the open balance", async ({ server, openApp }) => {
  const date = getLocalDate(Date.now() - 7 * DAY_MS);
  const { organizer, member, tripPath } = await createCrew(server, {
    startDate: date,
    endDate: date,
  });
  const expense = buildExpense([organizer.id, member.id], { amount: 9000, paidBy: organizer.id });
  await addCost(organizer, tripPath, expense);

  const page = await openApp(member);

  await expect(page.getByRole("button", { name: "2 went" })).toContainText("You owe $45.00");
});

test("a crew of fourteen splits the costs of a river trip", async ({ server, openApp }) => {
  const { dana, gus, tripPath } = await createRiverTrip(server);
  const page = await openApp(dana, {
    path: `/app${tripPath}/costs`,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const balanceCard = page.getByRole("button", { name: "Your share" });

  await test.step("the children count half of the groceries, with no signal", async () => {
    await goOffline(page, "Shuttle");
    await startExpense(page, "Groceries", "621,43", "Cass");
    await page.getByRole("radio", { name: "By shares" }).click();
    for (const name of ["Sam", "Ivy"]) await getButton(page, `Fewer shares for ${name}`).click();
    await getButton(page, "Save").dblclick();
    await expect(page.getByRole("button", { name: "Groceries" })).toContainText(
      "Waiting for signal",
    );
  });

  await test.step("amounts that fall short keep the form", async () => {
    await startExpense(page, "Permit", "$190", "Ben");
    await page.getByRole("radio", { name: "Amounts" }).click();
    await page.getByRole("textbox", { name: "Amount for Dana" }).fill("100");
    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toHaveText(
      "The parts add up to $100.00, but the amount is $190.00.",
    );
    await page.getByRole("textbox", { name: "Amount for Gus" }).fill("90");
    await expect(page.getByRole("alert")).toBeHidden();
    await getButton(page, "Save").press("Enter");
    await page.context().setOffline(false);
  });

  await test.step("a corrected amount shows what it was before", async () => {
    await page.getByRole("button", { name: "Groceries" }).click();
    await getButton(page, "Edit").click();
    await page.getByRole("textbox", { name: "Amount" }).fill("612.43");
    await page.keyboard.press("Enter");
    await expect(
      page.getByText("You changed Groceries: the amount from $621.43 to $612.43"),
    ).toBeVisible();
  });

  await test.step("a deletion is undone", async () => {
    await getButton(page, "Delete").click();
    await expect(balanceCard).toContainText("$168.25");
    await getButton(page, "Undo").click();
    await expect(balanceCard).toContainText("you owe$262.47");
  });

  await test.step("each column of the export adds up to that person's balance", async () => {
    expect(await sumExportedColumns(page)).toEqual(EXPECTED_BALANCES);
  });

  await test.step("leaving warns of the open balance", async () => {
    await page.getByRole("tab", { name: "Overview" }).click();
    await getButton(page, "Leave Trip").click();
    await expect(page.getByRole("dialog")).toContainText("You owe $262.47");
    await pressDialogButton(page, "Cancel");
    await page.getByRole("tab", { name: "Costs" }).click();
  });

  await test.step("a payment that both people record counts once", async () => {
    // With Cass paid back, Gus is the only person left to pay.
    const { balances } = (await gus.get(`${tripPath}/balances`)).body;
    const cass = balances.find(({ amount }) => amount === EXPECTED_BALANCES.Cass);
    await addCost(
      gus,
      tripPath,
      buildPayment(gus.id, cass.memberId, { amount: cass.amount, note: "For Cass" }),
    );
    await page.getByRole("button", { name: "Pay Gus $262.47 Venmo" }).click();
    expect(await readClipboard(page)).toBe("Venmo @gus-rows");

    await goOffline(page, "For Cass");
    const date = new Date().toISOString().slice(0, 10);
    await addCost(gus, tripPath, buildPayment(dana.id, gus.id, { amount: 26247, date }));
    await page.getByRole("button", { name: "Mark paid" }).click();
    await getButton(page, "Save").click();
    await expect(balanceCard).toContainText("Settled up");
    await page.context().setOffline(false);
    await getButton(page, "Yes, count it once").click();
    await expect(balanceCard).toContainText("Settled up");
  });
});
