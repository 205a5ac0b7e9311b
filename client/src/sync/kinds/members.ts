import type { Collection } from "../trips/collections";

export const collection: Collection<"members"> = {
  name: "members",
  getKey: member => member.id,
  getSortKey: member => `${member.joinedAt}/${member.id}`,
};

export const changes = [] as const;
