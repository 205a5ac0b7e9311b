import {
  getInviteStatus,
  INVITE_STATUSES,
  type Invite,
  type InviteSummary,
} from "@trailmuster/contract/invites";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, stamp } from "../database/columns";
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
  },
  table => [index("invites_trip_id_stamp").on(table.tripId, table.stamp)],
);
export type InviteRow = typeof invites.$inferSelect;

export function toInviteSummary(row: InviteRow): InviteSummary {
  const { id, tripId, label, createdBy, expiresAt, status, usedBy } = row;
  return { id, tripId, label, createdBy, expiresAt, status, usedBy };
}

export function toInvite(row: InviteRow, nowMs: number): Invite {
  return { ...toInviteSummary(row), status: getInviteStatus(row, nowMs), code: row.code };
}
