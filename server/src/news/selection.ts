// Decides what of a trip's history is news to one member. A check and a delivery both run it.
import { getActionDefinition, isAddressedTo } from "@trailmuster/contract/activity";
import type { Member } from "@trailmuster/contract/members";
import type { ReadMark } from "@trailmuster/contract/readMarks";
import type { ActivityRow } from "../activity/models";
import type { MessageRow } from "../chat/models";
import type { NewsRange } from "../notices/models";
import type { News, Recipient, TripHistory } from "./historyRepository";
import { isImportantActivity, mergeImportantActivity } from "./importantActivity";

export type NewsKind = "important" | "catchUp";

/** Returns `memberId`, then the ids of that member's guests. */
export function listOwnIds(members: readonly Member[], memberId: string): string[] {
  return [memberId, ...members.filter(({ hostId }) => hostId === memberId).map(({ id }) => id)];
}

export function isActivitySeen({ action, createdStamp }: ActivityRow, seen: ReadMark): boolean {
  const { isQuietLine = false, listAffectedIds } = getActionDefinition(action);
  if (isQuietLine && createdStamp <= seen.stamp) return true;
  return listAffectedIds(action).length > 0 && createdStamp <= seen.activityStamp;
}

/** Leaves out deleted messages, and those of the accounts in `blockedUserIds`. */
export function filterVisibleMessages(
  { messages, members }: Pick<TripHistory, "messages" | "members">,
  blockedUserIds: readonly string[],
): MessageRow[] {
  const blockedIds = members
    .filter(({ userId }) => userId !== null && blockedUserIds.includes(userId))
    .map(({ id }) => id);
  return messages.filter(({ deleted, senderId }) => !deleted && !blockedIds.includes(senderId));
}

function isImportantMessage(
  { mentionsEveryone, mentionIds, quote }: MessageRow,
  ownIds: readonly string[],
): boolean {
  return mentionsEveryone || ownIds.some(id => id === quote?.senderId || mentionIds.includes(id));
}

export function selectNews(
  kind: NewsKind,
  history: TripHistory,
  { memberId, level, seen, blockedUserIds }: Recipient,
  { afterStamp, untilStamp }: NewsRange,
): News {
  const isImportant = kind === "important";
  if (level === "off" || (level === "important" && !isImportant)) {
    return { messages: [], activities: [] };
  }
  const ownIds = listOwnIds(history.members, memberId);
  const isInRange = ({ createdStamp }: MessageRow | ActivityRow): boolean =>
    afterStamp < createdStamp && createdStamp <= untilStamp;
  const unseenRows = history.activities.filter(row => isInRange(row) && !isActivitySeen(row, seen));
  return {
    messages: filterVisibleMessages(history, blockedUserIds)
      .filter(row => isInRange(row) && row.createdStamp > seen.stamp && row.senderId !== memberId)
      .filter(row => isImportantMessage(row, ownIds) === isImportant),
    activities: isImportant
      ? mergeImportantActivity(unseenRows, memberId)
      : unseenRows.filter(row => !isImportantActivity(row) && isAddressedTo(row, ownIds)),
  };
}

export function isEmptyNews({ messages, activities }: News): boolean {
  return messages.length + activities.length === 0;
}
