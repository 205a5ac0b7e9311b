import { randomUUID } from "node:crypto";
import { getLocalDate } from "@trailmuster/contract/dates";
import { DAY_MS } from "@trailmuster/contract/durations";
import type { Member } from "@trailmuster/contract/members";
import type { DemoCrew, DemoName } from "./demoUsers";

interface DemoExpense {
  title: string;
  amount: number;
  payer: DemoName;
  daysAgo: number;
  shares?: Partial<Record<DemoName, number>>;
}

const EQUAL_SHARES = { Maya: 1, Jonas: 1, Priya: 1, Theo: 1 };

const EXPENSES: DemoExpense[] = [
  { title: "Cabin in Leavenworth", amount: 38600, payer: "Priya", daysAgo: 21 },
  { title: "Trailhead shuttle", amount: 12400, payer: "Maya", daysAgo: 9 },
  {
    title: "Trail food",
    amount: 21285,
    payer: "Jonas",
    daysAgo: 4,
    shares: { ...EQUAL_SHARES, Theo: 1.5 },
  },
  {
    title: "Coffee",
    amount: 1999,
    payer: "Theo",
    daysAgo: 3,
    shares: { Maya: 1, Priya: 1, Theo: 1 },
  },
];

function getDateDaysAgo(dayCount: number): string {
  return getLocalDate(Date.now() - dayCount * DAY_MS);
}

/** The whole demo crew must have joined the trip. */
export async function addDemoCosts(crew: DemoCrew, tripPath: string): Promise<void> {
  const { members } = (await crew.Maya.get<{ members: Member[] }>(tripPath)).data;
  const ids = Object.fromEntries(members.map(({ displayName, id }) => [displayName, id]));
  await crew.Priya.patch(`${tripPath}/members/${ids.Priya}`, { payTo: "Venmo @priya-hikes" });
  for (const { title, amount, payer, daysAgo, shares = EQUAL_SHARES } of EXPENSES) {
    const parts = Object.entries(shares).map(([name, value]) => ({ memberId: ids[name], value }));
    await crew[payer].post(`${tripPath}/expenses`, {
      id: randomUUID(),
      title,
      amount,
      paidBy: ids[payer],
      date: getDateDaysAgo(daysAgo),
      split: { mode: "shares", parts },
    });
  }
  await crew.Theo.post(`${tripPath}/payments`, {
    id: randomUUID(),
    fromId: ids.Theo,
    toId: ids.Priya,
    amount: 10000,
    date: getDateDaysAgo(22),
    note: "Deposit",
  });
}
