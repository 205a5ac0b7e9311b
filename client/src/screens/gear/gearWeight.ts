import type { GearFields, GearItem } from "@trailmuster/contract/gear";

export function sumWeight(items: readonly GearFields[]): number {
  return items.reduce((total, item) => total + item.quantity * (item.weightGrams ?? 0), 0);
}

/** Sums the group's gear in grams, under null if unclaimed. "Everyone brings" gear is personal. */
export function sumWeightByAssignee(gear: readonly GearItem[]): Map<string | null, number> {
  const totals = new Map<string | null, number>();
  for (const item of gear) {
    if (item.everyoneBrings || item.weightGrams === null) continue;
    totals.set(item.assigneeId, (totals.get(item.assigneeId) ?? 0) + sumWeight([item]));
  }
  return totals;
}

/** Returns the shared items that `sumWeightByAssignee` leaves out for lack of a weight. */
export function listUnweighed(gear: readonly GearItem[]): GearItem[] {
  return gear.filter(item => !item.everyoneBrings && item.weightGrams === null);
}
