import { isWin } from "@trailmuster/contract/lotteryEntries";
import { and, eq, not } from "drizzle-orm";
import { defineServerKind } from "../../tripCore/kind";
import { memberships } from "../../tripCore/models";
import { entries, toLotteryEntry } from "./models";
import { findEntries, markEntriesDeleted, markEntryDeleted } from "./repository";

export const lotteryEntryKind = defineServerKind({
  name: "entries",
  table: entries,
  toRecord: toLotteryEntry,
  async onDeparture(trip, { member }) {
    // A win stays, so that the crew can see that its permit's holder has left.
    for (const row of await findEntries(trip.tx, trip.tripId, { memberId: member.id })) {
      if (!isWin(row)) await markEntryDeleted(trip, row);
    }
  },
  onAccountDeletion: (trip, member) => markEntriesDeleted(trip, { memberId: member.id }),
  dataExport: {
    key: "lotteryEntries",
    includesLaterChanges: true,
    filter: and(eq(entries.memberId, memberships.id), not(entries.deleted)),
  },
});
