import { randomUUID } from "node:crypto";
import { postOrFail } from "../support/crew";

const DATE = "2099-08-02";

export function buildSplit(mode: "shares" | "amounts", valuesById: Record<string, number>) {
  const parts = Object.entries(valuesById).map(([memberId, value]) => ({ memberId, value }));
  return { mode, parts };
}

export function buildEqualSplit(memberIds: string[]) {
  return buildSplit("shares", Object.fromEntries(memberIds.map(id => [id, 1])));
}

/** $90.00, paid by the first of `memberIds` and shared equally by all. */
export function buildExpense(memberIds: string[], fields: object = {}) {
  const split = buildEqualSplit(memberIds);
  const [paidBy] = memberIds;
  return {
    id: randomUUID(),
    title: "Groceries",
    amount: 9000,
    paidBy,
    date: DATE,
    split,
    ...fields,
  };
}

export function buildPayment(fromId: string, toId: string, fields: object = {}) {
  return { id: randomUUID(), fromId, toId, amount: 3000, date: DATE, ...fields };
}

/** Returns the path of the new expense or payment. */
export async function addCost(user, tripPath: string, cost: { id: string }): Promise<string> {
  const collectionPath = `${tripPath}/${"split" in cost ? "expenses" : "payments"}`;
  await postOrFail(user, collectionPath, cost);
  return `${collectionPath}/${cost.id}`;
}

/** Returns the balances as `{ memberId: amount }`. */
export async function fetchBalances(user, tripPath: string) {
  const { balances } = (await user.get(`${tripPath}/balances`)).body;
  return Object.fromEntries(balances.map(({ memberId, amount }) => [memberId, amount]));
}
