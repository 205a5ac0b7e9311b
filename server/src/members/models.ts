import {
  DELETED_ACCOUNT_NAME,
  MEMBER_ROLES,
  MEMBER_STATUSES,
  type Member,
} from "@trailmuster/contract/members";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, stamp } from "../database/columns";
import { tripRecordColumns } from "../trips/models";

export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...tripRecordColumns,
    // No foreign key: the tombstone outlives a deleted account, so that devices learn of it.
    userId: uuid().notNull(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    joinedAt: instant(),
    inviteId: uuid(),
    /** When the organizer last removed the user. Invites created earlier do not admit them. */
    removedStamp: stamp().default(0),
  },
  table => [
    uniqueIndex("memberships_trip_id_user_id").on(table.tripId, table.userId),
    index("memberships_user_id").on(table.userId),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

export interface MemberRow extends MembershipRow {
  profile: Pick<Member, "displayName" | "avatarUrl"> | null;
}

export function toMember(row: MemberRow): Member {
  return {
    id: row.id,
    tripId: row.tripId,
    userId: row.userId,
    role: row.role,
    status: row.status,
    joinedAt: row.joinedAt,
    inviteId: row.inviteId,
    displayName: row.profile?.displayName ?? DELETED_ACCOUNT_NAME,
    avatarUrl: row.profile?.avatarUrl ?? null,
  };
}
