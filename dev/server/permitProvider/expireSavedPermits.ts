import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import type { AppContext } from "@trailmuster/server/core/context";
import { toInstant } from "@trailmuster/server/database/columns";
import { permits } from "@trailmuster/server/permits/models";
import { findSourceEventTime, recordSourceEvent } from "@trailmuster/server/permits/repository";

/** Backdates all saved provider data, so that the next request refetches it. */
export async function expireSavedPermits({ db, clock }: AppContext): Promise<void> {
  const fetchedAt = toInstant(clock.now() - DAY_MS - HOUR_MS);
  await db.update(permits).set({ fetchedAt, contentFetchedAt: null, photosFetchedAt: null });
  for (const name of ["catalogueFetched", "feedFetched"] as const) {
    if (await findSourceEventTime(db, name)) await recordSourceEvent(db, name, fetchedAt);
  }
}
