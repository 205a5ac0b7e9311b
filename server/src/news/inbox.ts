import type { Notice } from "@trailmuster/contract/notices";
import type { AppContext } from "../core/context";
import { findBlockedUsers } from "../profiles/blockRepository";
import type { TripHistory } from "./historyRepository";
import { findNoticeSources, findNotices, type ListedNotice } from "./inboxRepository";
import { buildNewsSections, listPreviewLines } from "./newsText";
import { filterVisibleMessages, isActivitySeen, isEmptyNews } from "./selection";

interface PreviewSources extends Omit<TripHistory, "trip"> {
  blockedUserIds: string[];
  nowMs: number;
}

/** Returns undefined if everything that the notice reports is deleted or blocked. */
function buildPreview(
  { source, lines, tripId, userId, seen }: ListedNotice,
  sources: PreviewSources,
): Pick<Notice, "body" | "isSeen"> | undefined {
  if (!source) return { body: lines.join("\n"), isSeen: false };
  const members = sources.members.filter(member => member.tripId === tripId);
  const messages = sources.messages.filter(({ id }) => source.messageIds.includes(id));
  const news = {
    messages: filterVisibleMessages({ messages, members }, sources.blockedUserIds),
    activities: sources.activities.filter(({ id }) => source.activityIds.includes(id)),
  };
  if (isEmptyNews(news)) return undefined;
  const memberId = members.find(member => member.userId === userId)?.id ?? userId;
  const sections = buildNewsSections(news, { memberId, members, nowMs: sources.nowMs });
  return {
    body: listPreviewLines(sections).join("\n"),
    isSeen:
      news.messages.every(row => row.createdStamp <= seen.stamp) &&
      news.activities.every(row => isActivitySeen(row, seen)),
  };
}

/** Returns the user's newest notices, newest first. Names and messages are read as they are now. */
export async function listNotices({ db, clock }: AppContext, userId: string): Promise<Notice[]> {
  const rows = await findNotices(db, userId);
  if (rows.length === 0) return [];
  const sources = {
    ...(await findNoticeSources(db, rows)),
    blockedUserIds: (await findBlockedUsers(db, userId)).map(user => user.id),
    nowMs: clock.now(),
  };
  return rows.flatMap(row => {
    const { id, kind, title, path, createdAt, expiresAt } = row;
    const preview = buildPreview(row, sources);
    return preview ? { id, kind, title, path, createdAt, expiresAt, ...preview } : [];
  });
}
