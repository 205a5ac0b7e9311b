import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";
import { addCost, buildEqualSplit, buildExpense } from "./costs";

const server = useSharedServer();

/** An expense that a member added and shares, before the organizer removed them. */
async function createRemovedAuthor() {
  const { organizer, member, tripPath } = await createCrew(server);
  const expensePath = await addCost(member, tripPath, buildExpense([organizer.id, member.id]));
  await organizer.delete(`${tripPath}/members/${member.id}`);
  return { organizer, member, expensePath };
}

test("a former member downloads later edits of an expense that they share", async () => {
  const { organizer, member, expensePath } = await createRemovedAuthor();
  await organizer.patch(expensePath, { title: "Shuttle", amount: 100 });

  const { body } = await member.get("/me/export");

  expect(body.expenses).toMatchObject([{ title: "Shuttle", amount: 100 }]);
});

test("they get only the ids of one that they no longer share", async () => {
  const { organizer, member, expensePath } = await createRemovedAuthor();
  await organizer.patch(expensePath, { title: "Shuttle", split: buildEqualSplit([organizer.id]) });

  const { body } = await member.get("/me/export");

  expect(body.expenses.map(Object.keys)).toEqual([["id", "tripId", "createdBy"]]);
});
