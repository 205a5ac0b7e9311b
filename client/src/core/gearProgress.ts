import type { GearItem } from "@trailmuster/contract/gear";

export interface GearProgress {
  packedCount: number;
  totalCount: number;
}

/** An "everyone brings" item is packed once each of `userIds` has ticked it. */
export function isPacked(item: GearItem, userIds: readonly string[]): boolean {
  if (!item.everyoneBrings) return item.packed;
  return userIds.every(userId => item.packedBy.includes(userId));
}

export function countPacked(gear: readonly GearItem[], userIds: readonly string[]): GearProgress {
  const packedCount = gear.filter(item => isPacked(item, userIds)).length;
  return { packedCount, totalCount: gear.length };
}
