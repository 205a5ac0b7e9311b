import type { GearFields } from "@trailmuster/contract/gear";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import { formatWeight } from "@trailmuster/contract/weight";

export function formatItemTitle({ name, quantity }: GearFields): string {
  return quantity === 1 ? name : `${name} ×\u00A0${quantity}`;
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

export function joinDetails(details: (string | false)[]): string {
  return details.filter(Boolean).join(" · ");
}
