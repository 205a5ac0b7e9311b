import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";
import { addCost, buildEqualSplit, buildExpense, buildPayment } from "./costs";

const server = useSharedServer();

/** An expense that a member added and shares, before the organizer removed them. */
async function createRemovedAuthor() {
  const crew = await createCrew(server);
  const { organizer, member, tripPath } = crew;
  const expensePath = await addCost(member, tripPath, buildExpense([organizer.id, member.id]));
  await organizer.delete(`${tripPath}/members/${member.id}`);
  return { ...crew, expensePath };
}

test("a former member downloads an expense as they left it", async () => {
  const { member } = await createRemovedAuthor();

  const { body } = await member.get("/me/export");

  expect(body.expenses).toMatchObject([{ title: "Groceries", amount: 9000 }]);
});

test("their download does not reveal a later edit that leaves their balance unchanged", async () => {
  const { organizer, member, expensePath } = await createRemovedAuthor();
  await organizer.patch(expensePath, { title: "Shuttle from the south gate" });

  const { body } = await member.get("/me/export");

  expect(JSON.stringify(body)).not.toContain("south gate");
});

test("they get only their own part of an expense whose amount changed later", async () => {
  const { organizer, member, trip, expensePath } = await createRemovedAuthor();
  await organizer.patch(expensePath, { amount: 100 });

  const { body } = await member.get("/me/export");

  const ids = { id: expect.any(String), tripId: trip.id, createdBy: member.id };
  expect(body.expenses).toEqual([{ ...ids, paid: 0, share: 50, sent: 0, received: 0 }]);
});

test("they get the amount of a later payment of theirs, but not its note", async () => {
  const { organizer, member, tripPath } = await createRemovedAuthor();
  await addCost(organizer, tripPath, buildPayment(member.id, organizer.id, { note: "At last" }));

  const { body } = await member.get("/me/export");

  expect(body.payments.map(({ sent, note }) => [sent, note])).toEqual([[3000, undefined]]);
});

test("they get only the ids of an expense that they no longer share", async () => {
  const { organizer, member, expensePath } = await createRemovedAuthor();
  await organizer.patch(expensePath, { title: "Shuttle", split: buildEqualSplit([organizer.id]) });

  const { body } = await member.get("/me/export");

  expect(body.expenses.map(Object.keys)).toEqual([["id", "tripId", "createdBy"]]);
});
