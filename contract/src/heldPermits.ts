// Which permits a crew holds. Overview, the trip sheet and the calendar all read it from here.
import { isWin, type LotteryEntry } from "./lotteryEntries";
import { DELETED_ACCOUNT_NAME, type Member } from "./members";
import type { TripPermit } from "./tripPermits";
import type { Trip } from "./trips";

export interface HeldPermit extends Pick<LotteryEntry, "acceptBy" | "wonDate" | "groupSize"> {
  permitId: string;
  permitName: string;
  /** True if the organizer made this permit the trip. */
  isChosen: boolean;
  /** False for a win that its holder has not marked as accepted. */
  isAccepted: boolean;
  /** A member id. */
  holderId: string;
  holderName: string;
  hasHolderLeft: boolean;
}

export interface HeldPermitSources {
  trip: Pick<Trip, "chosenPermitId" | "startDate">;
  /** Include those who left, or a holder who left has no name. */
  members: readonly Member[];
  permits: readonly Pick<TripPermit, "permitId" | "permitName">[];
  entries: readonly LotteryEntry[];
}

/** Returns one item for each win. The first is the one that the trip is likeliest to use. */
export function listHeldPermits({
  trip,
  members,
  permits,
  entries,
}: HeldPermitSources): HeldPermit[] {
  const heldPermits = entries.filter(isWin).flatMap(entry => {
    const { permitId, userId: holderId, acceptBy, wonDate, groupSize } = entry;
    const link = permits.find(candidate => candidate.permitId === permitId);
    if (!link) return [];
    const holder = members.find(member => member.id === holderId);
    return {
      permitId,
      permitName: link.permitName,
      isChosen: permitId === trip.chosenPermitId,
      isAccepted: entry.status === "accepted",
      holderId,
      holderName: holder?.displayName ?? DELETED_ACCOUNT_NAME,
      hasHolderLeft: holder?.status !== "joined",
      acceptBy,
      wonDate,
      groupSize,
    };
  });
  return heldPermits.sort(
    (a, b) =>
      Number(b.isChosen) - Number(a.isChosen) ||
      Number(b.wonDate === trip.startDate) - Number(a.wonDate === trip.startDate) ||
      Number(a.hasHolderLeft) - Number(b.hasHolderLeft) ||
      Number(b.isAccepted) - Number(a.isAccepted),
  );
}

/** `unconfirmed`: the accept-by date has passed, and the holder has not said that they accepted. */
export type HoldState = "won" | "accepted" | "unconfirmed" | "holderLeft" | "past";

/** `today` is the reader's local date. */
export function getHoldState(held: HeldPermit, today: string): HoldState {
  if (held.hasHolderLeft) return "holderLeft";
  if (!held.isAccepted && held.acceptBy !== null && held.acceptBy < today) return "unconfirmed";
  // The chosen permit stays valid during the trip, which starts on `wonDate`.
  if (!held.isChosen && held.wonDate !== null && held.wonDate < today) return "past";
  return held.isAccepted ? "accepted" : "won";
}
