// What plan items, tasks and vehicles share.
import * as z from "zod";
import { type ApiError, createLimitError, createNotFoundError } from "./errors";
import { COUNT_LIMITS } from "./limits";
import { formatInteger } from "./text";

export const planRecordSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  deleted: z.boolean(),
});
export type PlanRecord = z.infer<typeof planRecordSchema>;

const PLAN_KINDS = {
  planItems: { noun: "plan item", maxCount: COUNT_LIMITS.planItemsPerTrip },
  tasks: { noun: "task", maxCount: COUNT_LIMITS.tasksPerTrip },
  vehicles: { noun: "vehicle", maxCount: COUNT_LIMITS.vehiclesPerTrip },
} as const;
export type PlanKindName = keyof typeof PLAN_KINDS;

export function createPlanRecordNotFoundError(kindName: PlanKindName): ApiError {
  return createNotFoundError(`That ${PLAN_KINDS[kindName].noun} is no longer on this trip.`);
}

export function assertBelowPlanLimit(kindName: PlanKindName, recordCount: number): void {
  const { noun, maxCount } = PLAN_KINDS[kindName];
  if (recordCount < maxCount) return;
  throw createLimitError(
    `A trip can have at most ${formatInteger(maxCount)} ${noun}s. Delete one to make room.`,
  );
}

/** Returns `memberIds` with `memberId` appended or removed. */
export function setMemberId(memberIds: string[], memberId: string, isIncluded: boolean): string[] {
  if (memberIds.includes(memberId) === isIncluded) return memberIds;
  return isIncluded ? [...memberIds, memberId] : memberIds.filter(id => id !== memberId);
}
