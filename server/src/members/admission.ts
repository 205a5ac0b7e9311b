import { createLimitError, createSignedOutError } from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Executor } from "../database/connection";
import type { LockedTrip } from "../live/tripTransaction";
import { lockProfile } from "../profiles/repository";
import { countJoinedTrips, countMembers } from "./repository";

/**
 * Serializes the creation of a user's memberships with the account's edit and deletion, so that
 * neither misses a trip. Take this lock before any trip's.
 */
export async function lockAccount(tx: Executor, userId: string): Promise<{ displayName: string }> {
  const profile = await lockProfile(tx, userId);
  if (!profile) throw createSignedOutError();
  return profile;
}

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
