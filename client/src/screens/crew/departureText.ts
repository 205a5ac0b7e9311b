import type { Member } from "@trailmuster/contract/members";
import { getHostedGuests } from "@/core/members";

/** Returns the paragraph that says what the departure of `hostId` does to their guests, or "". */
export function describeGuestDeparture(members: readonly Member[], hostId: string): string {
  const guests = getHostedGuests(members, hostId);
  const listNames = (paysOwnWay: boolean): string =>
    guests
      .filter(guest => guest.paysOwnWay === paysOwnWay)
      .map(guest => guest.displayName)
      .join(", ");
  const leavingNames = listNames(false);
  const stayingNames = listNames(true);
  return [
    leavingNames && `\n\nGuests who leave too: ${leavingNames}.`,
    stayingNames && `\n\nGuests who pay their own way stay, with the organizer: ${stayingNames}.`,
  ].join("");
}

/** Says what happens to the records of someone who leaves or is removed. */
export function describeRelease(possessive: "your" | "their"): string {
  return `This frees ${possessive} gear, meals, tasks and seats, and deletes ${possessive} details, cars and boats.`;
}
