import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { eq } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { matchNewestPage } from "../tripCore/paging";
import { messages, toMessage } from "./models";
import { findSentMessageIds, markMessagesDeleted } from "./repository";

export const messageKind = defineServerKind({
  name: "messages",
  table: messages,
  toRecord: toMessage,
  firstFetchFilter: matchNewestPage(messages, PAGE_SIZES.messages),
  onDeparture: "keep",
  async onAccountDeletion(trip, member) {
    await markMessagesDeleted(trip, await findSentMessageIds(trip.tx, trip.tripId, member.id));
  },
  dataExport: { key: "messages", filter: eq(messages.senderId, memberships.id) },
});
