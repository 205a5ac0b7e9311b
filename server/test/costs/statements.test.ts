import { HOUR_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { MAX_COST_LINE_COUNT } from "../../src/costs/statementText";
import { addGuest } from "../members/guests";
import { createNewsCrew, createNewsHelpers, fetchNotices } from "../news/support";
import { useSharedServer } from "../support/serverFixture";
import { addCost, buildExpense, buildPayment } from "./costs";

const server = useSharedServer();
const { sendNewsAfter, getMails } = createNewsHelpers(server);

/** Sam owes Maya $45.00, and Priya shares nothing. */
async function createIndebtedCrew() {
  const crew = await createNewsCrew(server);
  const { maya, sam, tripPath } = crew;
  await maya.patch(`${tripPath}/members/${maya.id}`, { payTo: "Venmo @maya" });
  const expensePath = await addCost(maya, tripPath, buildExpense([maya.id, sam.id]));
  return { ...crew, expensePath, samPath: `${tripPath}/members/${sam.id}` };
}

async function fetchStatements(user) {
  const notices = (await fetchNotices(user)).filter(
    ({ kind, body }) => kind === "departure" && body,
  );
  return notices.map(({ body }) => body.split("\n"));
}

async function fetchOpeningLines(...users) {
  const statements = await Promise.all(users.map(fetchStatements));
  return statements.map(([lines]) => lines?.[0]);
}

test("a statement has the balance, whom to pay and how, and its lines", async () => {
  const { sam, samPath } = await createIndebtedCrew();

  await sam.delete(samPath);

  expect(await fetchStatements(sam)).toEqual([
    [
      "You owe $45.00",
      "Pay Maya $45.00 (Venmo @maya)",
      "Groceries (Aug 2, 2099, share $45.00): -$45.00",
    ],
  ]);
});

test("a removal sends one to both ends of the member's transfers", async () => {
  const { maya, sam, priya, samPath } = await createIndebtedCrew();

  await maya.delete(samPath);

  expect(await fetchOpeningLines(maya, sam, priya)).toEqual([
    "You are owed $45.00",
    "You owe $45.00",
    undefined,
  ]);
});

test("someone who is settled up leaves without one", async () => {
  const { maya, sam, tripPath, samPath } = await createIndebtedCrew();
  await addCost(sam, tripPath, buildPayment(sam.id, maya.id, { amount: 4500 }));

  await sam.delete(samPath);

  expect(await fetchOpeningLines(maya, sam)).toEqual([undefined, undefined]);
});

test("a removed guest's goes to their host", async () => {
  const { maya, priya, trip, tripPath } = await createNewsCrew(server);
  const guestId = await addGuest(priya, trip.id, { paysOwnWay: true });
  await addCost(maya, tripPath, buildExpense([maya.id, guestId]));

  await maya.delete(`${tripPath}/guests/${guestId}`);

  expect(await fetchOpeningLines(priya)).toEqual(["Ollie owes $45.00"]);
});

test("deleting the trip mails one to everyone with a balance", async () => {
  const { maya, sam, tripPath } = await createIndebtedCrew();

  await maya.delete(tripPath);
  await sendNewsAfter(0);

  expect(getMails(maya).at(-1).text).toContain("Sam pays you $45.00");
  expect(getMails(sam).at(-1).text).toContain("Pay Maya $45.00");
});

test("a former member gets one mail for an hour's changes to their balance", async () => {
  const { maya, sam, samPath, expensePath } = await createIndebtedCrew();
  await sam.delete(samPath);
  await sendNewsAfter(HOUR_MS - (server.clock.now() % HOUR_MS));
  const earlierMailCount = getMails(sam).length;

  await maya.patch(expensePath, { amount: 10_000 });
  await sendNewsAfter(0);
  await maya.patch(expensePath, { amount: 12_000 });
  await sendNewsAfter(HOUR_MS);

  expect(getMails(sam).slice(earlierMailCount)).toMatchObject([
    {
      subject: "Your balance for Granite Basin changed",
      text: expect.stringContaining("You owe $60.00"),
    },
  ]);
});

test("a long statement sums its earliest costs in one line", async () => {
  const { maya, sam, tripPath, samPath } = await createIndebtedCrew();
  for (let index = 0; index < MAX_COST_LINE_COUNT; index++) {
    await addCost(maya, tripPath, buildExpense([maya.id, sam.id], { amount: 200 }));
  }

  await sam.delete(samPath);

  const [lines] = await fetchStatements(sam);
  expect(lines.at(-1)).toBe("Earlier costs: -$45.00");
});

test("a statement opens Costs only for those who are still on the trip", async () => {
  const { maya, sam, tripPath, samPath } = await createIndebtedCrew();

  await sam.delete(samPath);

  expect(await fetchNotices(maya)).toMatchObject([{ path: `/app${tripPath}/costs` }]);
  expect(await fetchNotices(sam)).toMatchObject([{ path: null }]);
});

describe("deleting an account", () => {
  test("mails a statement without its name to those it owes", async () => {
    const { maya, sam } = await createIndebtedCrew();

    await sam.delete("/me");
    await sendNewsAfter(0);

    expect(getMails(maya).at(-1).text).toContain("Former member pays you $45.00");
  });

  test("erases its name and payment details from a statement, and no other text", async () => {
    const { maya, sam, tripPath, expensePath } = await createIndebtedCrew();
    await maya.patch("/me", { displayName: "May" });
    await maya.patch(expensePath, { date: "2099-05-02" });
    await maya.delete(tripPath);

    await maya.delete("/me");

    expect(await fetchStatements(sam)).toEqual([
      [
        "You owe $45.00",
        "Pay Former member $45.00",
        "Groceries (May 2, 2099, share $45.00): -$45.00",
      ],
    ]);
  });

  test("keeps the name of another member who has the same one", async () => {
    const { maya, sam, priya, tripPath } = await createIndebtedCrew();
    await priya.patch("/me", { displayName: "Maya" });
    await addCost(priya, tripPath, buildExpense([priya.id, sam.id], { amount: 2000 }));
    await maya.delete(tripPath);

    await maya.delete("/me");

    const [lines] = await fetchStatements(sam);
    expect(lines.slice(1, 3).sort()).toEqual(["Pay Former member $45.00", "Pay Maya $10.00"]);
  });

  test("erases the names of its guests", async () => {
    const { maya, sam, trip, tripPath } = await createIndebtedCrew();
    await addCost(maya, tripPath, buildPayment(await addGuest(maya, trip.id), sam.id));
    await maya.delete(tripPath);

    await maya.delete("/me");

    const [lines] = await fetchStatements(sam);
    expect(lines).toContain("Former member paid you (Aug 2, 2099, received $30.00): -$30.00");
  });
});
