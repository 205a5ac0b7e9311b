import { once } from "node:events";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { hasSourceStatus, PermitSourceError } from "../gateways/permitSource";
import { findSourceEventTime, recordSourceEvent } from "./repository";

// The provider's block lasts about six minutes, and each request during it restarts the period.
const BACKOFF_MS = 10 * MINUTE_MS;

/** Provider data of which the database holds a copy. */
export interface CachedResource {
  key: string;
  maxAgeMs: number;
  findFetchedAt(): Promise<string | null>;
  /** Fetches the data and saves it. */
  refetch(signal: AbortSignal): Promise<void>;
}

export function isWithin(instant: string | null, durationMs: number, nowMs: number): boolean {
  return instant !== null && nowMs - Date.parse(instant) < durationMs;
}

async function refetchWithBackoff(
  { db, clock }: AppContext,
  resource: CachedResource,
  signal: AbortSignal,
): Promise<void> {
  if (isWithin(await findSourceEventTime(db, "rateLimited"), BACKOFF_MS, clock.now())) {
    throw new PermitSourceError(`${resource.key} not requested: backing off after 403 or 429`, 429);
  }
  try {
    await resource.refetch(signal);
  } catch (error) {
    if (hasSourceStatus(error, 403, 429)) {
      await recordSourceEvent(db, "rateLimited", toInstant(clock.now()));
    }
    throw error;
  }
}

/** Concurrent calls with the same `key` share one run of `work`. */
function runSingleFlight(
  { pendingRefetches }: AppContext,
  key: string,
  work: () => Promise<void>,
): Promise<void> {
  const pending = pendingRefetches.get(key) ?? work().finally(() => pendingRefetches.delete(key));
  pendingRefetches.set(key, pending);
  return pending;
}

/** Makes one attempt, whatever the saved copy's age. */
export function refetchResource(
  context: AppContext,
  resource: CachedResource,
  signal: AbortSignal,
): Promise<void> {
  return runSingleFlight(context, resource.key, () =>
    refetchWithBackoff(context, resource, signal),
  );
}

async function rejectOnAbort({ key }: CachedResource, signal: AbortSignal): Promise<never> {
  await once(signal, "abort");
  throw new PermitSourceError(`${key} was not fetched before the caller's deadline`);
}

/** Refetches an expired or missing copy. Returns false if the provider failed to supply one. */
export async function refetchExpiredResource(
  context: AppContext,
  resource: CachedResource,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    // The age check is shared too: one that straddled a refetch's commit would start another.
    const refetch = runSingleFlight(context, `${resource.key}:ifExpired`, async () => {
      if (isWithin(await resource.findFetchedAt(), resource.maxAgeMs, context.clock.now())) return;
      await refetchResource(context, resource, signal);
    });
    // The shared refetch can be the job's, whose timeout is longer than this caller's.
    await Promise.race([refetch, rejectOnAbort(resource, signal)]);
    return true;
  } catch (error) {
    if (!(error instanceof PermitSourceError)) throw error;
    context.logger.warn({ err: error }, "permit provider request failed");
    return false;
  }
}

export function createUnavailableError(): ApiError {
  return new ApiError(503, "permits_unavailable", "Couldn't reach permit data.");
}
