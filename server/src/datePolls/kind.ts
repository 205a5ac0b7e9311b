import { and, eq, not } from "drizzle-orm";
import { omitStamp } from "../database/columns";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { dateOptions, dateVotes, toDateOption } from "./models";
import { markVotesDeleted } from "./repository";

export const dateOptionKind = defineServerKind({
  name: "dateOptions",
  table: dateOptions,
  toRecord: toDateOption,
  firstFetchFilter: not(dateOptions.deleted),
  onDeparture: "keep",
  onAccountDeletion: "keep",
  dataExport: {
    key: "proposedDates",
    filter: and(eq(dateOptions.createdBy, memberships.id), not(dateOptions.deleted)),
  },
});

export const dateVoteKind = defineServerKind({
  name: "dateVotes",
  table: dateVotes,
  toRecord: omitStamp,
  firstFetchFilter: not(dateVotes.deleted),
  async onDeparture(trip, { member }) {
    await markVotesDeleted(trip, { memberId: member.id });
  },
  onAccountDeletion: "keep",
  dataExport: {
    key: "dateVotes",
    filter: and(eq(dateVotes.memberId, memberships.id), not(dateVotes.deleted)),
  },
});
