import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { eq } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { matchNewestPage } from "../tripCore/paging";
import { activities, toActivity } from "./models";

export const activityKind = defineServerKind({
  name: "activity",
  table: activities,
  toRecord: toActivity,
  firstFetchFilter: matchNewestPage(activities, PAGE_SIZES.activity),
  onDeparture: "keep",
  onAccountDeletion: "keep",
  dataExport: { key: "activity", filter: eq(activities.actorId, memberships.id) },
});
