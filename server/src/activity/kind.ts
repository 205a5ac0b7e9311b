import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { eq, or, sql } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { matchNewestPage } from "../tripCore/paging";
import { eraseActionText } from "./erasure";
import { activities, toActivity } from "./models";

const isOwnReplacedText = sql`(${activities.action} ->> 'type' = 'text.replaced'
  and ${activities.action} ->> 'authorId' = ${memberships.id}::text)`;

export const activityKind = defineServerKind({
  name: "activity",
  table: activities,
  toRecord: toActivity,
  firstFetchFilter: matchNewestPage(activities, PAGE_SIZES.activity),
  onDeparture: "keep",
  onAccountDeletion: (trip, member) =>
    eraseActionText(trip, { type: "text.replaced", authorId: member.id }, { text: "" }),
  dataExport: {
    key: "activity",
    includesLaterChanges: true,
    filter: or(eq(activities.actorId, memberships.id), isOwnReplacedText),
  },
});
