import { createInvalidInputError, createTripAccessError } from "@trailmuster/contract/errors";
import { getInviteStatus } from "@trailmuster/contract/invites";
import type { Member } from "@trailmuster/contract/members";
import type { Permit } from "@trailmuster/contract/permits";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { type TripPatch, type TripSummary, tripFieldsSchema } from "@trailmuster/contract/trips";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { assertOrganizer, buildAccessError } from "../live/access";
import type { LockedTrip } from "../live/tripTransaction";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../live/writeTrip";
import { toMember } from "../members/models";
import { countMembers } from "../members/repository";
import { findPermits } from "../permits/repository";
import { type TripRow, toTripSummary } from "./models";
import {
  findJoinedTrips,
  findTrip,
  findTripDetail,
  replaceTripWithTombstone,
  updateTrip,
} from "./repository";

interface TripDetail extends TripSummary {
  members: Member[];
  permits: (Permit & Pick<TripPermit, "permitId" | "addedBy">)[];
}

async function requireTrip(executor: Executor, tripId: string): Promise<TripRow> {
  const row = await findTrip(executor, tripId);
  if (!row) throw createTripAccessError("trip_deleted");
  return row;
}

export async function loadTripSummary({
  tx,
  tripId,
  getLatestStamp,
}: LockedTrip): Promise<TripSummary> {
  const row = await requireTrip(tx, tripId);
  const memberCount = await countMembers(tx, tripId, "joined");
  // The row's own `latestStamp` is written at the commit.
  return toTripSummary({ ...row, latestStamp: getLatestStamp() }, memberCount);
}

export async function listTrips({ db }: AppContext, caller: Caller): Promise<TripSummary[]> {
  const rows = await findJoinedTrips(db, caller.userId);
  return rows.map(row => toTripSummary(row, row.memberCount));
}

export async function getTripDetail(
  { db, clock }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<TripDetail> {
  const row = await findTripDetail(db, tripId);
  const joinedMembers = row?.memberships.filter(({ status }) => status === "joined") ?? [];
  if (!row || !joinedMembers.some(({ userId }) => userId === caller.userId)) {
    throw await buildAccessError(db, tripId);
  }
  const listedMembers = row.memberships.filter(
    ({ status, invite }) =>
      status !== "invited" || (invite && getInviteStatus(invite, clock.now()) === "active"),
  );
  const permitIds = row.tripPermits.map(link => link.permitId);
  const permits = permitIds.length > 0 ? await findPermits(db, permitIds) : [];
  return {
    ...toTripSummary(row, joinedMembers.length),
    members: listedMembers.map(toMember),
    permits: row.tripPermits.flatMap(link => {
      const permit = permits.find(({ id }) => id === link.permitId);
      return permit ? { ...permit, ...link } : [];
    }),
  };
}

export function editTrip(
  context: AppContext,
  caller: Caller,
  tripId: string,
  patch: TripPatch,
): Promise<Stamped<TripSummary>> {
  return writeTrip(context, caller, tripId, {
    async apply(write) {
      assertOrganizer(write.actor, "Only the organizer can edit this trip.");
      const row = await requireTrip(write.tx, tripId);
      const merged = tripFieldsSchema.safeParse({ ...row, ...patch });
      if (!merged.success) {
        throw createInvalidInputError(merged.error.issues.map(issue => issue.message).join(" "));
      }
      await updateTrip(write, merged.data);
      return loadTripSummary(write);
    },
    replay: loadTripSummary,
  });
}

export function deleteTrip(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    assertOrganizer(write.actor, "Only the organizer can delete this trip.");
    await replaceTripWithTombstone(write);
  });
}
