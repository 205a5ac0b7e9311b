import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import { getTableName, inArray, lt } from "drizzle-orm";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Executor } from "../database/connection";
import type { AppContext } from "./context";
import { hashText } from "./hash";
import { extractSubjectHash, rateLimits } from "./models";

/** A fixed-window limit that is counted in PostgreSQL, so that it holds across processes. */
export interface RateLimit {
  /** Prefix of the stored keys. It must not contain a colon. */
  name: string;
  maxCount: number;
  windowMs: number;
  /** First sentence of the 429's message. The wait time is appended. */
  message: string;
}

const relativeTimeFormat = new Intl.RelativeTimeFormat("en");
const requestLimiters = new WeakMap<AppContext, RateLimiterMemory>();

/** The library rejects with a `RateLimiterRes` past the limit, and with an `Error` on a fault. */
function toRateLimitError(rejection: unknown, message: string): unknown {
  if (!(rejection instanceof RateLimiterRes)) return rejection;
  const waitMs = Math.max(rejection.msBeforeNext, SECOND_MS);
  const waitText =
    waitMs > HOUR_MS
      ? relativeTimeFormat.format(Math.ceil(waitMs / HOUR_MS), "hour")
      : relativeTimeFormat.format(Math.ceil(waitMs / MINUTE_MS), "minute");
  const waitSeconds = Math.ceil(waitMs / SECOND_MS);
  return new ApiError(429, "rate_limited", `${message} Try again ${waitText}.`, waitSeconds);
}

/** Applies RATE_LIMIT_PER_MINUTE. It is counted per process, to save a query on every request. */
export async function consumeUserRequest(context: AppContext, userId: string): Promise<void> {
  const limiter =
    requestLimiters.get(context) ??
    new RateLimiterMemory({ points: context.settings.RATE_LIMIT_PER_MINUTE, duration: 60 });
  requestLimiters.set(context, limiter);
  try {
    await limiter.consume(userId);
  } catch (rejection) {
    throw toRateLimitError(rejection, "Too many requests.");
  }
}

function createLimiter({ db }: AppContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}

/** Counts uses by `subject`, or throws 429. It takes a connection: call it outside transactions. */
export async function consumeLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
  useCount = 1,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashText(subject), useCount);
  } catch (rejection) {
    throw toRateLimitError(rejection, limit.message);
  }
}

export async function refundLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashText(subject));
}

/**
 * Runs `attempt`, and counts it against `limit` unless its result is truthy. The attempt is
 * counted first and refunded afterwards, so that concurrent guesses cannot exceed the limit.
 */
export async function limitFailures<Result>(
  context: AppContext,
  limit: RateLimit,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeLimit(context, limit, subject);
  const result = await attempt();
  if (result) await refundLimit(context, limit, subject);
  return result;
}

export async function deleteRateLimits(executor: Executor, subjects: string[]): Promise<void> {
  await executor
    .delete(rateLimits)
    .where(inArray(extractSubjectHash(rateLimits.key), subjects.map(hashText)));
}

export async function deleteExpiredRateLimits({ db, clock }: AppContext): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, clock.now()));
}
