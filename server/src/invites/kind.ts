import { and, eq } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { invites, toInviteSummary } from "./models";
import { eraseInviteLabels, revokeInvitesCreatedBy } from "./service";

export const inviteKind = defineServerKind({
  name: "invites",
  table: invites,
  toRecord: toInviteSummary,
  onDeparture: (trip, { member }) => revokeInvitesCreatedBy(trip, member.id),
  onAccountDeletion: eraseInviteLabels,
  dataExport: {
    key: "invites",
    filter: and(eq(memberships.status, "joined"), eq(invites.createdBy, memberships.id)),
  },
});
