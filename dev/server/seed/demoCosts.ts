import { DEMO_NAMES, type DemoName } from "./demoUsers";
import type { SeededTrip } from "./seededTrip";

type Shares = Partial<Record<DemoName, number>>;

export interface DemoCosts {
  /** Applies to each expense that has no `shares` of its own. */
  shares: Shares;
  payTo?: [name: DemoName, payTo: string][];
  expenses: { title: string; amount: number; payer: DemoName; day: number; shares?: Shares }[];
  payments?: { from: DemoName; to: DemoName; amount: number; day: number; note?: string }[];
}

export async function addCosts(
  { crew, path, getDate, getMemberId, addRecord }: SeededTrip,
  { shares: defaultShares, payTo: payToEntries = [], expenses, payments = [] }: DemoCosts,
): Promise<void> {
  for (const [name, payTo] of payToEntries) {
    await crew[name].patch(`${path}/members/${getMemberId(name)}`, { payTo });
  }
  for (const { payer, day, shares = defaultShares, ...fields } of expenses) {
    const parts = DEMO_NAMES.filter(name => name in shares).map(name => ({
      memberId: getMemberId(name),
      value: shares[name],
    }));
    await addRecord(payer, "expenses", {
      ...fields,
      paidBy: getMemberId(payer),
      date: getDate(day),
      split: { mode: "shares", parts },
    });
  }
  for (const { from, to, day, ...fields } of payments) {
    await addRecord(from, "payments", {
      ...fields,
      fromId: getMemberId(from),
      toId: getMemberId(to),
      date: getDate(day),
    });
  }
}
