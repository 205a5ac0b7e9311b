import { PAGE_SIZES } from "@trailmuster/contract/kinds";
import { eq } from "drizzle-orm";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { matchNewestPage } from "../tripCore/paging";
import { messages, toMessage } from "./models";
import { findSentMessageIds } from "./repository";
import { eraseMessages, eraseReactions } from "./service";

export const messageKind = defineServerKind({
  name: "messages",
  table: messages,
  toRecord: toMessage,
  firstFetchFilter: matchNewestPage(messages, PAGE_SIZES.messages),
  onDeparture: "keep",
  async onAccountDeletion(trip, member) {
    await eraseMessages(trip, await findSentMessageIds(trip, member.id));
    await eraseReactions(trip, member.id);
  },
  dataExport: {
    key: "messages",
    includesLaterChanges: true,
    filter: eq(messages.senderId, memberships.id),
    redactedFields: { quote: null, reactions: undefined },
  },
});
