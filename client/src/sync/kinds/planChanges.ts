// What the changes of plan items, tasks and vehicles share.
import {
  assertBelowPlanLimit,
  type PlanKindName,
  type PlanRecord,
} from "@trailmuster/contract/planRecords";
import type { ChangeContext } from "../changeDefinition";
import type { TripSnapshot } from "../trips/snapshot";

/** Returns the fields that every new record has, or undefined if `snapshot` already has `id`. */
export function prepareCreation(
  snapshot: TripSnapshot,
  kindName: PlanKindName,
  id: string,
  { actor }: ChangeContext,
): PlanRecord | undefined {
  const records: readonly PlanRecord[] = snapshot[kindName];
  if (records.some(record => record.id === id)) return undefined;
  assertBelowPlanLimit(kindName, records.length);
  // The server will make it the newest, whatever the device's clock says.
  const createdAtMs = [snapshot.trip, ...records].map(record => Date.parse(record.createdAt));
  const createdAt = new Date(Math.max(...createdAtMs) + 1).toISOString();
  return { id, tripId: snapshot.trip.id, createdBy: actor.memberId, createdAt, deleted: false };
}
