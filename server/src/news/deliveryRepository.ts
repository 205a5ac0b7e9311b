import { eq, getTableColumns, inArray, lte, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { ClaimOptions } from "../delivery/queue";
import { isLowPriority, type NoticeRow, notices } from "../notices/models";
import { type ProfileRow, profiles } from "../profiles/models";

const { email, emailAlerts, emailTripNews, unsubscribeToken, pushInstallationId, suspendedAt } =
  profiles;
const profileColumns = {
  email,
  emailAlerts,
  emailTripNews,
  unsubscribeToken,
  pushInstallationId,
  suspendedAt,
};

export type NoticeDelivery = NoticeRow & Pick<ProfileRow, keyof typeof profileColumns>;

export function claimNotices(
  executor: Executor,
  { dueBy, leaseEndsAt, limit }: ClaimOptions,
): Promise<NoticeDelivery[]> {
  const { id, userId, nextAttemptAt, attemptCount } = notices;
  const dueIds = executor
    .select({ id })
    .from(notices)
    .where(lte(nextAttemptAt, dueBy))
    .orderBy(isLowPriority, nextAttemptAt)
    .limit(limit)
    .for("update", { skipLocked: true });
  // array() evaluates the locking subquery once.
  return executor
    .update(notices)
    .set({ nextAttemptAt: leaseEndsAt, attemptCount: sql`${attemptCount} + 1`, isClaimed: true })
    .from(profiles)
    .where(sql`${id} = any(array${dueIds}) and ${profiles.id} = ${userId}`)
    .returning({ ...getTableColumns(notices), ...profileColumns });
}

export async function rescheduleNotice(
  executor: Executor,
  noticeId: string,
  nextAttemptAt: string,
): Promise<void> {
  await executor
    .update(notices)
    .set({ nextAttemptAt, isClaimed: false })
    .where(eq(notices.id, noticeId));
}

export async function completeNotices(executor: Executor, noticeIds: string[]): Promise<void> {
  await executor.update(notices).set({ nextAttemptAt: null }).where(inArray(notices.id, noticeIds));
}
