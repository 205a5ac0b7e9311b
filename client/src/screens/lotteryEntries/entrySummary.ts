import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { getHoldState, type HeldPermit } from "@trailmuster/contract/heldPermits";
import { formatCount } from "@trailmuster/contract/pluralize";
import { match } from "ts-pattern";
import type { BadgeProps } from "@/components/feedback/Badge";
import { type Applicant, findCrewWindow, listCurrentApplicants } from "@/core/applicants";
import { joinDetails } from "@/core/joinDetails";
import { describeWindowStage } from "@/core/lotteryText";
import type { CrewLottery } from "./crewLotteries";
import { HOLD_STATE_DETAILS } from "./entryStatuses";

function describeHold(win: HeldPermit, nowMs: number): string | null {
  const acceptBy = win.acceptBy && formatDay(win.acceptBy, nowMs);
  return match(getHoldState(win, getLocalDate(nowMs)))
    .with("won", () => acceptBy && `accept by ${acceptBy}`)
    .with("accepted", () => "accepted")
    .with("unconfirmed", () => `${win.holderName} had to accept by ${acceptBy}`)
    .with("holderLeft", () => `${win.holderName} won, then left the trip`)
    .with(
      "past",
      () => win.wonDate && `${win.holderName}'s win was for ${formatDay(win.wonDate, nowMs)}`,
    )
    .exhaustive();
}

/** Says "nobody won" only if everyone has said that they lost. */
function describeDraw(crew: readonly Applicant[], nowMs: number): string | null {
  const current = listCurrentApplicants(crew);
  const lostCount = current.filter(({ entry }) => entry?.status === "lost").length;
  if (lostCount === crew.length) return "nobody won";
  if (lostCount === current.length) return `${lostCount} lost`;
  if (lostCount > 0) return `${lostCount} lost, ${current.length - lostCount} yet to report`;
  const window = findCrewWindow(crew);
  return window ? describeWindowStage(window, nowMs) : null;
}

/** For example "3 of 4 applied · closes in 2 days". Returns null without a current entry or a win. */
export function summarizeEntries(
  { applicants, wins: [win] }: CrewLottery,
  nowMs: number,
): string | null {
  if (win?.isChosen && getHoldState(win, getLocalDate(nowMs)) === "accepted") {
    const size = win.groupSize ? `, for ${formatCount(win.groupSize, "person", "people")}` : "";
    return `${win.holderName} holds it${size}`;
  }
  const crew = applicants.filter(({ member }) => member.status === "joined");
  const appliedCount = listCurrentApplicants(crew).length;
  if (appliedCount === 0) return win ? describeHold(win, nowMs) : null;
  const stage = win ? describeHold(win, nowMs) : describeDraw(crew, nowMs);
  return joinDetails([`${appliedCount} of ${crew.length} applied`, stage]);
}

/** For example "Priya won". It is green only for a permit that the crew is known to have. */
export function getWinBadge(wins: readonly HeldPermit[], today: string): BadgeProps | undefined {
  const [first] = wins;
  if (!first) return undefined;
  const badge = HOLD_STATE_DETAILS[getHoldState(first, today)];
  if (badge.tint !== "green" || (first.isChosen && first.isAccepted)) return badge;
  const names = wins
    .filter(win => ["won", "accepted"].includes(getHoldState(win, today)))
    .map(win => win.holderName);
  const winners =
    names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(" and ");
  return { ...badge, label: `${winners} won` };
}
