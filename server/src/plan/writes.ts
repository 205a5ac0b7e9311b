// The steps that the writes of plan items, tasks and vehicles share.
import type { ActivityAction } from "@trailmuster/contract/activity";
import { createIdConflictError } from "@trailmuster/contract/errors";
import type { RecordOf } from "@trailmuster/contract/kinds";
import { createMemberNotFoundError } from "@trailmuster/contract/memberRules";
import { canActFor } from "@trailmuster/contract/members";
import {
  assertBelowPlanLimit,
  createPlanRecordNotFoundError,
  type PlanKindName,
  type PlanRecord,
} from "@trailmuster/contract/planRecords";
import { appendActivity } from "../activity/repository";
import { toInstant } from "../database/columns";
import { requireMember } from "../members/service";
import type { TripWrite } from "../tripCore/tripTransaction";
import { countPlanRecords, findPlanRecord } from "./repository";

/** Returns the fields that every new record has, or undefined if the actor already created `id`. */
export async function prepareCreation(
  write: TripWrite,
  kindName: PlanKindName,
  id: string,
): Promise<PlanRecord | undefined> {
  const createdBy = write.actor.memberId;
  const existing = await findPlanRecord(write, kindName, id);
  if (existing?.createdBy === createdBy) return undefined;
  if (existing) throw createIdConflictError();
  assertBelowPlanLimit(kindName, await countPlanRecords(write, kindName));
  // The stamp keeps records that are created within one millisecond in order.
  const createdAt = toInstant(Math.max(write.nowMs, write.getLatestStamp() + 1));
  return { id, tripId: write.tripId, createdBy, createdAt, deleted: false };
}

/** Returns undefined if the record is deleted, and throws 404 if it never existed. */
export async function findUndeletedRecord<Name extends PlanKindName>(
  write: TripWrite,
  kindName: Name,
  id: string,
): Promise<RecordOf<Name> | undefined> {
  const record = await findPlanRecord(write, kindName, id);
  if (!record) throw createPlanRecordNotFoundError(kindName);
  return record.deleted ? undefined : record;
}

export async function requirePlanRecord<Name extends PlanKindName>(
  write: TripWrite,
  kindName: Name,
  id: string,
): Promise<RecordOf<Name>> {
  const record = await findUndeletedRecord(write, kindName, id);
  if (!record) throw createPlanRecordNotFoundError(kindName);
  return record;
}

export async function assertJoined(write: TripWrite, memberId: string): Promise<void> {
  if (canActFor(write.actor, memberId)) return;
  const { status } = await requireMember(write, memberId);
  if (status !== "joined") throw createMemberNotFoundError();
}

/** Appends `action` to the activity, unless it affects nobody but the actor. */
export async function notifyMembers(
  write: TripWrite,
  action: Extract<ActivityAction, { memberIds: string[] }>,
): Promise<void> {
  const actorId = write.actor.memberId;
  if (action.memberIds.every(id => id === actorId)) return;
  await appendActivity(write, actorId, { ...action, memberIds: [...new Set(action.memberIds)] });
}
