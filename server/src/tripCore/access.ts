import {
  type ApiError,
  createForbiddenError,
  createTripAccessError,
} from "@trailmuster/contract/errors";
import type { Actor } from "@trailmuster/contract/members";
import type { Executor } from "../database/connection";
import type { TripRow } from "./models";
import { findTrip, findTripAccess, isTripDeleted, type TripAccess } from "./repository";

export async function buildAccessError(executor: Executor, tripId: string): Promise<ApiError> {
  return createTripAccessError(
    (await isTripDeleted(executor, tripId)) ? "trip_deleted" : "not_a_member",
  );
}

/** Guards a read: throws 404 unless `userId` has joined the trip. */
export async function requireTripAccess(
  executor: Executor,
  tripId: string,
  userId: string,
): Promise<TripAccess> {
  const access = await findTripAccess(executor, tripId, userId);
  if (!access) throw await buildAccessError(executor, tripId);
  return access;
}

export function assertOrganizer(actor: Actor, errorMessage: string): void {
  if (actor.role !== "organizer") throw createForbiddenError(errorMessage);
}

export async function requireTrip(executor: Executor, tripId: string): Promise<TripRow> {
  const row = await findTrip(executor, tripId);
  if (!row) throw createTripAccessError("trip_deleted");
  return row;
}
