// What the changes of expenses and of payments share.
import type { PaymentRuleContext } from "@trailmuster/contract/costRules";
import type { Cost } from "@trailmuster/contract/costs";
import { formatMoney } from "@trailmuster/contract/money";
import type { ChangeContext } from "../changeDefinition";
import type { TripSnapshot } from "../trips/snapshot";

/**
 * A subject of each deletion, and of each change that an existing cost can cause to be refused.
 * It keeps such a change from overtaking a deletion that is held for Undo.
 */
export const COST_SET_ID = "costs";

export const costKeys = {
  getKey: (cost: Cost): string => cost.id,
  getSortKey: (cost: Cost): string => `${cost.date}/${cost.createdAt}/${cost.id}`,
};

export function buildRuleContext(
  { trip, members, payments }: TripSnapshot,
  { actor }: ChangeContext,
): PaymentRuleContext {
  return { trip, members, payments, actor };
}

export function formatTypedAmount(
  amount: number | undefined,
  currency: string,
): string | undefined {
  return amount === undefined ? undefined : formatMoney(amount, currency);
}
