// Three days before leaving: what each person still has to pack or do.

import { formatDay } from "@trailmuster/contract/dates";
import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import { getGoingMembers } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { SERVER_KINDS } from "../feed/kinds";
import { getMorningMs } from "../notices/reminderTime";
import type { OpenItemList } from "../tripCore/kind";
import type { TripRow } from "../tripCore/models";
import type { TripHistory } from "./historyRepository";
import type { NewsPlan, PlanInput } from "./newsPlan";
import { buildSection, buildTripCaption, type NoticeText, type Reader } from "./newsText";

const LEAD_TIME_MS = 3 * DAY_MS;
/** For a member who had nothing to pack or do: the next two mornings, then the last evening. */
const RECHECK_LEAD_TIMES_MS = [2 * DAY_MS, DAY_MS, 15 * HOUR_MS];
const MAX_INBOX_ITEMS = 8;

export function getPackingKey({ id, startDate }: TripRow): string {
  return `packing/${id}/${startDate}`;
}

/** Returns undefined if the trip has no fixed start, or has started. */
function getPackingPeriod(
  trip: TripRow,
  nowMs: number,
): { dueAtMs: number; expiresAtMs: number } | undefined {
  const startMs = getMorningMs(trip, trip.startDate);
  if (trip.datesTentative || startMs <= nowMs) return undefined;
  return { dueAtMs: startMs - LEAD_TIME_MS, expiresAtMs: startMs };
}

/** Returns no lists outside the three days before the start. */
export async function loadOpenItems(
  executor: Executor,
  { trip, members }: TripHistory,
  nowMs: number,
): Promise<OpenItemList[]> {
  const period = getPackingPeriod(trip, nowMs);
  if (!period || nowMs < period.dueAtMs) return [];
  const goingIds = getGoingMembers(members).map(member => member.id);
  const lists: OpenItemList[] = [];
  for (const { listOpenItems } of Object.values(SERVER_KINDS)) {
    if (listOpenItems) lists.push(await listOpenItems(executor, trip.id, goingIds));
  }
  return lists;
}

/** Returns undefined if neither the reader nor their guests have an open item. */
export function composePackingText(
  trip: TripRow,
  lists: readonly OpenItemList[],
  { memberId, members, nowMs }: Reader,
): NoticeText | undefined {
  const people = [
    ...members.filter(({ id }) => id === memberId),
    ...members.filter(({ hostId, status }) => hostId === memberId && status === "joined"),
  ];
  const ownLists = people
    .flatMap(({ id, displayName }) =>
      lists.map(({ heading, path, items }) => ({
        heading: id === memberId ? heading : `${heading} for ${displayName}`,
        path,
        items: items.filter(item => item.memberIds.includes(id)),
      })),
    )
    .filter(list => list.items.length > 0);
  if (!ownLists[0]) return undefined;
  const itemCount = ownLists.reduce((count, list) => count + list.items.length, 0);
  const startDay = formatDay(trip.startDate, nowMs);
  return {
    title: `${trip.name} starts ${startDay}: ${formatCount(itemCount, "thing")} left for you`,
    heading: `Before you leave for ${trip.name}`,
    caption: buildTripCaption(trip, nowMs),
    sections: ownLists.map(list => buildSection(list.heading, list.items)),
    path: ownLists[0].path,
  };
}

function summarizeItems({ sections }: NoticeText): string {
  const texts = [...new Set(sections.flatMap(({ items }) => items.map(item => item.text)))];
  const suffix = texts.length > MAX_INBOX_ITEMS ? " and more" : "";
  return `${texts.slice(0, MAX_INBOX_ITEMS).join(", ")}${suffix}`;
}

function planRecheck(startDate: string, startMs: number, nowMs: number): NewsPlan {
  const recheckTimesMs = RECHECK_LEAD_TIMES_MS.map(leadTimeMs => startMs - leadTimeMs);
  const dueAtMs = recheckTimesMs.find(timeMs => timeMs > nowMs);
  const packingRecheckAt = dueAtMs === undefined ? null : toInstant(dueAtMs);
  return { cursor: { remindedStartDate: startDate, packingRecheckAt }, dueAtMs };
}

/** Sent once per start date and only at set times, so that it does not follow a member's own claim. */
export function planPackingReminder(
  { history: { trip, members }, recipient, nowMs }: PlanInput,
  lists: readonly OpenItemList[],
): NewsPlan {
  const period = getPackingPeriod(trip, nowMs);
  if (!period) return {};
  if (nowMs < period.dueAtMs) return { dueAtMs: period.dueAtMs };
  const { remindedStartDate, packingRecheckAt } = recipient.cursor;
  if (remindedStartDate === trip.startDate) {
    if (packingRecheckAt === null) return {};
    const dueAtMs = Date.parse(packingRecheckAt);
    if (nowMs < dueAtMs) return { dueAtMs };
  }

  const text = composePackingText(trip, lists, { memberId: recipient.memberId, members, nowMs });
  if (!text) return planRecheck(trip.startDate, period.expiresAtMs, nowMs);
  const cursor = { remindedStartDate: trip.startDate, packingRecheckAt: null };
  if (recipient.level === "off") return { cursor };
  return {
    cursor,
    notice: {
      userId: recipient.userId,
      tripId: trip.id,
      kind: "packing",
      key: getPackingKey(trip),
      title: text.title,
      lines: [summarizeItems(text)],
      path: text.path,
      expiresAtMs: period.expiresAtMs,
    },
  };
}
