import {
  getInviteStatus,
  INVITE_STATUSES,
  type Invite,
  type InviteSummary,
} from "@trailmuster/contract/invites";
import { isNotNull } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, stamp, toInstant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey(),
    ...tripRecordColumns,
    code: text().notNull().unique(),
    label: text().notNull(),
    createdBy: uuid().notNull(),
    createdStamp: stamp(),
    expiresAt: instant().notNull(),
    status: text({ enum: INVITE_STATUSES }).notNull(),
    usedBy: uuid(),
    /** The guest that whoever accepts becomes. */
    guestId: uuid(),
    /** The user id of the only account that can answer, for an invitation to an earlier crew. */
    recipientId: uuid(),
    /** The member who made it, if `createdBy` has since passed to the organizer. */
    firstCreatedBy: uuid(),
  },
  table => [
    index("invites_trip_id_stamp").on(table.tripId, table.stamp),
    index("invites_recipient_id").on(table.recipientId).where(isNotNull(table.recipientId)),
  ],
);
export type InviteRow = typeof invites.$inferSelect;

export const deletedTripCodes = pgTable("deleted_trip_codes", {
  code: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export function toInviteSummary(row: InviteRow): InviteSummary {
  const { id, tripId, label, createdBy, expiresAt, status, usedBy, guestId } = row;
  const createdAt = toInstant(row.createdStamp);
  return { id, tripId, label, createdBy, createdAt, expiresAt, status, usedBy, guestId };
}

export function toInvite(row: InviteRow, nowMs: number): Invite {
  return { ...toInviteSummary(row), status: getInviteStatus(row, nowMs), code: row.code };
}
