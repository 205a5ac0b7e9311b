// How a gear change names the items that it alters or depends on.
import icon from "@iconify-icons/mdi/bag-personal-outline";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ChangeDefinition } from "../changeDefinition";
import type { TripView } from "../views";

export interface ItemChange {
  tripId: string;
  itemId: string;
}

export function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function getItemName(view: TripView | undefined, itemId: string | undefined): string {
  return view?.gear.find(({ id }) => id === itemId)?.name ?? "a deleted item";
}

/** Identifies the claim on an item, so that a tick or an unclaim can depend on it. */
export function getClaimId(itemId: string): string {
  return `claim/${itemId}`;
}

export const itemSubject = {
  icon,
  getSubjectIds: ({ itemId }) => [itemId],
  getSubjectName: ({ itemId }, { view }) => getItemName(view, itemId),
} satisfies Partial<ChangeDefinition<ItemChange>>;

export const batchSubject = {
  icon,
  getSubjectIds: ({ items }) => listIds(items),
  getSubjectName: ({ items }, { view }) =>
    items.length === 1 ? getItemName(view, items[0]?.id) : formatCount(items.length, "gear item"),
} satisfies Partial<ChangeDefinition<{ items: { id: string }[] }>>;
