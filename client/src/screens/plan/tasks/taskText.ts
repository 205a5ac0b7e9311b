import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import { formatDay } from "@trailmuster/contract/dates";
import {
  isTaskFinished,
  listOpenTasks,
  listPendingMemberIds,
  type Task,
} from "@trailmuster/contract/tasks";
import { parseISO } from "date-fns/parseISO";
import { findMembers, formatCrew } from "../planMembers";
import type { PlanScope } from "../usePlanScope";

export function formatDueDate(dueDate: string, today: string): string {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft === 0) return "Due today";
  if (daysLeft === 1) return "Due tomorrow";
  const day = formatDay(dueDate, parseISO(today).getTime());
  return daysLeft < 0 ? `Overdue · was due ${day}` : `Due ${day}`;
}

export function formatOwner(task: Task, scope: PlanScope): string {
  const { members, goingIds } = scope;
  if (task.assigneeId) return formatCrew(findMembers(members, [task.assigneeId]), scope);
  if (!task.everyone) return task.done ? "" : "Nobody yet";
  const doneCount = goingIds.length - listPendingMemberIds(task, goingIds).length;
  return `Everyone · ${doneCount} of ${goingIds.length} done`;
}

/** "2 left for you · 5 in all". */
export function formatTaskSummary(tasks: readonly Task[], { ownIds, goingIds }: PlanScope): string {
  const openTasks = tasks.filter(task => !isTaskFinished(task, goingIds));
  if (openTasks.length === 0) return "All done";
  const ownCount = listOpenTasks(openTasks, ownIds).length;
  return `${ownCount || "None"} left for you · ${openTasks.length} in all`;
}
