import { and, eq, not, or } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { releaseMemberGear } from "./claimService";
import { gearItems, toGearItem } from "./models";
import { listUnpackedItems } from "./openItems";

export const gearKind = defineServerKind({
  name: "gear",
  table: gearItems,
  toRecord: toGearItem,
  firstFetchFilter: not(gearItems.deleted),
  onDeparture: (trip, { member }) => releaseMemberGear(trip, member.id),
  onAccountDeletion: "keep",
  listOpenItems: listUnpackedItems,
  dataExport: {
    key: "gear",
    filter: and(
      not(gearItems.deleted),
      or(
        eq(gearItems.createdBy, memberships.id),
        eq(gearItems.assigneeId, memberships.id),
        and(gearItems.everyoneBrings, eq(memberships.status, "joined")),
      ),
    ),
  },
});
