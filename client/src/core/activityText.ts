import { type Activity, describeAction } from "@trailmuster/contract/activity";
import type { Member } from "@trailmuster/contract/members";
import { createNameGetter, listOwnIds } from "./members";

interface Reader {
  members: readonly Member[];
  memberId: string;
  nowMs: number;
}

/** Returns the row's sentence as `memberId` reads it, or "" for a later release's action. */
export function describeActivity(
  { actorId, action }: Activity,
  { members, memberId, nowMs }: Reader,
  maxLength?: number,
): string {
  if (!action) return "";
  const getName = createNameGetter(members, memberId);
  const actorName = actorId === memberId ? "You" : getName(actorId);
  const ownIds = listOwnIds(members, memberId);
  return describeAction(action, { actorName, getName, nowMs }, { ownIds, maxLength });
}
