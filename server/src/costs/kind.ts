import { and, eq, not, or, sql } from "drizzle-orm";
import { omitStamp } from "../database/columns";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { expenses, payments } from "./models";
import { listStatementLines } from "./statements";

const isSharedByMember = sql`${expenses.split} -> 'parts'
  @> jsonb_build_array(jsonb_build_object('memberId', ${memberships.id}))`;

// A former member still sees changes to these costs, because their balance depends on them.
const isMemberExpense = or(eq(expenses.paidBy, memberships.id), isSharedByMember);
const isMemberPayment = or(eq(payments.fromId, memberships.id), eq(payments.toId, memberships.id));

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
    includesLaterChanges: isMemberExpense,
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
    includesLaterChanges: isMemberPayment,
    filter: and(not(payments.deleted), or(eq(payments.createdBy, memberships.id), isMemberPayment)),
  },
});
