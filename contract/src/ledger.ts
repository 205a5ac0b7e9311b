// Balances and transfers. They depend on the set of costs and members, never on their order.
import { type Cost, isExpense, listCostMemberIds } from "./costs";
import { computeParts } from "./expenseParts";
import { getSettlingMemberId, type Member } from "./members";

export interface Totals {
  /** Paid for expenses, less refunds received. */
  paid: number;
  /** The sum of the member's parts of expenses. */
  share: number;
  /** Paid to other members. */
  sent: number;
  /** Received from other members. */
  received: number;
}

/** By member id. A guest has totals of their own here. */
export type MemberTotals = ReadonlyMap<string, Totals>;

/** The members who have one balance: `memberId`, and the guests who settle through them. */
export interface Party {
  memberId: string;
  guestIds: string[];
}

export interface Balance extends Party, Totals {
  /** Positive is owed to the party. */
  amount: number;
}

export interface Transfer {
  fromId: string;
  toId: string;
  amount: number;
}

export interface Ledger {
  /** In member id order: everyone who has joined, and anyone else with a cost. */
  balances: Balance[];
  transfers: Transfer[];
}

type LedgerMember = Pick<Member, "id" | "status" | "hostId" | "paysOwnWay">;

const TOTAL_FIELDS = ["paid", "share", "sent", "received"] as const;
const ZERO_TOTALS: Totals = { paid: 0, share: 0, sent: 0, received: 0 };

function hasAmounts(totals: Totals | undefined): boolean {
  return TOTAL_FIELDS.some(field => Boolean(totals?.[field]));
}

/** Returns `previous` with `addedCosts` and without `removedCosts`, reading no other cost. */
export function updateTotals(
  previous: MemberTotals,
  addedCosts: readonly Cost[],
  removedCosts: readonly Cost[],
): MemberTotals {
  const totalsById = new Map([...previous].map(([memberId, totals]) => [memberId, { ...totals }]));

  function addAmount(memberId: string, field: keyof Totals, amount: number): void {
    const totals = totalsById.get(memberId);
    if (totals) totals[field] += amount;
    else totalsById.set(memberId, { ...ZERO_TOTALS, [field]: amount });
  }

  function addCost(cost: Cost, sign: 1 | -1): void {
    if (isExpense(cost)) {
      addAmount(cost.paidBy, "paid", sign * cost.amount);
      for (const part of computeParts(cost)) addAmount(part.memberId, "share", sign * part.amount);
    } else {
      addAmount(cost.fromId, "sent", sign * cost.amount);
      addAmount(cost.toId, "received", sign * cost.amount);
    }
  }

  for (const cost of addedCosts) addCost(cost, 1);
  for (const cost of removedCosts) addCost(cost, -1);
  return totalsById;
}

export function sumCosts(costs: readonly Cost[]): MemberTotals {
  return updateTotals(new Map(), costs, []);
}

export function computeBalance(totalsById: MemberTotals, { memberId, guestIds }: Party): Balance {
  const totals = { ...ZERO_TOTALS };
  for (const id of [memberId, ...guestIds]) {
    for (const field of TOTAL_FIELDS) totals[field] += totalsById.get(id)?.[field] ?? 0;
  }
  const amount = totals.paid - totals.share + totals.sent - totals.received;
  return { memberId, guestIds, ...totals, amount };
}

/**
 * Matches debtors to creditors in the order of `balances`. Each transfer settles at least one of
 * its two people, so there are fewer transfers than people. The order must not depend on the
 * amounts: then paying any of one transfer reduces only that transfer.
 */
function listTransfers(balances: readonly Balance[]): Transfer[] {
  const creditors = balances
    .filter(({ amount }) => amount > 0)
    .map(({ memberId, amount }) => ({ memberId, credit: amount }));
  const transfers: Transfer[] = [];
  for (const debtor of balances.filter(({ amount }) => amount < 0)) {
    let debt = -debtor.amount;
    for (const creditor of creditors) {
      const amount = Math.min(debt, creditor.credit);
      if (amount > 0) transfers.push({ fromId: debtor.memberId, toId: creditor.memberId, amount });
      debt -= amount;
      creditor.credit -= amount;
    }
  }
  return transfers;
}

/** `members` includes those who have left. A party lists only the guests who have a cost. */
export function buildLedger(totalsById: MemberTotals, members: readonly LedgerMember[]): Ledger {
  const guestIdsByMemberId = new Map<string, string[]>();
  for (const member of members) {
    const hasCosts = hasAmounts(totalsById.get(member.id));
    if (member.status !== "joined" && !hasCosts) continue;
    const settlingId = getSettlingMemberId(member);
    const guestIds = guestIdsByMemberId.get(settlingId) ?? [];
    if (hasCosts && settlingId !== member.id) guestIds.push(member.id);
    guestIdsByMemberId.set(settlingId, guestIds);
  }
  const balances = [...guestIdsByMemberId]
    .map(([memberId, guestIds]) =>
      computeBalance(totalsById, { memberId, guestIds: guestIds.sort() }),
    )
    .sort((first, second) => (first.memberId < second.memberId ? -1 : 1));
  return { balances, transfers: listTransfers(balances) };
}

/** Returns a balance of zero for a member whom the ledger does not list. */
export function getBalance({ balances }: Ledger, memberId: string): Balance {
  const listedBalance = balances.find(balance => balance.memberId === memberId);
  return listedBalance ?? { memberId, guestIds: [], ...ZERO_TOTALS, amount: 0 };
}

export function listMemberTransfers({ transfers }: Ledger, memberId: string): Transfer[] {
  return transfers.filter(({ fromId, toId }) => fromId === memberId || toId === memberId);
}

/** Returns the costs behind the party's balance. */
export function filterPartyCosts(costs: readonly Cost[], { memberId, guestIds }: Party): Cost[] {
  const partyIds = [memberId, ...guestIds];
  return costs.filter(cost => listCostMemberIds(cost).some(id => partyIds.includes(id)));
}
