import { randomUUID } from "node:crypto";
import { getActionDefinition, isAddressedTo } from "@trailmuster/contract/activity";
import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { createInvite } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew, fetchSnapshot } from "../support/tripScenario";
import { addCost, buildEqualSplit, buildExpense, buildSplit, fetchBalances } from "./costs";

const server = useSharedServer();

/** Maya paid $90.00 for herself and Sam. */
async function createCrewWithExpense(fields = {}) {
  const crew = await createCrew(server);
  const expense = buildExpense([crew.organizer.id, crew.member.id], fields);
  const expensePath = await addCost(crew.organizer, crew.tripPath, expense);
  const fetchHistory = async () =>
    (await crew.organizer.get(`${crew.tripPath}/costs/${expense.id}/history`)).body.items;
  return { ...crew, expense, expensePath, fetchHistory };
}

async function fetchExpenses(user, tripId) {
  const { events } = await fetchSnapshot(user, tripId);
  return events.filter(({ type }) => type === "expense.changed").map(({ record }) => record);
}

describe("adding", () => {
  test("the balances name who pays whom", async () => {
    const { organizer, member, tripPath } = await createCrewWithExpense();

    const { body } = await member.get(`${tripPath}/balances`);

    expect(body).toMatchObject({
      currency: "USD",
      transfers: [{ fromId: member.id, toId: organizer.id, amount: 4500 }],
    });
  });

  test("the same id twice makes one expense", async () => {
    const { organizer, trip, tripPath, expense } = await createCrewWithExpense();
    await addCost(organizer, tripPath, expense);
    expect(await fetchExpenses(organizer, trip.id)).toMatchObject([expense]);
  });

  test("someone else's id is a conflict", async () => {
    const { member, tripPath, expense } = await createCrewWithExpense();
    expect((await member.post(`${tripPath}/expenses`, expense)).body.code).toBe("id_conflict");
  });

  test.each([
    ["zero", () => ({ amount: 0 }), "can't be zero"],
    ["a fraction of a cent", () => ({ amount: 12.5 }), "fraction"],
    ["too much", () => ({ amount: 1e11 }), "too large"],
    ["nobody", () => ({ split: buildEqualSplit([]) }), "Choose who shares"],
    ["a stranger", () => ({ split: buildEqualSplit([randomUUID()]) }), "isn't a member"],
    ["a stranger as payer", () => ({ paidBy: randomUUID() }), "isn't a member"],
    [
      "a person twice",
      id => ({ split: { mode: "shares", parts: Array(2).fill({ memberId: id, value: 1 }) } }),
      "only once",
    ],
    ["a quarter share", id => ({ split: buildSplit("shares", { [id]: 1.25 }) }), "halves"],
    [
      "parts that fall short",
      id => ({ split: buildSplit("amounts", { [id]: 8999 }) }),
      "add up to $89.99, but the amount is $90.00",
    ],
  ])("%s is refused", async (_name, buildFields, message) => {
    const { member, tripPath } = await createCrew(server);

    const response = await member.post(
      `${tripPath}/expenses`,
      buildExpense([member.id], buildFields(member.id)),
    );

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(message) },
    });
  });

  test("someone who only opened an invite cannot be charged", async () => {
    const { member, trip, tripPath } = await createCrew(server);
    const invitee = await server.createUser();
    await invitee.get(`/invites/${(await createInvite(member, trip.id)).code}`);

    const response = await member.post(
      `${tripPath}/expenses`,
      buildExpense([member.id, invitee.id]),
    );

    expect(response.status).toBe(400);
  });

  test("an expense past the trip's limit is refused", async () => {
    const { member, tripPath, expense } = await createCrewWithExpense();
    await server.context.db.execute(sql`
      insert into expenses
      select (jsonb_populate_record(original, jsonb_build_object('id', md5(copy::text)))).*
      from expenses original, generate_series(2, ${COUNT_LIMITS.expensesPerTrip}) copy
      where original.id = ${expense.id}`);

    expect((await member.post(`${tripPath}/expenses`, buildExpense([member.id]))).status).toBe(413);
  });
});

