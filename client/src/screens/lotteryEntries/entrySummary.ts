import { formatDay } from "@trailmuster/contract/dates";
import { findLastOpenedWindow, type LotteryWindow } from "@trailmuster/contract/lottery";
import { type Applicant, isFromEarlierWindow, listWins } from "@/core/applicants";
import { formatTimeLeft } from "@/core/lotteryText";

function describeWindowStage(window: LotteryWindow | undefined, nowMs: number): string | null {
  if (!window) return null;
  const { closesAt, resultsAt } = window;
  if (nowMs < Date.parse(closesAt)) return formatTimeLeft(closesAt, nowMs);
  if (!resultsAt) return null;
  return nowMs < Date.parse(resultsAt)
    ? `results ${formatDay(resultsAt, nowMs)}`
    : "results are out";
}

function describeAcceptance(wins: readonly Applicant[], nowMs: number): string | null {
  if (wins.some(({ entry }) => entry?.status === "accepted")) return "accepted";
  const [earliestDeadline] = wins.flatMap(({ entry }) => entry?.acceptBy ?? []).sort();
  return earliestDeadline ? `accept by ${formatDay(earliestDeadline, nowMs)}` : null;
}

/** For example "3 of 4 applied · closes in 2 days". Returns null without a current entry or a win. */
export function summarizeEntries(
  applicants: readonly Applicant[],
  windows: readonly LotteryWindow[],
  nowMs: number,
): string | null {
  const wins = listWins(applicants);
  const currentEntries = applicants
    .flatMap(({ entry }) => entry ?? [])
    .filter(entry => !isFromEarlierWindow(entry, windows, nowMs));
  if (currentEntries.length === 0 && wins.length === 0) return null;

  function describeStage(): string | null {
    if (wins.length > 0) return describeAcceptance(wins, nowMs);
    if (currentEntries.every(entry => entry.status === "lost")) return "nobody won";
    return describeWindowStage(findLastOpenedWindow(windows, nowMs), nowMs);
  }

  const participation =
    currentEntries.length > 0
      ? `${currentEntries.length} of ${applicants.length} applied`
      : "Earlier lottery";
  return [participation, describeStage()].filter(Boolean).join(" · ");
}

/** For example "Priya won". Returns null if nobody has won. */
export function summarizeWinners(applicants: readonly Applicant[]): string | null {
  const names = listWins(applicants).map(({ member }) => member.displayName);
  if (names.length === 0) return null;
  return names.length > 2
    ? `${names[0]} and ${names.length - 1} others won`
    : `${names.join(" and ")} won`;
}
