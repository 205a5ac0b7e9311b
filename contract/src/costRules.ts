// State transitions of expenses and payments. The server persists their result and the device
// displays it optimistically. Each throws an ApiError when the transition is not allowed.
import {
  type Cost,
  type Expense,
  type ExpensePatch,
  type ExpenseValues,
  isExpense,
  listCostMemberIds,
  type NewExpense,
  type NewPayment,
  type Payment,
  type PaymentPatch,
  POSSIBLE_DUPLICATE_CODE,
} from "./costs";
import { DAY_MS } from "./durations";
import {
  ApiError,
  createForbiddenError,
  createInvalidInputError,
  createNotFoundError,
} from "./errors";
import { type Actor, getSettlingMemberId, type Member } from "./members";
import { formatMoney } from "./money";

const DUPLICATE_WINDOW_MS = 7 * DAY_MS;

export interface CostRuleContext {
  actor: Actor;
  trip: { id: string; currency: string };
  /** Includes those who have left. */
  members: readonly Member[];
}

export interface PaymentRuleContext extends CostRuleContext {
  /** The payments that a new one could duplicate, without tombstones. */
  payments: readonly Payment[];
}

function findMember({ members }: CostRuleContext, memberId: string): Member | undefined {
  return members.find(({ id }) => id === memberId);
}

/** Returns the id of the member whose balance includes the costs of `memberId`. */
export function getPartyId(context: CostRuleContext, memberId: string): string {
  const member = findMember(context, memberId);
  return member ? getSettlingMemberId(member) : memberId;
}

/** Reads `hostId` and not `Actor.guestIds`, because a guest's costs outlive their membership. */
function canActForAny(context: CostRuleContext, memberIds: string[]): boolean {
  const { role, memberId: actorId } = context.actor;
  return (
    role === "organizer" ||
    memberIds.some(id => id === actorId || findMember(context, id)?.hostId === actorId)
  );
}

export function canRecordPayment(
  context: CostRuleContext,
  { fromId, toId }: Pick<Payment, "fromId" | "toId">,
): boolean {
  return canActForAny(context, [fromId, toId]);
}

export function canChangeCost(context: CostRuleContext, cost: Cost): boolean {
  return isExpense(cost)
    ? canActForAny(context, [cost.createdBy, cost.paidBy])
    : canRecordPayment(context, cost);
}

export function describeCostPermission(cost: Cost): string {
  return isExpense(cost)
    ? "Only the organizer, the payer or the person who added this expense can change it."
    : "Only its two people, their hosts or the organizer can record or change a payment.";
}

function assertCanChange(context: CostRuleContext, cost: Cost): void {
  if (cost.deleted) {
    throw createNotFoundError(`That ${isExpense(cost) ? "expense" : "payment"} was deleted.`);
  }
  if (!canChangeCost(context, cost)) throw createForbiddenError(describeCostPermission(cost));
}

function assertCurrency({ trip }: CostRuleContext, currency = trip.currency): void {
  if (currency === trip.currency) return;
  const message = `This was entered in ${currency}, but the trip's costs are in ${trip.currency}. Enter it again in ${trip.currency}.`;
  throw new ApiError(409, "currency_mismatch", message);
}

/** Someone who left counts, so a cost that waited offline is not lost to their departure. */
function assertEveryoneJoined(context: CostRuleContext, cost: Cost): void {
  for (const memberId of listCostMemberIds(cost)) {
    const member = findMember(context, memberId);
    if (member?.status !== "joined" && !member?.hasDeparted) {
      throw createInvalidInputError("One of those people isn't a member of this trip.");
    }
  }
}

/** Returns why a split by amounts does not fit `amount`, or undefined if it does. */
export function findSplitError(
  { amount, split }: Pick<ExpenseValues, "amount" | "split">,
  currency: string,
): string | undefined {
  if (split.mode !== "amounts") return undefined;
  if (split.parts.some(({ value }) => Math.sign(value) === -Math.sign(amount))) {
    return amount > 0
      ? "A part can be negative only in a refund."
      : "A refund's parts are negative.";
  }
  const sum = split.parts.reduce((total, { value }) => total + value, 0);
  if (sum === amount) return undefined;
  return `The parts add up to ${formatMoney(sum, currency)}, but the amount is ${formatMoney(amount, currency)}.`;
}

