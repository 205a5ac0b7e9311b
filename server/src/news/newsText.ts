import type { ActionTextContext } from "@trailmuster/contract/actions/definition";
import { describeAction } from "@trailmuster/contract/activity";
import { formatTripDates } from "@trailmuster/contract/dates";
import { DELETED_ACCOUNT_NAME, type Member } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import { truncateText } from "@trailmuster/contract/text";
import type { ActivityRow } from "../activity/models";
import type { MessageRow } from "../chat/models";
import type { MailItem, MailSection } from "../mail/content";
import type { TripRow } from "../tripCore/models";
import type { News } from "./historyRepository";
import { listOwnIds, type NewsKind } from "./selection";

const MAX_SECTION_ITEMS = 40;
/** Of a push, and of each list in an inbox row. */
export const MAX_PREVIEW_ITEMS = 3;
const MAX_PREVIEW_ITEM_LENGTH = 160;

/** A notice as it is delivered. */
export interface NoticeText {
  /** The mail's subject, and the push's title. */
  title: string;
  /** Shown in the mail in place of `title`. */
  heading?: string;
  caption?: string;
  sections: MailSection[];
  path: string | null;
  /** Set if the notice reports a cost. The mail links to it as well as to `path`. */
  costsPath?: string;
}

/** The member that a text is written for. */
export interface Reader {
  memberId: string;
  members: readonly Member[];
  nowMs: number;
}

function getDisplayName({ members }: Reader, memberId: string): string {
  return members.find(({ id }) => id === memberId)?.displayName ?? DELETED_ACCOUNT_NAME;
}

function describeActivity({ action, actorId }: ActivityRow, reader: Reader): string {
  const context: ActionTextContext = {
    actorName: actorId === reader.memberId ? "You" : getDisplayName(reader, actorId),
    getName: memberId => (memberId === reader.memberId ? "you" : getDisplayName(reader, memberId)),
    nowMs: reader.nowMs,
  };
  return describeAction(action, context, { ownIds: listOwnIds(reader.members, reader.memberId) });
}

function describeMention({ senderId, mentionIds, quote }: MessageRow, reader: Reader): string {
  const senderName = getDisplayName(reader, senderId);
  if (quote?.senderId === reader.memberId) return `${senderName} replied to you`;
  if (mentionIds.includes(reader.memberId)) return `${senderName} mentioned you`;
  const guestId = listOwnIds(reader.members, reader.memberId).find(id => mentionIds.includes(id));
  return `${senderName} mentioned ${guestId ? getDisplayName(reader, guestId) : "everyone"}`;
}

export function buildSection(heading: string | undefined, items: MailItem[]): MailSection {
  const omittedCount = items.length - MAX_SECTION_ITEMS;
  return {
    heading,
    items: items.slice(0, MAX_SECTION_ITEMS),
    note: omittedCount > 0 ? `And ${omittedCount} more in the app.` : undefined,
  };
}

/** Returns one short line for each of the first items. */
export function listPreviewLines(sections: readonly MailSection[]): string[] {
  return sections
    .flatMap(section => section.items.slice(0, MAX_PREVIEW_ITEMS))
    .map(({ author, text }) => {
      const line = (author ? `${author}: ${text}` : text).replace(/\s+/g, " ");
      return truncateText(line, MAX_PREVIEW_ITEM_LENGTH);
    });
}

export function buildNewsSections({ messages, activities }: News, reader: Reader): MailSection[] {
  const messageItems = messages.map(({ senderId, text }) => ({
    author: getDisplayName(reader, senderId),
    text,
  }));
  const activityItems = activities.map(row => ({ text: describeActivity(row, reader) }));
  return [
    buildSection(undefined, activityItems),
    buildSection(activities.length > 0 ? "In Chat" : undefined, messageItems),
  ];
}

function isCostActivity({ action }: ActivityRow): boolean {
  return "costId" in action;
}

export function getNewsPath(
  kind: NewsKind,
  tripId: string,
  { messages, activities }: News,
): string {
  if (kind === "important" || messages.length > 0) return `/app/trips/${tripId}/chat`;
  return `/app/trips/${tripId}/${activities.every(isCostActivity) ? "costs" : "activity"}`;
}

/** Names nobody, so that it can be stored. */
export function buildCatchUpTitle(trip: TripRow, { messages, activities }: News): string {
  const counts = [
    messages.length > 0 && formatCount(messages.length, "new message"),
    activities.length > 0 && `${formatCount(activities.length, "update")} for you`,
  ];
  return `${trip.name}: ${counts.filter(Boolean).join(" and ")}`;
}

function buildImportantTitle(trip: TripRow, news: News, reader: Reader): string {
  const [headline, ...others] = [
    ...news.activities.map(row => describeActivity(row, reader)),
    ...news.messages.map(row => describeMention(row, reader)),
  ];
  const suffix = others.length > 0 ? `, and ${formatCount(others.length, "more update")}` : "";
  return `${trip.name}: ${headline}${suffix}`;
}

export function buildTripCaption(trip: TripRow, nowMs: number): string {
  return [formatTripDates(trip, nowMs), trip.locationText].filter(Boolean).join(" · ");
}

export function composeNewsText(
  kind: NewsKind,
  trip: TripRow,
  news: News,
  reader: Reader,
): NoticeText {
  return {
    title:
      kind === "important"
        ? buildImportantTitle(trip, news, reader)
        : buildCatchUpTitle(trip, news),
    heading: trip.name,
    caption: buildTripCaption(trip, reader.nowMs),
    sections: buildNewsSections(news, reader),
    path: getNewsPath(kind, trip.id, news),
    costsPath: news.activities.some(isCostActivity) ? `/app/trips/${trip.id}/costs` : undefined,
  };
}