describe("editing", () => {
  test("the payer edits what someone else added", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    const expensePath = await addCost(organizer, tripPath, buildExpense([member.id]));
    expect((await member.patch(expensePath, { amount: 1999 })).status).toBe(204);
  });

  test("an amount cannot change without its split by amounts", async () => {
    const { organizer, member, expensePath } = await createCrewWithExpense();
    await organizer.patch(expensePath, {
      amount: 100,
      split: buildSplit("amounts", { [member.id]: 100 }),
    });

    const response = await organizer.patch(expensePath, { amount: 120 });

    expect(response.body.message).toBe("The parts add up to $1.00, but the amount is $1.20.");
  });

  test("the history says what the value was before", async () => {
    const { organizer, expensePath, fetchHistory } = await createCrewWithExpense();
    await organizer.patch(expensePath, { amount: 1999 });

    const [, { action }] = await fetchHistory();

    const context = { actorName: "Maya", getName: () => "Maya", nowMs: 0 };
    expect(getActionDefinition(action).describe(action, context)).toBe(
      "Maya changed Groceries: the amount from $90.00 to $19.99",
    );
  });

  test("someone who shares it is told of each change to their part, and of no other", async () => {
    const { organizer, member, expensePath, fetchHistory } = await createCrewWithExpense();
    await organizer.patch(expensePath, { title: "Food" });
    await organizer.patch(expensePath, { amount: 1999 });
    await organizer.delete(expensePath);

    const history = await fetchHistory();

    expect(history.map(row => isAddressedTo(row, [member.id]))).toEqual([true, false, true, true]);
  });

  test("an edit that changes nothing leaves no history", async () => {
    const { organizer, expense, expensePath, fetchHistory } = await createCrewWithExpense();
    await organizer.patch(expensePath, expense);
    expect(await fetchHistory()).toHaveLength(1);
  });

  test("the history reaches past the newest page of activity", async () => {
    const { organizer, expensePath, fetchHistory } = await createCrewWithExpense();
    for (let amount = 1; amount <= PAGE_SIZES.activity; amount++) {
      await organizer.patch(expensePath, { amount });
    }
    expect(await fetchHistory()).toHaveLength(PAGE_SIZES.activity + 1);
  });

  test("a deleted expense cannot be edited back", async () => {
    const { organizer, expense, expensePath } = await createCrewWithExpense();
    await organizer.delete(expensePath);
    expect((await organizer.patch(expensePath, expense)).body.message).toBe(
      "That expense was deleted.",
    );
  });
});

describe("currency", () => {
  test("a trip can be created with one", async () => {
    const { trip } = await createCrew(server, { currency: "eur" });
    expect(trip.currency).toBe("EUR");
  });

  test("it cannot change while there is a cost", async () => {
    const { organizer, tripPath } = await createCrewWithExpense();
    expect((await organizer.patch(tripPath, { currency: "JPY" })).status).toBe(409);
  });

  test("it can change once the costs are deleted", async () => {
    const { organizer, tripPath, expensePath } = await createCrewWithExpense();
    await organizer.delete(expensePath);
    expect((await organizer.patch(tripPath, { currency: "JPY" })).body.currency).toBe("JPY");
  });

  test("a cost entered in the earlier one is refused", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    await organizer.patch(tripPath, { currency: "JPY" });

    const response = await member.post(
      `${tripPath}/expenses`,
      buildExpense([member.id], { currency: "USD" }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: "currency_mismatch" } });
  });
});

describe("when someone goes", () => {
  test("a removed guest keeps their part through an edit", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const guestId = await addGuest(member, trip.id, { paysOwnWay: true });
    const expense = buildExpense([organizer.id, member.id, guestId]);
    const expensePath = await addCost(organizer, tripPath, expense);
    await member.delete(`${tripPath}/guests/${guestId}`);

    await organizer.patch(expensePath, { amount: 12000, split: expense.split });

    expect(await fetchBalances(organizer, tripPath)).toEqual({
      [organizer.id]: 8000,
      [member.id]: -4000,
      [guestId]: -4000,
    });
  });

  test("a host who leaves keeps their guest's debt", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const guestId = await addGuest(member, trip.id);
    await addCost(organizer, tripPath, buildExpense([organizer.id, member.id, guestId]));

    await member.delete(`${tripPath}/members/${member.id}`);

    expect(await fetchBalances(organizer, tripPath)).toEqual({
      [organizer.id]: 6000,
      [member.id]: -6000,
    });
  });

  test("an expense that arrives after they left still includes them", async () => {
    const { organizer, member, tripPath } = await createCrew(server);
    await member.delete(`${tripPath}/members/${member.id}`);

    await addCost(organizer, tripPath, buildExpense([organizer.id, member.id]));

    expect((await fetchBalances(organizer, tripPath))[member.id]).toBe(-4500);
  });

  test("a deleted account keeps its amounts without its name", async () => {
    const { organizer, member, trip, tripPath } = await createCrewWithExpense();

    await member.delete("/me");

    expect((await fetchBalances(organizer, tripPath))[member.id]).toBe(-4500);
    expect(JSON.stringify(await fetchSnapshot(organizer, trip.id))).not.toContain("Sam");
  });
});
