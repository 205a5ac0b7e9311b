import { getLocalDate } from "@trailmuster/contract/dates";
import {
  getDayPlan,
  listCamps,
  PLAN_ITEM_KIND_LABELS,
  type PlanItem,
  type PlanItemKind,
} from "@trailmuster/contract/planItems";
import { joinTerms } from "@trailmuster/contract/text";
import { formatMemberList } from "@/core/nameList";
import { formatCountdown } from "@/screens/trips/tripDates";
import type { OverviewSources } from "../overviewSources";
import type { TripHighlight } from "./types";

/** The local hour at which a meal leaves the card. Dinner stays until midnight. */
const MEAL_END_HOURS: Partial<Record<PlanItemKind, number>> = { breakfast: 12, lunch: 16 };

/** "Dinner: Green curry, by Fran and Gus". An untitled meal has its kind's label as its title. */
function describeMeal({ kind, title, memberIds }: PlanItem, sources: OverviewSources): string {
  const label = PLAN_ITEM_KIND_LABELS[kind];
  const cooks = sources.members.filter(member => memberIds.includes(member.id));
  const cookText = cooks.length > 0 ? `by ${formatMemberList(cooks, sources)}` : "no cook yet";
  return title === label ? `${label}: ${cookText}` : `${label}: ${title}, ${cookText}`;
}

function getDayTitle(items: readonly PlanItem[]): string {
  const campNames = listCamps(items).map(camp => camp.title);
  if (campNames.length > 0) return `Camp at ${joinTerms(campNames)}`;
  return items.find(item => item.kind === "other")?.title ?? "Have a good trip";
}

export function describeRemainingMeals(sources: OverviewSources, nowMs: number): string[] {
  const { meals } = getDayPlan(sources.planItems, getLocalDate(nowMs));
  const hour = new Date(nowMs).getHours();
  return meals
    .filter(meal => hour < (MEAL_END_HOURS[meal.kind] ?? 24))
    .map(meal => describeMeal(meal, sources));
}

export function buildTodayCard(sources: OverviewSources, nowMs: number): TripHighlight {
  const { items } = getDayPlan(sources.planItems, getLocalDate(nowMs));
  return {
    stage: "today",
    tint: "blue",
    overline: formatCountdown(sources.trip, nowMs),
    title: getDayTitle(items),
    details: describeRemainingMeals(sources, nowMs),
    actions: items.length > 0 ? [{ label: "Today's plan", destination: { section: "days" } }] : [],
  };
}
