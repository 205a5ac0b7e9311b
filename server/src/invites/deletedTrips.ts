// A deleted trip's codes are kept, so that their holders learn why they no longer work.
import { DAY_MS } from "@trailmuster/contract/durations";
import { eq, lt } from "drizzle-orm";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { deleteInBatches } from "../database/deleteInBatches";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { deletedTripCodes, invites } from "./models";

/** How long after its expiry a group link, or a deleted trip's code, is still recognized. */
export const ENDED_INVITE_RETENTION_MS = 360 * DAY_MS;

/** Call it before deleting the trip. */
export async function archiveInviteCodes({ tx, tripId }: LockedTrip): Promise<void> {
  const tripCodes = tx
    .select({ code: invites.code, expiresAt: invites.expiresAt })
    .from(invites)
    .where(eq(invites.tripId, tripId));
  await tx.insert(deletedTripCodes).select(tripCodes).onConflictDoNothing();
}

export async function isDeletedTripCode(executor: Executor, code: string): Promise<boolean> {
  return (await executor.$count(deletedTripCodes, eq(deletedTripCodes.code, code))) > 0;
}

export function deleteOldTripCodes({ db, clock }: AppContext): Promise<void> {
  const cutoff = toInstant(clock.now() - ENDED_INVITE_RETENTION_MS);
  return deleteInBatches(db, deletedTripCodes, lt(deletedTripCodes.expiresAt, cutoff));
}
