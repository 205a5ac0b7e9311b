// State transitions of a gear item. The server persists their result and the device displays it
// optimistically. Each throws an ApiError when the transition is not allowed.
import { ApiError, createForbiddenError, createNotFoundError } from "./errors";
import {
  BRINGER_FIELDS,
  type GearClaim,
  type GearFields,
  type GearItem,
  type GearPatch,
  gearFieldsSchema,
  isUnclaimed,
} from "./gear";
import { COUNT_LIMITS } from "./limits";
import { type Actor, canActFor, isOwnerOrOrganizer } from "./members";

export interface GearRuleContext {
  item: GearItem;
  actor: Actor;
  /** Display name of `item.assigneeId`, for the conflict message. */
  assigneeName: string | null;
}

type AssigneeExpectation = Pick<GearPatch, "expectedAssigneeId">;

function createAlreadyClaimedError({ assigneeName }: GearRuleContext): ApiError {
  return new ApiError(409, "already_claimed", `Already claimed by ${assigneeName}`);
}

function createQuantityError({ name, quantity }: GearItem, expectedQuantity: number): ApiError {
  const message = `${name} went from ${expectedQuantity} to ${quantity} in the meantime.`;
  return new ApiError(409, "quantity_changed", message);
}

function assertNoUnexpectedClaim(
  context: GearRuleContext,
  { expectedAssigneeId }: AssigneeExpectation,
): void {
  const { assigneeId } = context.item;
  if (expectedAssigneeId === undefined || assigneeId === null) return;
  // The actor's own claim, made on another device, does not conflict with "unclaimed".
  if (assigneeId !== (expectedAssigneeId ?? context.actor.memberId)) {
    throw createAlreadyClaimedError(context);
  }
}

function assertNotDeleted({ item }: GearRuleContext): void {
  if (item.deleted) throw createNotFoundError("That item is no longer on the list.");
}

export function canManageItem(actor: Actor, item: GearItem): boolean {
  return isOwnerOrOrganizer(actor, item.createdBy);
}

/** True if the actor, or a guest that they act for, has claimed `item`. */
export function isBringer(actor: Actor, item: GearItem): boolean {
  return item.assigneeId !== null && canActFor(actor, item.assigneeId);
}

function assertCanManage({ item, actor }: GearRuleContext): void {
  if (!canManageItem(actor, item)) {
    throw createForbiddenError(
      "Only the organizer or the person who added this item can change it.",
    );
  }
}

function assertCanAssign(actor: Actor, item: GearFields, assigneeId: string): void {
  if (!isOwnerOrOrganizer(actor, assigneeId)) {
    throw createForbiddenError("Only the organizer can assign an item to someone else.");
  }
  if (item.everyoneBrings) {
    const message = "Everyone brings their own, so this can't be claimed.";
    throw new ApiError(409, "everyone_brings", message);
  }
}

/** `guests` are added together with the `items`, so they are not yet among the actor's. */
export function assertCanAddItems(
  actor: Actor,
  items: readonly (GearFields & { assigneeId?: string | null })[],
  guests: readonly { id: string }[],
): void {
  const host = { ...actor, guestIds: [...actor.guestIds, ...guests.map(({ id }) => id)] };
  for (const item of items) if (item.assigneeId) assertCanAssign(host, item, item.assigneeId);
}

export function buildGearItem({
  assigneeId = null,
  ...fields
}: GearFields &
  Pick<GearItem, "id" | "tripId" | "createdBy" | "createdAt"> &
  Partial<Pick<GearItem, "assigneeId">>): GearItem {
  return {
    ...fields,
    assigneeId,
    packed: false,
    packedBy: [],
    updatedAt: fields.createdAt,
    deleted: false,
  };
}

function clearTicks(item: GearItem): GearItem {
  return { ...item, packed: false, packedBy: [] };
}

/** A tick says that the assignee has packed the item, so it does not pass to another. */
function setAssignee(item: GearItem, assigneeId: string | null): GearItem {
  return { ...clearTicks(item), assigneeId };
}

function applyFields(item: GearItem, fields: Partial<GearFields>): GearItem {
  const edited = { ...item, ...fields };
  if (edited.everyoneBrings !== item.everyoneBrings) return setAssignee(edited, null);
  return edited.quantity > item.quantity ? clearTicks(edited) : edited;
}

function applyPacked(item: GearItem, memberId: string, packed: boolean): GearItem {
  if (!item.everyoneBrings) return { ...item, packed };
  const otherMemberIds = item.packedBy.filter(id => id !== memberId);
  return { ...item, packedBy: packed ? [...otherMemberIds, memberId] : otherMemberIds };
}

/** Refuses a tick that would now say something other than what its author meant. */
function assertTickIsCurrent(item: GearItem, patch: GearPatch): void {
  const { packed, packerId, expectedAssigneeId, expectedQuantity = item.quantity } = patch;
  const isClaimGone = packed && Boolean(expectedAssigneeId) && item.assigneeId === null;
  if (isClaimGone || (packerId && !item.everyoneBrings)) {
    throw new ApiError(409, "bringer_changed", `Who brings ${item.name} changed in the meantime.`);
  }
  if (packed && item.quantity > expectedQuantity) throw createQuantityError(item, expectedQuantity);
}

