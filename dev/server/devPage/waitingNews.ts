import { MINUTE_MS } from "@trailmuster/contract/durations";
import { NEWS_DELAYS } from "@trailmuster/contract/notices";
import type { AppContext } from "@trailmuster/server/core/context";
import { toInstant } from "@trailmuster/server/database/columns";
import { sendDueNews } from "@trailmuster/server/news/delivery";
import { newsCursors } from "@trailmuster/server/news/models";
import { notices } from "@trailmuster/server/notices/models";
import { announceAccountChange } from "@trailmuster/server/profiles/accountChannel";
import { newsChecks } from "@trailmuster/server/tripCore/models";
import { and, gt, isNotNull, not } from "drizzle-orm";

/** Sends what will be due at `futureMs`, and records it as sent now. */
async function sendNewsEarly(context: AppContext, futureMs: number): Promise<void> {
  const { db, clock } = context;
  await sendDueNews({ ...context, clock: { now: () => futureMs } });
  const now = toInstant(clock.now());
  await db.update(newsCursors).set({ catchUpAt: now }).where(gt(newsCursors.catchUpAt, now));
  const rows = await db
    .update(notices)
    .set({ createdAt: now })
    .where(gt(notices.createdAt, now))
    .returning({ userId: notices.userId });
  await announceAccountChange(
    db,
    rows.map(row => row.userId),
  );
}

/** Includes the catch-ups that wait for a day to pass. */
export async function sendWaitingNews(context: AppContext): Promise<void> {
  const { db, clock } = context;
  await db
    .update(notices)
    .set({ nextAttemptAt: toInstant(clock.now()) })
    .where(and(isNotNull(notices.nextAttemptAt), not(notices.isClaimed)));
  await db.update(newsCursors).set({ catchUpAt: null });
  await db.update(newsChecks).set({ dueAt: toInstant(clock.now() + NEWS_DELAYS.catchUpMs) });
  await sendNewsEarly(context, clock.now() + NEWS_DELAYS.catchUpMs + MINUTE_MS);
}

/** Once no news is waiting, a trip's next check is the time of its next reminder. */
export async function sendNextReminders(context: AppContext): Promise<void> {
  await sendWaitingNews(context);
  const checks = await context.db.select().from(newsChecks).orderBy(newsChecks.dueAt);
  for (const { dueAt } of checks) await sendNewsEarly(context, Date.parse(dueAt));
}
