import { type Cost, type Expense, isExpense, type Payment } from "@trailmuster/contract/costs";
import { and, eq, not, type SQL } from "drizzle-orm";
import { omitStamp } from "../database/columns";
import type { Executor } from "../database/connection";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type CostTable, expenses, payments } from "./models";

function matchRecord(table: CostTable, tripId: string, id: string): SQL | undefined {
  return and(eq(table.tripId, tripId), eq(table.id, id));
}

function matchLiveRecords(table: CostTable, tripId: string): SQL | undefined {
  return and(eq(table.tripId, tripId), not(table.deleted));
}

/** Also finds a tombstone. */
export async function findExpense(trip: LockedTrip, id: string): Promise<Expense | undefined> {
  const [row] = await trip.tx
    .select()
    .from(expenses)
    .where(matchRecord(expenses, trip.tripId, id));
  return row && omitStamp(row);
}

/** Also finds a tombstone. */
export async function findPayment(trip: LockedTrip, id: string): Promise<Payment | undefined> {
  const [row] = await trip.tx
    .select()
    .from(payments)
    .where(matchRecord(payments, trip.tripId, id));
  return row && omitStamp(row);
}

export async function findPaymentsByAmount(trip: LockedTrip, amount: number): Promise<Payment[]> {
  const rows = await trip.tx
    .select()
    .from(payments)
    .where(and(matchLiveRecords(payments, trip.tripId), eq(payments.amount, amount)));
  return rows.map(omitStamp);
}

export async function findCosts(executor: Executor, tripId: string): Promise<Cost[]> {
  const expenseRows = await executor
    .select()
    .from(expenses)
    .where(matchLiveRecords(expenses, tripId));
  const paymentRows = await executor
    .select()
    .from(payments)
    .where(matchLiveRecords(payments, tripId));
  return [...expenseRows.map(omitStamp), ...paymentRows.map(omitStamp)];
}

export async function countCosts({ tx, tripId }: LockedTrip, table: CostTable): Promise<number> {
  return tx.$count(table, matchLiveRecords(table, tripId));
}

export async function saveCost({ tx }: LockedTrip, cost: Cost, stamp: number): Promise<void> {
  const table = isExpense(cost) ? expenses : payments;
  const row = { ...cost, stamp };
  await tx
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: [table.tripId, table.id], set: row });
}
