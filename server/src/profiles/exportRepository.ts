import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { messages, toMessage } from "../chat/models";
import type { Executor } from "../database/connection";
import { gearItems, toGearItem } from "../gear/models";
import { invites, toInviteSummary } from "../invites/models";
import { entries, toLotteryEntry } from "../lotteryEntries/models";
import { memberships } from "../members/models";
import { tripPermits } from "../tripPermits/models";
import { toTrip, trips } from "../trips/models";

/** Of a trip that `userId` has left, returns only records that nobody else can have edited since. */
export async function findTripRecordsOfUser(
  executor: Executor,
  userId: string,
): Promise<Record<string, object[]>> {
  const { tripId, role, status, joinedAt } = memberships;
  const ownMemberships = await executor
    .select({ tripId, role, status, joinedAt })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const allTripIds = ownMemberships.map(row => row.tripId);
  const joinedTripIds = ownMemberships
    .filter(row => row.status === "joined")
    .map(row => row.tripId);
  const isJoinedTrip = (column: PgColumn): SQL => inArray(column, joinedTripIds);

  const { query } = executor;
  const tripRows = await query.trips.findMany({ where: isJoinedTrip(trips.id) });
  const messageRows = await query.messages.findMany({
    where: and(inArray(messages.tripId, allTripIds), eq(messages.senderId, userId)),
    orderBy: messages.createdStamp,
  });
  const gearRows = await query.gearItems.findMany({
    where: and(
      isJoinedTrip(gearItems.tripId),
      eq(gearItems.deleted, false),
      or(
        eq(gearItems.createdBy, userId),
        eq(gearItems.assigneeId, userId),
        eq(gearItems.everyoneBrings, true),
      ),
    ),
  });
  const inviteRows = await query.invites.findMany({
    where: and(isJoinedTrip(invites.tripId), eq(invites.createdBy, userId)),
  });
  const entryRows = await query.entries.findMany({
    where: and(
      isJoinedTrip(entries.tripId),
      eq(entries.userId, userId),
      eq(entries.deleted, false),
    ),
  });
  const linkedPermits = await query.tripPermits.findMany({
    columns: { tripId: true, permitId: true, addedBy: true },
    where: and(isJoinedTrip(tripPermits.tripId), eq(tripPermits.deleted, false)),
  });
  return {
    memberships: ownMemberships,
    trips: tripRows.map(toTrip),
    messages: messageRows.map(toMessage),
    gear: gearRows.map(toGearItem),
    invites: inviteRows.map(toInviteSummary),
    lotteryEntries: entryRows.map(toLotteryEntry),
    linkedPermits,
  };
}
