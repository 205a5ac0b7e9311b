// Wording that the app, the activity and mailed statements share.
import { type Cost, isEqualSplit, isExpense, type Split } from "./costs";
import type { Totals, Transfer } from "./ledger";
import { formatMoney } from "./money";

/** Returns "equally", "by shares" or "by amounts". */
export function describeSplitMode(split: Split): string {
  return isEqualSplit(split) ? "equally" : `by ${split.mode}`;
}

export function formatPeopleCount({ parts }: Split): string {
  return parts.length === 1 ? "1 person" : `${parts.length} people`;
}

/** Returns `name` as the subject of a sentence, where the reader's "you" has a capital. */
export function toSubject(name: string): string {
  return name === "you" ? "You" : name;
}

/** Returns the words between `name` and a balance: "owes", "are owed", or "is" before "settled up". */
export function describeBalanceDirection(name: string, amount: number): string {
  const isReader = name === "you";
  if (amount < 0) return isReader ? "owe" : "owes";
  return `${isReader ? "are" : "is"}${amount > 0 ? " owed" : ""}`;
}

/** Returns "Ben owes $84.00", "You are owed $84.00" or "Ben is settled up". */
export function describeBalance(name: string, amount: number, currency: string): string {
  const amountText = amount === 0 ? "settled up" : formatMoney(Math.abs(amount), currency);
  return `${toSubject(name)} ${describeBalanceDirection(name, amount)} ${amountText}`;
}

/** Returns "Pay Gus $84.00" or "Ben pays you $84.00". `getName` returns "you" for the reader. */
export function describeTransfer(
  { fromId, toId, amount }: Transfer,
  currency: string,
  getName: (memberId: string) => string,
): string {
  const payerName = getName(fromId);
  const opening = payerName === "you" ? "Pay" : `${payerName} pays`;
  return `${opening} ${getName(toId)} ${formatMoney(amount, currency)}`;
}

/** Returns an expense's title, or "You paid Ben". `getName` returns "you" for the reader. */
export function getCostTitle(cost: Cost, getName: (memberId: string) => string): string {
  if (isExpense(cost)) return cost.title;
  return `${toSubject(getName(cost.fromId))} paid ${getName(cost.toId)}`;
}

/** Returns the totals that are not zero, such as "share $30.00" and "paid $90.00". */
export function listTotalTexts(totals: Totals, currency: string): string[] {
  return (["share", "paid", "sent", "received"] as const)
    .filter(field => totals[field] !== 0)
    .map(field => `${field} ${formatMoney(totals[field], currency)}`);
}
