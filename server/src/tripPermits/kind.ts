import { and, eq, not, or, sql } from "drizzle-orm";
import { permits } from "../permits/models";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { toTripPermit, tripPermits } from "./models";

const isLinkedPermit = eq(permits.id, tripPermits.permitId);

export const tripPermitKind = defineServerKind({
  name: "permits",
  table: tripPermits,
  lookups: {
    permitName: sql<string>`(select ${permits.name} from ${permits} where ${isLinkedPermit})`,
  },
  toRecord: toTripPermit,
  onDeparture: "keep",
  onAccountDeletion: "keep",
  dataExport: {
    key: "linkedPermits",
    includesLaterChanges: true,
    filter: and(
      or(eq(memberships.status, "joined"), eq(tripPermits.addedBy, memberships.id)),
      not(tripPermits.deleted),
    ),
  },
});
