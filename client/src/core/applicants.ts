import { findWindow, getWindowStage } from "@trailmuster/contract/entryWindows";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import { isWin, type LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Member } from "@trailmuster/contract/members";
import { getMemberNames } from "@/core/members";
import { getAccountMembers } from "./members";

export interface Applicant {
  member: Member;
  /** Distinct within the trip. */
  name: string;
  entry: LotteryEntry | undefined;
  /** The entry's window, if this device knows it. */
  window: LotteryWindow | undefined;
  /** True if the crew has moved on from the entry's window to a later one. */
  isEarlier: boolean;
}

/** Returns those who can apply, and then those who left with a win among `entries`. */
export function listLotteryMembers(
  members: readonly Member[],
  entries: readonly LotteryEntry[],
): Member[] {
  const winnerIds = new Set(entries.filter(isWin).map(entry => entry.userId));
  const formerHolders = members.filter(
    ({ id, status }) => status !== "joined" && winnerIds.has(id),
  );
  return [...getAccountMembers(members), ...formerHolders];
}

function getEndTime({ closesAt, resultsAt }: LotteryWindow): number {
  return Date.parse(resultsAt ?? closesAt);
}

/** A daily run within a season's wait for results does not follow that season. */
function isFollowedBy(window: LotteryWindow, other: LotteryWindow): boolean {
  return (
    Date.parse(other.opensAt) >= Date.parse(window.closesAt) &&
    getEndTime(other) > getEndTime(window)
  );
}

/** Pairs each of `listLotteryMembers` with their entry for `permitId`, if they have one. */
export function listApplicants(
  { members, entries }: { members: readonly Member[]; entries: readonly LotteryEntry[] },
  permitId: string,
  windows: readonly LotteryWindow[],
  nowMs: number,
): Applicant[] {
  const names = getMemberNames(members);
  const permitEntries = entries.filter(entry => entry.permitId === permitId);
  const crewWindows = [
    ...new Set(permitEntries.flatMap(entry => findWindow(windows, entry.windowId) ?? [])),
  ];

  function isFromEarlierWindow({ windowId, windowOpensAt }: LotteryEntry): boolean {
    const window = findWindow(windows, windowId);
    // A device holds only a permit's latest windows.
    if (!window)
      return windowOpensAt !== null && crewWindows.some(other => other.opensAt > windowOpensAt);
    const isDecided = getWindowStage(window, nowMs) === "decided";
    return isDecided && crewWindows.some(other => isFollowedBy(window, other));
  }

  return listLotteryMembers(members, permitEntries).map(member => {
    const entry = permitEntries.find(({ userId }) => userId === member.id);
    const window = entry && findWindow(windows, entry.windowId);
    const isEarlier = entry !== undefined && isFromEarlierWindow(entry);
    return { member, name: names.get(member.id) ?? member.displayName, entry, window, isEarlier };
  });
}

/** Returns the applicants with an entry in the lottery that the crew is in now. */
export function listCurrentApplicants(applicants: readonly Applicant[]): Applicant[] {
  return applicants.filter(({ entry, isEarlier }) => entry !== undefined && !isEarlier);
}

/** Returns the window with the most current entries. Of two with as many, the one that opened first. */
export function findCrewWindow(applicants: readonly Applicant[]): LotteryWindow | undefined {
  const windows = listCurrentApplicants(applicants).flatMap(({ window }) => window ?? []);
  const countEntries = (window: LotteryWindow): number =>
    windows.filter(other => other === window).length;
  return [...new Set(windows)].sort(
    (a, b) => countEntries(b) - countEntries(a) || Date.parse(a.opensAt) - Date.parse(b.opensAt),
  )[0];
}

export interface SharedDate {
  date: string;
  applicants: Applicant[];
}

function listUndecidedApplicants(applicants: readonly Applicant[]): Applicant[] {
  return listCurrentApplicants(applicants).filter(({ entry }) => entry?.status === "applied");
}

export function listDateRequesters(applicants: readonly Applicant[], date: string): Applicant[] {
  return listUndecidedApplicants(applicants).filter(({ entry }) =>
    entry?.requestedDates.includes(date),
  );
}

/** Returns the dates that two or more undecided applications ask for, in calendar order. */
export function listSharedDates(applicants: readonly Applicant[]): SharedDate[] {
  const dates = listUndecidedApplicants(applicants).flatMap(
    ({ entry }) => entry?.requestedDates ?? [],
  );
  return [...new Set(dates)]
    .sort()
    .map(date => ({ date, applicants: listDateRequesters(applicants, date) }))
    .filter(shared => shared.applicants.length > 1);
}
