import { type Alert, getAlertKey } from "@trailmuster/contract/alerts";
import { desc, eq, inArray, lt, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { profiles } from "../profiles/models";
import { watchItems } from "../watch/models";
import { type AlertRow, alerts, toAlert } from "./models";

const MAX_LISTED_ALERTS = 200;

const findAlertsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(alerts)
    .where(eq(alerts.userId, sql.placeholder("userId")))
    .orderBy(desc(alerts.createdAt), alerts.id)
    .limit(MAX_LISTED_ALERTS)
    .prepare("find_alerts"),
);

/** Returns the user's newest alerts, newest first. */
export async function findAlerts(executor: Executor, userId: string): Promise<Alert[]> {
  const rows = await findAlertsQuery(executor).execute({ userId });
  return rows.map(toAlert);
}

export type Recipient = Pick<AlertRow, "userId" | "tripId">;

/**
 * Queues `alert` for each of `recipients` that does not have it, and sets `lastNotifiedWindow` in the
 * same statement. The row lock skips an account that is being deleted instead of failing the batch.
 */
export async function insertAlerts(
  executor: Executor,
  alert: Omit<Alert, "id" | "tripId">,
  recipients: readonly Recipient[],
): Promise<void> {
  const { permitId, kind, windowId, opensAt, expiresAt, title, body, createdAt } = alert;
  const userIds = sql.param(recipients.map(recipient => recipient.userId));
  const tripIds = sql.param(recipients.map(recipient => recipient.tripId));
  await executor.execute(sql`
    with inserted as (
      insert into ${alerts}
        (user_id, trip_id, permit_id, kind, key, window_id, opens_at, expires_at, title, body,
          created_at, next_attempt_at)
      select id, recipient.trip_id, ${permitId}, ${kind}, ${getAlertKey(alert)}, ${windowId}, ${opensAt},
        ${expiresAt}, ${title}, ${body}, ${createdAt}, ${createdAt}
      from unnest(${userIds}::uuid[], ${tripIds}::uuid[]) as recipient (user_id, trip_id)
      join ${profiles} on id = recipient.user_id
      for key share of ${profiles}
      on conflict do nothing
      returning user_id, kind
    )
    update ${watchItems}
    set last_notified_window = ${opensAt}
    where permit_id = ${permitId}
      and user_id = any(array(select user_id from inserted where kind = 'opens'))
  `);
}

export async function deleteAlertsExpiredBefore(executor: Executor, cutoff: string): Promise<void> {
  await executor.delete(alerts).where(lt(alerts.expiresAt, cutoff));
}

/** Turns e-mail alerts off for the recipient of `alertId`. Returns their id, if the alert exists. */
export async function disableEmailAlerts(
  executor: Executor,
  alertId: string,
): Promise<string | undefined> {
  const recipientIds = executor
    .select({ userId: alerts.userId })
    .from(alerts)
    .where(eq(alerts.id, alertId));
  const [row] = await executor
    .update(profiles)
    // `emailTripNews` would otherwise follow, and the link is only about lotteries.
    .set({
      emailAlerts: false,
      emailTripNews: sql`coalesce(${profiles.emailTripNews}, ${profiles.emailAlerts})`,
    })
    .where(inArray(profiles.id, recipientIds))
    .returning({ id: profiles.id });
  return row?.id;
}
