import type { Cost } from "@trailmuster/contract/costs";
import { sumCosts, type Totals } from "@trailmuster/contract/ledger";
import { and, eq, not, or, sql } from "drizzle-orm";
import { omitStamp } from "../database/columns";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { expenses, payments } from "./models";
import { listStatementLines } from "./statements";

const isSharedByMember = sql`${expenses.split} -> 'parts'
  @> jsonb_build_array(jsonb_build_object('memberId', ${memberships.id}))`;

const isMemberExpense = or(eq(expenses.paidBy, memberships.id), isSharedByMember);
const isMemberPayment = or(eq(payments.fromId, memberships.id), eq(payments.toId, memberships.id));

/** A former member's balance still depends on these. */
function computeOwnTotals(cost: Cost, memberId: string): Totals | undefined {
  return sumCosts([cost]).get(memberId);
}

export const expenseKind = defineServerKind({
  name: "expenses",
  table: expenses,
  toRecord: omitStamp,
  firstFetchFilter: not(expenses.deleted),
  onDeparture: "keep",
  onAccountDeletion: "keep",
  listStatementLines,
  dataExport: {
    key: "expenses",
    getOwnFields: computeOwnTotals,
    filter: and(not(expenses.deleted), or(eq(expenses.createdBy, memberships.id), isMemberExpense)),
  },
});

export const paymentKind = defineServerKind({
  name: "payments",
  table: payments,
  toRecord: omitStamp,
  firstFetchFilter: not(payments.deleted),
  onDeparture: "keep",
  onAccountDeletion: "keep",
  dataExport: {
    key: "payments",
    getOwnFields: computeOwnTotals,
    filter: and(not(payments.deleted), or(eq(payments.createdBy, memberships.id), isMemberPayment)),
  },
});
