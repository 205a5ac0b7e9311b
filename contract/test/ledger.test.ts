import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { MAX_AMOUNT } from "../src/costs";
import { computeParts, computePartsById } from "../src/expenseParts";
import { buildLedger, sumCosts, updateTotals } from "../src/ledger";
import { COUNT_LIMITS } from "../src/limits";

const buildMember = (id, fields = {}) => ({
  id,
  status: "joined",
  hostId: null,
  paysOwnWay: false,
  ...fields,
});

const MEMBERS = [
  ...["ana", "ben", "cass", "dana", "eli"].map(id => buildMember(id)),
  buildMember("fran", { status: "left" }),
  buildMember("child", { hostId: "dana" }),
  buildMember("cousin", { hostId: "dana", paysOwnWay: true }),
  buildMember("departedChild", { hostId: "fran", status: "left" }),
];
const MEMBER_IDS = MEMBERS.map(({ id }) => id);

const sumAmounts = items => items.reduce((sum, { amount }) => sum + amount, 0);
const computeLedger = (costs, members = MEMBERS) => buildLedger(sumCosts(costs), members);

function buildExpense(paidBy, amount, valuesById, mode = "shares") {
  const parts = Object.entries(valuesById).map(([memberId, value]) => ({ memberId, value }));
  return { id: "expense", paidBy, amount, split: { mode, parts } };
}

function listOpenBalances(costs) {
  const open = computeLedger(costs).balances.filter(({ amount }) => amount !== 0);
  return Object.fromEntries(open.map(({ memberId, amount }) => [memberId, amount]));
}

const memberIdArbitrary = fc.constantFrom(...MEMBER_IDS);
const expenseArbitrary = fc.record({
  id: fc.uuid(),
  paidBy: memberIdArbitrary,
  amount: fc.oneof(
    fc.integer({ min: -500, max: 100_000 }),
    fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
  ),
  split: fc.record({
    mode: fc.constant("shares"),
    parts: fc.uniqueArray(
      fc.record({ memberId: memberIdArbitrary, value: fc.constantFrom(1, 0.5, 2.5, 99) }),
      { minLength: 1, selector: part => part.memberId },
    ),
  }),
});
const paymentArbitrary = fc.record({
  fromId: memberIdArbitrary,
  toId: memberIdArbitrary,
  amount: fc.integer({ min: 1, max: 100_000 }),
});
const costsArbitrary = fc.array(fc.oneof(expenseArbitrary, paymentArbitrary), { maxLength: 20 });

function assertProperty(...args) {
  fc.assert(fc.property(...args), { seed: 1, numRuns: 200 });
}

describe("an expense's parts", () => {
  test("add up to the amount", () => {
    assertProperty(expenseArbitrary, expense => {
      expect(sumAmounts(computeParts(expense))).toBe(expense.amount);
    });
  });

  test("are each within a cent of the exact share", () => {
    assertProperty(expenseArbitrary, expense => {
      const totalShares = expense.split.parts.reduce((sum, { value }) => sum + value, 0);
      const partsById = computePartsById(expense);
      for (const { memberId, value } of expense.split.parts) {
        const exactShare = (expense.amount * value) / totalShares;
        expect(Math.abs(partsById.get(memberId) - exactShare)).toBeLessThan(1);
      }
    });
  });

  test("do not depend on the order of the people", () => {
    assertProperty(expenseArbitrary, expense => {
      const split = { ...expense.split, parts: [...expense.split.parts].reverse() };
      expect(computePartsById({ ...expense, split })).toEqual(computePartsById(expense));
    });
  });

  test("spread the odd cent over everyone", () => {
    const expense = buildExpense("ana", 100, { ana: 1, ben: 1, cass: 1 });
    const ids = fc.sample(fc.noBias(fc.uuid()), { seed: 1, numRuns: 300 });

    const totals = sumCosts(ids.map(id => ({ ...expense, id })));

    for (const { share } of totals.values()) expect(Math.abs(share - 10_000)).toBeLessThan(25);
  });

  test("put the odd cent in the same place in every release", () => {
    const expense = buildExpense("ana", 102, { ana: 1, ben: 1, cass: 1, dana: 1, eli: 1 });
    expect(computeParts(expense).map(({ amount }) => amount)).toEqual([20, 21, 20, 20, 21]);
  });
});

