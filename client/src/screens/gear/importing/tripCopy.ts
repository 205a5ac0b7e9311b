import { type GearFields, type GearItem, gearFieldsSchema } from "@trailmuster/contract/gear";
import { canJoinParts } from "@trailmuster/contract/gearRules";

/** Returns the fields of `gear`, with the parts of each split item joined again. */
export function buildCopiedItems(gear: readonly GearItem[]): GearFields[] {
  const partsByCreation = new Map<string, GearItem[]>();
  for (const item of gear) {
    const parts = partsByCreation.get(item.createdAt) ?? [];
    const equalPart = parts.find(part => canJoinParts(part, item));
    if (equalPart) equalPart.quantity += item.quantity;
    else partsByCreation.set(item.createdAt, [...parts, { ...item }]);
  }
  // The schema drops the ids, claims and ticks.
  return [...partsByCreation.values()].flat().map(item => gearFieldsSchema.parse(item));
}
