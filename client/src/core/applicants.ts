import { findLastOpenedWindow, type LotteryWindow } from "@trailmuster/contract/lottery";
import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Member } from "@trailmuster/contract/members";
import { getJoinedMembers } from "@/core/members";

export interface Applicant {
  member: Member;
  entry: LotteryEntry | undefined;
}

/** Pairs every joined member with their entry for `permitId`, if they have one. */
export function listApplicants(
  members: readonly Member[],
  entries: readonly LotteryEntry[],
  permitId: string,
): Applicant[] {
  return getJoinedMembers(members).map(member => ({
    member,
    entry: entries.find(entry => entry.permitId === permitId && entry.userId === member.id),
  }));
}

export function isWin(entry: LotteryEntry | undefined): boolean {
  return entry?.status === "won" || entry?.status === "accepted";
}

/** A win counts whichever window it belongs to: the permit outlives its lottery. */
export function listWins(applicants: readonly Applicant[]): Applicant[] {
  return applicants.filter(({ entry }) => isWin(entry));
}

/** True once a window later than the one that `entry` belongs to has opened. */
export function isFromEarlierWindow(
  entry: LotteryEntry,
  windows: readonly LotteryWindow[],
  nowMs: number,
): boolean {
  const lastOpened = findLastOpenedWindow(windows, nowMs);
  // `windowOpensAt` is null if the entry was saved before any window was known.
  const entryMs = Date.parse(entry.windowOpensAt ?? entry.updatedAt);
  return lastOpened !== undefined && entryMs < Date.parse(lastOpened.opensAt);
}

/** Returns the joined members who apply and vote, which guests do not. */
export function getAccountMembers(members: readonly Member[]): Member[] {
  return getJoinedMembers(members).filter(member => member.userId !== null);
}
