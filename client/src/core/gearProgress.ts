import type { GearItem } from "@trailmuster/contract/gear";

export interface GearProgress {
  packedCount: number;
  totalCount: number;
}

/** An "everyone brings" item is packed once each of `memberIds` has ticked it. */
export function isPacked(item: GearItem, memberIds: readonly string[]): boolean {
  if (!item.everyoneBrings) return item.packed;
  return memberIds.length > 0 && memberIds.every(memberId => item.packedBy.includes(memberId));
}

export function countPacked(gear: readonly GearItem[], memberIds: readonly string[]): GearProgress {
  const packedCount = gear.filter(item => isPacked(item, memberIds)).length;
  return { packedCount, totalCount: gear.length };
}