function validateExpense(context: CostRuleContext, expense: Expense): Expense {
  assertEveryoneJoined(context, expense);
  const splitError = findSplitError(expense, context.trip.currency);
  if (splitError) throw createInvalidInputError(splitError);
  return expense;
}

function buildRecordFields(
  { trip, actor }: CostRuleContext,
  createdAt: string,
): Pick<Cost, "tripId" | "createdBy" | "createdAt" | "editCount" | "deleted"> {
  return { tripId: trip.id, createdBy: actor.memberId, createdAt, editCount: 0, deleted: false };
}

export function buildExpense(
  context: CostRuleContext,
  { currency, ...fields }: NewExpense,
  createdAt: string,
): Expense {
  assertCurrency(context, currency);
  return validateExpense(context, { ...fields, ...buildRecordFields(context, createdAt) });
}

export function applyExpensePatch(
  context: CostRuleContext,
  expense: Expense,
  { currency, seen, ...fields }: ExpensePatch,
): Expense {
  assertCanChange(context, expense);
  assertCurrency(context, currency);
  return validateExpense(context, { ...expense, ...fields });
}

export function applyExpenseDeletion(context: CostRuleContext, expense: Expense): Expense {
  assertCanChange(context, expense);
  return { ...expense, title: "", amount: 0, split: { mode: "shares", parts: [] }, deleted: true };
}

/**
 * Returns someone else's record of what may be the same payment. It compares the payments' own
 * dates, because one that waited offline can arrive any number of days after the other.
 */
export function findDuplicatePayment(
  context: PaymentRuleContext,
  payment: Pick<Payment, "fromId" | "toId" | "amount" | "date" | "createdBy">,
): Payment | undefined {
  return context.payments.find(
    other =>
      other.amount === payment.amount &&
      other.createdBy !== payment.createdBy &&
      getPartyId(context, other.fromId) === getPartyId(context, payment.fromId) &&
      getPartyId(context, other.toId) === getPartyId(context, payment.toId) &&
      Math.abs(Date.parse(other.date) - Date.parse(payment.date)) <= DUPLICATE_WINDOW_MS,
  );
}

function assertNoDuplicate(context: PaymentRuleContext, payment: Payment): void {
  const duplicate = findDuplicatePayment(context, payment);
  if (!duplicate) return;
  const authorName = findMember(context, duplicate.createdBy)?.displayName;
  const amountText = formatMoney(duplicate.amount, context.trip.currency);
  const message = `${authorName} already recorded a payment of ${amountText} between the same people.`;
  throw new ApiError(409, POSSIBLE_DUPLICATE_CODE, message);
}

function validatePayment(context: CostRuleContext, payment: Payment): Payment {
  assertEveryoneJoined(context, payment);
  if (payment.fromId === payment.toId) {
    throw createInvalidInputError("A payment needs two different people.");
  }
  assertCanChange(context, payment);
  return payment;
}

export function buildPayment(
  context: PaymentRuleContext,
  { currency, isRepeat, ...fields }: NewPayment,
  createdAt: string,
): Payment {
  assertCurrency(context, currency);
  const payment = validatePayment(context, { ...fields, ...buildRecordFields(context, createdAt) });
  if (!isRepeat) assertNoDuplicate(context, payment);
  return payment;
}

export function applyPaymentPatch(
  context: PaymentRuleContext,
  payment: Payment,
  { currency, isRepeat, seen, ...fields }: PaymentPatch,
): Payment {
  assertCanChange(context, payment);
  assertCurrency(context, currency);
  const editedPayment = validatePayment(context, { ...payment, ...fields });
  const isConfirmed =
    findDuplicatePayment(context, payment) === findDuplicatePayment(context, editedPayment);
  if (!isRepeat && !isConfirmed) assertNoDuplicate(context, editedPayment);
  return editedPayment;
}

export function applyPaymentDeletion(context: CostRuleContext, payment: Payment): Payment {
  assertCanChange(context, payment);
  return { ...payment, amount: 0, note: "", deleted: true };
}
