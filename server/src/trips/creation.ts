import { randomUUID } from "node:crypto";
import { createIdConflictError } from "@trailmuster/contract/errors";
import type { NewTrip, TripSummary } from "@trailmuster/contract/trips";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { registerRequest } from "../idempotency/service";
import { assertBelowTripLimit } from "../members/admission";
import { saveMembership } from "../members/repository";
import { announceAccountChange } from "../profiles/accountChannel";
import { lockAccount } from "../profiles/writeAccount";
import { buildAccessError } from "../tripCore/access";
import type { TripRow } from "../tripCore/models";
import { findTrip, isTripDeleted } from "../tripCore/repository";
import { runTripTransaction, type TripTransaction } from "../tripCore/tripTransaction";
import { toTrip } from "./models";
import { insertTrip } from "./repository";
import { loadTripSummary } from "./service";

/** Returns the answer to a repeated request, or undefined if `row.id` has never been used. */
async function findEarlierResult(
  { tx, lockTripAsMember }: TripTransaction,
  row: TripRow,
): Promise<TripSummary | undefined> {
  const existingRow = await findTrip(tx, row.id);
  if (existingRow) {
    if (existingRow.createdBy !== row.createdBy) throw createIdConflictError();
    const trip = await lockTripAsMember(row.id, row.createdBy);
    if (!trip) throw await buildAccessError(tx, row.id);
    return loadTripSummary(trip);
  }
  // A deleted trip keeps no content, so the answer echoes the request.
  const isDeleted = await isTripDeleted(tx, row.id);
  return isDeleted ? { ...toTrip(row), deleted: true, memberCount: 0, stamp: 0 } : undefined;
}

async function insertTripWithOrganizer(
  { tx, lockTrip }: TripTransaction,
  row: TripRow,
): Promise<TripSummary> {
  const isInserted = await insertTrip(tx, row);
  const trip = isInserted && (await lockTrip(row.id));
  if (!trip) throw createIdConflictError();
  await saveMembership(trip, row.createdBy, {
    role: "organizer",
    status: "joined",
    joinedAt: toInstant(row.createdStamp),
  });
  return loadTripSummary(trip);
}

export function createTrip(
  context: AppContext,
  caller: Caller,
  { id: requestedId = randomUUID(), ...fields }: NewTrip,
): Promise<TripSummary> {
  return runTripTransaction(context, caller.userId, async transaction => {
    const { tx } = transaction;
    await lockAccount(tx, caller.userId);
    const { recordIds } = await registerRequest(context, tx, caller, [requestedId]);
    const [id = requestedId] = recordIds;
    const stamp = context.clock.now();
    const row = {
      ...fields,
      id,
      chosenPermitId: null,
      planOffsetDays: 0,
      organizerId: caller.userId,
      createdBy: caller.userId,
      createdStamp: stamp,
      stamp,
      latestStamp: stamp,
    };
    const earlierResult = await findEarlierResult(transaction, row);
    if (earlierResult) return earlierResult;
    await assertBelowTripLimit(tx, caller.userId);
    await announceAccountChange(tx, [caller.userId], caller);
    return insertTripWithOrganizer(transaction, row);
  });
}
