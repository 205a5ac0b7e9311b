import { DELETED_ACCOUNT_NAME, type Member } from "@trailmuster/contract/members";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { profiles } from "../profiles/models";
import { type MembershipRow, memberships } from "../tripCore/models";

function selectFromProfile(column: PgColumn): SQL<string | null> {
  const condition = sql`${profiles.id} = ${memberships.userId}`;
  return sql`(select ${column} from ${profiles} where ${condition})`;
}

/** The values that a member takes from their account. Select them beside a membership's columns. */
export const memberLookups = {
  accountName: selectFromProfile(profiles.displayName),
  avatarUrl: selectFromProfile(profiles.avatarUrl),
};

export type MemberRow = MembershipRow & Record<keyof typeof memberLookups, string | null>;

export function toMember(row: MemberRow): Member {
  return {
    id: row.id,
    tripId: row.tripId,
    userId: row.userId,
    role: row.role,
    status: row.status,
    joinedAt: row.joinedAt,
    inviteId: row.inviteId,
    displayName: row.accountName ?? row.guestName ?? DELETED_ACCOUNT_NAME,
    avatarUrl: row.avatarUrl,
    hostId: row.hostId,
    paysOwnWay: row.paysOwnWay,
    rsvp: row.rsvp,
    phone: row.phone,
    foodNeeds: row.foodNeeds,
    emergencyContact: row.emergencyContact,
    payTo: row.payTo,
    hasDeparted: row.hasDeparted,
    isRemoved: row.removedStamp > 0,
  };
}
