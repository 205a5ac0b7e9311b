import { getInviteStatus } from "@trailmuster/contract/invites";
import { getGoingMembers, type Member } from "@trailmuster/contract/members";
import type { Permit } from "@trailmuster/contract/permits";
import { countPlanMoveDays } from "@trailmuster/contract/planItemRules";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import {
  TRIP_TEXT_LABELS,
  type TripPatch,
  type TripSummary,
  tripFieldsSchema,
} from "@trailmuster/contract/trips";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { parseInput } from "../core/errors";
import { assertCurrencyCanChange } from "../costs/service";
import type { Executor } from "../database/connection";
import { findInvitesByIds } from "../invites/repository";
import { countGoingMembers, findCurrentMembers } from "../members/repository";
import { findPermits } from "../permits/repository";
import { movePlanItems } from "../plan/itemService";
import { deleteLinksIfExpired } from "../safety/links/service";
import { reviewSafety } from "../safety/service";
import { recordTextEdit } from "../textEdits/service";
import { assertOrganizer, requireTrip, requireTripAccess } from "../tripCore/access";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../tripCore/writeTrip";
import { findPermitLinks } from "../tripPermits/repository";
import { requirePermitLink } from "../tripPermits/service";
import { listEditActions } from "./editActions";
import { toTripSummary } from "./models";
import { findJoinedTrips, updateTrip } from "./repository";

interface TripDetail extends TripSummary {
  members: Member[];
  permits: (Permit & Pick<TripPermit, "permitId" | "addedBy">)[];
}

export async function loadTripSummary({
  tx,
  tripId,
  getLatestStamp,
}: LockedTrip): Promise<TripSummary> {
  const row = await requireTrip(tx, tripId);
  const memberCount = await countGoingMembers(tx, tripId);
  // The row's own `latestStamp` is written at the commit.
  return toTripSummary({ ...row, latestStamp: getLatestStamp() }, memberCount);
}

export async function listTrips({ db }: AppContext, caller: Caller): Promise<TripSummary[]> {
  const rows = await findJoinedTrips(db, caller.userId);
  return rows.map(row =>
    Object.assign(toTripSummary(row, row.memberCount), { readMark: row.readMark ?? undefined }),
  );
}

/** Someone who only opened an invite is listed while it is active. */
async function findListedMembers(
  executor: Executor,
  tripId: string,
  nowMs: number,
): Promise<Member[]> {
  const members = await findCurrentMembers(executor, tripId);
  const inviteIds = members.flatMap(
    ({ status, inviteId }) => (status === "invited" && inviteId) || [],
  );
  const invites = inviteIds.length > 0 ? await findInvitesByIds(executor, tripId, inviteIds) : [];
  const activeInvites = invites.filter(invite => getInviteStatus(invite, nowMs) === "active");
  return members.filter(
    ({ status, inviteId }) =>
      status !== "invited" || activeInvites.some(({ id }) => id === inviteId),
  );
}

export async function getTripDetail(
  { db, clock }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<TripDetail> {
  await requireTripAccess(db, tripId, caller.userId);
  const [row, members, links] = await Promise.all([
    requireTrip(db, tripId),
    findListedMembers(db, tripId, clock.now()),
    findPermitLinks(db, tripId),
  ]);
  const permitIds = links.map(link => link.permitId);
  const permits = await findPermits(db, permitIds);
  return {
    ...toTripSummary(row, getGoingMembers(members).length),
    members,
    permits: links.flatMap(({ permitId, addedBy }) => {
      const permit = permits.find(({ id }) => id === permitId);
      return permit ? { ...permit, permitId, addedBy } : [];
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
      const fields = parseInput(tripFieldsSchema, { ...row, ...patch });
      const { chosenPermitId, currency } = patch;
      if (chosenPermitId && chosenPermitId !== row.chosenPermitId) {
        const permit = await requirePermitLink(write, chosenPermitId);
        await appendActivity(write, write.actor.memberId, { type: "permit.chosen", ...permit });
      }
      if (currency && currency !== row.currency) await assertCurrencyCanChange(write);
      const planMoveDays = countPlanMoveDays(row, patch);
      const planOffsetDays = row.planOffsetDays + planMoveDays;
      await updateTrip(write, { ...fields, chosenPermitId, currency, planOffsetDays });
      if (planMoveDays !== 0) await movePlanItems(write, planMoveDays);
      await recordTextEdit(write, {
        labels: TRIP_TEXT_LABELS,
        stored: row,
        patch,
        recordName: fields.name,
      });
      for (const action of listEditActions(row, fields)) {
        await appendActivity(write, write.actor.memberId, action);
      }
      if (fields.endDate !== row.endDate) {
        await deleteLinksIfExpired(write, row);
        await reviewSafety(write, fields.endDate);
      }
      return loadTripSummary(write);
    },
    replay: loadTripSummary,
  });
}
