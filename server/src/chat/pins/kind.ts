import { isNotNull, sql } from "drizzle-orm";
import { defineServerKind } from "../../tripCore/kind";
import { memberships } from "../../tripCore/models";
import { pinnedMessages, toPinnedMessage } from "./models";

export const pinnedMessageKind = defineServerKind({
  name: "pinnedMessages",
  table: pinnedMessages,
  toRecord: toPinnedMessage,
  firstFetchFilter: isNotNull(pinnedMessages.message),
  onDeparture: "keep",
  // Deleting the account's messages clears their pin.
  onAccountDeletion: "keep",
  dataExport: {
    key: "pinnedMessages",
    includesLaterChanges: true,
    filter: sql`${pinnedMessages.message} ->> 'senderId' = ${memberships.id}::text`,
  },
});
