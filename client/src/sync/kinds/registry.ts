import type { KindName } from "@trailmuster/contract/kinds";
import type { Collection } from "../trips/collections";
import * as activity from "./activity";
import * as dateOptions from "./dateOptions";
import * as dateVotes from "./dateVotes";
import * as expenses from "./expenses";
import * as files from "./files";
import * as gear from "./gear";
import * as invites from "./invites";
import * as entries from "./lotteryEntries";
import * as members from "./members";
import * as messages from "./messages";
import * as payments from "./payments";
import * as pinnedMessages from "./pinnedMessages";
import * as planItems from "./planItems";
import * as safety from "./safety";
import * as tasks from "./tasks";
import * as permits from "./tripPermits";
import * as vehicles from "./vehicles";

/** The reducer, the view, storage and the outbox are derived from each module's two exports. */
export const CLIENT_KINDS = {
  members,
  invites,
  gear,
  messages,
  pinnedMessages,
  permits,
  entries,
  dateOptions,
  dateVotes,
  expenses,
  payments,
  planItems,
  tasks,
  vehicles,
  files,
  safety,
  activity,
} satisfies { [Name in KindName]: { collection: Collection<Name>; changes: readonly object[] } };

export function getCollection(name: KindName): Collection<KindName> {
  return CLIENT_KINDS[name].collection;
}
