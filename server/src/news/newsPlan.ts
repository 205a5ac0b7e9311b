// Decides, for one member, which news becomes a notice now and when the rest is due.
import { NEWS_DELAYS } from "@trailmuster/contract/notices";
import { toInstant } from "../database/columns";
import type { NewsRange, NoticeRow } from "../notices/models";
import type { NewNotice } from "../notices/repository";
import type { News, Recipient, TripHistory } from "./historyRepository";
import type { NewsCursor } from "./models";
import { buildCatchUpTitle, getNewsPath, MAX_PREVIEW_ITEMS } from "./newsText";
import { isEmptyNews, type NewsKind, selectNews } from "./selection";

export interface PlanInput {
  history: TripHistory;
  recipient: Recipient;
  /** From `lockReplaceableNotices`. */
  replaceableNotices: readonly NoticeRow[];
  nowMs: number;
}

export interface NewsPlan {
  cursor?: Partial<NewsCursor>;
  notice?: NewNotice;
  replacedIds?: string[];
  /** Set if there is news that is not due yet. */
  dueAtMs?: number;
}

/** A stamp is the time of its write. */
function getOldestStamp({ messages, activities }: News): number {
  return Math.min(...[...messages, ...activities].map(row => row.createdStamp));
}

function buildNotice(
  kind: NewsKind,
  { history, recipient }: PlanInput,
  range: NewsRange,
): NewNotice | undefined {
  const { trip } = history;
  const news = selectNews(kind, history, recipient, range);
  if (isEmptyNews(news)) return undefined;
  const listPreviewIds = (rows: { id: string }[]): string[] =>
    rows.slice(-MAX_PREVIEW_ITEMS).map(row => row.id);
  return {
    userId: recipient.userId,
    tripId: trip.id,
    kind,
    title: kind === "important" ? trip.name : buildCatchUpTitle(trip, news),
    path: getNewsPath(kind, trip.id, news),
    source: {
      ...range,
      messageIds: listPreviewIds(news.messages),
      activityIds: listPreviewIds(news.activities),
    },
  };
}

function listReplacedNotices(kind: NewsKind, input: PlanInput): NoticeRow[] {
  const { replaceableNotices, recipient } = input;
  return replaceableNotices.filter(row => row.kind === kind && row.userId === recipient.userId);
}

export function planImportantNews(input: PlanInput): NewsPlan {
  const { history, recipient, nowMs } = input;
  const { latestStamp: untilStamp } = history.trip;
  const { importantStamp: afterStamp } = recipient.cursor;
  const cursor = { importantStamp: untilStamp };
  const news = selectNews("important", history, recipient, { afterStamp, untilStamp });
  if (isEmptyNews(news)) return { cursor };
  const dueAtMs = getOldestStamp(news) + NEWS_DELAYS.importantMs;
  if (nowMs < dueAtMs) return { dueAtMs };

  // A notice that awaits a retry is merged in. Otherwise old dates could arrive after new ones.
  const replaced = listReplacedNotices("important", input);
  const replacedStamps = replaced.flatMap(row => row.source?.afterStamp ?? []);
  const range = { afterStamp: Math.min(afterStamp, ...replacedStamps), untilStamp };
  const notice = buildNotice("important", input, range);
  return { cursor, notice, replacedIds: replaced.map(row => row.id) };
}

/** Opening the trip ends the pause, after enough time to read what is waiting. */
function getPauseEndMs({ cursor: { catchUpAt }, openedAt }: Recipient): number {
  if (catchUpAt === null) return 0;
  const pauseEndMs = Date.parse(catchUpAt) + NEWS_DELAYS.catchUpPauseMs;
  if (openedAt === null || openedAt < catchUpAt) return pauseEndMs;
  return Math.min(pauseEndMs, Date.parse(openedAt) + NEWS_DELAYS.catchUpMs);
}

export function planCatchUp(input: PlanInput): NewsPlan {
  const { history, recipient, nowMs } = input;
  const range = { afterStamp: recipient.cursor.catchUpStamp, untilStamp: history.trip.latestStamp };
  const news = selectNews("catchUp", history, recipient, range);
  if (isEmptyNews(news)) return { cursor: { catchUpStamp: range.untilStamp } };
  const dueAtMs = Math.max(getOldestStamp(news) + NEWS_DELAYS.catchUpMs, getPauseEndMs(recipient));
  if (nowMs < dueAtMs) return { dueAtMs };
  return {
    cursor: { catchUpStamp: range.untilStamp, catchUpAt: toInstant(nowMs) },
    notice: buildNotice("catchUp", input, range),
    replacedIds: listReplacedNotices("catchUp", input).map(row => row.id),
  };
}
