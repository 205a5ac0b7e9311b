import { getLocalDate } from "@trailmuster/contract/dates";
import { match } from "ts-pattern";
import { getTripPhase } from "@/core/tripPhase";
import type { OverviewSources } from "../overviewSources";
import { buildCountdownCard } from "./countdownCard";
import { buildDatesCard, buildInviteCard, buildLotteryCard, buildWinCard } from "./planningCards";
import { buildTodayCard } from "./todayCard";
import { buildBalanceCard, buildCheckOutCard } from "./tripEndCards";
import type { TripHighlight } from "./types";

/**
 * Picks the one card that Overview and Trips show. Each builder returns null if its stage does not
 * apply, so the order below is the priority. Returns null for an ended trip that had no costs.
 */
export function pickHighlight(sources: OverviewSources, nowMs: number): TripHighlight | null {
  return (
    buildCheckOutCard(sources, nowMs) ??
    match(getTripPhase(sources.trip, getLocalDate(nowMs)))
      .with(
        "planning",
        () =>
          buildWinCard(sources, nowMs) ??
          buildLotteryCard(sources, nowMs) ??
          buildInviteCard(sources) ??
          buildDatesCard(sources) ??
          buildCountdownCard(sources, nowMs),
      )
      .with(
        "packing",
        () =>
          buildWinCard(sources, nowMs) ??
          // Someone who has a gear list and no crew by now is going alone.
          (sources.gear.length === 0 ? buildInviteCard(sources) : null) ??
          buildCountdownCard(sources, nowMs),
      )
      .with("underway", () => buildTodayCard(sources, nowMs))
      .with("ended", () => buildBalanceCard(sources, nowMs))
      .exhaustive()
  );
}
