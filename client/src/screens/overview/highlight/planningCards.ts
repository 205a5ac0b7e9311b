import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { getHoldState, type HeldPermit } from "@trailmuster/contract/heldPermits";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { Trip } from "@trailmuster/contract/trips";
import { findCrewWindow } from "@/core/applicants";
import { summarizeDatePoll } from "@/core/datePoll";
import { getTripPhase } from "@/core/tripPhase";
import { type CrewLottery, listCrewLotteries } from "@/screens/lotteryEntries/crewLotteries";
import {
  buildClosingHighlight,
  buildResultsHighlight,
  buildWinHighlight,
} from "@/screens/lotteryEntries/highlights";
import type { OverviewSources } from "../overviewSources";
import type { HighlightAction, TripHighlight } from "./types";

const SEE_ENTRIES: HighlightAction = {
  label: "See who applied",
  destination: { screen: "LotteryEntries" },
};
const RECORD_ENTRY: HighlightAction = { ...SEE_ENTRIES, label: "Add my entry" };

export function buildInviteCard({ members }: OverviewSources): TripHighlight | null {
  if (members.filter(member => member.status === "joined").length > 1) return null;
  return {
    stage: "invite",
    tint: "blue",
    overline: "Just you so far",
    title: "Invite your crew",
    actions: [],
  };
}

export function buildDatesCard(sources: OverviewSources): TripHighlight | null {
  const poll = summarizeDatePoll(sources);
  if (!poll) return null;

  function getActionLabel(): string {
    if (sources.dateOptions.length === 0) return "Propose dates";
    if (poll?.needsOwnAnswer) return "Answer";
    return sources.actor.role === "organizer" ? "Pick the dates" : "See the answers";
  }

  return {
    stage: "dates",
    tint: "blue",
    overline: "Choosing dates",
    title: "Which dates work?",
    details: [poll.statusText],
    actions: [{ label: getActionLabel(), destination: { screen: "DatePoll" } }],
  };
}

export function listActiveLotteries(sources: OverviewSources, nowMs: number): CrewLottery[] {
  const lotteries = listCrewLotteries(sources, sources.savedPermits, nowMs);
  return lotteries.filter(lottery => !lottery.isFolded);
}

/** Leaves out wins for a past date, and those of permits that the organizer did not choose. */
export function listCurrentWins(sources: OverviewSources, nowMs: number): HeldPermit[] {
  return listActiveLotteries(sources, nowMs)
    .flatMap(lottery => lottery.wins)
    .filter(win => getHoldState(win, getLocalDate(nowMs)) !== "past");
}

/** True if the trip can go on `win` with nothing more to decide or accept. */
function isWinSettled(win: HeldPermit, trip: Trip, today: string): boolean {
  const wonDate = win.wonDate ?? trip.startDate;
  const fitsTrip = !trip.datesTentative && trip.startDate <= wonDate && wonDate <= trip.endDate;
  if (!fitsTrip || win.hasHolderLeft) return false;
  // Many holders never mark a win as accepted, which must not hide the last week's countdown.
  const hasDeadline = win.acceptBy !== null && win.acceptBy >= today;
  return win.isAccepted || (getTripPhase(trip, today) === "packing" && !hasDeadline);
}

export function buildWinCard(sources: OverviewSources, nowMs: number): TripHighlight | null {
  const wins = listCurrentWins(sources, nowMs);
  if (wins.some(win => isWinSettled(win, sources.trip, getLocalDate(nowMs)))) return null;
  const win = wins.find(({ hasHolderLeft }) => !hasHolderLeft) ?? wins[0];
  if (!win) return null;
  const { tint, overline, title } = buildWinHighlight(win, sources, nowMs);
  return { stage: "win", win, tint, overline, title, actions: [] };
}

function buildDrawCard(lotteries: readonly CrewLottery[], nowMs: number): TripHighlight | null {
  const resultTimes = lotteries.flatMap(({ applicants }) => {
    const resultsAt = findCrewWindow(applicants)?.resultsAt;
    if (!resultsAt || Date.parse(resultsAt) <= nowMs) return [];
    return applicants.filter(({ entry }) => entry?.status === "applied").map(() => resultsAt);
  });
  const [firstResultsAt] = resultTimes.sort();
  if (!firstResultsAt) return null;
  return {
    stage: "lottery",
    tint: "blue",
    overline: `Results on ${formatDay(firstResultsAt, nowMs)}`,
    title: `${formatCount(resultTimes.length, "application")} in the draw`,
    actions: [SEE_ENTRIES],
  };
}

function buildResultsCard(
  lotteries: readonly CrewLottery[],
  ownMemberId: string,
  nowMs: number,
): TripHighlight | null {
  const results = buildResultsHighlight(lotteries, ownMemberId, nowMs);
  if (!results) return null;
  const { needsOwnResult, ...highlight } = results;
  return { ...highlight, stage: "results", actions: [needsOwnResult ? RECORD_ENTRY : SEE_ENTRIES] };
}

/** An open lottery, or else one that is drawn or awaits its draw. Null once the crew has a permit. */
export function buildLotteryCard(sources: OverviewSources, nowMs: number): TripHighlight | null {
  if (listCurrentWins(sources, nowMs).some(win => !win.hasHolderLeft)) return null;
  const lotteries = listActiveLotteries(sources, nowMs);
  const { memberId } = sources.actor;
  const closing = buildClosingHighlight(lotteries, memberId, nowMs);
  if (!closing) {
    return buildResultsCard(lotteries, memberId, nowMs) ?? buildDrawCard(lotteries, nowMs);
  }
  const { tint, overline, title, needsOwnEntry } = closing;
  const actions = [needsOwnEntry ? RECORD_ENTRY : SEE_ENTRIES];
  return { stage: "lottery", tint, overline, title, actions };
}
