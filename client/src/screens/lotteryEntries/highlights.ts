// What a trip's top card says about its lotteries.

import { describeWin } from "@trailmuster/contract/actions/lottery";
import { addCalendarDays, countDaysBetween } from "@trailmuster/contract/calendarDays";
import type { DateOption, DateRange } from "@trailmuster/contract/datePolls";
import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { DAY_MS } from "@trailmuster/contract/durations";
import { getWindowStage, listEntryWindows } from "@trailmuster/contract/entryWindows";
import { getHoldState, type HeldPermit } from "@trailmuster/contract/heldPermits";
import { getGoingMembers } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { Trip } from "@trailmuster/contract/trips";
import { match } from "ts-pattern";
import type { Highlight } from "@/components/layout/HighlightCard";
import { findCrewWindow, listCurrentApplicants } from "@/core/applicants";
import { formatTimeUntil } from "@/core/lotteryText";
import type { CrewLottery, LotterySources } from "./crewLotteries";
import { HOLD_STATE_DETAILS } from "./entryStatuses";

/** Someone may never record their result, which must not hold up the rest of the planning. */
const RESULTS_HIGHLIGHT_DURATION_MS = 14 * DAY_MS;

export interface ClosingHighlight extends Highlight {
  needsOwnEntry: boolean;
}

/** "Lotteries close in 2 days", over "22 applications across 3 permits". Null if none is open. */
export function buildClosingHighlight(
  lotteries: readonly CrewLottery[],
  ownMemberId: string,
  nowMs: number,
): ClosingHighlight | null {
  const openLotteries = lotteries.flatMap(({ applicants, windows, wins, isFolded }) => {
    const window = findCrewWindow(applicants) ?? listEntryWindows(windows, "applied", nowMs)[0];
    const isSettled = isFolded || wins.some(win => win.isChosen);
    if (isSettled || !window || getWindowStage(window, nowMs) !== "open") return [];
    return { closesAt: window.closesAt, applicants: listCurrentApplicants(applicants) };
  });
  const deadlines = openLotteries.map(lottery => lottery.closesAt).sort();
  const [closesAt] = deadlines;
  if (!closesAt) return null;

  const timeLeft = formatTimeUntil(closesAt, nowMs);
  const isOneDeadline = deadlines.every(deadline => formatTimeUntil(deadline, nowMs) === timeLeft);
  const pluralSubject = isOneDeadline ? "Lotteries close" : "The first lottery closes";
  const applicationCount = openLotteries.flatMap(lottery => lottery.applicants).length;
  const scope = deadlines.length > 1 ? ` across ${deadlines.length} permits` : " so far";
  return {
    tint: "blue",
    overline: `${deadlines.length > 1 ? pluralSubject : "The lottery closes"} in ${timeLeft}`,
    title:
      applicationCount > 0
        ? `${formatCount(applicationCount, "application")}${scope}`
        : "No applications yet",
    needsOwnEntry: openLotteries.some(
      ({ applicants }) => !applicants.some(({ member }) => member.id === ownMemberId),
    ),
  };
}

/** "Results are out", over "Did you win?". Null unless a recent draw has an unrecorded result. */
export function buildResultsHighlight(
  lotteries: readonly CrewLottery[],
  ownMemberId: string,
  nowMs: number,
): (Highlight & { needsOwnResult: boolean }) | null {
  const unrecorded = lotteries
    .flatMap(({ applicants }) => listCurrentApplicants(applicants))
    .filter(({ entry, window }) => {
      if (entry?.status !== "applied" || !window?.resultsAt) return false;
      const ageMs = nowMs - Date.parse(window.resultsAt);
      return ageMs >= 0 && ageMs < RESULTS_HIGHLIGHT_DURATION_MS;
    });
  if (unrecorded.length === 0) return null;
  const needsOwnResult = unrecorded.some(({ member }) => member.id === ownMemberId);
  return {
    tint: "blue",
    overline: "Results are out",
    title: needsOwnResult ? "Did you win?" : "No win so far",
    details: [`${formatCount(unrecorded.length, "result")} still to record`],
    needsOwnResult,
  };
}

export interface WinHighlight extends Highlight {
  warnings: string[];
  /** True if the reader is offered "Make this the trip". */
  canMakeTrip: boolean;
}

/** Counts guests too. Returns null if the permit has room, or its size is unknown. */
export function getCapacityWarning(
  { groupSize }: HeldPermit,
  members: LotterySources["members"],
): string | null {
  const goingCount = getGoingMembers(members).length;
  if (groupSize === null || goingCount <= groupSize) return null;
  return `${goingCount} are going, but this permit allows ${groupSize}.`;
}

/** "Accept by Mar 15", over "Ben won the Middle Fork for Jul 6". */
export function buildWinHighlight(
  win: HeldPermit,
  { trip, actor, members }: LotterySources,
  nowMs: number,
): WinHighlight {
  const state = getHoldState(win, getLocalDate(nowMs));
  const acceptBy = win.acceptBy && formatDay(win.acceptBy, nowMs);
  const isWithinTrip =
    !win.wonDate || (trip.startDate <= win.wonDate && win.wonDate <= trip.endDate);
  const isTheTrip = win.isChosen && !trip.datesTentative && isWithinTrip;
  const warnings = [
    state === "holderLeft" && "Most permits are valid only if their holder comes along.",
    state !== "past" && getCapacityWarning(win, members),
    win.isChosen && !isWithinTrip && "This permit's date is outside the trip's dates.",
  ];
  return {
    tint: HOLD_STATE_DETAILS[state].tint,
    overline: match(state)
      .with("won", () => (acceptBy ? `Accept by ${acceptBy}` : "Not accepted yet"))
      .with("unconfirmed", () => `Not marked as accepted by ${acceptBy}`)
      .otherwise(() => HOLD_STATE_DETAILS[state].label),
    title: describeWin(win.holderId === actor.memberId ? "You" : win.holderName, win, nowMs),
    warnings: warnings.filter(warning => typeof warning === "string"),
    canMakeTrip: actor.role === "organizer" && state !== "past" && !isTheTrip,
  };
}

/** Starts on the won date, and is as long as the set trip or else the nearest proposed range. */
export function suggestTripDates(
  { wonDate }: HeldPermit,
  trip: Trip,
  dateOptions: readonly DateOption[],
): Partial<DateRange> {
  if (!wonDate)
    return trip.datesTentative ? {} : { startDate: trip.startDate, endDate: trip.endDate };

  const getDistance = ({ startDate }: DateRange): number =>
    Math.abs(countDaysBetween(wonDate, startDate));
  const [template] = trip.datesTentative
    ? [...dateOptions].sort((a, b) => getDistance(a) - getDistance(b))
    : [trip];
  if (!template) return { startDate: wonDate };
  const nightCount = countDaysBetween(template.startDate, template.endDate);
  return { startDate: wonDate, endDate: addCalendarDays(wonDate, nightCount) };
}
