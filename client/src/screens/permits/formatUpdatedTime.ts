import { formatAge } from "@trailmuster/contract/dates";
import type { Permit } from "@trailmuster/contract/permits";

/** "Updated 3 hours ago": the age of the oldest lottery dates among `permits`, which is not empty. */
export function formatUpdatedTime(permits: readonly Permit[], nowMs: number): string {
  const times = permits.map(permit => Date.parse(permit.windowsFetchedAt ?? permit.fetchedAt));
  return `Updated ${formatAge(Math.min(...times), nowMs)}`;
}
