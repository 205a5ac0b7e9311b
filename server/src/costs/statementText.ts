import { type Cost, compareCosts } from "@trailmuster/contract/costs";
import {
  describeBalance,
  describeTransfer,
  getCostTitle,
  listTotalTexts,
} from "@trailmuster/contract/costText";
import { formatDay } from "@trailmuster/contract/dates";
import {
  type Balance,
  computeBalance,
  filterPartyCosts,
  type Ledger,
  listMemberTransfers,
  sumCosts,
} from "@trailmuster/contract/ledger";
import {
  DELETED_ACCOUNT_NAME,
  getSettlingMemberId,
  type Member,
} from "@trailmuster/contract/members";
import { formatSignedMoney } from "@trailmuster/contract/money";
import { joinTerms } from "@trailmuster/contract/text";
import { markUserText } from "../notices/namedUsers";

/** Earlier costs are summed in one line. */
export const MAX_COST_LINE_COUNT = 100;

export interface StatementSource {
  currency: string;
  members: readonly Member[];
  costs: readonly Cost[];
  ledger: Ledger;
  nowMs: number;
}

/** Returns the balance, the transfers that settle it, and lines that add up to it. */
export function composeStatement(
  { currency, members, costs, ledger, nowMs }: StatementSource,
  balance: Balance,
  readerId: string,
): string[] {
  const findMember = (memberId: string): Member | undefined =>
    members.find(({ id }) => id === memberId);

  /** A guest's text is erased with the account of the host who settles for them. */
  function markMemberText(member: Member, text: string, replacement: string): string {
    const userId = findMember(getSettlingMemberId(member))?.userId;
    return userId ? markUserText({ userId, text, replacement }) : text;
  }

  function getName(memberId: string): string {
    if (memberId === readerId) return "you";
    const member = findMember(memberId);
    if (!member) return DELETED_ACCOUNT_NAME;
    return markMemberText(member, member.displayName, DELETED_ACCOUNT_NAME);
  }

  function formatPayTo(memberId: string): string {
    const member = findMember(memberId);
    if (memberId === readerId || !member?.payTo) return "";
    return markMemberText(member, ` (${member.payTo})`, "");
  }

  const guestNames = joinTerms(balance.guestIds.map(getName));
  const balanceText = describeBalance(getName(balance.memberId), balance.amount, currency);
  const lines = [guestNames ? `${balanceText}, with ${guestNames}` : balanceText];

  for (const transfer of listMemberTransfers(ledger, balance.memberId)) {
    lines.push(describeTransfer(transfer, currency, getName) + formatPayTo(transfer.toId));
  }

  const partyCosts = filterPartyCosts(costs, balance).sort(compareCosts).reverse();
  let unlistedAmount = balance.amount;
  for (const cost of partyCosts.slice(0, MAX_COST_LINE_COUNT)) {
    const line = computeBalance(sumCosts([cost]), balance);
    const details = [formatDay(cost.date, nowMs), ...listTotalTexts(line, currency)].join(", ");
    lines.push(
      `${getCostTitle(cost, getName)} (${details}): ${formatSignedMoney(line.amount, currency)}`,
    );
    unlistedAmount -= line.amount;
  }
  if (partyCosts.length > MAX_COST_LINE_COUNT) {
    lines.push(`Earlier costs: ${formatSignedMoney(unlistedAmount, currency)}`);
  }
  return lines;
}
