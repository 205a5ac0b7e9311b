import {
  type CheckOut,
  SAFETY_TEXT_LABELS,
  type Safety,
  type SafetyFields,
} from "@trailmuster/contract/safety";
import {
  applyCheckOut,
  applySafetyFields,
  areTimesOutdated,
  buildBlankSafety,
  NO_CHECK_OUT,
  type SafetyContext,
} from "@trailmuster/contract/safetyRules";
import { getClockTime } from "@trailmuster/contract/zonedTime";
import { appendActivity } from "../activity/repository";
import { toInstant } from "../database/columns";
import { recordTextEdit } from "../textEdits/service";
import { requireTrip } from "../tripCore/access";
import type { TripWrite } from "../tripCore/tripTransaction";
import { findSafety, upsertSafety } from "./repository";

async function loadSafetyContext({ tx, tripId, actor, nowMs }: TripWrite): Promise<SafetyContext> {
  return { trip: await requireTrip(tx, tripId), memberId: actor.memberId, now: toInstant(nowMs) };
}

function listDistinctIds(...memberIds: (string | null | undefined)[]): string[] {
  return [...new Set(memberIds)].filter(id => typeof id === "string");
}

async function recordSupersededCheckOut(write: TripWrite, previous: Safety): Promise<void> {
  const { memberId } = write.actor;
  const affectedIds = listDistinctIds(memberId, previous.checkedOutBy);
  await appendActivity(write, memberId, { type: "safety.checkOutSuperseded", affectedIds });
}

async function recordSafetyEdit(write: TripWrite, previous: Safety, next: Safety): Promise<void> {
  const { memberId } = write.actor;
  const { dueOutAt, callForHelpAt, timeZone } = next;
  if (dueOutAt !== previous.dueOutAt || callForHelpAt !== previous.callForHelpAt) {
    const affectedIds = listDistinctIds(previous.lastTimesEdit?.memberId);
    const times = { dueOutAt, callForHelpAt, timeZone };
    await appendActivity(write, memberId, { type: "safety.timesSet", ...times, affectedIds });
  }
  if (previous.whoToCall !== "" && next.whoToCall !== previous.whoToCall) {
    await appendActivity(write, memberId, { type: "safety.whoToCallChanged" });
  }
  if (previous.checkedOutAt && !next.checkedOutAt) await recordSupersededCheckOut(write, previous);
}

export async function saveSafety(write: TripWrite, fields: SafetyFields): Promise<void> {
  const { tx, tripId } = write;
  const blank = { ...buildBlankSafety(tripId), createdBy: write.actor.memberId };
  const previous = (await findSafety(tx, tripId)) ?? blank;
  const next = applySafetyFields(previous, fields, await loadSafetyContext(write));
  await upsertSafety(write, next);
  await recordSafetyEdit(write, previous, next);
  await recordTextEdit(write, {
    labels: SAFETY_TEXT_LABELS,
    stored: { ...previous, id: tripId },
    patch: fields,
    recordName: "the trip sheet",
  });
}

export async function saveCheckOut(write: TripWrite, checkOut: CheckOut): Promise<void> {
  const { tx, tripId } = write;
  const previous = (await findSafety(tx, tripId)) ?? buildBlankSafety(tripId, checkOut.timeZone);
  const next = applyCheckOut(previous, checkOut, await loadSafetyContext(write));
  if (next === previous) return;
  await upsertSafety(write, next);
  await appendActivity(write, write.actor.memberId, { type: "safety.checkedOut" });
}

export async function withdrawCheckOut(write: TripWrite): Promise<void> {
  const { tx, tripId } = write;
  const safety = await findSafety(tx, tripId);
  if (!safety?.checkedOutBy) return;
  await upsertSafety(write, { ...safety, ...NO_CHECK_OUT });
  await appendActivity(write, write.actor.memberId, {
    type: "safety.checkOutWithdrawn",
    affectedIds: [safety.checkedOutBy],
  });
}

/**
 * Call it when the trip's `endDate` changes. It ends a check-out made before the new last day.
 * The times never move by themselves, because someone at home may hold a copy.
 */
export async function reviewSafety(write: TripWrite, endDate: string): Promise<void> {
  const previous = await findSafety(write.tx, write.tripId);
  if (!previous) return;
  const next = { ...previous, ...NO_CHECK_OUT };
  if (previous.checkedOutAt) {
    if (getClockTime(Date.parse(previous.checkedOutAt), previous.timeZone).date >= endDate) return;
    await upsertSafety(write, next);
    await recordSupersededCheckOut(write, previous);
  }
  if (!areTimesOutdated({ endDate }, next)) return;
  const { memberId } = write.actor;
  const affectedIds = listDistinctIds(memberId, previous.lastTimesEdit?.memberId);
  await appendActivity(write, memberId, { type: "safety.timesOutdated", affectedIds });
}
