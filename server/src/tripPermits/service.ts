import {
  createForbiddenError,
  createLimitError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { findPermitRow } from "../permits/repository";
import { requirePermit } from "../permits/service";
import { requireTripAccess } from "../tripCore/access";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { type Stamped, writeTripWithoutResult } from "../tripCore/writeTrip";
import { findEntries, markEntriesDeleted } from "./entries/repository";
import { clearChosenPermit, countPermitLinks, findPermitLink, savePermitLink } from "./repository";

export async function requirePermitLink(
  { tx, tripId }: LockedTrip,
  permitId: string,
): Promise<Pick<TripPermit, "permitId" | "permitName">> {
  const permit =
    (await findPermitLink(tx, tripId, permitId)) && (await findPermitRow(tx, permitId));
  if (!permit) throw createNotFoundError("That permit isn't linked to this trip.");
  return { permitId, permitName: permit.name };
}

export async function linkPermit(
  context: AppContext,
  caller: Caller,
  tripId: string,
  permitId: string,
): Promise<Stamped<undefined>> {
  // requirePermit may call the provider: never for a non-member, and never under the trip's lock.
  await requireTripAccess(context.db, tripId, caller.userId);
  await requirePermit(context, permitId);
  return writeTripWithoutResult(context, caller, tripId, async write => {
    if (await findPermitLink(write.tx, tripId, permitId)) return;
    if ((await countPermitLinks(write.tx, tripId)) >= COUNT_LIMITS.permitsPerTrip) {
      throw createLimitError(
        `A trip can have at most ${COUNT_LIMITS.permitsPerTrip} permits. Unlink one first.`,
      );
    }
    await savePermitLink(write, permitId, { addedBy: write.actor.memberId, deleted: false });
  });
}

/** Also deletes the permit's lottery entries, which stops their reminders. */
export async function unlinkPermit(write: TripWrite, permitId: string): Promise<void> {
  const link = await findPermitLink(write.tx, write.tripId, permitId);
  if (!link) return;
  if (!isOwnerOrOrganizer(write.actor, link.addedBy)) {
    throw createForbiddenError(
      "Only the organizer or the person who linked this permit can unlink it.",
    );
  }
  await clearChosenPermit(write, permitId);
  const applicantIds = (await findEntries(write.tx, write.tripId, { permitId })).map(
    entry => entry.memberId,
  );
  if (applicantIds.length > 0) {
    const permit = await requirePermitLink(write, permitId);
    await appendActivity(write, write.actor.memberId, {
      type: "permit.unlinked",
      ...permit,
      applicantIds,
    });
    await markEntriesDeleted(write, { permitId });
  }
  await savePermitLink(write, permitId, { addedBy: link.addedBy, deleted: true });
}
