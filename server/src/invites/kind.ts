import { and, eq, ne, or, sql } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships, trips } from "../tripCore/models";
import { invites, toInviteSummary } from "./models";
import { eraseInviteLabels, revokeInvitesCreatedBy } from "./service";

// The crew list matches a member to their other codes by the name on the one that they opened.
const isNamingMember = sql`${invites.label} <> '' and ${invites.id} in (
  select ${memberships.inviteId} from ${memberships}
  where ${and(eq(memberships.tripId, trips.id), ne(memberships.status, "left"))})`;

export const inviteKind = defineServerKind({
  name: "invites",
  table: invites,
  toRecord: toInviteSummary,
  firstFetchFilter: or(eq(invites.status, "active"), isNamingMember),
  onDeparture: (trip, { member }) => revokeInvitesCreatedBy(trip, member.id),
  onAccountDeletion: eraseInviteLabels,
  dataExport: {
    key: "invites",
    filter: and(eq(memberships.status, "joined"), eq(invites.createdBy, memberships.id)),
  },
});
