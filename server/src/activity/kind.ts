import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { eq, or } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { matchNewestPage } from "../tripCore/paging";
import { activities, toActivity } from "./models";
import { eraseReplacedText, matchReplacedText } from "./replacedText";

export const activityKind = defineServerKind({
  name: "activity",
  table: activities,
  toRecord: toActivity,
  firstFetchFilter: matchNewestPage(activities, PAGE_SIZES.activity),
  onDeparture: "keep",
  onAccountDeletion: (trip, member) => eraseReplacedText(trip, member.id),
  dataExport: {
    key: "activity",
    filter: or(eq(activities.actorId, memberships.id), matchReplacedText(memberships.id)),
  },
});
