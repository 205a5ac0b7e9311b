import { and, eq, not } from "drizzle-orm";
import { defineServerKind } from "../../tripCore/kind";
import { memberships } from "../../tripCore/models";
import { entries, toLotteryEntry } from "./models";
import { markEntriesDeleted } from "./repository";

export const lotteryEntryKind = defineServerKind({
  name: "entries",
  table: entries,
  toRecord: toLotteryEntry,
  onDeparture: (trip, { member }) => markEntriesDeleted(trip, { memberId: member.id }),
  onAccountDeletion: "keep",
  dataExport: {
    key: "lotteryEntries",
    filter: and(eq(entries.memberId, memberships.id), not(entries.deleted)),
  },
});
