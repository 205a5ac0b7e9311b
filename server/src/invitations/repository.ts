import { and, desc, eq, gt, inArray, ne, notExists, or, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import { invites } from "../invites/models";
import { blocks, profiles } from "../profiles/models";
import { memberships, trips } from "../tripCore/models";

/** An account that is joined with the caller in another trip. */
export interface Companion {
  tripId: string;
  tripName: string;
  userId: string;
  displayName: string;
  avatarUrl: string | null;
}

interface CompanionFilter {
  userId: string;
  excludedTripId: string;
}

function matchOtherJoinedTrips({ userId, excludedTripId }: CompanionFilter): SQL | undefined {
  return and(
    eq(memberships.userId, userId),
    eq(memberships.status, "joined"),
    ne(memberships.tripId, excludedTripId),
  );
}

/** Reads the `tripCount` trips that start last, and returns their rows in that order. */
export function findRecentCompanions(
  executor: Executor,
  filter: CompanionFilter,
  tripCount: number,
): Promise<Companion[]> {
  const recentTripIds = executor
    .select({ id: trips.id })
    .from(memberships)
    .innerJoin(trips, eq(trips.id, memberships.tripId))
    .where(matchOtherJoinedTrips(filter))
    .orderBy(desc(trips.startDate))
    .limit(tripCount);
  return executor
    .select({
      tripId: trips.id,
      tripName: trips.name,
      userId: profiles.id,
      displayName: profiles.displayName,
      avatarUrl: profiles.avatarUrl,
    })
    .from(trips)
    .innerJoin(memberships, and(eq(memberships.tripId, trips.id), eq(memberships.status, "joined")))
    .innerJoin(profiles, eq(profiles.id, memberships.userId))
    .where(and(inArray(trips.id, recentTripIds), ne(profiles.id, filter.userId)))
    .orderBy(desc(trips.startDate), trips.id, memberships.joinedAt);
}

/** Returns those of `userIds` who are companions, and keeps their accounts from being deleted. */
export async function lockCompanionIds(
  tx: Executor,
  filter: CompanionFilter,
  userIds: string[],
): Promise<string[]> {
  const crew = alias(memberships, "crew");
  const companionIds = tx
    .select({ userId: crew.userId })
    .from(memberships)
    .innerJoin(crew, and(eq(crew.tripId, memberships.tripId), eq(crew.status, "joined")))
    .where(matchOtherJoinedTrips(filter));
  const rows = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(inArray(profiles.id, userIds), inArray(profiles.id, companionIds)))
    .orderBy(profiles.id)
    .for("share");
  return rows.map(row => row.id);
}

/** Returns the accounts that the crew lists, with any status, and those that were removed. */
export async function findIneligibleUserIds(
  executor: Executor,
  tripId: string,
): Promise<Set<string | null>> {
  const rows = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.tripId, tripId),
        or(ne(memberships.status, "left"), gt(memberships.removedStamp, 0)),
      ),
    );
  return new Set(rows.map(row => row.userId));
}

export async function findBlockerIds(
  executor: Executor,
  userIds: string[],
  blockedUserId: string,
): Promise<Set<string>> {
  const rows = await executor
    .select({ userId: blocks.userId })
    .from(blocks)
    .where(and(inArray(blocks.userId, userIds), eq(blocks.blockedUserId, blockedUserId)));
  return new Set(rows.map(row => row.userId));
}

/** Returns the newest open invitations to `userId`, except those from someone whom they block. */
export function findOpenInvitations(
  executor: Executor,
  { userId, now, maxCount }: { userId: string; now: string; maxCount: number },
): Promise<{ tripId: string; code: string; senderName: string }[]> {
  const senderBlocks = executor
    .select()
    .from(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, profiles.id)));
  return executor
    .select({ tripId: invites.tripId, code: invites.code, senderName: profiles.displayName })
    .from(invites)
    .innerJoin(
      memberships,
      and(eq(memberships.tripId, invites.tripId), eq(memberships.id, invites.createdBy)),
    )
    .innerJoin(profiles, eq(profiles.id, memberships.userId))
    .where(
      and(
        eq(invites.recipientId, userId),
        eq(invites.status, "active"),
        gt(invites.expiresAt, now),
        notExists(senderBlocks),
      ),
    )
    .orderBy(desc(invites.createdStamp))
    .limit(maxCount);
}
