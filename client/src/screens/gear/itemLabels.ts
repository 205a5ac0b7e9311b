import type { GearFields, GearItem } from "@trailmuster/contract/gear";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import { formatWeight } from "@trailmuster/contract/weight";
import type { GearScope } from "./useGearScope";

/** Returns the name of a single item, or else the count. */
export function formatItems(items: readonly GearFields[]): string {
  const [first] = items;
  return first && items.length === 1 ? first.name : formatCount(items.length, "item");
}

/** Returns an empty string if the weight is unknown. */
export function formatItemWeight(
  { weightGrams, quantity }: GearFields,
  unitSystem: UnitSystem,
): string {
  if (weightGrams === null) return "";
  const weight = formatWeight(weightGrams, unitSystem);
  return quantity === 1 ? weight : `${weight} each`;
}

export function formatBringer(
  { assigneeId, everyoneBrings, packedBy }: GearItem,
  { actor, goingIds, getName }: GearScope,
): string {
  if (everyoneBrings) {
    const packedCount = goingIds.filter(id => packedBy.includes(id)).length;
    return `Everyone brings · ${packedCount} of ${goingIds.length} packed`;
  }
  if (assigneeId === null) return "Unclaimed";
  return assigneeId === actor.memberId ? "You" : getName(assigneeId);
}

/** Names the actor's guests who lack a tick once the actor has theirs. Otherwise returns "". */
export function formatGuestReminder(
  { packedBy }: GearItem,
  { actor, ownIds, goingIds, getName }: GearScope,
): string {
  if (!packedBy.includes(actor.memberId)) return "";
  const guestIds = ownIds.filter(id => goingIds.includes(id) && !packedBy.includes(id));
  return guestIds.length > 0 ? `Still to pack for ${guestIds.map(getName).join(", ")}` : "";
}

export function formatUnweighed(itemCount: number): string {
  return itemCount > 0 ? `${formatCount(itemCount, "item")} with no weight` : "";
}
