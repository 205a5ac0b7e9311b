// Composed in the transaction, because afterwards the recipient can no longer read the trip.

import type { Member } from "@trailmuster/contract/members";
import { SERVER_KINDS } from "../feed/kinds";
import { findAllMembers } from "../members/repository";
import { type ComposedNotice, storeNotices } from "../notices/service";
import { requireTrip } from "../tripCore/access";
import type { Departure } from "../tripCore/kind";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";

interface NoticeRule {
  departure: Departure | null;
  /** Anyone else is told only if a kind has lines for them. */
  isAlwaysTold(member: Member): boolean;
  buildTitle(member: Member, tripName: string): string;
}

async function storeStatements(
  trip: LockedTrip,
  { departure, isAlwaysTold, buildTitle }: NoticeRule,
): Promise<void> {
  const statements: ReadonlyMap<string, string[]>[] = [];
  for (const { listStatementLines } of Object.values(SERVER_KINDS)) {
    if (listStatementLines) statements.push(await listStatementLines(trip, departure));
  }
  const { name } = await requireTrip(trip.tx, trip.tripId);
  const members = await findAllMembers(trip.tx, trip.tripId);
  const notices = members.flatMap((member): ComposedNotice[] => {
    const lines = statements.flatMap(statement => statement.get(member.id) ?? []);
    if (member.userId === null || (lines.length === 0 && !isAlwaysTold(member))) return [];
    const keepsAccess =
      departure && member.status === "joined" && member.id !== departure.member.id;
    const path = keepsAccess ? `/app/trips/${trip.tripId}/costs` : undefined;
    const title = buildTitle(member, name);
    return [{ userId: member.userId, kind: "departure", title, lines, path }];
  });
  await storeNotices(trip, notices);
}

/** Call it before the departure changes any record. */
export function storeDepartureNotices(trip: LockedTrip, departure: Departure): Promise<void> {
  const isRemoval = departure.cause === "removed";
  return storeStatements(trip, {
    departure,
    isAlwaysTold: ({ id }) => isRemoval && id === departure.member.id,
    buildTitle({ id }, tripName) {
      if (id !== departure.member.id) return `Someone has left ${tripName}: your statement`;
      return isRemoval ? `You were removed from ${tripName}` : `Your statement for ${tripName}`;
    },
  });
}

/** Call it before the trip is deleted. */
export function storeDeletionNotices(write: TripWrite): Promise<void> {
  const { memberId: actorId } = write.actor;
  return storeStatements(write, {
    departure: null,
    isAlwaysTold: ({ id, status }) => status === "joined" && id !== actorId,
    buildTitle: ({ id }, tripName) =>
      id === actorId ? `Your statement for ${tripName}` : `${tripName} was deleted`,
  });
}
