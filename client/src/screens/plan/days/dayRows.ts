import { addCalendarDays, getDayNumber } from "@trailmuster/contract/calendarDays";
import { formatWeekday } from "@trailmuster/contract/dates";
import type { Member } from "@trailmuster/contract/members";
import { isMeal, type PlanItem } from "@trailmuster/contract/planItems";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { TripDates } from "@trailmuster/contract/trips";
import { parseISO } from "date-fns/parseISO";
import { getJoinedMembers, getMemberNames } from "@/core/members";

const MAX_FULLY_LISTED_DAYS = 45;

export type DayRow = { key: string } & (
  | { type: "heading"; date: string }
  | { type: "item"; item: PlanItem; isFirst: boolean; isLast: boolean }
  | { type: "foodNeeds" }
);

/** A tentative or very long trip lists its first day, today, and the day after each planned one. */
function listTripDates(trip: TripDates, plannedDates: string[], today: string): string[] {
  const { startDate, endDate, datesTentative } = trip;
  const dayCount = getDayNumber(trip, endDate);
  if (!datesTentative && dayCount <= MAX_FULLY_LISTED_DAYS) {
    return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
  }
  const nextDates = plannedDates.map(date => addCalendarDays(date, 1));
  return [startDate, ...nextDates, ...(datesTentative ? [] : [today])].filter(
    date => date >= startDate && date <= endDate,
  );
}

/** `items` are in display order. A planned day outside the trip's dates is listed too. */
export function buildDayRows(
  trip: TripDates,
  items: readonly PlanItem[],
  { today, hasFoodNeeds }: { today: string; hasFoodNeeds: boolean },
): DayRow[] {
  const itemsByDate = new Map<string, PlanItem[]>(items.map(({ date }) => [date, []]));
  for (const item of items) itemsByDate.get(item.date)?.push(item);
  const plannedDates = [...itemsByDate.keys()];
  const dates = new Set([...plannedDates, ...listTripDates(trip, plannedDates, today)]);

  return [...dates].sort().flatMap(date => {
    const dayItems = itemsByDate.get(date) ?? [];
    const hasFoodNeedsRow = hasFoodNeeds && date >= today && dayItems.some(isMeal);
    const rows: DayRow[] = [{ type: "heading", key: date, date }];
    for (const [index, item] of dayItems.entries()) {
      const isLast = index === dayItems.length - 1 && !hasFoodNeedsRow;
      rows.push({ type: "item", key: item.id, item, isFirst: index === 0, isLast });
    }
    if (hasFoodNeedsRow) rows.push({ type: "foodNeeds", key: `${date}/foodNeeds` });
    return rows;
  });
}

/** "Day 3", "1 day before" or "2 days after". */
function formatDayNumber(trip: TripDates, date: string): string {
  const dayNumber = getDayNumber(trip, date);
  if (dayNumber < 1) return `${formatCount(1 - dayNumber, "day")} before`;
  const daysPastEnd = dayNumber - getDayNumber(trip, trip.endDate);
  return daysPastEnd > 0 ? `${formatCount(daysPastEnd, "day")} after` : `Day\u00A0${dayNumber}`;
}

/** "Fri, Jul 9 · Day 4" or "Today · Day 3". Tentative dates give only "Day 4". */
export function formatDayTitle(trip: TripDates, date: string, today: string): string {
  const dayNumber = formatDayNumber(trip, date);
  if (trip.datesTentative) return dayNumber;
  // The trip's header has its year, so a day names only another one.
  const weekday = formatWeekday(date, parseISO(trip.startDate).getTime());
  return `${date === today ? "Today" : weekday} · ${dayNumber}`;
}

/** "Ivy: no peanuts · Hana: vegetarian", or "" if nobody has any. */
export function formatFoodNeeds(members: readonly Member[]): string {
  const names = getMemberNames(members);
  return getJoinedMembers(members)
    .filter(member => member.foodNeeds !== "")
    .map(member => `${names.get(member.id)}: ${member.foodNeeds}`)
    .join(" · ");
}