describe("balances", () => {
  test("follow a split by amounts", () => {
    const expense = buildExpense("ana", 100, { ana: 10, ben: 90 }, "amounts");
    expect(computeLedger([expense]).transfers).toEqual([
      { fromId: "ben", toId: "ana", amount: 90 },
    ]);
  });

  test("count a guest under their host unless they pay their own way", () => {
    const expense = buildExpense("ana", 250, { dana: 1, child: 0.5, cousin: 1 });
    expect(listOpenBalances([expense])).toEqual({ ana: 250, dana: -150, cousin: -100 });
  });

  test("make whoever received a refund owe the others", () => {
    const refund = buildExpense("ana", -90, { ana: 1, ben: 1, cass: 1 });
    expect(listOpenBalances([refund])).toEqual({ ana: -60, ben: 30, cass: 30 });
  });

  test("credit a deposit against later costs", () => {
    const deposit = { fromId: "ben", toId: "ana", amount: 50 };
    const expense = buildExpense("ana", 80, { ana: 1, ben: 1 });
    expect(listOpenBalances([deposit, expense])).toEqual({ ana: -10, ben: 10 });
  });

  test("sum to zero", () => {
    assertProperty(costsArbitrary, costs => {
      expect(sumAmounts(computeLedger(costs).balances)).toBe(0);
    });
  });

  test("do not depend on the order of arrival", () => {
    assertProperty(costsArbitrary, fc.gen(), (costs, generate) => {
      const shuffleItems = items =>
        generate(fc.shuffledSubarray, items, { minLength: items.length });
      expect(computeLedger(shuffleItems(costs), shuffleItems(MEMBERS))).toEqual(
        computeLedger(costs),
      );
    });
  });

  test("are the same when updated as when summed afresh", () => {
    assertProperty(costsArbitrary, costsArbitrary, costsArbitrary, (kept, added, removed) => {
      const totals = updateTotals(sumCosts([...kept, ...removed]), added, removed);
      expect(buildLedger(totals, MEMBERS)).toEqual(computeLedger([...kept, ...added]));
    });
  });

  test("stay exact at the limits", () => {
    const maxCostCount = COUNT_LIMITS.expensesPerTrip + COUNT_LIMITS.paymentsPerTrip;
    expect(maxCostCount * MAX_AMOUNT).toBeLessThan(Number.MAX_SAFE_INTEGER / 2);
  });
});

describe("transfers", () => {
  test("clear every balance", () => {
    assertProperty(costsArbitrary, costs => {
      expect(listOpenBalances([...costs, ...computeLedger(costs).transfers])).toEqual({});
    });
  });

  test("are fewer than the people who have a balance", () => {
    assertProperty(costsArbitrary, costs => {
      const openCount = Object.keys(listOpenBalances(costs)).length;
      expect(computeLedger(costs).transfers.length).toBeLessThan(Math.max(openCount, 1));
    });
  });

  test.each([
    ["in full", amount => amount],
    ["by half", amount => Math.ceil(amount / 2)],
    ["by a cent", () => 1],
  ])("stay as they were when another is paid %s", (_name, getPaidAmount) => {
    assertProperty(costsArbitrary, costs => {
      const { transfers } = computeLedger(costs);
      for (const paidTransfer of transfers) {
        const payment = { ...paidTransfer, amount: getPaidAmount(paidTransfer.amount) };
        const rest = { ...paidTransfer, amount: paidTransfer.amount - payment.amount };
        const expected = transfers.map(transfer => (transfer === paidTransfer ? rest : transfer));
        expect(computeLedger([...costs, payment]).transfers).toEqual(
          expected.filter(({ amount }) => amount > 0),
        );
      }
    });
  });
});
