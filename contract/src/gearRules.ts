// State transitions of a gear item. The server persists their result and the device displays it
// optimistically. Each throws an ApiError when the transition is not allowed.
import { ApiError, createForbiddenError, createNotFoundError } from "./errors";
import type { GearClaim, GearFields, GearItem, GearPatch, GearUnclaim } from "./gear";
import { type Actor, isOwnerOrOrganizer } from "./members";

export interface GearRuleContext {
  item: GearItem;
  actor: Actor;
  /** Display name of `item.assigneeId`, for the conflict message. */
  assigneeName: string | null;
}

function createAlreadyClaimedError({ assigneeName }: GearRuleContext): ApiError {
  return new ApiError(409, "already_claimed", `Already claimed by ${assigneeName}`);
}

function assertExpectedAssignee(
  context: GearRuleContext,
  expectedAssigneeId: string | null | undefined,
): void {
  const { assigneeId } = context.item;
  const isHeldByAnotherMember = assigneeId !== null && assigneeId !== context.actor.memberId;
  if (
    expectedAssigneeId !== undefined &&
    isHeldByAnotherMember &&
    assigneeId !== expectedAssigneeId
  ) {
    throw createAlreadyClaimedError(context);
  }
}

function assertNotDeleted({ item }: GearRuleContext): void {
  if (item.deleted) throw createNotFoundError("That item is no longer on the list.");
}

function assertCanEdit({ item, actor }: GearRuleContext): void {
  if (!isOwnerOrOrganizer(actor, item.createdBy)) {
    throw createForbiddenError(
      "Only the organizer or the person who added this item can change it.",
    );
  }
}

export function buildGearItem(
  fields: GearFields & Pick<GearItem, "id" | "tripId" | "createdBy" | "createdAt">,
): GearItem {
  return {
    ...fields,
    assigneeId: null,
    packed: false,
    packedBy: [],
    updatedAt: fields.createdAt,
    deleted: false,
  };
}

function applyFields(item: GearItem, fields: Partial<GearFields>): GearItem {
  const edited = { ...item, ...fields };
  if (edited.everyoneBrings === item.everyoneBrings) return edited;
  return { ...edited, assigneeId: null, packed: false, packedBy: [] };
}

function applyPacked(item: GearItem, memberId: string, packed: boolean): GearItem {
  if (!item.everyoneBrings) return { ...item, packed };
  const otherMemberIds = item.packedBy.filter(id => id !== memberId);
  return { ...item, packedBy: packed ? [...otherMemberIds, memberId] : otherMemberIds };
}

export function applyGearPatch(context: GearRuleContext, patch: GearPatch): GearItem {
  assertNotDeleted(context);
  const { packed, expectedAssigneeId, seen: _seen, ...fields } = patch;
  if (Object.keys(fields).length > 0) assertCanEdit(context);
  const edited = applyFields(context.item, fields);
  if (packed === undefined) return edited;
  assertExpectedAssignee(context, expectedAssigneeId);
  return applyPacked(edited, context.actor.memberId, packed);
}

interface GearClaimResult {
  claimed: GearItem;
  /** After a split, the original item with the unclaimed pieces: a tombstone if none is left. */
  remainder?: GearItem;
}

export function applyGearClaim(context: GearRuleContext, claim: GearClaim): GearClaimResult {
  assertNotDeleted(context);
  const { item, actor } = context;
  const { assigneeId = actor.memberId, split } = claim;
  if (!isOwnerOrOrganizer(actor, assigneeId)) {
    throw createForbiddenError("Only the organizer can assign an item to someone else.");
  }
  if (item.everyoneBrings) {
    throw new ApiError(
      409,
      "everyone_brings",
      "Everyone brings their own, so this can't be claimed.",
    );
  }
  if (item.assigneeId === assigneeId) return { claimed: item };
  if (item.assigneeId !== null) throw createAlreadyClaimedError(context);
  if (!split) return { claimed: { ...item, assigneeId } };

  const remainingQuantity = item.quantity - split.quantity;
  if (remainingQuantity < 0) {
    throw new ApiError(409, "not_enough_left", `Only ${item.quantity} left to claim.`);
  }
  // The claimed pieces always take `split.id`, because queued changes already refer to it.
  return {
    claimed: { ...item, ...split, assigneeId },
    remainder:
      remainingQuantity > 0 ? { ...item, quantity: remainingQuantity } : buildTombstone(item),
  };
}

function clearClaim(item: GearItem): GearItem {
  return { ...item, assigneeId: null, packed: false };
}

export function applyGearUnclaim(context: GearRuleContext, unclaim: GearUnclaim): GearItem {
  assertNotDeleted(context);
  const { item, actor } = context;
  if (item.assigneeId === null) return item;
  assertExpectedAssignee(context, unclaim.expectedAssigneeId);
  if (!isOwnerOrOrganizer(actor, item.assigneeId)) {
    throw createForbiddenError(
      "Only the organizer or the person bringing this item can unclaim it.",
    );
  }
  return clearClaim(item);
}

/** Removes the claim and the tick of a member who is no longer in the trip. */
export function applyMemberDeparture(item: GearItem, memberId: string): GearItem {
  if (item.everyoneBrings) return applyPacked(item, memberId, false);
  return item.assigneeId === memberId ? clearClaim(item) : item;
}

function buildTombstone(item: GearItem): GearItem {
  return {
    ...item,
    name: "",
    category: "",
    quantity: 1,
    weightGrams: null,
    note: "",
    assigneeId: null,
    packed: false,
    everyoneBrings: false,
    packedBy: [],
    deleted: true,
  };
}

export function applyGearDeletion(context: GearRuleContext): GearItem {
  assertCanEdit(context);
  return buildTombstone(context.item);
}
