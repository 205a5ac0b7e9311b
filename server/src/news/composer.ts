// Writes a notice from the trip as it is when the notice is sent.
import type { AppContext } from "../core/context";
import type { NoticeRow } from "../notices/models";
import type { OpenItemList, Reminder } from "../tripCore/kind";
import {
  findRecipients,
  findTripHistory,
  type Recipient,
  type TripHistory,
} from "./historyRepository";
import { composeNewsText, type NoticeText } from "./newsText";
import { composePackingText, getPackingKey, loadOpenItems } from "./packing";
import { loadReminders, selectDueReminders } from "./reminders";
import { isEmptyNews, selectNews } from "./selection";

interface TripState {
  history: TripHistory;
  recipients: Recipient[];
  openItems: OpenItemList[];
  reminders: Reminder[];
}

/** Resolves to undefined if there is no longer anything to tell. */
type Composer = (notice: NoticeRow) => Promise<NoticeText | undefined>;

function toNoticeText({
  title,
  lines,
  path,
}: Pick<NoticeRow, "title" | "lines" | "path">): NoticeText {
  return { title, sections: [{ items: lines.map(text => ({ text })) }], path };
}

async function loadTripState(
  { db, clock }: AppContext,
  tripId: string,
  tripNotices: readonly NoticeRow[],
): Promise<TripState | undefined> {
  const afterStamp = Math.min(...tripNotices.flatMap(({ source }) => source?.afterStamp ?? []));
  const history = await findTripHistory(db, tripId, afterStamp);
  if (!history) return undefined;
  const kinds = tripNotices.map(notice => notice.kind);
  return {
    history,
    openItems: kinds.includes("packing") ? await loadOpenItems(db, history, clock.now()) : [],
    reminders: kinds.includes("reminder") ? await loadReminders(db, history, clock.now()) : [],
    // Last, so that nothing written after a removal reaches the removed member.
    recipients: await findRecipients(db, tripId),
  };
}

function composeTripNotice(
  { kind, key, source, userId }: NoticeRow,
  { history, recipients, openItems, reminders }: TripState,
  nowMs: number,
): NoticeText | undefined {
  const { trip, members } = history;
  const recipient = recipients.find(candidate => candidate.userId === userId);
  if (!recipient || recipient.level === "off") return undefined;
  const reader = { memberId: recipient.memberId, members, nowMs };
  if (source && (kind === "important" || kind === "catchUp")) {
    const news = selectNews(kind, history, recipient, source);
    return isEmptyNews(news) ? undefined : composeNewsText(kind, trip, news, reader);
  }
  if (key === getPackingKey(trip)) return composePackingText(trip, openItems, reader);
  const dueReminders = selectDueReminders(reminders, history, recipient, nowMs);
  const reminder = dueReminders.find(candidate => candidate.key === key);
  return reminder && toNoticeText(reminder);
}

/** The composer reads each trip of `batch` once. */
export function createComposer(context: AppContext, batch: readonly NoticeRow[]): Composer {
  const statesByTripId = new Map<string, Promise<TripState | undefined>>();
  return async notice => {
    const { tripId } = notice;
    if (tripId === null) return toNoticeText(notice);
    if (!statesByTripId.has(tripId)) {
      const tripNotices = batch.filter(other => other.tripId === tripId);
      statesByTripId.set(tripId, loadTripState(context, tripId, tripNotices));
    }
    const state = await statesByTripId.get(tripId);
    return state && composeTripNotice(notice, state, context.clock.now());
  };
}
