import { eq } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { deleteLink } from "./links/repository";
import { safetyPlans, toSafety } from "./models";

export const safetyKind = defineServerKind({
  name: "safety",
  table: safetyPlans,
  toRecord: toSafety,
  onDeparture: ({ tx, tripId }, { member }) => deleteLink(tx, { tripId, memberId: member.id }),
  // The rest of the crew may be relying on it.
  onAccountDeletion: "keep",
  dataExport: { key: "safetyPlans", filter: eq(memberships.status, "joined") },
});
