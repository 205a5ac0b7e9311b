import { eq, inArray, lte, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { ClaimOptions } from "../delivery/queue";
import { profiles } from "../profiles/models";
import { type AlertRow, alerts } from "./models";

export type Delivery = Pick<
  AlertRow,
  "id" | "userId" | "permitId" | "tripId" | "kind" | "expiresAt" | "title" | "body" | "attemptCount"
> &
  Pick<
    typeof profiles.$inferSelect,
    "email" | "emailAlerts" | "pushInstallationId" | "suspendedAt"
  >;

export function claimDeliveries(
  executor: Executor,
  { dueBy, leaseEndsAt, limit }: ClaimOptions,
): Promise<Delivery[]> {
  const dueIds = executor
    .select({ id: alerts.id })
    .from(alerts)
    .where(lte(alerts.nextAttemptAt, dueBy))
    .orderBy(alerts.nextAttemptAt)
    .limit(limit)
    .for("update", { skipLocked: true });
  const { id, userId, permitId, tripId, kind, expiresAt, title, body, attemptCount } = alerts;
  const alertColumns = { id, userId, permitId, tripId, kind, expiresAt, title, body, attemptCount };
  const { email, emailAlerts, pushInstallationId, suspendedAt } = profiles;
  // array() evaluates the locking subquery once. Under `in`, the planner may repeat it per row.
  return executor
    .update(alerts)
    .set({ nextAttemptAt: leaseEndsAt, attemptCount: sql`${attemptCount} + 1` })
    .from(profiles)
    .where(sql`${id} = any(array${dueIds}) and ${profiles.id} = ${userId}`)
    .returning({ ...alertColumns, email, emailAlerts, pushInstallationId, suspendedAt });
}

export async function rescheduleDelivery(
  executor: Executor,
  alertId: string,
  nextAttemptAt: string,
): Promise<void> {
  await executor.update(alerts).set({ nextAttemptAt }).where(eq(alerts.id, alertId));
}

export async function completeDeliveries(executor: Executor, alertIds: string[]): Promise<void> {
  await executor.update(alerts).set({ nextAttemptAt: null }).where(inArray(alerts.id, alertIds));
}
