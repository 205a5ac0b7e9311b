// The activity that is told within two minutes, reduced to its net effect.
import { isDeepStrictEqual } from "node:util";
import type { ActivityAction } from "@trailmuster/contract/activity";
import type { ActivityRow } from "../activity/models";

export const IMPORTANT_ACTION_TYPES: ActivityAction["type"][] = [
  "trip.rescheduled",
  "trip.relocated",
  "organizer.changed",
  "lottery.won",
  "lottery.winWithdrawn",
];

export function isImportantActivity({ action }: ActivityRow): boolean {
  return IMPORTANT_ACTION_TYPES.includes(action.type);
}

/** A row supersedes the earlier rows of its topic. */
function getTopic({ action, actorId }: ActivityRow): string {
  return "permitId" in action ? `${actorId}/${action.permitId}` : action.type;
}

/** Returns the action that leads from before `first` to after `last`, if `memberId` needs it. */
function mergeActions(
  first: ActivityAction,
  last: ActivityAction,
  memberId: string,
): ActivityAction | undefined {
  if ("before" in first && "after" in last) {
    if (isDeepStrictEqual(first.before, last.after)) return undefined;
    return { ...last, before: first.before } as ActivityAction;
  }
  if (last.type === "organizer.changed") return last.memberId === memberId ? last : undefined;
  // A win and its withdrawal cancel out.
  return first.type === last.type ? last : undefined;
}

/**
 * Returns at most one row for each topic of `rows`, with the `createdStamp` of the topic's first.
 * A member knows the state that their own action produced, so the rows up to it are dropped.
 */
export function mergeImportantActivity(
  rows: readonly ActivityRow[],
  memberId: string,
): ActivityRow[] {
  const spansByTopic = new Map<string, { first: ActivityRow; last: ActivityRow }>();
  for (const row of rows.filter(isImportantActivity)) {
    const topic = getTopic(row);
    if (row.actorId === memberId) spansByTopic.delete(topic);
    else spansByTopic.set(topic, { first: spansByTopic.get(topic)?.first ?? row, last: row });
  }
  return [...spansByTopic.values()].flatMap(({ first, last }) => {
    const action = mergeActions(first.action, last.action, memberId);
    return action ? { ...last, action, createdStamp: first.createdStamp } : [];
  });
}
