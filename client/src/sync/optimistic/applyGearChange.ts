import { ApiError } from "@trailmuster/contract/errors";
import type { GearItem } from "@trailmuster/contract/gear";
import {
  applyGearClaim,
  applyGearDeletion,
  applyGearPatch,
  applyGearUnclaim,
  buildGearItem,
  type GearRuleContext,
} from "@trailmuster/contract/gearRules";
import { findActor } from "@/core/members";
import type { GearChange } from "../changes";
import { putRecord } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";

type GearAddition = Extract<GearChange, { type: "gear.add" }>;
type GearItemChange = Exclude<GearChange, GearAddition>;

function addItems(
  snapshot: TripSnapshot,
  { tripId, items }: GearAddition,
  userId: string,
): TripSnapshot {
  const existingIds = new Set(snapshot.gear.map(({ id }) => id));
  // The server will place the items last, whatever the device's clock says.
  const lastCreatedAtMs = Date.parse((snapshot.gear.at(-1) ?? snapshot.trip).createdAt);
  const added = items
    .filter(({ id }) => !existingIds.has(id))
    .map((fields, index) => {
      const createdAt = new Date(lastCreatedAtMs + index + 1).toISOString();
      return buildGearItem({ ...fields, tripId, createdBy: userId, createdAt });
    });
  return { ...snapshot, gear: [...snapshot.gear, ...added] };
}

function applyRule(context: GearRuleContext, change: GearItemChange): GearItem[] {
  switch (change.type) {
    case "gear.edit":
      return [applyGearPatch(context, change.patch)];
    case "gear.claim":
      return Object.values(applyGearClaim(context, change.claim));
    case "gear.unclaim":
      return [applyGearUnclaim(context, change.unclaim)];
    case "gear.delete":
      return [applyGearDeletion(context)];
  }
}

/** A change that the gear rules refuse is not displayed. The server's reply will say why. */
export function applyGearChange(
  snapshot: TripSnapshot,
  change: GearChange,
  userId: string,
): TripSnapshot {
  if (change.type === "gear.add") return addItems(snapshot, change, userId);
  const { gear, members } = snapshot;
  const item = gear.find(({ id }) => id === change.itemId);
  const isSplitConfirmed =
    change.type === "gear.claim" && gear.some(({ id }) => id === change.claim.split?.id);
  if (!item || isSplitConfirmed) return snapshot;

  const assigneeName =
    members.find(member => member.userId === item.assigneeId)?.displayName ?? null;
  try {
    const items = applyRule({ item, actor: findActor(members, userId), assigneeName }, change);
    return items.reduce((result, changed) => putRecord(result, "gear", changed), snapshot);
  } catch (error) {
    if (error instanceof ApiError) return snapshot;
    throw error;
  }
}
