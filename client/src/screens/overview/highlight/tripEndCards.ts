import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import { describeBalance, describeTransfer } from "@trailmuster/contract/costText";
import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { DAY_MS } from "@trailmuster/contract/durations";
import { getBalance, listMemberTransfers } from "@trailmuster/contract/ledger";
import { buildBlankSafety } from "@trailmuster/contract/safetyRules";
import { createNameGetter } from "@/core/members";
import { getTripPhase } from "@/core/tripPhase";
import { getCheckOutHighlight } from "@/screens/tripSheet/checkOutHighlight";
import type { OverviewSources } from "../overviewSources";
import { describeRemainingMeals } from "./todayCard";
import type { TripHighlight } from "./types";

/** How many days after the trip's last day a late crew is still offered "We're out". */
const CHECK_OUT_GRACE_DAYS = 7;
const MAX_TRANSFER_COUNT = 3;

function isCheckOutCurrent({ trip, safety, checkOut }: OverviewSources, nowMs: number): boolean {
  const today = getLocalDate(nowMs);
  if (checkOut.status === "sent") {
    const isRecent = nowMs - Date.parse(checkOut.checkedOutAt) < DAY_MS;
    return isRecent || getTripPhase(trip, today) === "underway";
  }
  // The page at home differs from what the user tapped, which outranks all other news.
  if (checkOut.status !== "none") return true;
  if (safety.length === 0 || trip.datesTentative) return false;
  const daysSinceEnd = countDaysBetween(trip.endDate, today);
  return daysSinceEnd >= 0 && daysSinceEnd <= CHECK_OUT_GRACE_DAYS;
}

export function buildCheckOutCard(sources: OverviewSources, nowMs: number): TripHighlight | null {
  if (!isCheckOutCurrent(sources, nowMs)) return null;
  const [safety = buildBlankSafety(sources.trip.id)] = sources.safety;
  const { tint, overline, title } = getCheckOutHighlight(sources.checkOut, safety);
  const details = sources.checkOut.status === "none" ? describeRemainingMeals(sources, nowMs) : [];
  return { stage: "checkOut", tint, overline, title, details, actions: [] };
}

export function buildBalanceCard(
  { trip, actor, members, expenses, ledger }: OverviewSources,
  nowMs: number,
): TripHighlight | null {
  const { amount } = getBalance(ledger, actor.memberId);
  if (amount === 0 && expenses.length === 0) return null;
  const getName = createNameGetter(members, actor.memberId);
  const transfers = listMemberTransfers(ledger, actor.memberId);
  return {
    stage: "balance",
    tint: amount < 0 ? "amber" : "green",
    overline: `Ended ${formatDay(trip.endDate, nowMs)}`,
    title: describeBalance("you", amount, trip.currency),
    details:
      transfers.length > MAX_TRANSFER_COUNT
        ? [`${transfers.length} payments settle it`]
        : transfers.map(transfer => describeTransfer(transfer, trip.currency, getName)),
    actions: amount === 0 ? [] : [{ label: "Settle up", destination: { tab: "Costs" } }],
  };
}
