import type { AcceptDeadline } from "@trailmuster/contract/alertEvents";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import { and, eq, gte, or } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { lotteryWindows } from "../permits/models";
import { entries } from "../tripPermits/entries/models";

/**
 * Returns every window that closes or has its results after `since`. `Permit.windows` is not
 * enough: it is capped, so daily windows displace a seasonal one whose results are pending.
 */
export function findRecentWindows(executor: Executor, since: string): Promise<LotteryWindow[]> {
  return executor
    .select()
    .from(lotteryWindows)
    .where(
      and(
        eq(lotteryWindows.listed, true),
        or(gte(lotteryWindows.closesAt, since), gte(lotteryWindows.resultsAt, since)),
      ),
    );
}

/** Returns the distinct deadlines, from the date of `since`, of wins that are not yet accepted. */
export function findAcceptDeadlines(
  executor: Executor,
  since: string,
): Promise<(AcceptDeadline & { permitId: string })[]> {
  const { permitId, windowOpensAt, acceptBy } = entries;
  return executor
    .selectDistinct({ permitId, windowOpensAt, acceptBy })
    .from(entries)
    .where(and(eq(entries.status, "won"), eq(entries.deleted, false), gte(acceptBy, since)));
}
