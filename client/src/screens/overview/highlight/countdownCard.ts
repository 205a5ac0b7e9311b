import { getLocalDate } from "@trailmuster/contract/dates";
import { isUnclaimed } from "@trailmuster/contract/gear";
import { getGoingMembers } from "@trailmuster/contract/members";
import { isMeal } from "@trailmuster/contract/planItems";
import { formatCount } from "@trailmuster/contract/pluralize";
import { listUnseatedMembers, VEHICLE_KINDS } from "@trailmuster/contract/vehicles";
import { countPacked } from "@/core/gearProgress";
import { getTripPhase } from "@/core/tripPhase";
import { formatCountdown } from "@/screens/trips/tripDates";
import type { OverviewSources } from "../overviewSources";
import type { HighlightAction, TripHighlight } from "./types";

const MAX_ACTION_COUNT = 2;

interface Summary {
  text: string;
  action: HighlightAction;
}

/** Returns a summary for each kind of thing that still needs someone. */
function listUnclaimed({ gear, planItems, tasks, vehicles, members }: OverviewSources): Summary[] {
  const itemCount = gear.filter(isUnclaimed).length;
  const mealCount = planItems.filter(item => isMeal(item) && item.memberIds.length === 0).length;
  const unseatedCount = new Set(
    VEHICLE_KINDS.flatMap(kind => listUnseatedMembers(vehicles, kind, members)),
  ).size;
  const taskCount = tasks.filter(task => !task.assigneeId && !task.everyone && !task.done).length;
  const summaries: (Summary | false)[] = [
    itemCount > 0 && {
      text: `${formatCount(itemCount, "item is", "items are")} unclaimed`,
      action: { label: "See the gear", destination: { filter: "unclaimed" } },
    },
    mealCount > 0 && {
      text: `${formatCount(mealCount, "meal has", "meals have")} no cook`,
      action: { label: "See the meals", destination: { section: "days" } },
    },
    unseatedCount > 0 && {
      text: `${formatCount(unseatedCount, "person has", "people have")} no seat`,
      action: { label: "See the rides", destination: { section: "rides" } },
    },
    taskCount > 0 && {
      text: `${formatCount(taskCount, "task has", "tasks have")} no owner`,
      action: { label: "See the tasks", destination: { section: "tasks" } },
    },
  ];
  return summaries.filter(summary => summary !== false);
}

function summarizeClaimedGear({ trip, gear, members }: OverviewSources, today: string): Summary {
  const destination = { tab: "Gear" } as const;
  if (gear.length === 0) {
    return { text: "Who brings what?", action: { label: "Start the gear list", destination } };
  }
  const action = { label: "See the gear", destination };
  if (getTripPhase(trip, today) !== "packing") return { text: "All the gear is claimed", action };
  const goingIds = getGoingMembers(members).map(member => member.id);
  const { packedCount, totalCount } = countPacked(gear, goingIds);
  const text =
    packedCount === totalCount ? "Everything is packed" : `${packedCount} of ${totalCount} packed`;
  return { text, action };
}

export function buildCountdownCard(sources: OverviewSources, nowMs: number): TripHighlight {
  const [first = summarizeClaimedGear(sources, getLocalDate(nowMs)), ...others] =
    listUnclaimed(sources);
  return {
    stage: "countdown",
    tint: "blue",
    overline: formatCountdown(sources.trip, nowMs),
    title: first.text,
    details: others.map(summary => summary.text),
    actions: [first, ...others].slice(0, MAX_ACTION_COUNT).map(summary => summary.action),
  };
}
