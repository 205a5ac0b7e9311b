import { createLimitError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Executor } from "../database/connection";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { countGuests } from "./guestRepository";
import { countJoinedTrips, countMembers } from "./repository";

/** Requires `lockAccount`, which keeps the count exact. */
export async function assertBelowTripLimit(tx: Executor, userId: string): Promise<void> {
  if ((await countJoinedTrips(tx, userId)) >= COUNT_LIMITS.tripsPerUser) {
    throw createLimitError(
      `You can be on at most ${COUNT_LIMITS.tripsPerUser} trips. Leave or delete an old one first.`,
    );
  }
}

export async function assertBelowMemberLimit({ tx, tripId }: LockedTrip): Promise<void> {
  if ((await countMembers(tx, tripId, "joined")) >= COUNT_LIMITS.membersPerTrip) {
    throw createLimitError(`This trip is full: it has ${COUNT_LIMITS.membersPerTrip} members.`);
  }
}

/** A removed guest's row is kept and sent to every device, so it counts too. */
export async function assertBelowGuestLimit({ tx, tripId }: LockedTrip): Promise<void> {
  if ((await countGuests(tx, tripId)) >= COUNT_LIMITS.guestsPerTrip) {
    throw createLimitError(
      `A trip can add at most ${COUNT_LIMITS.guestsPerTrip} guests, counting those who were removed.`,
    );
  }
}
