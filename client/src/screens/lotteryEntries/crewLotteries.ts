import { type HeldPermit, listHeldPermits } from "@trailmuster/contract/heldPermits";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { Permit } from "@trailmuster/contract/permits";
import { sortChosenFirst, type TripPermit } from "@trailmuster/contract/tripPermits";
import { type Applicant, listApplicants } from "@/core/applicants";
import { getMemberNames } from "@/core/members";
import type { SavedPermits } from "@/sync/permits/savedPermits";
import type { TripView } from "@/sync/views";

export type LotterySources = Pick<TripView, "trip" | "actor" | "members" | "permits" | "entries">;

/** One linked permit, and where the crew stands in its lottery. */
export interface CrewLottery {
  link: TripPermit;
  /** Undefined until the device has fetched the permit. */
  permit: Permit | undefined;
  windows: readonly LotteryWindow[];
  applicants: Applicant[];
  /** The first is the one that the trip is likeliest to use. */
  wins: HeldPermit[];
  /** True if the organizer made another permit the trip. */
  isFolded: boolean;
}

/** Returns the chosen permit's lottery first. */
export function listCrewLotteries(
  sources: LotterySources,
  savedPermits: SavedPermits,
  nowMs: number,
): CrewLottery[] {
  const { chosenPermitId } = sources.trip;
  const hasChosenPermit = sources.permits.some(link => link.permitId === chosenPermitId);
  const names = getMemberNames(sources.members);
  const wins = listHeldPermits(sources).map(win => ({
    ...win,
    holderName: names.get(win.holderId) ?? win.holderName,
  }));
  return sortChosenFirst(sources.permits, chosenPermitId).map(link => {
    const permit = savedPermits.get(link.permitId);
    const windows = permit?.windows ?? [];
    return {
      link,
      permit,
      windows,
      applicants: listApplicants(sources, link.permitId, windows, nowMs),
      wins: wins.filter(win => win.permitId === link.permitId),
      isFolded: hasChosenPermit && link.permitId !== chosenPermitId,
    };
  });
}
