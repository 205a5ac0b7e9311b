import { and, eq, isNotNull, or, sql } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships, trips } from "../tripCore/models";
import { eraseInviteLabels, releaseMemberInvites } from "./ending";
import { invites, toInviteSummary } from "./models";

// The crew list shows a declined invite on the row of the member or guest that it was for.
const isDeclined = sql`${invites.status} = 'used' and exists (
  select from ${memberships} where ${and(
    eq(memberships.tripId, trips.id),
    or(
      and(eq(memberships.inviteId, invites.id), eq(memberships.status, "declined")),
      and(eq(memberships.id, invites.guestId), isNotNull(memberships.hostId)),
    ),
  )})`;

export const inviteKind = defineServerKind({
  name: "invites",
  table: invites,
  toRecord: toInviteSummary,
  firstFetchFilter: or(eq(invites.status, "active"), isDeclined),
  onDeparture: releaseMemberInvites,
  onAccountDeletion: eraseInviteLabels,
  dataExport: {
    key: "invites",
    includesLaterChanges: true,
    filter: or(eq(invites.createdBy, memberships.id), eq(invites.firstCreatedBy, memberships.id)),
  },
});
