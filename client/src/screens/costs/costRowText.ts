import { type Cost, isEqualSplit, isExpense } from "@trailmuster/contract/costs";
import {
  describeSplitMode,
  formatPeopleCount,
  getCostTitle,
  toSubject,
} from "@trailmuster/contract/costText";
import { formatDay } from "@trailmuster/contract/dates";
import { computeBalance, sumCosts } from "@trailmuster/contract/ledger";
import { formatMoney } from "@trailmuster/contract/money";
import { joinDetails } from "@/core/joinDetails";
import type { CostScope } from "./costScope";

/** A field that does not apply to the cost is "". */
export interface CostRowText {
  title: string;
  date: string;
  amount: string;
  payerName: string;
  /** "Cass paid", or "Refunded to Cass". */
  payerPhrase: string;
  /** Who shares an expense, or a payment's note. */
  detail: string;
  editMark: string;
  /** The part of the user and their guests. */
  ownPart: string;
}

export function getPayerId(cost: Cost): string {
  return isExpense(cost) ? cost.paidBy : cost.fromId;
}

export function buildRowText(
  { trip, ownParty, getName }: CostScope,
  cost: Cost,
  nowMs: number,
): CostRowText {
  const payerName = getName(getPayerId(cost));
  const common = {
    title: getCostTitle(cost, getName),
    date: formatDay(cost.date, nowMs),
    amount: formatMoney(cost.amount, trip.currency),
    payerName: toSubject(payerName),
    editMark: cost.editCount > 0 ? "edited" : "",
  };
  if (!isExpense(cost)) return { ...common, payerPhrase: "", detail: cost.note, ownPart: "" };
  const { share } = computeBalance(sumCosts([cost]), ownParty);
  return {
    ...common,
    payerPhrase: cost.amount < 0 ? `Refunded to ${payerName}` : `${common.payerName} paid`,
    detail: isEqualSplit(cost.split)
      ? formatPeopleCount(cost.split)
      : describeSplitMode(cost.split),
    ownPart: share === 0 ? "" : formatMoney(share, trip.currency),
  };
}

/** Returns "Left the trip", "Maybe", "Guest of Dana", or "" for any other member. */
export function describeMembership(
  { members, actor, getName }: CostScope,
  memberId: string,
): string {
  const member = members.find(({ id }) => id === memberId);
  if (member?.status !== "joined") return "Left the trip";
  const { rsvp, hostId } = member;
  return joinDetails([
    rsvp === "maybe" && "Maybe",
    hostId !== null && (hostId === actor.memberId ? "Your guest" : `Guest of ${getName(hostId)}`),
  ]);
}

/** Formats 0.5 as "½" and 2.5 as "2½". */
export function formatShares(shares: number): string {
  return Number.isInteger(shares) ? String(shares) : `${Math.floor(shares) || ""}½`;
}
