import type { Collection } from "../trips/collections";

export const collection: Collection<"activity"> = {
  name: "activity",
  getKey: activity => activity.id,
  getSortKey: activity => activity.createdAt,
};

// Only the server appends activity.
export const changes = [] as const;