export function applyGearPatch(context: GearRuleContext, patch: GearPatch): GearItem {
  assertNotDeleted(context);
  const { item, actor } = context;
  const {
    packed,
    packerId = actor.memberId,
    expectedAssigneeId,
    expectedQuantity,
    seen,
    ...fields
  } = patch;
  const canEditAsBringer = (name: string): boolean =>
    BRINGER_FIELDS.includes(name) && isBringer(actor, item);
  if (!Object.keys(fields).every(canEditAsBringer)) assertCanManage(context);
  if (packed !== undefined || fields.everyoneBrings) assertNoUnexpectedClaim(context, patch);
  const edited = applyFields(item, fields);
  if (packed === undefined) return edited;

  assertTickIsCurrent(edited, patch);
  if (!canActFor(actor, packerId)) {
    throw createForbiddenError("You can only tick this for yourself and your guests.");
  }
  return applyPacked(edited, packerId, packed);
}

interface GearClaimResult {
  claimed: GearItem;
  /** After a split, the original item with the unclaimed pieces: a tombstone if none is left. */
  remainder?: GearItem;
}

export function applyGearClaim(
  context: GearRuleContext,
  claim: Partial<GearClaim>,
): GearClaimResult {
  assertNotDeleted(context);
  const { item, actor } = context;
  const { assigneeId = actor.memberId, split, expectedQuantity = item.quantity } = claim;
  assertCanAssign(actor, item, assigneeId);
  assertNoUnexpectedClaim(context, { expectedAssigneeId: assigneeId });
  if (item.quantity !== expectedQuantity) throw createQuantityError(item, expectedQuantity);
  if (item.assigneeId === assigneeId) return { claimed: item };
  if (!split) return { claimed: setAssignee(item, assigneeId) };

  const remainingQuantity = item.quantity - split.quantity;
  if (remainingQuantity < 0) {
    throw new ApiError(409, "not_enough_left", `Only ${item.quantity} left to claim.`);
  }
  // The claimed pieces always take `split.id`, because queued changes already refer to it.
  return {
    claimed: setAssignee({ ...item, ...split }, assigneeId),
    remainder:
      remainingQuantity > 0 ? { ...item, quantity: remainingQuantity } : buildTombstone(item),
  };
}

export function applyGearUnclaim(context: GearRuleContext, unclaim: AssigneeExpectation): GearItem {
  assertNotDeleted(context);
  const { item, actor } = context;
  if (item.assigneeId === null) return item;
  assertNoUnexpectedClaim(context, unclaim);
  if (!isOwnerOrOrganizer(actor, item.assigneeId)) {
    throw createForbiddenError(
      "Only the organizer or the person bringing this item can unclaim it.",
    );
  }
  return setAssignee(item, null);
}

/** Claims the whole item, first taking it from `expectedAssigneeId` if there is one. */
export function applyGearReassignment(
  context: GearRuleContext,
  claim: Pick<GearClaim, "assigneeId" | "expectedQuantity"> & AssigneeExpectation,
): GearItem {
  const isAssigned = context.item.assigneeId === (claim.assigneeId ?? context.actor.memberId);
  const item = isAssigned ? context.item : applyGearUnclaim(context, claim);
  return applyGearClaim({ ...context, item }, claim).claimed;
}

const PART_FIELDS = gearFieldsSchema.keyof().options.filter(name => name !== "quantity");

/** True for two parts of one split item that differ only in quantity, and fit in one row. */
export function canJoinParts(first: GearItem, second: GearItem): boolean {
  return (
    // Stamps are unique in a trip, so only the parts of an item share its `createdAt`.
    first.createdAt === second.createdAt &&
    first.id !== second.id &&
    first.quantity + second.quantity <= COUNT_LIMITS.gearQuantity &&
    PART_FIELDS.every(name => first[name] === second[name])
  );
}

/**
 * Returns the items to save for `part`, which has just been unclaimed: its tombstone and the
 * enlarged rest, or `part` alone if `gear` has no unclaimed rest that it can join.
 */
export function joinUnclaimedPart(part: GearItem, gear: readonly GearItem[]): GearItem[] {
  const rest = gear.find(item => isUnclaimed(item) && canJoinParts(item, part));
  if (!rest) return [part];
  return [buildTombstone(part), applyFields(rest, { quantity: rest.quantity + part.quantity })];
}

/** Removes the claim and the tick of a member who is no longer in the trip. */
export function applyMemberDeparture(item: GearItem, memberId: string): GearItem {
  if (item.everyoneBrings) return applyPacked(item, memberId, false);
  return item.assigneeId === memberId ? setAssignee(item, null) : item;
}

function buildTombstone(item: GearItem): GearItem {
  return {
    ...setAssignee(item, null),
    name: "",
    category: "",
    quantity: 1,
    weightGrams: null,
    note: "",
    everyoneBrings: false,
    deleted: true,
  };
}

export function applyGearDeletion(context: GearRuleContext): GearItem {
  assertCanManage(context);
  return buildTombstone(context.item);
}
