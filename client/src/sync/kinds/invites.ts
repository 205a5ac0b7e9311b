import type { Collection } from "../trips/collections";

export const collection: Collection<"invites"> = {
  name: "invites",
  getKey: invite => invite.id,
  getSortKey: invite => `${invite.expiresAt}/${invite.createdAt}/${invite.id}`,
};

// The server makes the codes, so invites need a connection.
export const changes = [] as const;
